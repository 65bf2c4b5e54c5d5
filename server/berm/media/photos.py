"""Converts an uploaded photo to an upright JPEG without metadata, and a thumbnail."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from berm.media.errors import PhotoResolutionError, UnsupportedPhotoError
from berm.media.limits import MAX_PHOTO_PIXEL_COUNT

# The longer side, in pixels.
PHOTO_SIZE = 2048
THUMBNAIL_SIZE = 480
JPEG_QUALITY = 82


def convert_photo(source: BinaryIO, photo_path: Path, thumbnail_path: Path) -> None:
    photo = _decode_photo(source.read())
    save_jpeg(photo, photo_path, PHOTO_SIZE)
    save_jpeg(photo, thumbnail_path, THUMBNAIL_SIZE)


def save_jpeg(image: Image.Image, path: Path, max_size: int) -> None:
    """Write the pixels and colour profile of `image`, reduced to fit `max_size`."""
    reduced = _reduce_image(image, max_size)
    # Pillow would copy a JPEG comment from `info` to the output.
    reduced.info = {}
    # Pillow writes straight to a file's descriptor and can miss a short write on a full disk.
    encoded = BytesIO()
    reduced.save(encoded, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    path.write_bytes(encoded.getvalue())


def _decode_photo(content: bytes) -> Image.Image:
    try:
        # The JPEG decoder also opens MPO, the multi-picture JPEG of phone cameras.
        image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
        if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size is {image.size}")
        image.draft(None, (PHOTO_SIZE, PHOTO_SIZE))
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except Exception as error:
        # Pillow's parsers raise many types on damaged data: OSError, IndexError, SyntaxError...
        raise UnsupportedPhotoError from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` in RGB on a white background, reduced to `PHOTO_SIZE`."""
    if image.mode not in ("RGB", "RGBA", "P"):
        # A greyscale or CMYK profile does not describe the converted pixels.
        image.info.pop("icc_profile", None)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image = _reduce_image(image, PHOTO_SIZE)
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image if image.mode == "RGBA" else None)
    background.info = image.info
    return background


def _reduce_image(image: Image.Image, max_size: int) -> Image.Image:
    """Return a copy within `max_size`. `Image.thumbnail` would reduce a thin strip to nothing."""
    scale = min(1, max_size / max(image.size))
    width, height = (max(1, round(length * scale)) for length in image.size)
    return image.resize((width, height), reducing_gap=2)
