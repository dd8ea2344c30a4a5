import asyncio
from pathlib import Path
from typing import Annotated

import typer

from serba.backoffice.models import AuditEntry
from serba.catalogue_import.errors import ImportRejectedError
from serba.catalogue_import.formats import ImportKind
from serba.catalogue_import.service import import_catalogue
from serba.catalogue_import.tables import MAX_FILE_BYTES
from serba.catalogue_import.workbooks import create_template
from serba.infrastructure.clock import SystemClock
from serba.infrastructure.database import open_standalone_session
from serba.infrastructure.settings import EnvironmentSettings

cli = typer.Typer(name="catalogue", help="Load restaurants with menus, promos and titles.")


class ImportSettings(EnvironmentSettings):
    database_url: str


async def run_import(kind: ImportKind, file_name: str, content: bytes, *, is_dry_run: bool) -> str:
    async with open_standalone_session(ImportSettings().database_url) as session:
        now = SystemClock().now()
        summary = await import_catalogue(session, kind, file_name=file_name, content=content, now=now)
        session.add(AuditEntry(created_at=now, view_slug=kind, action_name="import", details={"file": file_name}))
        await (session.rollback() if is_dry_run else session.commit())
        return summary


@cli.command("import")
def import_file(
    kind: ImportKind,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Check the file and save nothing.")] = False,
) -> None:
    """Import every row of the file, or none."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    try:
        summary = asyncio.run(run_import(kind, path.name, content, is_dry_run=is_dry_run))
    except ImportRejectedError as error:
        typer.echo("\n".join(map(str, [error, *error.problems])), err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Dry run, nothing was saved. {summary}" if is_dry_run else summary)


@cli.command("template")
def write_template(kind: ImportKind, output_path: Annotated[Path, typer.Argument(help="Ends in .xlsx.")]) -> None:
    """Write an XLSX file with the columns and one example row."""
    output_path.write_bytes(create_template(kind))
