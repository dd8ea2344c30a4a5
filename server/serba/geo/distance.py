import math

from serba.geo.schemas import Coordinates

EARTH_RADIUS_METERS = 6_371_008.8
METERS_PER_DEGREE = EARTH_RADIUS_METERS * math.pi / 180


def calculate_distance_meters(start: Coordinates, end: Coordinates) -> float:
    """Return the straight-line (haversine) distance."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(haversine)))
