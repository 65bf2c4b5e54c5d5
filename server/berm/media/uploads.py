"""Receives a multipart upload under a size limit and stores it."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect, Request
from starlette.types import Message

from berm.errors import FieldErrorCode, InvalidInputError
from berm.media import errors, limits, storage

FILE_FIELD_NAME = "file"
# Allowance for the boundaries and part headers around the file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
INACTIVITY_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)
# Bounds the CPU and memory that conversions take from other requests.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


@dataclass(frozen=True)
class MediaKind:
    max_bytes: int
    size_error: type[errors.UploadError]
    store_file: Callable[[Path, BinaryIO], str]


PHOTO = MediaKind(limits.MAX_PHOTO_BYTES, errors.PhotoTooLargeError, storage.store_photo)
VIDEO = MediaKind(limits.MAX_VIDEO_BYTES, errors.VideoTooLargeError, storage.store_video)


async def store_upload(request: Request, kind: MediaKind, media_directory: Path) -> str:
    """Read the body of `request` into an anonymous temporary file, store it and return its key."""
    try:
        async with _limit_body(request, kind).form(max_files=1, max_fields=10) as form:
            file = form.get(FILE_FIELD_NAME)
            if not isinstance(file, UploadFile):
                raise InvalidInputError(
                    f"The multipart field {FILE_FIELD_NAME!r} must hold a file.",
                    fields={FILE_FIELD_NAME: FieldErrorCode.REQUIRED},
                )
            if (file.size or 0) > kind.max_bytes:
                raise kind.size_error
            return await asyncio.get_running_loop().run_in_executor(
                conversion_executor, kind.store_file, media_directory, file.file
            )
    except (ClientDisconnect, TimeoutError) as error:
        raise errors.UploadInterruptedError from error
    except OSError as error:
        if error.errno not in errors.STORAGE_FULL_ERRNOS:
            raise
        logger.error("No space in MEDIA_DIRECTORY or TMPDIR: %s", error.strerror)
        raise errors.StorageFullError from error


def _limit_body(request: Request, kind: MediaKind) -> Request:
    """Return `request` with a body that raises `kind.size_error` when it exceeds the limit.

    FastAPI's `max_body_size` cannot raise an error with the code and the limit of `kind`.
    """
    remaining_bytes = kind.max_bytes + MULTIPART_OVERHEAD_BYTES
    if int(request.headers.get("content-length", 0)) > remaining_bytes:
        raise kind.size_error

    async def receive_message() -> Message:
        nonlocal remaining_bytes
        async with asyncio.timeout(INACTIVITY_TIMEOUT_SECONDS):
            message = await request.receive()
        remaining_bytes -= len(message.get("body", b""))
        if remaining_bytes < 0:
            raise kind.size_error
        return message

    return Request(request.scope, receive_message)
