"""The one tokenizer for indexed text, queries and highlights."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

import regex
import Stemmer

MAX_WORD_LENGTH = 64
# Normalization can shorten a word, so more of the original is read.
MAX_ORIGINAL_LENGTH = 4 * MAX_WORD_LENGTH
# About 6 MB for each cache. A larger one mostly holds words that occur once.
CACHE_SIZE = 20_000

# Scripts written without spaces between words, and Hangul, whose particles attach to the noun.
UNSPACED_CHARACTER = (
    r"[[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
    r"\u30fc\uff70\uff9e\uff9f]&&[\p{L}\p{M}\p{Nl}]]"
)
WORD_CHARACTER = rf"[[\p{{L}}\p{{N}}]--{UNSPACED_CHARACTER}]"
# Marks and invisible characters continue a word. A zero-width space (U+200B) separates words.
WORD_EXTENDER = r"[[\p{M}\p{Cf}\ufffe]--\u200b]"
# An unspaced run continues over one line break, because PDF and OCR text wraps inside words.
TOKEN_PATTERN = regex.compile(
    rf"(?V1){WORD_CHARACTER}[{WORD_CHARACTER}{WORD_EXTENDER}]*"
    rf"|(?P<run>(?:{UNSPACED_CHARACTER}{WORD_EXTENDER}*(?:\r?\n(?={UNSPACED_CHARACTER}))?)+)"
)
ASCII_WORD_PATTERN = re.compile(r"[a-z0-9]+")
GRAPHEME_PATTERN = regex.compile(r"(?![\r\n])\X")
UNSPACED_PATTERN = regex.compile(rf"(?V1){UNSPACED_CHARACTER}")
# Accents and the optional vowel marks of Hebrew and Arabic. Other marks distinguish words.
IGNORED_CHARACTER_PATTERN = regex.compile(
    r"[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670\p{Variation_Selector}]"
    r"|[^\p{L}\p{N}\p{M}]"
)
# Letters that Unicode does not decompose.
LETTER_FOLDING = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)


class Token(NamedTuple):
    """A word, or one character of an unspaced script, with its offsets in the original text.

    `word` is the normalized form, which phrases compare. `term` is the index key: the word's
    stem, or in an unspaced script the character joined with the next one (a bigram).
    """

    word: str
    term: str
    start: int
    end: int


def normalize_word(word: str) -> str:
    """Folds case, accents and compatibility forms, and removes invisible characters."""
    if word.isascii() and word.isalnum():
        return word.lower()[:MAX_WORD_LENGTH]
    folded = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", word).casefold())
    stripped = IGNORED_CHARACTER_PATTERN.sub("", folded).translate(LETTER_FOLDING)
    return unicodedata.normalize("NFC", stripped)[:MAX_WORD_LENGTH]


def stem_words(words: list[str]) -> list[str]:
    # A Stemmer is not thread-safe, and without its own cache it is cheap to create.
    stems: list[str] = Stemmer.Stemmer("english", 0).stemWords(words)
    return stems


def is_unspaced(word: str) -> bool:
    return not word.isascii() and UNSPACED_PATTERN.match(word) is not None


def tokenize_text(text: str, prefixes: tuple[str, ...] = ()) -> list[Token]:
    """With `prefixes`, the words that start with none of them may be left out."""
    if text.isascii():
        matches = _find_ascii_words(text.lower(), prefixes)
        return [
            Token._make(_analyze_word(match[0][:MAX_WORD_LENGTH]) + match.span())
            for match in matches
        ]
    tokens = []
    for match in TOKEN_PATTERN.finditer(text):
        start, end = match.span()
        if match.lastgroup == "run":
            tokens.extend(_tokenize_unspaced_run(text, start, end))
            continue
        word, term = _analyze_word(match[0][:MAX_ORIGINAL_LENGTH])
        if word:
            tokens.append(Token(word, term, start, end))
    return tokens


def _find_ascii_words(text: str, prefixes: tuple[str, ...]) -> Iterator[re.Match[str]]:
    """`text` is lowercase. Compiling a pattern of the prefixes would take longer than this."""
    if not prefixes:
        return ASCII_WORD_PATTERN.finditer(text)
    starts = set()
    for prefix in prefixes:
        index = -1
        while (index := text.find(prefix, index + 1)) >= 0:
            if index == 0 or not text[index - 1].isalnum():
                starts.add(index)
    return filter(None, (ASCII_WORD_PATTERN.match(text, start) for start in sorted(starts)))


@lru_cache(maxsize=CACHE_SIZE)
def _analyze_word(original_word: str) -> tuple[str, str]:
    word = normalize_word(original_word)
    return word, stem_words([word])[0]


def _tokenize_unspaced_run(text: str, start: int, end: int) -> list[Token]:
    characters = [
        (word, match.span())
        for match in GRAPHEME_PATTERN.finditer(text, start, end)
        if (word := _analyze_word(match[0])[0])
    ]
    next_words = [word for word, _ in characters[1:]] + [""]
    return [
        Token(word, word + next_word, *span)
        for (word, span), next_word in zip(characters, next_words, strict=False)
    ]
