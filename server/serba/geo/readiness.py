from contextlib import suppress

from serba.geo.builds import read_manifest
from serba.geo.errors import MapUnavailableError
from serba.geo.places.search import get_place_index
from serba.geo.routing import get_router
from serba.infrastructure.settings import Settings


def load_map(settings: Settings) -> None:
    """Load the active build into this process unless it is loaded, or raise MapUnavailableError."""
    get_router(settings)
    get_place_index(settings)


def reject_sample_map(settings: Settings) -> None:
    """The sample's streets are invented, so its routes and fares must never reach a customer."""
    with suppress(MapUnavailableError):
        if read_manifest(settings.map_directory).is_sample:
            raise RuntimeError(
                f"MAP_DIRECTORY={settings.map_directory} holds the sample map; run `serba map build <extract>`"
            )
