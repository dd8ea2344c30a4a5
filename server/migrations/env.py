from alembic import context
from sqlalchemy import NullPool, create_engine

from serba.infrastructure.database import Base
from serba.infrastructure.discovery import import_modules
from serba.infrastructure.settings import Settings

import_modules("serba", "*models.py")
database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
