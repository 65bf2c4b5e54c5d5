import asyncio

import pytest

from berm.auth.models import User
from tests.factories import PASSWORD, build_bearer_headers

REGISTRATION = {
    "displayName": "Marta",
    "email": "marta@example.com",
    "password": PASSWORD,
    "acceptedTerms": True,
}


async def test_registration_signs_the_rider_in(client):
    response = await client.post("/auth/register", json=REGISTRATION)

    headers = build_bearer_headers(response.json()["accessToken"])
    profile = (await client.get("/me", headers=headers)).json()
    assert response.status_code == 201
    assert profile == response.json()["user"]
    assert (profile["displayName"], profile["role"]) == ("Marta", "rider")


async def test_password_is_stored_as_an_argon2_hash(client, database):
    response = await client.post("/auth/register", json=REGISTRATION)

    async with database.read() as session:
        user = await session.get(User, response.json()["user"]["id"])
    assert user.password_hash.startswith("$argon2id$")


async def test_registration_ignores_a_requested_role(client):
    response = await client.post("/auth/register", json=REGISTRATION | {"role": "platform_admin"})

    assert response.json()["user"]["role"] == "rider"


async def test_email_is_taken_regardless_of_case_and_padding(client, factory):
    await factory.create_account(email="marta@example.com")

    response = await client.post(
        "/auth/register", json=REGISTRATION | {"email": " Marta@Example.COM "}
    )

    assert response.status_code == 409
    assert response.json()["fields"] == {"email": "email_taken"}


async def test_concurrent_registrations_create_one_account(client):
    requests = [client.post("/auth/register", json=REGISTRATION) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", " M ", "too_short"),
        ("displayName", "M" * 41, "too_long"),
        ("email", "marta", "invalid"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 129, "too_long"),
        ("acceptedTerms", False, "invalid"),
    ],
)
async def test_invalid_field_is_named_in_the_error(client, field, value, expected_code):
    response = await client.post("/auth/register", json=REGISTRATION | {field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


async def test_validation_error_does_not_echo_the_password(client):
    response = await client.post("/auth/register", json={"password": "secret1"})

    assert response.json()["fields"]["email"] == "required"
    assert "secret1" not in response.text


async def test_password_is_not_trimmed(client):
    await client.post("/auth/register", json=REGISTRATION | {"password": f" {PASSWORD} "})

    response = await client.post("/auth/login", json=REGISTRATION)

    assert response.status_code == 401
