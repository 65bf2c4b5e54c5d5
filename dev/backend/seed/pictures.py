"""Draws the seed's photos and its video, as variations of the app's cover art."""

import math
from io import BytesIO
from pathlib import Path
from random import Random
from typing import NamedTuple

import av
import resvg_py
from jinja2 import Template
from PIL import Image

from berm.tracks.models import TrackType

TEMPLATE = Template(Path(__file__).with_name("picture.svg.jinja").read_text(encoding="utf-8"))
PHOTO_WIDTH = 800
VIDEO_WIDTH, VIDEO_HEIGHT = 480, 270
VIDEO_FRAME_RATE = 15
VIDEO_FRAME_COUNT = 30


class Palette(NamedTuple):
    sky: str
    horizon: str
    sun: str
    mountains: str
    hills: str
    dirt: str
    ruts: str


PALETTES = {
    "sunset": Palette("#FFB45E", "#FFE9C2", "#FFF6E0", "#D98C63", "#B4643F", "#8A4526", "#5E2C16"),
    "forest": Palette("#8FD3D0", "#F2FBE9", "#FFFDE8", "#7FB59A", "#3F7F5F", "#8D6238", "#5A3B1F"),
    "night": Palette("#14245C", "#7A4B93", "#FFD9A0", "#3B3573", "#2A2557", "#8C4F3A", "#542B22"),
    "midday": Palette("#5DB6E8", "#DDF4FB", "#FFFFFF", "#8DB9C9", "#5E9478", "#B0733F", "#7A4A24"),
    "dusk": Palette("#F2796B", "#FFD7A8", "#FFF1D6", "#B8606E", "#82415A", "#6B3128", "#431C18"),
    "sand": Palette("#7CC7D9", "#FFF4D6", "#FFFFFF", "#E0BE8A", "#CFA05E", "#B47E3E", "#80552A"),
    "dawn": Palette("#A99BE0", "#FFDCCB", "#FFF5EC", "#A283B5", "#6F5B94", "#84503F", "#523028"),
    "storm": Palette("#6B8299", "#DCE5E8", "#F6F8F3", "#7C929C", "#4C6B62", "#6E4B33", "#432C1E"),
}


def build_landscape(
    name: str, track_type: TrackType, palette_name: str | None
) -> dict[str, object]:
    """Return the template's variables, which depend only on the arguments."""
    random = Random(name)
    tree_count = {TrackType.ENDURO: 16, TrackType.CHILDRENS: 6}.get(track_type, 0)
    return {
        "palette": PALETTES[palette_name or random.choice(list(PALETTES))],
        "is_mirrored": random.random() < 0.5,
        "sun_x": random.randint(205, 235),
        "sun_radius": random.randint(44, 58),
        "clouds": [(random.randint(x, x + 70), random.randint(30, 80)) for x in (10, 280)],
        "ridge": [random.randint(92, 116) + 30 * (index % 2) for index in range(9)],
        "trees": [(random.randint(0, 400), random.randint(122, 142)) for _ in range(tree_count)],
        "floodlights": (60, 345) if track_type is TrackType.SUPERCROSS else (),
        "rider_x": random.randint(180, 194),
        "rider_y": random.randint(76, 86),
        "rider_angle": random.randint(-30, -6),
    }


def render_png(variables: dict[str, object], width: int) -> BytesIO:
    svg = TEMPLATE.render(variables)
    return BytesIO(resvg_py.svg_to_bytes(svg_string=svg, width=width, skip_system_fonts=True))


def draw_photo(name: str, track_type: TrackType, palette_name: str | None) -> BytesIO:
    return render_png(build_landscape(name, track_type, palette_name), PHOTO_WIDTH)


def draw_video(name: str, track_type: TrackType) -> BytesIO:
    """Return an MP4 file of one jump."""
    landscape = build_landscape(name, track_type, "dusk")
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=VIDEO_FRAME_RATE)
        stream.width, stream.height = VIDEO_WIDTH, VIDEO_HEIGHT
        for index in range(VIDEO_FRAME_COUNT):
            progress = index / (VIDEO_FRAME_COUNT - 1)
            pose = {
                "rider_x": 115 + 155 * progress,
                "rider_y": 98 + 14 * progress - 50 * math.sin(math.pi * progress),
                "rider_angle": -35 + 40 * progress,
            }
            picture = Image.open(render_png(landscape | pose, VIDEO_WIDTH)).convert("RGB")
            image = picture.crop((0, 0, VIDEO_WIDTH, VIDEO_HEIGHT))
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    output.seek(0)
    return output
