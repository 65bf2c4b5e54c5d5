from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from berm.auth.jobs import sweep_idle_sign_ins
from berm.auth.models import RefreshToken, SignIn
from berm.auth.tokens import ALGORITHM, hash_token, load_signing_key
from tests.factories import PASSWORD, build_bearer_headers
from tests.support.requests import sign_in


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_successor(client, refresh_token):
    return (await refresh_tokens(client, refresh_token)).json()["refreshToken"]


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_sign_in_ignores_the_case_of_the_email(client, rider):
    response = await sign_in(client, rider.email.upper(), PASSWORD)

    assert response.json()["user"]["id"] == str(rider.id)


async def test_unknown_email_and_wrong_password_get_the_same_answer(client, rider):
    unknown_email = await sign_in(client, "nobody@example.com", PASSWORD)
    wrong_password = await sign_in(client, rider.email, "not the password")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()
    assert unknown_email.json()["code"] == "invalid_credentials"


async def test_refresh_issues_a_working_access_token(client, rider):
    tokens = (await refresh_tokens(client, rider.tokens.refresh_token)).json()

    response = await client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))
    assert response.status_code == 200
    assert tokens["refreshToken"] != rider.tokens.refresh_token


async def test_refresh_keeps_the_poll_token(client, rider):
    response = await refresh_tokens(client, rider.tokens.refresh_token)

    assert response.json()["pollToken"] == rider.tokens.poll_token


async def test_lost_refresh_response_does_not_sign_the_rider_out(client, rider):
    await refresh_tokens(client, rider.tokens.refresh_token)

    successor = await get_successor(client, rider.tokens.refresh_token)

    assert (await refresh_tokens(client, successor)).status_code == 200


async def test_delayed_duplicate_refresh_does_not_revoke_the_successor(client, rider):
    successor = await get_successor(client, rider.tokens.refresh_token)

    await refresh_tokens(client, rider.tokens.refresh_token)

    assert (await refresh_tokens(client, successor)).status_code == 200


async def test_refresh_token_is_revoked_once_its_successor_is_used(client, rider):
    await refresh_tokens(client, await get_successor(client, rider.tokens.refresh_token))

    response = await refresh_tokens(client, rider.tokens.refresh_token)

    assert response.status_code == 401


async def test_refresh_token_is_stored_as_a_hash(database, rider):
    async with database.read() as session:
        stored_values = (await session.scalars(select(RefreshToken.token_hash))).all()

    assert stored_values == [hash_token(rider.tokens.refresh_token)]


async def test_sign_out_revokes_the_tokens_of_that_device_only(client, factory, rider):
    other_device = await factory.sign_in_device(rider)

    await client.post("/auth/logout", json={"refreshToken": rider.tokens.refresh_token})

    assert (await client.get("/me", headers=rider.headers)).status_code == 401
    assert (await refresh_tokens(client, rider.tokens.refresh_token)).status_code == 401
    assert (await client.get("/me", headers=other_device.headers)).status_code == 200


async def test_expired_access_token_is_refused(client, settings, rider):
    claims = decode_claims(rider.tokens.access_token)
    claims["exp"] -= 16 * 60
    token = jwt.encode(claims, load_signing_key(settings), ALGORITHM)

    response = await client.get("/me", headers=build_bearer_headers(token))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_access_token_signed_with_another_secret_is_refused(client, rider):
    key = jwt.Key.load("another-secret-of-more-than-32-characters", ALGORITHM)
    token = jwt.encode(decode_claims(rider.tokens.access_token), key, ALGORITHM)

    response = await client.get("/me", headers=build_bearer_headers(token))

    assert response.status_code == 401


@pytest.mark.parametrize(("idle_day_count", "expected_status"), [(364, 200), (366, 401)])
async def test_sign_in_ends_after_a_year_without_a_refresh(
    client, resources, rider, idle_day_count, expected_status
):
    refreshed_at = datetime.now(UTC) - timedelta(days=idle_day_count)
    async with resources.database.begin() as session:
        await session.execute(update(SignIn).values(refreshed_at=refreshed_at))

    await sweep_idle_sign_ins({"resources": resources})

    response = await refresh_tokens(client, rider.tokens.refresh_token)
    assert response.status_code == expected_status
