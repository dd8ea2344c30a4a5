import logging
from collections.abc import Awaitable, Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Select

from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
# The next run takes the remaining rows, so one slow provider cannot occupy a worker for BATCH_SIZE timeouts.
MAX_BATCH_DURATION = timedelta(seconds=5)


class Queue(StrEnum):
    """Separate workers consume the queues, so that a slow provider cannot delay a deadline."""

    DEADLINES = "deadlines"
    PROVIDERS = "providers"


@dataclass(frozen=True)
class PeriodicTask:
    """An idempotent coroutine that beat schedules. A domain's `tasks` module lists them in PERIODIC_TASKS."""

    run: Callable[[Resources], Coroutine[Any, Any, None]]
    interval_seconds: float
    queue: Queue

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"


async def process_due_rows(
    resources: Resources, due_ids: Select[UUID], process_row: Callable[[UnitOfWork, UUID], Awaitable[None]]
) -> None:
    """Process each row in its own transaction, so that one failure delays no other row.

    `process_row` locks its row with `skip_locked=True` and checks that it is still due.
    """
    async with resources.create_read_session() as session:
        row_ids = list(await session.scalars(due_ids.limit(BATCH_SIZE)))
    deadline = resources.clock.now() + MAX_BATCH_DURATION
    for row_id in row_ids:
        if resources.clock.now() >= deadline:
            return
        try:
            async with open_unit_of_work(resources) as uow:
                await process_row(uow, row_id)
        except Exception:
            logger.exception("%s failed for row_id=%s", process_row.__name__, row_id)
