from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Base, Entity
from serba.infrastructure.storage import get_media_url


class Genre(StrEnum):
    ACTION = "action"
    COMEDY = "comedy"
    DRAMA = "drama"
    FAMILY = "family"
    HORROR = "horror"
    MYSTERY = "mystery"
    ROMANCE = "romance"
    SCIENCE_FICTION = "science_fiction"
    THRILLER = "thriller"


class Episode(Entity):
    __tablename__ = "episodes"
    __table_args__ = (
        UniqueConstraint("title_id", "no"),
        CheckConstraint("(video_key IS NULL) <> (hls_url IS NULL)", "one_source"),
    )

    title_id: Mapped[UUID] = mapped_column(ForeignKey("titles.id", ondelete="CASCADE"))
    no: Mapped[int]
    name: Mapped[str | None]
    duration_s: Mapped[int]
    video_key: Mapped[str | None]
    hls_url: Mapped[str | None]

    @property
    def stream_url(self) -> str | None:
        return get_media_url(self.video_key) if self.video_key else self.hls_url

    @property
    def is_hls(self) -> bool:
        return self.hls_url is not None


class Title(Entity):
    """A series or, with one episode, a film. Users see it once it is published and has an episode."""

    __tablename__ = "titles"
    __table_args__ = (Index(None, "created_at", "id"),)

    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    synopsis: Mapped[str]
    genre: Mapped[Genre]
    release_year: Mapped[int | None]
    poster_key: Mapped[str | None]
    is_featured: Mapped[bool]
    is_published: Mapped[bool]

    episodes: Mapped[list[Episode]] = relationship(order_by=Episode.no, lazy="raise", viewonly=True)

    @property
    def poster_url(self) -> str | None:
        return get_media_url(self.poster_key) if self.poster_key else None


class WatchProgress(Base):
    __tablename__ = "watch_progress"
    __table_args__ = (
        ForeignKeyConstraint(["title_id", "episode_no"], ["episodes.title_id", "episodes.no"], ondelete="CASCADE"),
        Index(None, "title_id", "episode_no"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    title_id: Mapped[UUID] = mapped_column(primary_key=True)
    episode_no: Mapped[int] = mapped_column(primary_key=True)
    position_s: Mapped[int]
    watched_at: Mapped[datetime]
