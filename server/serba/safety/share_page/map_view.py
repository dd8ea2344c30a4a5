"""Lays out the page's map: tiles, route and markers, in CSS pixels from the top left corner of the canvas."""

from dataclasses import dataclass

import numpy as np
import polyline
from numpy.typing import NDArray

from serba.geo.schemas import Coordinates, MapManifest
from serba.geo.tiles.projection import get_tile_ranges, project_positions
from serba.geo.tiles.style import PIXELS_PER_DP, TILE_DP
from serba.orders.models import Order

CANVAS_SIZE = (560, 440)
# The centre of the canvas that a 320 px screen still shows, less the size of a marker.
SAFE_AREA_SIZE = (240, 210)
# The camera moves in steps, so that most updates move only the driver's marker.
CAMERA_STEP = 16

type Point = tuple[int, int]


@dataclass(frozen=True)
class Tile:
    url: str
    position: Point


@dataclass(frozen=True)
class MapView:
    tiles: list[Tile]
    route: list[Point]
    pickup: Point
    dropoff: Point
    driver: Point | None
    size: Point = CANVAS_SIZE
    tile_size: int = TILE_DP


def project_points(positions: list[tuple[float, float]], zoom: int) -> NDArray[np.float64]:
    return project_positions(positions, zoom) / PIXELS_PER_DP


def choose_zoom(positions: list[tuple[float, float]], manifest: MapManifest) -> int | None:
    """Return the highest zoom at which all `positions` are visible, or None if they fit at none."""
    for zoom in range(manifest.max_zoom, manifest.min_zoom - 1, -1):
        if (np.ptp(project_points(positions, zoom), axis=0) <= SAFE_AREA_SIZE).all():
            return zoom
    return None


def list_tiles(manifest: MapManifest, zoom: int, origin: Point) -> list[Tile]:
    (left, top), (width, height) = origin, CANVAS_SIZE
    map_xs, map_ys = get_tile_ranges(manifest.bounds, zoom)
    return [
        Tile(f"/map/tiles/{zoom}/{x}/{y}.png", (x * TILE_DP - left, y * TILE_DP - top))
        for x in range(left // TILE_DP, (left + width) // TILE_DP + 1)
        for y in range(top // TILE_DP, (top + height) // TILE_DP + 1)
        if x in map_xs and y in map_ys
    ]


def build_map_view(order: Order, driver: Coordinates | None, manifest: MapManifest) -> MapView:
    """Show the whole trip and the driver. A trip that is too long for that is centred on the driver."""
    stops = [(stop.lng, stop.lat) for stop in (order.pickup, order.dropoff)]
    route = polyline.decode(order.polyline, geojson=True)
    drivers = [(driver.lng, driver.lat)] if driver else []
    focus = [*stops, *route, *drivers]
    zoom = choose_zoom(focus, manifest)
    if zoom is None:
        zoom, focus = manifest.min_zoom, drivers or stops[:1]

    pixels = project_points(focus, zoom)
    corner = (pixels.min(axis=0) + pixels.max(axis=0) - CANVAS_SIZE) / 2
    left, top = (round(value / CAMERA_STEP) * CAMERA_STEP for value in corner)

    def locate_points(positions: list[tuple[float, float]]) -> list[Point]:
        return [(round(x - left), round(y - top)) for x, y in project_points(positions, zoom)]

    pickup, dropoff = locate_points(stops)
    return MapView(
        tiles=list_tiles(manifest, zoom, (left, top)),
        route=locate_points(route),
        pickup=pickup,
        dropoff=dropoff,
        driver=locate_points(drivers)[0] if drivers else None,
    )
