"""Turns a committed message into frames for the connected members who may see it."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, Uuid, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.services.access import (
    can_open_document,
    can_open_folder,
    can_track_share,
    has_document_role,
    is_document_available,
)
from sheaf.services.activity.feed import IS_AWAKE
from sheaf.services.activity.items import LoadedItem, load_items
from sheaf.services.activity.notifications import build_notifications
from sheaf.services.activity.statements import can_read_item, can_see_event, select_item_rows
from sheaf.services.events.messages import (
    ChangeMessage,
    ChangeTopic,
    EventMessage,
    MemberRemovedMessage,
    Message,
    PersonalChangeMessage,
    SessionsEndedMessage,
    SnoozeEndedMessage,
)
from sheaf.services.events.recipients import AnySelect, can_member_read_record
from sheaf.services.realtime.connections import (
    MEMBERSHIP_REMOVED,
    SESSION_EXPIRED,
    ConnectionRegistry,
)

MEMBER_IDS = bindparam("member_ids", type_=ARRAY(Uuid))
TARGET_ID = bindparam("target_id", type_=Uuid)


@cache
def _select_audience(topic: ChangeTopic) -> AnySelect:
    members = select(Member.id).where(Member.id == any_(MEMBER_IDS), Member.status == "active")
    if topic == "access":
        return members
    if topic in ("members", "templates"):
        return members.where(Member.kind == "staff")
    if topic == "folder":
        return members.join(Folder, Folder.id == TARGET_ID).where(can_open_folder(Member))
    if topic == "run":
        runner_id = select(Run.member_id).where(Run.id == TARGET_ID).scalar_subquery()
        return members.where(can_member_read_record(runner_id))
    if topic == "share":
        return (
            members.join(ExternalShare, ExternalShare.id == TARGET_ID)
            .join(Document, Document.id == ExternalShare.document_id)
            .join(Folder, Folder.id == Document.folder_id)
            .where(can_track_share(Member), can_open_document(Member))
        )
    return (
        members.join(Document, Document.id == TARGET_ID)
        .join(Folder, Folder.id == Document.folder_id)
        .where(is_document_available(Member), has_document_role(TARGET_ID))
    )


@cache
def _select_delivered_items() -> AnySelect:
    """An item that a later event has already replaced is sent for that event instead."""
    event_id = bindparam("event_id", type_=BigInteger)
    return (
        select_item_rows(Member)
        .join(Member, Member.id == ActivityItem.member_id)
        .where(
            ActivityItem.ref_id == any_(bindparam("ref_ids", type_=ARRAY(Uuid))),
            ActivityItem.member_id == any_(MEMBER_IDS),
            or_(ActivityItem.last_event_id == event_id, ActivityItem.alert_event_id == event_id),
            IS_AWAKE,
            can_see_event(Member),
        )
    )


async def _send_items(
    session: AsyncSession,
    registry: ConnectionRegistry,
    items: list[LoadedItem],
    alerting_items: list[LoadedItem],
) -> None:
    for loaded in items:
        frame = {"type": "activity", "item": loaded.item.model_dump(mode="json", by_alias=True)}
        registry.send_frame([loaded.row.member_id], frame)
    for member_id, notification in await build_notifications(session, alerting_items):
        registry.push_service.notify(member_id, notification.model_dump(mode="json", by_alias=True))


async def _dispatch_event(
    session: AsyncSession, registry: ConnectionRegistry, message: EventMessage
) -> None:
    if member_ids := registry.get_member_ids(message.company_id):
        parameters = {
            "event_id": message.event_id,
            "ref_ids": message.ref_ids,
            "member_ids": member_ids,
        }
        items = await load_items(session, _select_delivered_items(), parameters)
        alerting_items = [item for item in items if item.row.alert_event_id == message.event_id]
        await _send_items(session, registry, items, alerting_items)


async def _dispatch_snooze_end(
    session: AsyncSession, registry: ConnectionRegistry, message: SnoozeEndedMessage
) -> None:
    if registry.get_member_connections(message.member_id):
        options = [joinedload(Member.company)]
        member = await session.get_one(Member, message.member_id, options=options)
        statement = select_item_rows(member).where(
            ActivityItem.id == message.item_id, can_read_item(member)
        )
        items = await load_items(session, statement)
        await _send_items(session, registry, items, items)


def _build_change_frame(topic: str, target_id: UUID | None = None) -> dict[str, str | None]:
    return {"type": "change", "topic": topic, "id": str(target_id) if target_id else None}


async def _dispatch_change(
    session: AsyncSession, registry: ConnectionRegistry, message: ChangeMessage
) -> None:
    if member_ids := registry.get_member_ids(message.company_id):
        parameters = {"member_ids": member_ids, "target_id": message.target_id}
        audience = await session.scalars(_select_audience(message.topic), parameters)
        registry.send_frame(audience, _build_change_frame(message.topic, message.target_id))


async def dispatch_message(
    session: AsyncSession, registry: ConnectionRegistry, message: Message
) -> None:
    match message:
        case EventMessage():
            await _dispatch_event(session, registry, message)
        case SnoozeEndedMessage():
            await _dispatch_snooze_end(session, registry, message)
        case ChangeMessage():
            await _dispatch_change(session, registry, message)
        case PersonalChangeMessage():
            registry.send_frame(message.member_ids, _build_change_frame(message.topic))
        case SessionsEndedMessage():
            for connection in registry.get_all_connections():
                if connection.session_id in message.session_ids:
                    connection.queue_closure(SESSION_EXPIRED)
        case MemberRemovedMessage():
            for connection in registry.get_member_connections(message.member_id):
                connection.queue_closure(MEMBERSHIP_REMOVED)
