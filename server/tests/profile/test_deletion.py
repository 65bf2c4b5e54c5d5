import pytest
from sqlalchemy import select

from berm.mail.models import QueuedMail
from berm.mail.service import queue_mail
from berm.media.storage import get_media_path
from berm.tracks.models import Track, TrackAdmin
from tests.factories import PASSWORD
from tests.support.requests import download_catalog, sign_in


async def delete_account(client, account, password=PASSWORD):
    return await client.request(
        "DELETE", "/me", json={"password": password}, headers=account.headers
    )


async def find_track(database, track_id):
    async with database.read() as session:
        return await session.get(Track, track_id)


async def test_wrong_password_keeps_the_account(client, rider):
    response = await delete_account(client, rider, "not the password")

    assert response.json()["fields"] == {"password": "wrong_password"}
    assert (await client.get("/me", headers=rider.headers)).status_code == 200


async def test_deletion_signs_out_every_device(client, factory, rider):
    other_device = await factory.sign_in_device(rider)

    response = await delete_account(client, rider)

    assert response.status_code == 204
    assert (await client.get("/me", headers=other_device.headers)).status_code == 401
    assert (await sign_in(client, rider.email, PASSWORD)).status_code == 401


async def test_deletion_removes_follows(client, rider, track, track_admin):
    await client.put(f"/tracks/{track.id}/follow", headers=rider.headers)

    await delete_account(client, rider)

    [item] = (await client.get("/me/tracks", headers=track_admin.headers)).json()
    assert item["followerCount"] == 0


async def test_deletion_recomputes_the_rating_in_the_catalog(client, factory, rider, track):
    other_rider = await factory.create_account()
    for account, stars in [(rider, 1), (other_rider, 5)]:
        await client.put(
            f"/tracks/{track.id}/rating", json={"stars": stars}, headers=account.headers
        )

    await delete_account(client, rider)

    summary = (await download_catalog(client, other_rider)).tracks[str(track.id)]
    assert (summary["ratingAvg"], summary["ratingCount"]) == (5, 1)


async def test_published_track_is_flagged_when_its_last_administrator_leaves(
    client, database, track, track_admin
):
    await delete_account(client, track_admin)

    stored_track = await find_track(database, track.id)
    assert stored_track.status == "published"
    assert stored_track.orphaned_at is not None


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_unpublished_track_is_deleted_with_its_last_administrator(
    client, database, factory, rider, status
):
    track = await factory.create_track(admin=rider, status=status)

    await delete_account(client, rider)

    assert await find_track(database, track.id) is None


@pytest.mark.parametrize("status", ["pending", "published"])
async def test_track_with_another_administrator_is_unchanged(
    client, database, factory, rider, track_admin, status
):
    track = await factory.create_track(admin=rider, status=status)
    await factory.insert_rows(TrackAdmin(track_id=track.id, user_id=track_admin.id))

    await delete_account(client, rider)

    assert (await find_track(database, track.id)).orphaned_at is None


async def test_media_of_a_deleted_track_is_deleted(client, factory, settings, rider):
    track = await factory.create_track(admin=rider, status="pending", photo_key=f"{'a' * 32}.jpg")
    photo_path = get_media_path(settings.media_directory, track.photo_key)
    photo_path.parent.mkdir()
    photo_path.touch()

    await delete_account(client, rider)

    assert not photo_path.exists()


async def test_deletion_removes_the_undelivered_mail_of_the_account(
    client, database, rider, track_admin
):
    async with database.begin() as session:
        for account in (rider, track_admin):
            queue_mail(session, recipient=account.email, subject="Your claim", body="Hello Alex")

    await delete_account(client, rider)

    async with database.read() as session:
        assert (await session.scalars(select(QueuedMail.recipient))).all() == [track_admin.email]
