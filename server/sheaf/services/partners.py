"""The partners of a shared folder, as staff see them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NoAccessError
from sheaf.models.companies import Invite, Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.schemas.partners import PartnerEntry, PartnerList
from sheaf.services.access import get_folder_access, require_staff
from sheaf.services.folder_tree import select_ancestor_ids, select_subtree_ids
from sheaf.services.folders import get_folder
from sheaf.services.grants import revoke_grant
from sheaf.services.locks import lock_company
from sheaf.services.members import MEMBER_CURSOR
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.shares.lifecycle import is_outside_trash


def _select_partner_grants() -> Select[Grant]:
    return select(Grant).join(Member, Member.id == Grant.member_id).where(Member.kind == "partner")


def _select_documents_in(folder_id: UUID) -> Select[Document]:
    return (
        select(Document)
        .join(Folder, Folder.id == Document.folder_id)
        .where(Folder.id.in_(select_subtree_ids(folder_id)), is_outside_trash())
    )


def _select_totals(folder_id: UUID) -> Select[*tuple[Any, ...]]:
    partner_count = _select_partner_grants().with_only_columns(func.count(Member.id.distinct()))
    own_count = partner_count.where(Grant.folder_id == folder_id)
    documents = _select_documents_in(folder_id)
    delivered_count = own_count.where(documents.where(Document.created_by_id == Member.id).exists())
    other_count = partner_count.where(
        Grant.folder_id != folder_id,
        Grant.folder_id.in_(select_ancestor_ids(folder_id).union(select_subtree_ids(folder_id))),
    )
    collecting_ancestors = select(Folder).where(
        Folder.id.in_(select_ancestor_ids(folder_id)), Folder.id != folder_id, Folder.collect_mode
    )
    return select(
        own_count.label("partner_count"),
        delivered_count.label("delivered_partner_count"),
        other_count.label("other_partner_count"),
        documents.with_only_columns(func.count(Document.id)).label("document_count"),
        collecting_ancestors.exists().label("inherits_collect"),
    )


async def list_partners(
    session: AsyncSession, member: Member, folder_id: UUID, cursor: str | None, limit: int
) -> PartnerList:
    require_staff(member)
    folder = await get_folder(session, member, folder_id)
    if folder.role is None:
        raise NoAccessError
    deliveries = (
        _select_documents_in(folder_id)
        .with_only_columns(
            func.count(Document.id).label("delivered_count"),
            func.max(Document.created_at).label("last_delivered_at"),
        )
        .where(Document.created_by_id == Member.id)
        .lateral()
    )
    sort_name = func.lower(Member.display_name)
    statement = (
        _select_partner_grants()
        .outerjoin(Invite, Invite.member_id == Member.id)
        .join(deliveries, true())
        .with_only_columns(
            Member.id,
            Member.display_name,
            Member.email,
            Grant.id.label("grant_id"),
            Grant.role,
            Invite.expires_at.label("invite_expires_at"),
            deliveries,
            sort_name.label("sort_name"),
        )
        .where(Grant.folder_id == folder_id)
        .order_by(sort_name, Member.id)
        .limit(limit + 1)
    )
    if cursor:
        sort_key = tuple_(sort_name, Member.id)
        statement = statement.where(sort_key > decode_cursor(cursor, MEMBER_CURSOR))
    rows = (await session.execute(statement)).all()
    totals = (await session.execute(_select_totals(folder_id))).mappings().one()
    items = [PartnerEntry.model_validate(row) for row in rows[:limit]]
    has_more = len(rows) > limit
    next_cursor = encode_cursor(rows[limit - 1].sort_name, items[-1].id) if has_more else None
    return PartnerList(folder=folder, items=items, next_cursor=next_cursor, **totals)


async def remove_partner(
    session: AsyncSession, member: Member, folder_id: UUID, partner_id: UUID
) -> None:
    """The partner's documents and comments stay in the folder."""
    await lock_company(session, member.company_id)
    await get_folder_access(session, member, folder_id, "share_with_partners")
    grant = await session.scalar(
        _select_partner_grants().where(Grant.folder_id == folder_id, Member.id == partner_id)
    )
    if grant is None:
        raise NoAccessError
    await revoke_grant(session, member, grant.id)
