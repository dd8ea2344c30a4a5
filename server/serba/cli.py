"""The `serba` command. A domain's `cli` or `<topic>_cli` module exports a named Typer group as `cli`."""

import json
from pathlib import Path

import typer

from serba.api import create_api
from serba.infrastructure.discovery import import_modules
from serba.infrastructure.migrations import migrate_database
from serba.infrastructure.openapi import build_openapi_document
from serba.infrastructure.settings import Settings

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_show_locals=False)
for module in import_modules("serba", "*/*cli.py"):
    cli.add_typer(module.cli)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(build_openapi_document(create_api()), indent=2) + "\n")


if __name__ == "__main__":
    cli()
