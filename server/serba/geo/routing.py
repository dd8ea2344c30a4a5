from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import osrm

from serba.geo.builds import get_build_directory, get_routing_prefix
from serba.geo.errors import NoRouteError, PointTooFarFromRoadError
from serba.geo.schemas import Coordinates, RouteStep, Vehicle
from serba.infrastructure.settings import Settings

MAX_ROAD_DISTANCE_METERS = 500


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    polyline: str
    """Encoded polyline with precision 5."""
    has_toll: bool
    steps: list[RouteStep]


@dataclass(frozen=True)
class NearestRoad:
    name: str
    location: Coordinates
    distance_meters: float


class Router:
    """OSRM on memory-mapped files. A call takes about 1 ms and holds the GIL, so async code calls it directly."""

    def __init__(self, build_directory: Path, traffic_duration_factor: float) -> None:
        self._traffic_duration_factor = traffic_duration_factor
        self._engines = {
            vehicle: osrm.OSRM(
                storage_config=str(get_routing_prefix(build_directory, vehicle)),
                algorithm="MLD",
                use_shared_memory=False,
            )
            for vehicle in Vehicle
        }

    def calculate_route(self, points: Sequence[Coordinates], vehicle: Vehicle, include_steps: bool = False) -> Route:
        """Return the fastest route through two or more points, or raise PointTooFarFromRoadError or NoRouteError."""
        # OSRM reports toll use only in the steps.
        can_use_toll = vehicle is Vehicle.CAR
        route = self._request_route(points, vehicle, has_geometry=True, has_steps=include_steps or can_use_toll)
        steps = [step for leg in route["legs"] for step in leg["steps"]]
        return Route(
            distance_meters=round(route["distance"]),
            duration_seconds=self._get_traffic_duration(route),
            polyline=route["geometry"],
            has_toll=can_use_toll and any(_is_toll_step(step) for step in steps),
            steps=[_parse_step(step) for step in steps] if include_steps else [],
        )

    def calculate_duration_seconds(self, points: Sequence[Coordinates], vehicle: Vehicle) -> int:
        """Return the duration of calculate_route's result without building its geometry and steps."""
        return self._get_traffic_duration(self._request_route(points, vehicle, has_geometry=False, has_steps=False))

    def find_nearest_roads(self, point: Coordinates, vehicle: Vehicle, limit: int = 1) -> list[NearestRoad]:
        """Return the routable road segments within MAX_ROAD_DISTANCE_METERS, nearest first."""
        parameters = osrm.NearestParameters(
            coordinates=[(point.lng, point.lat)],
            radiuses=[MAX_ROAD_DISTANCE_METERS],
            generate_hints=False,
        )
        parameters.number_of_results = limit
        try:
            waypoints = self._engines[vehicle].Nearest(parameters)["waypoints"]
        except RuntimeError as error:
            if str(error).startswith("NoSegment"):
                return []
            raise
        return [
            NearestRoad(waypoint["name"], _parse_location(waypoint["location"]), waypoint["distance"])
            for waypoint in waypoints
        ]

    def _get_traffic_duration(self, route: osrm.Object) -> int:
        return round(float(route["duration"]) * self._traffic_duration_factor)

    def _request_route(
        self, points: Sequence[Coordinates], vehicle: Vehicle, *, has_geometry: bool, has_steps: bool
    ) -> osrm.Object:
        parameters = osrm.RouteParameters(
            coordinates=[(point.lng, point.lat) for point in points],
            radiuses=[MAX_ROAD_DISTANCE_METERS] * len(points),
            overview="full" if has_geometry else "false",
            steps=has_steps,
            generate_hints=False,
        )
        try:
            return self._engines[vehicle].Route(parameters)["routes"][0]
        except RuntimeError as error:
            if not str(error).startswith(("NoSegment", "NoRoute")):
                raise
            for point_index, point in enumerate(points):
                if not self.find_nearest_roads(point, vehicle):
                    raise PointTooFarFromRoadError(
                        point_index=point_index, max_distance_meters=MAX_ROAD_DISTANCE_METERS
                    ) from error
            raise NoRouteError(vehicle=vehicle) from error


def get_router(settings: Settings) -> Router:
    """Return the process's router for the active build."""
    return _load_router(get_build_directory(settings.map_directory), settings.traffic_duration_factor)


@lru_cache(maxsize=1)
def _load_router(build_directory: Path, traffic_duration_factor: float) -> Router:
    return Router(build_directory, traffic_duration_factor)


def _is_toll_step(step: osrm.Object) -> bool:
    return any(
        "classes" in intersection and "toll" in intersection["classes"] for intersection in step["intersections"]
    )


def _parse_step(step: osrm.Object) -> RouteStep:
    maneuver = step["maneuver"]
    return RouteStep(
        maneuver_type=maneuver["type"],
        maneuver_modifier=maneuver["modifier"] if "modifier" in maneuver else None,
        street_name=step["name"],
        distance_meters=round(step["distance"]),
        location=_parse_location(maneuver["location"]),
    )


def _parse_location(location: osrm.Array) -> Coordinates:
    return Coordinates(lat=location[1], lng=location[0])
