from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, HttpUrl, StringConstraints, UrlConstraints

from serba.dramas.models import Genre
from serba.infrastructure.schemas import Name, RequestModel, ResponseModel, Text

MAX_DURATION_S = 24 * 60 * 60
MIN_WATCHED_AT = datetime(2000, 1, 1, tzinfo=UTC)

EpisodeNo = Annotated[int, Field(strict=True, ge=1, le=9_999)]
Slug = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=80, pattern=r"^[A-Za-z0-9][A-Za-z0-9-]*$")
]
# Phones refuse to load media over plain HTTP.
HttpsUrl = Annotated[HttpUrl, UrlConstraints(max_length=2_000, allowed_schemes=["https"])]


class TitleInput(RequestModel):
    slug: Slug
    name: Name
    synopsis: Annotated[Text, Field(min_length=1, max_length=2_000)]
    genre: Genre = Genre.DRAMA
    release_year: Annotated[int, Field(ge=1900, le=2200)] | None = None
    is_featured: bool = False
    is_published: bool = True


class EpisodeInput(RequestModel):
    no: EpisodeNo
    name: Name | None = None
    duration_s: Annotated[int, Field(strict=True, ge=1, le=MAX_DURATION_S)]
    hls_url: HttpsUrl | None = None


class ProgressUpdate(RequestModel):
    episode_no: EpisodeNo
    position_s: Annotated[int, Field(strict=True, ge=0, le=MAX_DURATION_S)]
    watched_at: Annotated[AwareDatetime, Field(ge=MIN_WATCHED_AT)]


class ProgressResponse(ResponseModel):
    episode_no: int
    position_s: int
    watched_at: datetime


class EpisodeResponse(ResponseModel):
    no: int
    name: str | None
    stream_url: str
    is_hls: bool
    duration_s: int
    progress: ProgressResponse | None = None


class TitleResponse(ResponseModel):
    id: UUID
    name: str
    synopsis: str
    genre: Genre
    release_year: int | None
    poster_url: str | None
    episodes: list[EpisodeResponse]
    progress: ProgressResponse | None = Field(default=None, description="Of the episode that was watched last")


class TitleHighlights(ResponseModel):
    featured: TitleResponse | None
    recently_watched: list[TitleResponse]
