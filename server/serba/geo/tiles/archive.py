import os
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import product
from pathlib import Path
from zipfile import ZIP_STORED, ZipFile

import typer

from serba.geo.builds import get_tile_name
from serba.geo.places.records import Place
from serba.geo.schemas import MapManifest
from serba.geo.tiles.projection import get_tile_ranges
from serba.geo.tiles.renderer import TileRenderer
from serba.geo.tiles.style import Shape


def write_tile_archive(
    archive_path: Path, manifest: MapManifest, shapes: Sequence[Shape], places: Sequence[Place]
) -> None:
    """Entries are stored uncompressed, so that the app reads a tile as a byte range."""
    # Pillow releases the GIL while it reduces, quantizes and encodes.
    with ZipFile(archive_path, "w", ZIP_STORED) as archive, ThreadPoolExecutor(os.cpu_count()) as executor:
        for zoom in range(manifest.min_zoom, manifest.max_zoom + 1):
            tiles = list(product(*get_tile_ranges(manifest.bounds, zoom)))
            with typer.progressbar(tiles, label=f"Drawing {len(tiles)} tiles of zoom {zoom}") as tracked_tiles:
                images = executor.map(TileRenderer(shapes, places, zoom).render_tile, *zip(*tiles, strict=True))
                for (x, y), image in zip(tracked_tiles, images, strict=True):
                    archive.writestr(get_tile_name(zoom, x, y), image)
