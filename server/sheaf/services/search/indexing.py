"""Writes the index rows of one document or folder, in the caller's transaction."""

import asyncio
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, delete, func, insert, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.index_entry import build_index_entry
from sheaf.content.passages import Passage, SourceText
from sheaf.content.postings import Posting
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.models.search_index import DocumentPassage, FolderPassage, IndexedItem
from sheaf.services.participants import has_unlocated_mention, replace_mentions

# A longer text is tokenized in a thread, so that it does not block the event loop.
MAX_INLINE_TEXT_LENGTH = 8_000

# The lock orders the writers of one document, and each reads what the last one committed.
LOCK_STATEMENT = (
    select(
        Document.company_id,
        Document.search_key,
        Document.title,
        Document.current_version,
        Document.created_by_id,
        Document.has_indexed_partner_name,
    )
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
_mentioned_partner_names = select(
    Comment.mentioned_names[func.array_position(Comment.mentioned_member_ids, Member.id)]
).where(Member.id == any_(Comment.mentioned_member_ids), Member.kind == "partner")
_other_partner_names = _mentioned_partner_names.where(Member.id != bindparam("creator_id"))
COMMENTS_STATEMENT = (
    select(
        Comment.id,
        Comment.body,
        Comment.suggested_text,
        func.array(_mentioned_partner_names.scalar_subquery()).label("partner_names"),
        func.array(_other_partner_names.scalar_subquery()).label("other_partner_names"),
    )
    .where(Comment.document_id == bindparam("document_id"), Comment.deleted_at.is_(None))
    .order_by(Comment.created_at)
)

STORED_POSTINGS_STATEMENT = select(
    IndexedItem.terms, IndexedItem.weights, IndexedItem.neighbors
).where(IndexedItem.key == bindparam("key"))
STORE_ITEM_STATEMENT = text("""
    INSERT INTO indexed_item (key, terms, weights, neighbors)
    VALUES (:key, :terms, :weights, :neighbors)
    ON CONFLICT (key) DO UPDATE
    SET terms = excluded.terms, weights = excluded.weights, neighbors = excluded.neighbors
""")
STORE_CHANGES_STATEMENT = text("""
    INSERT INTO pending_posting (company_id, key, term, weight, neighbors)
    SELECT :company_id, :key, * FROM unnest(
        CAST(:terms AS text[]), CAST(:weights AS smallint[]), CAST(:neighbors AS integer[])
    )
    ON CONFLICT (company_id, term, key) DO UPDATE
    SET weight = excluded.weight, neighbors = excluded.neighbors
""")
REMOVED_POSTING = Posting(weight=0, neighbors=0)


async def write_document_index(
    session: AsyncSession, document_id: UUID, *, is_rebuild: bool = False
) -> UUID | None:
    """Returns the document's `company_id`, or None for a document that has been purged."""
    locked = await session.execute(LOCK_STATEMENT, {"document_id": document_id})
    if (document := locked.one_or_none()) is None:
        return None
    sources = await _load_content(session, document_id, document.current_version, document.title)
    parameters = {"document_id": document_id, "creator_id": document.created_by_id}
    comments = (await session.execute(COMMENTS_STATEMENT, parameters)).all()
    sources += map(_build_comment_source, comments)
    has_partner_name = any(
        has_unlocated_mention(comment.body, comment.other_partner_names) for comment in comments
    )
    if has_partner_name != document.has_indexed_partner_name:
        await session.execute(
            update(Document)
            .where(Document.id == document_id)
            .values(has_indexed_partner_name=has_partner_name)
        )
    if sum(len(source.text) for source in sources) > MAX_INLINE_TEXT_LENGTH:
        entry = await asyncio.to_thread(build_index_entry, document.title, sources)
    else:
        entry = build_index_entry(document.title, sources)
    company_id: UUID = document.company_id
    await _write_postings(session, company_id, document.search_key, entry.postings, is_rebuild)
    await _write_passages(session, DocumentPassage, document.search_key, entry.passages)
    return company_id


async def index_folder(session: AsyncSession, folder: Folder, *, is_rebuild: bool = False) -> None:
    """Brings the index up to date with a folder's name."""
    statement = select(Folder.name, Folder.search_key).where(Folder.id == folder.id)
    if row := (await session.execute(statement.with_for_update(key_share=True))).one_or_none():
        entry = build_index_entry(row.name)
        await _write_postings(
            session, folder.company_id, row.search_key, entry.postings, is_rebuild
        )
        await _write_passages(session, FolderPassage, folder.id, entry.passages)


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


def _build_comment_source(comment: Row[*tuple[Any, ...]]) -> SourceText:
    # Everyone searches the same text, and collect mode hides partners from each other.
    body = replace_mentions(comment.body, dict.fromkeys(comment.partner_names, "…"))
    return SourceText("comment", f"{body}\n{comment.suggested_text or ''}", comment_id=comment.id)


async def _write_passages(
    session: AsyncSession,
    model: type[DocumentPassage] | type[FolderPassage],
    key: int | UUID,
    passages: list[Passage],
) -> None:
    table = model.metadata.tables[model.__tablename__]
    await session.execute(delete(table).where(table.c.key == key))
    rows = [
        {"key": key, "position": position}
        | {name: value for name, value in passage._asdict().items() if name in table.c}
        for position, passage in enumerate(passages)
    ]
    if rows:
        await session.execute(insert(table), rows)


async def load_item_postings(session: AsyncSession, key: int) -> dict[str, Posting]:
    rows = await session.execute(STORED_POSTINGS_STATEMENT, {"key": key})
    terms, weights, neighbors = rows.one_or_none() or ([], [], [])
    return dict(zip(terms, map(Posting, weights, neighbors), strict=True))


async def _write_postings(
    session: AsyncSession,
    company_id: UUID,
    key: int,
    postings: dict[str, Posting],
    is_rebuild: bool,
) -> None:
    """Writes only the postings that changed, or all of them in a rebuild."""
    stored = await load_item_postings(session, key)
    changes = dict.fromkeys(stored.keys() - postings.keys(), REMOVED_POSTING) | {
        term: posting
        for term, posting in postings.items()
        if is_rebuild or posting != stored.get(term)
    }
    if changes:
        item = {"company_id": company_id, "key": key}
        await session.execute(STORE_CHANGES_STATEMENT, item | _split_columns(changes))
        await session.execute(STORE_ITEM_STATEMENT, item | _split_columns(postings))


def _split_columns(postings: dict[str, Posting]) -> dict[str, list[Any]]:
    return {
        "terms": list(postings),
        "weights": [posting.weight for posting in postings.values()],
        "neighbors": [posting.neighbors for posting in postings.values()],
    }
