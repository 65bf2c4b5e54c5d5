import typer
from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from berm.commands import run_with_database
from berm.database import Database

app = typer.Typer()


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "berm:migrations")
    return config


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""

    async def upgrade_database(database: Database) -> None:
        async with database.engine.begin() as connection:
            await connection.run_sync(upgrade_schema)

    run_with_database(upgrade_database)
    typer.echo("The database schema is up to date.")
