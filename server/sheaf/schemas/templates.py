from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from sheaf.schemas.common import Page, Person, RequestSchema, Schema, Title

MAX_STEP_COUNT = 100
MAX_GUIDANCE_LENGTH = 500

TemplateAction = Literal["start", "duplicate", "edit", "delete"]


class StepInput(RequestSchema):
    title: Title
    guidance: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_GUIDANCE_LENGTH)
    ] = ""
    needs_attachment: bool = False


StepInputs = Annotated[list[StepInput], Field(min_length=1, max_length=MAX_STEP_COUNT)]


class TemplateCreate(RequestSchema):
    id: UUID | None = None
    name: Title
    steps: StepInputs


class TemplateUpdate(RequestSchema):
    name: Title | None = None
    steps: StepInputs | None = None
    active: bool | None = None


class Step(Schema):
    order: int
    title: str
    guidance: str
    needs_attachment: bool


class TemplateDetail(Schema):
    id: UUID
    name: str
    steps: list[Step]
    active: bool
    author: Person
    updated_at: datetime
    allowed_actions: list[TemplateAction]


class TemplateList(Page[TemplateDetail]):
    can_create: bool
    has_team: bool
