"""Errors that services raise. Each becomes an `{error, message}` response."""

from http import HTTPStatus


class ServiceError(Exception):
    """`code` is a stable identifier for programs; `message` is shown to the user."""

    status: HTTPStatus

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.headers = headers


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT


class ContentTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ServiceError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
