import filecmp
import hashlib
import shutil
import uuid
from pathlib import Path

import numpy as np
import shapely
import typer

from serba.geo.builds import (
    ACTIVE_LINK_NAME,
    MANIFEST_FILE_NAME,
    PLACES_FILE_NAME,
    TILES_FILE_NAME,
    activate_build,
    get_build_directory,
)
from serba.geo.errors import MapImportError
from serba.geo.importer.features import MapFeatures, read_features
from serba.geo.importer.places import create_places
from serba.geo.importer.routing_data import build_routing_data
from serba.geo.places.records import write_places_file
from serba.geo.schemas import Coordinates, MapBounds, MapManifest, Vehicle
from serba.geo.tiles.archive import write_tile_archive
from serba.geo.tiles.projection import get_tile_ranges
from serba.geo.tiles.style import MAX_ZOOM, MIN_ZOOM, TILE_PIXELS

BUILD_NAME_PREFIX = "build-"
# About 100x100 km. The tiles of a larger area are too big to bundle in an app.
MAX_TILE_COUNT_PER_ZOOM = 30_000


def build_map(
    extract_path: Path, map_directory: Path, *, is_sample: bool = False, max_zoom: int = MAX_ZOOM
) -> MapManifest:
    """Import an extract into a new directory, and activate it only when every part is complete."""
    build_directory = map_directory / f"{BUILD_NAME_PREFIX}{uuid.uuid4().hex[:12]}"
    build_directory.mkdir(parents=True)
    try:
        manifest = _write_places_and_tiles(extract_path, build_directory, is_sample=is_sample, max_zoom=max_zoom)
        for vehicle in Vehicle:
            typer.echo(f"Building {vehicle.value} routes")
            build_routing_data(extract_path, build_directory, vehicle)
        (build_directory / MANIFEST_FILE_NAME).write_text(manifest.model_dump_json(by_alias=True, indent=2))
    except BaseException:
        shutil.rmtree(build_directory)
        raise

    # A running process keeps reading a deleted build through its open files until its next request.
    previous_directory = (map_directory / ACTIVE_LINK_NAME).resolve()
    activate_build(build_directory)
    if previous_directory.name.startswith(BUILD_NAME_PREFIX):
        shutil.rmtree(previous_directory, ignore_errors=True)
    return manifest


def export_app_assets(map_directory: Path, assets_directory: Path) -> None:
    """Copy the active build's tiles and manifest to the directory that the app bundles, unless it has them."""
    build_directory = get_build_directory(map_directory)
    assets_directory.mkdir(parents=True, exist_ok=True)
    for file_name in (TILES_FILE_NAME, MANIFEST_FILE_NAME):
        source_path, asset_path = build_directory / file_name, assets_directory / file_name
        if not (asset_path.exists() and filecmp.cmp(source_path, asset_path)):
            shutil.copy2(source_path, asset_path.with_suffix(".partial"))
            asset_path.with_suffix(".partial").replace(asset_path)


def calculate_extract_digest(extract_path: Path) -> str:
    if not extract_path.is_file():
        raise MapImportError(f"extract_path={extract_path} is not a file")
    with extract_path.open("rb") as extract_file:
        return hashlib.file_digest(extract_file, "sha256").hexdigest()


def _write_places_and_tiles(
    extract_path: Path, build_directory: Path, *, is_sample: bool, max_zoom: int
) -> MapManifest:
    typer.echo(f"Reading {extract_path}")
    features = read_features(extract_path)
    bounds, center = _measure_road_network(features)
    manifest = MapManifest(
        version=build_directory.name.removeprefix(BUILD_NAME_PREFIX),
        extract_digest=calculate_extract_digest(extract_path),
        bounds=bounds,
        center=center,
        min_zoom=MIN_ZOOM,
        max_zoom=max_zoom,
        tile_size=TILE_PIXELS,
        is_sample=is_sample,
    )
    typer.echo("Indexing places")
    places = create_places(features)
    write_places_file(build_directory / PLACES_FILE_NAME, places, features.areas)
    write_tile_archive(build_directory / TILES_FILE_NAME, manifest, features.shapes, places)
    return manifest


def _measure_road_network(features: MapFeatures) -> tuple[MapBounds, Coordinates]:
    positions = shapely.get_coordinates([road.geometry for road in features.roads])
    (west, south), (east, north) = positions.min(axis=0), positions.max(axis=0)
    bounds = MapBounds(south=south, west=west, north=north, east=east)
    columns, rows = get_tile_ranges(bounds, MAX_ZOOM)
    if (tile_count := len(columns) * len(rows)) > MAX_TILE_COUNT_PER_ZOOM:
        raise MapImportError(
            f"tile_count={tile_count} at zoom {MAX_ZOOM} is above MAX_TILE_COUNT_PER_ZOOM={MAX_TILE_COUNT_PER_ZOOM}; "
            "cut the extract to the service area"
        )
    lng, lat = np.median(positions, axis=0)
    return bounds, Coordinates(lat=lat, lng=lng)
