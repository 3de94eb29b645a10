"""The occurrences of a repeating reminder, on the wall clock of a time zone."""

from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from sheaf.models.reminders import Recurrence

# The interval, and an upper bound of its length.
INTERVALS: dict[Recurrence, tuple[relativedelta, timedelta]] = {
    "daily": (relativedelta(days=1), timedelta(days=1)),
    "weekly": (relativedelta(weeks=1), timedelta(days=7)),
    "monthly": (relativedelta(months=1), timedelta(days=31)),
    "quarterly": (relativedelta(months=3), timedelta(days=92)),
    "yearly": (relativedelta(years=1), timedelta(days=366)),
}


def convert_to_wall_clock(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None, fold=0)


def convert_to_instant(wall_clock: datetime, time_zone: str) -> datetime:
    """A time that daylight saving skips moves forward by the gap; a repeated one is the first."""
    return wall_clock.replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


def get_next_occurrence(
    series_start: datetime, recurrence: Recurrence, time_zone: str, after: datetime
) -> datetime:
    """The first occurrence later than `after`. In a month without the day, it is the last day."""
    interval, max_length = INTERVALS[recurrence]
    after_wall_clock = convert_to_wall_clock(after, time_zone)
    first_index = max(0, (after_wall_clock - series_start) // max_length - 1)
    wall_clocks = (series_start + interval * index for index in count(first_index))
    return next(
        instant
        for wall_clock in wall_clocks
        if (instant := convert_to_instant(wall_clock, time_zone)) > after
    )


def get_occurrence_identifier(reminder_id: UUID, due_at: datetime) -> str:
    return f"reminder:{reminder_id}:{int(due_at.timestamp())}"
