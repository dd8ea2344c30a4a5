"""Checks on the sample map, and on the Jakarta extract when MAP_TEST_EXTRACT gives its path."""

import os
from pathlib import Path

import pytest

from dev.sample_map.generator import write_sample_extract
from serba.geo.importer.build import build_map
from serba.geo.places.service import search_places
from serba.geo.routing import get_router
from serba.geo.schemas import Coordinates, Vehicle
from serba.geo.tiles.style import MIN_ZOOM
from tests.fixtures.shared_data import TYPED_INPUTS

ORIGIN = Coordinates(**TYPED_INPUTS["place_query_origin"])


@pytest.fixture(scope="module")
def import_city(settings, tmp_path_factory):
    def import_city(extract_path):
        city_settings = settings.model_copy(update={"map_directory": tmp_path_factory.mktemp("city")})
        build_map(extract_path, city_settings.map_directory, max_zoom=MIN_ZOOM)
        return city_settings

    return import_city


@pytest.fixture(scope="module")
def sample_settings(import_city, tmp_path_factory):
    extract_path = tmp_path_factory.mktemp("extract") / "sample.osm.pbf"
    write_sample_extract(extract_path)
    return import_city(extract_path)


@pytest.fixture(scope="module")
def jakarta_settings(import_city):
    if not os.environ.get("MAP_TEST_EXTRACT"):
        pytest.skip("MAP_TEST_EXTRACT is not set")
    return import_city(Path(os.environ["MAP_TEST_EXTRACT"]))


def find_names(settings, query):
    return [place.name for place in search_places(settings, query=query, origin=ORIGIN)]


def calculate_route(settings, queries, vehicle):
    places = [search_places(settings, query=query, origin=ORIGIN)[0] for query in queries]
    return get_router(settings).calculate_route([Coordinates(lat=item.lat, lng=item.lng) for item in places], vehicle)


# One test per city covers all queries, so that only one pytest-xdist worker imports the city for them.
@pytest.mark.parametrize("city", ["sample", "jakarta"])
def test_typed_queries_find_their_place_in_top_three(request, city):
    settings = request.getfixturevalue(f"{city}_settings")

    missed_queries = [
        case["input"]
        for case in TYPED_INPUTS["place_queries"]
        if case["expected_name_in_top_3"] not in find_names(settings, case["input"])[:3]
    ]

    assert missed_queries == []


def test_sample_trip_from_gambir_to_grand_indonesia_is_four_kilometers(sample_settings):
    routes = [calculate_route(sample_settings, ["stasiun gambir", "grand indonesia"], vehicle) for vehicle in Vehicle]

    assert [round(route.distance_meters / 1000, 1) for route in routes] == [4.0, 4.0]


def test_sample_has_toll_road_that_cars_prefer(sample_settings):
    assert calculate_route(sample_settings, ["mal ciputra", "hotel bidakara"], Vehicle.CAR).has_toll


def test_car_crosses_jakarta_at_city_traffic_speed(jakarta_settings):
    route = calculate_route(jakarta_settings, ["stasiun gambir", "kota kasablanka"], Vehicle.CAR)

    assert 20 < route.distance_meters / route.duration_seconds * 3.6 < 32
