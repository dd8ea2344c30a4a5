from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Select, Text, bindparam, event, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
MAX_PREPARED_STATEMENT_COUNT = 500
# Without it, a query to a host that has disappeared waits for the kernel's 15 minutes of retransmissions.
TCP_USER_TIMEOUT_MILLISECONDS = 10_000

ACQUIRE_ADVISORY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name"), 0)))


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }

    def assign_values(self, values: Mapping[str, object]) -> None:
        for attribute_name, value in values.items():
            setattr(self, attribute_name, value)


class Entity(Base):
    """A row with a random id and a creation time from the injected clock."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(sort_order=-1)


def configure_prepared_statements(connection: AdaptedConnection, _: object) -> None:
    """psycopg keeps 100 by default. The API runs more distinct statements, so most would be planned on every use."""
    connection.driver_connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT
    connection.driver_connection.prepare_threshold = 1


def create_engine(database_url: str, *, pool_size: int, pool_timeout_seconds: float = 30) -> AsyncEngine:
    engine = create_async_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=pool_timeout_seconds,
        # The connection that was used last has the most statements prepared.
        pool_use_lifo=True,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "tcp_user_timeout": TCP_USER_TIMEOUT_MILLISECONDS},
    )
    event.listen(engine.sync_engine, "connect", configure_prepared_statements)
    return engine


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """For a command that needs only the database. The caller commits."""
    engine = create_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as session:
            yield session
    finally:
        await engine.dispose()


def with_row_lock[T](statement: Select[T], *, skip_locked: bool = False) -> Select[T]:
    """Lock the selected rows and refresh objects that the session loaded before the lock.

    FOR NO KEY UPDATE does not block inserts that reference a locked row.
    """
    return statement.with_for_update(key_share=True, skip_locked=skip_locked).execution_options(populate_existing=True)


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Serialize the transactions that use `name`, where no row exists to lock. The lock ends with the transaction."""
    await session.execute(ACQUIRE_ADVISORY_LOCK, {"name": name})
