from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sheaf.models.reminders import CancelTrigger, Recurrence, ReminderStatus, ReminderTargetType
from sheaf.schemas.activity import Destination, Progress, Target
from sheaf.schemas.common import Page, Person, RequestSchema, Schema, Timestamp

Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
CancelTriggers = Annotated[list[CancelTrigger], Field(max_length=20)]


class ReminderCreate(RequestSchema):
    target_type: ReminderTargetType
    target_id: UUID
    due_at: Timestamp
    note: Note | None = None
    recurrence: Recurrence | None = None
    cancel_triggers: CancelTriggers | None = None


class ReminderUpdate(RequestSchema):
    """Omitted fields stay as they are. A null `recurrence` ends the repetition."""

    due_at: Timestamp | None = None
    note: Note | None = None
    recurrence: Recurrence | None = None
    cancel_triggers: CancelTriggers | None = None


class ReminderSnooze(RequestSchema):
    until: Timestamp


class Occurrence(Schema):
    # Equal to the `identifier` of the notification that the server sends for this occurrence.
    identifier: str
    due_at: datetime


class ReminderItem(Schema):
    id: UUID
    target_type: ReminderTargetType
    target_id: UUID
    # The note, or a sentence about the target when the note is empty.
    title: str
    note: str
    target: Target
    destination: Destination
    progress: Progress | None
    due_at: datetime
    recurrence: Recurrence | None
    cancel_triggers: list[CancelTrigger]
    status: ReminderStatus
    waiting_since: datetime | None
    # The next occurrences, for the phone to schedule as local notifications.
    occurrences: list[Occurrence]


class ReminderList(Page[ReminderItem]):
    total_count: int


class WaitingApproval(Schema):
    id: UUID
    target: Target
    destination: Destination
    requester: Person
    requested_at: datetime


class WaitingList(Schema):
    approvals: list[WaitingApproval]
    reminders: list[ReminderItem]
