"""What riders do during a fault, and what they wait for afterwards."""

from tests.support.notices import get_sent_notices
from tests.support.processes import wait_until
from tests.support.requests import extract_reset_token


async def request_reset(client, account):
    (await client.post("/auth/forgot", json={"email": account.email})).raise_for_status()


async def wait_for_mail(smtp_listener):
    async def get_messages():
        return smtp_listener.messages

    return (await wait_until(get_messages))[0]


async def use_reset_mail(client, message):
    """Set a new password with the token in `message`, and return the response."""
    token = extract_reset_token(message)
    return await client.post("/auth/reset", json={"token": token, "password": "a new password"})


async def wait_for_recipient_count(client, account, track):
    async def get_recipient_count():
        return (await get_sent_notices(client, account, track))["items"][0]["recipientCount"]

    return await wait_until(get_recipient_count)
