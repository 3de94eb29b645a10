"""One page of a folder's contents: its subfolders first, then its documents."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, Uuid, bindparam, select, tuple_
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
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.pagination import decode_cursor, encode_cursor

AnySelect = Select[*tuple[Any, ...]]
ItemModel = type[Folder] | type[Document]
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


FOLDER_ID = bindparam("folder_id", type_=Uuid)
FOLDER_ROWS = select_folder_rows(BOUND_MEMBER)
CHILD_ROWS: dict[ItemModel, AnySelect] = {
    Folder: FOLDER_ROWS.where(Folder.parent_id == FOLDER_ID),
    Document: select_document_rows(BOUND_MEMBER, FOLDER_ID).where(Document.folder_id == FOLDER_ID),
}
# For a member without a role on the root: the granted items whose parent is hidden.
TOP_LEVEL_ROWS: dict[ItemModel, AnySelect] = {
    Folder: FOLDER_ROWS.where(
        Folder.id.in_(select(Grant.folder_id).where(Grant.member_id == BOUND_MEMBER.id)),
        select_folder_role(BOUND_MEMBER, Folder.parent_id).is_(None),
    ),
    Document: select_document_rows(BOUND_MEMBER).where(
        Document.id.in_(select_granted_document_ids(BOUND_MEMBER)),
        select_folder_role(BOUND_MEMBER).is_(None),
    ),
}


@cache
def _select_page(
    model: ItemModel,
    is_top_level: bool,
    sort: FolderSort,
    direction: SortDirection,
    has_cursor: bool,
) -> AnySelect:
    statement = (TOP_LEVEL_ROWS if is_top_level else CHILD_ROWS)[model]
    sort_column = getattr(model, SORT_ATTRIBUTES[sort])
    columns = (sort_column, model.id)
    if has_cursor:
        key = tuple_(*columns)
        after = tuple_(
            bindparam("after_value", type_=sort_column.type), bindparam("after_id", type_=Uuid)
        )
        statement = statement.where(key > after if direction == "asc" else key < after)
    order = [column if direction == "asc" else column.desc() for column in columns]
    return statement.order_by(*order).limit(bindparam("row_count"))


async def list_folder(
    session: AsyncSession, member: Member, folder_id: UUID, options: ListingOptions
) -> FolderListing:
    detail = await get_folder(session, member, folder_id)

    async def fetch_rows(
        model: ItemModel, after: CursorKey | None, row_count: int
    ) -> list[Row[*tuple[Any, ...]]]:
        statement = _select_page(
            model, detail.role is None, options.sort, options.direction, after is not None
        )
        parameters = get_member_parameters(member) | {
            "folder_id": folder_id,
            "row_count": row_count,
        }
        if after is not None:
            parameters |= {"after_value": after[1], "after_id": after[2]}
        return list(await session.execute(statement, parameters))

    after = decode_cursor(options.cursor, CURSOR_ADAPTERS[options.sort]) if options.cursor else None

    # One row beyond the page shows whether another page follows.
    row_count = options.limit + 1
    rows = []
    if after is None or after[0] == "folder":
        rows += await fetch_rows(Folder, after, row_count)
        after = None
    if len(rows) < row_count and not options.folders_only:
        rows += await fetch_rows(Document, after, row_count - len(rows))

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
