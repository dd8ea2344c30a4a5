import pytest

from tests.geo.grid_map import OFF_ROAD, PICKUP, create_location


async def test_search_returns_name_address_and_distance(user):
    response = await user.get("/places", query="st gambir", lat=PICKUP.lat, lng=PICKUP.lng)

    assert response.json()["items"] == [
        {
            "name": "Stasiun Gambir",
            "address": "Jalan Bujur 13, Menteng",
            "category": "station",
            "lat": -6.199864,
            "lng": 106.820136,
            "distanceMeters": 21,
        }
    ]


async def test_search_without_position_has_no_distance(user):
    response = await user.get("/places", query="grand indo")

    assert response.json()["items"][0]["distanceMeters"] is None


async def test_search_returns_at_most_ten_places(user):
    response = await user.get("/places", query="jalan")

    assert len(response.json()["items"]) == 10


@pytest.mark.parametrize(
    "params", [{"query": "a" * 301}, {"query": "a", "lat": 106.8, "lng": -6.2}, {"query": "a", "lat": "nan", "lng": 0}]
)
async def test_malformed_search_returns_422(user, params):
    assert (await user.get("/places", **params)).status_code == 422


@pytest.mark.parametrize("path", ["/places?query=gambir", "/places/reverse?lat=-6.2&lng=106.82"])
async def test_places_without_session_returns_401(client, path):
    assert (await client.get(path)).status_code == 401


async def test_reverse_geocoding_names_adjacent_landmark(user):
    response = await user.get("/places/reverse", lat=PICKUP.lat, lng=PICKUP.lng)

    assert response.json()["name"] == "Stasiun Gambir"


async def test_reverse_geocoding_names_street_and_keeps_position(user):
    point = create_location(250, 480)

    place = (await user.get("/places/reverse", lat=point.lat, lng=point.lng)).json()

    assert (place["name"], place["address"]) == ("Jalan Lintang 14", "Menteng")
    assert (place["lat"], place["lng"]) == (point.lat, point.lng)


async def test_reverse_geocoding_far_from_road_returns_409(user):
    response = await user.get("/places/reverse", lat=OFF_ROAD.lat, lng=OFF_ROAD.lng)

    assert (response.status_code, response.json()["code"]) == (409, "point_too_far_from_road")


async def test_tile_is_public_and_cacheable(client):
    response = await client.get("/map/tiles/10/815/529.png")

    assert response.content.startswith(b"\x89PNG")
    assert response.headers["Cache-Control"] == "public, max-age=86400"


async def test_tile_outside_bounds_returns_404(client):
    assert (await client.get("/map/tiles/10/0/0.png")).status_code == 404


async def test_manifest_is_public(client, grid_map):
    assert (await client.get("/map/manifest")).json()["version"] == grid_map.version


async def test_health_without_map_returns_503(client, settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "map_directory", tmp_path)

    response = await client.get("/health")

    assert (response.status_code, response.json()["details"]) == (503, {"dependency": "map"})
