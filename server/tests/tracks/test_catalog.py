import asyncio
import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select, update

from berm.auth.models import SignIn
from berm.tracks.catalog import (
    lock_catalog,
    read_catalog_page,
    rebuild_catalog,
    write_catalog_entries,
)
from berm.tracks.models import CatalogEntry, Track, TrackStatus
from berm.tracks.queries import load_summaries
from berm.tracks.schemas import CatalogPage
from tests.factories import build_track_body
from tests.support.requests import CatalogReplica, download_catalog


async def change_tracks(database, tracks, **columns):
    track_ids = [track.id for track in tracks]
    async with database.begin() as session:
        await lock_catalog(session)
        await session.execute(update(Track).where(Track.id.in_(track_ids)).values(columns))
        await write_catalog_entries(session, track_ids)


async def sync_small_page(database, rider, replica):
    async with database.read() as session:
        sign_in_id = await session.scalar(select(SignIn.id).where(SignIn.user_id == rider.id))
        page = json.loads(await read_catalog_page(session, sign_in_id, replica.cursor, page_size=2))
    replica.apply_page(page)
    return page


async def load_published_tracks(database):
    async with database.read() as session:
        summaries = await load_summaries(session, Track.status == TrackStatus.PUBLISHED)
    return {str(summary.id): summary.model_dump(mode="json") for summary in summaries}


async def test_page_matches_its_schema(client, rider, track):
    response = await client.get("/tracks", headers=rider.headers)

    page = CatalogPage.model_validate_json(response.content)
    assert page.model_dump(mode="json") == response.json()
    assert [summary.id for summary in page.tracks] == [track.id]


async def test_sync_without_changes_is_empty_and_keeps_the_cursor(client, rider, track):
    replica = await download_catalog(client, rider)
    cursor = replica.cursor

    page = await replica.sync_page(client, rider)

    assert (page["tracks"], page["removedIds"], page["cursor"]) == ([], [], cursor)


async def test_sync_returns_only_the_changed_track(client, database, factory, rider, track):
    await factory.create_track()
    replica = await download_catalog(client, rider)
    await change_tracks(database, [track], name="Pinar Alto")

    page = await replica.sync_page(client, rider)

    assert [summary["name"] for summary in page["tracks"]] == ["Pinar Alto"]


async def test_change_outside_the_summary_is_not_downloaded(client, database, rider, track):
    replica = await download_catalog(client, rider)
    await change_tracks(database, [track], description="Sand")

    page = await replica.sync_page(client, rider)

    assert page["tracks"] == []


async def test_archived_track_is_reported_as_removed(client, database, rider, track):
    replica = await download_catalog(client, rider)
    await change_tracks(database, [track], status="archived")

    page = await replica.sync_page(client, rider)

    assert page["removedIds"] == [str(track.id)]


async def test_pages_divide_one_revision_and_count_the_remainder(database, factory, rider):
    tracks = [await factory.create_track() for _ in range(5)]
    await change_tracks(database, tracks, name="Renamed together")
    replica = CatalogReplica()

    pages = [await sync_small_page(database, rider, replica) for _ in range(3)]

    progress = [(page["hasMore"], page["remainingCount"]) for page in pages]
    assert progress == [(True, 3), (True, 1), (False, 0)]
    assert len(replica.tracks) == 5


async def test_large_page_is_compressed(client, factory, rider):
    for _ in range(20):
        await factory.create_track()

    response = await client.get("/tracks", headers=rider.headers)

    assert response.headers["Content-Encoding"] == "gzip"


async def test_sync_is_refused_after_sign_out(client, rider, track):
    await client.post("/auth/logout", json={"refreshToken": rider.tokens.refresh_token})

    response = await client.get("/tracks", headers=rider.headers)

    assert response.status_code == 401


async def test_malformed_cursor_is_refused(client, rider):
    response = await client.get("/tracks?cursor=not-a-cursor", headers=rider.headers)

    assert response.json()["fields"] == {"cursor": "invalid"}


async def test_rebuild_expires_earlier_cursors(client, database, rider):
    replica = await download_catalog(client, rider)
    async with database.begin() as session:
        await rebuild_catalog(session)

    response = await client.get("/tracks", params={"cursor": replica.cursor}, headers=rider.headers)

    assert (response.status_code, response.json()["code"]) == (410, "cursor_expired")


async def test_rebuild_restores_missing_entries(client, database, rider, track):
    async with database.begin() as session:
        await session.execute(delete(CatalogEntry))

    async with database.begin() as session:
        await rebuild_catalog(session)

    assert list((await download_catalog(client, rider)).tracks) == [str(track.id)]


async def test_sync_during_concurrent_writes_misses_no_change(
    client, database, factory, rider, track_admin
):
    tracks = [await factory.create_track(admin=track_admin) for _ in range(40)]
    replica = await download_catalog(client, rider)

    async def rename_tracks(batch):
        for track in batch:
            body = build_track_body(name="Renamed")
            await client.put(f"/tracks/{track.id}", json=body, headers=track_admin.headers)

    writes = asyncio.gather(*(rename_tracks(tracks[index::4]) for index in range(4)))
    while not writes.done():
        await replica.sync_page(client, rider)
    await replica.sync_page(client, rider)

    assert [summary["name"] for summary in replica.tracks.values()] == ["Renamed"] * 40


TRACK_COUNT = 5
CHANGES = st.tuples(
    st.sets(st.integers(0, TRACK_COUNT - 1), min_size=1),
    st.fixed_dictionaries({"status": st.sampled_from(TrackStatus)})
    | st.fixed_dictionaries({"rating_count": st.integers(0, 2)}),
)


@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    database=None,
    # Each example deletes the rows of the previous one.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=st.lists(CHANGES | st.just("sync"), min_size=4, max_size=15))
async def test_any_sequence_of_changes_and_syncs_equals_a_full_download(
    database, factory, rider, steps
):
    async with database.begin() as session:
        await session.execute(delete(Track))
        await session.execute(delete(CatalogEntry))
    tracks = [await factory.create_track() for _ in range(TRACK_COUNT)]
    replica, full_download = CatalogReplica(), CatalogReplica()

    for step in steps:
        if step == "sync":
            await sync_small_page(database, rider, replica)
        else:
            indexes, columns = step
            await change_tracks(database, [tracks[index] for index in indexes], **columns)
    for target in (replica, full_download):
        while (await sync_small_page(database, rider, target))["hasMore"]:
            pass

    assert replica.tracks == full_download.tracks == await load_published_tracks(database)
