"""Joins separately drawn roads into a routable network."""

from collections import defaultdict
from dataclasses import replace

import shapely
from shapely.geometry.base import BaseGeometry
from shapely.ops import nearest_points

from dev.sample_map.features import METER, Feature

MAX_SNAP_DISTANCE = 60 * METER
TOUCH_DISTANCE = 0.05 * METER
INTERCHANGE_HIGHWAYS = {"motorway", "trunk", "primary"}


def snap_road_ends(roads: list[Feature]) -> list[Feature]:
    """Move each end that stops near another road onto that road."""
    snapped_roads = list(roads)
    for index, road in enumerate(roads):
        others = shapely.union_all(
            [other.geometry for other in snapped_roads if other is not road and other.tags["highway"] != "motorway"]
        )
        points = _get_vertices(road.geometry)
        for end in (0, -1):
            if points[end].distance(others) < MAX_SNAP_DISTANCE:
                points[end] = nearest_points(others, points[end])[0]
        snapped_roads[index] = replace(road, geometry=shapely.LineString(points))
    return snapped_roads


def insert_junctions(roads: list[Feature]) -> list[Feature]:
    """Give roads that cross or touch a shared vertex. A motorway passes over all but the main roads."""
    lines = [road.geometry for road in roads]
    junctions: defaultdict[int, list[shapely.Point]] = defaultdict(list)
    for first, second in shapely.STRtree(lines).query(lines, predicate="dwithin", distance=TOUCH_DISTANCE).T:
        highways = {roads[first].tags["highway"], roads[second].tags["highway"]}
        if first >= second or ("motorway" in highways and not highways <= INTERCHANGE_HIGHWAYS):
            continue
        points = _find_shared_points(lines[first], lines[second])
        junctions[first].extend(points)
        junctions[second].extend(points)
    return [
        replace(road, geometry=_insert_vertices(lines[index], junctions[index])) for index, road in enumerate(roads)
    ]


def _find_shared_points(first: BaseGeometry, second: BaseGeometry) -> list[shapely.Point]:
    """Return the crossings, and the ends of one line that touch the other, each junction once."""
    ends = [shapely.Point(line.coords[end]) for line in (first, second) for end in (0, -1)]
    crossings = _get_vertices(first.intersection(second))
    points: list[shapely.Point] = []
    for point in ends + crossings:
        is_shared = max(point.distance(first), point.distance(second)) < TOUCH_DISTANCE
        if is_shared and all(point.distance(other) > METER or point in ends for other in points):
            points.append(point)
    return points


def _insert_vertices(line: BaseGeometry, points: list[shapely.Point]) -> shapely.LineString:
    *vertices, last_vertex = _get_vertices(line)
    return shapely.LineString([*sorted([*vertices, *points], key=line.project), last_vertex])


def _get_vertices(geometry: BaseGeometry) -> list[shapely.Point]:
    return [shapely.Point(position) for position in shapely.get_coordinates(geometry)]
