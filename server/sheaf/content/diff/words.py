"""Tokenizes text and compares two token sequences."""

import os.path
import re
from collections.abc import Iterator

import regex

from sheaf.content.diff.matching import find_matches
from sheaf.content.diff.results import Operation, Segment

UNSPACED_SCRIPTS = r"\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}\p{Tibetan}"
WORD_CHARACTER = rf"[\w--[{UNSPACED_SCRIPTS}]]"
# A token is a word, a number such as 1,250.50, or one grapheme cluster, with its trailing spaces.
UNICODE_TOKEN = regex.compile(
    rf"\n|(?:{WORD_CHARACTER}+(?:(?:['’]|(?<=\d)[.,](?=\d)){WORD_CHARACTER}+)*|\X)[^\S\n]*",
    regex.VERSION1,
)
# The same grammar for ASCII text, which the standard engine matches several times faster.
ASCII_TOKEN = re.compile(r"\n|(?:\w+(?:(?:'|(?<=\d)[.,](?=\d))\w+)*|.)[^\S\n]*", re.ASCII)


def split_tokens(text: str) -> list[str]:
    """Returns tokens whose concatenation is `text`."""
    tokens: list[str] = (ASCII_TOKEN if text.isascii() else UNICODE_TOKEN).findall(text)
    return tokens


def get_token_keys(tokens: list[str]) -> list[str]:
    """Strips trailing spaces, so that a word stays equal when punctuation is added after it."""
    return [token.rstrip() or token for token in tokens]


def count_words(text: str) -> int:
    """Counts the tokens that start with a letter or digit."""
    return sum(token[0].isalnum() for token in split_tokens(text))


def diff_words(old_text: str, new_text: str) -> list[Segment]:
    """Returns maximal segments; within one change, the deletion precedes the insertion."""
    segments: list[Segment] = []
    equal_parts: list[str] = []
    deleted = inserted = ""
    for operation, text in _generate_pieces(split_tokens(old_text), split_tokens(new_text)):
        if operation == "delete":
            deleted += text
        elif operation == "insert":
            inserted += text
        else:
            if deleted or inserted:
                spaces = _get_common_trailing_spaces(deleted, inserted)
                segments.append(Segment("equal", "".join(equal_parts)))
                segments.append(Segment("delete", deleted.removesuffix(spaces)))
                segments.append(Segment("insert", inserted.removesuffix(spaces)))
                equal_parts, deleted, inserted = [spaces], "", ""
            equal_parts.append(text)
    segments.append(Segment("equal", "".join(equal_parts)))
    return [segment for segment in segments if segment.text]


def _generate_pieces(old: list[str], new: list[str]) -> Iterator[tuple[Operation, str]]:
    """Yields unmerged pieces. The last one is equal, and the only equal one that is empty."""
    old_keys, new_keys = get_token_keys(old), get_token_keys(new)
    old_end = new_end = 0
    for old_start, new_start, length in find_matches(old_keys, new_keys):
        yield "delete", "".join(old[old_end:old_start])
        yield "insert", "".join(new[new_end:new_start])
        old_end, new_end = old_start + length, new_start + length
        old_run, new_run = old[old_start:old_end], new[new_start:new_end]
        if old_run == new_run:
            yield "equal", "".join(old_run)
            continue
        for old_token, new_token in zip(old_run, new_run, strict=True):
            common_prefix = os.path.commonprefix([old_token, new_token])
            yield "equal", common_prefix
            yield "delete", old_token.removeprefix(common_prefix)
            yield "insert", new_token.removeprefix(common_prefix)


def _get_common_trailing_spaces(deleted: str, inserted: str) -> str:
    return " " if deleted.endswith(" ") and inserted.endswith(" ") else ""
