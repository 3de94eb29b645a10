"""The events on a followed target, one per row, whether or not they were delivered."""

from functools import cache
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event, EventType
from sheaf.models.folders import FolderAncestor
from sheaf.models.follow_rules import FollowRule
from sheaf.schemas.activity import TimelineEntry
from sheaf.schemas.common import Page
from sheaf.services.activity.entries import build_entry_fields, load_named_members
from sheaf.services.activity.statements import TO_VERSION, add_entry_columns, can_see_event
from sheaf.services.events.recipients import AnySelect
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.sql_expressions import is_any_of

SMALL_FOLDER_SIZE = 1000
TIMELINE_CURSOR = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**63)]])
# The types whose sentences address nobody in particular.
DOCUMENT_EVENT_TYPES: tuple[EventType, ...] = (
    "new_version",
    "comment",
    "approval_result",
    "approval_cancelled",
    "share_opened",
    "share_confirmed",
)

TARGET_ID = bindparam("target_id", type_=Uuid)
_subtree_ids = select(FolderAncestor.folder_id).where(FolderAncestor.ancestor_id == TARGET_ID)
_document_ids = (
    select(Document.id).where(is_any_of(Document.folder_id, _subtree_ids)).correlate(None)
)
FOLDER_SIZE_STATEMENT = select(func.count()).select_from(
    _document_ids.limit(SMALL_FOLDER_SIZE).subquery()
)
_is_document_event = and_(
    Event.type.in_(DOCUMENT_EVENT_TYPES), or_(Event.type != "comment", Comment.deleted_at.is_(None))
)
# A small folder's events are found through its documents, and a large one's by reading the
# company's events newest first. The planner cannot tell which a folder is.
CONDITIONS_BY_SCOPE: dict[str, ColumnElement[bool]] = {
    "member": and_(
        Event.actor_id == TARGET_ID, Event.run_id.is_not(None), Event.type == "step_done"
    ),
    "search": Event.saved_search_id == TARGET_ID,
    "document": and_(Event.document_id == TARGET_ID, _is_document_event),
    "small_folder": and_(is_any_of(Event.document_id, _document_ids), _is_document_event),
    "large_folder": and_(Document.folder_id.in_(_subtree_ids), _is_document_event),
}


async def _get_scope(session: AsyncSession, rule: FollowRule) -> str:
    if rule.target_type != "folder":
        return rule.target_type
    document_count = await session.scalar(FOLDER_SIZE_STATEMENT, {"target_id": rule.target_id})
    return "large_folder" if document_count == SMALL_FOLDER_SIZE else "small_folder"


@cache
def _select_page(scope: str, has_cursor: bool) -> AnySelect:
    statement = (
        add_entry_columns(
            select(Event.id, Event.at).select_from(Event),
            entry_type=Event.type,
            event_count=literal(1),
            actor_ids=func.array_remove(array([Event.actor_id]), None),
            from_version=case((Event.type == "new_version", TO_VERSION - 1)),
        )
        .where(
            Event.company_id == BOUND_MEMBER.company_id,
            CONDITIONS_BY_SCOPE[scope],
            can_see_event(BOUND_MEMBER),
        )
        .order_by(Event.id.desc())
        .limit(bindparam("row_count"))
    )
    return statement.where(Event.id < bindparam("cursor_id")) if has_cursor else statement


async def get_timeline(
    session: AsyncSession, member: Member, rule: FollowRule, cursor: str | None, limit: int
) -> Page[TimelineEntry]:
    statement = _select_page(await _get_scope(session, rule), bool(cursor))
    parameters = get_member_parameters(member) | {
        "target_id": rule.target_id,
        "row_count": limit + 1,
    }
    if cursor:
        parameters["cursor_id"] = decode_cursor(cursor, TIMELINE_CURSOR)[0]
    rows = (await session.execute(statement, parameters)).all()
    members_by_id = await load_named_members(session, rows)
    return Page(
        items=[
            TimelineEntry(id=row.id, at=row.at, **build_entry_fields(member, row, members_by_id))
            for row in rows[:limit]
        ],
        next_cursor=encode_cursor(rows[limit - 1].id) if len(rows) > limit else None,
    )
