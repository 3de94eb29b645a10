"""Counts the postings in each range of a query, company-wide, for the score and the plan."""

import time
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.services.search.plan import MAX_PREFIX_POSTINGS, TermCounts, TermRange
from sheaf.services.search.ranking_inputs import get_range_parameters

# A large count is slow to take, and a stale one moves a score by too little to matter.
MIN_CACHED_COUNT = 2000
CACHE_LIFETIME_SECONDS = 600
MAX_CACHE_SIZE = 50_000

# LIMIT NULL counts every row, and LIMIT 0 skips a count that is cached.
COUNT_STATEMENT = text("""
    SELECT
        (SELECT count(*) FROM (
            SELECT FROM document_posting
            WHERE company_id = :company_id AND term BETWEEN first AND last LIMIT row_limit
        ) AS posting),
        (
            SELECT true FROM folder_posting
            WHERE company_id = :company_id AND term BETWEEN first AND last LIMIT 1
        ),
        (SELECT count(*) FROM (
            SELECT FROM document WHERE company_id = :company_id LIMIT :document_limit
        ) AS document)
    FROM unnest(CAST(:firsts AS text[]), CAST(:lasts AS text[]), CAST(:row_limits AS integer[]))
        WITH ORDINALITY AS term_range(first, last, row_limit, position)
    ORDER BY position
""")

# The key's range is None for the company's number of documents. The value holds an expiry time.
_cache: dict[tuple[UUID, TermRange | None], tuple[int, float]] = {}


class IndexStatistics(NamedTuple):
    counts: TermCounts
    document_ranges: set[TermRange]
    folder_ranges: set[TermRange]


async def load_index_statistics(
    session: AsyncSession, company_id: UUID, term_ranges: Collection[TermRange]
) -> IndexStatistics:
    """Returns the counts, and which of `term_ranges` any document or folder has a term in."""
    if not term_ranges:
        return IndexStatistics(TermCounts(0, {}), set(), set())
    cached = {terms: _get_cached_count(company_id, terms) for terms in (None, *term_ranges)}
    parameters = get_range_parameters(term_ranges) | {
        "company_id": company_id,
        "row_limits": [0 if cached[terms] else _get_row_limit(terms) for terms in term_ranges],
        "document_limit": 0 if cached[None] else None,
    }
    rows = (await session.execute(COUNT_STATEMENT, parameters)).all()
    posting_counts = {
        terms: cached[terms] or _cache_count(company_id, terms, row[0])
        for terms, row in zip(term_ranges, rows, strict=True)
    }
    document_count = cached[None] or _cache_count(company_id, None, rows[0][2])
    return IndexStatistics(
        TermCounts(document_count, posting_counts),
        document_ranges={terms for terms, count in posting_counts.items() if count},
        folder_ranges={terms for terms, row in zip(term_ranges, rows, strict=True) if row[1]},
    )


def _get_row_limit(terms: TermRange) -> int | None:
    return MAX_PREFIX_POSTINGS + 1 if terms.is_limited else None


def _get_cached_count(company_id: UUID, terms: TermRange | None) -> int | None:
    count, expiry_time = _cache.get((company_id, terms), (0, 0))
    return count if expiry_time > time.monotonic() else None


def _cache_count(company_id: UUID, terms: TermRange | None, count: int) -> int:
    if count >= MIN_CACHED_COUNT:
        if len(_cache) >= MAX_CACHE_SIZE:
            _cache.clear()
        _cache[company_id, terms] = (count, time.monotonic() + CACHE_LIFETIME_SECONDS)
    return count
