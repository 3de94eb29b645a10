"""Decides when a member's unread items are emailed, and sends them.

The items themselves are the queue: one stays pending until an email that lists it has been
accepted, so an outage delays mail and loses none.
"""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, case, exists, func, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.adapters.mailer import MailDeliveryError
from sheaf.clock import get_current_time
from sheaf.models.activity import EMAIL_PENDING_SQL, ActivityItem
from sheaf.models.companies import Member
from sheaf.models.follow_rules import DeliveryMode
from sheaf.models.notifications import EmailSchedule
from sheaf.runtime import Runtime
from sheaf.schemas.notifications import Preferences
from sheaf.services.activity.email_content import build_activity_email
from sheaf.services.activity.feed import IS_AWAKE, NEWEST_FIRST
from sheaf.services.activity.items import LoadedItem, load_items
from sheaf.services.activity.preferences import get_preferences, is_quiet_time, load_preferences
from sheaf.services.activity.statements import TO_VERSION, can_read_item, select_item_rows
from sheaf.services.reminders.recurrence import convert_to_wall_clock, get_next_occurrence

logger = structlog.get_logger()

UNREAD_DELAY = timedelta(minutes=2)
BATCH_INTERVAL = timedelta(minutes=15)
RETRY_DELAY = timedelta(minutes=1)
EMAILED_MODES: tuple[DeliveryMode, ...] = ("immediate", "digest")
# The condition of the partial index as a literal, because the planner cannot match a parameter.
IS_PENDING = and_(text(EMAIL_PENDING_SQL), IS_AWAKE)


def _get_digest_time(preferences: Preferences, after: datetime) -> datetime:
    day = convert_to_wall_clock(after, preferences.time_zone).date()
    series_start = datetime.combine(day, preferences.digest_time)
    return get_next_occurrence(series_start, "daily", preferences.time_zone, after)


def _is_due(
    mode: DeliveryMode, pending_since: datetime, preferences: Preferences, schedule: EmailSchedule
) -> bool:
    now = get_current_time()
    if schedule.retry_at and schedule.retry_at > now:
        return False
    if mode == "digest":
        after = max(pending_since, schedule.last_digest_at or pending_since)
        return _get_digest_time(preferences, after) <= now
    is_batch_due = schedule.last_batch_at is None or schedule.last_batch_at <= now - BATCH_INTERVAL
    return is_batch_due and not is_quiet_time(preferences, now)


def _is_ready(mode: DeliveryMode) -> ColumnElement[bool]:
    delay = UNREAD_DELAY if mode == "immediate" else timedelta()
    return and_(
        IS_PENDING,
        ActivityItem.delivery_mode == mode,
        ActivityItem.email_pending_since <= get_current_time() - delay,
    )


async def _load_unreported_items(
    session: AsyncSession, member: Member, mode: DeliveryMode
) -> list[LoadedItem]:
    """An item that an earlier email listed is described by its later events alone."""
    item = ActivityItem
    event_count = func.least(item.event_count, item.last_sequence - item.emailed_sequence)
    is_continued = and_(item.type == "new_version", event_count < item.event_count)
    statement = select_item_rows(
        member,
        event_count=event_count,
        actor_ids=item.email_actor_ids,
        from_version=case((is_continued, TO_VERSION - event_count), else_=item.from_version),
    ).where(_is_ready(mode), can_read_item(member))
    return await load_items(session, statement.order_by(*NEWEST_FIRST))


async def _mark_reported(runtime: Runtime, sequences: dict[UUID, int]) -> None:
    """One transaction per item, since holding several could deadlock with a save."""
    for item_id, sequence in sequences.items():
        async with runtime.sessions.begin() as session:
            await session.execute(
                update(ActivityItem)
                .where(ActivityItem.id == item_id, ActivityItem.emailed_sequence < sequence)
                .values(emailed_sequence=sequence)
            )


async def _send_member_email(
    runtime: Runtime, session: AsyncSession, member_id: UUID, mode: DeliveryMode
) -> None:
    """Access and read state are checked here, under the lock of the member's schedule."""
    schedule = await session.get(EmailSchedule, member_id, with_for_update={"skip_locked": True})
    if schedule is None:
        return
    member = await session.get_one(Member, member_id, options=[joinedload(Member.company)])
    preferences = await get_preferences(session, member)
    result = await session.execute(
        select(ActivityItem.id, ActivityItem.last_sequence, ActivityItem.email_pending_since).where(
            ActivityItem.member_id == member_id, _is_ready(mode)
        )
    )
    pending_rows = result.all()
    pending_since = min((row.email_pending_since for row in pending_rows), default=None)
    if pending_since is None or not _is_due(mode, pending_since, preferences, schedule):
        return

    items = await _load_unreported_items(session, member, mode) if preferences.email_enabled else []
    if items:
        try:
            email = build_activity_email(runtime.settings, member, items, mode)
            await runtime.mailer.send_email(email)
        except MailDeliveryError as error:
            logger.warning("activity_email_failed", member_id=str(member_id), error=str(error))
            schedule.retry_at = get_current_time() + RETRY_DELAY
            return
        if mode == "digest":
            schedule.last_digest_at = get_current_time()
        else:
            schedule.last_batch_at = get_current_time()
    # Items that were hidden, or not sent because email is off, are not sent later either.
    sequences = {row.id: row.last_sequence for row in pending_rows}
    await _mark_reported(runtime, sequences | {sent.item.id: sent.item.sequence for sent in items})


async def _find_due_member_ids(session: AsyncSession, mode: DeliveryMode) -> list[UUID]:
    pending = (
        select(ActivityItem.member_id, func.min(ActivityItem.email_pending_since).label("since"))
        .join(Member, Member.id == ActivityItem.member_id)
        .where(_is_ready(mode), Member.status == "active")
        .group_by(ActivityItem.member_id)
        .subquery()
    )
    members_without_schedule = (
        select(Member.id, Member.company_id)
        .join(pending, pending.c.member_id == Member.id)
        .where(~exists().where(EmailSchedule.member_id == Member.id))
        .order_by(Member.id)
    )
    await session.execute(
        insert(EmailSchedule)
        .from_select(["member_id", "company_id"], members_without_schedule)
        .on_conflict_do_nothing()
    )
    result = await session.execute(
        select(EmailSchedule, pending.c.since)
        .join(pending, pending.c.member_id == EmailSchedule.member_id)
        .order_by(pending.c.since)
    )
    rows = result.all()
    preferences = await load_preferences(session, [schedule.member_id for schedule, _ in rows])
    return [
        schedule.member_id
        for schedule, since in rows
        if _is_due(mode, since, preferences[schedule.member_id], schedule)
    ]


async def send_due_emails(runtime: Runtime) -> None:
    for mode in EMAILED_MODES:
        async with runtime.sessions.begin() as session:
            member_ids = await _find_due_member_ids(session, mode)
        for member_id in member_ids:
            try:
                async with runtime.sessions.begin() as session:
                    await _send_member_email(runtime, session, member_id, mode)
            except Exception:
                # This member is first in line on every run, and must not hold up the others.
                logger.exception("activity_email_error", member_id=str(member_id))
