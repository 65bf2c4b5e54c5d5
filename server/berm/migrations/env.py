"""Alembic's environment, for `berm migrate` and for the `alembic` command."""

from importlib import import_module

from alembic import context
from sqlalchemy import Connection, NullPool, create_engine

from berm.config import DatabaseSettings, load_settings
from berm.database import Base, build_engine_url

PACKAGES_WITH_MODELS = ("auth", "geocoding", "mail", "moderation", "notices", "ratings", "tracks")


def run_migrations(connection: Connection) -> None:
    for package in PACKAGES_WITH_MODELS:
        import_module(f"berm.{package}.models")
    context.configure(connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_engine(build_engine_url(load_settings(DatabaseSettings)), poolclass=NullPool)
    with engine.connect() as new_connection:
        run_migrations(new_connection)
