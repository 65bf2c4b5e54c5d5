import asyncio

from tests.factories import PASSWORD
from tests.faults.requests import (
    request_reset,
    use_reset_mail,
    wait_for_mail,
    wait_for_recipient_count,
)
from tests.support.notices import open_authenticated_socket, receive_frame, send_notice
from tests.support.requests import sign_in


async def test_work_accepted_without_a_worker_is_delivered_when_one_starts(
    deployment, api, smtp_listener, rider, track_admin, track
):
    smtp_listener.start()
    async with open_authenticated_socket(api.port, rider) as socket:
        (await sign_in(api.client, rider.email, PASSWORD)).raise_for_status()
        notice = await send_notice(api.client, track_admin, track)
        await request_reset(api.client, rider)

        await deployment.start_worker()

        assert (await receive_frame(socket))["notice"]["id"] == notice["id"]
    assert await wait_for_recipient_count(api.client, track_admin, track) == 2
    assert (await use_reset_mail(api.client, await wait_for_mail(smtp_listener))).is_success


async def test_reset_mail_is_delivered_when_smtp_returns(deployment, smtp_listener, rider):
    api, worker = await asyncio.gather(deployment.start_api(), deployment.start_worker())
    await request_reset(api.client, rider)
    await worker.wait_for_log("SMTP delivery failed")
    (await sign_in(api.client, rider.email, PASSWORD)).raise_for_status()

    smtp_listener.start()

    assert (await use_reset_mail(api.client, await wait_for_mail(smtp_listener))).is_success


async def test_rejection_mail_is_delivered_when_smtp_returns(
    deployment, client, factory, smtp_listener, track_admin, platform_admin
):
    track = await factory.create_track(admin=track_admin, status="pending")
    path = f"/moderation/tracks/{track.id}/rejection"
    await client.post(path, json={"reason": "Wrong position"}, headers=platform_admin.headers)
    worker = await deployment.start_worker()
    await worker.wait_for_log("SMTP delivery failed")

    smtp_listener.start()

    assert "Wrong position" in (await wait_for_mail(smtp_listener)).get_content()
