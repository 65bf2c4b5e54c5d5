from datetime import timedelta

from berm.notices.updates import UPDATES_PAGE_SIZE
from tests.factories import build_bearer_headers
from tests.support.notices import get_updates, mark_read, send_notice, withdraw_notice


async def test_first_request_returns_only_the_position(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    updates = await get_updates(client, rider)

    assert updates == {"frames": [], "after": notice["sequence"], "hasMore": False}


async def test_poll_token_reads_the_notices_after_the_position(client, rider, track_admin, track):
    earlier_notice = await send_notice(client, track_admin, track)
    notice = await send_notice(client, track_admin, track)

    response = await client.get(
        "/notices/updates",
        params={"after": earlier_notice["sequence"]},
        headers=build_bearer_headers(rider.tokens.poll_token),
    )

    [frame] = response.json()["frames"]
    assert (frame["notice"]["id"], frame["shouldAlert"]) == (notice["id"], True)
    assert response.json()["after"] == notice["sequence"]


async def test_position_is_unchanged_without_changes(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    updates = await get_updates(client, rider, after=notice["sequence"])

    assert (updates["frames"], updates["after"]) == ([], notice["sequence"])


async def test_withdrawal_is_a_silent_change(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track)
    await withdraw_notice(client, track_admin, notice)

    [frame] = (await get_updates(client, rider, after=notice["sequence"]))["frames"]

    assert frame["notice"]["withdrawnAt"] is not None
    assert not frame["shouldAlert"]


async def test_notice_that_was_read_does_not_alert(client, rider, track, insert_notices):
    await mark_read(client, rider, noticeIds=await insert_notices(track))

    [frame] = (await get_updates(client, rider, after=0))["frames"]

    assert not frame["shouldAlert"]


async def test_notice_does_not_alert_when_notifications_are_off(
    client, rider, track, insert_notices
):
    await insert_notices(track)
    await client.patch("/me", json={"notificationsEnabled": False}, headers=rider.headers)

    [frame] = (await get_updates(client, rider, after=0))["frames"]

    assert not frame["shouldAlert"]


async def test_notice_alerts_its_sender(client, track_admin, track):
    await send_notice(client, track_admin, track)

    [frame] = (await get_updates(client, track_admin, after=0))["frames"]

    assert frame["shouldAlert"]


async def test_catch_up_pages_through_the_last_seven_days(client, rider, track, insert_notices):
    await insert_notices(track, age=timedelta(days=8))
    expected_ids = await insert_notices(track, UPDATES_PAGE_SIZE + 1)

    first_page = await get_updates(client, rider, after=0)
    last_page = await get_updates(client, rider, after=first_page["after"])

    frames = first_page["frames"] + last_page["frames"]
    assert [frame["notice"]["id"] for frame in reversed(frames)] == expected_ids
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


async def test_notice_of_an_archived_track_does_not_alert(
    client, rider, track_admin, platform_admin, track
):
    await send_notice(client, track_admin, track)
    await client.post(f"/moderation/tracks/{track.id}/archival", headers=platform_admin.headers)

    [frame] = (await get_updates(client, rider, after=0))["frames"]

    assert frame["shouldAlert"] is False
