"""The members who can open a document: those who can be mentioned or asked for approval."""

from collections.abc import Collection
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.comments import DocumentMember
from sheaf.schemas.common import Page, Person
from sheaf.services.access import (
    DocumentAccess,
    can_open_document,
    get_document_access,
    select_visible_members,
)
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.participants import describe_participant

NAME_CURSOR = TypeAdapter(tuple[str, UUID])


def _select_document_members(viewer: Member, document_id: UUID) -> Select[Member]:
    openable_document = (
        select(Document.id)
        .join(Folder, Folder.id == Document.folder_id)
        .where(Document.id == document_id, can_open_document(Member))
    )
    return select_visible_members(viewer).where(
        Member.status == "active", openable_document.exists()
    )


async def get_participants(
    session: AsyncSession, viewer: Member, access: DocumentAccess, member_ids: Collection[UUID]
) -> dict[UUID, Person]:
    """The members of `member_ids`, as `viewer` sees them on the document."""
    return {
        member.id: describe_participant(viewer, member, in_collect=access.folder.in_collect)
        for member in await session.scalars(select(Member).where(Member.id.in_(member_ids)))
    }


async def are_document_members(
    session: AsyncSession, viewer: Member, document_id: UUID, member_ids: Collection[UUID]
) -> bool:
    """Whether each of `member_ids` can open the document and is visible to `viewer`."""
    if not member_ids:
        return True
    statement = _select_document_members(viewer, document_id).where(Member.id.in_(member_ids))
    return set(await session.scalars(statement.with_only_columns(Member.id))) == set(member_ids)


async def list_document_members(
    session: AsyncSession,
    viewer: Member,
    document_id: UUID,
    query: str,
    cursor: str | None,
    limit: int,
) -> Page[DocumentMember]:
    """Everyone but `viewer` whose name contains `query`, by name."""
    await get_document_access(session, viewer, document_id)
    sort_name = func.lower(Member.display_name)
    statement = (
        _select_document_members(viewer, document_id)
        .add_columns(sort_name)
        .where(Member.id != viewer.id, Member.display_name.icontains(query, autoescape=True))
    )
    if cursor:
        last_key = decode_cursor(cursor, NAME_CURSOR)
        statement = statement.where(tuple_(sort_name, Member.id) > last_key)
    rows = (await session.execute(statement.order_by(sort_name, Member.id).limit(limit + 1))).all()
    page = Page[DocumentMember](
        items=[DocumentMember.model_validate(row[0]) for row in rows[:limit]]
    )
    if len(rows) > limit:
        last_member, last_name = rows[limit - 1]
        page.next_cursor = encode_cursor(last_name, last_member.id)
    return page
