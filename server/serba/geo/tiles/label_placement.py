"""Places the labels of a whole zoom level, so that none overlaps another or depends on tile edges."""

import math
import re
import textwrap
from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import product

import numpy as np
import shapely

from serba.geo.places.records import Place
from serba.geo.schemas import PlaceCategory
from serba.geo.tiles.labels import AREA_FONT, PLACE_FONT, STREET_FONT, Label
from serba.geo.tiles.projection import project_positions
from serba.geo.tiles.style import AREA_LABEL_ZOOMS, ICONS, LINE_STYLES, MIN_LABEL_IMPORTANCES, Layer, Shape

# In pixels.
GRID_CELL_SIZE = 256
POINT_LABEL_MARGIN = 26
AREA_LABEL_MARGIN = 48
STREET_LABEL_MARGIN = 10
SAME_TEXT_DISTANCE = 560
STREET_LABEL_STEP = 40
MAX_STREET_DEVIATION = 7

PLACE_LINE_LENGTH = 16
MAX_PLACE_LINE_COUNT = 2
MIN_AREA_IMPORTANCE = 0.5
STREET_ABBREVIATIONS = {"Jalan": "Jl.", "Gang": "Gg.", "Jenderal": "Jend.", "Kyai Haji": "KH.", "Dokter": "Dr."}
STREET_ABBREVIATION_PATTERN = re.compile(rf"\b({'|'.join(STREET_ABBREVIATIONS)})\b")


class LabelLayout:
    def __init__(self) -> None:
        self.labels: list[Label] = []
        self._outlines_by_cell: defaultdict[tuple[int, int], list[shapely.Polygon]] = defaultdict(list)
        self._centers_by_text: defaultdict[tuple[str, ...], list[tuple[float, float]]] = defaultdict(list)

    def add_label(self, label: Label, margin: float) -> None:
        """Add `label`, unless it is within `margin` of another label or near one with the same text."""
        centers = self._centers_by_text[label.lines]
        if any(math.dist(center, label.center) < SAME_TEXT_DISTANCE for center in centers):
            return
        outline = label.get_outline(margin)
        left, top, right, bottom = (int(edge // GRID_CELL_SIZE) for edge in outline.bounds)
        cells = [self._outlines_by_cell[cell] for cell in product(range(left, right + 1), range(top, bottom + 1))]
        if any(outline.intersects(other) for cell in cells for other in cell):
            return
        self.labels.append(label)
        centers.append(label.center)
        for cell in cells:
            cell.append(label.get_outline())


def create_labels(shapes: Sequence[Shape], places: Sequence[Place], zoom: int) -> list[Label]:
    """`shapes` are in the pixels of `zoom`. Landmarks take precedence, then areas, then streets by class."""
    layout = LabelLayout()
    for place in sorted(places, key=lambda place: (place.category is PlaceCategory.AREA, -place.importance)):
        if label := _create_place_label(place, zoom):
            layout.add_label(label, POINT_LABEL_MARGIN if label.icon else AREA_LABEL_MARGIN)

    lines_by_street: defaultdict[tuple[Layer, str], list[shapely.LineString]] = defaultdict(list)
    for shape in sorted(shapes, key=lambda shape: -shape.layer):
        if (
            shape.name
            and isinstance(shape.geometry, shapely.LineString)
            and zoom >= LINE_STYLES[shape.layer].label_zoom
        ):
            lines_by_street[shape.layer, shape.name].append(shape.geometry)
    for (_, name), lines in lines_by_street.items():
        text = STREET_ABBREVIATION_PATTERN.sub(lambda match: STREET_ABBREVIATIONS[match.group()], name)
        for line in shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines))):
            for label in _create_street_labels(text, line):
                layout.add_label(label, STREET_LABEL_MARGIN)
    return layout.labels


def _create_place_label(place: Place, zoom: int) -> Label | None:
    if place.category is PlaceCategory.AREA:
        is_visible = zoom in AREA_LABEL_ZOOMS and place.importance >= MIN_AREA_IMPORTANCE
        text, font = place.name.upper(), AREA_FONT
    else:
        is_visible = place.category in ICONS and place.importance >= MIN_LABEL_IMPORTANCES.get(zoom, math.inf)
        text, font = place.name.replace("Rumah Sakit", "RS"), PLACE_FONT
    if not is_visible:
        return None
    lines = textwrap.wrap(text, PLACE_LINE_LENGTH, max_lines=MAX_PLACE_LINE_COUNT, placeholder="…")
    [(x, y)] = project_positions([(place.lng, place.lat)], zoom)
    return Label(tuple(lines), font, x, y, icon=ICONS.get(place.category))


def _create_street_labels(text: str, line: shapely.LineString) -> Iterator[Label]:
    """Yield a candidate on each stretch of `line` that is straight enough, from the middle outwards."""
    width = STREET_FONT.measure_width(text)
    centered_start = (line.length - width) / 2
    if centered_start < 0:
        return
    step_count = int(centered_start // STREET_LABEL_STEP)
    for step in sorted(range(-step_count, step_count + 1), key=abs):
        start = centered_start + step * STREET_LABEL_STEP
        points = shapely.get_coordinates(shapely.line_interpolate_point(line, np.linspace(start, start + width, 7)))
        if np.abs(points - np.linspace(points[0], points[-1], len(points))).max() <= MAX_STREET_DEVIATION:
            # Left to right, so that the text is upright.
            (left_x, left_y), (right_x, right_y) = sorted(points[[0, -1]].tolist())
            x, y = points.mean(axis=0)
            yield Label((text,), STREET_FONT, x, y, angle=math.atan2(right_y - left_y, right_x - left_x))
