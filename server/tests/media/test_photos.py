from io import BytesIO

import pytest
from PIL import Image, ImageCms

from berm.media.limits import MAX_PHOTO_BYTES
from tests.media.samples import BLUE, RED, build_exif, draw_frame, encode_image


async def download_image(client, path):
    response = await client.get(f"/media/{path}")
    return Image.open(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(("orientation", "expected_top_color"), [(6, RED), (8, BLUE)])
async def test_photo_is_stored_upright(client, store_file, orientation, expected_top_color):
    key = await store_file("photo", encode_image(exif=build_exif(orientation)))

    photo = await download_image(client, key)

    assert photo.size == (48, 64)
    assert photo.getpixel((24, 8)) == pytest.approx(expected_top_color, abs=8)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_stored_files_have_no_metadata(client, store_file, suffix):
    content = encode_image(exif=build_exif(), comment="At home", xmp=b"<gps>43.46</gps>")
    key = await store_file("photo", content)

    photo = await download_image(client, key + suffix)

    assert [marker for marker, _ in photo.applist] == ["APP0"]


async def test_color_profile_is_kept(client, store_file):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    key = await store_file("photo", encode_image(icc_profile=profile))

    photo = await download_image(client, key)

    assert photo.info["icc_profile"] == profile


async def test_large_photo_is_reduced(client, store_file):
    key = await store_file("photo", encode_image(draw_frame((4000, 3000))))

    photo = await download_image(client, key)

    assert photo.size == (2048, 1536)


async def test_photo_gets_a_thumbnail(client, store_file):
    key = await store_file("photo", encode_image(draw_frame((4000, 3000))))

    thumbnail = await download_image(client, f"{key}/thumbnail")

    assert thumbnail.size == (480, 360)


async def test_thin_strip_keeps_one_row_of_pixels(client, store_file):
    key = await store_file("photo", encode_image(draw_frame((6000, 1))))

    thumbnail = await download_image(client, f"{key}/thumbnail")

    assert thumbnail.size == (480, 1)


@pytest.mark.parametrize(
    ("content", "expected_color"),
    [
        pytest.param(encode_image(image_format="PNG"), RED, id="png"),
        pytest.param(encode_image(draw_frame().convert("P"), "PNG"), RED, id="palette"),
        pytest.param(encode_image(Image.new("RGBA", (9, 9)), "PNG"), (255,) * 3, id="transparent"),
        pytest.param(encode_image(Image.new("I;16", (9, 9), 32768), "PNG"), (128,) * 3, id="16bit"),
        pytest.param(encode_image(draw_frame().convert("CMYK")), RED, id="cmyk"),
        pytest.param(
            encode_image(None, "MPO", save_all=True, append_images=[draw_frame()]), RED, id="mpo"
        ),
        pytest.param(encode_image(exif=b"Exif\0\0damaged"), RED, id="damaged-exif"),
        pytest.param(encode_image().ljust(MAX_PHOTO_BYTES, b"\0"), RED, id="exactly-10-mb"),
    ],
)
async def test_jpeg_and_png_variants_keep_their_colors(client, store_file, content, expected_color):
    key = await store_file("photo", content)

    photo = await download_image(client, key)

    assert photo.getpixel((4, 4)) == pytest.approx(expected_color, abs=8)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0heicmif1", id="heic"),
        pytest.param(b"<svg onload='alert(1)'/>", id="svg"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image()[:-40], id="truncated-jpeg"),
        pytest.param(encode_image(image_format="PNG")[:80], id="truncated-png"),
    ],
)
async def test_other_content_is_refused_with_the_accepted_formats(upload_file, content):
    response = await upload_file("photo", content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_photo")
    assert "JPEG or PNG" in response.json()["message"]


@pytest.mark.parametrize("side_length", [9000, 14_000])
async def test_image_bomb_is_refused(upload_file, side_length):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG")

    response = await upload_file("photo", content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_resolution_too_high")


async def test_photo_over_10_mb_is_refused_with_the_limit(upload_file):
    response = await upload_file("photo", encode_image().ljust(MAX_PHOTO_BYTES + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
    assert "10 MB" in response.json()["message"]
