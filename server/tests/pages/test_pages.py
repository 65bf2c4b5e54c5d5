import re

import pytest
from httpx2 import ASGITransport, AsyncClient

from berm.main import create_app
from berm.tracks.models import TrackType
from tests.factories import PASSWORD
from tests.support.requests import request_reset_token, sign_in

NEW_PASSWORD = "a new password"


@pytest.fixture
async def token(client, resources, mailbox, rider):
    return await request_reset_token(client, resources, mailbox, rider.email)


async def submit_reset_form(client, token, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    form = {"token": token, "password": password, "confirmation": confirmation}
    return await client.post("/reset-password", data=form)


@pytest.mark.parametrize(
    ("path", "expected_heading"), [("/terms", "Terms of use"), ("/privacy", "Privacy policy")]
)
async def test_legal_page_needs_no_account(client, path, expected_heading):
    response = await client.get(path)

    assert f"<h1>{expected_heading}</h1>" in response.text


@pytest.mark.parametrize("environment_overrides", [{"SUPPORT_EMAIL": "help@example.com"}])
async def test_footer_links_to_the_support_email(client):
    response = await client.get("/privacy")

    assert 'href="mailto:help@example.com"' in response.text


async def test_share_page_links_to_the_app_and_to_directions(client, track):
    response = await client.get(f"/t/{track.id}")

    assert f'href="berm://tracks/{track.id}"' in response.text
    assert "destination=40.660000,-3.770000" in response.text


async def test_share_page_shows_the_photo(client, factory):
    track = await factory.create_track(photo_key="photo.jpg")

    response = await client.get(f"/t/{track.id}")

    assert 'src="/media/photo.jpg"' in response.text


@pytest.mark.parametrize("track_type", TrackType)
async def test_share_page_without_a_photo_shows_the_cover_of_its_type(client, factory, track_type):
    track = await factory.create_track(type=track_type)

    response = await client.get(f"/t/{track.id}")

    cover_path = re.search(r'class="cover" src="(.+?)"', response.text)[1]
    assert (await client.get(cover_path)).status_code == 200


async def test_share_page_escapes_the_track_name(client, factory):
    track = await factory.create_track(name='"><b>MX</b>')

    response = await client.get(f"/t/{track.id}")

    assert "<b>" not in response.text
    assert "&lt;b&gt;MX" in response.text


@pytest.mark.parametrize("status", ["pending", "rejected", "archived"])
async def test_share_page_hides_an_unpublished_track(client, factory, status):
    track = await factory.create_track(status=status)

    response = await client.get(f"/t/{track.id}")

    assert response.status_code == 404
    assert track.name not in response.text


async def test_truncated_link_gets_a_page_instead_of_json(client):
    response = await client.get("/t/1234")

    assert "This link doesn’t work" in response.text


async def test_opening_the_reset_link_does_not_use_the_token(client, rider, token):
    await client.get("/reset-password", params={"token": token})

    response = await submit_reset_form(client, token)

    assert "Password changed" in response.text
    assert (await sign_in(client, rider.email, NEW_PASSWORD)).status_code == 200


async def test_reset_page_is_neither_cached_nor_sent_as_a_referrer(client, token):
    response = await client.get("/reset-password", params={"token": token})

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"


async def test_used_reset_link_says_that_it_expired(client, token):
    await submit_reset_form(client, token)

    response = await client.get("/reset-password", params={"token": token})

    assert "This link has expired" in response.text


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [("short", "Use between 8 and 128 characters."), (PASSWORD, "The passwords don’t match.")],
)
async def test_invalid_reset_form_keeps_the_token_usable(client, token, password, expected_error):
    response = await submit_reset_form(client, token, password)

    assert expected_error in response.text
    assert (await submit_reset_form(client, token)).status_code == 200


async def test_deletion_page_deletes_the_account(client, rider):
    form = {"email": rider.email, "password": PASSWORD}

    response = await client.post("/delete-account", data=form)

    assert "Account deleted" in response.text
    assert (await client.get("/me", headers=rider.headers)).status_code == 401


async def test_deletion_page_refuses_a_wrong_password(client, rider):
    form = {"email": rider.email, "password": "not the password"}

    response = await client.post("/delete-account", data=form)

    assert "That email and password don’t match." in response.text
    assert (await client.get("/me", headers=rider.headers)).status_code == 200


@pytest.mark.parametrize("environment_overrides", [{"DATABASE_POOL_SIZE": "1"}])
async def test_exhausted_connection_pool_gives_a_page(environment, track, monkeypatch):
    monkeypatch.setattr("berm.database.POOL_TIMEOUT_SECONDS", 0.01)
    app = create_app()
    client = AsyncClient(transport=ASGITransport(app), base_url="http://berm.test")

    async with app.router.lifespan_context(app), app.state.resources.database.engine.connect():
        response = await client.get(f"/t/{track.id}")

    assert response.status_code == 503
    assert "Berm is unavailable" in response.text
