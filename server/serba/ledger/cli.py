import asyncio

import typer

from serba.infrastructure.database import open_standalone_session
from serba.infrastructure.settings import Settings
from serba.ledger.verification import find_ledger_violations

cli = typer.Typer(name="ledger", help="Inspect the ledger.")


async def fetch_violations(database_url: str) -> list[str]:
    async with open_standalone_session(database_url) as session:
        return await find_ledger_violations(session)


@cli.command("verify")
def verify_ledger() -> None:
    """Check that postings sum to zero and that stored balances match their entries."""
    violations = asyncio.run(fetch_violations(Settings().database_url))
    typer.echo("\n".join(violations) or "The ledger is consistent.")
    raise typer.Exit(1 if violations else 0)
