"""Conversion of every exception to an `{error, message}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from shelflight.core.errors import ServiceError
from shelflight.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_MESSAGES = {
    HTTPStatus.BAD_REQUEST: "We couldn’t read that request.",
    HTTPStatus.NOT_FOUND: "We couldn’t find that.",
}


def build_error_response(
    status: HTTPStatus, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(error=code, message=message).model_dump(), status, headers)


async def handle_service_error(_: Request, error: ServiceError) -> JSONResponse:
    return build_error_response(error.status, error.code, error.message, error.headers)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    field_name = [part for part in first_error["loc"] if isinstance(part, str)][-1]
    reason = first_error["msg"].removeprefix("Value error, ")
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", f"Check {field_name!r}: {reason}."
    )


async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    message = FRAMEWORK_ERROR_MESSAGES.get(status, f"{status.phrase}.")
    return build_error_response(status, status.name.lower(), message, error.headers)


async def handle_database_outage(_: Request, error: OperationalError) -> JSONResponse:
    logger.error("PostgreSQL is unavailable: %s", error.orig)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE,
        "service_unavailable",
        "ShelfLight is unavailable right now. Try again in a moment.",
    )


async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
    """Answer a write that lost a race, such as one concurrent with the account's deletion."""
    # The exception's message is omitted because it quotes the row's values.
    logger.warning("%s in statement: %s", type(error.orig).__name__, error.statement)
    return build_error_response(
        HTTPStatus.CONFLICT, "conflict", "That changed while you were saving. Try again."
    )


async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Something went wrong. Try again."
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(InterfaceError)(handle_database_outage)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(Exception)(handle_unexpected_error)
