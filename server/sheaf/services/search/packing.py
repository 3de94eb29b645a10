"""Moves pending postings into their terms' packed lists."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from sheaf.models.search_index import PackedPostingList, PendingPosting
from sheaf.services.search.posting_lists import ENCODE_POSTINGS_SQL, apply_term_changes

# Bounds the memory of one transaction, and how long a save can wait for it.
TERMS_PER_TRANSACTION = 50

LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))")
# SKIP LOCKED leaves the rows of a running save pending, so the two cannot deadlock.
DELETE_PENDING_STATEMENT = text(f"""
    WITH deleted AS (
        DELETE FROM pending_posting WHERE ctid = ANY(ARRAY(
            SELECT ctid FROM pending_posting WHERE company_id = :company_id AND term = ANY(:terms)
            FOR UPDATE SKIP LOCKED
        ))
        RETURNING *
    )
    SELECT
        term,
        (
            SELECT postings FROM packed_posting_list
            WHERE company_id = :company_id AND term = deleted.term
        ),
        {ENCODE_POSTINGS_SQL}
    FROM deleted GROUP BY term
""")
_insert = insert(PackedPostingList)
STORE_STATEMENT = _insert.on_conflict_do_update(
    index_elements=["company_id", "term"], set_={"postings": _insert.excluded.postings}
)


async def pack_postings(sessions: async_sessionmaker[AsyncSession], min_count: int = 1) -> None:
    """Packs each term that has at least `min_count` pending postings."""
    pending_terms = (
        select(PendingPosting.company_id, PendingPosting.term)
        .group_by(PendingPosting.company_id, PendingPosting.term)
        .having(func.count() >= min_count)
        .subquery()
    )
    statement = select(pending_terms.c.company_id, func.array_agg(pending_terms.c.term))
    async with sessions() as session:
        companies = (await session.execute(statement.group_by(pending_terms.c.company_id))).all()
    for company_id, terms in companies:
        terms.sort()
        for start in range(0, len(terms), TERMS_PER_TRANSACTION):
            async with sessions.begin() as session:
                await _pack_terms(session, company_id, terms[start : start + TERMS_PER_TRANSACTION])


async def _pack_terms(session: AsyncSession, company_id: UUID, terms: Sequence[str]) -> None:
    # Without the lock, two workers could each rewrite a list from the same old value.
    await session.execute(LOCK_STATEMENT, {"name": f"pack_postings/{company_id}"})
    rows = await session.execute(
        DELETE_PENDING_STATEMENT, {"company_id": company_id, "terms": terms}
    )
    lists, unused_terms = [], []
    for term, packed, pending in rows:
        postings = apply_term_changes(packed, pending)
        if len(postings):
            ordered = postings.take(postings["key"].argsort(kind="stable"))
            lists.append({"company_id": company_id, "term": term, "postings": ordered.tobytes()})
        else:
            unused_terms.append(term)
    if lists:
        await session.execute(STORE_STATEMENT, lists)
    if unused_terms:
        await session.execute(
            delete(PackedPostingList).where(
                PackedPostingList.company_id == company_id, PackedPostingList.term.in_(unused_terms)
            )
        )
