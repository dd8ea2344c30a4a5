from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, func, null, select, union_all

from serba.dramas.models import Episode, Title, WatchProgress
from serba.dramas.schemas import EpisodeResponse, ProgressResponse, TitleHighlights, TitleResponse
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork

MAX_RECENT_TITLE_COUNT = 20
IS_VISIBLE = and_(Title.is_published, Title.episodes.any())
TITLE_PAGES = PagedQuery(select(Title).where(IS_VISIBLE), Title)
TITLE_BY_ID = select(Title).where(IS_VISIBLE, Title.id == bindparam("id"))
FEATURED_TITLE_ID = (
    select(Title.id, null()).where(IS_VISIBLE).order_by(Title.is_featured.desc(), Title.created_at.desc()).limit(1)
)
LAST_WATCHED_AT = func.max(WatchProgress.watched_at).label("watched_at")
RECENT_TITLE_IDS = (
    select(Title.id, LAST_WATCHED_AT)
    .join(WatchProgress, WatchProgress.title_id == Title.id)
    .where(IS_VISIBLE, WatchProgress.user_id == bindparam("user_id"))
    .group_by(Title.id)
    .order_by(LAST_WATCHED_AT.desc())
    .limit(MAX_RECENT_TITLE_COUNT)
)
HIGHLIGHTS = union_all(RECENT_TITLE_IDS, FEATURED_TITLE_ID).subquery()
# The featured title is the first row.
HIGHLIGHTED_TITLES = (
    select(Title).join(HIGHLIGHTS, HIGHLIGHTS.c.id == Title.id).order_by(HIGHLIGHTS.c.watched_at.desc().nulls_first())
)
IS_OWN_PROGRESS = and_(
    WatchProgress.user_id == bindparam("user_id"),
    WatchProgress.title_id == Episode.title_id,
    WatchProgress.episode_no == Episode.no,
)
EPISODES_WITH_PROGRESS = (
    select(Episode, WatchProgress)
    .outerjoin(WatchProgress, IS_OWN_PROGRESS)
    .where(Episode.title_id == any_(bindparam("title_ids", type_=ARRAY(Uuid))))
    .order_by(Episode.no)
)


async def load_episodes(uow: UnitOfWork, user_id: UUID, title_ids: list[UUID]) -> dict[UUID, list[EpisodeResponse]]:
    rows = await uow.session.execute(EPISODES_WITH_PROGRESS, {"user_id": user_id, "title_ids": title_ids})
    episodes_by_title: dict[UUID, list[EpisodeResponse]] = defaultdict(list)
    for episode, progress in rows:
        response = EpisodeResponse.model_validate(episode)
        response.progress = ProgressResponse.model_validate(progress) if progress else None
        episodes_by_title[episode.title_id].append(response)
    return episodes_by_title


def serialize_title(title: Title, episodes: list[EpisodeResponse]) -> TitleResponse:
    positions = [episode.progress for episode in episodes if episode.progress]
    return TitleResponse(
        id=title.id,
        name=title.name,
        synopsis=title.synopsis,
        genre=title.genre,
        release_year=title.release_year,
        poster_url=title.poster_url,
        episodes=episodes,
        progress=max(positions, key=lambda progress: progress.watched_at, default=None),
    )


async def serialize_titles(uow: UnitOfWork, user_id: UUID, titles: Sequence[Title]) -> list[TitleResponse]:
    episodes_by_title = await load_episodes(uow, user_id, [title.id for title in titles])
    return [serialize_title(title, episodes_by_title[title.id]) for title in titles]


async def list_titles(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[TitleResponse]:
    titles, next_cursor = await TITLE_PAGES.fetch_page(uow.session, page)
    return Page(items=await serialize_titles(uow, user_id, titles), next_cursor=next_cursor)


async def get_title(uow: UnitOfWork, *, user_id: UUID, title_id: UUID) -> TitleResponse:
    title = await uow.session.scalar(TITLE_BY_ID, {"id": title_id})
    if title is None:
        raise NotFoundError(resource="title")
    return (await serialize_titles(uow, user_id, [title]))[0]


async def get_highlights(uow: UnitOfWork, user_id: UUID) -> TitleHighlights:
    """Return the newest featured title (the newest title, if none is featured) and those that the user watched last."""
    titles = (await uow.session.scalars(HIGHLIGHTED_TITLES, {"user_id": user_id})).all()
    if not titles:
        return TitleHighlights(featured=None, recently_watched=[])
    responses = await serialize_titles(uow, user_id, titles)
    return TitleHighlights(featured=responses[0], recently_watched=responses[1:])
