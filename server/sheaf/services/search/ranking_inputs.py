"""What the ranking statement takes: a shape, which selects the SQL, and execution parameters."""

from collections.abc import Collection
from typing import Any, NamedTuple

from sqlalchemy import Integer, Text

from sheaf.content.query_parser import ParsedQuery, Phrase
from sheaf.models.companies import Member
from sheaf.schemas.search import SearchFilters, SearchSort
from sheaf.services.member_parameters import get_member_parameters
from sheaf.services.search.filters import get_filter_values
from sheaf.services.search.plan import QueryPlan, TermRange

BRANCH_COLUMNS = {
    "first_term": Text,
    "last_term": Text,
    "neighbor_bits": Integer,
    "exact_factor": Integer,
    "approximate_factor": Integer,
    "requirement_bit": Integer,
}


class StatementShape(NamedTuple):
    filter_names: frozenset[str]
    has_terms: bool
    has_phrases: bool
    has_excluded_terms: bool
    sort: SearchSort = "relevance"
    # With many postings, building sets of documents is cheaper than looking each document up.
    has_many_postings: bool = False
    # Reads only the `posting_limit` best postings of each branch. Hits then have `read_count`.
    reads_best_postings: bool = False
    # Ranks only the documents that have a term in the ranges of `get_range_parameters`.
    needs_rare_word: bool = False
    is_single_item: bool = False


def get_phrase_pattern(phrase: Phrase) -> str:
    """Normalized words hold only letters and digits, so none needs escaping for LIKE."""
    return f"% {' '.join(phrase.words)}{'' if phrase.is_prefix else ' '}%"


def get_range_parameters(term_ranges: Collection[TermRange]) -> dict[str, list[str]]:
    return {
        "firsts": [terms.first for terms in term_ranges],
        "lasts": [terms.last for terms in term_ranges],
    }


def build_ranking_inputs(
    member: Member, query: ParsedQuery, plan: QueryPlan, filters: SearchFilters
) -> tuple[StatementShape, dict[str, Any]]:
    filter_values = get_filter_values(member, filters)
    shape = StatementShape(
        filter_names=frozenset(filter_values),
        has_terms=plan.complete_mask != 0,
        has_phrases=bool(query.phrases or query.excluded_phrases),
        has_excluded_terms=bool(query.excluded_terms),
    )
    branches = plan.branches
    parameters = {
        "first_term": [branch.terms.first for branch in branches],
        "last_term": [branch.terms.last for branch in branches],
        "neighbor_bits": [branch.neighbors for branch in branches],
        "exact_factor": [0 if branch.is_approximate else branch.factor for branch in branches],
        "approximate_factor": [branch.factor * branch.is_approximate for branch in branches],
        "requirement_bit": [branch.requirement_bit for branch in branches],
        "complete_mask": plan.complete_mask,
        "required_mask": plan.phrase_mask,
        "phrases": [get_phrase_pattern(phrase) for phrase in query.phrases],
        "excluded_phrases": [get_phrase_pattern(phrase) for phrase in query.excluded_phrases],
        "excluded_terms": query.excluded_terms,
        "seen_keys": [],
    }
    return shape, parameters | filter_values | get_member_parameters(member)
