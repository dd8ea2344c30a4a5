from datetime import date
from functools import partial

from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy.ext.asyncio import async_sessionmaker

from serba.infrastructure.clock import Clock
from serba.infrastructure.database import create_engine
from serba.infrastructure.settings import Settings
from serba.providers.bundle import Providers

ATTEMPT_POOL_SIZE = 4


class Resources:
    """The settings, clock, providers and connection pools of one process."""

    def __init__(self, settings: Settings, providers: Providers, clock: Clock) -> None:
        self.settings = settings
        self.providers = providers
        self.clock = clock
        create_pool = partial(
            create_engine, settings.database_url, pool_timeout_seconds=settings.database_pool_timeout_seconds
        )
        self.engine = create_pool(pool_size=settings.database_pool_size)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # Under READ COMMITTED each statement has its own snapshot, so BEGIN and COMMIT add nothing to a read.
        # Closing such a session also sends no ROLLBACK, on which psycopg discards its prepared statements.
        read_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_read_session = async_sessionmaker(read_engine, autoflush=False, expire_on_commit=False)
        # Attempt counters commit while the request holds a connection; sharing its pool could deadlock.
        self.attempt_engine = create_pool(pool_size=ATTEMPT_POOL_SIZE)
        self.create_attempt_session = async_sessionmaker(self.attempt_engine, expire_on_commit=False)
        self.redis = Redis.from_pool(BlockingConnectionPool.from_url(settings.redis_url, decode_responses=True))

    def get_redis_key(self, name: str) -> str:
        """Prefix a key or channel name. Channels ignore the Redis database number."""
        return f"{self.settings.redis_prefix}:{name}"

    def get_today(self) -> date:
        return self.clock.now().astimezone(self.settings.timezone).date()

    async def close(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()
        await self.attempt_engine.dispose()
