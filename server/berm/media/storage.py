"""Stores photos and videos in the media directory under random keys.

A key is 128 random bits and the file's extension. Media requests carry no token, so a key
must be unguessable, and a key's content never changes. These functions block: call them in
a thread.
"""

import logging
import os
import secrets
import shutil
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from berm.media.photos import convert_photo
from berm.media.videos import convert_video

MEDIA_KEY_PATTERN = r"^[0-9a-f]{32}\.(jpg|mp4)$"
STAGING_DIRECTORY_NAME = "staging"
MAX_STAGING_AGE_SECONDS = 60 * 60

logger = logging.getLogger(__name__)


def get_media_path(media_directory: Path, key: str) -> Path:
    return media_directory / key[:2] / key


def get_thumbnail_path(media_directory: Path, key: str) -> Path:
    """Return the path of a photo's thumbnail or of a video's poster."""
    return media_directory / key[:2] / f"{key}.thumbnail.jpg"


def store_photo(media_directory: Path, source: BinaryIO) -> str:
    """Store the JPEG or PNG in `source` with its thumbnail, and return its key."""
    return _store_media(media_directory, source, convert_photo, extension="jpg")


def store_video(media_directory: Path, source: BinaryIO) -> str:
    """Store the MP4 in `source` with its poster, and return its key."""
    return _store_media(media_directory, source, convert_video, extension="mp4")


def delete_media(media_directory: Path, *keys: str | None) -> None:
    """Delete the files of `keys`. A failure is only logged: the change is already committed."""
    for key in filter(None, keys):
        try:
            get_media_path(media_directory, key).unlink(missing_ok=True)
            get_thumbnail_path(media_directory, key).unlink(missing_ok=True)
        except OSError:
            logger.exception("Could not delete a file from media_directory=%s", media_directory)


def _store_media(
    media_directory: Path,
    source: BinaryIO,
    convert: Callable[[BinaryIO, Path, Path], None],
    extension: str,
) -> str:
    """Convert `source` in a staging directory, so that only complete files get a key."""
    key = f"{secrets.token_hex(16)}.{extension}"
    paths = (get_media_path(media_directory, key), get_thumbnail_path(media_directory, key))
    staging_root = media_directory / STAGING_DIRECTORY_NAME
    staging_root.mkdir(parents=True, exist_ok=True)
    _delete_stale_staging_directories(staging_root)
    with TemporaryDirectory(dir=staging_root) as staging_directory:
        staged_media, staged_thumbnail = (Path(staging_directory, path.name) for path in paths)
        convert(source, staged_media, staged_thumbnail)
        try:
            for staged_path, path in zip((staged_media, staged_thumbnail), paths, strict=True):
                _move_durably(staged_path, path)
        except OSError:
            delete_media(media_directory, key)
            raise
    return key


def _move_durably(source_path: Path, destination_path: Path) -> None:
    with source_path.open("rb") as file:
        os.fsync(file.fileno())
    destination_path.parent.mkdir(exist_ok=True)
    source_path.rename(destination_path)


def _delete_stale_staging_directories(staging_root: Path) -> None:
    """Delete what a process left behind when it was killed during a conversion."""
    for directory in staging_root.iterdir():
        # Another upload may remove the directory at the same time.
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > MAX_STAGING_AGE_SECONDS:
                shutil.rmtree(directory)
