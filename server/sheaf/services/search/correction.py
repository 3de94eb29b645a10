"""Typo correction. Only items that the member can open decide whether and how a word changes."""

from collections import Counter
from collections.abc import Hashable, Mapping
from dataclasses import replace
from functools import lru_cache
from typing import TypeVar

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery, QueryWord
from sheaf.content.tokenizer import stem_words, tokenize_text
from sheaf.content.word_forms import is_correctable, list_one_edit_variants
from sheaf.models.companies import Member
from sheaf.schemas.search import SearchFilters
from sheaf.services.search.item_checks import ItemChecker
from sheaf.services.search.matches import PreparedQuery, prepare_query
from sheaf.services.search.plan import Requirement, count_postings
from sheaf.services.search.posting_lists import Keys, load_indexed_terms

MAX_CORRECTED_WORDS = 8
MAX_VARIANTS_PER_WORD = 4
# Variants are ordered by their number of visible items, counted up to this.
MAX_COUNTED_ITEMS = 5
FIRST_BATCH_SIZE = 50

Name = TypeVar("Name", bound=Hashable)


def has_unindexed_word(prepared: PreparedQuery) -> bool:
    """Tells whether a correctable word is in no item at all, so the query need not run as typed."""
    return any(
        count_postings(requirement, prepared.counts) == 0
        for requirement in _list_correctable(prepared).values()
    )


async def correct_query(
    session: AsyncSession, member: Member, prepared: PreparedQuery
) -> PreparedQuery | None:
    """Adds the visible one-edit variants to each word without a visible hit; None if none has."""
    checker = ItemChecker(session, member, SearchFilters(), ParsedQuery())
    words = await _list_words_without_hits(checker, prepared)
    if not words:
        return None
    stems_by_word = {word: set(_get_stems_by_variant(word.word).values()) for word in words}
    variants = set().union(*stems_by_word.values())
    lists = await load_indexed_terms(session, member.company_id, variants)
    keys_by_stem = {terms.first: posting_list.keys for terms, posting_list in lists.items()}
    counts = await _count_visible_items(checker, keys_by_stem, MAX_COUNTED_ITEMS)

    corrected_words = []
    for word in prepared.query.words:
        stems = stems_by_word.get(word, set()) & counts.keys()
        # A typo in the first letter is the least likely.
        ordered = sorted(stems, key=lambda stem: (stem[0] != word.word[0], -counts[stem], stem))
        corrected_words.append(
            replace(word, corrected_terms=tuple(ordered[:MAX_VARIANTS_PER_WORD]))
        )
    if corrected_words == prepared.query.words:
        return None
    query = replace(prepared.query, words=corrected_words)
    return await prepare_query(session, member, query, {**lists, **prepared.posting_lists})


def build_corrected_text(text: str, query: ParsedQuery, matched_words: list[str]) -> str:
    """Replaces each corrected word of `text` with the variant that the best hits contain."""
    tokens = tokenize_text(" ".join(matched_words))
    for word in sorted(query.words, key=lambda word: word.start, reverse=True):
        if not word.corrected_terms:
            continue
        matched = [token for token in tokens if token.term in word.corrected_terms]
        term = matched[0].term if matched else word.corrected_terms[0]
        forms = [form for form, stem in _get_stems_by_variant(word.word).items() if stem == term]
        # Several variants can share a stem, and not all of them are words.
        seen_forms = [token.word for token in matched if token.term == term]
        spelling = next((form for form in seen_forms if form in forms), None)
        spelling = spelling or (term if term in forms else [*seen_forms, *forms][0])
        text = text[: word.start] + spelling + text[word.end :]
    return text


@lru_cache(maxsize=MAX_CORRECTED_WORDS)
def _get_stems_by_variant(word: str) -> Mapping[str, str]:
    variants = list_one_edit_variants(word)
    return dict(zip(variants, stem_words(variants), strict=True))


def _list_correctable(prepared: PreparedQuery) -> dict[QueryWord, Requirement]:
    return {
        requirement.word: requirement
        for requirement in prepared.requirements
        if requirement.word
        and not requirement.is_optional
        and is_correctable(requirement.word.word)
    }


async def _list_words_without_hits(
    checker: ItemChecker, prepared: PreparedQuery
) -> list[QueryWord]:
    keys_by_word = {
        word: np.concatenate([prepared.posting_lists[b.terms].keys for b in requirement.branches])
        for word, requirement in _list_correctable(prepared).items()
    }
    counts = await _count_visible_items(checker, keys_by_word, max_count=1)
    return [word for word in keys_by_word if word not in counts][:MAX_CORRECTED_WORDS]


async def _count_visible_items(
    checker: ItemChecker, keys_by_name: Mapping[Name, Keys], max_count: int
) -> dict[Name, int]:
    """Returns the names that have a visible item, each with a count up to `max_count`."""
    counts: Counter[Name] = Counter()
    unchecked = {name: keys for name, keys in keys_by_name.items() if len(keys)}
    batch_size = FIRST_BATCH_SIZE
    while unchecked:
        batches = {name: keys[:batch_size].tolist() for name, keys in unchecked.items()}
        visible_keys = set(await checker.check_keys(list(set().union(*batches.values()))))
        for name, batch in batches.items():
            counts[name] += len(visible_keys.intersection(batch))
        remaining = {
            name: keys[batch_size:]
            for name, keys in unchecked.items()
            if counts[name] < max_count and len(keys) > batch_size
        }
        unchecked = {
            name: keys[await checker.is_in_scope(keys)] for name, keys in remaining.items()
        }
        batch_size *= 2
    return {name: min(count, max_count) for name, count in counts.items() if count}
