"""Request body limits, and the response to a body that exceeds one."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shelflight.core.error_handlers import build_error_response
from shelflight.core.errors import ContentTooLargeError

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def build_size_error() -> ContentTooLargeError:
    return ContentTooLargeError(
        "content_too_large", "That is too large to send. Photos can be 5 MB, and text 64 KB."
    )


class BodyLimitResponseMiddleware:
    """Replace the plain-text 413 response of Starlette, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == ContentTooLargeError.status
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = build_size_error()
            response = build_error_response(error.status, error.code, error.message)
            await response(scope, receive, send)
