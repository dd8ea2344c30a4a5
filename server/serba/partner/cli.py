import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

import typer
from sqlalchemy import select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.partner.keys import create_partner_key, revoke_partner_keys
from serba.production import open_command_unit_of_work
from serba.restaurants.models import Restaurant

cli = typer.Typer(name="partner", help="Manage the restaurants' API keys.")


async def run_for_restaurant[T](restaurant_code: str, action: Callable[[UnitOfWork, UUID], Awaitable[T]]) -> T:
    async with open_command_unit_of_work() as uow:
        restaurant_id = await uow.session.scalar(select(Restaurant.id).where(Restaurant.code == restaurant_code))
        if restaurant_id is None:
            raise typer.BadParameter(f"No restaurant has code={restaurant_code}")
        return await action(uow, restaurant_id)


@cli.command("create-key")
def create_key(restaurant_code: str) -> None:
    """Print a new key for the restaurant. It cannot be shown again."""
    typer.echo(asyncio.run(run_for_restaurant(restaurant_code, create_partner_key)))


@cli.command("revoke-keys")
def revoke_keys(restaurant_code: str) -> None:
    """Revoke every key of the restaurant."""
    typer.echo(f"Revoked keys: {asyncio.run(run_for_restaurant(restaurant_code, revoke_partner_keys))}")
