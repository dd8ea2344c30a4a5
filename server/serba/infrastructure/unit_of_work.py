import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.events import Event, get_user_channel
from serba.infrastructure.resources import Resources

logger = logging.getLogger(__name__)

type CommitCallback = Callable[[], Awaitable[object]]


class UnitOfWork:
    """One database transaction and the side effects that wait for its commit."""

    def __init__(self, resources: Resources, session: AsyncSession) -> None:
        self.resources = resources
        self.session = session
        self.settings = resources.settings
        self.providers = resources.providers
        self.commit_callbacks: list[CommitCallback] = []

    @property
    def now(self) -> datetime:
        return self.resources.clock.now()

    @property
    def today(self) -> date:
        return self.resources.get_today()

    async def release_connection(self) -> None:
        """Return the connection before a provider call, so that a slow provider cannot exhaust the pool.

        Call this before any write or lock: it ends the transaction, and the next statement begins another.
        """
        await self.session.commit()

    def run_after_commit(self, callback: CommitCallback) -> None:
        """A callback runs at most once and may fail, so a periodic task or a refetch must recover from a lost one."""
        self.commit_callbacks.append(callback)

    def publish_event(self, user_id: UUID, event: Event) -> None:
        channel = self.resources.get_redis_key(get_user_channel(user_id))
        self.run_after_commit(lambda: self.resources.redis.publish(channel, event.model_dump_json()))


@asynccontextmanager
async def open_unit_of_work(
    resources: Resources, create_session: Callable[[], AsyncSession] | None = None
) -> AsyncIterator[UnitOfWork]:
    """Commit when the block ends, or roll back when it raises. `create_session` defaults to that of `resources`."""
    async with (create_session or resources.create_session)() as session:
        uow = UnitOfWork(resources, session)
        yield uow
        await session.commit()
    for callback in uow.commit_callbacks:
        try:
            await callback()
        except Exception:
            # The transaction is committed, so the caller must still see success.
            logger.exception("Commit callback failed")
