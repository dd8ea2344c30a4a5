from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_link_getter
from serba.backoffice.forms import PhotoUpload, VideoUpload, extract_input, require_unique_key
from serba.backoffice.imports import ImportableView, create_import_action
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList
from serba.backoffice.urls import get_details_url
from serba.catalogue_import.formats import ImportKind
from serba.dramas import catalogue
from serba.dramas.models import Episode, Title
from serba.dramas.schemas import EpisodeInput, TitleInput
from serba.infrastructure.unit_of_work import UnitOfWork

EPISODE_COUNT = select(func.count()).where(Episode.title_id == Title.id).scalar_subquery()
TITLE_NAME = select(Title.name).where(Title.id == Episode.title_id).scalar_subquery()
EPISODE_ERROR_MESSAGES = {
    "invalid_video": "The file is not an MP4 video.",
    "invalid_episode_source": "Give either a video file or an HLS address, not both.",
}


class TitleForm(TitleInput):
    poster: PhotoUpload = None


class EpisodeForm(EpisodeInput):
    video: VideoUpload = Field(default=None, description="MP4 up to 500 MB, in place of an HLS address.")


async def save_title(uow: UnitOfWork, stored_record: Title | None, form: TitleForm) -> Title:
    if stored_record is None:
        await require_unique_key(uow, "slug", Title.slug == form.slug)
    title = await catalogue.save_title(uow, extract_input(form, TitleInput))
    if form.poster:
        await catalogue.set_title_poster(uow, title, await form.poster.read())
    return title


async def save_episode(uow: UnitOfWork, title_id: UUID, form: EpisodeForm) -> None:
    video = form.video.file if form.video else None
    await catalogue.save_episode(uow, title_id, extract_input(form, EpisodeInput), video)


async def add_episode(uow: UnitOfWork, title: Title, form: EpisodeForm) -> None:
    await require_unique_key(uow, "no", Episode.title_id == title.id, Episode.no == form.no)
    await save_episode(uow, title.id, form)


class EpisodeView(RecordView, model=Episode):
    slug = "episodes"
    name = "Episode"
    icon = "player-play"
    empty_message = "The app shows a title once it has an episode."
    ordering = (Episode.title_id, Episode.no)
    list_columns = (
        Column("Episode", lambda episode: f"Episode {episode.no}"),
        Column("Name", Episode.name),
        Column("Duration", lambda episode: "{}:{:02}".format(*divmod(episode.duration_s, 60))),
        Column(
            "Source",
            lambda episode: "HLS stream" if episode.is_hls else "Uploaded video",
            "external_link",
            lambda episode: episode.stream_url,
        ),
    )
    details_columns = (Column("Title", TITLE_NAME, get_url=create_link_getter("titles", Episode.title_id)),)
    record_actions = (
        Action(
            "edit",
            "Edit",
            lambda uow, episode, form: save_episode(uow, episode.title_id, form),
            description="Without a new file or address, the episode keeps its video.",
            form_model=EpisodeForm,
            error_messages=EPISODE_ERROR_MESSAGES,
            is_prefilled=True,
            locked_fields=("no",),
        ),
        Action(
            "delete",
            "Delete",
            lambda uow, episode, form: catalogue.delete_episode(uow, episode),
            "The episode is deleted.",
            description="Its video and the viewers' progress are deleted too.",
            is_destructive=True,
        ),
    )

    def get_title(self, record: Episode) -> str:
        return f"Episode {record.no}"

    def get_parent_url(self, record: Episode) -> str:
        return get_details_url("titles", record.title_id)


class TitleView(ImportableView, model=Title):
    slug = "titles"
    name = "Title"
    name_plural = "Titles"
    icon = "movie"
    menu_section = MenuSection.CATALOGUE
    search_hint = "Name or slug"
    column_searchable_list = (Title.name, Title.slug)
    empty_message = "No dramas or films yet."
    list_columns = (
        Column("Poster", lambda title: title.poster_url, "thumbnail"),
        Column("Name", Title.name),
        Column("Genre", Title.genre),
        Column("Year", Title.release_year),
        Column("Episodes", EPISODE_COUNT),
        Column("Featured", Title.is_featured),
        Column("Published", Title.is_published),
    )
    details_columns = (
        Column("Slug", Title.slug, "code"),
        Column("Synopsis", Title.synopsis),
        Column("Poster", lambda title: title.poster_url, "image"),
    )
    related_lists = (RelatedList("Episodes", EpisodeView, Episode.title_id),)
    list_actions = (
        Action(
            "create",
            "Add title",
            save_title,
            "The title is added. The app shows it once it has an episode.",
            description="The slug identifies the title in imports: letters, digits and hyphens, as in senja-di-kota.",
            form_model=TitleForm,
        ),
        create_import_action(ImportKind.TITLES),
    )
    record_actions = (
        Action("edit", "Edit", save_title, form_model=TitleForm, is_prefilled=True, locked_fields=("slug",)),
        Action(
            "add-episode",
            "Add episode",
            add_episode,
            "The episode is added.",
            form_model=EpisodeForm,
            error_messages=EPISODE_ERROR_MESSAGES,
        ),
        Action(
            "delete",
            "Delete",
            lambda uow, title, form: catalogue.delete_title(uow, title),
            "The title is deleted.",
            description="Its episodes, videos and the viewers' progress are deleted too. To hide it, unpublish it.",
            is_destructive=True,
        ),
    )


VIEWS = [TitleView, EpisodeView]
