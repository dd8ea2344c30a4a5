import asyncio
import logging
from collections.abc import Awaitable, Callable

from dev.resources import DevResources
from serba.infrastructure.discovery import import_modules

logger = logging.getLogger(__name__)

RESTART_DELAY_SECONDS = 1


class Simulation:
    """Runs the `run_simulator(resources)` coroutine of each module in dev/simulators until it is cancelled."""

    def __init__(self, resources: DevResources) -> None:
        self.resources = resources
        self.tasks: list[asyncio.Task[None]] = []

    @property
    def is_enabled(self) -> bool:
        return bool(self.tasks)

    def start(self) -> None:
        if not self.is_enabled:
            modules = import_modules("dev.simulators", "*_simulator.py")
            self.tasks = [asyncio.create_task(self.supervise_simulator(module.run_simulator)) for module in modules]

    async def stop(self) -> None:
        tasks, self.tasks = self.tasks, []
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def supervise_simulator(self, run_simulator: Callable[[DevResources], Awaitable[None]]) -> None:
        while True:
            # The first delay lets the API start listening.
            await asyncio.sleep(RESTART_DELAY_SECONDS)
            try:
                await run_simulator(self.resources)
            except Exception:
                logger.exception("%s failed and restarts", run_simulator.__module__)
