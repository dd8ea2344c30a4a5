import io
from collections.abc import Sequence
from functools import cache

import numpy as np
import shapely
from PIL import Image, ImageColor, ImageDraw

from serba.geo.places.records import Place
from serba.geo.tiles import style
from serba.geo.tiles.label_placement import create_labels
from serba.geo.tiles.labels import draw_label
from serba.geo.tiles.projection import project_positions
from serba.geo.tiles.style import FILL_COLORS, LINE_STYLES, TILE_PIXELS, Layer, Shape

# Pillow does not anti-alias lines or polygons, so a tile is drawn larger and reduced.
SUPERSAMPLING = 2
CANVAS_PIXELS = TILE_PIXELS * SUPERSAMPLING
CANVAS_PIXELS_PER_DP = style.PIXELS_PER_DP * SUPERSAMPLING
# More than half of the widest line, so that a road just outside the tile still draws its edge.
QUERY_MARGIN_PIXELS = 16
SIMPLIFY_PIXELS = 0.4
MIN_ROUND_JOINT_WIDTH = 5


class TileRenderer:
    """Draws the tiles of one zoom level."""

    def __init__(self, shapes: Sequence[Shape], places: Sequence[Place], zoom: int) -> None:
        self._zoom = zoom
        visible_shapes = sorted((shape for shape in shapes if _is_visible(shape, zoom)), key=lambda shape: shape.layer)
        projected = shapely.transform(
            np.array([shape.geometry for shape in visible_shapes], dtype=object),
            lambda positions: project_positions(positions, zoom),
        )
        geometries = shapely.simplify(projected, SIMPLIFY_PIXELS)
        self._shapes = [
            Shape(shape.layer, geometry, shape.name) for shape, geometry in zip(visible_shapes, geometries, strict=True)
        ]
        self._shape_tree = shapely.STRtree(geometries)
        self._labels = create_labels(self._shapes, places, zoom)
        self._label_tree = shapely.STRtree([label.get_outline() for label in self._labels])

    def render_tile(self, x: int, y: int) -> bytes:
        left, top = x * TILE_PIXELS, y * TILE_PIXELS
        query_box = shapely.box(left, top, left + TILE_PIXELS, top + TILE_PIXELS).buffer(QUERY_MARGIN_PIXELS)
        canvas = TileCanvas(left, top, self._zoom)
        canvas.draw_shapes([self._shapes[index] for index in sorted(self._shape_tree.query(query_box))])
        tile = canvas.image.reduce(SUPERSAMPLING)
        for index in self._label_tree.query(query_box):
            draw_label(tile, self._labels[index], left, top)

        output = io.BytesIO()
        tile.quantize(palette=_create_palette(), dither=Image.Dither.NONE).save(output, "PNG")
        return output.getvalue()


class TileCanvas:
    def __init__(self, left: int, top: int, zoom: int) -> None:
        self.image = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), style.LAND_COLOR)
        self._draw = ImageDraw.Draw(self.image)
        self._origin = np.array([left, top])
        self._zoom = zoom

    def draw_shapes(self, shapes: list[Shape]) -> None:
        """`shapes` are in layer order. Casings lie below every road, so that junctions are open."""
        lines = []
        for shape in shapes:
            if isinstance(shape.geometry, shapely.Polygon):
                self._draw_polygon(shape.geometry, FILL_COLORS[shape.layer])
            else:
                lines.append((shape.layer, LINE_STYLES[shape.layer], self._get_points(shape.geometry)))

        for layer, line_style, points in lines:
            width = line_style.get_width(self._zoom)
            if layer <= Layer.RIVER:
                self._draw_line(points, line_style.color, width)
            elif self._zoom >= line_style.casing_zoom:
                self._draw_line(points, style.CASING_COLOR, width + 2 * style.CASING_DP)
        for layer, line_style, points in lines:
            if layer > Layer.RIVER:
                self._draw_line(points, line_style.color, line_style.get_width(self._zoom))

    def _draw_polygon(self, polygon: shapely.Polygon, color: str) -> None:
        self._draw.polygon(self._get_points(polygon.exterior), color)
        for hole in polygon.interiors:
            self._draw.polygon(self._get_points(hole), style.LAND_COLOR)

    def _draw_line(self, points: list[list[float]], color: str, width_dp: float) -> None:
        width = round(width_dp * CANVAS_PIXELS_PER_DP)
        self._draw.line(points, color, width)
        # Pillow's lines have no round caps or joins, which leaves notches at bends and junctions.
        if width >= MIN_ROUND_JOINT_WIDTH:
            for point in points:
                self._draw.circle(point, (width - 1) / 2, color)

    def _get_points(self, line: shapely.LineString) -> list[list[float]]:
        points: list[list[float]] = np.rint((shapely.get_coordinates(line) - self._origin) * SUPERSAMPLING).tolist()
        return points


def _is_visible(shape: Shape, zoom: int) -> bool:
    return shape.layer in FILL_COLORS or LINE_STYLES[shape.layer].get_width(zoom) > 0


@cache
def _create_palette() -> Image.Image:
    """Return one palette for all tiles, so that their colours match: the style's colours and the blends at edges."""
    blends = [
        (style.ROAD_COLOR, style.LAND_COLOR, 3),
        (style.ROAD_COLOR, style.LABEL_COLOR, 8),
        (style.LAND_COLOR, style.BUILDING_COLOR, 2),
        (style.LAND_COLOR, style.RAILWAY_COLOR, 2),
        *((style.LAND_COLOR, color, 4) for color in (style.CASING_COLOR, style.PARK_COLOR, style.WATER_COLOR)),
        *((style.ROAD_COLOR, icon.color, 4) for icon in style.ICONS.values()),
    ]
    colors = {
        tuple(round(channel) for channel in color): None
        for start, end, color_count in blends
        for color in np.linspace(ImageColor.getrgb(start), ImageColor.getrgb(end), color_count)
    }
    palette = Image.new("P", (1, 1))
    palette.putpalette([channel for color in colors for channel in color])
    return palette
