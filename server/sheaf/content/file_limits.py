"""The limits on an uploaded file's content, and the error for a file that cannot be read."""

from typing import Literal

MAX_UNPACKED_BYTES = 500 * 1024 * 1024
MAX_PAGE_COUNT = 2_000
MAX_PIXEL_COUNT = 100_000_000
MAX_TEXT_LENGTH = 10_000_000

FailureReason = Literal[
    "encrypted",
    "damaged",
    "unpacked_too_large",
    "too_many_pages",
    "too_many_pixels",
    "too_complex",
    "tool_missing",
    "unknown_encoding",
    "unsupported",
    "server_error",
]


class UnreadableFileError(Exception):
    """`detail` is written to the log, so it never contains text from the file."""

    def __init__(self, reason: FailureReason, detail: str) -> None:
        super().__init__(reason, detail)
        self.reason = reason
        self.detail = detail


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise UnreadableFileError("too_many_pages", f"page_count {page_count} > {MAX_PAGE_COUNT}")
