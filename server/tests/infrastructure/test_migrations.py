from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from serba.infrastructure.database import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_match_models(resources):
    async with resources.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
