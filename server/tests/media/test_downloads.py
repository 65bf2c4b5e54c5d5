import pytest

from tests.media.samples import draw_noise, encode_image, encode_video


async def test_photo_is_served_without_a_token(client, store_file):
    key = await store_file("photo", encode_image())

    response = await client.get(f"/media/{key}")

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_photo_is_cached_as_immutable(client, store_file):
    key = await store_file("photo", encode_image())

    response = await client.get(f"/media/{key}")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_video_is_served_in_uncompressed_ranges(client, store_file):
    key = await store_file("video", encode_video(image=draw_noise(200)))
    content = (await client.get(f"/media/{key}")).content

    response = await client.get(f"/media/{key}", headers={"Range": "bytes=100-8099"})

    assert (response.status_code, response.content) == (206, content[100:8100])
    assert response.headers["Content-Type"] == "video/mp4"
    assert "Content-Encoding" not in response.headers


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_unknown_key_is_not_found(client, suffix):
    response = await client.get(f"/media/{'0' * 32}.jpg{suffix}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("key", ["staging", "%2e%2e", "%00"])
async def test_malformed_key_is_refused(client, key):
    response = await client.get(f"/media/{key}")

    assert response.status_code == 422
