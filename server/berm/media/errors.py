"""The refusals of an upload. Each message names the limit or the accepted formats."""

import errno
from typing import ClassVar

from berm.errors import ApiError, ErrorCode
from berm.media import limits

STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


class UploadError(ApiError):
    message: ClassVar[str]

    def __init__(self) -> None:
        super().__init__(self.message)


class UploadInterruptedError(UploadError):
    message = "The connection closed or stalled before the end of the request body."


class PhotoTooLargeError(UploadError):
    status_code = 413
    default_code = ErrorCode.PHOTO_TOO_LARGE
    message = f"The photo exceeds the limit of {limits.MAX_PHOTO_BYTES // limits.MEGABYTE} MB."


class PhotoResolutionError(UploadError):
    status_code = 422
    default_code = ErrorCode.PHOTO_RESOLUTION_TOO_HIGH
    message = f"The photo exceeds the limit of {limits.MAX_PHOTO_PIXEL_COUNT // 10**6} megapixels."


class UnsupportedPhotoError(UploadError):
    status_code = 415
    default_code = ErrorCode.UNSUPPORTED_PHOTO
    message = "The photo must be an intact JPEG or PNG file."


class VideoTooLargeError(UploadError):
    status_code = 413
    default_code = ErrorCode.VIDEO_TOO_LARGE
    message = f"The video exceeds the limit of {limits.MAX_VIDEO_BYTES // limits.MEGABYTE} MB."


class VideoTooLongError(UploadError):
    status_code = 422
    default_code = ErrorCode.VIDEO_TOO_LONG
    message = f"The video exceeds the limit of {limits.MAX_VIDEO_SECONDS // 60} minutes."


class UnsupportedVideoError(UploadError):
    status_code = 415
    default_code = ErrorCode.UNSUPPORTED_VIDEO
    message = "The video must be an intact MP4 file (H.264, HEVC, AV1 or VP9, up to 8K)."


class StorageFullError(UploadError):
    status_code = 507
    default_code = ErrorCode.STORAGE_FULL
    message = "The server has no disk space for the file."
