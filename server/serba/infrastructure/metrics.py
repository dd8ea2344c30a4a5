from typing import cast

from prometheus_client import Gauge, Histogram

from serba.infrastructure.resources import Resources

TASK_SUCCESS_KEY = "task_success_times"

REQUEST_DURATION = Histogram(
    "serba_http_request_duration_seconds", "Time until the response starts", ["method", "route", "status"]
)
OPEN_SOCKETS = Gauge("serba_open_sockets", "Authenticated sockets of this process")
TASK_SUCCESS_TIME = Gauge(
    "serba_task_last_success_timestamp_seconds", "When any worker last finished the periodic task", ["task"]
)


async def record_task_success(resources: Resources, task_name: str) -> None:
    """Workers serve no HTTP, so they leave the time in Redis for the API processes to export."""
    await resources.redis.hset(resources.get_redis_key(TASK_SUCCESS_KEY), task_name, resources.clock.now().timestamp())


async def load_task_metrics(resources: Resources) -> None:
    success_times = cast(dict[str, str], await resources.redis.hgetall(resources.get_redis_key(TASK_SUCCESS_KEY)))
    for task_name, timestamp in success_times.items():
        TASK_SUCCESS_TIME.labels(task_name).set(float(timestamp))
