from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from sheaf.models.work import RunStatus
from sheaf.schemas.common import Person, PositiveInteger, RequestSchema, Schema
from sheaf.schemas.files import FileSummary
from sheaf.schemas.templates import Step

Note = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
RunAction = Literal["complete_step", "abandon"]


class RunCreate(RequestSchema):
    id: UUID | None = None
    template_id: UUID


class RunAbandonment(RequestSchema):
    reason: Note


class StepLogCreate(RequestSchema):
    id: UUID | None = None
    order: PositiveInteger
    note: Note
    file_ref: UUID | None = None


class StepLogEntry(Schema):
    id: UUID
    order: int
    title: str
    note: str
    file: FileSummary | None
    at: datetime


class RunSummary(Schema):
    id: UUID
    template_id: UUID | None
    name: str
    status: RunStatus
    step_count: int
    completed_step_count: int
    started_at: datetime
    updated_at: datetime
    done_at: datetime | None
    abandon_reason: str | None


class RecordedRun(RunSummary):
    step_logs: list[StepLogEntry]


class RunDetail(RecordedRun):
    steps: list[Step]
    member: Person
    superior: Person | None
    allowed_actions: list[RunAction]
