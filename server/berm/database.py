"""The declarative base, the engine and the session factories."""

import enum
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, exc, func, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from berm.config import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10
# Bound the wait for a PostgreSQL host that has stopped answering.
CONNECTION_OPTIONS = {"connect_timeout": 2, "tcp_user_timeout": 5000, "keepalives_idle": 5}
# PostgreSQL is unreachable, or the pool had no free connection in POOL_TIMEOUT_SECONDS.
OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
InsertionTime = Annotated[datetime, mapped_column(server_default=func.now())]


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
        str: Text(),
        datetime: DateTime(timezone=True),
        # A PostgreSQL enum type, named after the class in lower case, that stores the values.
        enum.StrEnum: Enum(
            enum.StrEnum, values_callable=lambda members: [member.value for member in members]
        ),
    }


def build_engine_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


class Database:
    """One connection pool. It connects on first use.

    `async with database.begin() as session` runs a transaction that commits on exit.
    `async with database.read() as session` autocommits, which saves the BEGIN and ROLLBACK
    round trips.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            connect_args=CONNECTION_OPTIONS,
            hide_parameters=True,
        )
        self.begin = async_sessionmaker(self.engine, expire_on_commit=False).begin
        self.read = async_sessionmaker(self.engine.execution_options(isolation_level="AUTOCOMMIT"))


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    database = Database(settings)
    try:
        yield database
    finally:
        await database.engine.dispose()
