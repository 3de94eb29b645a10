from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from sheaf.content.diff import Operation
from sheaf.models.approvals import Decision
from sheaf.models.comments import Resolution
from sheaf.models.companies import MemberKind
from sheaf.schemas.common import Person, PositiveInteger, RequestSchema, Schema, build_user_error
from sheaf.schemas.documents import ChangeNote

CommentAction = Literal["reply", "edit", "delete", "resolve", "reopen", "accept", "dismiss"]
CommentText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]
RequiredCommentText = Annotated[CommentText, Field(min_length=1)]
AnchorContext = Annotated[str, Field(max_length=200)]
MentionedMemberIds = Annotated[list[UUID], Field(max_length=50)]


class CommentCreate(RequestSchema):
    # A client-generated id, which makes a resent request return the first result.
    id: UUID | None = None
    body: RequiredCommentText
    parent_id: UUID | None = None
    mentioned_member_ids: MentionedMemberIds = Field(default_factory=list)
    # The version that the author was reading; the current one by default.
    version_number: PositiveInteger | None = None
    anchor_text: RequiredCommentText | None = None
    # The text around the selection, which tells repeated phrases apart.
    anchor_prefix: AnchorContext = ""
    anchor_suffix: AnchorContext = ""
    suggested_text: CommentText | None = None

    @model_validator(mode="after")
    def validate_anchor(self) -> Self:
        if self.suggested_text is not None and self.anchor_text is None:
            raise ValueError("suggestedText requires anchorText")
        if self.suggested_text is not None and self.suggested_text == self.anchor_text:
            raise build_user_error("The suggestion is the same as the selected passage.")
        if self.parent_id is not None and self.anchor_text is not None:
            raise ValueError("anchorText is not allowed together with parentId")
        return self


class CommentUpdate(RequestSchema):
    body: RequiredCommentText


class ResolutionUpdate(RequestSchema):
    # Null reopens the thread.
    resolution: Literal["resolved", "dismissed"] | None


class SuggestionAccept(RequestSchema):
    # The change note of the new version; "Accepted a suggestion" by default.
    note: ChangeNote = ""


class SuggestionSegment(Schema):
    operation: Operation
    text: str


class CommentDetail(Schema):
    id: UUID
    document_id: UUID
    parent_id: UUID | None
    version_number: int
    author: Person
    body: str
    mentions: list[Person]
    decision: Decision | None
    anchor_text: str | None
    anchor_prefix: str
    anchor_suffix: str
    # The quoted passage is not in the current version.
    is_outdated: bool
    suggested_text: str | None
    suggestion_segments: list[SuggestionSegment]
    resolution: Resolution | None
    resolved_by: Person | None
    accepted_version_number: int | None
    created_at: datetime
    edited_at: datetime | None
    is_deleted: bool
    allowed_actions: list[CommentAction]


class DocumentMember(Person):
    kind: MemberKind
