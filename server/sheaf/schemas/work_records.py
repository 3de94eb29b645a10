from datetime import date

from sheaf.models.companies import MemberStatus
from sheaf.schemas.common import Page, Person, Schema
from sheaf.schemas.runs import RecordedRun, RunSummary


class WorkRecord(Page[RecordedRun]):
    member: Person
    can_follow: bool
    is_following: bool


class WeekSummary(Schema):
    week_start: date
    done_count: int = 0
    abandoned_count: int = 0


class RecordSummary(Schema):
    done_count: int
    abandoned_count: int
    median_duration_seconds: float | None
    weeks: list[WeekSummary]


class TeamMember(Person):
    status: MemberStatus
    superior: Person | None
    open_run_count: int
    current_run: RunSummary | None
