"""The 30-day trash."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, literal, null, or_, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, NoAccessError, NotAllowedError
from sheaf.limits import TRASH_RETENTION
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.common import Page, Person
from sheaf.schemas.items import ItemType, MoveImpact, TrashItem
from sheaf.services.access import (
    get_visible_paths,
    is_document_granted,
    select_document_role,
    select_folder_role,
    select_granted_folder_ids,
)
from sheaf.services.access_changes import apply_access_loss
from sheaf.services.folder_tree import refresh_inherited_flags
from sheaf.services.items import Item, get_item_with_role
from sheaf.services.locks import lock_company, lock_folder
from sheaf.services.moves import relocate_item, simulate_move
from sheaf.services.pagination import TIME_CURSOR, decode_cursor, encode_cursor
from sheaf.services.purge import delete_item, schedule_purge

MODELS: dict[ItemType, type[Folder] | type[Document]] = {"folder": Folder, "document": Document}


def _select_restorable(member: Member, item_type: ItemType) -> Select[*tuple[Any, ...]]:
    """Managers restore anything; an editor undoes their own deletion of what they created."""
    model = MODELS[item_type]
    parent = aliased(Folder)
    is_folder = item_type == "folder"
    parent_id = Folder.parent_id if is_folder else Document.folder_id
    role = select_folder_role(member) if is_folder else select_document_role(member)
    is_own_deletion = and_(model.created_by_id == member.id, model.deleted_by_id == member.id)
    # Hashed once, which spares most items their role lookup for a member who sees few of them.
    is_granted = (
        Folder.id.in_(select_granted_folder_ids(member))
        if is_folder
        else is_document_granted(member)
    )
    return select(
        literal(item_type).label("type"),
        model.id,
        (Folder.name if is_folder else Document.title).label("title"),
        (null() if is_folder else Document.type).label("document_type"),
        (null() if is_folder else Document.file_extension).label("file_extension"),
        model.deleted_at,
        model.deleted_by_id,
        parent_id.label("parent_id"),
        # Not a join, which the planner would run as a nested loop over every folder.
        select(parent.in_trash).where(parent.id == parent_id).label("needs_destination"),
        (role == "manage").label("can_purge"),
    ).where(
        model.company_id == member.company_id,
        model.deleted_at > get_current_time() - TRASH_RETENTION,
        is_granted,
        or_(role == "manage", and_(role == "edit", is_own_deletion)),
    )


async def _get_trashed_item(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID
) -> tuple[Item, Any]:
    """Lock the company, and return the item with its row of `_select_restorable`."""
    await lock_company(session, member.company_id)
    statement = _select_restorable(member, item_type).where(MODELS[item_type].id == item_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NoAccessError
    if item_type == "folder":
        return await session.get_one(Folder, item_id), row
    return await session.get_one(Document, item_id), row


async def trash_item(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID
) -> None:
    await lock_company(session, member.company_id)
    item, role = await get_item_with_role(session, member, item_type, item_id, "delete")
    if isinstance(item, Folder) and role != "manage":
        # An editor deletes only an empty folder, so wait for documents being added and check again.
        await lock_folder(session, item.id, is_exclusive=True)
        await get_item_with_role(session, member, item_type, item_id, "delete")
    item.deleted_at = get_current_time()
    item.deleted_by_id = member.id
    if isinstance(item, Folder):
        await refresh_inherited_flags(session, item)
    await apply_access_loss(session, member.company_id, item)


async def restore_item(
    session: AsyncSession,
    member: Member,
    item_type: ItemType,
    item_id: UUID,
    destination_id: UUID | None,
) -> None:
    item, row = await _get_trashed_item(session, member, item_type, item_id)
    if destination_id is None and row.needs_destination:
        raise ConflictError(
            "destination_required", "Its folder is in the trash too. Choose where to restore it."
        )
    if destination_id is not None and not row.can_purge:
        raise NotAllowedError("Only a manager can restore this to another folder.")
    item.deleted_at = None
    item.deleted_by_id = None
    if destination_id is not None:
        await relocate_item(session, member, item, destination_id)
    elif isinstance(item, Folder):
        await refresh_inherited_flags(session, item)
    await apply_access_loss(session, member.company_id, item)


async def get_restore_impact(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID, destination_id: UUID
) -> MoveImpact:
    item, row = await _get_trashed_item(session, member, item_type, item_id)
    if not row.can_purge:
        raise NotAllowedError("Only a manager can restore this to another folder.")
    return await simulate_move(session, member, item, destination_id)


async def purge_item(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID
) -> None:
    item, row = await _get_trashed_item(session, member, item_type, item_id)
    if not row.can_purge:
        raise NotAllowedError("Only a manager can delete this forever.")
    if isinstance(item, Folder):
        await schedule_purge(session, item)
    else:
        await delete_item(session, item)


def _select_newest(
    member: Member, item_type: ItemType, cursor: str | None, row_count: int
) -> Select[*tuple[Any, ...]]:
    """Each type has its own limit, so that roles are checked only on the rows that are read."""
    model = MODELS[item_type]
    statement = _select_restorable(member, item_type)
    if cursor:
        key = tuple_(model.deleted_at, model.id)
        statement = statement.where(key < decode_cursor(cursor, TIME_CURSOR))
    return statement.order_by(model.deleted_at.desc(), model.id.desc()).limit(row_count)


async def list_trash(
    session: AsyncSession, member: Member, cursor: str | None, limit: int
) -> Page[TrashItem]:
    trashed = union_all(
        *(_select_newest(member, item_type, cursor, limit + 1) for item_type in MODELS)
    ).subquery()
    statement = (
        select(trashed, Member.display_name)
        .join(Member, Member.id == trashed.c.deleted_by_id)
        .order_by(trashed.c.deleted_at.desc(), trashed.c.id.desc())
        .limit(limit + 1)
    )
    rows = (await session.execute(statement)).all()
    paths = await get_visible_paths(session, member, {row.parent_id for row in rows})
    items = [
        TrashItem(
            **row._asdict(),
            path=paths[row.parent_id],
            deleted_by=Person(id=row.deleted_by_id, display_name=row.display_name),
            purge_at=row.deleted_at + TRASH_RETENTION,
        )
        for row in rows[:limit]
    ]
    next_cursor = encode_cursor(items[-1].deleted_at, items[-1].id) if len(rows) > limit else None
    return Page(items=items, next_cursor=next_cursor)
