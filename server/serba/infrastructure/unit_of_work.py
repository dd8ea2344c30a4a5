import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.background import BackgroundTasks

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
        self.events: list[tuple[UUID, Event]] = []
        self.commit_callbacks: list[CommitCallback] = []
        self.response_callbacks: list[CommitCallback] = []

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

    def run_after_response(self, callback: CommitCallback) -> None:
        """Like `run_after_commit`, but the client of a request does not wait for the callback."""
        self.response_callbacks.append(callback)

    def publish_event(self, user_id: UUID, event: Event) -> None:
        self.events.append((user_id, event))

    async def send_events(self) -> None:
        if not self.events:
            return
        async with self.resources.redis.pipeline(transaction=False) as pipeline:
            for user_id, event in self.events:
                pipeline.publish(self.resources.get_redis_key(get_user_channel(user_id)), event.model_dump_json())
            await pipeline.execute()


async def run_callbacks(callbacks: list[CommitCallback]) -> None:
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            # The transaction is committed, so the caller must still see success.
            logger.exception("Commit callback failed")


@asynccontextmanager
async def open_unit_of_work(
    resources: Resources,
    create_session: Callable[[], AsyncSession] | None = None,
    background_tasks: BackgroundTasks | None = None,
) -> AsyncIterator[UnitOfWork]:
    """Commit when the block ends, or roll back when it raises. `create_session` defaults to that of `resources`.

    A request passes its `background_tasks`, which then send the events and run the response callbacks.
    """
    async with (create_session or resources.create_session)() as session:
        uow = UnitOfWork(resources, session)
        yield uow
        await session.commit()
    await run_callbacks(uow.commit_callbacks)
    deferred_callbacks = [uow.send_events, *uow.response_callbacks]
    if background_tasks is None:
        await run_callbacks(deferred_callbacks)
    else:
        background_tasks.add_task(run_callbacks, deferred_callbacks)
