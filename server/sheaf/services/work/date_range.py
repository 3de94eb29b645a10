from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sheaf.errors import InvalidInputError


@dataclass(frozen=True)
class DateRange:
    """Whole days in `time_zone`, both ends included. A missing end is unbounded."""

    first_day: date | None
    last_day: date | None
    time_zone: ZoneInfo

    def __post_init__(self) -> None:
        if self.first_day and self.last_day and self.first_day > self.last_day:
            raise InvalidInputError("invalid_input", "The first day can’t be after the last day.")

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.time_zone)

    def get_local_day(self, moment: datetime) -> date:
        return moment.astimezone(self.time_zone).date()

    @property
    def start(self) -> datetime | None:
        return self.get_day_start(self.first_day) if self.first_day else None

    @property
    def end(self) -> datetime | None:
        """The first instant after the range."""
        return self.get_day_start(self.last_day + timedelta(days=1)) if self.last_day else None
