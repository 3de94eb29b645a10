"""Cuts a text into short passages, so that a snippet never needs the whole text."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import Literal, NamedTuple
from uuid import UUID

import regex

from sheaf.content.tokenizer import Token

PassageSource = Literal["title", "text", "comment", "file_name"]

MAX_PASSAGE_LENGTH = 600
MIN_PASSAGE_LENGTH = 300
# In order of preference: the end of a sentence, any whitespace, any other word boundary.
BOUNDARY_PATTERNS = (
    regex.compile(r"(?r)[.!?]\s+|[。！？]"),
    regex.compile(r"(?r)\s+"),
    regex.compile(r"(?r)[\p{P}\p{S}]"),
)
# Ends the words of a text, so that no phrase continues into the next text.
END_OF_TEXT = " |"


@dataclass(frozen=True)
class SourceText:
    source: PassageSource
    text: str
    page_offsets: Sequence[int] = ()
    ocr_pages: Sequence[int] = ()
    comment_id: UUID | None = None


class Passage(NamedTuple):
    """`words` and `terms` have a space before each entry, so that LIKE can match whole ones."""

    source: PassageSource
    page_number: int | None
    is_scanned: bool
    comment_id: UUID | None
    text: str
    words: str
    terms: str


def build_passages(source: SourceText, tokens: list[Token]) -> list[Passage]:
    """Returns the passages of `source` that hold any of its `tokens`. None spans two pages."""
    token_starts = [token.start for token in tokens]
    page_bounds = pairwise([0, *source.page_offsets[1:], len(source.text)])
    passages = []
    for page_number, (page_start, page_end) in enumerate(page_bounds, start=1):
        for start, end in _split_range(source.text, page_start, page_end):
            own_tokens = tokens[bisect_left(token_starts, start) : bisect_left(token_starts, end)]
            if not own_tokens:
                continue
            words = " ".join(token.word for token in own_tokens)
            terms = " ".join(dict.fromkeys(token.term for token in own_tokens))
            passages.append(
                Passage(
                    source=source.source,
                    page_number=page_number if source.page_offsets else None,
                    is_scanned=page_number in source.ocr_pages,
                    comment_id=source.comment_id,
                    text=source.text[start:end].strip(),
                    words=f" {words}{END_OF_TEXT if own_tokens[-1] is tokens[-1] else ''}",
                    terms=f" {terms} ",
                )
            )
    return passages


def _split_range(text: str, start: int, end: int) -> Iterator[tuple[int, int]]:
    while end - start > MAX_PASSAGE_LENGTH:
        boundary = _find_boundary(text, start + MIN_PASSAGE_LENGTH, start + MAX_PASSAGE_LENGTH)
        yield start, boundary
        start = boundary
    yield start, end


def _find_boundary(text: str, earliest: int, latest: int) -> int:
    for pattern in BOUNDARY_PATTERNS:
        if boundary := pattern.search(text, earliest, latest):
            offset: int = boundary.end()
            return offset
    return latest
