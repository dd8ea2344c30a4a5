import io
import json
from zipfile import ZIP_STORED, ZipFile

import pytest
from PIL import Image
from typer.testing import CliRunner

from dev.sample_map.osm_document import OsmDocument
from dev.sample_map.setup import ensure_map
from serba.cli import cli
from serba.geo.builds import read_manifest
from serba.geo.errors import MapImportError
from serba.geo.importer.build import build_map, export_app_assets
from serba.geo.readiness import reject_sample_map
from serba.geo.routing import get_router
from serba.geo.schemas import Vehicle
from tests.geo.grid_map import PICKUP, get_position


def create_street_document(name="Jalan Satu", end=(300, 0), **tags):
    document = OsmDocument()
    document.add_way([get_position(0, 0), get_position(*end)], {"highway": "residential", "name": name, **tags})
    return document


def get_street_name(settings):
    return get_router(settings).find_nearest_roads(PICKUP, Vehicle.CAR)[0].name


def list_builds(settings):
    return [path.name for path in settings.map_directory.glob("build-*")]


def test_running_process_follows_rebuild(import_document, map_settings):
    import_document(create_street_document("Jalan Satu"))
    assert get_street_name(map_settings) == "Jalan Satu"

    import_document(create_street_document("Jalan Dua"))

    assert get_street_name(map_settings) == "Jalan Dua"


def test_rebuild_deletes_previous_build(import_document, map_settings):
    import_document(create_street_document())

    manifest = import_document(create_street_document())

    assert list_builds(map_settings) == [f"build-{manifest.version}"]


def test_failure_in_last_stage_keeps_previous_map(import_document, map_settings):
    manifest = import_document(create_street_document("Jalan Satu"))

    with pytest.raises(MapImportError, match="osrm extract"):
        import_document(create_street_document("Jalan Dua", motorcar="no"))

    assert get_street_name(map_settings) == "Jalan Satu"
    assert list_builds(map_settings) == [f"build-{manifest.version}"]


def test_corrupt_extract_is_refused(map_settings, tmp_path):
    extract_path = tmp_path / "corrupt.osm.pbf"
    extract_path.write_text("not an extract")

    with pytest.raises(MapImportError, match="not a readable OpenStreetMap file"):
        build_map(extract_path, map_settings.map_directory)


def test_extract_without_roads_is_refused(import_document):
    with pytest.raises(MapImportError, match="contains no roads"):
        import_document(OsmDocument())


def test_extract_too_large_to_bundle_is_refused(import_document):
    with pytest.raises(MapImportError, match="MAX_TILE_COUNT_PER_ZOOM"):
        import_document(create_street_document(end=(500_000, 500_000)))


def test_archive_stores_every_tile_within_bounds(import_document, map_settings):
    import_document(create_street_document(end=(600, 0)), max_zoom=16)

    export_app_assets(map_settings.map_directory, map_settings.map_assets_directory)

    with ZipFile(map_settings.map_assets_directory / "tiles.zip") as archive:
        assert [name for name in archive.namelist() if name.startswith("16/")] == [
            "16/52213/33898.png",
            "16/52214/33898.png",
        ]
        assert {entry.compress_type for entry in archive.infolist()} == {ZIP_STORED}
        assert Image.open(io.BytesIO(archive.read("16/52214/33898.png"))).size == (512, 512)


def test_command_imports_path_relative_to_npm_caller(map_settings, tmp_path):
    create_street_document().write_file(tmp_path / "city.osm")
    environment = {
        "INIT_CWD": str(tmp_path),
        "MAP_DIRECTORY": str(map_settings.map_directory),
        "MAP_ASSETS_DIRECTORY": str(map_settings.map_assets_directory),
    }

    result = CliRunner().invoke(cli, ["map", "build", "city.osm"], env=environment)

    manifest = json.loads((map_settings.map_assets_directory / "manifest.json").read_text())
    assert result.exit_code == 0
    assert (manifest["minZoom"], manifest["maxZoom"], manifest["isSample"]) == (10, 16, False)


def test_command_reports_missing_extract(map_settings):
    environment = {"MAP_DIRECTORY": str(map_settings.map_directory)}

    result = CliRunner().invoke(cli, ["map", "build", "missing.osm.pbf"], env=environment)

    assert result.exit_code == 1
    assert "the active map is unchanged" in result.stderr


def test_dev_start_builds_unchanged_extract_once(map_settings, tmp_path):
    map_settings.map_extract = tmp_path / "city.osm"
    create_street_document().write_file(map_settings.map_extract)
    ensure_map(map_settings)
    first_version = read_manifest(map_settings.map_directory).version

    ensure_map(map_settings)

    assert read_manifest(map_settings.map_directory).version == first_version


def test_dev_start_replaces_map_when_extract_differs(import_document, map_settings, tmp_path):
    import_document(create_street_document("Jalan Satu"))
    map_settings.map_extract = tmp_path / "city.osm"
    create_street_document("Jalan Dua").write_file(map_settings.map_extract)

    ensure_map(map_settings)

    assert get_street_name(map_settings) == "Jalan Dua"


def test_production_refuses_sample_map(import_document, map_settings):
    import_document(create_street_document(), is_sample=True)

    with pytest.raises(RuntimeError, match="holds the sample map"):
        reject_sample_map(map_settings)
