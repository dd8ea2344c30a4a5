"""Colours and sizes of the map. Sizes are in dp; a tile is 256 dp."""

from dataclasses import dataclass
from enum import IntEnum, auto

import shapely

from serba.geo.schemas import PlaceCategory

MIN_ZOOM = 10
MAX_ZOOM = 16
TILE_DP = 256
PIXELS_PER_DP = 2
TILE_PIXELS = TILE_DP * PIXELS_PER_DP

LAND_COLOR = "#EEF0F2"
ROAD_COLOR = "#FFFFFF"
CASING_COLOR = "#CBD3DC"
PARK_COLOR = "#CDEBC5"
WATER_COLOR = "#B9DCF2"
BUILDING_COLOR = "#E1E4EA"
RAILWAY_COLOR = "#BCC4CF"
LABEL_COLOR = "#5B6472"
HALO_COLOR = "#FFFFFF"
CASING_DP = 0.75


class Layer(IntEnum):
    """In drawing order."""

    PARK = auto()
    BUILDING = auto()
    WATER = auto()
    STREAM = auto()
    RIVER = auto()
    ALLEY = auto()
    STREET = auto()
    RAILWAY = auto()
    RAMP = auto()
    TERTIARY_ROAD = auto()
    SECONDARY_ROAD = auto()
    PRIMARY_ROAD = auto()
    MOTORWAY = auto()


@dataclass(frozen=True, slots=True)
class Shape:
    layer: Layer
    geometry: shapely.LineString | shapely.Polygon
    name: str = ""


@dataclass(frozen=True)
class LineStyle:
    color: str
    widths: tuple[float, ...]
    """One per zoom level from MIN_ZOOM; 0 hides the layer."""
    casing_zoom: int = MAX_ZOOM + 1
    label_zoom: int = MAX_ZOOM + 1

    def get_width(self, zoom: int) -> float:
        return self.widths[zoom - MIN_ZOOM]


FILL_COLORS = {Layer.PARK: PARK_COLOR, Layer.BUILDING: BUILDING_COLOR, Layer.WATER: WATER_COLOR}
LINE_STYLES = {
    Layer.STREAM: LineStyle(WATER_COLOR, (0, 0, 0, 0.5, 1, 1.5, 2.5)),
    Layer.RIVER: LineStyle(WATER_COLOR, (0.5, 0.75, 1.25, 2, 3, 5, 8), label_zoom=15),
    Layer.ALLEY: LineStyle(ROAD_COLOR, (0, 0, 0, 0, 0.75, 1.5, 3)),
    Layer.STREET: LineStyle(ROAD_COLOR, (0, 0, 0, 0.75, 1.5, 2.75, 5), label_zoom=16),
    Layer.RAILWAY: LineStyle(RAILWAY_COLOR, (0, 0, 0.5, 0.5, 0.75, 1, 1.25)),
    Layer.RAMP: LineStyle(ROAD_COLOR, (0, 0, 0.5, 1, 2, 3, 5), casing_zoom=15),
    Layer.TERTIARY_ROAD: LineStyle(ROAD_COLOR, (0, 0.5, 1, 1.5, 2.5, 4, 7), casing_zoom=15, label_zoom=15),
    Layer.SECONDARY_ROAD: LineStyle(ROAD_COLOR, (0.5, 0.75, 1.5, 2.25, 3.5, 5.5, 9), casing_zoom=13, label_zoom=14),
    Layer.PRIMARY_ROAD: LineStyle(ROAD_COLOR, (0.75, 1.25, 2, 3, 5, 7.5, 11), casing_zoom=11, label_zoom=13),
    Layer.MOTORWAY: LineStyle(ROAD_COLOR, (1, 1.75, 2.5, 3.5, 5.5, 8, 11), casing_zoom=10, label_zoom=13),
}


@dataclass(frozen=True)
class Icon:
    glyph: str
    """A character of the Ionicons font."""
    color: str


BLUE, RED, GREEN, AMBER, PURPLE, GRAY = "#5B93D6", "#E58087", "#63AD72", "#DDA052", "#A08AD3", "#8B97A8"
ICONS = {
    PlaceCategory.STATION: Icon("\uf5ec", BLUE),
    PlaceCategory.AIRPORT: Icon("\uf109", BLUE),
    PlaceCategory.MALL: Icon("\uf15e", AMBER),
    PlaceCategory.SHOP: Icon("\uf202", AMBER),
    PlaceCategory.HOSPITAL: Icon("\uf44b", RED),
    PlaceCategory.PARK: Icon("\uf3b2", GREEN),
    PlaceCategory.LANDMARK: Icon("\uf1db", PURPLE),
    PlaceCategory.HOTEL: Icon("\uf190", PURPLE),
    PlaceCategory.EDUCATION: Icon("\uf55c", GRAY),
    PlaceCategory.WORSHIP: Icon("\uf1c6", GRAY),
}
MIN_LABEL_IMPORTANCES = {13: 0.85, 14: 0.75, 15: 0.55, 16: 0.4}
AREA_LABEL_ZOOMS = range(11, 16)
