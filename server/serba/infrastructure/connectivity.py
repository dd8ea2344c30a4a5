from redis.exceptions import RedisError
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from serba.infrastructure.errors import ServiceUnavailableError
from serba.infrastructure.resources import Resources


async def check_connections(resources: Resources) -> None:
    """Raise an error that names the variable of the first unreachable server."""
    try:
        async with resources.engine.connect() as connection:
            await connection.execute(select(1))
    except DBAPIError as error:
        raise ServiceUnavailableError(dependency="DATABASE_URL") from error
    try:
        await resources.redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError(dependency="REDIS_URL") from error
