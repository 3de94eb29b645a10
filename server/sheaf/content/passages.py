"""Cuts a text into short passages, so that a snippet never needs the whole text."""

from collections.abc import Iterator

import regex

MAX_PASSAGE_LENGTH = 600
MIN_PASSAGE_LENGTH = 300
# In order of preference: the end of a sentence, any whitespace, any other word boundary.
BOUNDARY_PATTERNS = (
    regex.compile(r"(?r)[.!?]\s+|[。！？]"),
    regex.compile(r"(?r)\s+"),
    regex.compile(r"(?r)[\p{P}\p{S}]"),
)


def split_passages(text: str) -> Iterator[tuple[int, int]]:
    """Yields consecutive (start, end) offsets that cover `text`."""
    start = 0
    while start < len(text):
        end = _find_passage_end(text, start)
        yield start, end
        start = end


def _find_passage_end(text: str, start: int) -> int:
    limit = start + MAX_PASSAGE_LENGTH
    if limit >= len(text):
        return len(text)
    for pattern in BOUNDARY_PATTERNS:
        if boundary := pattern.search(text, start + MIN_PASSAGE_LENGTH, limit):
            end: int = boundary.end()
            return end
    return limit
