"""Lists of shares: the waiting ones, the other live ones, each by nearest expiry, then the ended.

Each group is read in the order of an index, and only as far as the page reaches.
"""

from functools import cache
from typing import Any, Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Uuid,
    bindparam,
    case,
    func,
    literal,
    literal_column,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.limits import MAX_PAGE_SIZE
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare
from sheaf.schemas.common import Page, Timestamp
from sheaf.schemas.shares import DocumentShareList, SharedDocument, ShareScope, ShareSummary
from sheaf.services.access import (
    can_open_document,
    can_track_share,
    get_document_access,
    require_admin,
    require_staff,
)
from sheaf.services.member_parameters import BOUND_MEMBER, BOUND_NOW, get_member_parameters
from sheaf.services.pagination import BOUND_TIME_CURSOR, decode_cursor, encode_cursor
from sheaf.services.shares.tracking import build_summary, select_summary_rows

ListScope = Literal[ShareScope, "document"]

WAITING_GROUP, LIVE_GROUP, ENDED_GROUP = 0, 1, 2
SHARE_CURSOR = TypeAdapter(tuple[Literal[0, 1, 2], Timestamp, UUID])

# The expression of the indexes on `ExternalShare`.
END_TIME = func.least(ExternalShare.expires_at, ExternalShare.revoked_at)
SCOPE_CONDITIONS: dict[ListScope, ColumnElement[bool]] = {
    "mine": ExternalShare.created_by_id == BOUND_MEMBER.id,
    "company": (ExternalShare.company_id == BOUND_MEMBER.company_id) & (END_TIME > BOUND_NOW),
    "document": ExternalShare.document_id == bindparam("document_id", type_=Uuid),
}


def _check_document(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A scalar subquery, because a join lets the planner read every share before it sorts."""
    return (
        select(condition)
        .join_from(Document, Folder, Folder.id == Document.folder_id)
        .where(Document.id == ExternalShare.document_id)
        .correlate(ExternalShare)
        .scalar_subquery()
    )


def _select_group_keys(scope: ListScope, group: int, has_cursor: bool) -> Select[*tuple[Any, ...]]:
    is_listed = can_open_document(BOUND_MEMBER) & can_track_share(BOUND_MEMBER)
    key = tuple_(END_TIME, ExternalShare.id)
    keys = select(literal(group).label("group"), END_TIME.label("end_time"), ExternalShare.id)
    keys = keys.where(SCOPE_CONDITIONS[scope])
    if group == ENDED_GROUP:
        keys = keys.where(END_TIME <= BOUND_NOW, _check_document(is_listed))
        keys = keys.order_by(END_TIME.desc(), ExternalShare.id.desc())
        return keys.where(key < BOUND_TIME_CURSOR) if has_cursor else keys
    is_in_group = (
        ~ExternalShare.lacks_response if group == LIVE_GROUP else ExternalShare.lacks_response
    )
    keys = keys.where(END_TIME > BOUND_NOW, is_in_group, _check_document(is_listed))
    keys = keys.order_by(END_TIME, ExternalShare.id)
    return keys.where(key > BOUND_TIME_CURSOR) if has_cursor else keys


@cache
def _build_page_statement(scope: ListScope, cursor_group: int | None) -> Select[*tuple[Any, ...]]:
    group_keys = []
    remaining_count: ColumnElement[int] = bindparam("row_count", type_=Integer)
    for group in range(cursor_group or WAITING_GROUP, ENDED_GROUP + 1):
        # PostgreSQL does not read a group whose limit is 0.
        keys = _select_group_keys(scope, group, group == cursor_group).limit(remaining_count).cte()
        remaining_count -= select(func.count()).select_from(keys).scalar_subquery()
        group_keys.append(select(keys))
    # The constant changes no result. It tells the planner that few rows are joined.
    max_row_count = literal_column(str(MAX_PAGE_SIZE + 1), Integer)
    page_key = union_all(*group_keys).limit(max_row_count).subquery("page_key")
    is_ended = page_key.c.group == ENDED_GROUP
    sort_columns = (page_key.c.end_time, page_key.c.id)
    return (
        select_summary_rows(BOUND_MEMBER)
        .join(page_key, page_key.c.id == ExternalShare.id)
        .add_columns(page_key.c.group, page_key.c.end_time)
        .order_by(
            page_key.c.group,
            *(case((is_ended, column)).desc() for column in sort_columns),
            *sort_columns,
        )
    )


async def _load_page(
    session: AsyncSession,
    member: Member,
    scope: ListScope,
    cursor: str | None,
    limit: int,
    document_id: UUID | None = None,
) -> Page[ShareSummary]:
    parameters = get_member_parameters(member) | {
        "row_count": limit + 1,
        "document_id": document_id,
    }
    cursor_group = None
    if cursor:
        cursor_group, cursor_time, cursor_id = decode_cursor(cursor, SHARE_CURSOR)
        parameters |= {"cursor_time": cursor_time, "cursor_id": cursor_id}
    rows = (await session.execute(_build_page_statement(scope, cursor_group), parameters)).all()
    page = Page[ShareSummary](items=[build_summary(row) for row in rows[:limit]])
    if len(rows) > limit:
        last_row = rows[limit - 1]
        page.next_cursor = encode_cursor(last_row.group, last_row.end_time, page.items[-1].id)
    return page


async def list_shares(
    session: AsyncSession, member: Member, scope: ShareScope, cursor: str | None, limit: int
) -> Page[ShareSummary]:
    require_staff(member)
    if scope == "company":
        await require_admin(session, member)
    return await _load_page(session, member, scope, cursor, limit)


async def list_document_shares(
    session: AsyncSession, member: Member, document_id: UUID, cursor: str | None, limit: int
) -> DocumentShareList:
    access = await get_document_access(session, member, document_id)
    page = await _load_page(session, member, "document", cursor, limit, document_id)
    return DocumentShareList(
        **dict(page),
        document=SharedDocument.model_validate(access.document),
        can_share="share_externally" in access.actions,
    )
