"""Turns a parsed query into the index ranges that answer it, each with its share of the score."""

import math
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from typing import NamedTuple

from sheaf.content.postings import (
    ALL_ITEMS_TERM,
    COMPOUND_PART_MARKER,
    TITLE_WORD_MARKER,
    get_neighbor_bits,
)
from sheaf.content.query_parser import ParsedQuery, Phrase, QueryWord, is_bigram
from sheaf.content.tokenizer import is_unspaced
from sheaf.content.word_forms import (
    MIN_COMPOUND_PART_LENGTH,
    STOP_WORDS,
    list_completion_stems,
)

# A prefix with more postings than this is matched in titles only.
MAX_PREFIX_POSTINGS = 50_000
# A lone character of an unspaced script has no such limit, so a query keeps only this many.
MAX_CHARACTER_COUNT = 10
# A phrase with this many other words is selective without the long lists of its stop words.
SELECTIVE_PHRASE_WORD_COUNT = 3
IDF_SCALE = 100
APPROXIMATE_MATCH_BOOST = 0.3
LAST_CHARACTER = "\U0010ffff"


class TermRange(NamedTuple):
    """The terms from `first` to `last`, both included."""

    first: str
    last: str
    # A range with more postings than this is counted, but not read.
    max_count: int | None = None


# Only the number of items is needed, not their keys.
ITEM_COUNT_RANGE = TermRange(ALL_ITEMS_TERM, ALL_ITEMS_TERM, max_count=0)

# The number of postings in each range, company-wide, `ITEM_COUNT_RANGE` included.
TermCounts = Mapping[TermRange, int]


@dataclass(frozen=True)
class Branch:
    """One scan of the index."""

    terms: TermRange
    # Only the best approximate match of an item counts; exact matches add up.
    is_approximate: bool = False
    # The bits that a posting's `neighbors` filter must have.
    neighbors: int = 0
    factor: int = 0


@dataclass(frozen=True)
class Requirement:
    """One word of the query. An item satisfies it through any one branch."""

    branches: list[Branch]
    # None for a word of a phrase, which every hit must have.
    word: QueryWord | None = None

    @property
    def is_optional(self) -> bool:
        return self.word is not None and self.word.is_optional


ALL_ITEMS_REQUIREMENT = Requirement([Branch(TermRange(ALL_ITEMS_TERM, ALL_ITEMS_TERM))])


@dataclass(frozen=True)
class QueryPlan:
    """Its branches have their factors, and none exceeds its limit."""

    requirements: list[Requirement]
    excluded_ranges: list[TermRange]

    @property
    def branches(self) -> list[Branch]:
        return [branch for requirement in self.requirements for branch in requirement.branches]

    @property
    def term_ranges(self) -> set[TermRange]:
        return {branch.terms for branch in self.branches}.union(self.excluded_ranges)


def list_requirements(query: ParsedQuery) -> list[Requirement]:
    requirements = [Requirement(_list_word_branches(word), word) for word in query.words]
    for phrase in query.phrases:
        requirements.extend(_list_phrase_requirements(phrase))
    words = [entry for entry in requirements if not _is_character(entry)]
    return words + [entry for entry in requirements if _is_character(entry)][:MAX_CHARACTER_COUNT]


def _is_character(requirement: Requirement) -> bool:
    terms = requirement.branches[0].terms
    return terms.first != terms.last and is_unspaced(terms.first)


def list_term_ranges(requirements: list[Requirement]) -> set[TermRange]:
    """Returns the ranges whose counts `build_plan` needs."""
    ranges = {branch.terms for requirement in requirements for branch in requirement.branches}
    return ranges | {ITEM_COUNT_RANGE} if ranges else set()


def _exceeds_limit(branch: Branch, counts: TermCounts) -> bool:
    max_count = branch.terms.max_count
    return max_count is not None and counts[branch.terms] > max_count


def count_postings(requirement: Requirement, counts: TermCounts) -> int:
    return sum(counts[branch.terms] for branch in requirement.branches)


def build_plan(
    query: ParsedQuery, requirements: list[Requirement], counts: TermCounts
) -> QueryPlan:
    planned = []
    for requirement in requirements:
        branches = [
            replace(branch, factor=_compute_factor(branch, requirement, counts))
            for branch in requirement.branches
            if not _exceeds_limit(branch, counts)
        ]
        # The phrase check reads the text, so a phrase's word can be left out without a wrong hit.
        if requirement.word or len(branches) == len(requirement.branches):
            planned.append(replace(requirement, branches=branches))
    if all(requirement.is_optional for requirement in planned):
        planned.append(ALL_ITEMS_REQUIREMENT)
    return QueryPlan(planned, [match_term(term) for term in query.excluded_terms])


def match_term(term: str) -> TermRange:
    return TermRange(term, term)


def _match_prefix(prefix: str) -> TermRange:
    return TermRange(prefix, prefix + LAST_CHARACTER)


def _compute_factor(branch: Branch, requirement: Requirement, counts: TermCounts) -> int:
    """Returns BM25's inverse document frequency, lowered for an approximate match."""
    posting_count = counts[branch.terms]
    boost = 1.0
    if branch.is_approximate:
        posting_count, boost = count_postings(requirement, counts), APPROXIMATE_MATCH_BOOST
    other_count = max(counts[ITEM_COUNT_RANGE] - posting_count, 0)
    idf = math.log(1 + (other_count + 0.5) / (posting_count + 0.5))
    return math.ceil(idf * boost * IDF_SCALE)


def _list_word_branches(word: QueryWord) -> list[Branch]:
    title_word = TITLE_WORD_MARKER + word.word
    if word.is_optional:
        terms = _match_prefix(title_word) if word.is_prefix else match_term(title_word)
        return [Branch(terms, is_approximate=True)]
    if is_unspaced(word.word):
        return [Branch(match_term(word.term) if is_bigram(word) else _match_prefix(word.word))]

    branches = [Branch(match_term(term)) for term in (word.term, *word.corrected_terms)]
    if len(word.word) >= MIN_COMPOUND_PART_LENGTH:
        compound_parts = _match_prefix(COMPOUND_PART_MARKER + word.word)
        branches.append(Branch(compound_parts, is_approximate=True))
    if word.is_prefix:
        branches.append(Branch(_match_prefix(title_word), is_approximate=True))
    if word.is_text_prefix:
        branches += _list_completion_branches(word.word, word.term)
    return branches


def _list_completion_branches(prefix: str, term: str) -> list[Branch]:
    # A space sorts before every character of a term, so this start skips only `term` itself.
    first = f"{prefix} " if prefix == term else prefix
    ranges = [TermRange(first, prefix + LAST_CHARACTER, MAX_PREFIX_POSTINGS)]
    ranges += map(match_term, sorted(list_completion_stems(prefix) - {term}))
    return [Branch(terms, is_approximate=True) for terms in ranges]


def _list_phrase_requirements(phrase: Phrase) -> Iterator[Requirement]:
    tokens = phrase.tokens
    complete_words = phrase.words[:-1] if phrase.is_prefix else phrase.words
    content_word_count = sum(word not in STOP_WORDS for word in complete_words)
    for index, token in enumerate(tokens):
        is_incomplete = index == len(complete_words)
        if is_unspaced(token.word) and not is_bigram(token):
            if index > 0 and is_bigram(tokens[index - 1]):
                continue
            branches = [Branch(_match_prefix(token.word))]
        elif token.word in STOP_WORDS and content_word_count >= SELECTIVE_PHRASE_WORD_COUNT:
            continue
        else:
            branches = [Branch(match_term(token.term))]
            if is_incomplete:
                branches += _list_completion_branches(token.word, token.term)
        neighbors = get_neighbor_bits(tokens[index - 1].word)[0] if index > 0 else 0
        if index + 1 < len(complete_words):
            neighbors |= get_neighbor_bits(complete_words[index + 1])[1]
        yield Requirement([replace(branch, neighbors=neighbors) for branch in branches])
