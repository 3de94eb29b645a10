"""Fires due reminders and moves repeating ones on."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.approvals import ApprovalRequest
from sheaf.models.companies import Member
from sheaf.models.events import Event
from sheaf.models.reminders import Reminder
from sheaf.models.work import Run
from sheaf.services.events import publish_event
from sheaf.services.events.messages import publish_personal_change
from sheaf.services.events.reminder_cancellation import cancel_reminders
from sheaf.services.reminders.recurrence import (
    convert_to_instant,
    convert_to_wall_clock,
    get_next_occurrence,
)


def is_obsolete() -> ColumnElement[bool]:
    """The reminder waits for a run or an approval that has ended, with or without an event."""
    return or_(
        and_(
            Reminder.cancel_triggers.contains(["run_done"]),
            exists().where(Run.id == Reminder.run_id, Run.status != "in_progress"),
        ),
        and_(
            Reminder.cancel_triggers.contains(["approval_result"]),
            exists().where(
                ApprovalRequest.id == Reminder.approval_id, ApprovalRequest.status != "pending"
            ),
        ),
    )


def advance_reminder(reminder: Reminder, time_zone: str, after: datetime) -> None:
    """Missed occurrences are skipped, so a series fires once after an outage."""
    if reminder.recurrence is None:
        reminder.status = "fired"
    else:
        reminder.due_at = get_next_occurrence(
            reminder.series_start, reminder.recurrence, time_zone, after
        )


async def fire_next_reminder(session: AsyncSession) -> bool:
    """Return whether one was due. Its item and its next due time commit together."""
    now = get_current_time()
    result = await session.execute(
        select(Reminder, Member.time_zone, is_obsolete())
        .join(Member, Member.id == Reminder.member_id)
        .where(Reminder.status == "scheduled", Reminder.due_at <= now)
        .order_by(Reminder.due_at)
        .limit(1)
        .with_for_update(of=Reminder, skip_locked=True, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        return False
    reminder, time_zone, has_ended = row
    if has_ended:
        await cancel_reminders(session, Reminder.id == reminder.id)
        return True

    event = Event(
        company_id=reminder.company_id,
        type="reminder_due",
        reminder_id=reminder.id,
        document_id=reminder.document_id,
        share_id=reminder.share_id,
        approval_id=reminder.approval_id,
        run_id=reminder.run_id,
        payload={"due_at": reminder.due_at.isoformat()},
    )
    reminder.waiting_since = reminder.due_at
    advance_reminder(reminder, time_zone, now)
    await publish_personal_change(session, "reminders", [reminder.member_id])
    await publish_event(session, event, [reminder.member_id])
    return True


async def change_time_zone(session: AsyncSession, member: Member, time_zone: str) -> None:
    """Repeating reminders keep their wall-clock time; one-time reminders keep their instant."""
    if time_zone == member.time_zone:
        return
    reminders = await session.scalars(
        select(Reminder)
        .where(
            Reminder.member_id == member.id,
            Reminder.status == "scheduled",
            Reminder.recurrence.is_not(None),
        )
        .with_for_update(key_share=True)
    )
    for reminder in reminders:
        wall_clock = convert_to_wall_clock(reminder.due_at, member.time_zone)
        reminder.due_at = convert_to_instant(wall_clock, time_zone)
    member.time_zone = time_zone
    await publish_personal_change(session, "reminders", [member.id])
