from io import BytesIO

import pytest

from dev.seeds.drama_seed import read_sample, seed_data
from serba.dramas.catalogue import delete_episode, delete_title, save_episode, set_title_poster
from serba.dramas.errors import InvalidEpisodeSourceError, InvalidVideoError
from serba.dramas.schemas import EpisodeInput

VIDEO = b"\x00\x00\x00\x18ftypisom0123456789"
FIRST_EPISODE = EpisodeInput(no=1, duration_s=600)


@pytest.fixture
async def list_titles(create_user):
    user = await create_user()

    async def list_titles():
        return (await user.get("/titles")).json()["items"]

    return list_titles


@pytest.fixture
def upload_video(open_uow):
    async def upload_video(title, content=VIDEO):
        async with open_uow() as uow:
            return await save_episode(uow, title.id, FIRST_EPISODE, BytesIO(content))

    return upload_video


def count_uploads(settings):
    return len(list((settings.upload_directory / "public").iterdir()))


async def test_saving_a_slug_again_updates_the_title(create_title, list_titles):
    await create_title("senja", name="Senja")

    await create_title("SENJA", name="Senja di Kota Tua")

    assert [(title["name"], len(title["episodes"])) for title in await list_titles()] == [("Senja di Kota Tua", 2)]


async def test_unpublished_and_empty_titles_are_hidden(create_title, list_titles):
    await create_title("draft", is_published=False)
    await create_title("empty", episode_count=0)

    assert await list_titles() == []


async def test_featured_title_precedes_newer_ones(create_title, create_user):
    await create_title("featured", is_featured=True)
    await create_title("newer")

    assert (await (await create_user()).get("/titles/highlights")).json()["featured"]["name"] == "featured"


async def test_hls_episode_streams_from_its_address(create_title, list_titles):
    await create_title("senja")

    episode = (await list_titles())[0]["episodes"][0]

    assert (episode["streamUrl"], episode["isHls"]) == ("https://video.serba.test/senja/1.m3u8", True)


async def test_uploaded_video_is_served_by_range(client, create_title, upload_video, list_titles):
    await upload_video(await create_title())
    stream_url = (await list_titles())[0]["episodes"][0]["streamUrl"]

    response = await client.get(stream_url, headers={"Range": "bytes=12-15"})

    assert (response.status_code, response.headers["Content-Type"], response.content) == (206, "video/mp4", b"0123")


async def test_replaced_video_is_deleted(create_title, upload_video, settings):
    title = await create_title()
    await upload_video(title)

    await upload_video(title)

    assert count_uploads(settings) == 1


async def test_refused_upload_keeps_the_previous_video(client, create_title, upload_video):
    title = await create_title()
    episode = await upload_video(title)

    with pytest.raises(InvalidVideoError):
        await upload_video(title, b"<html></html>")

    assert (await client.get(episode.stream_url)).content == VIDEO


async def test_new_episode_needs_a_source(create_title, open_uow):
    title = await create_title(episode_count=0)

    with pytest.raises(InvalidEpisodeSourceError):
        async with open_uow() as uow:
            await save_episode(uow, title.id, FIRST_EPISODE)


async def test_deleting_an_episode_deletes_its_video(create_title, upload_video, open_uow, settings):
    episode = await upload_video(await create_title())

    async with open_uow() as uow:
        await delete_episode(uow, episode)

    assert count_uploads(settings) == 0


async def test_deleting_a_title_deletes_its_files(create_title, upload_video, open_uow, settings):
    title = await create_title()
    await upload_video(title)

    async with open_uow() as uow:
        await set_title_poster(uow, title, read_sample("payung-merah.webp").read())
        await delete_title(uow, title)

    assert count_uploads(settings) == 0


async def test_seed_can_be_repeated(open_uow, list_titles):
    for _ in range(2):
        async with open_uow() as uow:
            await seed_data(uow)

    assert len(await list_titles()) == 9
