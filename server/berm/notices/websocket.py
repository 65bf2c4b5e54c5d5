"""The lifetime of one connection to /notices/websocket. It holds no database connection."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from berm.auth.sign_ins import Caller, authenticate_token
from berm.database import OUTAGE_ERRORS
from berm.errors import UnauthenticatedError
from berm.notices.relay import UNAUTHENTICATED_CLOSE_CODE, NoticeRelay, Subscriber
from berm.notices.schemas import AuthenticateFrame, ReadyFrame
from berm.notices.sequences import get_latest_sequence
from berm.resources import Resources

AUTHENTICATION_TIMEOUT_SECONDS = 10


async def authenticate_socket(websocket: WebSocket, resources: Resources) -> Caller:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    frame = AuthenticateFrame.model_validate_json(message.get("text") or "")
    return await authenticate_token(resources, frame.access_token)


async def detect_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    """End the subscription when the client disconnects. Its other frames are ignored."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscriber.outbox.put_nowait(status.WS_1000_NORMAL_CLOSURE)


async def send_frames(websocket: WebSocket, subscriber: Subscriber) -> int:
    """Send the subscriber's frames until a close code is queued, and return that code."""
    receiver = asyncio.create_task(detect_disconnect(websocket, subscriber))
    try:
        while isinstance(item := await subscriber.outbox.get(), str):
            await websocket.send_text(item)
        return item
    finally:
        receiver.cancel()


async def run_subscription(websocket: WebSocket, resources: Resources) -> int:
    """Authenticate the client, relay the changes to it, and return the close code."""
    try:
        caller = await authenticate_socket(websocket, resources)
        async with resources.database.read() as session:
            position = await get_latest_sequence(session)
    except UnauthenticatedError:
        return UNAUTHENTICATED_CLOSE_CODE
    except (TimeoutError, ValidationError):
        return status.WS_1008_POLICY_VIOLATION
    except OUTAGE_ERRORS:
        return status.WS_1013_TRY_AGAIN_LATER

    relay: NoticeRelay = websocket.app.state.notice_relay
    ready_frame = ReadyFrame(heartbeat_seconds=resources.settings.notice_heartbeat_seconds)
    with relay.subscribe(caller.sign_in_id, position) as subscriber:
        subscriber.outbox.put_nowait(ready_frame.model_dump_json())
        return await send_frames(websocket, subscriber)


async def serve_socket(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await run_subscription(websocket, resources))
