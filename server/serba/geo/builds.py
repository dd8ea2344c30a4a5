"""Layout of the map directory: one subdirectory per build, and a symbolic link to the active one."""

from pathlib import Path

from serba.geo.errors import MapUnavailableError
from serba.geo.schemas import MapManifest, Vehicle

ACTIVE_LINK_NAME = "current"
MANIFEST_FILE_NAME = "manifest.json"
PLACES_FILE_NAME = "places.json"
TILES_FILE_NAME = "tiles.zip"


def get_build_directory(map_directory: Path) -> Path:
    """Return the active build. Readers cache by this path, so they follow a rebuild without a restart."""
    try:
        return map_directory / (map_directory / ACTIVE_LINK_NAME).readlink()
    except FileNotFoundError as error:
        raise MapUnavailableError from error


def get_routing_prefix(build_directory: Path, vehicle: Vehicle) -> Path:
    return build_directory / "routing" / vehicle.value


def get_tile_name(zoom: int, x: int, y: int) -> str:
    return f"{zoom}/{x}/{y}.png"


def read_manifest(map_directory: Path) -> MapManifest:
    return MapManifest.model_validate_json((get_build_directory(map_directory) / MANIFEST_FILE_NAME).read_bytes())


def activate_build(build_directory: Path) -> None:
    """Switch the link in one atomic rename."""
    temporary_link = build_directory.with_suffix(".link")
    temporary_link.symlink_to(build_directory.name, target_is_directory=True)
    temporary_link.replace(build_directory.parent / ACTIVE_LINK_NAME)
