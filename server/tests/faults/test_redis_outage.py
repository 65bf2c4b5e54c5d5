from tests.factories import PASSWORD
from tests.faults.requests import (
    request_reset,
    use_reset_mail,
    wait_for_mail,
    wait_for_recipient_count,
)
from tests.support.notices import (
    open_authenticated_socket,
    receive_frame,
    send_notice,
    withdraw_notice,
)
from tests.support.requests import sign_in


async def test_api_starts_and_serves_riders_without_redis(deployment, redis_proxy, rider, track):
    redis_proxy.disable()

    api = await deployment.start_api()

    assert (await sign_in(api.client, rider.email, PASSWORD)).status_code == 200
    for path in ("/tracks", f"/tracks/{track.id}", f"/tracks/{track.id}/ratings", "/notices"):
        assert (await api.client.get(path, headers=rider.headers)).status_code == 200


async def test_work_accepted_without_redis_is_delivered_when_it_returns(
    deployment, api, redis_proxy, smtp_listener, rider, track_admin, track
):
    smtp_listener.start()
    async with open_authenticated_socket(api.port, rider) as socket:
        redis_proxy.disable()
        notice = await send_notice(api.client, track_admin, track)
        await request_reset(api.client, rider)
        await api.process.wait_for_log("send_reset_mail.* not queued")

        redis_proxy.enable()
        await deployment.start_worker()

        assert (await receive_frame(socket))["notice"]["id"] == notice["id"]
    assert await wait_for_recipient_count(api.client, track_admin, track) == 2
    assert (await use_reset_mail(api.client, await wait_for_mail(smtp_listener))).is_success


async def test_withdrawal_without_redis_reaches_sockets_when_it_returns(
    client, api, redis_proxy, rider, track_admin, track
):
    notice = await send_notice(client, track_admin, track)
    async with open_authenticated_socket(api.port, rider) as socket:
        redis_proxy.disable()
        await withdraw_notice(api.client, track_admin, notice)
        await api.process.wait_for_log("relays were not signalled")

        redis_proxy.enable()

        assert (await receive_frame(socket))["notice"]["withdrawnAt"] is not None


async def test_worker_exits_without_redis_so_that_it_is_restarted(deployment, redis_proxy):
    worker = await deployment.start_worker()

    redis_proxy.disable()

    assert await worker.wait_for_exit() != 0
