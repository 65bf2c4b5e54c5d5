import pytest

from tests.support.ratings import create_rating, get_catalog_rating, set_rating_hidden


async def report_track(client, account, track, reason="wrong_position", message=None):
    body = {"reason": reason, "message": message}
    return await client.post(f"/tracks/{track.id}/reports", json=body, headers=account.headers)


async def report_rating(client, account, rating):
    return await client.post(f"/ratings/{rating['id']}/reports", json={}, headers=account.headers)


async def list_reports(moderation):
    return (await moderation.get("/reports")).json()["items"]


@pytest.fixture
async def rating(client, factory, track):
    author = await factory.create_account(display_name="Dani R.")
    return await create_rating(client, author, track, stars=1, comment="Buy cheap tyres here")


async def test_track_report_carries_its_reason_and_reporter(client, moderation, rider, track):
    await report_track(client, rider, track, "closed_for_good", "It is a solar farm now.")

    [report] = await list_reports(moderation)

    assert (report["track"]["name"], report["reporter"]["email"]) == ("Valle Rojo", rider.email)
    assert (report["reason"], report["rating"]) == ("closed_for_good", None)
    assert report["message"] == "It is a solar farm now."


async def test_rating_report_carries_the_rating(client, moderation, rider, rating):
    await report_rating(client, rider, rating)

    [report] = await list_reports(moderation)

    assert (report["reason"], report["rating"]) == (None, rating)


async def test_repeated_reports_wait_once(client, moderation, rider, track, rating):
    for _ in range(2):
        await report_track(client, rider, track)
        await report_rating(client, rider, rating)

    counts = (await moderation.get("/counts")).json()

    assert (counts["reportCount"], counts["totalCount"]) == (2, 2)


@pytest.mark.parametrize("environment_overrides", [{"REPORT_RATE_LIMIT": "1/day"}])
async def test_track_and_rating_reports_share_a_rate_limit(client, rider, track, rating):
    await report_track(client, rider, track)

    response = await report_rating(client, rider, rating)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_pending_track_cannot_be_reported(client, rider, pending_track):
    response = await report_track(client, rider, pending_track)

    assert response.status_code == 404


async def test_resolution_removes_only_that_report(client, moderation, rider, track, rating):
    await report_track(client, rider, track)
    await report_rating(client, rider, rating)
    [older_report, newer_report] = await list_reports(moderation)

    await moderation.post(f"/reports/{older_report['id']}/resolution")

    assert await list_reports(moderation) == [newer_report]


async def test_archival_resolves_only_closed_for_good_reports(client, moderation, rider, track):
    await report_track(client, rider, track, "closed_for_good")
    await report_track(client, rider, track, "wrong_details")

    await moderation.post(f"/tracks/{track.id}/archival")

    assert [report["reason"] for report in await list_reports(moderation)] == ["wrong_details"]


async def test_hiding_a_rating_resolves_its_reports(
    client, moderation, rider, platform_admin, rating
):
    await report_rating(client, rider, rating)

    await set_rating_hidden(client, platform_admin, rating)

    assert await list_reports(moderation) == []


async def test_moderators_list_includes_hidden_ratings(
    client, moderation, platform_admin, track, rating
):
    await set_rating_hidden(client, platform_admin, rating)

    page = (await moderation.get(f"/tracks/{track.id}/ratings")).json()

    assert page["items"] == [{**rating, "hidden": True}]


async def test_unhidden_rating_counts_again(client, platform_admin, track, rating):
    await set_rating_hidden(client, platform_admin, rating)

    await set_rating_hidden(client, platform_admin, rating, hidden=False)

    assert await get_catalog_rating(client, platform_admin, track) == (1, 1)
