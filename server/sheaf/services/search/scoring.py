"""Sums the postings of a plan into one BM25 score for each item. It knows nothing of access."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sheaf.services.search.plan import Branch, QueryPlan
from sheaf.services.search.posting_lists import Keys, PostingLists


class Candidates(NamedTuple):
    """Parallel arrays, ordered by key."""

    keys: Keys
    scores: NDArray[np.int32]
    is_complete: NDArray[np.bool_]


def score_items(
    plan: QueryPlan, lists: PostingLists, skipped_keys: Sequence[int] = ()
) -> Candidates:
    """Returns the items with a required term and no excluded one, apart from `skipped_keys`."""
    columns = zip(*(_read_branch(branch, lists) for branch in plan.branches), strict=True)
    keys, exact_scores, approximate_scores, bits = map(np.concatenate, columns)
    # The stable sort merges the lists, which are already ordered by key.
    order = keys.argsort(kind="stable")
    keys = keys[order]
    starts = np.flatnonzero(np.diff(keys, prepend=0))
    keys = keys[starts]
    scores = np.add.reduceat(exact_scores[order], starts, dtype=np.int32)
    scores += np.maximum.reduceat(approximate_scores[order], starts)
    masks = np.bitwise_or.reduceat(bits[order], starts)

    is_kept = (masks != 0) & (masks & plan.phrase_mask == plan.phrase_mask)
    if skipped_keys:
        is_kept &= ~np.isin(keys, skipped_keys)
    for terms in plan.excluded_ranges:
        is_kept &= ~np.isin(keys, lists[terms].keys)
    return Candidates(keys[is_kept], scores[is_kept], masks[is_kept] == plan.complete_mask)


def _read_branch(branch: Branch, lists: PostingLists) -> tuple[NDArray[np.int32], ...]:
    """Returns the key, exact score, approximate score and requirement bit of each posting."""
    postings = lists[branch.terms].postings
    if branch.neighbors:
        postings = postings.compress(postings["neighbors"] & branch.neighbors == branch.neighbors)
    scores = postings["weight"].astype(np.int32) * branch.factor
    zeros = np.zeros_like(scores)
    return (
        postings["key"].astype(np.int32),
        *((zeros, scores) if branch.is_approximate else (scores, zeros)),
        np.full_like(scores, branch.requirement_bit),
    )
