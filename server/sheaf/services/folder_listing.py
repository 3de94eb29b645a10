"""One page of a folder's contents: its subfolders first, then its documents."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.schemas.common import Timestamp
from sheaf.schemas.folders import FolderListing, FolderSort, SortDirection
from sheaf.schemas.items import DocumentItem, FolderItem, ItemType
from sheaf.services.access import select_folder_role, select_granted_document_ids
from sheaf.services.folders import get_folder
from sheaf.services.item_rows import (
    build_document_item,
    build_folder_item,
    select_document_rows,
    select_folder_rows,
)
from sheaf.services.items import list_people
from sheaf.services.pagination import decode_cursor, encode_cursor

AnySelect = Select[*tuple[Any, ...]]
CursorKey = tuple[ItemType, datetime | str, UUID]

SORT_ATTRIBUTES = {"updated": "updated_at", "name": "sort_key"}
CURSOR_ADAPTERS: dict[FolderSort, TypeAdapter[Any]] = {
    "updated": TypeAdapter(tuple[ItemType, Timestamp, UUID]),
    "name": TypeAdapter(tuple[ItemType, str, UUID]),
}


@dataclass(frozen=True)
class ListingOptions:
    sort: FolderSort
    direction: SortDirection
    cursor: str | None
    limit: int
    folders_only: bool = False


def _select_children(member: Member, folder_id: UUID) -> tuple[AnySelect, AnySelect]:
    return (
        select_folder_rows(member).where(Folder.parent_id == folder_id),
        select_document_rows(member).where(Document.folder_id == folder_id),
    )


def _select_top_level_items(member: Member) -> tuple[AnySelect, AnySelect]:
    """For a member without a role on the root: the granted items whose parent is hidden."""
    granted_folder_ids = select(Grant.folder_id).where(Grant.member_id == member.id)
    return (
        select_folder_rows(member).where(
            Folder.id.in_(granted_folder_ids),
            select_folder_role(member, Folder.parent_id).is_(None),
        ),
        select_document_rows(member).where(
            Document.id.in_(select_granted_document_ids(member)),
            select_folder_role(member).is_(None),
        ),
    )


async def _fetch_rows(
    session: AsyncSession,
    statement: AnySelect,
    model: type[Folder] | type[Document],
    options: ListingOptions,
    after: CursorKey | None,
    row_count: int,
) -> list[Row[*tuple[Any, ...]]]:
    columns = (getattr(model, SORT_ATTRIBUTES[options.sort]), model.id)
    is_ascending = options.direction == "asc"
    if after is not None:
        key = tuple_(*columns)
        statement = statement.where(key > after[1:] if is_ascending else key < after[1:])
    order = [column if is_ascending else column.desc() for column in columns]
    return list(await session.execute(statement.order_by(*order).limit(row_count)))


async def list_folder(
    session: AsyncSession, member: Member, folder_id: UUID, options: ListingOptions
) -> FolderListing:
    detail = await get_folder(session, member, folder_id)
    folders, documents = (
        _select_children(member, folder_id) if detail.role else _select_top_level_items(member)
    )
    after = decode_cursor(options.cursor, CURSOR_ADAPTERS[options.sort]) if options.cursor else None

    # One row beyond the page shows whether another page follows.
    row_count = options.limit + 1
    rows = []
    if after is None or after[0] == "folder":
        rows += await _fetch_rows(session, folders, Folder, options, after, row_count)
        after = None
    if len(rows) < row_count and not options.folders_only:
        rows += await _fetch_rows(
            session, documents, Document, options, after, row_count - len(rows)
        )

    items: list[FolderItem | DocumentItem] = [
        build_folder_item(member, row)
        if isinstance(row[0], Folder)
        else build_document_item(member, row)
        for row in rows[: options.limit]
    ]
    listing = FolderListing(**dict(detail), items=items, next_cursor=None, access_contact=None)
    if len(rows) > options.limit:
        sort_value = getattr(rows[options.limit - 1][0], SORT_ATTRIBUTES[options.sort])
        listing.next_cursor = encode_cursor(items[-1].type, sort_value, items[-1].id)
    if detail.role is None and not items and member.is_staff:
        contact_id = member.superior_id or member.company.owner_id
        [listing.access_contact] = await list_people(session, [contact_id])
    return listing
