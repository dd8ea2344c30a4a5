from functools import lru_cache
from pathlib import Path
from zipfile import ZipFile

from serba.geo.builds import TILES_FILE_NAME, get_build_directory, get_tile_name
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.settings import Settings


def read_tile(settings: Settings, *, zoom: int, x: int, y: int) -> bytes:
    tile_name = get_tile_name(zoom, x, y)
    try:
        return _open_archive(get_build_directory(settings.map_directory)).read(tile_name)
    except KeyError as error:
        raise NotFoundError(resource=f"tile {tile_name}") from error


@lru_cache(maxsize=1)
def _open_archive(build_directory: Path) -> ZipFile:
    return ZipFile(build_directory / TILES_FILE_NAME)
