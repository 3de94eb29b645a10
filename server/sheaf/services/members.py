from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.common import Page
from sheaf.schemas.members import MemberScope, MemberSummary
from sheaf.services.access import can_open_document, select_visible_members
from sheaf.services.events import publish_change
from sheaf.services.locks import lock_company
from sheaf.services.pagination import decode_cursor, encode_cursor

MEMBER_CURSOR = TypeAdapter(tuple[str, UUID])


def describe_member(viewer: Member, member: Member) -> MemberSummary:
    return MemberSummary(
        id=member.id,
        display_name=member.display_name,
        email=member.email if viewer.is_staff else None,
        superior_id=member.superior_id if viewer.is_staff else None,
        kind=member.kind,
        status=member.status,
    )


async def load_member(session: AsyncSession, member_id: UUID) -> Member:
    """Read the member and their company, replacing what the session has loaded of them."""
    return await session.get_one(
        Member, member_id, options=[joinedload(Member.company)], populate_existing=True
    )


async def lock_membership(session: AsyncSession, member: Member) -> None:
    """Take the company's lock, and reload `member`, as the Owner can change during the wait."""
    await lock_company(session, member.company_id)
    await load_member(session, member.id)


async def get_current_member(session: AsyncSession, company_id: UUID, member_id: UUID) -> Member:
    """Return an invited or active member of the company, or raise `NoAccessError`."""
    member = await session.scalar(
        select(Member).where(
            Member.id == member_id, Member.company_id == company_id, Member.status != "removed"
        )
    )
    if member is None:
        raise NoAccessError
    return member


def _build_scope_condition(viewer: Member, scope: MemberScope) -> ColumnElement[bool]:
    if scope == "current":
        return Member.status != "removed"
    created_documents = (
        select(Document.id)
        .join(Folder, Folder.id == Document.folder_id)
        .where(Document.created_by_id == Member.id, can_open_document(viewer))
        .correlate(Member)
    )
    return or_(Member.status == "active", created_documents.exists())


async def list_members(
    session: AsyncSession,
    viewer: Member,
    scope: MemberScope,
    query: str,
    cursor: str | None,
    limit: int,
) -> Page[MemberSummary]:
    sort_name = func.lower(Member.display_name)
    statement = (
        select_visible_members(viewer)
        .add_columns(sort_name)
        .where(_build_scope_condition(viewer, scope))
        .order_by(sort_name, Member.id)
        .limit(limit + 1)
    )
    if query:
        columns = [Member.display_name, Member.email] if viewer.is_staff else [Member.display_name]
        statement = statement.where(
            or_(*(column.icontains(query, autoescape=True) for column in columns))
        )
    if cursor:
        statement = statement.where(
            tuple_(sort_name, Member.id) > decode_cursor(cursor, MEMBER_CURSOR)
        )
    rows = (await session.execute(statement)).all()
    page = Page[MemberSummary](items=[describe_member(viewer, row[0]) for row in rows[:limit]])
    if len(rows) > limit:
        page.next_cursor = encode_cursor(rows[limit - 1][1], rows[limit - 1][0].id)
    return page


async def change_display_name(session: AsyncSession, member: Member, display_name: str) -> None:
    member.display_name = display_name
    await publish_change(session, member.company_id, "members")
