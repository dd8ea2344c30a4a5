"""The size and the image of one label. All values are in pixels."""

import math
from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path

import shapely
from PIL import Image, ImageColor, ImageDraw, ImageFont

from serba.geo.tiles.style import HALO_COLOR, LABEL_COLOR, PIXELS_PER_DP, Icon

FONT_DIRECTORY = Path(__file__).parent / "fonts"
HALO_WIDTH = 3
LINE_HEIGHT_RATIO = 1.2
ICON_RADIUS = 9 * PIXELS_PER_DP


@dataclass(frozen=True)
class Font:
    file_name: str
    size_dp: float

    @property
    def line_height(self) -> float:
        return self.size_dp * PIXELS_PER_DP * LINE_HEIGHT_RATIO

    def measure_width(self, text: str) -> float:
        return load_font(self).getlength(text)


STREET_FONT = Font("Poppins-Medium.ttf", 10.5)
PLACE_FONT = Font("Poppins-Medium.ttf", 11)
AREA_FONT = Font("Poppins-Medium.ttf", 10)
ICON_FONT = Font("Ionicons.ttf", 10)


@cache
def load_font(font: Font) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / font.file_name, font.size_dp * PIXELS_PER_DP)


@dataclass(frozen=True)
class Label:
    """Text centred on (x, y); or an icon centred there, with the text below it."""

    lines: tuple[str, ...]
    font: Font
    x: float
    y: float
    angle: float = 0
    """Clockwise, in radians."""
    icon: Icon | None = None

    @cached_property
    def size(self) -> tuple[int, int]:
        width = max(self.font.measure_width(line) for line in self.lines)
        height = len(self.lines) * self.font.line_height
        if self.icon:
            width, height = max(width, 2 * ICON_RADIUS), height + 2 * ICON_RADIUS
        return math.ceil(width) + 4 * HALO_WIDTH, math.ceil(height) + 2 * HALO_WIDTH

    @property
    def center(self) -> tuple[float, float]:
        return self.x, self.y + (self.size[1] / 2 - ICON_RADIUS if self.icon else 0)

    def get_outline(self, margin: float = 0) -> shapely.Polygon:
        x, y = self.center
        half_width, half_height = (length / 2 + margin for length in self.size)
        cos, sin = math.cos(self.angle), math.sin(self.angle)
        corners = [(a * half_width, b * half_height) for a, b in ((-1, -1), (1, -1), (1, 1), (-1, 1))]
        return shapely.Polygon([(x + dx * cos - dy * sin, y + dx * sin + dy * cos) for dx, dy in corners])


def draw_label(tile: Image.Image, label: Label, tile_left: int, tile_top: int) -> None:
    """Paste the label at whole world pixels, so that its parts in neighbouring tiles join exactly."""
    image = _render_label(label)
    x, y = label.center
    position = (round(x - image.width / 2) - tile_left, round(y - image.height / 2) - tile_top)
    tile.paste(image, position, image)


def _render_label(label: Label) -> Image.Image:
    image = Image.new("RGBA", label.size, (*ImageColor.getrgb(HALO_COLOR), 0))
    draw = ImageDraw.Draw(image)
    top = HALO_WIDTH
    if label.icon:
        image.paste(_render_icon(label.icon), (image.width // 2 - ICON_RADIUS, 0))
        top += 2 * ICON_RADIUS
    for line_index, line in enumerate(label.lines):
        draw.text(
            (image.width // 2, round(top + (line_index + 0.5) * label.font.line_height)),
            line,
            fill=LABEL_COLOR,
            font=load_font(label.font),
            anchor="mm",
            stroke_width=HALO_WIDTH,
            stroke_fill=HALO_COLOR,
        )
    return image.rotate(-math.degrees(label.angle), Image.Resampling.BICUBIC, expand=True)


@cache
def _render_icon(icon: Icon) -> Image.Image:
    # Pillow does not anti-alias circles, so they are drawn larger and reduced.
    scale = 4
    radius = ICON_RADIUS * scale
    disc = Image.new("RGBA", (2 * radius, 2 * radius))
    ImageDraw.Draw(disc).circle((radius, radius), radius - 1, icon.color, HALO_COLOR, HALO_WIDTH * scale)
    image = disc.reduce(scale)
    ImageDraw.Draw(image).text((ICON_RADIUS, ICON_RADIUS), icon.glyph, HALO_COLOR, load_font(ICON_FONT), "mm")
    return image
