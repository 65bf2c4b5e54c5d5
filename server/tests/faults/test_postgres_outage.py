import asyncio
import json

from berm.notices.relay import signal_relays
from tests.factories import PASSWORD
from tests.faults.requests import wait_for_recipient_count
from tests.support.notices import (
    connect_socket,
    open_authenticated_socket,
    post_notice,
    receive_frame,
    send_notice,
    wait_for_close_code,
)
from tests.support.requests import sign_in

CONCURRENT_REQUEST_COUNT = 10


async def get_concurrent_statuses(api, account):
    """Use every pooled connection, and return the distinct status codes."""
    requests = [
        api.client.get("/tracks", headers=account.headers) for _ in range(CONCURRENT_REQUEST_COUNT)
    ]
    return {response.status_code for response in await asyncio.gather(*requests)}


async def test_requests_and_sockets_are_told_to_retry(
    api, postgres_proxy, rider, track_admin, track
):
    await get_concurrent_statuses(api, rider)

    postgres_proxy.disable()

    for response in (
        await api.client.get("/health"),
        await api.client.get("/tracks", headers=rider.headers),
        await sign_in(api.client, rider.email, PASSWORD),
        await post_notice(api.client, track_admin, track),
    ):
        assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    async with connect_socket(api.port) as socket:
        await socket.send(json.dumps({"accessToken": rider.tokens.access_token}))
        assert await wait_for_close_code(socket) == 1013


async def test_api_recovers_from_dropped_connections_after_one_request(api, postgres_proxy, rider):
    await get_concurrent_statuses(api, rider)
    postgres_proxy.drop_connections()

    first_response = await api.client.get("/tracks", headers=rider.headers)

    assert first_response.status_code in {200, 503}
    assert await get_concurrent_statuses(api, rider) == {200}


async def test_open_socket_receives_a_notice_signalled_during_the_outage(
    client, resources, api, postgres_proxy, rider, track_admin, track
):
    async with open_authenticated_socket(api.port, rider) as socket:
        postgres_proxy.disable()
        notice = await send_notice(client, track_admin, track)
        await signal_relays(resources)
        await api.process.wait_for_log("relay failed to read")

        postgres_proxy.enable()

        assert (await receive_frame(socket))["notice"]["id"] == notice["id"]


async def test_worker_finishes_a_failed_job_without_a_restart(
    deployment, client, postgres_proxy, track_admin, track
):
    postgres_proxy.disable()
    await send_notice(client, track_admin, track)
    worker = await deployment.start_worker()
    await worker.wait_for_log("fan_out_notice.* failed")

    postgres_proxy.enable()

    assert await wait_for_recipient_count(client, track_admin, track) == 1
