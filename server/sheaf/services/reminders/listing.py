"""Reading timed reminders. One whose target the member can no longer open is hidden."""

from collections.abc import Sequence
from typing import Any, Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import and_, case, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NoAccessError
from sheaf.models.approvals import ApprovalRequest
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.reminders import Reminder
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.schemas.activity import Destination, Progress
from sheaf.schemas.common import Timestamp
from sheaf.schemas.reminders import Occurrence, ReminderItem, ReminderList
from sheaf.services.access import can_open_document, can_read_record, can_track_share
from sheaf.services.activity.entries import build_target, get_target_screen
from sheaf.services.events.recipients import AnySelect
from sheaf.services.follows.progress import ProgressById, load_approval_progress, load_run_progress
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.reminders.recurrence import get_next_occurrence, get_occurrence_identifier

ReminderFilter = Literal["scheduled", "done"]

REMINDER_CURSOR = TypeAdapter(tuple[Timestamp, UUID])
# A phone whose app stays closed still alerts for this many occurrences.
LISTED_OCCURRENCE_COUNT = 7
TITLES_BY_CANCEL_TRIGGER = {
    "share_confirmed": "{title} still not confirmed",
    "share_opened": "{title} still not opened",
    "approval_result": "{title} still not decided",
    "new_version": "{title} still not updated",
    "run_done": "{title} still not finished",
}


def select_visible_reminders(member: Member) -> AnySelect:
    can_see_share = or_(Reminder.share_id.is_(None), can_track_share(member))
    can_see_run = and_(Run.company_id == member.company_id, can_read_record(member, Run.member_id))
    return (
        select(
            Reminder,
            Reminder.document_id,
            Reminder.run_id,
            func.coalesce(Document.title, Run.name).label("title"),
            Document.type.label("document_type"),
            Document.file_extension,
            ExternalShare.recipient_label,
            ExternalShare.opener_count,
            ExternalShare.confirmed_version,
        )
        .select_from(Reminder)
        .outerjoin(Document, Document.id == Reminder.document_id)
        .outerjoin(Folder, Folder.id == Document.folder_id)
        .outerjoin(ExternalShare, ExternalShare.id == Reminder.share_id)
        .outerjoin(Run, Run.id == Reminder.run_id)
        .where(
            Reminder.member_id == member.id,
            case(
                (Reminder.run_id.is_(None), and_(can_open_document(member), can_see_share)),
                else_=can_see_run,
            ),
        )
        .execution_options(populate_existing=True)
    )


def _build_title(reminder: Reminder, target_title: str) -> str:
    if reminder.note:
        return reminder.note
    if reminder.waiting_since and reminder.cancel_triggers:
        return TITLES_BY_CANCEL_TRIGGER[reminder.cancel_triggers[0]].format(title=target_title)
    return target_title


def _build_share_progress(row: Any) -> Progress:
    if row.confirmed_version:
        state = f"confirmed v{row.confirmed_version}"
    else:
        state = "opened it" if row.opener_count else "hasn’t opened it"
    return Progress(kind="share", label=f"{row.recipient_label} {state}")


def _list_occurrences(reminder: Reminder, time_zone: str) -> list[Occurrence]:
    due_times = [reminder.due_at] if reminder.status == "scheduled" else []
    while due_times and reminder.recurrence and len(due_times) < LISTED_OCCURRENCE_COUNT:
        due_times.append(
            get_next_occurrence(
                reminder.series_start, reminder.recurrence, time_zone, due_times[-1]
            )
        )
    return [
        Occurrence(identifier=get_occurrence_identifier(reminder.id, due_at), due_at=due_at)
        for due_at in due_times
    ]


async def _load_progress(session: AsyncSession, rows: Sequence[Any]) -> ProgressById:
    progress = {row[0].share_id: _build_share_progress(row) for row in rows if row[0].share_id}
    if approval_ids := [row[0].approval_id for row in rows if row[0].approval_id]:
        is_listed = ApprovalRequest.id.in_(approval_ids)
        progress |= await load_approval_progress(session, ApprovalRequest.id, is_listed)
    if run_ids := [row.run_id for row in rows if row.run_id]:
        progress |= await load_run_progress(session, Run.id, Run.id.in_(run_ids))
    return progress


def _build_item(member: Member, row: Any, progress: ProgressById) -> ReminderItem:
    reminder: Reminder = row[0]
    return ReminderItem(
        id=reminder.id,
        target_type=reminder.target_type,
        target_id=reminder.target_id,
        title=_build_title(reminder, row.title),
        note=reminder.note,
        target=build_target(row),
        destination=Destination(
            screen=get_target_screen(reminder),
            document_id=reminder.document_id,
            share_id=reminder.share_id,
            approval_id=reminder.approval_id,
            run_id=reminder.run_id,
        ),
        progress=progress.get(reminder.target_id),
        due_at=reminder.due_at,
        recurrence=reminder.recurrence,
        cancel_triggers=reminder.cancel_triggers,
        status=reminder.status,
        waiting_since=reminder.waiting_since,
        occurrences=_list_occurrences(reminder, member.time_zone),
    )


async def load_reminders(
    session: AsyncSession, member: Member, statement: AnySelect
) -> list[ReminderItem]:
    rows = (await session.execute(statement)).all()
    progress = await _load_progress(session, rows)
    return [_build_item(member, row, progress) for row in rows]


async def describe_reminder(
    session: AsyncSession, member: Member, reminder_id: UUID
) -> ReminderItem:
    statement = select_visible_reminders(member).where(Reminder.id == reminder_id)
    items = await load_reminders(session, member, statement)
    if not items:
        raise NoAccessError
    return items[0]


async def list_reminders(
    session: AsyncSession,
    member: Member,
    status: ReminderFilter,
    target_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> ReminderList:
    """Scheduled reminders come soonest first, and done or cancelled ones latest first."""
    is_upcoming = status == "scheduled"
    statuses = ["scheduled"] if is_upcoming else ["done", "cancelled"]
    matching = select_visible_reminders(member).where(Reminder.status.in_(statuses))
    if target_id:
        matching = matching.where(
            or_(Reminder.target_id == target_id, Reminder.document_id == target_id)
        )
    columns = (Reminder.due_at, Reminder.id)
    statement = matching.order_by(*(column if is_upcoming else column.desc() for column in columns))
    if cursor:
        key, last_key = tuple_(*columns), decode_cursor(cursor, REMINDER_CURSOR)
        statement = statement.where(key > last_key if is_upcoming else key < last_key)
    items = await load_reminders(session, member, statement.limit(limit + 1))
    last_item = items[limit - 1] if len(items) > limit else None
    return ReminderList(
        items=items[:limit],
        next_cursor=encode_cursor(last_item.due_at, last_item.id) if last_item else None,
        total_count=await session.scalar(matching.with_only_columns(func.count())) or 0,
    )
