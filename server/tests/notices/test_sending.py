import asyncio
import uuid
from datetime import datetime, timedelta

import pytest

from berm.notices.jobs import sweep_notices
from tests.factories import PASSWORD
from tests.support.jobs import run_queued_jobs
from tests.support.notices import (
    get_inbox,
    get_sent_notices,
    post_notice,
    send_notice,
    withdraw_notice,
)


async def test_fourth_notice_in_24_hours_is_refused(client, track_admin, track, insert_notices):
    await insert_notices(track, 3, age=timedelta(hours=23))

    response = await post_notice(client, track_admin, track)

    assert (response.status_code, response.json()["code"]) == (429, "notice_limit_reached")
    assert response.json()["message"] == "Daily notice limit reached"
    assert int(response.headers["Retry-After"]) > 0


async def test_notices_older_than_24_hours_do_not_count(client, track_admin, track, insert_notices):
    await insert_notices(track, 3, age=timedelta(hours=25))

    await send_notice(client, track_admin, track)

    quota = (await get_sent_notices(client, track_admin, track))["quota"]
    assert quota == {"limit": 3, "remaining": 2, "nextAvailableAt": None}


async def test_next_notice_is_available_24_hours_after_the_oldest(
    client, track_admin, track, insert_notices
):
    await insert_notices(track, 3)

    page = await get_sent_notices(client, track_admin, track)

    expected_time = datetime.fromisoformat(page["items"][-1]["sentAt"]) + timedelta(hours=24)
    assert datetime.fromisoformat(page["quota"]["nextAvailableAt"]) == expected_time


async def test_ten_concurrent_notices_admit_exactly_three(
    client, track_admin, platform_admin, track
):
    senders = [track_admin, platform_admin] * 5

    responses = await asyncio.gather(*(post_notice(client, sender, track) for sender in senders))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [429] * 7


async def test_withdrawal_neither_uses_nor_restores_quota(client, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    await withdraw_notice(client, track_admin, notice)

    assert (await get_sent_notices(client, track_admin, track))["quota"]["remaining"] == 2


async def test_replay_returns_the_first_result_at_the_limit(
    client, track_admin, track, insert_notices
):
    await insert_notices(track, 2)
    notice = await send_notice(client, track_admin, track)

    replay = await send_notice(client, track_admin, track, id=notice["id"], title="Changed")

    assert replay == notice


async def test_concurrent_replays_send_once(client, rider, track_admin, track):
    notice_id = str(uuid.uuid4())

    await asyncio.gather(*(send_notice(client, track_admin, track, id=notice_id) for _ in range(5)))

    assert [item["id"] for item in (await get_inbox(client, rider))["items"]] == [notice_id]


async def test_identifier_of_another_sender_is_refused(client, track_admin, platform_admin, track):
    notice = await send_notice(client, track_admin, track)

    response = await post_notice(client, platform_admin, track, id=notice["id"])

    assert response.status_code == 409


async def test_pending_track_cannot_send(client, factory, track_admin):
    track = await factory.create_track(admin=track_admin, status="pending")

    response = await post_notice(client, track_admin, track)

    assert (response.status_code, response.json()["code"]) == (409, "track_not_published")


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"title": " "}, {"title": "too_short"}),
        ({"title": "x" * 61}, {"title": "too_long"}),
        ({"body": "x" * 501}, {"body": "too_long"}),
        ({"category": "weather"}, {"category": "invalid"}),
    ],
)
async def test_invalid_notice_names_its_field(client, track_admin, track, fields, expected_fields):
    response = await post_notice(client, track_admin, track, **fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_fan_out_counts_the_earlier_accounts_with_notifications_on(
    client, factory, resources, rider, track_admin, track
):
    await factory.create_account(notifications_enabled=False)
    await send_notice(client, track_admin, track)
    await factory.create_account()

    await run_queued_jobs(resources)

    [notice] = (await get_sent_notices(client, track_admin, track))["items"]
    assert notice["recipientCount"] == len([rider, track_admin])


async def test_sweep_queues_a_fan_out_that_redis_lost(client, resources, track_admin, track):
    await send_notice(client, track_admin, track)
    await resources.redis.delete(
        *await resources.redis.keys(f"*{resources.settings.redis_key_prefix}*")
    )

    await sweep_notices({"resources": resources})
    await run_queued_jobs(resources)

    [notice] = (await get_sent_notices(client, track_admin, track))["items"]
    assert notice["recipientCount"] == 1


async def test_notice_outlives_its_sender(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    await client.request("DELETE", "/me", json={"password": PASSWORD}, headers=track_admin.headers)

    assert [item["id"] for item in (await get_inbox(client, rider))["items"]] == [notice["id"]]


async def test_rider_sees_the_notices_of_one_track_newest_first(
    client, factory, rider, track, insert_notices
):
    expected_ids = await insert_notices(track, 2, age=timedelta(days=90))
    await insert_notices(await factory.create_track())

    page = (await client.get(f"/tracks/{track.id}/notices", headers=rider.headers)).json()

    assert [item["id"] for item in page["items"]] == expected_ids
