import pytest

from serba.restaurants import search
from tests.geo.grid_map import PICKUP, create_location


@pytest.fixture
async def search_restaurants(create_user):
    customer = await create_user()

    async def search_restaurants(**params):
        return (await customer.get("/restaurants", **{"lat": PICKUP.lat, "lng": PICKUP.lng} | params)).json()

    return search_restaurants


def get_names(page):
    return [restaurant["name"] for restaurant in page["items"]]


async def test_restaurants_are_sorted_by_straight_line_distance(create_restaurant, search_restaurants):
    await create_restaurant(name="Jauh", location=create_location(3000, 4000))
    await create_restaurant(name="Dekat", location=create_location(east_meters=1200))

    page = await search_restaurants()

    assert [(item["name"], item["distanceKm"]) for item in page["items"]] == [("Dekat", 1.2), ("Jauh", 5.0)]


@pytest.mark.parametrize(("east", "north"), [(1, 0), (0, 1), (-0.7071, -0.7071)])
async def test_radius_is_ten_kilometres_in_every_direction(create_restaurant, search_restaurants, east, north):
    await create_restaurant(name="Dalam", location=create_location(9900 * east, 9900 * north))
    await create_restaurant(name="Luar", location=create_location(10_100 * east, 10_100 * north))

    assert get_names(await search_restaurants()) == ["Dalam"]


async def test_pages_list_restaurants_at_one_position_once_each(create_restaurant, search_restaurants):
    names = [f"Kios {number}" for number in range(5)]
    for name in names:
        await create_restaurant(name=name, location=create_location(east_meters=700))

    pages = [await search_restaurants(limit=2)]
    while pages[-1]["nextCursor"]:
        pages.append(await search_restaurants(limit=2, cursor=pages[-1]["nextCursor"]))

    assert sorted(name for page in pages for name in get_names(page)) == names


async def test_unlisted_restaurant_is_hidden(create_restaurant, search_restaurants):
    await create_restaurant(is_listed=False)

    assert get_names(await search_restaurants()) == []


async def test_closed_restaurant_is_listed_as_closed(create_restaurant, search_restaurants):
    await create_restaurant(is_accepting_orders=False)

    assert [item["isOpen"] for item in (await search_restaurants())["items"]] == [False]


async def test_cuisine_filters_restaurants(create_restaurant, search_restaurants):
    await create_restaurant(name="Uni Lis", cuisine="padang")
    await create_restaurant(name="Sate Cak Har", cuisine="satay")

    assert get_names(await search_restaurants(cuisine="padang")) == ["Uni Lis"]


@pytest.mark.parametrize(
    ("query", "expected_matches"),
    [
        ("sari", [[]]),
        ("  NASI gor ", [["Nasi Goreng"]]),
        ("goreng nasi", [["Nasi Goreng"]]),
        ("mie ayam", [["Mi Ayam"]]),
        ("cafe latte", [["Café Latte"]]),
        ("dapur sari", [[]]),
        ("ayam goreng", []),
        ("asi", []),
        ("%", []),
        ("'; --\x00", []),
    ],
)
async def test_query_matches_words_of_one_name(create_restaurant, search_restaurants, query, expected_matches):
    await create_restaurant(dishes=[{"name": "Nasi Goreng"}, {"name": "Mi Ayam"}, {"name": "Café Latte"}])

    page = await search_restaurants(query=query)

    assert [item["matchedDishNames"] for item in page["items"]] == expected_matches


async def test_search_finds_matches_inside_and_beyond_the_scanned_rows(
    create_restaurant, search_restaurants, monkeypatch
):
    monkeypatch.setattr(search, "SCANNED_ROW_COUNT", 2)
    for east_meters, name in [(100, "Sate Satu"), (200, "Bakso Dua"), (300, "Sate Tiga")]:
        await create_restaurant(name=name, location=create_location(east_meters=east_meters), dishes=[])

    assert get_names(await search_restaurants(query="sate")) == ["Sate Satu", "Sate Tiga"]


async def test_search_follows_renamed_dish(create_restaurant, search_restaurants):
    await create_restaurant(code="sari", dishes=[{"name": "Soto"}])

    await create_restaurant(code="sari", dishes=[{"name": "Rawon"}])

    assert (get_names(await search_restaurants(query="soto")), get_names(await search_restaurants(query="rawon"))) == (
        [],
        ["Dapur Bu Sari"],
    )


@pytest.mark.parametrize(
    "params", [{"lat": 91}, {"lng": "nan"}, {"query": "a" * 101}, {"cursor": "x"}, {"cuisine": "x"}]
)
async def test_malformed_parameter_is_refused(search_restaurants, params):
    assert (await search_restaurants(**params))["code"] == "invalid_request"


@pytest.mark.parametrize("restaurant_count", [1, 15])
async def test_search_runs_two_statements_for_any_row_count(
    create_restaurant, search_restaurants, sql_statements, restaurant_count
):
    for _ in range(restaurant_count):
        await create_restaurant()
    sql_statements.clear()

    page = await search_restaurants(query="nasi goreng")

    assert (len(page["items"]), len(sql_statements)) == (restaurant_count, 2)
