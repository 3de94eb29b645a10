"""Reads the postings of term ranges as arrays: each packed list with its pending changes."""

from bisect import bisect_left, bisect_right
from collections.abc import Collection, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.postings import Posting
from sheaf.services.search.plan import MAX_PREFIX_POSTINGS, TermRange, match_term

# The layout that ENCODE_POSTINGS_SQL produces.
POSTING_DTYPE = np.dtype([("key", ">i4"), ("weight", ">i2"), ("neighbors", ">i4")])
ENCODE_POSTINGS_SQL = "string_agg(int4send(key) || int2send(weight) || int4send(neighbors), '')"

# One statement reads both tables, so it sees a posting that is being packed exactly once.
JOINED_LISTS_SQL = f"""
    (
        SELECT term, postings AS packed FROM packed_posting_list
        WHERE company_id = :company_id AND {{condition}}
    ) AS packed_list
    FULL JOIN (
        SELECT term, {ENCODE_POSTINGS_SQL} AS pending FROM pending_posting
        WHERE company_id = :company_id AND {{condition}}
        GROUP BY term
    ) AS pending_list USING (term)
"""
# A range with a `max_count` is counted first. Each range gives one row, with a `TermLists` for
# its packed lists and one for its pending rows.
LOAD_STATEMENT = text(f"""
    SELECT total.posting_count, lists.*
    FROM unnest(CAST(:firsts AS text[]), CAST(:lasts AS text[]), CAST(:max_counts AS integer[]))
        WITH ORDINALITY AS term_range(first, last, max_count, number),
    LATERAL (
        SELECT sum(posting_count) AS posting_count FROM (
            SELECT length(postings) / {POSTING_DTYPE.itemsize} AS posting_count
            FROM packed_posting_list
            WHERE company_id = :company_id AND term BETWEEN first AND last
            UNION ALL
            SELECT 1 FROM pending_posting
            WHERE company_id = :company_id AND term BETWEEN first AND last
            LIMIT :max_counted_rows
        ) AS counted_row
        WHERE max_count IS NOT NULL
    ) AS total,
    LATERAL (
        SELECT
            string_agg(packed, ''), array_agg(coalesce(length(packed), 0)),
            string_agg(pending, ''), array_agg(coalesce(length(pending), 0))
        FROM {JOINED_LISTS_SQL.format(condition="term BETWEEN first AND last")}
        WHERE max_count IS NULL OR total.posting_count <= max_count
    ) AS lists
    ORDER BY number
""")
LOAD_TERMS_STATEMENT = text(f"""
    SELECT term, packed, pending
    FROM {JOINED_LISTS_SQL.format(condition="term = ANY(:terms)")}
""")

Postings = NDArray[np.void]
Keys = NDArray[np.int32]


class TermLists(NamedTuple):
    """The encoded postings of several terms, one after another, and each term's size in bytes."""

    buffer: bytes | None
    sizes: Sequence[int]


class PostingList(NamedTuple):
    """`postings` is empty when `posting_count` passes the range's `max_count`."""

    posting_count: int
    postings: Postings

    @property
    def keys(self) -> Keys:
        """An item that has several terms of the range occurs once for each."""
        return self.postings["key"].astype(np.int32)


PostingLists = Mapping[TermRange, PostingList]


async def load_posting_lists(
    session: AsyncSession, company_id: UUID, term_ranges: Collection[TermRange]
) -> dict[TermRange, PostingList]:
    """The lists are company-wide, so nothing in them may reach a response unchecked."""
    ranges = list(term_ranges)
    if not ranges:
        return {}
    parameters = {
        "company_id": company_id,
        "firsts": [terms.first for terms in ranges],
        "lasts": [terms.last for terms in ranges],
        "max_counts": [terms.max_count for terms in ranges],
        "max_counted_rows": MAX_PREFIX_POSTINGS + 1,
    }
    lists = {}
    rows = (await session.execute(LOAD_STATEMENT, parameters)).all()
    for terms, (count, packed, packed_sizes, pending, pending_sizes) in zip(
        ranges, rows, strict=True
    ):
        postings = apply_changes(TermLists(packed, packed_sizes), TermLists(pending, pending_sizes))
        is_read = packed_sizes is not None
        lists[terms] = PostingList(len(postings) if is_read else count or 0, postings)
    return lists


async def load_indexed_terms(
    session: AsyncSession, company_id: UUID, terms: Collection[str]
) -> dict[TermRange, PostingList]:
    """Returns the lists of those `terms` that have one. It suits hundreds of unlikely terms."""
    parameters = {"company_id": company_id, "terms": list(terms)}
    lists = {}
    for term, packed, pending in (await session.execute(LOAD_TERMS_STATEMENT, parameters)).all():
        postings = apply_term_changes(packed, pending)
        lists[match_term(term)] = PostingList(len(postings), postings)
    return lists


def build_item_posting_lists(
    key: int, postings: Mapping[str, Posting], terms: list[str], term_ranges: Collection[TermRange]
) -> dict[TermRange, PostingList]:
    """The lists of an index that holds only one item. `terms` are the sorted keys of `postings`."""
    lists = {}
    for term_range in term_ranges:
        found = terms[bisect_left(terms, term_range.first) : bisect_right(terms, term_range.last)]
        records = np.array([(key, *postings[term]) for term in found], POSTING_DTYPE)
        lists[term_range] = PostingList(len(records), records)
    return lists


def decode_postings(buffer: bytes) -> Postings:
    return np.frombuffer(buffer, POSTING_DTYPE)


def apply_term_changes(packed: bytes | None, pending: bytes | None) -> Postings:
    return apply_changes(*(TermLists(buffer, [len(buffer or b"")]) for buffer in (packed, pending)))


def apply_changes(packed_lists: TermLists, pending_lists: TermLists) -> Postings:
    """Both hold the same terms in the same order. Returns the unchanged postings, then the new."""
    packed = decode_postings(packed_lists.buffer or b"")
    if not pending_lists.buffer:
        return packed
    changes = decode_postings(pending_lists.buffer)
    ids = _compute_ids(packed, packed_lists.sizes)
    changed_ids = _compute_ids(changes, pending_lists.sizes)
    starts, ends = ids.searchsorted(changed_ids), ids.searchsorted(changed_ids, "right")
    is_unchanged = np.ones(len(packed), np.bool_)
    is_unchanged[starts[starts < ends]] = False
    parts = packed.compress(is_unchanged), changes.compress(changes["weight"] > 0)
    return decode_postings(b"".join(part.data for part in parts))


def _compute_ids(postings: Postings, sizes: Sequence[int]) -> NDArray[np.int64]:
    """Combines each posting's key with the index of its term. A packed list's ids ascend."""
    term_indexes = np.arange(len(sizes), dtype=np.int64)
    ids = np.repeat(term_indexes << 32, np.array(sizes) // POSTING_DTYPE.itemsize)
    ids += postings["key"]
    return ids
