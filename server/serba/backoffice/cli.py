import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer

from serba.backoffice import operators
from serba.backoffice.models import Operator
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.production import open_command_unit_of_work

cli = typer.Typer(name="operator", help="Manage the back office's accounts.")

Password = Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)]


async def run_in_transaction(apply_change: Callable[[UnitOfWork], Awaitable[object]]) -> None:
    async with open_command_unit_of_work() as uow:
        try:
            await apply_change(uow)
        except ValueError as error:
            raise typer.BadParameter(str(error)) from error


async def get_operator(uow: UnitOfWork, email: str) -> Operator:
    operator = await operators.find_operator(uow, email)
    if operator is None:
        raise ValueError(f"No operator has email={email}")
    return operator


@cli.command("create")
def create_operator(email: str, name: str, password: Password) -> None:
    """Create an account that can sign in at /admin."""
    asyncio.run(
        run_in_transaction(lambda uow: operators.create_operator(uow, email=email, name=name, password=password))
    )
    typer.echo(f"Created {email}.")


@cli.command("reset-password")
def reset_password(email: str, password: Password) -> None:
    """Set a new password, end the account's sessions, and reactivate it."""

    async def apply_change(uow: UnitOfWork) -> None:
        await operators.reset_password(uow, await get_operator(uow, email), password)

    asyncio.run(run_in_transaction(apply_change))
    typer.echo(f"Changed the password of {email}.")


@cli.command("deactivate")
def deactivate_operator(email: str) -> None:
    """Refuse the account's sessions and sign-ins. Its audit entries stay."""

    async def apply_change(uow: UnitOfWork) -> None:
        operators.deactivate_operator(uow, await get_operator(uow, email))

    asyncio.run(run_in_transaction(apply_change))
    typer.echo(f"Deactivated {email}.")
