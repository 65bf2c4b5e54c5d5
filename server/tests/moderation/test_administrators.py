from tests.factories import PASSWORD
from tests.support.notices import post_notice
from tests.support.ratings import get_catalog_rating, put_rating


async def assign_administrator(moderation, track, email):
    return await moderation.post(f"/tracks/{track.id}/administrators", json={"email": email})


async def remove_administrator(moderation, track, account):
    return await moderation.delete(f"/tracks/{track.id}/administrators/{account.id}")


async def list_orphaned_ids(moderation):
    return [item["id"] for item in (await moderation.get("/orphaned-tracks")).json()["items"]]


async def test_assignment_ignores_the_case_of_the_email(moderation, rider, track_admin, track):
    response = await assign_administrator(moderation, track, rider.email.upper())

    emails = [user["email"] for user in response.json()["administrators"]]
    assert emails == [track_admin.email, rider.email]


async def test_unknown_email_is_a_field_error(moderation, track):
    response = await assign_administrator(moderation, track, "nobody@example.com")

    assert (response.status_code, response.json()["fields"]) == (422, {"email": "unknown_user"})


async def test_assignment_removes_the_new_administrators_rating(client, moderation, rider, track):
    await put_rating(client, rider, track, 5)

    await assign_administrator(moderation, track, rider.email)

    assert await get_catalog_rating(client, rider, track) == (0, 0)


async def test_removed_administrator_cannot_send(client, moderation, track_admin, track):
    await remove_administrator(moderation, track, track_admin)

    response = await post_notice(client, track_admin, track)

    assert response.status_code == 403


async def test_removing_the_last_administrator_flags_the_track(
    moderation, track_admin, track, unclaimed_track
):
    await remove_administrator(moderation, track, track_admin)

    assert await list_orphaned_ids(moderation) == [str(track.id)]


async def test_removing_one_of_two_administrators_flags_nothing(
    moderation, rider, track_admin, track
):
    await assign_administrator(moderation, track, rider.email)

    await remove_administrator(moderation, track, track_admin)

    assert await list_orphaned_ids(moderation) == []


async def test_account_deletion_flags_the_track(client, moderation, track_admin, track):
    await client.request("DELETE", "/me", json={"password": PASSWORD}, headers=track_admin.headers)

    counts = (await moderation.get("/counts")).json()

    assert (counts["orphanedTrackCount"], counts["totalCount"]) == (1, 1)


async def test_assignment_clears_the_flag(moderation, rider, track_admin, track):
    await remove_administrator(moderation, track, track_admin)

    await assign_administrator(moderation, track, rider.email)

    assert await list_orphaned_ids(moderation) == []


async def test_flag_can_be_dismissed(moderation, track_admin, track):
    await remove_administrator(moderation, track, track_admin)

    await moderation.delete(f"/tracks/{track.id}/orphan-flag")

    assert await list_orphaned_ids(moderation) == []
