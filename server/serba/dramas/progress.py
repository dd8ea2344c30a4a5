from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from serba.dramas.models import Episode, WatchProgress
from serba.dramas.schemas import ProgressUpdate
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork

# Bounds how long a device whose clock runs ahead can override the user's other devices.
MAX_CLOCK_SKEW = timedelta(minutes=5)


async def save_progress(uow: UnitOfWork, *, user_id: UUID, title_id: UUID, update: ProgressUpdate) -> None:
    """Store the position unless the episode has one with a later `watched_at`."""
    duration_s = await uow.session.scalar(
        select(Episode.duration_s).where(Episode.title_id == title_id, Episode.no == update.episode_no)
    )
    if duration_s is None:
        raise NotFoundError(resource="episode")
    watched_at = min(update.watched_at, uow.now + MAX_CLOCK_SKEW)
    values = {"position_s": min(update.position_s, duration_s), "watched_at": watched_at}
    await uow.session.execute(
        insert(WatchProgress)
        .values(user_id=user_id, title_id=title_id, episode_no=update.episode_no, **values)
        .on_conflict_do_update(
            index_elements=["user_id", "title_id", "episode_no"],
            set_=values,
            where=WatchProgress.watched_at <= watched_at,
        )
    )


async def erase_watch_progress(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(WatchProgress).where(WatchProgress.user_id == user_id))
