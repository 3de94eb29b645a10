from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from sheaf.models.approvals import ApprovalStatus, CancelReason, Decision
from sheaf.schemas.comments import CommentText, MentionedMemberIds
from sheaf.schemas.common import (
    Page,
    Person,
    PositiveInteger,
    RequestSchema,
    Schema,
    build_user_error,
)

MAX_APPROVER_COUNT = 20

ApprovalAction = Literal["decide", "remind", "cancel"]


class ApprovalCreate(RequestSchema):
    approver_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_APPROVER_COUNT)]
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] = ""
    # The version that the requester was reading. The request is refused if it is not current.
    version_number: PositiveInteger | None = None


class DecisionCreate(RequestSchema):
    decision: Decision
    comment: CommentText | None = None
    mentioned_member_ids: MentionedMemberIds = Field(default_factory=list)

    @model_validator(mode="after")
    def require_comment_for_changes(self) -> Self:
        if self.decision == "changes" and not self.comment:
            raise build_user_error("Add a comment that says what should change.")
        return self


class ApproverReminder(RequestSchema):
    member_id: UUID


class ApproverDetail(Person):
    decision: Decision | None
    decided_at: datetime | None
    comment_id: UUID | None
    reminded_at: datetime | None


class ApprovalDetail(Schema):
    id: UUID
    document_id: UUID
    version_number: int
    status: ApprovalStatus
    cancel_reason: CancelReason | None
    requester: Person
    note: str
    approvers: list[ApproverDetail]
    created_at: datetime
    closed_at: datetime | None
    allowed_actions: list[ApprovalAction]


class ApprovalList(Page[ApprovalDetail]):
    """The requests of one document, newest first."""

    # The highest version of the document that the viewer has decided on.
    last_decided_version: int | None = None
