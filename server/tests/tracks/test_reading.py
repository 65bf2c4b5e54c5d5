import uuid
from datetime import UTC, datetime, timedelta

import pytest

from berm.tracks.models import TrackClosure
from tests.support.environment import PUBLIC_URL

NOW = datetime.now(UTC)
TODAY = NOW.date()
MONTH = timedelta(days=30)


async def get_track(client, account, track):
    return await client.get(f"/tracks/{track.id}", headers=account.headers)


async def get_followed_ids(client, account):
    return (await client.get("/me", headers=account.headers)).json()["followedTrackIds"]


async def test_detail_has_the_share_url(client, rider, track):
    response = await get_track(client, rider, track)

    assert response.json()["shareUrl"] == f"{PUBLIC_URL}/t/{track.id}"


async def test_detail_says_whether_the_track_has_an_administrator(client, factory, rider, track):
    imported_track = await factory.create_track()

    responses = [await get_track(client, rider, item) for item in (track, imported_track)]

    assert [response.json()["hasAdministrator"] for response in responses] == [True, False]


@pytest.mark.parametrize("status", ["pending", "rejected", "archived"])
async def test_unpublished_track_is_visible_only_to_its_editors(
    client, factory, rider, track_admin, platform_admin, status
):
    track = await factory.create_track(admin=track_admin, status=status)

    responses = [
        await get_track(client, account, track) for account in (rider, track_admin, platform_admin)
    ]

    assert [response.status_code for response in responses] == [404, 200, 200]


@pytest.mark.parametrize(
    ("sent_at", "first_day", "last_day", "expected_count"),
    [
        pytest.param(NOW - timedelta(days=6), None, None, 1, id="undated and recent"),
        pytest.param(NOW - timedelta(days=8), None, None, 0, id="undated and old"),
        pytest.param(NOW - MONTH, TODAY - MONTH, None, 1, id="until further notice"),
        pytest.param(NOW - MONTH, TODAY, TODAY, 1, id="today"),
        pytest.param(NOW, TODAY - MONTH, TODAY - timedelta(days=5), 0, id="over"),
    ],
)
async def test_detail_lists_only_unexpired_closures(
    client, factory, rider, track, sent_at, first_day, last_day, expected_count
):
    days = {"sent_at": sent_at, "first_day": first_day, "last_day": last_day}
    await factory.insert_rows(
        TrackClosure(notice_id=uuid.uuid4(), track_id=track.id, title="Flooded", **days)
    )

    response = await get_track(client, rider, track)

    assert len(response.json()["closures"]) == expected_count


async def test_following_twice_stores_one_follow(client, rider, track):
    for _ in range(2):
        await client.put(f"/tracks/{track.id}/follow", headers=rider.headers)

    assert await get_followed_ids(client, rider) == [str(track.id)]


async def test_unfollowing_removes_only_the_callers_follow(client, rider, track, track_admin):
    for account in (rider, track_admin):
        await client.put(f"/tracks/{track.id}/follow", headers=account.headers)

    await client.delete(f"/tracks/{track.id}/follow", headers=rider.headers)

    assert await get_followed_ids(client, rider) == []
    assert await get_followed_ids(client, track_admin) == [str(track.id)]


async def test_rider_cannot_follow_a_pending_track(client, factory, rider):
    track = await factory.create_track(status="pending")

    response = await client.put(f"/tracks/{track.id}/follow", headers=rider.headers)

    assert response.status_code == 404
