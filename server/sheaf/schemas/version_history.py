from datetime import datetime
from uuid import UUID

from sheaf.content.file_types import DocumentType
from sheaf.models.approvals import ApprovalStatus
from sheaf.schemas.common import Person, PositiveInteger, RequestSchema, Schema
from sheaf.schemas.documents import ChangeNote
from sheaf.schemas.files import FileSummary
from sheaf.schemas.previews import Preview


class VersionSummary(Schema):
    id: UUID
    number: int
    author: Person
    note: str
    created_at: datetime
    size_bytes: int
    added_word_count: int
    removed_word_count: int
    document_type: DocumentType
    file_extension: str | None
    file: FileSummary | None
    # "approved" if any request on this version was, otherwise the status of its latest request.
    approval_status: ApprovalStatus | None


class VersionDetail(VersionSummary):
    content_html: str | None
    preview: Preview | None


class VersionRestore(RequestSchema):
    id: UUID | None = None
    base_version: PositiveInteger
    note: ChangeNote = ""


class SaveImpact(Schema):
    """What saving another version would affect."""

    current_version: int
    outside_link_count: int
    cancels_approval: bool
