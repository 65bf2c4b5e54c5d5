"""Uploads of a track's photo and video.

The routes declare no `UploadFile` parameter, because FastAPI would read the whole body before
it authorizes the caller.
"""

import sys
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from berm.auth.dependencies import CurrentCaller
from berm.auth.sign_ins import Caller
from berm.dependencies import AppResources
from berm.media.limits import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS
from berm.media.uploads import FILE_FIELD_NAME, PHOTO, VIDEO, store_upload
from berm.tracks.access import require_editable_track
from berm.tracks.media_schemas import PhotoUpload, VideoUpload
from berm.tracks.media_service import replace_media_key

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {FILE_FIELD_NAME: {"type": "string", "format": "binary"}},
    "required": [FILE_FIELD_NAME],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
# The app reads `x-limits`, to refuse a file before it sends it.
PHOTO_OPENAPI = {"requestBody": UPLOAD_BODY, "x-limits": {"maxBytes": MAX_PHOTO_BYTES}}
VIDEO_OPENAPI = {
    "requestBody": UPLOAD_BODY,
    "x-limits": {"maxBytes": MAX_VIDEO_BYTES, "maxSeconds": MAX_VIDEO_SECONDS},
}

# `store_upload` enforces the size limits, so the application's small default is lifted.
router = APIRouter(prefix="/tracks/{track_id}", tags=["tracks"], max_body_size=sys.maxsize)


async def get_uploader(track_id: UUID, caller: CurrentCaller, resources: AppResources) -> Caller:
    """Authorize the upload, and release the database connection before the body is read."""
    async with resources.database.read() as session:
        await require_editable_track(session, caller, track_id)
    return caller


Uploader = Annotated[Caller, Depends(get_uploader)]


@router.post("/photo", openapi_extra=PHOTO_OPENAPI)
async def upload_track_photo(
    track_id: UUID, request: Request, caller: Uploader, resources: AppResources
) -> PhotoUpload:
    """Replace the photo with a JPEG or PNG of up to 10 MB."""
    key = await store_upload(request, PHOTO, resources.settings.media_directory)
    await replace_media_key(resources, caller, track_id, "photo_key", key)
    return PhotoUpload(photo_key=key)


@router.post("/video", openapi_extra=VIDEO_OPENAPI)
async def upload_track_video(
    track_id: UUID, request: Request, caller: Uploader, resources: AppResources
) -> VideoUpload:
    """Replace the video with an MP4 of up to 200 MB and 5 minutes."""
    key = await store_upload(request, VIDEO, resources.settings.media_directory)
    await replace_media_key(resources, caller, track_id, "video_key", key)
    return VideoUpload(video_key=key)


@router.delete("/photo", status_code=204)
async def delete_track_photo(
    track_id: UUID, caller: CurrentCaller, resources: AppResources
) -> None:
    await replace_media_key(resources, caller, track_id, "photo_key", None)


@router.delete("/video", status_code=204)
async def delete_track_video(
    track_id: UUID, caller: CurrentCaller, resources: AppResources
) -> None:
    await replace_media_key(resources, caller, track_id, "video_key", None)
