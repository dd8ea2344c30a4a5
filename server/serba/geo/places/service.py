import shapely

from serba.geo.distance import calculate_distance_meters
from serba.geo.errors import PointTooFarFromRoadError
from serba.geo.places.search import get_place_index
from serba.geo.routing import MAX_ROAD_DISTANCE_METERS, get_router
from serba.geo.schemas import Coordinates, PlaceCategory, PlaceResponse, Vehicle
from serba.infrastructure.settings import Settings

# The nearest segments are often unnamed alleys, so reverse geocoding reads several.
NEAREST_SEGMENT_COUNT = 20


def search_places(settings: Settings, *, query: str, origin: Coordinates | None) -> list[PlaceResponse]:
    return [
        PlaceResponse(
            name=place.name,
            address=place.address,
            category=place.category,
            lat=place.lat,
            lng=place.lng,
            distance_meters=round(calculate_distance_meters(origin, place.coordinates)) if origin else None,
        )
        for place in get_place_index(settings).search_places(query, origin)
    ]


def reverse_geocode(settings: Settings, *, point: Coordinates) -> PlaceResponse:
    """Name `point` after a point of interest beside it, or else its street or area. The coordinates stay as given."""
    roads = get_router(settings).find_nearest_roads(point, Vehicle.MOTORCYCLE, limit=NEAREST_SEGMENT_COUNT)
    if not roads:
        raise PointTooFarFromRoadError(point_index=0, max_distance_meters=MAX_ROAD_DISTANCE_METERS)

    place_index = get_place_index(settings)
    if place := place_index.find_nearby_place(point):
        name, address, category = place.name, place.address, place.category
    else:
        street_names = [road.name for road in roads if road.name][:1]
        area_names = place_index.areas.find_area_names(shapely.Point(point.lng, point.lat))
        name, *address_parts = street_names + area_names or [f"{point.lat:.5f}, {point.lng:.5f}"]
        address = ", ".join(address_parts)
        category = PlaceCategory.STREET if street_names else PlaceCategory.AREA
    return PlaceResponse(name=name, address=address, category=category, lat=point.lat, lng=point.lng, distance_meters=0)
