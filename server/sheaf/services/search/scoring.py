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
    postings_by_branch = {branch: _filter_postings(branch, lists) for branch in plan.branches}
    key_lists = [postings["key"] for postings in postings_by_branch.values()]
    keys, indexes = _index_keys(np.concatenate(key_lists))
    ends = np.cumsum([len(key_list) for key_list in key_lists])
    indexes_by_branch = dict(zip(postings_by_branch, np.split(indexes, ends[:-1]), strict=True))

    scores, approximate_scores = np.zeros((2, len(keys)), np.int32)
    has_any_word = np.zeros(len(keys), np.bool_)
    has_every_word, has_phrase_words = np.ones((2, len(keys)), np.bool_)
    for requirement in plan.requirements:
        has_word = np.zeros(len(keys), np.bool_)
        for branch in requirement.branches:
            indexes = indexes_by_branch[branch]
            branch_scores = postings_by_branch[branch]["weight"].astype(np.int32) * branch.factor
            if branch.is_approximate:
                np.maximum.at(approximate_scores, indexes, branch_scores)
            else:
                np.add.at(scores, indexes, branch_scores)
            has_word[indexes] = True
        if not requirement.is_optional:
            has_any_word |= has_word
            has_every_word &= has_word
        if requirement.word is None:
            has_phrase_words &= has_word
    scores += approximate_scores

    is_kept = has_any_word & has_phrase_words
    if skipped_keys:
        is_kept &= ~np.isin(keys, skipped_keys)
    for terms in plan.excluded_ranges:
        is_kept &= ~np.isin(keys, lists[terms].keys)
    kept = np.flatnonzero(is_kept)
    return Candidates(keys[kept], scores[kept], has_every_word[kept])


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
