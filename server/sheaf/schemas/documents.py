from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from sheaf.content.file_types import DocumentType
from sheaf.models.documents import DocumentApprovalStatus, DocumentKind
from sheaf.models.files import ProcessingStatus
from sheaf.models.grants import Action, Role
from sheaf.schemas.common import PathSegment, Person, PositiveInteger, RequestSchema, Schema, Title
from sheaf.schemas.files import FileSummary
from sheaf.schemas.previews import Preview
from sheaf.schemas.review_summary import ReviewSummary

ChangeNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]


class ContentRequest(RequestSchema):
    # A client-generated id, which makes a resent request return the first result.
    id: UUID | None = None
    note: ChangeNote = ""
    content_html: str | None = None
    file_ref: UUID | None = None

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.content_html is None) == (self.file_ref is None):
            raise ValueError("exactly one of contentHtml and fileRef must be given")
        return self


class DocumentCreate(ContentRequest):
    folder_id: UUID
    title: Title


class DocumentUpdate(RequestSchema):
    title: Title


class ReadMarkUpdate(RequestSchema):
    version_number: PositiveInteger


class DocumentDetail(Schema):
    id: UUID
    slug: str
    address: str
    title: str
    kind: DocumentKind
    document_type: DocumentType
    file_extension: str | None
    path: list[PathSegment]
    current_version: int
    last_viewed_version: int | None
    approval_status: DocumentApprovalStatus
    review: ReviewSummary
    is_following: bool
    role: Role
    allowed_actions: list[Action]
    grantable_roles: list[Role]
    created_by_id: UUID
    updated_by: Person
    updated_at: datetime
    content_html: str | None
    file: FileSummary | None
    # What `GET /files/{ref}/preview` returns, so that a file opens without waiting for that.
    preview: Preview | None
    processing_status: ProcessingStatus
