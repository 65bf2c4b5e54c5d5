import pytest
from sqlalchemy import select

from berm.auth.models import SignIn
from tests.factories import PASSWORD
from tests.support.requests import sign_in

NEW_PASSWORD = "a new password"


async def update_profile(client, account, **changes):
    return await client.patch("/me", json=changes, headers=account.headers)


async def change_password(client, account, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/me/password", json=body, headers=account.headers)


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"displayName": "Marta"},
        {"phone": "+34 (600) 123-456"},
        {"phone": None},
        {"units": "mi"},
        {"notificationsEnabled": False},
    ],
)
async def test_update_changes_only_the_given_fields(client, factory, changes):
    account = await factory.create_account(phone="600 000 000")
    initial_profile = (await client.get("/me", headers=account.headers)).json()

    response = await update_profile(client, account, **changes)

    assert response.json() == initial_profile | changes


async def test_update_cannot_change_the_role_or_the_email(client, rider):
    response = await update_profile(client, rider, role="platform_admin", email="x@example.com")

    assert (response.json()["role"], response.json()["email"]) == ("rider", rider.email)


async def test_phone_with_letters_is_refused(client, rider):
    response = await update_profile(client, rider, phone="call me")

    assert response.json()["fields"] == {"phone": "invalid"}


async def test_profile_lists_administered_and_pending_tracks(client, factory, track, track_admin):
    pending_track = await factory.create_track(admin=track_admin, status="pending")
    await factory.create_track(status="pending")

    profile = (await client.get("/me", headers=track_admin.headers)).json()

    assert set(profile["administeredTrackIds"]) == {str(track.id), str(pending_track.id)}
    assert [item["id"] for item in profile["pendingTracks"]] == [str(pending_track.id)]


async def test_my_tracks_counts_followers(client, factory, rider, track, track_admin):
    await factory.create_track(name="Another operator's track")
    await client.put(f"/tracks/{track.id}/follow", headers=rider.headers)

    [item] = (await client.get("/me/tracks", headers=track_admin.headers)).json()

    assert item["track"]["id"] == str(track.id)
    assert (item["followerCount"], item["lastNoticeReadCount"]) == (1, None)


async def test_password_change_replaces_the_password(client, rider):
    await change_password(client, rider, PASSWORD)

    assert (await sign_in(client, rider.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, rider.email, PASSWORD)).status_code == 401


async def test_password_change_signs_out_only_the_other_devices(client, factory, rider):
    other_device = await factory.sign_in_device(rider)

    await change_password(client, rider, PASSWORD)

    assert (await client.get("/me", headers=rider.headers)).status_code == 200
    assert (await client.get("/me", headers=other_device.headers)).status_code == 401


async def test_wrong_current_password_is_a_field_error(client, rider):
    response = await change_password(client, rider, "not the password")

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "wrong_password"}


async def test_push_token_is_stored_per_device(client, database, factory, rider):
    await factory.sign_in_device(rider)

    await client.put("/me/push-token", json={"pushToken": "device-1"}, headers=rider.headers)

    async with database.read() as session:
        assert set(await session.scalars(select(SignIn.push_token))) == {"device-1", None}
