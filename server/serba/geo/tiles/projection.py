"""Web Mercator, in pixels from the north-west corner of the world."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

from serba.geo.schemas import MapBounds
from serba.geo.tiles.style import TILE_PIXELS


def project_positions(positions: ArrayLike, zoom: int) -> NDArray[np.float64]:
    """Convert rows of (lng, lat) to rows of (x, y)."""
    lngs, lats = np.asarray(positions, dtype=np.float64).T
    x = (lngs + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(lats))) / np.pi) / 2
    return np.column_stack([x, y]) * (TILE_PIXELS << zoom)


def get_tile_ranges(bounds: MapBounds, zoom: int) -> tuple[range, range]:
    """Return the x and the y numbers of the tiles that cover `bounds`."""
    corners = project_positions([(bounds.west, bounds.north), (bounds.east, bounds.south)], zoom)
    (west, north), (east, south) = (corners // TILE_PIXELS).astype(int)
    return range(west, east + 1), range(north, south + 1)
