"""Computes the index rows (postings) of one document or folder."""

import math
import zlib
from collections import Counter, defaultdict
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from sheaf.content.tokenizer import CACHE_SIZE, Token
from sheaf.content.word_forms import STOP_WORDS, list_compound_parts

# Markers are punctuation, so a marked term never collides with a word.
TITLE_WORD_MARKER = "^"
COMPOUND_PART_MARKER = "~"
# Every item has this term. Its postings count the items, and answer a query without words.
ALL_ITEMS_TERM = "*"

BM25_K1 = 1.2
BM25_B = 0.75
AVERAGE_WORD_COUNT = 300
TITLE_BONUS = 0.3
STOP_WORD_WEIGHT = 0.3
# Weights are stored as integers.
WEIGHT_SCALE = 100
# Lengths are rounded to powers of this, so that a small edit leaves most weights unchanged.
LENGTH_STEP = 1.1
NEIGHBOR_BIT_COUNT = 31


class Posting(NamedTuple):
    """`weight` is BM25's term-frequency factor.

    `neighbors` is a Bloom filter of the words directly before and after the term. It rules out
    most documents that have a phrase's words but not the phrase, without reading their text.
    """

    weight: int
    neighbors: int


@lru_cache(maxsize=CACHE_SIZE)
def get_neighbor_bits(word: str) -> tuple[int, int]:
    """Returns the filter bits that stand for `word` as the previous and as the next word."""
    quotient, previous_index = divmod(zlib.crc32(word.encode()), NEIGHBOR_BIT_COUNT)
    return 1 << previous_index, 1 << quotient % NEIGHBOR_BIT_COUNT


def compute_neighbors(token_lists: list[list[Token]]) -> dict[str, int]:
    neighbors: dict[str, int] = defaultdict(int)
    for tokens in token_lists:
        for first, second in pairwise(tokens):
            neighbors[second.term] |= get_neighbor_bits(first.word)[0]
            neighbors[first.term] |= get_neighbor_bits(second.word)[1]
    return neighbors


def compute_postings(title: list[Token], texts: list[list[Token]]) -> dict[str, Posting]:
    """Returns a posting for each term of `title` and `texts`, and for the title's marked terms."""
    frequencies = Counter(token.term for tokens in (title, *texts) for token in tokens)
    word_count = frequencies.total() - sum(frequencies[word] for word in STOP_WORDS)
    length = LENGTH_STEP ** round(math.log(max(word_count, 1), LENGTH_STEP))
    saturation = BM25_K1 * (1 - BM25_B + BM25_B * length / AVERAGE_WORD_COUNT)
    title_terms = {token.term for token in title}
    neighbors = compute_neighbors([title, *texts])

    postings = {ALL_ITEMS_TERM: Posting(1, 0)}
    for term, frequency in frequencies.items():
        # A stop word is found in a text, but only a title ranks by it ("IT policy").
        weight = STOP_WORD_WEIGHT if term in STOP_WORDS else frequency / (frequency + saturation)
        weight += TITLE_BONUS * (term in title_terms)
        postings[term] = Posting(math.ceil(weight * WEIGHT_SCALE), neighbors[term])
    for token in title:
        # A word counts for more in a short title.
        marked = Posting(WEIGHT_SCALE // 2 + WEIGHT_SCALE // (1 + len(title)), 0)
        postings[TITLE_WORD_MARKER + token.word] = marked
        for part in list_compound_parts(token.word):
            postings[COMPOUND_PART_MARKER + part] = marked
    return postings
