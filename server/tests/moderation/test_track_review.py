import pytest

from berm.pagination import PAGE_SIZE
from tests.factories import build_track_body
from tests.support.jobs import run_queued_jobs


async def sync_catalog(client, account, **parameters):
    return (await client.get("/tracks", params=parameters, headers=account.headers)).json()


async def reject_track(moderation, track, reason="The pin is in a lake."):
    return await moderation.post(f"/tracks/{track.id}/rejection", json={"reason": reason})


async def search_names(moderation, **parameters):
    page = (await moderation.get("/tracks", params=parameters)).json()
    return [item["name"] for item in page["items"]]


async def test_pending_list_names_the_administrators(moderation, track_admin, track, pending_track):
    [item] = (await moderation.get("/pending-tracks")).json()["items"]

    assert item["name"] == "Pinar Alto"
    assert [user["email"] for user in item["administrators"]] == [track_admin.email]


async def test_approval_adds_the_track_to_the_catalog(client, moderation, rider, pending_track):
    response = await moderation.post(f"/tracks/{pending_track.id}/approval")

    assert response.json()["status"] == "published"
    assert [item["name"] for item in (await sync_catalog(client, rider))["tracks"]] == [
        "Pinar Alto"
    ]


async def test_rejection_is_mailed_once_with_its_reason(
    moderation, resources, mailbox, track_admin, pending_track
):
    await reject_track(moderation, pending_track, "Add {opening} <hours>.")
    await reject_track(moderation, pending_track, "Add {opening} <hours>.")

    await run_queued_jobs(resources)

    [message] = mailbox
    assert (message["To"], message["Subject"]) == (track_admin.email, "Pinar Alto wasn't approved")
    assert "Add {opening} <hours>." in message.get_content()


async def test_administrator_sees_the_rejection_reason(
    client, moderation, track_admin, pending_track
):
    await reject_track(moderation, pending_track, "The pin is in a lake.")

    detail = (await client.get(f"/tracks/{pending_track.id}", headers=track_admin.headers)).json()

    assert (detail["status"], detail["rejectionReason"]) == ("rejected", "The pin is in a lake.")


async def test_rejection_needs_a_reason(moderation, pending_track):
    response = await reject_track(moderation, pending_track, " ")

    assert (response.status_code, response.json()["fields"]) == (422, {"reason": "too_short"})


async def test_resubmitted_track_returns_to_the_pending_list(
    client, moderation, track_admin, pending_track
):
    await reject_track(moderation, pending_track)

    path = f"/tracks/{pending_track.id}"
    await client.put(path, json=build_track_body(), headers=track_admin.headers)

    assert (await moderation.get("/counts")).json()["pendingTrackCount"] == 1


async def test_archival_removes_the_track_from_phones(client, moderation, rider, track):
    cursor = (await sync_catalog(client, rider))["cursor"]

    await moderation.post(f"/tracks/{track.id}/archival")

    assert (await sync_catalog(client, rider, cursor=cursor))["removedIds"] == [str(track.id)]


async def test_restoration_returns_the_track_to_phones(client, moderation, rider, track):
    await moderation.post(f"/tracks/{track.id}/archival")
    cursor = (await sync_catalog(client, rider))["cursor"]

    await moderation.post(f"/tracks/{track.id}/restoration")

    [summary] = (await sync_catalog(client, rider, cursor=cursor))["tracks"]
    assert summary["id"] == str(track.id)


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("rejected", "approval"),
        ("archived", "approval"),
        ("published", "rejection"),
        ("pending", "archival"),
        ("pending", "restoration"),
    ],
)
async def test_decision_on_the_wrong_status_is_refused(moderation, factory, status, action):
    track = await factory.create_track(status=status)

    response = await moderation.post(f"/tracks/{track.id}/{action}", json={"reason": "Duplicate"})

    assert (response.status_code, response.json()["code"]) == (409, "track_status_conflict")


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("glazewo", "Tor Głażewo"),
        ("schwiesow gross", "MSC Groß Schwiesow"),
        ("rocco\N{RIGHT SINGLE QUOTATION MARK}s", "Rocco's Ranch"),
        ("roccos", "Rocco's Ranch"),
        ("pont d ouilly", "Motocross de Pont-d'Ouilly"),
        ("100%", "100% Enduro"),
        ("colmenar", "Pinar Alto"),
    ],
)
async def test_search_ignores_case_accents_and_punctuation(moderation, factory, track, query, name):
    await factory.create_track(name=name, locality="Colmenar Viejo", status="archived")

    assert await search_names(moderation, q=query) == [name]


async def test_search_filters_by_status(moderation, track, pending_track):
    assert await search_names(moderation, status="pending") == ["Pinar Alto"]


async def test_search_is_paged_by_name(moderation, factory):
    names = [f"{index:02} " + "🏍" * 77 for index in range(PAGE_SIZE + 1)]
    for name in reversed(names):
        await factory.create_track(name=name)
    cursor = (await moderation.get("/tracks")).json()["nextCursor"]

    assert await search_names(moderation, cursor=cursor) == names[PAGE_SIZE:]
