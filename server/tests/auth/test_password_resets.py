import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from berm.auth.jobs import sweep_password_resets
from berm.auth.models import PasswordReset
from berm.auth.tokens import hash_token
from tests.factories import PASSWORD
from tests.support.environment import PUBLIC_URL
from tests.support.jobs import run_queued_jobs
from tests.support.requests import request_reset_token, sign_in

NEW_PASSWORD = "a new password"


@pytest.fixture
async def token(client, resources, mailbox, rider):
    return await request_reset_token(client, resources, mailbox, rider.email)


async def reset_password(client, token):
    return await client.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})


async def list_token_hashes(database):
    async with database.read() as session:
        return (await session.scalars(select(PasswordReset.token_hash))).all()


async def expire_tokens(database):
    async with database.begin() as session:
        await session.execute(
            update(PasswordReset).values(expires_at=func.now() - timedelta(seconds=1))
        )


async def test_answer_is_the_same_with_and_without_an_account(client, rider):
    known = await client.post("/auth/forgot", json={"email": rider.email})
    unknown = await client.post("/auth/forgot", json={"email": "nobody@example.com"})

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")
    )


async def test_unknown_email_gets_no_mail(client, resources, mailbox):
    await client.post("/auth/forgot", json={"email": "nobody@example.com"})

    await run_queued_jobs(resources)

    assert mailbox == []


async def test_unknown_email_is_not_kept(client, resources):
    await client.post("/auth/forgot", json={"email": "nobody@example.com"})

    await run_queued_jobs(resources)

    assert await list_token_hashes(resources.database) == []


async def test_mail_links_to_the_reset_page(mailbox, rider, token):
    [message] = mailbox

    assert message["To"] == rider.email
    assert f"{PUBLIC_URL}/reset-password?token={token}" in message.get_content()


async def test_token_is_stored_as_a_hash(database, token):
    assert await list_token_hashes(database) == [hash_token(token)]


async def test_reset_replaces_the_password(client, rider, token):
    await reset_password(client, token)

    assert (await sign_in(client, rider.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, rider.email, PASSWORD)).status_code == 401


async def test_reset_signs_out_every_device(client, rider, token):
    await reset_password(client, token)

    assert (await client.get("/me", headers=rider.headers)).status_code == 401


async def test_token_works_once(client, token):
    responses = await asyncio.gather(*(reset_password(client, token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 400, 400]


async def test_reset_revokes_the_other_links(client, resources, mailbox, rider, token):
    await reset_password(client, await request_reset_token(client, resources, mailbox, rider.email))

    response = await reset_password(client, token)

    assert response.json()["code"] == "invalid_reset_token"


async def test_expired_token_is_refused(client, database, token):
    await expire_tokens(database)

    response = await reset_password(client, token)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_reset_token")


async def test_sweep_deletes_an_expired_link(resources, token):
    await expire_tokens(resources.database)

    await sweep_password_resets({"resources": resources})

    assert await list_token_hashes(resources.database) == []


async def test_sweep_sends_a_request_that_redis_lost_once(resources, factory, mailbox, rider):
    await factory.insert_rows(PasswordReset(email=rider.email))

    for _ in range(2):
        await sweep_password_resets({"resources": resources})
        await run_queued_jobs(resources)

    assert [message["To"] for message in mailbox] == [rider.email]
