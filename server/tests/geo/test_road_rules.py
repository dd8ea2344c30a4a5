"""Each map is one block. The direct way is its 400 m south side; the detour is the other three sides."""

import pytest

from dev.sample_map.osm_document import OsmDocument
from serba.geo.routing import get_router
from serba.geo.schemas import Vehicle
from tests.geo.grid_map import create_location, get_position

DIRECT_METERS, DETOUR_METERS = 600, 1400
WEST, EAST = create_location(-100, 0), create_location(500, 0)


def create_block(south_side_tags=None, restriction_tags=None):
    document = OsmDocument()

    def add_road(*offsets, tags=None):
        return document.add_way([get_position(*offset) for offset in offsets], {"highway": "tertiary", **(tags or {})})

    entry_id = add_road((-100, 0), (0, 0))
    south_side_id = add_road((0, 0), (400, 0), tags=south_side_tags)
    add_road((400, 0), (500, 0))
    add_road((0, 0), (0, 400), (400, 400), (400, 0))
    if restriction_tags:
        corner_id = document.add_node(get_position(0, 0))
        members = [("w", entry_id, "from"), ("n", corner_id, "via"), ("w", south_side_id, "to")]
        document.add_relation(members, {"type": "restriction", "restriction": "no_straight_on", **restriction_tags})
    return document


def calculate_distances(settings, points):
    """Return the motorcycle's and the car's distance."""
    router = get_router(settings)
    return tuple(router.calculate_route(points, vehicle).distance_meters for vehicle in Vehicle)


def test_one_way_street_is_used_only_in_its_direction(import_document, map_settings):
    import_document(create_block({"oneway": "yes"}))

    assert calculate_distances(map_settings, [WEST, EAST]) == (DIRECT_METERS, DIRECT_METERS)
    assert calculate_distances(map_settings, [EAST, WEST]) == (DETOUR_METERS, DETOUR_METERS)


@pytest.mark.parametrize(
    ("tags", "expected_distances"),
    [
        ({"motorcycle": "no"}, (DETOUR_METERS, DIRECT_METERS)),
        ({"motorcar": "no"}, (DIRECT_METERS, DETOUR_METERS)),
        ({"access": "no", "motorcycle": "yes"}, (DIRECT_METERS, DETOUR_METERS)),
        ({"access": "private"}, (DETOUR_METERS, DETOUR_METERS)),
        ({"toll": "yes"}, (DETOUR_METERS, DIRECT_METERS)),
        ({"highway": "motorway"}, (DETOUR_METERS, DIRECT_METERS)),
        ({"width": "1.2"}, (DIRECT_METERS, DETOUR_METERS)),
    ],
)
def test_access_tags_apply_per_vehicle(import_document, map_settings, tags, expected_distances):
    import_document(create_block(tags))

    assert calculate_distances(map_settings, [WEST, EAST]) == expected_distances


@pytest.mark.parametrize(
    ("exempt_vehicle", "expected_distances"),
    [("bicycle", (DETOUR_METERS, DETOUR_METERS)), ("motorcycle", (DIRECT_METERS, DETOUR_METERS))],
)
def test_turn_restriction_binds_unless_exempt(import_document, map_settings, exempt_vehicle, expected_distances):
    import_document(create_block(restriction_tags={"except": exempt_vehicle}))

    assert calculate_distances(map_settings, [WEST, EAST]) == expected_distances
