import uuid
from datetime import timedelta

import pytest

from berm.notices.inbox import MAX_FOLLOWED_COUNT
from berm.notices.schemas import MAX_SEQUENCE
from berm.pagination import PAGE_SIZE
from tests.support.notices import get_inbox, get_sent_notices, mark_read, send_notice


@pytest.fixture
async def followed_track(client, factory, rider):
    track = await factory.create_track(name="Pinar Alto")
    await client.put(f"/tracks/{track.id}/follow", headers=rider.headers)
    return track


def list_ids(notices):
    return [notice["id"] for notice in notices]


async def test_inbox_fills_when_notifications_are_off(client, factory, track_admin, track):
    account = await factory.create_account(notifications_enabled=False)
    await send_notice(client, track_admin, track, title="Watered today")

    inbox = await get_inbox(client, account)

    [notice] = inbox["items"]
    assert (notice["trackName"], notice["title"]) == ("Valle Rojo", "Watered today")
    assert (notice["isRead"], inbox["unreadCount"]) == (False, 1)


async def test_inbox_starts_when_the_account_was_created(client, rider, track, insert_notices):
    await insert_notices(track, age=timedelta(days=31))
    expected_ids = await insert_notices(track, age=timedelta(days=29))

    inbox = await get_inbox(client, rider)

    assert (list_ids(inbox["items"]), inbox["unreadCount"]) == (expected_ids, 1)


async def test_only_recent_notices_of_followed_tracks_come_first(
    client, rider, track, followed_track, insert_notices
):
    old_ids = await insert_notices(followed_track, age=timedelta(days=8))
    recent_ids = await insert_notices(followed_track, 2, age=timedelta(days=6))
    other_ids = await insert_notices(track)

    inbox = await get_inbox(client, rider)

    assert list_ids(inbox["followed"]) == recent_ids
    assert list_ids(inbox["items"]) == other_ids + old_ids


async def test_pages_hold_each_notice_once(client, rider, followed_track, insert_notices):
    expected_ids = await insert_notices(followed_track, MAX_FOLLOWED_COUNT + PAGE_SIZE + 1)

    first_page = await get_inbox(client, rider)
    last_page = await get_inbox(client, rider, cursor=first_page["nextCursor"])

    notices = first_page["followed"] + first_page["items"] + last_page["items"]
    assert list_ids(notices) == expected_ids
    assert (last_page["followed"], last_page["nextCursor"]) == ([], None)


async def test_category_filters_both_lists_but_not_the_unread_count(
    client, rider, track_admin, track, followed_track, insert_notices
):
    await insert_notices(followed_track)
    await insert_notices(track)
    closure = await send_notice(client, track_admin, track, category="closure")

    inbox = await get_inbox(client, rider, category="closure")

    assert (inbox["followed"], list_ids(inbox["items"])) == ([], [closure["id"]])
    assert inbox["unreadCount"] == 3


async def test_unread_count_stops_at_100(client, rider, track, insert_notices):
    await insert_notices(track, 105)

    inbox = await get_inbox(client, rider)

    assert inbox["unreadCount"] == 100


async def test_reading_marks_only_the_given_notices(client, rider, track, insert_notices):
    [_, older_id] = await insert_notices(track, 2)

    status = await mark_read(client, rider, noticeIds=[older_id, str(uuid.uuid4())])

    assert status["unreadCount"] == 1
    assert [item["isRead"] for item in (await get_inbox(client, rider))["items"]] == [False, True]


async def test_reading_leaves_other_inboxes_unread(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    await mark_read(client, rider, throughSequence=notice["sequence"])

    assert (await get_inbox(client, track_admin))["unreadCount"] == 1


async def test_mark_all_read_leaves_a_later_notice_unread(
    client, rider, track_admin, track, insert_notices
):
    await insert_notices(track, PAGE_SIZE + 5, age=timedelta(days=2))
    latest_sequence = (await get_inbox(client, rider))["latestSequence"]
    await send_notice(client, track_admin, track)

    status = await mark_read(client, rider, throughSequence=latest_sequence)

    assert status["unreadCount"] == 1


async def test_mark_all_read_cannot_cover_future_notices(client, rider, track_admin, track):
    await mark_read(client, rider, throughSequence=MAX_SEQUENCE)

    await send_notice(client, track_admin, track)

    assert (await get_inbox(client, rider))["unreadCount"] == 1


async def test_outdated_mark_all_read_keeps_notices_read(client, rider, track, insert_notices):
    await insert_notices(track, PAGE_SIZE + 5)
    await mark_read(client, rider, throughSequence=MAX_SEQUENCE)

    status = await mark_read(client, rider, throughSequence=1)

    assert status["unreadCount"] == 0


@pytest.mark.parametrize("body", [{}, {"noticeIds": [], "throughSequence": 1}])
async def test_read_request_needs_exactly_one_field(client, rider, body):
    response = await client.post("/notices/read", json=body, headers=rider.headers)

    assert response.status_code == 422


async def test_read_count_includes_each_reader_once(
    client, rider, platform_admin, track_admin, track
):
    notice = await send_notice(client, track_admin, track)

    await mark_read(client, rider, noticeIds=[notice["id"]])
    await mark_read(client, rider, noticeIds=[notice["id"]])
    await mark_read(client, platform_admin, throughSequence=notice["sequence"])

    assert (await get_sent_notices(client, track_admin, track))["items"][0]["readCount"] == 2


async def test_my_tracks_shows_the_read_count_of_the_last_notice(
    client, rider, track_admin, track, insert_notices
):
    [last_id, _] = await insert_notices(track, 2)
    await mark_read(client, rider, noticeIds=[last_id])

    [item] = (await client.get("/me/tracks", headers=track_admin.headers)).json()

    assert item["lastNoticeReadCount"] == 1
