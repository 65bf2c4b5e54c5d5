"""Creates, migrates and seeds the development database: `python -m dev.backend.prepare`."""

import os

from psycopg import sql
from sqlalchemy import exists, make_url, select

from berm.auth.models import User
from berm.commands import run_with_database
from berm.config import Settings, load_settings
from berm.database import Database
from berm.geocoding.commands import load_gazetteer
from berm.migrations.commands import migrate_database
from berm.tracks.models import Track
from dev.backend.seed.service import write_seed
from dev.backend.services import connect_to_postgres, require_services


def create_database_if_missing() -> None:
    name = make_url(os.environ["DATABASE_URL"]).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name, such as /berm_dev.")
    with connect_to_postgres() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            print(f"Created the database {name}.")


async def seed_database_if_empty(database: Database) -> None:
    """A database that holds any account or track never gets the test logins."""
    async with database.begin() as session:
        if await session.scalar(select(exists(User.id) | exists(Track.id))):
            return
        print("Writing the seed...")
        await write_seed(session, load_settings(Settings).media_directory)


if __name__ == "__main__":
    require_services()
    create_database_if_missing()
    migrate_database()
    load_gazetteer()
    run_with_database(seed_database_if_empty)
