"""Writes an event into the activity items of its recipients, with one statement."""

from collections.abc import Collection
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Integer,
    Subquery,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    null,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.activity import ActivityItem
from sheaf.models.documents import ReadMark
from sheaf.models.events import Event, EventType
from sheaf.services.events.recipients import COMPANY_ID, DOCUMENT_ID, Scope, select_recipients

# An unread item raises another notification only this long after its previous one.
ALERT_INTERVAL = timedelta(minutes=15)

UUID_TEXT_LENGTH = 36
ID_PREFIX_LENGTH = 18

ID_PREFIX = bindparam("item_id_prefix", type_=Text)
EVENT_ID = bindparam("event_id", type_=BigInteger)
EVENT_AT = bindparam("event_at", type_=DateTime(timezone=True))
REF_ID = bindparam("event_ref_id", type_=Uuid)
COMMENT_ID = bindparam("event_comment_id", type_=Uuid)
ACTOR_IDS = bindparam("event_actor_ids", type_=ARRAY(Uuid))
MENTIONED_MEMBER_IDS = bindparam("mentioned_member_ids", type_=ARRAY(Uuid))
VERSION_NUMBER = bindparam("event_version_number", type_=Integer)


def get_ref_id(event: Event) -> UUID:
    """The target on which a member's unread events of one type merge."""
    ref_id = (
        event.reminder_id
        or event.share_id
        or event.run_id
        or (event.approval_id if event.type != "comment" else None)
        or event.document_id
        or event.folder_id
    )
    if ref_id is None:
        raise ValueError(f"event of type {event.type} has no document_id, folder_id or run_id")
    return ref_id


def _get_scope(event: Event) -> Scope:
    if event.share_id:
        return "share"
    if event.document_id:
        return "document"
    return "folder" if event.folder_id else "run"


def _build_item_id(member_id: ColumnElement[UUID]) -> ColumnElement[UUID]:
    """A random prefix per event and the end of the member's id.

    The items of one fan-out are then adjacent in the primary key. With wholly random ids, each of
    them would write to another page of it, at every later merge too.
    """
    member_suffix = func.right(cast(member_id, Text), UUID_TEXT_LENGTH - ID_PREFIX_LENGTH)
    return cast(ID_PREFIX + member_suffix, Uuid)


def _build_new_values(event_type: EventType, recipient: Subquery) -> dict[str, Any]:
    is_immediate = recipient.c.delivery_mode == "immediate"
    values = {
        "id": _build_item_id(recipient.c.member_id),
        "company_id": COMPANY_ID,
        "member_id": recipient.c.member_id,
        "type": literal(event_type),
        "ref_id": REF_ID,
        "last_event_id": EVENT_ID,
        "at": EVENT_AT,
        "last_sequence": literal(1),
        "read_sequence": literal(0),
        "emailed_sequence": literal(0),
        "event_count": literal(1),
        "actor_ids": ACTOR_IDS,
        "delivery_mode": recipient.c.delivery_mode,
        "email_pending_since": EVENT_AT,
        "email_actor_ids": ACTOR_IDS,
        "rule_target_id": recipient.c.rule_target_id,
        "alert_event_id": case((is_immediate, EVENT_ID)),
        "alerted_at": case((is_immediate, EVENT_AT)),
    }
    if event_type == "comment":
        # Each mention and reply asks for an answer, so it keeps an item of its own.
        is_direct = recipient.c.rule_target_id.is_(None)
        is_mentioned = recipient.c.member_id == any_(MENTIONED_MEMBER_IDS)
        values["type"] = case((~is_direct, "comment"), (is_mentioned, "mention"), else_="reply")
        values["ref_id"] = case((is_direct, COMMENT_ID), else_=REF_ID)
    if event_type == "new_version":
        last_read_version = select(ReadMark.last_viewed_version).where(
            ReadMark.document_id == DOCUMENT_ID, ReadMark.member_id == recipient.c.member_id
        )
        # least() ignores the null of a member who has never read the document.
        values["from_version"] = func.least(last_read_version.scalar_subquery(), VERSION_NUMBER - 1)
    return values


def _append_actor(actor_ids: Any, new_actor_ids: Any) -> ColumnElement[Any]:
    return case((actor_ids.contains(new_actor_ids), actor_ids), else_=actor_ids + new_actor_ids)


def _build_merged_values(new: Any) -> dict[str, Any]:
    """`new` is the row that would have been inserted. It replaces what a read item describes."""
    item = ActivityItem
    is_read = item.read_sequence == item.last_sequence
    is_reported = or_(is_read, item.emailed_sequence == item.last_sequence)
    is_direct = new.rule_target_id.is_(None)
    is_snoozed = and_(item.snoozed_until.is_not(None), ~is_direct)
    is_burst_over = or_(
        is_read, item.alerted_at.is_(None), item.alerted_at <= new.at - ALERT_INTERVAL
    )
    should_alert = and_(new.alerted_at.is_not(None), ~is_snoozed, or_(is_direct, is_burst_over))
    return {
        "last_event_id": new.last_event_id,
        "at": new.at,
        "last_sequence": item.last_sequence + 1,
        "event_count": case((is_read, 1), else_=item.event_count + 1),
        "actor_ids": case(
            (is_read, new.actor_ids), else_=_append_actor(item.actor_ids, new.actor_ids)
        ),
        "from_version": case((is_read, new.from_version), else_=item.from_version),
        "delivery_mode": case(
            (is_reported, new.delivery_mode),
            else_=func.least(item.delivery_mode, new.delivery_mode),
        ),
        "email_pending_since": case(
            (or_(is_reported, item.delivery_mode > new.delivery_mode), new.at),
            else_=item.email_pending_since,
        ),
        "email_actor_ids": case(
            (is_reported, new.actor_ids), else_=_append_actor(item.email_actor_ids, new.actor_ids)
        ),
        "rule_target_id": new.rule_target_id,
        "alert_event_id": case((should_alert, new.alert_event_id), else_=item.alert_event_id),
        "alerted_at": case((should_alert, new.alerted_at), else_=item.alerted_at),
        "snoozed_until": case((is_snoozed, item.snoozed_until), else_=null()),
    }


@cache
def _build_statement(event_type: EventType, scope: Scope) -> Insert:
    recipient = select_recipients(event_type, scope)
    values = _build_new_values(event_type, recipient)
    # Concurrent events lock their items in the same order, so they cannot deadlock.
    rows = select(*(value.label(name) for name, value in values.items())).order_by(
        recipient.c.member_id
    )
    statement = insert(ActivityItem).from_select(list(values), rows, include_defaults=False)
    return statement.on_conflict_do_update(
        index_elements=[ActivityItem.ref_id, ActivityItem.type, ActivityItem.member_id],
        set_=_build_merged_values(statement.excluded),
    )


async def deliver_event(
    session: AsyncSession, event: Event, direct_member_ids: Collection[UUID]
) -> int:
    """Return the number of recipients."""
    mentioned_ids = event.payload.get("mentioned_member_ids", [])
    parameters = {
        "item_id_prefix": str(uuid4())[:ID_PREFIX_LENGTH],
        "event_id": event.id,
        "event_at": event.at,
        "event_company_id": event.company_id,
        "event_actor_id": event.actor_id,
        "event_actor_ids": [event.actor_id] if event.actor_id else [],
        "event_ref_id": get_ref_id(event),
        "event_document_id": event.document_id,
        "event_folder_id": event.folder_id,
        "event_comment_id": event.comment_id,
        "event_share_id": event.share_id,
        "event_run_id": event.run_id,
        "event_saved_search_id": event.saved_search_id,
        "event_version_number": event.payload.get("version_number"),
        # A decision with a comment is one event, which also reaches the followers of comments.
        "event_triggers": [event.type, *(["comment"] if event.comment_id else [])],
        "direct_member_ids": list(direct_member_ids),
        "mentioned_member_ids": [UUID(member_id) for member_id in mentioned_ids],
    }
    connection = await session.connection()
    result = await connection.execute(_build_statement(event.type, _get_scope(event)), parameters)
    return result.rowcount
