import pytest


@pytest.fixture
def upload_file(client, track, track_admin):
    """Upload `content` as the photo or video of `track`, always under a misleading type."""

    async def upload_file(kind, content):
        return await client.post(
            f"/tracks/{track.id}/{kind}",
            files={"file": ("upload.bin", content, "application/octet-stream")},
            headers=track_admin.headers,
        )

    return upload_file


@pytest.fixture
def store_file(upload_file):
    """Upload `content` and return its key."""

    async def store_file(kind, content):
        response = await upload_file(kind, content)
        return response.raise_for_status().json()[f"{kind}Key"]

    return store_file


@pytest.fixture
def fetch_track(client, track, track_admin):
    async def fetch_track():
        return (await client.get(f"/tracks/{track.id}", headers=track_admin.headers)).json()

    return fetch_track


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(
        path.name for path in settings.media_directory.rglob("*") if path.is_file()
    )
