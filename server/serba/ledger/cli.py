import asyncio

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.database import create_engine
from serba.infrastructure.settings import Settings
from serba.ledger.verification import find_ledger_violations

cli = typer.Typer(name="ledger", help="Inspect the ledger.")


async def fetch_violations(database_url: str) -> list[str]:
    engine = create_engine(database_url, pool_size=1)
    async with AsyncSession(engine) as session:
        violations = await find_ledger_violations(session)
    await engine.dispose()
    return violations


@cli.command("verify")
def verify_ledger() -> None:
    """Check that postings sum to zero and that stored balances match their entries."""
    violations = asyncio.run(fetch_violations(Settings().database_url))
    typer.echo("\n".join(violations) or "The ledger is consistent.")
    raise typer.Exit(1 if violations else 0)
