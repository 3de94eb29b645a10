"""Sums the postings of a plan into one BM25 score for each item. It knows nothing of access."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sheaf.services.search.plan import Branch, QueryPlan
from sheaf.services.search.posting_lists import Keys, PostingLists, Postings

# Keys this close together are numbered by subtraction, which is faster than sorting them.
MAX_DENSE_RANGE_FACTOR = 10


class Candidates(NamedTuple):
    """Parallel arrays, ordered by key."""

    keys: Keys
    scores: NDArray[np.int32]
    is_complete: NDArray[np.bool_]


def score_items(
    plan: QueryPlan, lists: PostingLists, skipped_keys: Sequence[int] = ()
) -> Candidates:
    """Returns the items with a required term and no excluded one, apart from `skipped_keys`."""
    branch_postings = [_filter_postings(branch, lists) for branch in plan.branches]
    keys, indexes = _index_keys(np.concatenate([postings["key"] for postings in branch_postings]))
    scores, approximate_scores, masks = np.zeros((3, len(keys)), np.int32)
    for branch, postings in zip(plan.branches, branch_postings, strict=True):
        branch_indexes, indexes = indexes[: len(postings)], indexes[len(postings) :]
        branch_scores = postings["weight"].astype(np.int32) * branch.factor
        if branch.is_approximate:
            np.maximum.at(approximate_scores, branch_indexes, branch_scores)
        else:
            np.add.at(scores, branch_indexes, branch_scores)
        masks[branch_indexes] |= branch.requirement_bit
    scores += approximate_scores

    is_kept = (masks != 0) & (masks & plan.phrase_mask == plan.phrase_mask)
    if skipped_keys:
        is_kept &= ~np.isin(keys, skipped_keys)
    for terms in plan.excluded_ranges:
        is_kept &= ~np.isin(keys, lists[terms].keys)
    kept = np.flatnonzero(is_kept)
    return Candidates(keys[kept], scores[kept], masks[kept] == plan.complete_mask)


def _filter_postings(branch: Branch, lists: PostingLists) -> Postings:
    postings = lists[branch.terms].postings
    if not branch.neighbors:
        return postings
    return postings.compress(postings["neighbors"] & branch.neighbors == branch.neighbors)


def _index_keys(keys: Keys) -> tuple[Keys, NDArray[np.intp]]:
    """Returns ascending keys that include all of `keys`, and the index of each of those in them."""
    if len(keys) == 0 or np.ptp(keys) > len(keys) * MAX_DENSE_RANGE_FACTOR:
        return np.unique(keys, return_inverse=True)
    first_key = keys.min()
    return np.arange(first_key, keys.max() + 1, dtype=np.int32), (keys - first_key).astype(np.intp)
