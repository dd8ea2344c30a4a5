from datetime import timedelta

import pytest

from serba.dramas.progress import erase_watch_progress


@pytest.fixture
async def viewer(create_user):
    return await create_user()


@pytest.fixture
def save_position(viewer, clock):
    def save_position(title, position_s, *, episode_no=1, age=timedelta()):
        body = {"episodeNo": episode_no, "positionS": position_s, "watchedAt": (clock.now() - age).isoformat()}
        return viewer.put(f"/titles/{title.id}/progress", body)

    return save_position


async def get_position(user, title):
    progress = (await user.get(f"/titles/{title.id}")).json()["progress"]
    return progress and (progress["episodeNo"], progress["positionS"])


async def test_most_recent_position_wins_in_any_arrival_order(viewer, create_title, save_position):
    title = await create_title()
    await save_position(title, 500, age=timedelta(minutes=2))
    await save_position(title, 300)

    await save_position(title, 400, age=timedelta(minutes=1))

    assert await get_position(viewer, title) == (1, 300)


async def test_each_episode_keeps_its_position(viewer, create_title, save_position):
    title = await create_title()
    await save_position(title, 120, episode_no=2)
    await save_position(title, 300, episode_no=1)

    response = (await viewer.get(f"/titles/{title.id}")).json()

    assert [episode["progress"]["positionS"] for episode in response["episodes"]] == [300, 120]
    assert response["progress"]["episodeNo"] == 1


async def test_device_clock_a_year_ahead_does_not_block_later_positions(viewer, create_title, save_position, clock):
    title = await create_title()
    await save_position(title, 100, age=-timedelta(days=365))
    clock.advance(minutes=6)

    await save_position(title, 300)

    assert await get_position(viewer, title) == (1, 300)


async def test_position_is_limited_to_the_duration(viewer, create_title, save_position):
    title = await create_title()

    await save_position(title, 601)

    assert await get_position(viewer, title) == (1, 600)


async def test_unknown_episode_returns_404(create_title, save_position):
    assert (await save_position(await create_title(), 10, episode_no=3)).status_code == 404


async def test_progress_is_private(create_user, create_title, save_position):
    title = await create_title()

    await save_position(title, 300)

    assert await get_position(await create_user(), title) is None


async def test_highlights_list_the_last_watched_title_first(viewer, create_title, save_position):
    first_title, second_title, _ = [await create_title(slug) for slug in ("first", "second", "unwatched")]
    await save_position(second_title, 10)
    await save_position(first_title, 10, episode_no=1)
    await save_position(first_title, 10, episode_no=2)

    titles = (await viewer.get("/titles/highlights")).json()["recentlyWatched"]

    assert [title["name"] for title in titles] == ["first", "second"]


async def test_erasure_removes_progress(viewer, create_title, save_position, open_uow):
    title = await create_title()
    await save_position(title, 300)

    async with open_uow() as uow:
        await erase_watch_progress(uow, viewer.id)

    assert await get_position(viewer, title) is None
