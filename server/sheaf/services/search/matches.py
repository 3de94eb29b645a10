"""Runs one parsed query: scores its candidates, orders them, and checks them in that order."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery
from sheaf.models.companies import Member
from sheaf.schemas.search import SearchFilters, SearchSort
from sheaf.services.search.filters import allows_folders, list_document_types
from sheaf.services.search.item_checks import ItemChecker, Ranks
from sheaf.services.search.plan import (
    QueryPlan,
    Requirement,
    TermCounts,
    TermRange,
    build_plan,
    list_requirements,
    list_term_ranges,
)
from sheaf.services.search.posting_lists import Keys, PostingLists, load_posting_lists
from sheaf.services.search.scoring import Candidates, score_items

# Every counted hit is checked against the access rules, and a phrase hit against its whole text.
MAX_COUNT = 100
MAX_PHRASE_COUNT = 50
# More postings are scored in a thread, so that they do not block the event loop.
MAX_INLINE_POSTING_COUNT = 300_000

PARTIAL_TIER, COMPLETE_TIER, OWN_TIER = range(3)
# A rank is its tier, then 56 bits for the update time or for the score and the position.
TIER_SHIFT = 56
SCORE_SHIFT = 28
MAX_RANK_VALUE = 2**TIER_SHIFT - 1


class Match(NamedTuple):
    key: int
    tier: int

    @property
    def is_document(self) -> bool:
        return self.key > 0


class MatchList(NamedTuple):
    matches: list[Match]
    hit_count: int
    is_count_capped: bool


@dataclass(frozen=True)
class PreparedQuery:
    query: ParsedQuery
    requirements: list[Requirement]
    posting_lists: PostingLists
    counts: TermCounts
    plan: QueryPlan


async def prepare_query(
    session: AsyncSession,
    member: Member,
    query: ParsedQuery,
    loaded_lists: PostingLists | None = None,
) -> PreparedQuery:
    """Reads the posting lists of `query` that are not in `loaded_lists`."""
    lists = dict(loaded_lists or {})

    async def load_missing(ranges: set[TermRange]) -> None:
        lists.update(await load_posting_lists(session, member.company_id, ranges - lists.keys()))

    requirements = list_requirements(query)
    ranges = list_term_ranges(requirements)
    await load_missing(ranges)
    counts = {terms: lists[terms].posting_count for terms in ranges}
    plan = build_plan(query, requirements, counts)
    await load_missing(plan.term_ranges)
    return PreparedQuery(query, requirements, lists, counts, plan)


async def find_matches(
    session: AsyncSession,
    member: Member,
    prepared: PreparedQuery,
    filters: SearchFilters,
    *,
    sort: SearchSort = "relevance",
    limit: int = 1,
    seen_keys: Sequence[int] = (),
) -> MatchList:
    """Returns the best `limit` hits outside `seen_keys`, and how many such hits there are."""
    candidates = await _list_candidates(prepared, filters, seen_keys)
    if len(candidates.keys) == 0:
        return MatchList([], 0, is_count_capped=False)
    checker = ItemChecker(session, member, filters, prepared.query)
    if sort == "date" or not prepared.query.has_search_terms:
        keys, ranks = await _rank_by_date(checker, candidates)
    else:
        keys, ranks = await _rank_by_score(checker, candidates)

    max_count = max(MAX_PHRASE_COUNT if prepared.query.phrases else MAX_COUNT, limit)
    hit_keys = await checker.find_hits(keys, ranks, max_count + 1)
    tiers = ranks[keys.searchsorted(np.array(hit_keys[:limit], keys.dtype))] >> TIER_SHIFT
    matches = list(map(Match, hit_keys, tiers.tolist()))
    return MatchList(matches, min(len(hit_keys), max_count), len(hit_keys) > max_count)


async def _list_candidates(
    prepared: PreparedQuery, filters: SearchFilters, seen_keys: Sequence[int]
) -> Candidates:
    arguments = prepared.plan, prepared.posting_lists, seen_keys
    ranges = prepared.plan.term_ranges
    if (
        sum(len(prepared.posting_lists[terms].postings) for terms in ranges)
        > MAX_INLINE_POSTING_COUNT
    ):
        candidates = await asyncio.to_thread(score_items, *arguments)
    else:
        candidates = score_items(*arguments)
    has_documents = bool(list_document_types(filters))
    # Without a query, the results list folders only on request.
    has_folders = allows_folders(filters) and (
        prepared.query.has_search_terms or "folder" in filters.type
    )
    # The keys are sorted, so the folders come first.
    folder_count = int(candidates.keys.searchsorted(np.int32(0)))
    kept = slice(0 if has_folders else folder_count, None if has_documents else folder_count)
    return Candidates(candidates.keys[kept], candidates.scores[kept], candidates.is_complete[kept])


async def _rank_by_score(checker: ItemChecker, candidates: Candidates) -> tuple[Keys, Ranks]:
    keys, scores, is_complete = candidates
    is_own = is_complete & np.isin(keys, await checker.load_own_keys(keys.compress(is_complete)))
    tiers = is_complete.astype(np.int64) + is_own
    # Of equal scores, the newer document comes first.
    return keys, tiers << TIER_SHIFT | scores.astype(np.int64) << SCORE_SHIFT | np.arange(len(keys))


async def _rank_by_date(checker: ItemChecker, candidates: Candidates) -> tuple[Keys, Ranks]:
    records = await checker.load_update_times(candidates.keys)
    records = records.take(records["key"].argsort())
    keys = records["key"].astype(np.int32)
    tiers = candidates.is_complete[candidates.keys.searchsorted(keys)].astype(np.int64)
    # An imported file can have any date. These bounds are over 1,000 years either side of 2000.
    times = np.clip(records["time"] + MAX_RANK_VALUE // 2, 0, MAX_RANK_VALUE)
    return keys, tiers << TIER_SHIFT | times
