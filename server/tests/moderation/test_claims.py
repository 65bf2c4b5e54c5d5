import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.notices import post_notice


async def post_claim(client, account, track, message="I have run it since 2019."):
    body = {"message": message, "contact": "+34 600 000 000"}
    return await client.post(f"/tracks/{track.id}/claims", json=body, headers=account.headers)


async def list_claims(moderation):
    return (await moderation.get("/claims")).json()["items"]


@pytest.fixture
async def claim(client, moderation, rider, unclaimed_track):
    await post_claim(client, rider, unclaimed_track)
    [claim] = await list_claims(moderation)
    return claim


async def test_claim_carries_the_track_and_the_contact_details(rider, claim):
    assert (claim["track"]["name"], claim["claimant"]["email"]) == ("La Cantera", rider.email)
    assert (claim["message"], claim["contact"]) == ("I have run it since 2019.", "+34 600 000 000")


async def test_only_the_claimant_sees_the_waiting_claim(client, rider, track_admin, claim):
    own_claims = (await client.get("/me/claims", headers=rider.headers)).json()
    other_claims = (await client.get("/me/claims", headers=track_admin.headers)).json()

    assert [item["trackId"] for item in own_claims] == [claim["track"]["id"]]
    assert other_claims == []


async def test_second_claim_replaces_the_first(client, moderation, rider, unclaimed_track, claim):
    await post_claim(client, rider, unclaimed_track, "Call after six.")

    assert [item["message"] for item in await list_claims(moderation)] == ["Call after six."]


async def test_track_with_an_administrator_cannot_be_claimed(client, rider, track):
    response = await post_claim(client, rider, track)

    assert (response.status_code, response.json()["code"]) == (409, "track_has_administrator")


@pytest.mark.parametrize("environment_overrides", [{"CLAIM_RATE_LIMIT": "1/day"}])
async def test_claims_are_rate_limited(client, factory, rider, claim):
    response = await post_claim(client, rider, await factory.create_track())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


@pytest.mark.parametrize(("decision", "expected_status"), [("approval", 201), ("rejection", 403)])
async def test_only_approval_lets_the_claimant_send(
    client, moderation, rider, unclaimed_track, claim, decision, expected_status
):
    await moderation.post(f"/claims/{claim['id']}/{decision}")

    assert (await post_notice(client, rider, unclaimed_track)).status_code == expected_status
    assert await list_claims(moderation) == []


@pytest.mark.parametrize(
    ("decision", "expected_text"), [("approval", "was approved"), ("rejection", "wasn't approved")]
)
async def test_decision_is_mailed_to_the_claimant(
    moderation, resources, mailbox, rider, claim, decision, expected_text
):
    await moderation.post(f"/claims/{claim['id']}/{decision}")

    await run_queued_jobs(resources)

    [message] = mailbox
    assert message["To"] == rider.email
    assert expected_text in message.get_content()


async def test_decided_claim_is_not_found(moderation, claim):
    await moderation.post(f"/claims/{claim['id']}/rejection")

    response = await moderation.post(f"/claims/{claim['id']}/approval")

    assert response.status_code == 404


async def test_competing_claim_shows_the_new_administrator(
    client, moderation, rider, track_admin, unclaimed_track, claim
):
    await post_claim(client, track_admin, unclaimed_track)

    await moderation.post(f"/claims/{claim['id']}/approval")

    [competing_claim] = await list_claims(moderation)
    assert [user["email"] for user in competing_claim["track"]["administrators"]] == [rider.email]
