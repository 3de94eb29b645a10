"""Two ways to rank a query with very common words without ranking every document that has one.

A pruned ranking is used only when it proves to have enough hits. Each page is ranked anew without
the hits of earlier pages, so paging still reaches every hit.
"""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.services.access import is_admin
from sheaf.services.search.plan import QueryPlan, TermCounts, TermRange
from sheaf.services.search.ranking import select_best_hits
from sheaf.services.search.ranking_inputs import StatementShape, get_range_parameters
from sheaf.services.search.targets import DOCUMENTS

# Twice the counted hits, which leaves room for those that the checks reject.
MIN_CANDIDATE_COUNT = 600
COMMON_WORD_POSTINGS = 10_000


async def fetch_pruned_hits(
    session: AsyncSession,
    member: Member,
    plan: QueryPlan,
    counts: TermCounts,
    shape: StatementShape,
    parameters: dict[str, Any],
) -> Sequence[Row[*tuple[Any, ...]]] | None:
    """Returns the rows of `select_best_hits`, or None when every posting has to be ranked."""
    if shape.has_phrases or not shape.has_terms:
        return None
    if plan.complete_mask.bit_count() == 1 and all(b.requirement_bit for b in plan.branches):
        # The best hits of one word are its best postings.
        shape = shape._replace(reads_best_postings=True)
        parameters = parameters | {"posting_limit": MIN_CANDIDATE_COUNT}
    else:
        # For other members and with filters, the scope already drops most postings.
        rare_ranges = [] if shape.filter_names else _list_rare_ranges(plan, counts)
        if not rare_ranges or not await is_admin(session, member):
            return None
        shape = shape._replace(needs_rare_word=True)
        parameters = parameters | get_range_parameters(rare_ranges)

    rows = (await session.execute(select_best_hits(DOCUMENTS, shape), parameters)).all()
    if not rows:
        return None
    has_read_all = shape.reads_best_postings and rows[0].read_count < MIN_CANDIDATE_COUNT
    return rows if has_read_all or rows[0].hit_count == parameters["count_limit"] else None


def _list_rare_ranges(plan: QueryPlan, counts: TermCounts) -> list[TermRange]:
    """Returns the ranges of the query's rarer words, or none when no common word is left out.

    A document with every word has the rarest one. So this only postpones the partial matches that
    have nothing but common words, which score lowest.
    """
    posting_counts: Counter[int] = Counter()
    for branch in plan.branches:
        if branch.requirement_bit:
            posting_counts[branch.requirement_bit] += counts.posting_counts[branch.terms]
    rare_mask = candidate_count = 0
    for bit, posting_count in reversed(posting_counts.most_common()):
        if posting_count > COMMON_WORD_POSTINGS and candidate_count >= MIN_CANDIDATE_COUNT:
            return [branch.terms for branch in plan.branches if branch.requirement_bit & rare_mask]
        rare_mask |= bit
        candidate_count += posting_count
    return []
