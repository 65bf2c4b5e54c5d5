import asyncio
from contextlib import AsyncExitStack

import pytest

from tests.support.notices import (
    get_updates,
    open_authenticated_socket,
    receive_frame,
    send_notice,
    wait_for_close_code,
)
from tests.support.processes import ServerProcess

SOCKETS_PER_PROCESS = 10


async def receive_notice_ids(sockets):
    return [(await receive_frame(socket))["notice"]["id"] for socket in sockets]


async def test_notice_reaches_each_socket_on_two_processes_once(
    deployment, rider, track_admin, track
):
    *apis, _ = await asyncio.gather(
        deployment.start_api(), deployment.start_api(), deployment.start_worker()
    )
    async with AsyncExitStack() as exit_stack:
        sockets = [
            await exit_stack.enter_async_context(open_authenticated_socket(api.port, rider))
            for api in apis * SOCKETS_PER_PROCESS
        ]

        notice = await send_notice(apis[0].client, track_admin, track)
        first_ids = await receive_notice_ids(sockets)
        await send_notice(apis[1].client, track_admin, track, id=notice["id"])
        next_notice = await send_notice(apis[1].client, track_admin, track)

        assert first_ids == [notice["id"]] * len(sockets)
        assert await receive_notice_ids(sockets) == [next_notice["id"]] * len(sockets)


@pytest.mark.parametrize(
    ("stop_process", "expected_close_code"),
    [(ServerProcess.terminate, 1012), (ServerProcess.kill, 1006)],
)
async def test_client_catches_up_after_a_restart(
    deployment, client, api, rider, track_admin, track, stop_process, expected_close_code
):
    async with open_authenticated_socket(api.port, rider) as socket:
        after = (await get_updates(api.client, rider))["after"]
        await stop_process(api.process)
        close_code = await wait_for_close_code(socket)
    missed_notice = await send_notice(client, track_admin, track)

    restarted_api = await deployment.start_api()
    async with open_authenticated_socket(restarted_api.port, rider):
        [frame] = (await get_updates(restarted_api.client, rider, after=after))["frames"]

    assert close_code == expected_close_code
    assert (frame["notice"]["id"], frame["shouldAlert"]) == (missed_notice["id"], True)
