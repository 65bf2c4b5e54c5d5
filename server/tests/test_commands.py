from tests.support.commands import run_command
from tests.support.databases import create_empty_database
from tests.support.environment import find_free_port


async def test_grant_platform_admin_changes_the_role(client, rider):
    await run_command("grant-platform-admin", rider.email.upper())

    response = await client.get("/me", headers=rider.headers)

    assert response.json()["role"] == "platform_admin"


async def test_grant_platform_admin_names_an_unknown_email(environment):
    result = await run_command("grant-platform-admin", "nobody@example.com")

    assert result.exit_code == 1
    assert "No account has the email nobody@example.com" in result.output


async def test_rebuild_catalog_counts_the_published_tracks(factory, track):
    await factory.create_track(status="pending")

    result = await run_command("rebuild-catalog")

    assert "Published tracks: 1." in result.output


async def test_command_reports_an_unreachable_database():
    url = f"postgresql://berm:secret@127.0.0.1:{find_free_port()}/berm"

    result = await run_command("rebuild-catalog", DATABASE_URL=url)

    assert result.exit_code == 1
    assert "PostgreSQL at DATABASE_URL failed" in result.output
    assert "secret" not in result.output


async def test_command_on_an_empty_database_asks_for_the_migration():
    with create_empty_database() as url:
        result = await run_command("load-gazetteer", DATABASE_URL=url)

    assert result.exit_code == 1
    assert "run `berm migrate`" in result.output
