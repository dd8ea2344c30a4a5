"""Uploaded files. A storage key is a path below UPLOAD_DIRECTORY; only keys under `public/` are served."""

import asyncio
from io import BytesIO
from pathlib import Path
from typing import BinaryIO, Literal
from uuid import uuid4

import aiofiles
from PIL import Image, ImageOps
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from serba.infrastructure.errors import InvalidInputError
from serba.infrastructure.settings import Settings
from serba.infrastructure.unit_of_work import UnitOfWork

MEDIA_PATH = "/media"
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# Encodes in half the time of Pillow's default of 4, into a file that is about 5% larger.
WEBP_METHOD = 2
COPY_CHUNK_BYTES = 1024 * 1024

type Visibility = Literal["public", "private"]


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    message_template = "The file is not a JPEG, PNG or WebP image of at most max_pixels={max_pixels}"


class MediaFiles(StaticFiles):
    """Serves public uploads with Range support. A key is never reused, so responses are immutable."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def get_file_path(settings: Settings, key: str) -> Path:
    return settings.upload_directory / key


def get_media_url(key: str) -> str:
    """Return the URL of a public file, relative to the API's address."""
    return f"{MEDIA_PATH}/{key.removeprefix('public/')}"


def convert_image(content: bytes, max_side: int) -> BytesIO:
    """Re-encode as an upright WebP without metadata."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise InvalidImageError(max_pixels=MAX_IMAGE_PIXELS)
            image.thumbnail((max_side, max_side))
            ImageOps.exif_transpose(image).convert("RGBA").save(output, "WEBP", quality=82, method=WEBP_METHOD)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError(max_pixels=MAX_IMAGE_PIXELS) from error
    output.seek(0)
    return output


async def save_file(settings: Settings, source: BinaryIO, *, suffix: str, visibility: Visibility) -> str:
    key = f"{visibility}/{uuid4().hex}{suffix}"
    path = get_file_path(settings, key)
    path.parent.mkdir(parents=True, exist_ok=True)
    async with aiofiles.open(path, "wb") as destination:
        while chunk := source.read(COPY_CHUNK_BYTES):
            await destination.write(chunk)
    return key


async def save_image(settings: Settings, content: bytes, *, max_side: int, visibility: Visibility) -> str:
    image_file = await asyncio.to_thread(convert_image, content, max_side)
    return await save_file(settings, image_file, suffix=".webp", visibility=visibility)


def delete_file_after_commit(uow: UnitOfWork, key: str | None) -> None:
    if key:
        uow.run_after_commit(lambda: asyncio.to_thread(get_file_path(uow.settings, key).unlink, missing_ok=True))
