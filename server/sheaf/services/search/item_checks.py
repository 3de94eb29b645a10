"""Checks candidates from the index against the access rules, the filters and the phrases."""

from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery, Phrase
from sheaf.models.companies import Member
from sheaf.schemas.search import SearchFilters
from sheaf.services.member_parameters import get_member_parameters
from sheaf.services.search import item_statements
from sheaf.services.search.filters import get_filter_values
from sheaf.services.search.posting_lists import Keys

Ranks = NDArray[np.int64]

FIRST_BATCH_SIZE = 600
# When fewer of a batch's keys are hits, reading the scope is cheaper than more lookups.
SPARSE_HIT_SHARE = 0.06
# For more documents than this, reading all of the member's is cheaper than looking each one up.
MAX_LOOKUP_COUNT = 300


def get_phrase_text(phrase: Phrase) -> str:
    """The phrase as it occurs in a passage's `words`."""
    return f" {' '.join(phrase.words)}{'' if phrase.is_prefix else ' '}"


class ItemChecker:
    """Belongs to one request: it keeps the member's scope once it has read it."""

    def __init__(
        self, session: AsyncSession, member: Member, filters: SearchFilters, query: ParsedQuery
    ) -> None:
        filter_values = get_filter_values(member, filters)
        self._session = session
        self._filter_names = frozenset(filter_values)
        self._has_phrases = bool(query.phrases or query.excluded_phrases)
        self._parameters = {
            "phrases": [
                get_phrase_text(phrase) for phrase in query.phrases + query.excluded_phrases
            ],
            "is_excluded": [False] * len(query.phrases) + [True] * len(query.excluded_phrases),
            **filter_values,
            **get_member_parameters(member),
        }
        self._scope_keys: Keys | None = None

    async def check_keys(self, keys: list[int], limit: int | None = None) -> list[int]:
        """Returns the first `limit` of `keys` that are hits, in their order."""
        if not keys:
            return []
        statement = item_statements.select_hit_keys(
            self._filter_names, has_phrases=self._has_phrases
        )
        hit_keys: list[int] = await self._fetch_value(statement, keys=keys, limit=limit)
        return hit_keys

    async def find_hits(self, keys: Keys, ranks: Ranks, limit: int) -> list[int]:
        """Returns the `limit` hits of highest rank. It sorts and looks up as few keys as it can."""
        hit_keys: list[int] = []
        batch_size = FIRST_BATCH_SIZE
        unchecked = np.arange(len(keys))
        if self._filter_names and len(keys) > batch_size:
            has_index = bool(self._filter_names & item_statements.INDEXED_FILTERS)
            unchecked = unchecked[await self.is_in_scope(keys, scans_all_folders=has_index)]
        while len(hit_keys) < limit and len(unchecked):
            batch, unchecked = _split_best(unchecked, ranks, batch_size)
            found_keys = await self.check_keys(keys[batch].tolist(), limit - len(hit_keys))
            hit_keys += found_keys
            is_sparse = len(found_keys) < len(batch) * SPARSE_HIT_SHARE
            if is_sparse and len(hit_keys) < limit and len(unchecked) > MAX_LOOKUP_COUNT:
                has_filters = bool(self._filter_names)
                is_kept = await self.is_in_scope(keys[unchecked], scans_all_folders=has_filters)
                unchecked = unchecked[is_kept]
            batch_size *= 2
        return hit_keys

    async def is_in_scope(
        self, keys: Keys, *, scans_all_folders: bool = False
    ) -> NDArray[np.bool_]:
        """False for documents that cannot be hits. The other keys still need their check.

        For a member with a role on the root folder it is all true, unless `scans_all_folders`.
        """
        if self._scope_keys is None:
            statement = item_statements.select_scope_keys(self._filter_names)
            scope = await self._fetch_value(statement, scans_all_folders=scans_all_folders)
            if scope is None:
                return np.ones(len(keys), np.bool_)
            self._scope_keys = np.array(scope, np.int32)
        return (keys < 0) | np.isin(keys, self._scope_keys)

    async def load_own_keys(self, keys: Keys) -> Keys:
        """Returns at least those of `keys` that the member created or follows."""
        if len(keys) == 0:
            return keys
        reads_all_documents, parameters = _split_keys(keys)
        statement = item_statements.select_own_keys(reads_all_documents=reads_all_documents)
        return np.array(await self._fetch_value(statement, **parameters), np.int32)

    async def load_update_times(self, keys: Keys) -> NDArray[np.void]:
        """Returns an `UPDATE_TIME_DTYPE` record for at least each of `keys` that is a hit."""
        reads_all_documents, parameters = _split_keys(keys)
        statement = item_statements.select_update_times(
            self._filter_names, reads_all_documents=reads_all_documents
        )
        buffer = await self._fetch_value(statement, **parameters)
        records = np.frombuffer(buffer or b"", item_statements.UPDATE_TIME_DTYPE)
        return records.compress(np.isin(records["key"], keys))

    async def _fetch_value(self, statement: Any, **parameters: Any) -> Any:
        # The connection skips the ORM's result handling, which a single value does not need.
        connection = await self._session.connection()
        return await connection.scalar(statement, self._parameters | parameters)


def _split_best(
    indexes: NDArray[np.intp], ranks: Ranks, count: int
) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
    """Returns the `count` of `indexes` with the highest ranks, best first, and the others."""
    other_count = max(len(indexes) - count, 0)
    others, best = np.split(indexes[ranks[indexes].argpartition(other_count)], [other_count])
    return best[ranks[best].argsort()[::-1]], others


def _split_keys(keys: Keys) -> tuple[bool, dict[str, list[int]]]:
    """Returns whether there are too many documents to look up, and the keys as parameters."""
    document_keys = keys[keys > 0]
    has_many = len(document_keys) > MAX_LOOKUP_COUNT
    return has_many, {
        "document_keys": [] if has_many else document_keys.tolist(),
        "folder_keys": keys[keys < 0].tolist(),
    }
