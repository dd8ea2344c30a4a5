"""Turns map features into the records of the place index."""

from collections import defaultdict
from dataclasses import replace

import shapely

from serba.geo.distance import METERS_PER_DEGREE, calculate_distance_meters
from serba.geo.importer.features import MapFeatures, PointOfInterest
from serba.geo.places.areas import AreaIndex
from serba.geo.places.records import Place
from serba.geo.places.words import normalize_text
from serba.geo.routing import MAX_ROAD_DISTANCE_METERS
from serba.geo.schemas import PlaceCategory
from serba.geo.tiles.style import Layer, Shape

# Motorways and ramps are absent because a vehicle cannot stop on them.
STREET_IMPORTANCES = {
    Layer.PRIMARY_ROAD: 0.7,
    Layer.SECONDARY_ROAD: 0.55,
    Layer.TERTIARY_ROAD: 0.4,
    Layer.STREET: 0.25,
    Layer.ALLEY: 0.15,
}
STATION_WORD = "Stasiun"
# Words that people add to a name to say what kind of place it is.
CATEGORY_ALIASES = {
    PlaceCategory.MALL: ["mal"],
    PlaceCategory.HOTEL: ["hotel"],
    PlaceCategory.AIRPORT: ["bandara"],
    PlaceCategory.BUS_STOP: ["halte"],
}

REACHABLE_DEGREES = MAX_ROAD_DISTANCE_METERS / METERS_PER_DEGREE
ADDRESS_STREET_DEGREES = 250 / METERS_PER_DEGREE
MIN_LANDMARK_IMPORTANCE = 0.6
DUPLICATE_METERS = 400
# Branches of one chain can be close to each other.
DUPLICATE_BRANCH_METERS = 50
BRANCH_CATEGORIES = {PlaceCategory.SHOP, PlaceCategory.FOOD}
# Outside every village, streets of one name are grouped by coordinates rounded to about 1 km.
STREET_CELL_DECIMALS = 2
COORDINATE_DECIMALS = 6


def create_places(features: MapFeatures) -> list[Place]:
    """Return the streets, and the points of interest that a vehicle can reach."""
    areas = AreaIndex(features.areas)
    streets = [road for road in features.roads if road.name and road.layer in STREET_IMPORTANCES]
    street_tree = shapely.STRtree([street.geometry for street in streets])
    road_tree = shapely.STRtree([road.geometry for road in features.roads])

    points_of_interest = []
    for point_of_interest in features.points_of_interest:
        if len(road_tree.query_nearest(point_of_interest.point, max_distance=REACHABLE_DEGREES)) == 0:
            continue
        street_name = _find_street_name(point_of_interest, streets, street_tree)
        points_of_interest.append(_create_point_place(point_of_interest, street_name, areas))
    return _merge_duplicates(points_of_interest) + _create_street_places(streets, features.street_aliases, areas)


def _find_street_name(point_of_interest: PointOfInterest, streets: list[Shape], street_tree: shapely.STRtree) -> str:
    """Return the nearest street. A landmark's address is the nearest main road, when one is in range."""
    point = point_of_interest.point
    if point_of_interest.place_type.importance >= MIN_LANDMARK_IMPORTANCE:
        nearby_streets = [streets[int(index)] for index in street_tree.query(point, "dwithin", ADDRESS_STREET_DEGREES)]
        if main_roads := [street for street in nearby_streets if street.layer >= Layer.SECONDARY_ROAD]:
            return min(main_roads, key=lambda road: road.geometry.distance(point)).name
    nearest_indexes = street_tree.query_nearest(point, max_distance=ADDRESS_STREET_DEGREES)
    return streets[int(nearest_indexes[0])].name if len(nearest_indexes) else ""


def _create_point_place(point_of_interest: PointOfInterest, street_name: str, areas: AreaIndex) -> Place:
    name, point, category = point_of_interest.name, point_of_interest.point, point_of_interest.place_type.category
    # OpenStreetMap names a station after its surroundings: "Gambir".
    if category is PlaceCategory.STATION and STATION_WORD.lower() not in name.lower():
        name = f"{STATION_WORD} {name}"
    street_address = "" if category is PlaceCategory.AREA else point_of_interest.street_address or street_name
    address_parts = [part for part in (street_address, *areas.find_area_names(point)) if part and part != name]
    return Place(
        category=category,
        name=name,
        aliases=point_of_interest.aliases + CATEGORY_ALIASES.get(category, []),
        address=", ".join(address_parts),
        lat=round(point.y, COORDINATE_DECIMALS),
        lng=round(point.x, COORDINATE_DECIMALS),
        importance=point_of_interest.place_type.importance,
    )


def _merge_duplicates(places: list[Place]) -> list[Place]:
    """Keep the most important of neighbouring places with one name, and give it the aliases of the others."""
    places_by_name: defaultdict[str, list[Place]] = defaultdict(list)
    for place in sorted(places, key=lambda place: -place.importance):
        kept_places = places_by_name[normalize_text(place.name)]
        max_distance = DUPLICATE_BRANCH_METERS if place.category in BRANCH_CATEGORIES else DUPLICATE_METERS
        coordinates = place.coordinates
        for index, kept_place in enumerate(kept_places):
            if calculate_distance_meters(kept_place.coordinates, coordinates) < max_distance:
                kept_places[index] = replace(kept_place, aliases=sorted({*kept_place.aliases, *place.aliases}))
                break
        else:
            kept_places.append(place)
    return [place for kept_places in places_by_name.values() for place in kept_places]


def _create_street_places(streets: list[Shape], aliases: dict[str, set[str]], areas: AreaIndex) -> list[Place]:
    """Return one place per street name and village, at the middle of its longest way of the highest class."""
    places: dict[tuple[object, ...], Place] = {}
    for street in sorted(streets, key=lambda street: (-street.layer, -street.geometry.length)):
        point = street.geometry.interpolate(0.5, normalized=True)
        address = ", ".join(areas.find_area_names(point))
        cell = (round(point.x, STREET_CELL_DECIMALS), round(point.y, STREET_CELL_DECIMALS))
        key = (normalize_text(street.name), address or cell)
        if key not in places:
            places[key] = Place(
                category=PlaceCategory.STREET,
                name=street.name,
                aliases=sorted(aliases.get(street.name, ())),
                address=address,
                lat=round(point.y, COORDINATE_DECIMALS),
                lng=round(point.x, COORDINATE_DECIMALS),
                importance=STREET_IMPORTANCES[street.layer],
            )
    return list(places.values())
