import math
from itertools import combinations

import pytest
import shapely
from PIL import Image

from serba.geo.tiles.label_placement import create_labels
from serba.geo.tiles.labels import STREET_FONT, Label, draw_label
from serba.geo.tiles.style import LAND_COLOR, Layer, Shape


def create_street(*points, name="Jalan Melati"):
    return Shape(Layer.STREET, shapely.LineString(points), name)


def test_labels_of_dense_streets_do_not_overlap():
    rows = [create_street((0, offset), (900, offset), name=f"Jalan Baris {offset}") for offset in range(0, 900, 20)]
    columns = [create_street((offset, 0), (offset, 900), name=f"Jalan Kolom {offset}") for offset in range(0, 900, 20)]

    outlines = [label.get_outline() for label in create_labels(columns + rows, [], zoom=16)]

    assert len(outlines) > 20
    assert not any(first.intersects(second) for first, second in combinations(outlines, 2))


@pytest.mark.parametrize("points", [[(0, 0), (300, 300)], [(300, 300), (0, 0)]])
def test_street_label_follows_road_and_is_upright(points):
    [label] = create_labels([create_street(*points)], [], zoom=16)

    assert (label.lines, round(math.degrees(label.angle))) == (("Jl. Melati",), 45)


def test_street_shorter_than_its_name_has_no_label():
    assert create_labels([create_street((0, 0), (40, 0))], [], zoom=16) == []


def test_label_across_tile_edge_joins_exactly():
    label = Label(("Jl. Jend. Sudirman",), STREET_FONT, x=512.3, y=100.6, angle=0.4)
    expected, joined = (Image.new("RGB", (1024, 512), LAND_COLOR) for _ in range(2))
    draw_label(expected, label, 0, 0)

    for left in (0, 512):
        tile = Image.new("RGB", (512, 512), LAND_COLOR)
        draw_label(tile, label, left, 0)
        joined.paste(tile, (left, 0))

    assert len(joined.getcolors(10_000)) > 1
    assert joined.tobytes() == expected.tobytes()
