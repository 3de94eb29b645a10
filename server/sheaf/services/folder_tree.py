"""Maintains the closure table and the inherited flags of the folder tree."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    delete,
    func,
    insert,
    literal,
    select,
    true,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import InvalidInputError
from sheaf.limits import MAX_FOLDER_DEPTH
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.services.sql_expressions import is_any_of

CLOSURE_COLUMNS = ["company_id", "folder_id", "ancestor_id", "distance"]


def select_subtree_ids(folder_id: UUID | ColumnElement[UUID]) -> Select[UUID]:
    """The folder and every folder beneath it."""
    link = aliased(FolderAncestor)
    return select(link.folder_id).where(link.ancestor_id == folder_id)


def select_ancestor_ids(folder_id: UUID) -> Select[UUID]:
    """The folder and every folder above it."""
    link = aliased(FolderAncestor)
    return select(link.ancestor_id).where(link.folder_id == folder_id)


def is_document_within(item: Folder | Document) -> ColumnElement[bool]:
    """Whether `Document` is `item` or lies beneath it."""
    if isinstance(item, Document):
        return Document.id == item.id
    if item.parent_id is None:
        return Document.company_id == item.company_id
    return is_any_of(Document.folder_id, select_subtree_ids(item.id))


async def _check_depth(session: AsyncSession, folder: Folder) -> None:
    depth = await session.scalar(
        select(func.max(FolderAncestor.distance)).where(
            FolderAncestor.folder_id.in_(select_subtree_ids(folder.id))
        )
    )
    if depth is not None and depth > MAX_FOLDER_DEPTH:
        raise InvalidInputError(
            "folder_too_deep", f"Folders can be nested {MAX_FOLDER_DEPTH} levels deep at most."
        )


async def _link_subtree_to_parent(session: AsyncSession, folder: Folder) -> None:
    above, below = aliased(FolderAncestor), aliased(FolderAncestor)
    links = (
        select(
            literal(folder.company_id),
            below.folder_id,
            above.ancestor_id,
            above.distance + below.distance + 1,
        )
        .join_from(above, below, true())
        .where(above.folder_id == folder.parent_id, below.ancestor_id == folder.id)
    )
    await session.execute(insert(FolderAncestor).from_select(CLOSURE_COLUMNS, links))
    await _check_depth(session, folder)
    await refresh_inherited_flags(session, folder)


async def insert_folder(session: AsyncSession, folder: Folder) -> None:
    session.add(folder)
    await session.flush()
    session.add(
        FolderAncestor(
            company_id=folder.company_id, folder_id=folder.id, ancestor_id=folder.id, distance=0
        )
    )
    await _link_subtree_to_parent(session, folder)


async def set_parent(session: AsyncSession, folder: Folder, parent: Folder) -> None:
    if await session.get(FolderAncestor, (parent.id, folder.id)) is not None:
        raise InvalidInputError("move_into_itself", "A folder can’t be moved into itself.")
    subtree_ids = select_subtree_ids(folder.id)
    await session.execute(
        delete(FolderAncestor).where(
            FolderAncestor.folder_id.in_(subtree_ids),
            FolderAncestor.ancestor_id.not_in(subtree_ids),
        )
    )
    folder.parent_id = parent.id
    await _link_subtree_to_parent(session, folder)


async def refresh_inherited_flags(session: AsyncSession, folder: Folder) -> None:
    """Recompute `in_trash`, `in_shared` and `in_collect` for the folder's subtree."""
    ancestor = aliased(Folder)
    flags = (
        select(
            FolderAncestor.folder_id,
            func.bool_or(ancestor.deleted_at.is_not(None)).label("in_trash"),
            func.bool_or(ancestor.is_shared).label("in_shared"),
            func.bool_or(ancestor.collect_mode).label("in_collect"),
        )
        .join(ancestor, ancestor.id == FolderAncestor.ancestor_id)
        .where(FolderAncestor.folder_id.in_(select_subtree_ids(folder.id)))
        .group_by(FolderAncestor.folder_id)
        .subquery()
    )
    await session.execute(
        update(Folder)
        .where(Folder.id == flags.c.folder_id)
        .values(
            in_trash=flags.c.in_trash, in_shared=flags.c.in_shared, in_collect=flags.c.in_collect
        )
        .execution_options(synchronize_session=False)
    )
    await session.refresh(folder)
