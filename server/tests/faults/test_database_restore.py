import uuid

import pytest
from sqlalchemy import make_url

from tests.support.databases import build_database_url, execute_sql
from tests.support.notices import get_updates, send_notice


@pytest.fixture
async def backup_url(database, database_url, rider, track):
    """A copy of the database, made when it held only `rider`, `track` and its administrator."""
    maintenance_url = build_database_url("postgres")
    name = f"berm_test_{uuid.uuid4().hex}"
    # A template database must have no connections.
    await database.engine.dispose()
    execute_sql(
        maintenance_url, f"CREATE DATABASE {name} TEMPLATE {make_url(database_url).database}"
    )
    yield build_database_url(name)
    execute_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)")


async def test_phone_downloads_the_catalog_again_after_rebuild_catalog(
    backup_url, deployment, client, factory, rider, track
):
    await factory.create_track(name="Added after the backup")
    cursor = (await client.get("/tracks", headers=rider.headers)).json()["cursor"]
    deployment.variables["DATABASE_URL"] = backup_url

    command = await deployment.start_process("berm", "rebuild-catalog")
    api = await deployment.start_api()

    assert await command.wait_for_exit() == 0
    response = await api.client.get("/tracks", params={"cursor": cursor}, headers=rider.headers)
    assert (response.status_code, response.json()["code"]) == (410, "cursor_expired")
    catalog = (await api.client.get("/tracks", headers=rider.headers)).json()
    assert [summary["id"] for summary in catalog["tracks"]] == [str(track.id)]


async def test_notice_position_from_before_the_restore_stays_valid(
    backup_url, deployment, client, rider, track_admin, track
):
    await send_notice(client, track_admin, track, title="Sent after the backup")
    after = (await get_updates(client, rider))["after"]
    deployment.variables["DATABASE_URL"] = backup_url
    api = await deployment.start_api()

    notice = await send_notice(api.client, track_admin, track)

    [frame] = (await get_updates(api.client, rider, after=after))["frames"]
    assert frame["notice"]["id"] == notice["id"]
