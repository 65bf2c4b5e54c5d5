"""Small photos and videos with the properties of real camera files."""

import random
from io import BytesIO

import av
from PIL import ExifTags, Image

RED, BLUE = (255, 0, 0), (0, 0, 255)
VIDEO_LOCATION = "+27.2939+112.6932/"


def draw_frame(size=(64, 48)):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def draw_noise(side_length):
    pixels = random.Random(1).randbytes(3 * side_length**2)
    return Image.frombytes("RGB", (side_length, side_length), pixels)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or draw_frame()).save(output, image_format, **options)
    return output.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (43.0, 28.0, 2.8)}
    return exif


def encode_video(
    seconds=2,
    container_format="mp4",
    codec="libx264",
    rotation=0,
    image=None,
    movflags="0",
    audio_codec="aac",
):
    """Return one frame per second with silent audio, a location tag and a trailing `moov` box."""
    output = BytesIO()
    image = image or draw_frame()
    with av.open(output, "w", container_format, {"movflags": movflags}) as container:
        container.metadata["location"] = VIDEO_LOCATION
        video = container.add_stream(codec, rate=1, width=image.width, height=image.height)
        video.set_display_rotation(rotation)
        audio = container.add_stream(audio_codec, rate=8000, layout="mono")
        silence = av.AudioFrame("fltp", "mono", samples=1024)
        silence.sample_rate = 8000
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        container.mux([*audio.encode(silence), *audio.encode()])
        for _ in range(seconds):
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        container.mux(video.encode())
    return output.getvalue()
