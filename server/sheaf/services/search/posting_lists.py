"""Reads the postings of term ranges as arrays: each packed list with its pending changes."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Collection, Mapping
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
ENCODE_POSTINGS_SQL = (
    "string_agg(int4send(key) || int2send(weight) || int4send(neighbors), '' ORDER BY key)"
)

# One statement reads both tables, so it sees a posting that is being packed exactly once.
LOAD_STATEMENT = text(f"""
    SELECT
        number, size,
        CASE WHEN size <= max_size OR max_size IS NULL THEN packed END,
        CASE WHEN size <= max_size OR max_size IS NULL THEN pending END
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
    record_size = POSTING_DTYPE.itemsize
    parameters = {
        "company_id": company_id,
        "firsts": [terms.first for terms in ranges],
        "lasts": [terms.last for terms in ranges],
        "max_sizes": [terms.max_count and terms.max_count * record_size for terms in ranges],
    }
    counts = {}
    buffers = defaultdict(list)
    for number, size, packed, pending in await session.execute(LOAD_STATEMENT, parameters):
        counts[number] = size // record_size
        buffers[number].append(apply_changes(packed or b"", pending or b""))
    lists = dict.fromkeys(ranges, PostingList(0, decode_postings(b"")))
    for number, count in counts.items():
        postings = decode_postings(b"".join(buffers[number]))
        terms = ranges[number - 1]
        lists[terms] = PostingList(count if terms.exceeds_limit(count) else len(postings), postings)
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


def apply_changes(packed: bytes, pending: bytes) -> bytes:
    """Returns one term's current postings: the unchanged ones of `packed`, then the new ones."""
    if not pending:
        return packed
    postings, changes = decode_postings(packed), decode_postings(pending)
    keys, changed_keys = postings["key"].astype(np.int32), changes["key"].astype(np.int32)
    starts, ends = keys.searchsorted(changed_keys), keys.searchsorted(changed_keys, "right")
    if len(replaced_indexes := starts[starts < ends]):
        packed = np.delete(postings, replaced_indexes).tobytes()
    return packed + changes.compress(changes["weight"]).tobytes()
