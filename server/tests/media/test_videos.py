from io import BytesIO

import av
import pytest
from PIL import Image

from tests.media.samples import RED, draw_noise, encode_image, encode_video


async def download_file(client, path):
    return (await client.get(f"/media/{path}")).raise_for_status().content


async def test_video_is_stored_with_faststart(client, store_file):
    key = await store_file("video", encode_video())

    content = await download_file(client, key)

    assert content.index(b"moov") < content.index(b"mdat")


async def test_location_is_removed(client, store_file):
    original = encode_video()
    key = await store_file("video", original)

    content = await download_file(client, key)

    assert "location" in av.open(BytesIO(original)).metadata
    assert "location" not in av.open(BytesIO(content)).metadata


async def test_audio_is_kept(client, store_file):
    key = await store_file("video", encode_video())

    container = av.open(BytesIO(await download_file(client, key)))

    assert [stream.type for stream in container.streams] == ["video", "audio"]


async def test_every_frame_keeps_its_rotation(client, store_file):
    key = await store_file("video", encode_video(seconds=3, rotation=-90))

    container = av.open(BytesIO(await download_file(client, key)))

    assert [frame.rotation for frame in container.decode(video=0)] == [-90, -90, -90]


async def test_audio_that_mp4_cannot_hold_is_dropped(client, store_file):
    quicktime = encode_video(container_format="mov", audio_codec="pcm_alaw")
    key = await store_file("video", quicktime.replace(b"qt  ", b"mp42"))

    container = av.open(BytesIO(await download_file(client, key)))

    assert [stream.type for stream in container.streams] == ["video"]


async def test_poster_is_upright(client, store_file):
    key = await store_file("video", encode_video(rotation=-90))

    poster = Image.open(BytesIO(await download_file(client, f"{key}/thumbnail")))

    assert poster.size == (48, 64)
    assert poster.getpixel((24, 8)) == pytest.approx(RED, abs=16)


async def test_hevc_gets_the_sample_entry_that_ios_plays(client, store_file):
    key = await store_file("video", encode_video(codec="libx265"))

    container = av.open(BytesIO(await download_file(client, key)))

    assert container.streams.video[0].codec_context.codec_tag == "hvc1"


async def test_video_of_exactly_5_minutes_is_accepted(upload_file):
    response = await upload_file("video", encode_video(seconds=300))

    assert response.status_code == 200


async def test_video_over_5_minutes_is_refused_with_the_limit(upload_file):
    response = await upload_file("video", encode_video(seconds=301))

    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")
    assert "5 minutes" in response.json()["message"]


async def test_fragmented_video_over_5_minutes_is_refused(upload_file):
    content = encode_video(seconds=310, movflags="frag_keyframe+empty_moov")

    response = await upload_file("video", content)

    assert response.json()["code"] == "video_too_long"


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: b"", id="empty"),
        pytest.param(encode_image, id="jpeg"),
        pytest.param(lambda: b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n", id="playlist"),
        pytest.param(lambda: encode_video(container_format="mov"), id="quicktime"),
        pytest.param(lambda: encode_video(codec="mpeg4"), id="unplayable-codec"),
        pytest.param(lambda: encode_video(image=draw_noise(64))[:2000], id="truncated"),
    ],
)
async def test_other_content_is_refused_with_the_accepted_format(
    upload_file, list_stored_files, build_content
):
    response = await upload_file("video", build_content())

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_video")
    assert "MP4" in response.json()["message"]
    assert list_stored_files() == []


async def test_truncated_faststart_video_is_refused(client, store_file, upload_file):
    key = await store_file("video", encode_video(seconds=4, image=draw_noise(64)))
    content = await download_file(client, key)

    response = await upload_file("video", content[:-8])

    assert response.json()["code"] == "unsupported_video"
