from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from uuid import uuid4

from serba.infrastructure.errors import RateLimitedError
from serba.infrastructure.resources import Resources


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def get_client_network(client_address: str) -> str:
    """Return the subject of a per-address limit. One IPv6 subscriber owns a whole /64."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def consume_rate_limit(resources: Resources, limit: RateLimit, subject: object) -> None:
    """Count one request of `subject` in a sliding window. A refused request is not counted."""
    key = resources.get_redis_key(f"rate_limit:{limit.name}:{subject}")
    now = resources.clock.now().timestamp()
    window_start = now - limit.window.total_seconds()
    request_id = uuid4().hex
    async with resources.redis.pipeline() as pipeline:
        pipeline.zremrangebyscore(key, "-inf", window_start)
        pipeline.zadd(key, {request_id: now})
        pipeline.expire(key, limit.window)  # Frees memory only; the scores decide.
        pipeline.zcard(key)
        pipeline.zrange(key, 0, 0, withscores=True)
        *_, request_count, [(_, oldest_time)] = await pipeline.execute()
    if request_count > limit.max_count:
        await resources.redis.zrem(key, request_id)
        raise RateLimitedError(limit_name=limit.name, retry_after_seconds=ceil(oldest_time - window_start))
