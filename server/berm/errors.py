"""The errors that services raise, and the body that the API answers with."""

from enum import StrEnum
from typing import ClassVar

from berm.schemas import ResponseModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    VALIDATION_FAILED = "validation_failed"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    PHOTO_TOO_LARGE = "photo_too_large"
    PHOTO_RESOLUTION_TOO_HIGH = "photo_resolution_too_high"
    UNSUPPORTED_PHOTO = "unsupported_photo"
    VIDEO_TOO_LARGE = "video_too_large"
    VIDEO_TOO_LONG = "video_too_long"
    UNSUPPORTED_VIDEO = "unsupported_video"
    STORAGE_FULL = "storage_full"

    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_RESET_TOKEN = "invalid_reset_token"

    CURSOR_EXPIRED = "cursor_expired"
    VERSION_CONFLICT = "version_conflict"

    TRACK_NOT_PUBLISHED = "track_not_published"
    TRACK_STATUS_CONFLICT = "track_status_conflict"
    TRACK_HAS_ADMINISTRATOR = "track_has_administrator"
    CANNOT_RATE_OWN_TRACK = "cannot_rate_own_track"
    NOTICE_LIMIT_REACHED = "notice_limit_reached"


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    INVALID = "invalid"
    EMAIL_TAKEN = "email_taken"
    WRONG_PASSWORD = "wrong_password"
    UNKNOWN_USER = "unknown_user"


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = None


class ApiError(Exception):
    """An error that becomes an ErrorResponse. A subclass sets the status and the default code."""

    status_code: ClassVar[int] = 400
    default_code: ClassVar[ErrorCode] = ErrorCode.BAD_REQUEST

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        fields: dict[str, FieldErrorCode] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.response = ErrorResponse(
            code=code or self.default_code, message=message, fields=fields
        )
        self.headers = headers


class UnauthenticatedError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.CONFLICT


class CursorExpiredError(ApiError):
    status_code = 410
    default_code = ErrorCode.CURSOR_EXPIRED


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.VALIDATION_FAILED


class RateLimitedError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.SERVICE_UNAVAILABLE
