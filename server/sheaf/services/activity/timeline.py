"""The events on a followed target, one per row, whether or not they were delivered."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, and_, case, func, literal, or_, select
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


async def _build_folder_condition(session: AsyncSession, folder_id: UUID) -> ColumnElement[bool]:
    """A small folder's events are found through its documents, and a large one's by reading the
    company's events newest first. The planner cannot tell which a folder is."""
    subtree_ids = select(FolderAncestor.folder_id).where(FolderAncestor.ancestor_id == folder_id)
    is_inside = is_any_of(Document.folder_id, subtree_ids)
    document_ids = select(Document.id).where(is_inside).correlate(None)
    counted_ids = document_ids.limit(SMALL_FOLDER_SIZE).subquery()
    document_count = await session.scalar(select(func.count()).select_from(counted_ids))
    if document_count == SMALL_FOLDER_SIZE:
        return Document.folder_id.in_(subtree_ids)
    return is_any_of(Event.document_id, document_ids)


async def _build_target_condition(session: AsyncSession, rule: FollowRule) -> ColumnElement[bool]:
    if rule.target_type == "member":
        is_step = and_(Event.run_id.is_not(None), Event.type == "step_done")
        return and_(Event.actor_id == rule.target_id, is_step)
    if rule.target_type == "search":
        return Event.saved_search_id == rule.target_id
    is_inside = Event.document_id == rule.target_id
    if rule.target_type == "folder":
        is_inside = await _build_folder_condition(session, rule.target_id)
    is_not_deleted = or_(Event.type != "comment", Comment.deleted_at.is_(None))
    return and_(is_inside, Event.type.in_(DOCUMENT_EVENT_TYPES), is_not_deleted)


async def get_timeline(
    session: AsyncSession, member: Member, rule: FollowRule, cursor: str | None, limit: int
) -> Page[TimelineEntry]:
    is_on_target = await _build_target_condition(session, rule)
    statement = (
        add_entry_columns(
            select(Event.id, Event.at).select_from(Event),
            entry_type=Event.type,
            event_count=literal(1),
            actor_ids=func.array_remove(array([Event.actor_id]), None),
            from_version=case((Event.type == "new_version", TO_VERSION - 1)),
        )
        .where(Event.company_id == member.company_id, is_on_target, can_see_event(member))
        .order_by(Event.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(Event.id < decode_cursor(cursor, TIMELINE_CURSOR)[0])
    rows = (await session.execute(statement)).all()
    members_by_id = await load_named_members(session, rows)
    return Page(
        items=[
            TimelineEntry(id=row.id, at=row.at, **build_entry_fields(member, row, members_by_id))
            for row in rows[:limit]
        ],
        next_cursor=encode_cursor(rows[limit - 1].id) if len(rows) > limit else None,
    )
