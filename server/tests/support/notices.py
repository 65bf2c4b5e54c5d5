"""Requests and socket operations that the notice and fault tests share."""

import asyncio
import json
import uuid
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

# Ends a test that would otherwise hang. No passing test waits this long.
FRAME_TIMEOUT_SECONDS = 60


async def post_notice(client, account, track, **fields):
    defaults = {"category": "condition", "title": "Freshly graded", "body": "Gates open at 09:00."}
    body = {"id": str(uuid.uuid4()), **defaults, **fields}
    return await client.post(f"/tracks/{track.id}/notices", json=body, headers=account.headers)


async def send_notice(client, account, track, **fields):
    return (await post_notice(client, account, track, **fields)).raise_for_status().json()


async def withdraw_notice(client, account, notice):
    response = await client.post(f"/notices/{notice['id']}/withdrawal", headers=account.headers)
    return response.raise_for_status().json()


async def mark_read(client, account, **body):
    response = await client.post("/notices/read", json=body, headers=account.headers)
    return response.raise_for_status().json()


async def get_inbox(client, account, **parameters):
    response = await client.get("/notices", params=parameters, headers=account.headers)
    return response.raise_for_status().json()


async def get_updates(client, account, **parameters):
    response = await client.get("/notices/updates", params=parameters, headers=account.headers)
    return response.raise_for_status().json()


async def get_sent_notices(client, account, track):
    response = await client.get(f"/tracks/{track.id}/sent-notices", headers=account.headers)
    return response.raise_for_status().json()


def connect_socket(port):
    url = f"ws://127.0.0.1:{port}/notices/websocket"
    return connect(url, proxy=None, open_timeout=FRAME_TIMEOUT_SECONDS)


async def receive_frame(socket):
    async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_notice_frame(socket):
    """Return the next frame that is not a heartbeat."""
    async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
        while (frame := await receive_frame(socket))["type"] == "heartbeat":
            pass
        return frame


async def wait_for_close_code(socket):
    async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code


@asynccontextmanager
async def open_authenticated_socket(port, account):
    async with connect_socket(port) as socket:
        await socket.send(json.dumps({"accessToken": account.tokens.access_token}))
        assert (await receive_frame(socket))["type"] == "ready"
        yield socket
