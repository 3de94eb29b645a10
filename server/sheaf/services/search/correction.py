"""Typo correction. Only items that the member can open decide whether and how a word changes."""

from collections import defaultdict
from dataclasses import replace
from functools import cache

from sqlalchemy import Select, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery, QueryWord
from sheaf.content.tokenizer import stem_words, tokenize
from sheaf.content.word_forms import is_correctable, list_one_edit_variants
from sheaf.models.companies import Member
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.search.matches import PreparedQuery
from sheaf.services.search.plan import Requirement, TermRange, match_term
from sheaf.services.search.prefilters import is_in_small_scope, unnest_term_ranges
from sheaf.services.search.ranking_inputs import get_range_parameters
from sheaf.services.search.targets import DOCUMENTS, FOLDERS, SearchTarget

MAX_CORRECTED_WORDS = 8
MAX_VARIANTS_PER_WORD = 4
# Variants are ordered by their number of visible items, counted up to this.
MAX_COUNTED_ITEMS = 10


def has_unindexed_word(prepared: PreparedQuery) -> bool:
    """Tells whether a correctable word is in no item at all, so the query need not run as typed."""
    indexed_ranges = prepared.statistics.document_ranges | prepared.statistics.folder_ranges
    return any(
        indexed_ranges.isdisjoint(branch.terms for branch in requirement.branches)
        for requirement in _list_correctable(prepared).values()
    )


async def correct_query(
    session: AsyncSession, member: Member, prepared: PreparedQuery
) -> ParsedQuery | None:
    """Adds the visible one-edit variants to each word without a visible hit; None if none has."""
    words = await _list_words_without_hits(session, member, prepared)
    stems_by_word = {word: set(stem_words(list_one_edit_variants(word.word))) for word in words}
    ranges = {match_term(stem) for stems in stems_by_word.values() for stem in stems}
    counts: dict[str, int] = defaultdict(int)
    for target in (DOCUMENTS, FOLDERS):
        found = await _count_visible_items(session, member, target, ranges, MAX_COUNTED_ITEMS)
        for terms, count in found.items():
            counts[terms.first] += count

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
    return replace(prepared.query, words=corrected_words)


def build_corrected_text(text: str, query: ParsedQuery, matched_words: list[str]) -> str:
    """Replaces each corrected word of `text` with the variant that the best hits contain."""
    tokens = tokenize(" ".join(matched_words))
    for word in sorted(query.words, key=lambda word: word.start, reverse=True):
        if not word.corrected_terms:
            continue
        variants = list_one_edit_variants(word.word)
        matched = [token for token in tokens if token.term in word.corrected_terms]
        term = matched[0].term if matched else word.corrected_terms[0]
        forms = [
            variant
            for variant, stem in zip(variants, stem_words(variants), strict=True)
            if stem == term
        ]
        # Several variants can share a stem, and not all of them are words.
        seen_forms = [token.word for token in matched if token.term == term]
        spelling = next((form for form in seen_forms if form in forms), None)
        spelling = spelling or (term if term in forms else [*seen_forms, *forms][0])
        text = text[: word.start] + spelling + text[word.end :]
    return text


def _list_correctable(prepared: PreparedQuery) -> dict[QueryWord, Requirement]:
    return {
        requirement.word: requirement
        for requirement in prepared.requirements
        if requirement.word
        and not requirement.is_optional
        and is_correctable(requirement.word.word)
    }


async def _list_words_without_hits(
    session: AsyncSession, member: Member, prepared: PreparedQuery
) -> list[QueryWord]:
    ranges_by_word = {
        word: {branch.terms for branch in requirement.branches}
        for word, requirement in _list_correctable(prepared).items()
    }
    for target, indexed_ranges in (
        (DOCUMENTS, prepared.statistics.document_ranges),
        (FOLDERS, prepared.statistics.folder_ranges),
    ):
        ranges = indexed_ranges & set().union(*ranges_by_word.values())
        found = await _count_visible_items(session, member, target, ranges, max_count=1)
        ranges_by_word = {
            word: word_ranges
            for word, word_ranges in ranges_by_word.items()
            if word_ranges.isdisjoint(found)
        }
    return list(ranges_by_word)[:MAX_CORRECTED_WORDS]


async def _count_visible_items(
    session: AsyncSession,
    member: Member,
    target: SearchTarget,
    term_ranges: set[TermRange],
    max_count: int,
) -> dict[TermRange, int]:
    """Returns the ranges that a visible item has a term in, each with a count up to `max_count`."""
    if not term_ranges:
        return {}
    ranges = list(term_ranges)
    parameters = get_member_parameters(member) | get_range_parameters(ranges)
    parameters["max_count"] = max_count
    rows = await session.execute(_select_visible_counts(target), parameters)
    return {ranges[number - 1]: count for number, count in rows}


@cache
def _select_visible_counts(target: SearchTarget) -> Select[int, int]:
    posting = target.posting
    term_range = unnest_term_ranges()
    item = (
        target.select_visible(BOUND_MEMBER)
        .with_only_columns(target.key)
        .where(target.key == posting.key)
        .correlate(posting)
        .limit(1)
        .lateral("item")
    )
    visible = (
        select(posting.key)
        .join(item, true())
        .where(
            posting.company_id == BOUND_MEMBER.company_id,
            posting.term.between(term_range.c.first, term_range.c.last),
            is_in_small_scope(posting.key) if target is DOCUMENTS else true(),
        )
        .limit(bindparam("max_count"))
        .lateral("visible")
    )
    return (
        select(term_range.c.number, func.count())
        .select_from(term_range.join(visible, true()))
        .group_by(term_range.c.number)
    )
