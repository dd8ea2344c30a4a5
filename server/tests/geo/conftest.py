import pytest

from serba.geo.importer.build import build_map
from serba.geo.tiles.style import MIN_ZOOM


@pytest.fixture
def map_settings(settings, tmp_path):
    """Settings whose map directories are empty."""
    return settings.model_copy(
        update={"map_directory": tmp_path / "map", "map_assets_directory": tmp_path / "assets", "map_extract": None}
    )


@pytest.fixture
def import_document(map_settings, tmp_path):
    def import_document(document, **options):
        extract_path = tmp_path / "extract.osm"
        document.write_file(extract_path)
        return build_map(extract_path, map_settings.map_directory, **{"max_zoom": MIN_ZOOM, **options})

    return import_document
