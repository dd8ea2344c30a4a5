from datetime import timedelta

import pytest

from serba.infrastructure.errors import RateLimitedError
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit

LIMIT = RateLimit("lookups", max_count=1, window=timedelta(minutes=1))


async def test_request_above_limit_reports_remaining_window(resources, clock):
    await consume_rate_limit(resources, LIMIT, "user")
    clock.advance(seconds=45)

    with pytest.raises(RateLimitedError, match="retry_after_seconds=15"):
        await consume_rate_limit(resources, LIMIT, "user")


async def test_window_follows_injected_clock(resources, clock):
    await consume_rate_limit(resources, LIMIT, "user")
    clock.advance(minutes=1)
    await consume_rate_limit(resources, LIMIT, "user")

    with pytest.raises(RateLimitedError, match="retry_after_seconds=60"):
        await consume_rate_limit(resources, LIMIT, "user")
