"""A member's work record and its summary."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Select, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.follow_rules import FollowRule
from sheaf.models.work import Run
from sheaf.schemas.common import Person
from sheaf.schemas.work_records import RecordSummary, WeekSummary, WorkRecord
from sheaf.services.access import can_read_record
from sheaf.services.work.date_range import DateRange
from sheaf.services.work.run_details import add_step_logs, load_run_page

DONE_COUNT = func.count().filter(Run.status == "done")
ABANDONED_COUNT = func.count().filter(Run.status == "abandoned")


def select_record_subjects(viewer: Member) -> Select[Member]:
    """The members whose work record `viewer` reads."""
    return select(Member).where(
        Member.company_id == viewer.company_id,
        Member.kind == "staff",
        can_read_record(viewer, Member.id),
    )


async def get_record_subject(session: AsyncSession, viewer: Member, member_id: UUID) -> Member:
    subject = await session.scalar(select_record_subjects(viewer).where(Member.id == member_id))
    if subject is None:
        raise NoAccessError
    return subject


def select_recorded_runs(member_id: UUID, date_range: DateRange) -> Select[Run]:
    """The member's runs that were open at any time in `date_range`."""
    statement = select(Run).where(Run.member_id == member_id)
    if date_range.start:
        statement = statement.where(or_(Run.done_at.is_(None), Run.done_at >= date_range.start))
    if date_range.end:
        statement = statement.where(Run.started_at < date_range.end)
    return statement


async def get_record(
    session: AsyncSession,
    viewer: Member,
    member_id: UUID,
    date_range: DateRange,
    cursor: str | None,
    limit: int,
) -> WorkRecord:
    subject = await get_record_subject(session, viewer, member_id)
    statement = select_recorded_runs(subject.id, date_range)
    runs, next_cursor = await load_run_page(session, statement, cursor, limit)
    is_following = await session.scalar(
        select(FollowRule.enabled & ~FollowRule.muted).where(
            FollowRule.member_id == viewer.id, FollowRule.target_id == subject.id
        )
    )
    return WorkRecord(
        items=await add_step_logs(session, runs),
        next_cursor=next_cursor,
        member=Person.model_validate(subject),
        can_follow=subject.id != viewer.id and subject.status == "active",
        is_following=bool(is_following),
    )


def _list_week_starts(first_day: date, last_day: date) -> list[date]:
    monday = first_day - timedelta(days=first_day.weekday())
    week_count = (last_day - monday).days // 7 + 1
    return [monday + timedelta(weeks=index) for index in range(week_count)]


async def _count_by_week(
    session: AsyncSession,
    conditions: list[ColumnElement[bool]],
    date_range: DateRange,
    week_starts: list[date],
) -> list[WeekSummary]:
    weeks = [WeekSummary(week_start=week_start) for week_start in week_starts]
    if not weeks:
        return weeks
    # Boundaries come from Python, as PostgreSQL's time zone names can differ from zoneinfo's.
    boundaries = literal(
        [date_range.get_day_start(day) for day in week_starts], ARRAY(DateTime(timezone=True))
    )
    week_number = func.width_bucket(Run.done_at, boundaries).label("week_number")
    rows = await session.execute(
        select(week_number, DONE_COUNT, ABANDONED_COUNT).where(*conditions).group_by(week_number)
    )
    for number, done_count, abandoned_count in rows:
        weeks[number - 1].done_count = done_count
        weeks[number - 1].abandoned_count = abandoned_count
    return weeks


async def summarize_record(
    session: AsyncSession, viewer: Member, member_id: UUID, date_range: DateRange
) -> RecordSummary:
    """Count the runs that ended in `date_range`. Weeks start on Monday and stop at today."""
    subject = await get_record_subject(session, viewer, member_id)
    conditions = [Run.member_id == subject.id, Run.done_at.is_not(None)]
    if date_range.start:
        conditions.append(Run.done_at >= date_range.start)
    if date_range.end:
        conditions.append(Run.done_at < date_range.end)
    duration_seconds = func.date_part("epoch", Run.done_at - Run.started_at)
    median = func.percentile_cont(0.5).within_group(duration_seconds).filter(Run.status == "done")
    totals = select(DONE_COUNT, ABANDONED_COUNT, median, func.min(Run.done_at)).where(*conditions)
    done_count, abandoned_count, median_seconds, first_end = (await session.execute(totals)).one()

    now = get_current_time()
    today = date_range.get_local_day(now)
    first_day = date_range.first_day or date_range.get_local_day(first_end or now)
    week_starts = _list_week_starts(first_day, min(date_range.last_day or today, today))
    return RecordSummary(
        done_count=done_count,
        abandoned_count=abandoned_count,
        median_duration_seconds=median_seconds,
        weeks=await _count_by_week(session, conditions, date_range, week_starts),
    )
