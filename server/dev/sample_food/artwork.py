"""Composes the sample pictures from Fluent Emoji 3D (MIT; see assets/illustrations/LICENSE)."""

from functools import cache
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageColor, ImageDraw, ImageFilter

from serba.infrastructure.settings import SERVER_DIRECTORY

EMOJI_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules" / "@lobehub" / "fluent-emoji-3d" / "assets"
COVER_SIZE = (900, 480)
DISH_SIZE = (300, 300)
SHADOW_OFFSET = 10
DISC_MASK_SIZE = 512


class Slot(NamedTuple):
    center_x: int
    center_y: int
    size: int
    angle: int = 0


COVER_SLOTS = [
    Slot(450, 225, 250),
    Slot(195, 255, 160, 10),
    Slot(705, 255, 160, -10),
    Slot(70, 140, 70, 25),
    Slot(825, 130, 70, -20),
]
DISH_SLOTS = [Slot(145, 142, 186), Slot(232, 228, 92, -12)]
PLATED_COVER_SLOT_COUNT = 3


@cache
def load_emoji(emoji: str, size: int, angle: int) -> tuple[Image.Image, Image.Image]:
    """Return the image and the mask of its shadow, both with a margin for the blur."""
    file_name = "-".join(f"{ord(character):x}" for character in emoji)
    with Image.open(EMOJI_DIRECTORY / f"{file_name}.webp") as source:
        image = source.convert("RGBA").resize((size, size))
    margin = size // 5
    image = image.crop((-margin, -margin, size + margin, size + margin)).rotate(angle, Image.Resampling.BILINEAR)
    return image, image.getchannel("A").point(lambda alpha: alpha // 5).filter(ImageFilter.BoxBlur(size // 24))


@cache
def create_disc_mask(diameter: int, opacity: int) -> Image.Image:
    mask = Image.new("L", (DISC_MASK_SIZE, DISC_MASK_SIZE))
    ImageDraw.Draw(mask).ellipse((2, 2, DISC_MASK_SIZE - 3, DISC_MASK_SIZE - 3), fill=opacity)
    return mask.filter(ImageFilter.BoxBlur(1)).resize((diameter, diameter))


def draw_plate(canvas: Image.Image, slot: Slot) -> None:
    for scale, opacity in [(1.42, 90), (1.2, 120)]:
        radius = round(slot.size * scale / 2)
        canvas.paste("white", (slot.center_x - radius, slot.center_y - radius), create_disc_mask(radius * 2, opacity))


def draw_image(size: tuple[int, int], color: str, artwork: str, slots: list[Slot], plate_count: int) -> BytesIO:
    canvas = Image.new("RGB", size, ImageColor.getrgb(color))
    canvas.paste("white", mask=Image.linear_gradient("L").point(lambda level: 150 - level // 2).resize(size))
    for slot in slots[:plate_count]:
        draw_plate(canvas, slot)
    for emoji, slot in zip(artwork.split(), slots, strict=False):
        image, shadow = load_emoji(emoji, slot.size, slot.angle)
        left, top = slot.center_x - image.width // 2, slot.center_y - image.height // 2
        canvas.paste("black", (left, top + SHADOW_OFFSET), shadow)
        canvas.paste(image, (left, top), image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=88, subsampling=0)
    output.seek(0)
    return output


def draw_cover(artwork: str, color: str) -> BytesIO:
    return draw_image(COVER_SIZE, color, artwork, COVER_SLOTS, PLATED_COVER_SLOT_COUNT)


def draw_dish(artwork: str, color: str) -> BytesIO:
    return draw_image(DISH_SIZE, color, artwork, DISH_SLOTS, plate_count=1)
