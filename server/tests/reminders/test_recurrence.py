from datetime import datetime
from zoneinfo import ZoneInfo

from sheaf.services.reminders.recurrence import convert_to_instant, get_next_occurrence


def list_occurrences(start, recurrence, count, time_zone="Europe/Berlin"):
    """The `count` occurrences after the first, as local times with their offsets."""
    series_start = datetime.fromisoformat(start)
    instants = [convert_to_instant(series_start, time_zone)]
    for _ in range(count):
        instants.append(get_next_occurrence(series_start, recurrence, time_zone, instants[-1]))
    zone = ZoneInfo(time_zone)
    return [instant.astimezone(zone).isoformat(timespec="minutes") for instant in instants[1:]]


def test_daily_keeps_wall_clock_when_daylight_saving_starts():
    assert list_occurrences("2027-03-27T09:00", "daily", 1) == ["2027-03-28T09:00+02:00"]


def test_weekly_keeps_wall_clock_when_daylight_saving_ends():
    assert list_occurrences("2027-10-25T09:00", "weekly", 1) == ["2027-11-01T09:00+01:00"]


def test_skipped_time_moves_forward_for_that_day_only():
    expected = ["2027-03-28T03:30+02:00", "2027-03-29T02:30+02:00"]
    assert list_occurrences("2027-03-27T02:30", "daily", 2) == expected


def test_repeated_time_occurs_once():
    expected = ["2027-10-31T02:30+02:00", "2027-11-01T02:30+01:00"]
    assert list_occurrences("2027-10-30T02:30", "daily", 2) == expected


def test_monthly_on_the_31st_returns_to_the_31st():
    days = [time[:10] for time in list_occurrences("2027-01-31T09:00", "monthly", 3)]
    assert days == ["2027-02-28", "2027-03-31", "2027-04-30"]


def test_quarterly_on_the_31st_returns_to_the_31st():
    days = [time[:10] for time in list_occurrences("2027-08-31T09:00", "quarterly", 3)]
    assert days == ["2027-11-30", "2028-02-29", "2028-05-31"]


def test_yearly_on_29_february_returns_in_the_next_leap_year():
    days = [time[:10] for time in list_occurrences("2028-02-29T09:00", "yearly", 4)]
    assert days == ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]


def test_long_series_skips_no_month():
    assert list_occurrences("2027-01-15T09:00", "monthly", 600)[-1] == "2077-01-15T09:00+01:00"
