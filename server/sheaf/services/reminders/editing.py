"""Creating, editing, finishing and deleting timed reminders."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError, NoAccessError
from sheaf.models.activity import ActivityItem
from sheaf.models.approvals import ApprovalRequest
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.reminders import CancelTrigger, Reminder, ReminderTargetType
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.schemas.reminders import ReminderCreate, ReminderItem, ReminderUpdate
from sheaf.services.events.messages import publish_personal_change
from sheaf.services.events.read_state import mark_items_read
from sheaf.services.reminders.listing import describe_reminder, select_visible_reminders
from sheaf.services.reminders.recurrence import convert_to_wall_clock
from sheaf.services.reminders.scheduling import advance_reminder, is_obsolete

# A phone's clock, and the time spent on the sheet, can put "now" slightly in the past.
CLOCK_TOLERANCE = timedelta(minutes=1)
CANCEL_TRIGGERS: dict[ReminderTargetType, set[CancelTrigger]] = {
    "document": {"new_version", "approval_result", "share_opened", "share_confirmed"},
    "share": {"share_opened", "share_confirmed", "new_version"},
    "approval": {"approval_result", "new_version"},
    "run": {"run_done"},
}
TARGET_ID_COLUMNS = {
    "document": (Document.id.label("document_id"), Document.company_id),
    "share": (
        ExternalShare.id.label("share_id"),
        ExternalShare.company_id,
        ExternalShare.document_id,
    ),
    "approval": (
        ApprovalRequest.id.label("approval_id"),
        ApprovalRequest.company_id,
        ApprovalRequest.document_id,
    ),
    "run": (Run.id.label("run_id"), Run.company_id),
}


def _schedule_at(reminder: Reminder, due_at: datetime) -> None:
    if due_at < get_current_time() - CLOCK_TOLERANCE:
        raise InvalidInputError("time_in_past", "Choose a time in the future.")
    reminder.due_at = due_at
    reminder.status = "scheduled"


def _set_cancel_triggers(reminder: Reminder, triggers: list[CancelTrigger]) -> None:
    if unfit_triggers := sorted(set(triggers) - CANCEL_TRIGGERS[reminder.target_type]):
        raise InvalidInputError(
            "trigger_not_available",
            f"cancelTriggers {', '.join(unfit_triggers)} do not fit "
            f"targetType {reminder.target_type}",
        )
    reminder.cancel_triggers = list(dict.fromkeys(triggers))


async def _stop_waiting(session: AsyncSession, reminder: Reminder) -> None:
    reminder.waiting_since = None
    await mark_items_read(session, ActivityItem.ref_id == reminder.id)


async def _finish_change(session: AsyncSession, member: Member, reminder: Reminder) -> ReminderItem:
    """Raises, and so rolls the change back, unless the member can open the reminder's target."""
    await session.flush()
    item = await describe_reminder(session, member, reminder.id)
    if item.status == "scheduled" and await session.scalar(
        select(is_obsolete()).select_from(Reminder).where(Reminder.id == reminder.id)
    ):
        raise ConflictError("target_ended", f"This {reminder.target_type} has already ended.")
    await publish_personal_change(session, "reminders", [member.id])
    return item


async def _lock_reminder(session: AsyncSession, member: Member, reminder_id: UUID) -> Reminder:
    reminder: Reminder | None = await session.scalar(
        select_visible_reminders(member)
        .where(Reminder.id == reminder_id)
        .with_for_update(of=Reminder, key_share=True)
    )
    if reminder is None:
        raise NoAccessError
    return reminder


async def create_reminder(
    session: AsyncSession, member: Member, body: ReminderCreate
) -> ReminderItem:
    id_column, company_column, *parent_columns = TARGET_ID_COLUMNS[body.target_type]
    result = await session.execute(
        select(id_column, *parent_columns).where(
            id_column == body.target_id, company_column == member.company_id
        )
    )
    target_ids = result.mappings().one_or_none()
    if target_ids is None:
        raise NoAccessError
    reminder = Reminder(
        company_id=member.company_id,
        member_id=member.id,
        target_type=body.target_type,
        target_id=body.target_id,
        note=body.note or "",
        recurrence=body.recurrence,
        cancel_triggers=[],
        due_at=body.due_at,
        series_start=convert_to_wall_clock(body.due_at, member.time_zone),
        **target_ids,
    )
    session.add(reminder)
    await session.flush()
    # Access is checked before the input, so that a hidden target answers like an unknown one.
    await _lock_reminder(session, member, reminder.id)
    _schedule_at(reminder, body.due_at)
    _set_cancel_triggers(reminder, body.cancel_triggers or [])
    return await _finish_change(session, member, reminder)


async def update_reminder(
    session: AsyncSession, member: Member, reminder_id: UUID, body: ReminderUpdate
) -> ReminderItem:
    reminder = await _lock_reminder(session, member, reminder_id)
    if "note" in body.model_fields_set:
        reminder.note = body.note or ""
    if "cancel_triggers" in body.model_fields_set:
        _set_cancel_triggers(reminder, body.cancel_triggers or [])

    recurrence = body.recurrence if "recurrence" in body.model_fields_set else reminder.recurrence
    due_at = body.due_at or reminder.due_at
    is_finished = reminder.status in ("done", "cancelled")
    if due_at != reminder.due_at or (body.due_at and is_finished and due_at > get_current_time()):
        _schedule_at(reminder, due_at)
        await _stop_waiting(session, reminder)
    elif recurrence == reminder.recurrence:
        # An unchanged series keeps its start, and with it a day such as the 31st.
        return await _finish_change(session, member, reminder)

    reminder.recurrence = recurrence
    reminder.series_start = convert_to_wall_clock(due_at, member.time_zone)
    if recurrence and reminder.status == "fired":
        reminder.status = "scheduled"
        advance_reminder(reminder, member.time_zone, get_current_time())
    return await _finish_change(session, member, reminder)


async def complete_reminder(
    session: AsyncSession, member: Member, reminder_id: UUID
) -> ReminderItem:
    """On a repeating reminder this finishes the waiting occurrence, or else skips the next one."""
    reminder = await _lock_reminder(session, member, reminder_id)
    if reminder.recurrence is None:
        reminder.status = "done"
    elif reminder.waiting_since is None:
        advance_reminder(reminder, member.time_zone, max(reminder.due_at, get_current_time()))
    await _stop_waiting(session, reminder)
    return await _finish_change(session, member, reminder)


async def snooze_reminder(
    session: AsyncSession, member: Member, reminder_id: UUID, until: datetime
) -> ReminderItem:
    """A repeating reminder fires at `until`, then returns to its series."""
    reminder = await _lock_reminder(session, member, reminder_id)
    _schedule_at(reminder, until)
    await _stop_waiting(session, reminder)
    return await _finish_change(session, member, reminder)


async def delete_reminder(session: AsyncSession, member: Member, reminder_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Reminder)
        .where(Reminder.id == reminder_id, Reminder.member_id == member.id)
        .returning(Reminder.id)
    )
    if deleted_id is None:
        raise NoAccessError
    await session.execute(delete(ActivityItem).where(ActivityItem.ref_id == reminder_id))
    await publish_personal_change(session, "reminders", [member.id])
    await publish_personal_change(session, "activity", [member.id])
