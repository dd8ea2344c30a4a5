"""Well-formed values at the edge of their type, which random generation rarely reaches."""

import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.contract.operations import OPERATIONS
from tests.geo.grid_map import PICKUP

parametrize_extreme_timestamps = pytest.mark.parametrize(
    "timestamp", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
)


@parametrize_extreme_timestamps
async def test_extreme_cursor_causes_no_server_error(create_user, timestamp):
    user = await create_user()
    cursor = urlsafe_b64encode(json.dumps([timestamp, str(uuid4())]).encode()).decode()
    paths = [
        operation.placeholder_path
        for operation in OPERATIONS
        if any(parameter["name"] == "cursor" for parameter in operation.parameters)
    ]

    statuses = {path: (await user.get(path, cursor=cursor)).status_code for path in paths}

    assert max(statuses.values()) < 500, statuses


@parametrize_extreme_timestamps
async def test_extreme_watch_time_leaves_the_title_readable(create_user, create_title, timestamp):
    user, title = await create_user(), await create_title()

    await user.put(f"/titles/{title.id}/progress", {"episodeNo": 1, "positionS": 60, "watchedAt": timestamp})

    assert (await user.get(f"/titles/{title.id}")).status_code == 200


@parametrize_extreme_timestamps
async def test_extreme_location_time_causes_no_server_error(create_driver, timestamp):
    driver = await create_driver()

    response = await driver.post("/driver/location", {"lat": PICKUP.lat, "lng": PICKUP.lng, "recordedAt": timestamp})

    assert response.status_code < 500


@pytest.mark.parametrize("content", [r'{"name": "\ud800"}', r'{"\ud800": 1}', r'{"name": "a\u0000"}', b"\xff"])
async def test_text_that_cannot_be_stored_returns_422(create_user, content):
    user = await create_user()

    response = await user.request("PATCH", "/me", {"Content-Type": "application/json"}, content=content)

    assert response.status_code == 422


@pytest.mark.parametrize("latitude", ["NaN", "Infinity", "1e999"])
async def test_non_finite_coordinate_returns_422(create_user, latitude):
    user = await create_user()
    content = f'{{"label": "Rumah", "text": "Jalan Uji", "lat": {latitude}, "lng": 106.8}}'

    response = await user.request("POST", "/me/addresses", {"Content-Type": "application/json"}, content=content)

    assert response.status_code == 422
