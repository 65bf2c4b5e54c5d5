"""Serves stored media. These routes take no token: a video player cannot send one."""

import asyncio
import pathlib
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from berm.dependencies import AppResources
from berm.errors import NotFoundError
from berm.media import storage

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
FILE_RESPONSE = {"content": {"image/jpeg": BINARY_CONTENT, "video/mp4": BINARY_CONTENT}}
FILE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}
# Each chunk costs a round trip to a thread, and the default is 64 KB.
CHUNK_BYTES = 512 * 1024

MediaKey = Annotated[str, Path(pattern=storage.MEDIA_KEY_PATTERN)]

router = APIRouter(
    prefix="/media",
    tags=["media"],
    responses={200: FILE_RESPONSE, 206: {"description": "The requested range", **FILE_RESPONSE}},
)


@router.get("/{key}", response_class=FileResponse)
async def get_media(key: MediaKey, resources: AppResources) -> FileResponse:
    """Return a photo or a video. Supports the Range header."""
    return await build_file_response(
        storage.get_media_path(resources.settings.media_directory, key)
    )


@router.get("/{key}/thumbnail", response_class=FileResponse)
async def get_media_thumbnail(key: MediaKey, resources: AppResources) -> FileResponse:
    """Return the thumbnail of a photo or the poster frame of a video."""
    return await build_file_response(
        storage.get_thumbnail_path(resources.settings.media_directory, key)
    )


async def build_file_response(path: pathlib.Path) -> FileResponse:
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError("No media file has this key.")
    response = FileResponse(path, headers=FILE_HEADERS)
    response.chunk_size = CHUNK_BYTES
    return response
