from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.notices import get_inbox, post_notice, send_notice, withdraw_notice


def format_day(offset_days):
    if offset_days is None:
        return None
    return (
        datetime.now(ZoneInfo("Europe/Madrid")).date() + timedelta(days=offset_days)
    ).isoformat()


def build_closure_fields(first_offset, last_offset):
    days = {"firstDay": format_day(first_offset), "lastDay": format_day(last_offset)}
    return {"category": "closure", **days}


async def get_catalog_closures(client, account):
    [summary] = (await client.get("/tracks", headers=account.headers)).json()["tracks"]
    return summary["closures"]


async def end_closure(client, account, notice):
    return await client.post(f"/notices/{notice['id']}/closure-end", headers=account.headers)


@pytest.mark.parametrize("offsets", [(None, None), (0, None), (3, 3), (-1, 5)])
async def test_closure_reaches_the_catalog(client, rider, track_admin, track, offsets):
    fields = build_closure_fields(*offsets)

    notice = await send_notice(client, track_admin, track, **fields)

    [closure] = await get_catalog_closures(client, rider)
    assert (closure["noticeId"], closure["title"]) == (notice["id"], notice["title"])
    assert (closure["firstDay"], closure["lastDay"]) == (fields["firstDay"], fields["lastDay"])


@pytest.mark.parametrize(
    ("offsets", "expected_field"),
    [
        ((None, 3), "lastDay"),
        ((5, 3), "lastDay"),
        ((-5, -3), "lastDay"),
        ((0, 5000), "lastDay"),
        ((5000, None), "firstDay"),
    ],
)
async def test_invalid_days_name_their_field(client, track_admin, track, offsets, expected_field):
    response = await post_notice(client, track_admin, track, **build_closure_fields(*offsets))

    assert (response.status_code, response.json()["fields"]) == (422, {expected_field: "invalid"})


async def test_only_a_closure_has_days(client, track_admin, track):
    response = await post_notice(client, track_admin, track, firstDay=format_day(1))

    assert (response.status_code, response.json()["fields"]) == (422, {"firstDay": "invalid"})


async def test_ending_a_closure_removes_only_that_closure(client, rider, track_admin, track):
    ended_notice = await send_notice(client, track_admin, track, category="closure")
    other_notice = await send_notice(client, track_admin, track, category="closure")

    response = await end_closure(client, track_admin, ended_notice)

    assert response.json()["closureEndedAt"] is not None
    [closure] = await get_catalog_closures(client, rider)
    assert closure["noticeId"] == other_notice["id"]


async def test_closure_can_be_ended_at_the_limit(client, track_admin, track, insert_notices):
    await insert_notices(track, 2)
    notice = await send_notice(client, track_admin, track, category="closure")

    response = await end_closure(client, track_admin, notice)

    assert response.status_code == 200


async def test_other_categories_cannot_be_ended(client, track_admin, track):
    notice = await send_notice(client, track_admin, track)

    response = await end_closure(client, track_admin, notice)

    assert response.status_code == 409


async def test_withdrawing_a_closure_removes_it(client, rider, track_admin, track):
    notice = await send_notice(client, track_admin, track, category="closure")

    await withdraw_notice(client, track_admin, notice)

    assert await get_catalog_closures(client, rider) == []


async def test_withdrawn_notice_stays_in_the_inbox_as_read(client, rider, track_admin, track):
    await withdraw_notice(client, track_admin, await send_notice(client, track_admin, track))

    inbox = await get_inbox(client, rider)

    assert inbox["items"][0]["withdrawnAt"] is not None
    assert (inbox["items"][0]["isRead"], inbox["unreadCount"]) == (True, 0)


async def test_repeated_withdrawal_changes_nothing(client, track_admin, track):
    notice = await send_notice(client, track_admin, track)
    first_result = await withdraw_notice(client, track_admin, notice)

    second_result = await withdraw_notice(client, track_admin, notice)

    assert second_result == first_result
