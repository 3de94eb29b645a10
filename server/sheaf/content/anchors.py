"""Ties a quote to one position in a text, and finds that position in later versions."""

import re
from dataclasses import dataclass

from sheaf.content.quotes import collapse_whitespace, find_quote

CONTEXT_LENGTH = 32
UP_TO_FIRST_WORD = re.compile(r"\W*\w+")


@dataclass(frozen=True)
class Anchor:
    quote: str
    prefix: str = ""
    suffix: str = ""
    # Whether `quote` occurred more than once in the text that it was selected from.
    is_repeated: bool = False


def capture_anchor(text: str, selection: Anchor) -> Anchor:
    """Returns `selection` with its context read from `text`, or unchanged if `text` lacks it."""
    span = find_quote(text, selection.quote, selection.prefix, selection.suffix)
    if span is None:
        return selection
    start, end = span
    return Anchor(
        quote=selection.quote,
        prefix=text[max(start - CONTEXT_LENGTH, 0) : start],
        suffix=text[end : end + CONTEXT_LENGTH],
        is_repeated=collapse_whitespace(text).count(collapse_whitespace(text[start:end])) > 1,
    )


def is_anchor_present(text: str, anchor: Anchor) -> bool:
    """Whether `text` still has the quoted passage, as opposed to the same words elsewhere.

    One side of the context must be intact: its nearest word for a quote that was unique, and all
    of it for a quote that was repeated.
    """
    span = find_quote(text, anchor.quote, anchor.prefix, anchor.suffix)
    if span is None:
        return False
    if not anchor.prefix and not anchor.suffix:
        return True
    start, end = span
    text_before = text[max(start - 2 * CONTEXT_LENGTH, 0) : start]
    text_after = text[end : end + 2 * CONTEXT_LENGTH]
    return _has_context(text_after, anchor.suffix, anchor.is_repeated) or _has_context(
        text_before[::-1], anchor.prefix[::-1], anchor.is_repeated
    )


def _has_context(actual_text: str, expected_text: str, is_repeated: bool) -> bool:
    """Both texts start at the quote and run away from it."""
    actual, expected = " ".join(actual_text.split()), " ".join(expected_text.split())
    nearest_word = UP_TO_FIRST_WORD.match(expected)
    if nearest_word is None:
        # The quote was at an end of the text, where another occurrence may be now.
        return actual == expected and not is_repeated
    return actual.startswith(expected if is_repeated else nearest_word[0])
