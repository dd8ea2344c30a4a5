from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from serba.dramas.models import Title, WatchProgress
from serba.dramas.schemas import ProgressResponse, TitleHighlights, TitleResponse
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PageRequest, fetch_newest_first
from serba.infrastructure.unit_of_work import UnitOfWork

MAX_RECENT_TITLE_COUNT = 20
VISIBLE_TITLES = select(Title).where(Title.is_published, Title.episodes.any())
TITLES_WITH_EPISODES = VISIBLE_TITLES.options(selectinload(Title.episodes))


async def serialize_titles(uow: UnitOfWork, user_id: UUID, titles: Sequence[Title]) -> list[TitleResponse]:
    responses = [TitleResponse.model_validate(title) for title in titles]
    statement = select(WatchProgress).where(
        WatchProgress.user_id == user_id, WatchProgress.title_id.in_([title.id for title in titles])
    )
    progress_by_episode = {
        (row.title_id, row.episode_no): ProgressResponse.model_validate(row)
        for row in await uow.session.scalars(statement)
    }
    for response in responses:
        for episode in response.episodes:
            episode.progress = progress_by_episode.get((response.id, episode.no))
        positions = [episode.progress for episode in response.episodes if episode.progress]
        response.progress = max(positions, key=lambda progress: progress.watched_at, default=None)
    return responses


async def list_titles(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[TitleResponse]:
    titles, next_cursor = await fetch_newest_first(uow.session, TITLES_WITH_EPISODES, Title, page)
    return Page(items=await serialize_titles(uow, user_id, titles), next_cursor=next_cursor)


async def get_title(uow: UnitOfWork, *, user_id: UUID, title_id: UUID) -> TitleResponse:
    statement = VISIBLE_TITLES.where(Title.id == title_id).options(joinedload(Title.episodes))
    title = (await uow.session.scalars(statement)).unique().one_or_none()
    if title is None:
        raise NotFoundError(resource="title")
    return (await serialize_titles(uow, user_id, [title]))[0]


async def get_highlights(uow: UnitOfWork, user_id: UUID) -> TitleHighlights:
    """Return the newest featured title (the newest title, if none is featured) and those that the user watched last."""
    featured = await uow.session.scalar(
        TITLES_WITH_EPISODES.order_by(Title.is_featured.desc(), Title.created_at.desc()).limit(1)
    )
    if featured is None:
        return TitleHighlights(featured=None, recently_watched=[])
    recent_titles = await uow.session.scalars(
        TITLES_WITH_EPISODES.join(WatchProgress, WatchProgress.title_id == Title.id)
        .where(WatchProgress.user_id == user_id)
        .group_by(Title.id)
        .order_by(func.max(WatchProgress.watched_at).desc())
        .limit(MAX_RECENT_TITLE_COUNT)
    )
    responses = await serialize_titles(uow, user_id, [featured, *recent_titles])
    return TitleHighlights(featured=responses[0], recently_watched=responses[1:])
