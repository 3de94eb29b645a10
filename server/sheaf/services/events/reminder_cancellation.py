"""Cancels the timed reminders whose "unless" condition an event meets."""

from sqlalchemy import ColumnElement, and_, exists, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.models.reminders import CancelTrigger, Reminder
from sheaf.models.shares import ExternalShare
from sheaf.services.access import can_track_share
from sheaf.services.events.messages import publish_personal_change
from sheaf.services.events.read_state import is_approval_closed, mark_items_read


def _has_trigger(trigger: CancelTrigger) -> ColumnElement[bool]:
    return Reminder.cancel_triggers.contains([trigger])


def _is_on_share(event: Event) -> ColumnElement[bool]:
    """A reminder on the document counts only the shares whose tracking its member can see."""
    can_track = exists().where(
        ExternalShare.id == event.share_id,
        Document.id == ExternalShare.document_id,
        Member.id == Reminder.member_id,
        can_track_share(Member),
    )
    return and_(
        Reminder.document_id == event.document_id,
        or_(
            Reminder.share_id == event.share_id, and_(Reminder.target_type == "document", can_track)
        ),
    )


def _build_condition(event: Event) -> ColumnElement[bool] | None:
    if event.type == "new_version":
        return and_(_has_trigger("new_version"), Reminder.document_id == event.document_id)
    if event.type == "share_opened" or event.type == "share_confirmed":
        return and_(_has_trigger(event.type), _is_on_share(event))
    if event.type == "step_done" and event.payload.get("is_run_done"):
        return and_(_has_trigger("run_done"), Reminder.run_id == event.run_id)
    if is_approval_closed(event):
        # A cancelled request can never be decided, but its document still can.
        is_decided = event.type == "approval_result"
        target_ids = [event.approval_id, *([event.document_id] if is_decided else [])]
        return and_(
            _has_trigger("approval_result"),
            Reminder.document_id == event.document_id,
            Reminder.target_id.in_(target_ids),
        )
    return None


async def cancel_reminders(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    result = await session.execute(
        update(Reminder)
        .where(condition, Reminder.status.in_(("scheduled", "fired")))
        .values(status="cancelled", waiting_since=None)
        .returning(Reminder.id, Reminder.member_id)
        .execution_options(synchronize_session=False)
    )
    if rows := result.all():
        await mark_items_read(session, ActivityItem.ref_id.in_([row.id for row in rows]))
        await publish_personal_change(session, "reminders", [row.member_id for row in rows])


async def cancel_triggered_reminders(session: AsyncSession, event: Event) -> None:
    condition = _build_condition(event)
    if condition is not None:
        await cancel_reminders(session, condition)
