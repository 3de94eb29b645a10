"""Turns every failure into the `{code, message}` body."""

import errno
from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sheaf.api.validation_messages import build_validation_message
from sheaf.errors import ProductError

logger = structlog.get_logger()

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, shutdown.
TRANSIENT_SQLSTATE_CLASSES = {"08", "40", "53", "57"}
UNAVAILABLE_MESSAGE = "Sheaf is temporarily unavailable. Try again in a moment."


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def build_product_error_response(error: ProductError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.message, error.headers)


def _is_transient(error: Exception) -> bool:
    if not isinstance(error, DBAPIError):
        return True
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return error.connection_invalidated or sqlstate[:2] in TRANSIENT_SQLSTATE_CLASSES


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ProductError)
    async def handle_product_error(request: Request, error: ProductError) -> JSONResponse:
        return build_product_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        message = build_validation_message(error.errors()[0])
        return build_error_response(422, "invalid_input", message.encode(errors="replace").decode())

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an error raised while it reads the body, such as the size limit's.
        if isinstance(error.__cause__, ProductError):
            return build_product_error_response(error.__cause__)
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable(request: Request, error: Exception) -> JSONResponse:
        if not _is_transient(error):
            raise error
        logger.error("dependency_unavailable", error=type(error).__name__)
        if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
            message = "The server’s storage is full, so nothing was saved. Tell your administrator."
            return build_error_response(507, "storage_full", message)
        return build_error_response(503, "unavailable", UNAVAILABLE_MESSAGE, {"Retry-After": "5"})

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(500, "internal_error", "Something went wrong on our side.")
