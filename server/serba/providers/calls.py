import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from time import perf_counter

from prometheus_client import Histogram

from serba.providers.errors import ProviderError

# Below the app's 10 s timeout, so that the app receives our error.
TIMEOUT_SECONDS = 8.0

CALL_DURATION = Histogram("serba_provider_call_duration_seconds", "Calls to outside services", ["provider", "outcome"])


@asynccontextmanager
async def guard_call(
    provider_name: str, operation: str, timeout_seconds: float, failure_types: tuple[type[Exception], ...]
) -> AsyncIterator[None]:
    """Measure a call and raise its failure as ProviderError.

    The timeout covers the whole call, because a library's own timeout restarts with every byte received.
    """
    start_time = perf_counter()
    outcome = "failure"
    failure_types = (TimeoutError, *failure_types)
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
        outcome = "success"
    except failure_types as error:
        # The cause is omitted because it can quote the reply, which can hold personal data.
        raise ProviderError(provider_name, f"{operation} raised {type(error).__name__}") from None
    finally:
        CALL_DURATION.labels(provider_name, outcome).observe(perf_counter() - start_time)
