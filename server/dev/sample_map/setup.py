from pathlib import Path
from tempfile import TemporaryDirectory

from dev.sample_map.generator import write_sample_extract
from dev.settings import DevSettings
from serba.geo.builds import read_manifest
from serba.geo.errors import MapUnavailableError
from serba.geo.importer.build import build_map, calculate_extract_digest, export_app_assets
from serba.infrastructure.settings import SERVER_DIRECTORY


def ensure_map(settings: DevSettings) -> None:
    """Build MAP_EXTRACT unless it is the active map. Without it, keep any active map, or else build the sample."""
    try:
        active_digest = read_manifest(settings.map_directory).extract_digest
    except MapUnavailableError:
        active_digest = None

    if settings.map_extract:
        # A relative path starts at the repository root, where `npm run dev` is typed.
        extract_path = SERVER_DIRECTORY.parent / settings.map_extract
        if calculate_extract_digest(extract_path) != active_digest:
            build_map(extract_path, settings.map_directory)
    elif active_digest is None:
        with TemporaryDirectory() as temporary_directory:
            extract_path = Path(temporary_directory) / "sample.osm.pbf"
            write_sample_extract(extract_path)
            build_map(extract_path, settings.map_directory, is_sample=True)
    export_app_assets(settings.map_directory, settings.map_assets_directory)
