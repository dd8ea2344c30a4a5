import asyncio
from collections.abc import Callable
from functools import cache

from celery import Celery

from serba.infrastructure.discovery import import_modules
from serba.infrastructure.periodic import PeriodicTask
from serba.infrastructure.resources import Resources

MIN_TASK_EXPIRY_SECONDS = 5


def list_periodic_tasks() -> list[PeriodicTask]:
    import_modules("serba", "*models.py")
    return [task for module in import_modules("serba", "*tasks.py") for task in module.PERIODIC_TASKS]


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
        runner.run(tasks_by_name[name].run(resources))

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
                "options": {"queue": task.queue.value, "expires": max(task.interval_seconds, MIN_TASK_EXPIRY_SECONDS)},
            }
            for name, task in tasks_by_name.items()
        },
    )
    return app
