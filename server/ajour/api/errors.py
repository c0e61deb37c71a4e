"""Maps every exception to the API's one error shape, for HTTP responses and socket acknowledgements alike."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from ajour.domain.errors import AppError
from ajour.schemas.base import ErrorResponse

DATA_EXCEPTION_SQLSTATE_CLASS = "22"

logger = structlog.get_logger()


def describe_error(error: Exception) -> tuple[int, ErrorResponse]:
    """Return the HTTP status and the body for `error`, and log it if it is the server's fault."""
    if isinstance(error, AppError):
        return error.status_code, ErrorResponse(code=error.code, message=error.message, values=error.values)
    if isinstance(error, RequestValidationError):
        fields = {".".join(map(str, detail["loc"][1:])): detail["msg"] for detail in error.errors()}
        return 422, ErrorResponse(code="invalid_input", message="request failed validation", fields=fields)
    if isinstance(error, HTTPException):
        return error.status_code, ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    if is_data_exception(error):
        return 422, ErrorResponse(code="invalid_input", message="a value is out of range or has a NUL character")
    logger.error("request_failed", exc_info=error)
    if isinstance(error, DBAPIError | OSError):
        return 503, ErrorResponse(code="server_unavailable", message="the database or the media store failed")
    return 500, ErrorResponse(code="server_error", message="unexpected server error")


def is_data_exception(error: Exception) -> bool:
    sqlstate = getattr(error.orig, "sqlstate", None) if isinstance(error, DBAPIError) else None
    return str(sqlstate).startswith(DATA_EXCEPTION_SQLSTATE_CLASS)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    status_code, body = describe_error(error)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if "retryAfterSeconds" in body.values:
        headers["Retry-After"] = str(body.values["retryAfterSeconds"])
    return JSONResponse(body.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (AppError, RequestValidationError, HTTPException, DBAPIError, OSError, Exception):
        app.add_exception_handler(error_type, handle_error)
