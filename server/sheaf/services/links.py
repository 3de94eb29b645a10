"""Links between documents. A link shows on both, to members who can open both."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, delete, exists, or_, select, tuple_, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import InvalidInputError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.links import DocLink
from sheaf.schemas.common import Page
from sheaf.schemas.links import LinkedDocument
from sheaf.services.access import get_document_access, get_visible_paths
from sheaf.services.item_rows import build_document_item, select_document_rows
from sheaf.services.pagination import decode_cursor, encode_cursor

CURSOR_KEY = TypeAdapter(tuple[str, UUID])


def _is_link(from_id: Any, to_id: Any) -> ColumnElement[bool]:
    return and_(DocLink.from_document_id == from_id, DocLink.to_document_id == to_id)


def _select_linked_rows(member: Member, document_id: UUID) -> Select[*tuple[Any, ...]]:
    linked_ids = union(
        select(DocLink.to_document_id).where(DocLink.from_document_id == document_id),
        select(DocLink.from_document_id).where(DocLink.to_document_id == document_id),
    )
    is_outgoing = exists().where(_is_link(document_id, Document.id))
    return (
        select_document_rows(member)
        .add_columns(is_outgoing.label("is_outgoing"))
        .where(Document.id.in_(linked_ids))
        .order_by(Document.sort_key, Document.id)
    )


async def _load_page(
    session: AsyncSession, member: Member, statement: Select[*tuple[Any, ...]], limit: int
) -> Page[LinkedDocument]:
    all_rows = (await session.execute(statement.limit(limit + 1))).all()
    rows = all_rows[:limit]
    paths = await get_visible_paths(session, member, {row.Document.folder_id for row in rows})
    items = [
        LinkedDocument(
            **dict(build_document_item(member, row)),
            path=paths[row.Document.folder_id],
            is_outgoing=row.is_outgoing,
        )
        for row in rows
    ]
    if len(all_rows) <= limit:
        return Page(items=items)
    last_document = rows[-1].Document
    return Page(items=items, next_cursor=encode_cursor(last_document.sort_key, last_document.id))


async def list_links(
    session: AsyncSession, member: Member, document_id: UUID, cursor: str | None, limit: int
) -> Page[LinkedDocument]:
    await get_document_access(session, member, document_id)
    statement = _select_linked_rows(member, document_id)
    if cursor is not None:
        last_key = decode_cursor(cursor, CURSOR_KEY)
        statement = statement.where(tuple_(Document.sort_key, Document.id) > last_key)
    return await _load_page(session, member, statement, limit)


async def _check_link_access(
    session: AsyncSession, member: Member, document_id: UUID, other_id: UUID
) -> None:
    await get_document_access(session, member, document_id, "link")
    await get_document_access(session, member, other_id)


async def create_link(
    session: AsyncSession, member: Member, document_id: UUID, other_id: UUID
) -> LinkedDocument:
    """Link two documents. If they are already linked, in either direction, nothing changes."""
    await _check_link_access(session, member, document_id, other_id)
    if other_id == document_id:
        raise InvalidInputError("self_link", "A document can’t be linked to itself.")
    if not await session.scalar(select(exists().where(_is_link(other_id, document_id)))):
        await session.execute(
            insert(DocLink)
            .values(
                from_document_id=document_id,
                to_document_id=other_id,
                company_id=member.company_id,
                created_by_id=member.id,
            )
            .on_conflict_do_nothing()
        )
    statement = _select_linked_rows(member, document_id).where(Document.id == other_id)
    return (await _load_page(session, member, statement, limit=1)).items[0]


async def delete_link(
    session: AsyncSession, member: Member, document_id: UUID, other_id: UUID
) -> None:
    await _check_link_access(session, member, document_id, other_id)
    await session.execute(
        delete(DocLink).where(or_(_is_link(document_id, other_id), _is_link(other_id, document_id)))
    )
