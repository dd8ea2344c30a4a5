"""Invented titles. Each has an original poster, and one video that shows its timecode and serves every episode."""

import json
from io import BytesIO
from pathlib import Path

from sqlalchemy import select

from serba.dramas.catalogue import save_episode, save_title
from serba.dramas.models import Title
from serba.dramas.schemas import EpisodeInput, TitleInput
from serba.infrastructure.storage import save_file
from serba.infrastructure.unit_of_work import UnitOfWork

SAMPLE_DIRECTORY = Path(__file__).parent / "dramas"
VIDEO_DURATION_S = 390


def read_sample(file_name: str) -> BytesIO:
    return BytesIO((SAMPLE_DIRECTORY / file_name).read_bytes())


async def seed_data(uow: UnitOfWork) -> None:
    if await uow.session.scalar(select(Title.id).limit(1)):
        return
    # The catalogue lists the newest title first.
    for sample in reversed(json.load(read_sample("titles.json"))):
        episode_names = sample.pop("episodeNames")
        title = await save_title(uow, TitleInput.model_validate(sample))
        poster = read_sample(f"{title.slug}.webp")
        title.poster_key = await save_file(uow.settings, poster, suffix=".webp", visibility="public")
        for episode_no, name in enumerate(episode_names, start=1):
            fields = EpisodeInput(no=episode_no, name=name, duration_s=VIDEO_DURATION_S)
            await save_episode(uow, title.id, fields, read_sample(f"{title.slug}.mp4"))
