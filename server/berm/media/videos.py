"""Remuxes an uploaded MP4 for streaming, without metadata, and extracts a poster frame."""

from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream
from PIL import Image

from berm.media.errors import STORAGE_FULL_ERRNOS, UnsupportedVideoError, VideoTooLongError
from berm.media.limits import MAX_VIDEO_PIXEL_COUNT, MAX_VIDEO_SECONDS
from berm.media.photos import save_jpeg

POSTER_SIZE = 1280
# A recording stopped at 5:00 is a few frames longer.
DURATION_TOLERANCE_SECONDS = 0.5

# FFmpeg's MP4 demuxer also reads QuickTime and HEIC, which declare none of these brands.
_MP4_BRANDS = ("isom", "iso2", "iso4", "iso5", "iso6", "mp41", "mp42", "avc1")
# The sample entry to write for each codec. iOS plays HEVC as hvc1 only, not as FFmpeg's hev1.
_VIDEO_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1", "av1": "av01", "vp9": "vp09"}


def convert_video(source: BinaryIO, video_path: Path, poster_path: Path) -> None:
    try:
        with _open_mp4(source) as container:
            _validate_container(container)
            with av.open(
                video_path, "w", format="mp4", container_options={"movflags": "+faststart"}
            ) as output:
                _copy_streams(container, output)
        with _open_mp4(video_path) as container:
            poster = _extract_poster(container)
    except av.FFmpegError as error:
        if error.errno in STORAGE_FULL_ERRNOS:
            raise
        raise UnsupportedVideoError from error
    save_jpeg(poster, poster_path, POSTER_SIZE)


def _open_mp4(source: BinaryIO | Path) -> InputContainer:
    # A fixed format keeps FFmpeg from following a playlist to other files or hosts.
    return av.open(source, "r", format="mp4", options={"max_pixels": str(MAX_VIDEO_PIXEL_COUNT)})


def _validate_container(container: InputContainer) -> None:
    metadata = container.metadata
    brands = metadata.get("major_brand", "") + metadata.get("compatible_brands", "")
    if not any(brand in brands for brand in _MP4_BRANDS) or not container.streams.video:
        raise UnsupportedVideoError
    decoder = container.streams.video[0].codec_context
    if (
        decoder is None
        or decoder.codec.canonical_name not in _VIDEO_CODEC_TAGS
        or not 0 < decoder.width * decoder.height <= MAX_VIDEO_PIXEL_COUNT
    ):
        raise UnsupportedVideoError
    _validate_duration((container.duration or 0) / av.time_base)


def _validate_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise VideoTooLongError


def _copy_streams(container: InputContainer, output: OutputContainer) -> None:
    """Copy the first video and audio streams. Data streams are dropped: they carry GPS."""
    video = container.streams.video[0]
    output_video = output.add_stream_from_template(video, opaque=True)
    codec_name = video.codec_context.codec.canonical_name
    output_video.codec_context.codec_tag = _VIDEO_CODEC_TAGS[codec_name]
    output_streams: dict[int, Stream] = {video.index: output_video}
    for audio in container.streams.audio:
        # Some cameras write A-law or ADPCM, which the muxer refuses and phones cannot play.
        decoder = audio.codec_context
        if decoder and decoder.codec.canonical_name in output.supported_codecs:
            output_streams[audio.index] = output.add_stream_from_template(audio, opaque=True)
            break

    for packet in container.demux(*(container.streams[index] for index in output_streams)):
        if packet.is_corrupt:
            raise UnsupportedVideoError
        if packet.dts is None:
            continue
        # The duration in the header is only a declaration.
        start_time = container.streams[packet.stream_index].start_time or 0
        _validate_duration(float((packet.dts - start_time) * packet.time_base))
        packet.stream = output_streams[packet.stream_index]
        output.mux(packet)
    # A container without packets has written no file yet.
    output.start_encoding()


def _extract_poster(container: InputContainer) -> Image.Image:
    """Return the key frame nearest before a third of the video: many start with a black frame."""
    # The muxer omits a stream that had no packets.
    if not container.streams.video:
        raise UnsupportedVideoError
    container.seek((container.duration or 0) // 3)
    frame = next(container.decode(video=0), None)
    if frame is None:
        raise UnsupportedVideoError
    return frame.to_image().rotate(frame.rotation, expand=True)
