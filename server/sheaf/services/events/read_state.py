"""Marks activity items read when the member has dealt with them elsewhere."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.models.events import Event
from sheaf.services.events.messages import publish_personal_change

IS_UNREAD = ActivityItem.read_sequence < ActivityItem.last_sequence
TYPES_CLEARED_BY_READING = ("new_version", "search_match", "access_granted")


def is_approval_closed(event: Event) -> bool:
    is_final_result = event.type == "approval_result" and event.payload.get("status") != "pending"
    return is_final_result or event.type == "approval_cancelled"


async def mark_items_read(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Return the number of items that were unread."""
    result = await session.scalars(
        update(ActivityItem)
        .where(IS_UNREAD, *conditions)
        .values(read_sequence=ActivityItem.last_sequence, snoozed_until=None)
        .returning(ActivityItem.member_id)
        .execution_options(synchronize_session=False)
    )
    member_ids = result.all()
    await publish_personal_change(session, "activity", member_ids)
    return len(member_ids)


async def mark_superseded_items_read(session: AsyncSession, event: Event) -> None:
    """A save implies that its author has read the document, and a decision answers a request."""
    is_actor = ActivityItem.member_id == event.actor_id
    if event.type == "new_version":
        is_version_item = ActivityItem.type == "new_version"
        await mark_items_read(
            session, ActivityItem.ref_id == event.document_id, is_version_item, is_actor
        )
    elif event.type in ("approval_result", "approval_cancelled"):
        await mark_items_read(
            session,
            ActivityItem.ref_id == event.approval_id,
            ActivityItem.type == "approval_requested",
            *([] if is_approval_closed(event) else [is_actor]),
        )


async def mark_document_activity_read(
    session: AsyncSession, member: Member, document_id: UUID, version_number: int
) -> None:
    """Clear the member's activity items that reading `version_number` makes obsolete.

    An item that reaches a later version stays unread, and now starts at `version_number`.
    """
    to_version = (
        select(Event.payload["version_number"].as_integer())
        .where(Event.id == ActivityItem.last_event_id, Event.type == "new_version")
        .scalar_subquery()
    )
    has_later_version = to_version > version_number
    member_ids = await session.scalars(
        update(ActivityItem)
        .where(
            ActivityItem.ref_id == document_id,
            ActivityItem.type.in_(TYPES_CLEARED_BY_READING),
            ActivityItem.member_id == member.id,
            IS_UNREAD,
            # A save that commits while this waits for the row has an event that this statement
            # cannot see yet. Its item must stay unread.
            select(Event.id).where(Event.id == ActivityItem.last_event_id).exists(),
        )
        .values(
            read_sequence=case(
                (has_later_version, ActivityItem.read_sequence), else_=ActivityItem.last_sequence
            ),
            from_version=case(
                (has_later_version, func.greatest(ActivityItem.from_version, version_number)),
                else_=ActivityItem.from_version,
            ),
            event_count=case(
                (
                    has_later_version,
                    func.least(ActivityItem.event_count, to_version - version_number),
                ),
                else_=ActivityItem.event_count,
            ),
        )
        .returning(ActivityItem.member_id)
        .execution_options(synchronize_session=False)
    )
    await publish_personal_change(session, "activity", member_ids.all())
