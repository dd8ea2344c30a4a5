import polyline
import pytest

from serba.geo.distance import calculate_distance_meters
from serba.geo.errors import NoRouteError, PointTooFarFromRoadError
from serba.geo.routing import get_router
from serba.geo.schemas import Coordinates, Vehicle
from tests.geo.grid_map import DROPOFF, ISLAND, OFF_ROAD, PICKUP, TOLL_DROPOFF, TOLL_PICKUP, create_location


@pytest.fixture
def router(settings):
    return get_router(settings)


@pytest.mark.parametrize("vehicle", Vehicle)
def test_route_has_road_distance(router, vehicle):
    route = router.calculate_route([PICKUP, DROPOFF], vehicle)

    assert route.distance_meters == 4000


def test_route_passes_through_intermediate_point(router):
    route = router.calculate_route([PICKUP, create_location(1000, -2000), DROPOFF], Vehicle.CAR)

    assert route.distance_meters == pytest.approx(6000, abs=5)


def test_polyline_runs_from_pickup_to_dropoff_with_latitude_first(router):
    points = polyline.decode(router.calculate_route([PICKUP, DROPOFF], Vehicle.CAR).polyline)

    assert (points[0], points[-1]) == ((-6.2, 106.82), (-6.23617, 106.82))


@pytest.mark.parametrize("vehicle", Vehicle)
def test_duration_without_geometry_equals_route_duration(router, vehicle):
    route = router.calculate_route([PICKUP, DROPOFF], vehicle)

    assert router.calculate_duration_seconds([PICKUP, DROPOFF], vehicle) == route.duration_seconds


def test_duration_is_scaled_by_traffic_factor(settings):
    def calculate_duration(factor):
        router = get_router(settings.model_copy(update={"traffic_duration_factor": factor}))
        return router.calculate_route([PICKUP, DROPOFF], Vehicle.CAR).duration_seconds

    assert calculate_duration(3) == pytest.approx(3 * calculate_duration(1), abs=2)


@pytest.mark.parametrize(("vehicle", "has_toll"), [(Vehicle.CAR, True), (Vehicle.MOTORCYCLE, False)])
def test_only_car_uses_toll_road(router, vehicle, has_toll):
    route = router.calculate_route([TOLL_PICKUP, TOLL_DROPOFF], vehicle, include_steps=True)

    assert route.has_toll is has_toll
    assert ("Jalan Tol Uji" in [step.street_name for step in route.steps]) is has_toll


def test_car_route_on_ordinary_roads_has_no_toll(router):
    assert router.calculate_route([PICKUP, DROPOFF], Vehicle.CAR).has_toll is False


def test_steps_name_each_turn(router):
    route = router.calculate_route(
        [create_location(0, 100), create_location(200, 500)], Vehicle.CAR, include_steps=True
    )

    assert [(step.maneuver_type, step.street_name, step.distance_meters) for step in route.steps] == [
        ("depart", "Jalan Bujur 13", 400),
        ("turn", "Jalan Lintang 14", 200),
        ("arrive", "Jalan Lintang 14", 0),
    ]
    assert route.steps[1].maneuver_modifier == "right"


@pytest.mark.parametrize(("points", "point_index"), [([OFF_ROAD, DROPOFF], 0), ([PICKUP, OFF_ROAD], 1)])
def test_point_far_from_road_is_identified(router, points, point_index):
    with pytest.raises(PointTooFarFromRoadError) as error:
        router.calculate_route(points, Vehicle.CAR)

    assert error.value.details["point_index"] == point_index


@pytest.mark.parametrize(("offset_meters", "road_count"), [(490, 1), (510, 0)])
def test_road_is_found_within_500_meters(router, offset_meters, road_count):
    assert len(router.find_nearest_roads(create_location(0, -6000 - offset_meters), Vehicle.CAR)) == road_count


def test_disconnected_road_has_no_route(router):
    with pytest.raises(NoRouteError):
        router.calculate_route([PICKUP, ISLAND], Vehicle.CAR)


def test_one_degree_of_latitude_is_111_kilometers():
    distance = calculate_distance_meters(Coordinates(lat=-6, lng=106), Coordinates(lat=-7, lng=106))

    assert round(distance) == 111_195
