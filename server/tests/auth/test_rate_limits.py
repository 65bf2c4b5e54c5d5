import pytest

from tests.factories import PASSWORD
from tests.support.environment import find_free_port
from tests.support.jobs import run_queued_jobs
from tests.support.requests import sign_in


@pytest.fixture
def environment_overrides():
    return {"AUTH_RATE_LIMIT": "2/hour"}


async def request_reset(client, email):
    return await client.post("/auth/forgot", json={"email": email})


async def test_sign_in_is_limited_per_email(client, rider, track_admin):
    for _ in range(2):
        await sign_in(client, rider.email, "not the password")

    response = await sign_in(client, rider.email, PASSWORD)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0
    assert (await sign_in(client, track_admin.email, PASSWORD)).status_code == 200


async def test_one_address_gets_ten_times_the_limit(client):
    responses = [await request_reset(client, f"rider{index}@example.com") for index in range(21)]

    assert [response.status_code for response in responses] == [202] * 20 + [429]


async def test_reset_request_over_the_email_limit_is_accepted_without_a_mail(
    client, resources, mailbox, rider
):
    responses = [await request_reset(client, rider.email) for _ in range(3)]

    await run_queued_jobs(resources)
    assert [response.status_code for response in responses] == [202] * 3
    assert len(mailbox) == 2


async def test_password_confirmation_is_limited(client, rider):
    body = {"currentPassword": "not the password", "newPassword": PASSWORD}

    responses = [
        await client.post("/me/password", json=body, headers=rider.headers) for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [422, 422, 429]


async def test_deletion_page_shares_the_sign_in_limit(client, rider):
    for _ in range(2):
        await sign_in(client, rider.email, "not the password")

    response = await client.post(
        "/delete-account", data={"email": rider.email, "password": PASSWORD}
    )

    assert response.status_code == 429
    assert "Too many attempts" in response.text


async def test_refresh_is_exempt(client, rider):
    body = {"refreshToken": rider.tokens.refresh_token}

    responses = [await client.post("/auth/refresh", json=body) for _ in range(21)]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    "environment_overrides",
    [{"AUTH_RATE_LIMIT": "1/hour", "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"}],
)
async def test_requests_pass_with_a_warning_without_redis(client, rider, caplog):
    responses = [await sign_in(client, rider.email, PASSWORD) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert "not enforced" in caplog.text
