"""Finds a query's matches in a text, and cuts the text into highlighted segments."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from sheaf.content.query_parser import ParsedQuery, Phrase, is_bigram
from sheaf.content.tokenizer import Token, normalize_word, tokenize_text
from sheaf.content.word_forms import (
    MIN_COMPOUND_PART_LENGTH,
    list_compound_parts,
)

SNIPPET_LENGTH = 160
# A phone shows about 80 characters of a snippet, so the first match comes early.
SNIPPET_LEAD_LENGTH = 24
ELLIPSIS = "…"
WHITESPACE_PATTERN = re.compile(r"\s+")
# Any whitespace but a single space, which needs no replacement.
EXTRA_WHITESPACE_PATTERN = re.compile(r"\s\s+|[^\S ]")


class MatchRange(NamedTuple):
    """Code point offsets into the original text. `label` identifies what matched there."""

    start: int
    end: int
    label: str


class Segment(NamedTuple):
    text: str
    is_match: bool


class Highlighter:
    """Matches one parsed query against any number of texts."""

    def __init__(self, query: ParsedQuery) -> None:
        self._phrases = query.phrases
        self._words = query.words
        required_words = [word for word in query.words if not word.is_optional]
        self._terms = {word.term for word in required_words}.union(
            *(word.completion_stems for word in required_words),
            *(word.corrected_terms for word in required_words),
        )
        self._text_prefixes = tuple(word.word for word in required_words if word.is_text_prefix)
        # A stem is the start of its word, except for up to two letters ("dying", "die").
        starts = {term[: max(len(term) - 2, 1)] for term in self._terms}.union(self._text_prefixes)
        # A phrase needs every token.
        self._word_starts = () if query.phrases else tuple(starts)

    def find_ranges(self, text: str, *, is_title: bool = False) -> list[MatchRange]:
        """Returns the matches in `text` in order, with overlapping ones merged."""
        tokens = tokenize_text(text, () if is_title else self._word_starts)
        ranges = list(self._find_words(tokens))
        for phrase in self._phrases:
            ranges.extend(_find_phrase(tokens, phrase))
        if is_title:
            ranges.extend(self._find_title_words(text, tokens))
        return _merge_ranges(ranges)

    def _find_words(self, tokens: list[Token]) -> Iterator[MatchRange]:
        for index, token in enumerate(tokens):
            if token.term in self._terms:
                last_token = tokens[index + 1] if is_bigram(token) else token
                yield MatchRange(token.start, last_token.end, token.term)
            elif token.word.startswith(self._text_prefixes):
                yield MatchRange(token.start, token.end, "prefix")

    def _find_title_words(self, text: str, tokens: list[Token]) -> Iterator[MatchRange]:
        """Titles also match by stop words, short prefixes and parts of compound words."""
        for token in tokens:
            for word in self._words:
                is_equal = token.word == word.word and not is_bigram(word)
                if is_equal or (word.is_prefix and token.word.startswith(word.word)):
                    yield MatchRange(token.start, token.end, word.term)
                elif len(word.word) >= MIN_COMPOUND_PART_LENGTH and word.word in token.word:
                    yield from _find_compound_part(text, token, word.word)


def split_segments(text: str, ranges: list[MatchRange]) -> list[Segment]:
    segments = []
    offset = 0
    for start, end, _ in ranges:
        segments += [Segment(text[offset:start], False), Segment(text[start:end], True)]
        offset = end
    segments.append(Segment(text[offset:], False))
    return [segment for segment in segments if segment.text]


def build_snippet(text: str, ranges: list[MatchRange]) -> list[Segment]:
    """Returns the part of `text` that holds the most distinct matches, on one line."""
    start, end = _choose_window(text, ranges)
    window_ranges = [
        MatchRange(match.start - start, min(match.end, end) - start, match.label)
        for match in ranges
        if start <= match.start < end
    ]
    segments = split_segments(text[start:end].rstrip(), window_ranges)
    if start > 0:
        segments.insert(0, Segment(ELLIPSIS, False))
    if text[end:].strip():
        segments.append(Segment(ELLIPSIS, False))
    return [
        Segment(EXTRA_WHITESPACE_PATTERN.sub(" ", part), is_match) for part, is_match in segments
    ]


def _choose_window(text: str, ranges: list[MatchRange]) -> tuple[int, int]:
    def count_labels(first: MatchRange) -> int:
        limit = first.start + SNIPPET_LENGTH // 2
        return len({match.label for match in ranges if first.start <= match.start < limit})

    anchor = max(ranges, key=count_labels).start if ranges else 0
    start = max(0, anchor - SNIPPET_LEAD_LENGTH)
    if start > 0 and (space := WHITESPACE_PATTERN.search(text, start - 1, anchor)):
        start = space.end()
    end = start + SNIPPET_LENGTH
    if end < len(text) and (space_index := text.rfind(" ", end - SNIPPET_LEAD_LENGTH, end)) > 0:
        end = space_index
    return start, end


def _find_phrase(tokens: list[Token], phrase: Phrase) -> Iterator[MatchRange]:
    *leading_words, last_word = phrase.words
    for index in range(len(leading_words), len(tokens)):
        word = tokens[index].word
        if word == last_word or (phrase.is_prefix and word.startswith(last_word)):
            first_index = index - len(leading_words)
            if [token.word for token in tokens[first_index:index]] == leading_words:
                yield MatchRange(tokens[first_index].start, tokens[index].end, str(phrase.words))


def _find_compound_part(text: str, token: Token, part: str) -> Iterator[MatchRange]:
    if not any(suffix.startswith(part) for suffix in list_compound_parts(token.word)):
        return
    # Normalization changes lengths, so offsets are mapped through the normalized prefixes.
    offsets = {
        len(normalize_word(text[token.start : offset])): offset
        for offset in range(token.start, token.end + 1)
    }
    index = token.word.index(part)
    yield MatchRange(
        offsets.get(index, token.start), offsets.get(index + len(part), token.end), part
    )


def _merge_ranges(ranges: list[MatchRange]) -> list[MatchRange]:
    merged: list[MatchRange] = []
    for match in sorted(ranges):
        if merged and match.start <= merged[-1].end:
            merged[-1] = merged[-1]._replace(end=max(merged[-1].end, match.end))
        else:
            merged.append(match)
    return merged
