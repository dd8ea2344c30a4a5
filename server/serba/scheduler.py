import asyncio
import logging
from collections.abc import Callable
from datetime import UTC, datetime
from functools import cache

from celery import Celery
from structlog.contextvars import bound_contextvars

from serba.infrastructure.discovery import import_modules
from serba.infrastructure.metrics import record_task_success
from serba.infrastructure.periodic import PeriodicTask
from serba.infrastructure.resources import Resources

logger = logging.getLogger(__name__)

MIN_TASK_EXPIRY_SECONDS = 5


def list_periodic_tasks() -> list[PeriodicTask]:
    import_modules("serba", "*models.py")
    return [task for module in import_modules("serba", "*tasks.py") for task in module.PERIODIC_TASKS]


async def run_task(task: PeriodicTask, resources: Resources) -> None:
    with bound_contextvars(task=task.name):
        try:
            await task.run(resources)
            await record_task_success(resources, task.name)
        except Exception:
            # Celery's own report would quote the exception's message. The next run repeats the work.
            logger.exception("The periodic task failed")


def create_celery(create_resources: Callable[[], Resources]) -> Celery:
    """Schedule every periodic task. Work is found in PostgreSQL, so a lost or repeated message is harmless."""
    settings = create_resources().settings
    tasks_by_name = {task.name: task for task in list_periodic_tasks()}
    app = Celery("serba", broker=settings.redis_url)

    @cache
    def get_process_state() -> tuple[asyncio.Runner, Resources]:
        # Created after the fork. Pooled async connections need the same event loop on every call.
        return asyncio.Runner(), create_resources()

    @app.task(name="run_periodic_task", shared=False)
    def run_periodic_task(name: str) -> None:
        runner, resources = get_process_state()
        runner.run(run_task(tasks_by_name[name], resources))

    app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:celery:"},
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        task_ignore_result=True,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {
                "task": run_periodic_task.name,
                "args": [name],
                "schedule": task.interval_seconds,
                # Run at start-up too, or frequent releases would postpone a rare task for ever.
                "last_run_at": datetime.fromtimestamp(0, UTC),
                "options": {"queue": task.queue.value, "expires": max(task.interval_seconds, MIN_TASK_EXPIRY_SECONDS)},
            }
            for name, task in tasks_by_name.items()
        },
    )
    return app
