"""Refuses oversized bodies while they stream: FastAPI reads a body before authenticating."""

import re

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sheaf.api.error_handlers import build_error_response, build_product_error_response
from sheaf.errors import TooLargeError
from sheaf.limits import (
    FILE_TOO_LARGE_MESSAGE,
    MAX_FILE_BYTES,
    MAX_JSON_BYTES,
    MAX_RICH_TEXT_BYTES,
    RICH_TEXT_TOO_LARGE_MESSAGE,
)

RICH_TEXT_PATH = re.compile(r"/documents(/[^/]+/versions)?")
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# A two-byte UTF-8 character takes six bytes as a JSON escape.
JSON_ESCAPE_FACTOR = 3


def get_body_limit(path: str) -> tuple[int, TooLargeError]:
    """The services check the exact size of a file or of rich text; this bounds the envelope."""
    if path == "/files":
        error = TooLargeError("file_too_large", FILE_TOO_LARGE_MESSAGE)
        return MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES, error
    if RICH_TEXT_PATH.fullmatch(path):
        error = TooLargeError("rich_text_too_large", RICH_TEXT_TOO_LARGE_MESSAGE)
        return MAX_RICH_TEXT_BYTES * JSON_ESCAPE_FACTOR + MAX_JSON_BYTES, error
    return MAX_JSON_BYTES, TooLargeError("body_too_large", "Request too large (256 KB max)")


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        # No search query is an error, and the tokenizer treats NUL as a separator.
        has_nul_parameter = b"%00" in scope["query_string"] and scope["path"] != "/search"
        if "\x00" in scope["path"] or has_nul_parameter:
            response = build_error_response(422, "invalid_input", "The URL must not contain NUL")
            return await response(scope, receive, send)

        limit_bytes, error = get_body_limit(scope["path"])
        if int(Headers(scope=scope).get("content-length", 0)) > limit_bytes:
            return await build_product_error_response(error)(scope, receive, send)

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise error
            return message

        return await self.app(scope, receive_within_limit, send)
