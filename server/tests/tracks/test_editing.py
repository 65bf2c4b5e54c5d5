import asyncio

import pytest

from tests.factories import build_track_body
from tests.support.requests import download_catalog


async def create_track(client, account, **fields):
    return await client.post("/tracks", json=build_track_body(**fields), headers=account.headers)


async def update_track(client, account, track, **fields):
    body = build_track_body(**fields)
    return await client.put(f"/tracks/{track.id}", json=body, headers=account.headers)


async def test_new_track_is_pending(client, rider):
    track = (await create_track(client, rider, status="published")).json()

    assert track["status"] == "pending"


async def test_creator_administers_the_new_track(client, rider):
    track = (await create_track(client, rider)).json()

    profile = (await client.get("/me", headers=rider.headers)).json()
    assert profile["administeredTrackIds"] == [track["id"]]


async def test_new_track_is_absent_from_the_catalog(client, rider):
    await create_track(client, rider)

    page = (await client.get("/tracks", headers=rider.headers)).json()

    assert (page["tracks"], page["removedIds"]) == ([], [])


async def test_retried_creation_stores_one_track_with_the_latest_fields(client, rider):
    track_id = (await create_track(client, rider)).json()["id"]

    response = await create_track(client, rider, id=track_id, name="Valle Verde")

    items = (await client.get("/me/tracks", headers=rider.headers)).json()
    assert response.status_code == 201
    assert [item["track"]["name"] for item in items] == ["Valle Verde"]


async def test_creation_cannot_reuse_the_id_of_another_track(client, rider, track):
    response = await create_track(client, rider, id=str(track.id))

    assert response.status_code == 409


@pytest.mark.parametrize("environment_overrides", [{"NEW_TRACK_RATE_LIMIT": "2/day"}])
async def test_new_tracks_are_rate_limited(client, rider):
    responses = [await create_track(client, rider) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]


@pytest.mark.parametrize("environment_overrides", [{"NEW_TRACK_RATE_LIMIT": "1/day"}])
async def test_retried_creation_is_exempt_from_the_rate_limit(client, rider):
    track_id = (await create_track(client, rider)).json()["id"]

    response = await create_track(client, rider, id=track_id)

    assert response.status_code == 201


async def test_update_stores_every_field(client, track, track_admin):
    fields = {
        "name": "Pinar Alto",
        "type": "enduro",
        "lat": 52.2,
        "lng": 21.0,
        "description": "Sand.\nTwo loops.",
        "priceText": "20 € a day",
        "hoursNote": "Guests on alternate Sundays",
        "services": ["showers", "bike_hire"],
        "photographer": "Ana",
        "phone": "+48 600 123 456",
        "email": "info@example.com",
        "website": "https://example.com/track",
    }

    await update_track(client, track_admin, track, **fields)

    detail = (await client.get(f"/tracks/{track.id}", headers=track_admin.headers)).json()
    assert {name: detail[name] for name in fields} == fields


async def test_time_zone_follows_the_position(client, track, track_admin):
    response = await update_track(client, track_admin, track, lat=34.05, lng=-118.24)

    assert response.json()["timeZone"] == "America/Los_Angeles"


async def test_update_replaces_the_hours_and_services(client, track, track_admin):
    hours = [{"weekday": 6, "opens": "09:00", "closes": "18:00"}]
    await update_track(client, track_admin, track, hours=hours, services=["bar", "fuel"])

    response = await update_track(client, track_admin, track, version=2, services=["fuel", "fuel"])

    assert (response.json()["hours"], response.json()["services"]) == ([], ["fuel"])


async def test_update_reaches_the_catalog(client, rider, track, track_admin):
    await update_track(client, track_admin, track, name="Pinar Alto")

    replica = await download_catalog(client, rider)

    assert replica.tracks[str(track.id)]["name"] == "Pinar Alto"


async def test_one_of_two_saves_from_the_same_version_conflicts(client, track, track_admin):
    saves = [update_track(client, track_admin, track, name=name) for name in ["First", "Second"]]

    accepted, refused = sorted(await asyncio.gather(*saves), key=lambda item: item.status_code)

    assert accepted.json()["version"] == 2
    assert (refused.status_code, refused.json()["code"]) == (409, "version_conflict")


async def test_rating_does_not_outdate_the_form(client, rider, track, track_admin):
    await client.put(f"/tracks/{track.id}/rating", json={"stars": 4}, headers=rider.headers)

    response = await update_track(client, track_admin, track)

    assert response.json()["ratingCount"] == 1


async def test_saving_a_rejected_track_submits_it_again(client, factory, rider):
    track = await factory.create_track(admin=rider, status="rejected", rejection_reason="No photo")

    detail = (await update_track(client, rider, track)).json()

    assert (detail["status"], detail["rejectionReason"]) == ("pending", None)


async def test_saving_an_archived_track_does_not_publish_it(client, factory, rider):
    track = await factory.create_track(admin=rider, status="archived")

    response = await update_track(client, rider, track)

    assert response.json()["status"] == "archived"


async def test_save_by_the_operator_confirms_the_details(client, track, track_admin):
    response = await update_track(client, track_admin, track)

    assert response.json()["detailsConfirmedAt"] is not None


async def test_save_by_a_moderator_does_not_confirm_the_details(client, track, platform_admin):
    response = await update_track(client, platform_admin, track)

    assert response.json()["detailsConfirmedAt"] is None


async def test_confirmation_does_not_outdate_the_form(client, track, track_admin):
    response = await client.post(f"/tracks/{track.id}/confirmation", headers=track_admin.headers)

    assert response.json()["detailsConfirmedAt"] is not None
    assert response.json()["version"] == 1
