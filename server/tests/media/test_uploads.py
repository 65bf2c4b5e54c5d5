import os
import resource
from contextlib import contextmanager

import pytest
from starlette.requests import ClientDisconnect

from berm.media.limits import MAX_VIDEO_BYTES, MEGABYTE
from berm.media.storage import STAGING_DIRECTORY_NAME
from berm.tracks.models import TrackAdmin
from tests.media.samples import draw_noise, encode_image, encode_video

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
PART_END = b"\r\n--boundary--\r\n"
SAMPLE_BUILDERS = {"photo": encode_image, "video": encode_video}


@contextmanager
def limit_file_size(max_bytes):
    """Make the operating system refuse writes beyond `max_bytes`, as a full disk does."""
    previous_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (max_bytes, previous_limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, previous_limits)


@pytest.fixture
def send_body(client, track, track_admin):
    async def send_body(kind, chunks, headers=None):
        headers = MULTIPART_HEADERS | track_admin.headers | (headers or {})
        return await client.post(f"/tracks/{track.id}/{kind}", content=chunks, headers=headers)

    return send_body


async def fail_when_read():
    pytest.fail("The server read the request body.")
    yield b""


@pytest.mark.parametrize("kind", SAMPLE_BUILDERS)
async def test_upload_sets_the_key(store_file, fetch_track, kind):
    key = await store_file(kind, SAMPLE_BUILDERS[kind]())

    detail = await fetch_track()

    assert detail[f"{kind}Key"] == key


@pytest.mark.parametrize("kind", SAMPLE_BUILDERS)
async def test_upload_keeps_the_version(store_file, fetch_track, kind):
    await store_file(kind, SAMPLE_BUILDERS[kind]())

    detail = await fetch_track()

    assert detail["version"] == 1


async def test_photo_reaches_the_catalog(client, store_file, rider):
    key = await store_file("photo", encode_image())

    response = await client.get("/tracks", headers=rider.headers)

    assert [summary["photoKey"] for summary in response.json()["tracks"]] == [key]


@pytest.mark.parametrize("kind", SAMPLE_BUILDERS)
async def test_replacement_deletes_the_old_files(store_file, list_stored_files, kind):
    await store_file(kind, SAMPLE_BUILDERS[kind]())

    key = await store_file(kind, SAMPLE_BUILDERS[kind]())

    assert list_stored_files() == [key, f"{key}.thumbnail.jpg"]


@pytest.mark.parametrize("kind", SAMPLE_BUILDERS)
async def test_removal_clears_the_key_and_deletes_the_files(
    client, track, track_admin, store_file, fetch_track, list_stored_files, kind
):
    await store_file(kind, SAMPLE_BUILDERS[kind]())

    await client.delete(f"/tracks/{track.id}/{kind}", headers=track_admin.headers)

    assert ((await fetch_track())[f"{kind}Key"], list_stored_files()) == (None, [])


async def test_rider_is_refused_before_the_body_is_read(send_body, rider):
    response = await send_body("video", fail_when_read(), rider.headers)

    assert response.status_code == 403


async def test_declared_length_over_the_limit_is_refused_before_the_body_is_read(send_body):
    headers = {"Content-Length": str(MAX_VIDEO_BYTES + MEGABYTE)}

    response = await send_body("video", fail_when_read(), headers)

    assert (response.status_code, response.json()["code"]) == (413, "video_too_large")
    assert "200 MB" in response.json()["message"]


async def test_chunked_body_is_refused_as_soon_as_it_exceeds_the_limit(send_body):
    async def generate_chunks():
        yield PART_START
        yield bytes(11 * MEGABYTE)
        pytest.fail("The server read beyond the limit.")

    response = await send_body("photo", generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


async def test_request_without_a_file_is_a_field_error(client, track, track_admin):
    response = await client.post(
        f"/tracks/{track.id}/photo", data={"file": "text"}, headers=track_admin.headers
    )

    assert (response.status_code, response.json()["fields"]) == (422, {"file": "required"})


async def test_no_database_connection_is_held_while_the_body_arrives(send_body, database):
    connection_counts = []

    async def generate_chunks():
        connection_counts.append(database.engine.pool.checkedout())
        yield PART_START + encode_image() + PART_END

    await send_body("photo", generate_chunks())

    assert connection_counts == [0]


async def test_administrator_removed_during_the_upload_leaves_no_file(
    send_body, database, track, track_admin, list_stored_files
):
    async def generate_chunks():
        async with database.begin() as session:
            await session.delete(await session.get(TrackAdmin, (track.id, track_admin.id)))
        yield PART_START + encode_image() + PART_END

    response = await send_body("photo", generate_chunks())

    assert (response.status_code, list_stored_files()) == (403, [])


async def test_interrupted_upload_keeps_the_old_photo_and_leaves_no_file(
    send_body, store_file, fetch_track, list_stored_files
):
    key = await store_file("photo", encode_image())

    async def generate_chunks():
        yield PART_START + encode_image() + bytes(2 * MEGABYTE)
        raise ClientDisconnect

    response = await send_body("photo", generate_chunks())

    assert (response.status_code, (await fetch_track())["photoKey"]) == (400, key)
    assert list_stored_files() == [key, f"{key}.thumbnail.jpg"]


@pytest.mark.parametrize(
    ("kind", "build_content"),
    [
        pytest.param("photo", lambda: encode_image(draw_noise(900), "PNG"), id="while-spooling"),
        pytest.param("photo", lambda: encode_image(draw_noise(300)), id="while-saving"),
        pytest.param("video", lambda: encode_video(image=draw_noise(300)), id="while-remuxing"),
    ],
)
async def test_full_disk_keeps_the_old_file_and_leaves_no_partial_one(
    upload_file, store_file, fetch_track, list_stored_files, kind, build_content
):
    key = await store_file(kind, SAMPLE_BUILDERS[kind]())
    content = build_content()

    with limit_file_size(32 * 1024):
        response = await upload_file(kind, content)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert (await fetch_track())[f"{kind}Key"] == key
    assert list_stored_files() == [key, f"{key}.thumbnail.jpg"]


async def test_upload_deletes_what_a_killed_process_left(settings, store_file, list_stored_files):
    stale_directory = settings.media_directory / STAGING_DIRECTORY_NAME / "stale"
    stale_directory.mkdir(parents=True)
    (stale_directory / "partial.mp4").touch()
    os.utime(stale_directory, (0, 0))

    await store_file("photo", encode_image())

    assert "partial.mp4" not in list_stored_files()
