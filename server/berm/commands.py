"""What the packages' `berm` subcommands share."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import OperationalError

from berm.config import DatabaseSettings, load_settings
from berm.database import Database, open_database

ResultT = TypeVar("ResultT")


def run_with_database(operation: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` on the database at DATABASE_URL, and exit if that is unreachable."""

    async def run_operation() -> ResultT:
        async with open_database(load_settings(DatabaseSettings)) as database:
            return await operation(database)

    try:
        return asyncio.run(run_operation())
    except OperationalError as error:
        raise SystemExit(f"PostgreSQL at DATABASE_URL failed: {error.orig}") from None
