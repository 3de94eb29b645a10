"""Reads the postings of term ranges as arrays: each packed list with its pending changes."""

from bisect import bisect_left, bisect_right
from collections.abc import Collection, Mapping, Sequence
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.postings import Posting
from sheaf.services.search.plan import TermRange

# The layout that ENCODE_POSTINGS_SQL produces.
POSTING_DTYPE = np.dtype([("key", ">i4"), ("weight", ">i2"), ("neighbors", ">i4")])
ENCODE_POSTINGS_SQL = "string_agg(int4send(key) || int2send(weight) || int4send(neighbors), '')"

# One statement reads both tables, so it sees a posting that is being packed exactly once.
LOAD_STATEMENT = text(f"""
    SELECT
        number, size,
        CASE WHEN size > max_size THEN '' ELSE coalesce(packed, '') END,
        CASE WHEN size > max_size THEN '' ELSE coalesce(pending, '') END
    FROM unnest(CAST(:firsts AS text[]), CAST(:lasts AS text[]), CAST(:max_sizes AS integer[]))
        WITH ORDINALITY AS term_range(first, last, max_size, number),
    LATERAL (
        SELECT packed, pending,
            sum(coalesce(length(packed), 0) + coalesce(length(pending), 0)) OVER () AS size
        FROM (
            SELECT term, postings AS packed FROM packed_posting_list
            WHERE company_id = :company_id AND term BETWEEN first AND last
        ) AS packed_list
        FULL JOIN (
            SELECT term, {ENCODE_POSTINGS_SQL} AS pending FROM pending_posting
            WHERE company_id = :company_id AND term BETWEEN first AND last
            GROUP BY term
        ) AS pending_list USING (term)
    ) AS term_list
    ORDER BY number
""")
INDEXED_TERMS_STATEMENT = text("""
    SELECT term FROM packed_posting_list WHERE company_id = :company_id AND term = ANY(:terms)
    UNION SELECT term FROM pending_posting WHERE company_id = :company_id AND term = ANY(:terms)
""")

Postings = NDArray[np.void]
Keys = NDArray[np.int32]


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
    record_size = POSTING_DTYPE.itemsize
    parameters = {
        "company_id": company_id,
        "firsts": [terms.first for terms in ranges],
        "lasts": [terms.last for terms in ranges],
        "max_sizes": [terms.max_count and terms.max_count * record_size for terms in ranges],
    }
    rows = (await session.execute(LOAD_STATEMENT, parameters)).all()
    lists = dict.fromkeys(ranges, PostingList(0, decode_postings(b"")))
    for (number, size), term_rows in groupby(rows, itemgetter(0, 1)):
        terms, count = ranges[number - 1], size // record_size
        _, _, packed_lists, pending_lists = zip(*term_rows, strict=True)
        postings = apply_changes(packed_lists, pending_lists)
        lists[terms] = PostingList(count if terms.exceeds_limit(count) else len(postings), postings)
    return lists


async def list_indexed_terms(
    session: AsyncSession, company_id: UUID, terms: Collection[str]
) -> Sequence[str]:
    """For hundreds of terms, most of them absent, this is faster than loading their lists."""
    parameters = {"company_id": company_id, "terms": list(terms)}
    return (await session.scalars(INDEXED_TERMS_STATEMENT, parameters)).all()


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


def apply_changes(packed_lists: Sequence[bytes], pending_lists: Sequence[bytes]) -> Postings:
    """Takes both lists of each term. Returns the unchanged postings, then the new ones."""
    packed, changes = (decode_postings(b"".join(lists)) for lists in (packed_lists, pending_lists))
    if len(changes) == 0:
        return packed
    ids, changed_ids = _compute_ids(packed, packed_lists), _compute_ids(changes, pending_lists)
    starts, ends = ids.searchsorted(changed_ids), ids.searchsorted(changed_ids, "right")
    is_unchanged = np.ones(len(packed), np.bool_)
    is_unchanged[starts[starts < ends]] = False
    parts = packed.compress(is_unchanged), changes.compress(changes["weight"] > 0)
    return decode_postings(b"".join(part.data for part in parts))


def _compute_ids(postings: Postings, buffers: Sequence[bytes]) -> NDArray[np.int64]:
    """Combines each posting's key with the index of its term, which gives ascending numbers."""
    counts = [len(buffer) // POSTING_DTYPE.itemsize for buffer in buffers]
    ids = np.repeat(np.arange(len(buffers), dtype=np.int64) << 32, counts)
    ids += postings["key"]
    return ids
