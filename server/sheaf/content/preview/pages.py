"""The pages of a preview, and the mapping between pages and a file's text."""

import bisect
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import regex
from rapidfuzz.distance import Levenshtein

# Scripts without spaces are compared by character, since a line can wrap anywhere in them.
WORD_PATTERN = regex.compile(r"(?V1)[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}]|[\w--\p{Han}]+")


class Rectangle(NamedTuple):
    """Fractions of the displayed page's size, from its top left corner."""

    x: float
    y: float
    width: float
    height: float


class WordBox(NamedTuple):
    """The position of the word at `start:end` in a page's OCR text."""

    start: int
    end: int
    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class Page:
    width: float
    height: float
    text: str
    needs_ocr: bool


def split_into_pages(text: str, page_texts: Sequence[str]) -> list[str]:
    """Splits an Office file's `text` where the pages of its preview start.

    The preview cannot replace the text: it wraps lines, repeats headers and omits notes. So the
    two are aligned word by word, and a page starts at its first word that is aligned.
    """
    word_matches = list(WORD_PATTERN.finditer(text))
    preview_words: list[str] = []
    first_word_indexes = []
    for page_text in page_texts:
        first_word_indexes.append(len(preview_words))
        preview_words += WORD_PATTERN.findall(page_text.casefold())
    text_words = [match[0].casefold() for match in word_matches]
    opcodes = Levenshtein.opcodes(preview_words, text_words, score_hint=len(text_words) // 20)
    equal_blocks = [opcode for opcode in opcodes if opcode.tag == "equal"]

    offsets = [0]
    for word_index in first_word_indexes[1:]:
        block_index = bisect.bisect_right(equal_blocks, word_index, key=lambda block: block.src_end)
        if block_index == len(equal_blocks):
            offsets.append(len(text))
        else:
            block = equal_blocks[block_index]
            text_word_index = block.dest_start + max(0, word_index - block.src_start)
            offsets.append(word_matches[text_word_index].start())
    return [text[start:end] for start, end in pairwise([*offsets, len(text)])]
