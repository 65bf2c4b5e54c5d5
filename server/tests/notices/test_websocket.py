import asyncio
import json
import socket

import pytest
import uvicorn
from websockets import ConnectionClosed

from berm.notices.relay import signal_relays
from tests.support.jobs import run_queued_jobs
from tests.support.notices import (
    connect_socket,
    open_authenticated_socket,
    receive_frame,
    receive_notice_frame,
    send_notice,
    wait_for_close_code,
    withdraw_notice,
)

with_frequent_heartbeats = pytest.mark.parametrize(
    "environment_overrides", [{"NOTICE_HEARTBEAT_SECONDS": "0.05"}], ids=["frequent-heartbeats"]
)


@pytest.fixture
def environment_overrides():
    """Disable the heartbeat, which would deliver a change whose signal is missing."""
    return {"NOTICE_HEARTBEAT_SECONDS": "3600"}


@pytest.fixture
async def port(app):
    """The loopback port at which uvicorn serves `app`."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()[1]
        server.should_exit = True
        await task


@pytest.fixture
async def rider_socket(port, rider):
    async with open_authenticated_socket(port, rider) as rider_socket:
        yield rider_socket


@pytest.fixture
def broadcast_notice(client, resources, track_admin, track):
    async def send_and_fan_out(**fields):
        notice = await send_notice(client, track_admin, track, **fields)
        await run_queued_jobs(resources)
        return notice

    return send_and_fan_out


async def test_frame_carries_the_notice_and_the_changed_track(rider_socket, broadcast_notice):
    notice = await broadcast_notice(category="closure")

    frame = await receive_frame(rider_socket)

    assert (frame["notice"]["id"], frame["shouldAlert"]) == (notice["id"], True)
    assert [closure["noticeId"] for closure in frame["track"]["closures"]] == [notice["id"]]


async def test_frame_is_silent_once_notifications_are_turned_off(
    client, rider, rider_socket, broadcast_notice
):
    await client.patch("/me", json={"notificationsEnabled": False}, headers=rider.headers)

    await broadcast_notice()

    assert not (await receive_frame(rider_socket))["shouldAlert"]


async def test_frame_alerts_the_devices_of_the_sender(port, track_admin, broadcast_notice):
    async with open_authenticated_socket(port, track_admin) as sender_socket:
        await broadcast_notice()

        assert (await receive_frame(sender_socket))["shouldAlert"]


@pytest.mark.parametrize(
    ("action", "time_field"), [("withdrawal", "withdrawnAt"), ("closure-end", "closureEndedAt")]
)
async def test_cancelled_closure_sends_a_silent_frame(
    client, track_admin, rider_socket, broadcast_notice, action, time_field
):
    notice = await broadcast_notice(category="closure")
    await receive_frame(rider_socket)

    await client.post(f"/notices/{notice['id']}/{action}", headers=track_admin.headers)

    frame = await receive_frame(rider_socket)
    assert frame["notice"][time_field] is not None
    assert (frame["track"]["closures"], frame["shouldAlert"]) == ([], False)


async def test_frame_of_an_archived_track_has_no_summary(
    client, platform_admin, track, rider_socket, broadcast_notice
):
    notice = await broadcast_notice()
    await receive_frame(rider_socket)
    await client.post(f"/moderation/tracks/{track.id}/archival", headers=platform_admin.headers)

    await withdraw_notice(client, platform_admin, notice)

    assert (await receive_frame(rider_socket))["track"] is None


async def test_repeated_signal_sends_nothing_twice(resources, rider_socket, broadcast_notice):
    await broadcast_notice()
    await receive_frame(rider_socket)

    await signal_relays(resources)
    next_notice = await broadcast_notice()

    assert (await receive_frame(rider_socket))["notice"]["id"] == next_notice["id"]


async def test_socket_omits_the_notices_before_its_connection(port, rider, broadcast_notice):
    await broadcast_notice()

    async with open_authenticated_socket(port, rider) as late_socket:
        notice = await broadcast_notice()

        assert (await receive_frame(late_socket))["notice"]["id"] == notice["id"]


@with_frequent_heartbeats
async def test_idle_socket_receives_heartbeats(rider_socket):
    assert await receive_frame(rider_socket) == {"type": "heartbeat"}


@with_frequent_heartbeats
async def test_heartbeat_delivers_a_notice_without_the_worker(
    client, track_admin, track, rider_socket
):
    notice = await send_notice(client, track_admin, track)

    assert (await receive_notice_frame(rider_socket))["notice"]["id"] == notice["id"]


@with_frequent_heartbeats
async def test_socket_closes_when_the_sign_in_ends(client, rider, rider_socket):
    await client.post("/auth/logout", json={"refreshToken": rider.tokens.refresh_token})

    assert await wait_for_close_code(rider_socket) == 4401


async def test_ended_sign_in_receives_no_further_notice(
    client, rider, rider_socket, broadcast_notice
):
    await client.post("/auth/logout", json={"refreshToken": rider.tokens.refresh_token})

    await broadcast_notice()

    assert await wait_for_close_code(rider_socket) == 4401
    with pytest.raises(ConnectionClosed):
        await rider_socket.recv()


@pytest.mark.parametrize("token_name", ["refresh_token", "poll_token"])
async def test_only_an_access_token_authenticates(port, rider, token_name):
    async with connect_socket(port) as new_socket:
        await new_socket.send(json.dumps({"accessToken": getattr(rider.tokens, token_name)}))

        assert await wait_for_close_code(new_socket) == 4401


@pytest.mark.parametrize("message", ["not json", "{}", b"binary"])
async def test_malformed_first_message_closes_the_socket(port, message):
    async with connect_socket(port) as new_socket:
        await new_socket.send(message)

        assert await wait_for_close_code(new_socket) == 1008


async def test_disconnection_logs_no_error(port, rider, rider_socket, broadcast_notice, caplog):
    async with open_authenticated_socket(port, rider), connect_socket(port):
        pass

    await broadcast_notice()
    await receive_frame(rider_socket)

    assert [record.message for record in caplog.records if record.levelname == "ERROR"] == []
