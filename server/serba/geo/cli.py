import os
from pathlib import Path
from typing import Annotated

import typer

from serba.geo.errors import MapImportError
from serba.geo.importer.build import build_map, export_app_assets
from serba.infrastructure.settings import MapSettings

cli = typer.Typer(name="map", help="Manage the map data.")


@cli.command("build")
def import_extract(extract: Annotated[Path, typer.Argument(help="An .osm or .osm.pbf file.")]) -> None:
    """Build routing data, the place index and tiles from an OpenStreetMap extract."""
    settings = MapSettings()
    # `npm run map:build` changes the working directory, and passes the caller's as INIT_CWD.
    extract_path = Path(os.environ.get("INIT_CWD", Path.cwd())) / extract
    try:
        manifest = build_map(extract_path, settings.map_directory)
    except MapImportError as error:
        typer.echo(f"The import failed and the active map is unchanged: {error}", err=True)
        raise typer.Exit(1) from error
    export_app_assets(settings.map_directory, settings.map_assets_directory)
    typer.echo(f"Map version {manifest.version} is active in {settings.map_directory}")
