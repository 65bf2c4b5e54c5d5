"""What the packages' `berm` subcommands share."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from berm.config import DatabaseSettings, load_settings
from berm.database import Database, open_database

ResultT = TypeVar("ResultT")


def run_with_database(operation: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` on the database at DATABASE_URL, and exit if that is not ready."""

    async def run_operation() -> ResultT:
        async with open_database(load_settings(DatabaseSettings)) as database:
            return await operation(database)

    try:
        return asyncio.run(run_operation())
    except OperationalError as error:
        raise SystemExit(f"PostgreSQL at DATABASE_URL failed: {error.orig}") from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        raise SystemExit(
            "The database at DATABASE_URL lacks a table: run `berm migrate`."
        ) from None
