import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.factories import PASSWORD, build_track_body
from tests.support.processes import open_deployment
from tests.support.requests import request_reset_token, sign_in

MEDIA_KEY = f"{'a' * 32}.jpg"


async def test_api_log_holds_no_password_token_position_or_place_query(
    resources, mailbox, rider, tmp_path
):
    async with open_deployment({}, tmp_path) as deployment:
        api = await deployment.start_api()
        client = api.client

        tokens = (await sign_in(client, rider.email, PASSWORD)).json()
        await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
        await client.post("/auth/register", json={"password": PASSWORD})
        await client.post("/tracks", json=build_track_body(lat=41.3874), headers=rider.headers)
        await client.get("/geocode", params={"q": "Barcelona"})
        await client.get(f"/media/{MEDIA_KEY}/thumbnail")
        reset_token = await request_reset_token(client, resources, mailbox, rider.email)
        await client.get("/reset-password", params={"token": reset_token})
        await api.process.terminate()

    log = api.process.log_path.read_text()
    secrets = [PASSWORD, rider.tokens.access_token, tokens["refreshToken"], reset_token]
    location_hints = ["41.3874", "Barcelona", "/geocode", MEDIA_KEY]
    assert '"GET /reset-password HTTP/1.1" 200' in log
    assert [value for value in secrets + location_hints if value in log] == []


async def test_worker_log_holds_no_token_or_email(client, resources, mailbox, rider, caplog):
    caplog.set_level(logging.INFO)

    token = await request_reset_token(client, resources, mailbox, rider.email)

    log = "\n".join(item.getMessage() for item in caplog.records if item.name != "mail.log")
    assert "send_reset_mail" in log
    assert token not in log
    assert rider.email not in log


async def test_database_error_omits_the_parameters(database):
    async with database.read() as session:
        with pytest.raises(DBAPIError) as error_info:
            await session.execute(text("SELECT 1 / 0 WHERE :query <> ''"), {"query": "Barcelona"})

    assert "Barcelona" not in str(error_info.value)
