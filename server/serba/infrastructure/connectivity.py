import redis.exceptions
import sqlalchemy.exc
from sqlalchemy import select

from serba.infrastructure.errors import ServiceUnavailableError
from serba.infrastructure.resources import Resources

# Failures after which the same request can succeed, because the pools reconnect on their next use.
DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.InterfaceError, sqlalchemy.exc.TimeoutError)
REDIS_OUTAGE_ERRORS = (redis.exceptions.ConnectionError, redis.exceptions.TimeoutError, redis.exceptions.ReadOnlyError)


async def check_connections(resources: Resources) -> None:
    """Raise an error that names the variable of the first unreachable server."""
    try:
        async with resources.create_read_session() as session:
            await session.execute(select(1))
    except DATABASE_OUTAGE_ERRORS as error:
        raise ServiceUnavailableError(dependency="DATABASE_URL") from error
    try:
        await resources.redis.ping()
    except REDIS_OUTAGE_ERRORS as error:
        raise ServiceUnavailableError(dependency="REDIS_URL") from error
