"""Conversion of every exception to an ErrorResponse that never echoes the input."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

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
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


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
    app.exception_handler(exc.OperationalError)(handle_database_outage)
    app.exception_handler(exc.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
