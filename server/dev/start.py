"""Prepares the development database, then runs the API, the workers and beat until one of them stops."""

import asyncio
import shlex
import shutil
import sys
from typing import Annotated

import psycopg
import redis
import typer
from honcho.manager import Manager

from dev.databases import drop_database, ensure_database
from dev.logins import LOGINS, TEST_PIN
from dev.operators import OPERATOR_EMAIL, OPERATOR_PASSWORD
from dev.resources import create_dev_resources
from dev.sample_map.setup import ensure_map
from dev.settings import DevSettings, load_dev_settings
from serba.infrastructure.discovery import import_modules
from serba.infrastructure.migrations import migrate_database
from serba.infrastructure.periodic import Queue
from serba.infrastructure.unit_of_work import open_unit_of_work


def delete_state(settings: DevSettings, redis_client: redis.Redis) -> None:
    drop_database(settings.database_url)
    shutil.rmtree(settings.state_directory, ignore_errors=True)
    for key in redis_client.scan_iter(f"{settings.redis_prefix}:*"):
        redis_client.delete(key)


def prepare_servers(settings: DevSettings, *, should_reset: bool) -> None:
    try:
        with redis.Redis.from_url(settings.redis_url) as redis_client:
            redis_client.ping()
            if should_reset:
                delete_state(settings, redis_client)
        ensure_database(settings.database_url)
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis at REDIS_URL: {error}")
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}")
    migrate_database(settings.database_url)


async def run_seeds() -> None:
    """Run the idempotent `seed_data(uow)` of each module in dev/seeds."""
    resources = create_dev_resources()
    for module in import_modules("dev.seeds", "*_seed.py"):
        async with open_unit_of_work(resources) as uow:
            await module.seed_data(uow)
    await resources.close()


def run_processes(settings: DevSettings, host: str) -> int:
    python = f"exec {shlex.quote(sys.executable)} -m"
    celery = f"{python} celery --quiet --app dev.worker"
    manager = Manager()
    manager.add_process(
        "api", f"{python} uvicorn dev.main:app --host {host} --port {settings.api_port} --no-access-log"
    )
    for queue in Queue:
        manager.add_process(queue.value, f"{celery} worker --queues {queue} --pool solo --loglevel warning")
    manager.add_process("beat", f"{celery} beat --loglevel warning")
    manager.loop()
    return int(manager.returncode or 0)


def start_server(
    should_reset: Annotated[bool, typer.Option("--reset", help="Delete the database and its files first.")] = False,
    host: Annotated[str, typer.Option(help="The default accepts phones on the same network.")] = "0.0.0.0",
) -> None:
    settings = load_dev_settings()
    prepare_servers(settings, should_reset=should_reset)
    ensure_map(settings)
    asyncio.run(run_seeds())
    typer.echo(f"API: {settings.local_url}\nTest logins (PIN {TEST_PIN}; the app shows the SMS code):")
    for login in LOGINS:
        typer.echo(f"  {login.phone}  {login.name}, {login.role}")
    typer.echo(f"Back office: {settings.local_url}/admin ({OPERATOR_EMAIL}, password {OPERATOR_PASSWORD})")
    raise typer.Exit(run_processes(settings, host))


if __name__ == "__main__":
    typer.run(start_server)
