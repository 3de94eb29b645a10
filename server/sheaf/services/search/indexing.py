"""Writes the index rows of one document or folder, in the caller's transaction."""

import asyncio
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID

from sqlalchemy import Result, bindparam, delete, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.index_entry import IndexEntry, build_index_entry
from sheaf.content.passages import SourceText
from sheaf.content.postings import Posting
from sheaf.models.comments import Comment
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.services.search.targets import DOCUMENTS, FOLDERS, SearchTarget

# A longer text is tokenized in a thread, so that it does not block the event loop.
MAX_INLINE_TEXT_LENGTH = 8_000

# The lock orders the writers of one document, and each reads what the last one committed.
LOCK_STATEMENT = (
    select(Document.company_id, Document.search_key, Document.title, Document.current_version)
    .where(Document.id == bindparam("document_id"))
    .with_for_update(key_share=True)
)
CONTENT_STATEMENT = (
    select(
        Version.content_text,
        StoredFile.name,
        StoredFile.text,
        StoredFile.page_offsets,
        StoredFile.ocr_pages,
    )
    .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
    .where(Version.document_id == bindparam("document_id"), Version.number == bindparam("number"))
)
COMMENTS_STATEMENT = (
    select(Comment.id, Comment.body, Comment.suggested_text)
    .where(Comment.document_id == bindparam("document_id"), Comment.deleted_at.is_(None))
    .order_by(Comment.created_at)
)

SELECT_POSTINGS_SQL = "SELECT term, weight, neighbors FROM {table} WHERE key = :key"
DELETE_POSTINGS_SQL = "DELETE FROM {table} WHERE key = :key AND term = ANY(:terms)"
INSERT_POSTINGS_SQL = """
    INSERT INTO {table} (company_id, key, term, weight, neighbors)
    SELECT :company_id, :key, * FROM unnest(
        CAST(:terms AS text[]), CAST(:weights AS smallint[]), CAST(:neighbors AS integer[])
    )
"""


async def write_document_index(session: AsyncSession, document_id: UUID) -> UUID | None:
    """Returns the document's `company_id`, or None for a document that has been purged."""
    locked = await session.execute(LOCK_STATEMENT, {"document_id": document_id})
    if (document := locked.one_or_none()) is None:
        return None
    sources = await _load_content(session, document_id, document.current_version, document.title)
    sources += await _load_comments(session, document_id)
    if sum(len(source.text) for source in sources) > MAX_INLINE_TEXT_LENGTH:
        entry = await asyncio.to_thread(build_index_entry, document.title, sources)
    else:
        entry = build_index_entry(document.title, sources)
    await _write_entry(session, DOCUMENTS, document.company_id, document.search_key, entry)
    company_id: UUID = document.company_id
    return company_id


async def index_folder(session: AsyncSession, folder: Folder) -> None:
    """Brings the index up to date with a folder's name."""
    name = await session.scalar(
        select(Folder.name).where(Folder.id == folder.id).with_for_update(key_share=True)
    )
    if name is not None:
        await _write_entry(session, FOLDERS, folder.company_id, folder.id, build_index_entry(name))


async def _load_content(
    session: AsyncSession, document_id: UUID, version_number: int, title: str
) -> list[SourceText]:
    rows = await session.execute(
        CONTENT_STATEMENT, {"document_id": document_id, "number": version_number}
    )
    content_text, file_name, file_text, page_offsets, ocr_pages = rows.one()
    if file_name is None:
        return [SourceText("text", content_text or "")]
    sources = [SourceText("text", file_text or "", page_offsets, ocr_pages)]
    if file_name != title:
        # A name that only adds an extension to the title is no separate reason for a hit.
        is_title = PurePosixPath(file_name).stem == title
        sources.append(SourceText("title" if is_title else "file_name", file_name))
    return sources


async def _load_comments(session: AsyncSession, document_id: UUID) -> list[SourceText]:
    comments = await session.execute(COMMENTS_STATEMENT, {"document_id": document_id})
    return [
        SourceText("comment", f"{body}\n{suggested_text or ''}", comment_id=comment_id)
        for comment_id, body, suggested_text in comments
    ]


async def _write_entry(
    session: AsyncSession, target: SearchTarget, company_id: UUID, key: Any, entry: IndexEntry
) -> None:
    await _write_postings(session, target, company_id, key, entry.postings)
    table = target.passage.metadata.tables[target.passage.__tablename__]
    await session.execute(delete(table).where(table.c.key == key))
    rows = [
        {"key": key, "position": position}
        | {name: value for name, value in passage._asdict().items() if name in table.c}
        for position, passage in enumerate(entry.passages)
    ]
    if rows:
        await session.execute(insert(table), rows)


async def _write_postings(
    session: AsyncSession,
    target: SearchTarget,
    company_id: UUID,
    key: Any,
    postings: dict[str, Posting],
) -> None:
    """Rewrites only the postings that changed."""

    async def execute_sql(template: str, **parameters: Any) -> Result[*tuple[Any, ...]]:
        statement = text(template.format(table=target.posting.__tablename__))
        return await session.execute(statement, parameters | {"key": key})

    rows = await execute_sql(SELECT_POSTINGS_SQL)
    stored = {term: (weight, neighbors) for term, weight, neighbors in rows.all()}
    if outdated_terms := [term for term in stored if stored[term] != postings.get(term)]:
        await execute_sql(DELETE_POSTINGS_SQL, terms=outdated_terms)
    if new_terms := [term for term in postings if stored.get(term) != postings[term]]:
        await execute_sql(
            INSERT_POSTINGS_SQL,
            company_id=company_id,
            terms=new_terms,
            weights=[postings[term].weight for term in new_terms],
            neighbors=[postings[term].neighbors for term in new_terms],
        )
