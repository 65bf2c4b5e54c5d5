from alembic import command
from alembic.util import CommandError

from berm.migrations.commands import create_alembic_config
from tests.support.commands import run_command
from tests.support.databases import create_empty_database, create_sync_engine


def describe_schema_differences(database_url):
    with create_sync_engine(database_url).connect() as connection:
        try:
            command.check(create_alembic_config(connection))
        except CommandError as error:
            return str(error)
    return None


async def test_migrating_an_empty_database_produces_the_models_schema():
    with create_empty_database() as url:
        result = await run_command("migrate", DATABASE_URL=url)

        assert result.exit_code == 0
        assert describe_schema_differences(url) is None


async def test_migrating_a_current_database_succeeds(database_url):
    result = await run_command("migrate", DATABASE_URL=database_url)

    assert result.exit_code == 0
