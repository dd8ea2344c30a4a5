"""Changes to the catalogue. The natural keys are a title's slug and an episode's number, so saves can be repeated."""

from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select

from serba.dramas.errors import InvalidEpisodeSourceError, InvalidVideoError
from serba.dramas.models import Episode, Title
from serba.dramas.schemas import EpisodeInput, TitleInput
from serba.infrastructure.storage import delete_file_after_commit, save_file, save_image
from serba.infrastructure.unit_of_work import UnitOfWork

MAX_POSTER_SIDE = 900
MP4_SIGNATURE = b"ftyp"
MP4_HEADER_BYTES = 8


async def save_title(uow: UnitOfWork, fields: TitleInput) -> Title:
    title = await uow.session.scalar(select(Title).where(Title.slug == fields.slug))
    title = title or Title(id=uuid4(), created_at=uow.now)
    title.assign_values(dict(fields))
    uow.session.add(title)
    return title


async def set_title_poster(uow: UnitOfWork, title: Title, content: bytes) -> None:
    delete_file_after_commit(uow, title.poster_key)
    title.poster_key = await save_image(uow.settings, content, max_side=MAX_POSTER_SIDE, visibility="public")


async def save_video(uow: UnitOfWork, video: BinaryIO) -> str:
    if not video.read(MP4_HEADER_BYTES).endswith(MP4_SIGNATURE):
        raise InvalidVideoError()
    video.seek(0)
    return await save_file(uow.settings, video, suffix=".mp4", visibility="public")


async def save_episode(uow: UnitOfWork, title_id: UUID, fields: EpisodeInput, video: BinaryIO | None = None) -> Episode:
    """Pass `video` or `fields.hls_url`. With neither, an existing episode keeps its source."""
    episode = await uow.session.scalar(select(Episode).where(Episode.title_id == title_id, Episode.no == fields.no))
    source_count = (video is not None) + (fields.hls_url is not None)
    if source_count > 1 or (source_count == 0 and episode is None):
        raise InvalidEpisodeSourceError(episode_no=fields.no)

    episode = episode or Episode(id=uuid4(), title_id=title_id, no=fields.no, created_at=uow.now)
    episode.name = fields.name
    episode.duration_s = fields.duration_s
    if source_count:
        delete_file_after_commit(uow, episode.video_key)
        episode.video_key = None if video is None else await save_video(uow, video)
        episode.hls_url = str(fields.hls_url) if fields.hls_url else None
    uow.session.add(episode)
    return episode


async def delete_episode(uow: UnitOfWork, episode: Episode) -> None:
    delete_file_after_commit(uow, episode.video_key)
    await uow.session.delete(episode)


async def delete_title(uow: UnitOfWork, title: Title) -> None:
    """The database deletes the title's episodes and their progress."""
    for key in [title.poster_key, *await uow.session.scalars(select(Episode.video_key).filter_by(title_id=title.id))]:
        delete_file_after_commit(uow, key)
    await uow.session.delete(title)
