"""Runs one parsed query against the documents and the folders, and merges their hits."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any, NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery
from sheaf.models.companies import Member
from sheaf.schemas.search import SearchFilters, SearchSort
from sheaf.services.search.filters import allows_folders, list_document_types
from sheaf.services.search.plan import (
    QueryPlan,
    Requirement,
    build_plan,
    list_requirements,
    list_term_ranges,
)
from sheaf.services.search.pruning import fetch_pruned_hits
from sheaf.services.search.ranking import TIER_STEP, select_best_hits
from sheaf.services.search.ranking_inputs import build_ranking_inputs
from sheaf.services.search.targets import DOCUMENTS, FOLDERS, SearchTarget
from sheaf.services.search.term_counts import IndexStatistics, load_index_statistics

# Every counted hit is checked against the access rules, and a phrase hit against its text.
MAX_COUNT = 300
MAX_PHRASE_COUNT = 100
MANY_POSTINGS = 1000

SeenKeys = Mapping[SearchTarget, Sequence[Any]]


class Match(NamedTuple):
    rank: int
    target: SearchTarget
    key: Any

    @property
    def tier(self) -> int:
        return self.rank // TIER_STEP


class MatchList(NamedTuple):
    matches: list[Match]
    hit_count: int
    is_count_capped: bool


@dataclass(frozen=True)
class PreparedQuery:
    query: ParsedQuery
    requirements: list[Requirement]
    statistics: IndexStatistics
    plan: QueryPlan

    @classmethod
    async def load(
        cls, session: AsyncSession, member: Member, query: ParsedQuery
    ) -> "PreparedQuery":
        requirements = list_requirements(query)
        term_ranges = list_term_ranges(requirements)
        statistics = await load_index_statistics(session, member.company_id, term_ranges)
        return cls(query, requirements, statistics, build_plan(requirements, statistics.counts))

    def get_plan(self, target: SearchTarget) -> QueryPlan:
        """Returns the plan without the branches that have no posting for `target`."""
        statistics = self.statistics
        ranges = statistics.document_ranges if target is DOCUMENTS else statistics.folder_ranges
        branches = [branch for branch in self.plan.branches if branch.terms in ranges]
        return replace(self.plan, branches=branches)

    @property
    def has_many_postings(self) -> bool:
        """A query without terms matches every document."""
        counts = self.statistics.counts.posting_counts
        posting_count = sum(counts[branch.terms] for branch in self.plan.branches)
        return posting_count > MANY_POSTINGS or self.plan.complete_mask == 0

    def list_targets(self, filters: SearchFilters) -> list[SearchTarget]:
        # Without a query, the results list folders only on request.
        has_folders = self.query.has_search_terms or "folder" in filters.type
        targets = [
            *([DOCUMENTS] if list_document_types(filters) else []),
            *([FOLDERS] if has_folders and allows_folders(filters) else []),
        ]
        return [target for target in targets if self.get_plan(target).can_match()]


async def find_matches(
    session: AsyncSession,
    member: Member,
    prepared: PreparedQuery,
    filters: SearchFilters,
    *,
    sort: SearchSort = "relevance",
    limit: int = 1,
    seen_keys: SeenKeys | None = None,
) -> MatchList:
    """Returns the best `limit` hits outside `seen_keys`, and how many such hits there are."""
    max_count = MAX_PHRASE_COUNT if prepared.query.phrases else MAX_COUNT
    matches = []
    hit_count = 0
    for target in prepared.list_targets(filters):
        plan = prepared.get_plan(target)
        shape, parameters = build_ranking_inputs(member, prepared.query, plan, filters)
        has_many_postings = target is DOCUMENTS and prepared.has_many_postings
        shape = shape._replace(sort=sort, has_many_postings=has_many_postings)
        parameters |= {"count_limit": max_count + 1, "page_size": limit}
        if seen_keys:
            parameters["seen_keys"] = seen_keys[target]
        rows = None
        if has_many_postings and sort == "relevance":
            counts = prepared.statistics.counts
            rows = await fetch_pruned_hits(session, member, plan, counts, shape, parameters)
        if rows is None:
            rows = (await session.execute(select_best_hits(target, shape), parameters)).all()
        matches += [Match(row.rank, target, row.key) for row in rows]
        hit_count += rows[0].hit_count if rows else 0
    matches.sort(key=lambda match: match.rank, reverse=True)
    return MatchList(matches[:limit], min(hit_count, max_count), hit_count > max_count)
