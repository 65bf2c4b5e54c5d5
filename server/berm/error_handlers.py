"""Conversion of every exception to an ErrorResponse that never echoes the input."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from berm.config import MAX_BODY_BYTES
from berm.database import OUTAGE_ERRORS
from berm.errors import (
    ApiError,
    ConflictError,
    ErrorCode,
    ErrorResponse,
    FieldErrorCode,
    InvalidInputError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
}
ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.BODY_TOO_LARGE,
}
MESSAGE_BY_STATUS = {413: f"The request body exceeds the limit of {MAX_BODY_BYTES // 1024} KB."}


def build_error_response(status: int, detail: str, headers: Mapping[str, str] | None) -> Response:
    """Build the answer to an error that FastAPI or Starlette detected."""
    body = ErrorResponse(
        code=ERROR_CODE_BY_STATUS.get(status, ErrorCode.BAD_REQUEST),
        message=MESSAGE_BY_STATUS.get(status, detail),
    )
    return JSONResponse(body.model_dump(), status, headers)


class PlainTextErrorMiddleware:
    """Replaces the errors that Starlette sends as plain text, without calling a handler.

    Those are a Content-Length over `max_body_size` and an invalid Range header.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] >= 400:
                headers = dict(Headers(scope=message))
                if headers.pop("content-type", "").startswith("text/plain"):
                    is_replaced = True
                    headers.pop("content-length", None)
                    status = HTTPStatus(message["status"])
                    await build_error_response(status, status.phrase, headers)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return JSONResponse(error.response.model_dump(), error.status_code, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    fields = {}
    messages = []
    for item in error.errors():
        source, *path = item["loc"]
        field = ".".join(map(str, path)) or source
        fields[field] = FIELD_CODE_BY_PYDANTIC_TYPE.get(item["type"], FieldErrorCode.INVALID)
        messages.append(f"{field}: {item['msg']}")
    return await handle_api_error(request, InvalidInputError("; ".join(messages), fields=fields))


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    return build_error_response(error.status_code, error.detail, error.headers)


async def handle_integrity_error(request: Request, error: exc.IntegrityError) -> Response:
    """Answer a request that lost a race, such as a write by an account that was just deleted."""
    logger.warning("Constraint violation in %s: %s", request.url.path, type(error.orig).__name__)
    conflict = ConflictError("The request conflicts with a concurrent change.")
    return await handle_api_error(request, conflict)


async def handle_database_outage(request: Request, error: exc.SQLAlchemyError) -> Response:
    logger.warning("PostgreSQL is unavailable: %s", error.args[0])
    outage = ServiceUnavailableError("The database is unavailable.", headers={"Retry-After": "2"})
    return await handle_api_error(request, outage)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal server error.")
    return JSONResponse(body.model_dump(), 500)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(exc.IntegrityError)(handle_integrity_error)
    for error_class in OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
