from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from sheaf.content.file_types import DocumentType
from sheaf.models.shares import ShareEventType, ShareStatus
from sheaf.schemas.common import (
    Name,
    Page,
    Person,
    PositiveInteger,
    RequestSchema,
    Schema,
    Timestamp,
    normalize_line,
)

MAX_WATERMARK_LENGTH = 40
MAX_RECIPIENT_NAME_LENGTH = 80

ShareScope = Literal["mine", "company"]
OpenerLimit = Annotated[int, Field(ge=1, le=500)]


def normalize_optional_line(text: str) -> str:
    return normalize_line(text) if text.split() else ""


Watermark = Annotated[
    str, StringConstraints(max_length=MAX_WATERMARK_LENGTH), AfterValidator(normalize_optional_line)
]
RecipientName = Annotated[
    str,
    StringConstraints(max_length=MAX_RECIPIENT_NAME_LENGTH),
    AfterValidator(normalize_optional_line),
]


class ShareCreate(RequestSchema):
    document_id: UUID
    recipient_label: Name
    max_openers: OpenerLimit
    expires_at: Timestamp
    # Defaults to the start of `recipient_label`.
    watermark: Watermark | None = None
    require_confirm: bool = False
    allow_download: bool = False


class ShareUpdate(RequestSchema):
    max_openers: OpenerLimit | None = None
    expires_at: Timestamp | None = None


class SharedDocument(Schema):
    id: UUID
    title: str
    type: DocumentType
    file_extension: str | None
    current_version: int


class ShareSummary(Schema):
    id: UUID
    document: SharedDocument
    recipient_label: str
    status: ShareStatus
    # Live, and lacking an open or a required confirmation of the current version.
    is_waiting: bool
    max_openers: int
    opener_count: int
    read_count: int
    confirm_count: int
    confirmed_version: int | None
    refusal_count: int
    require_confirm: bool
    expires_at: datetime
    revoked_at: datetime | None
    created_at: datetime
    created_by: Person


class DocumentShareList(Page[ShareSummary]):
    document: SharedDocument
    can_share: bool


class OpenerEntry(Schema):
    id: UUID
    device_label: str
    recipient_name: str | None
    opened_at: datetime
    visit_count: int
    last_visit_at: datetime
    viewed_version: int
    furthest_page: int | None
    page_count: int | None
    read_version: int | None
    confirmed_version: int | None


class ShareEventEntry(Schema):
    id: int
    type: ShareEventType
    device_label: str
    recipient_name: str | None
    version_number: int | None
    at: datetime


class ShareDetail(ShareSummary):
    token: str
    url: str
    watermark: str
    allow_download: bool
    openers: list[OpenerEntry]
    # The newest events; `GET /shares/{id}/history` continues from `next_events_cursor`.
    events: list[ShareEventEntry]
    next_events_cursor: str | None


class SharePreview(Schema):
    url: str


class RecipientIntroduction(RequestSchema):
    name: RecipientName | None = None


class RecipientEventCreate(RecipientIntroduction):
    type: Literal["open", "read", "confirm"]
    version_number: PositiveInteger | None = None

    @model_validator(mode="after")
    def require_version_with_mark(self) -> Self:
        if self.type != "open" and self.version_number is None:
            raise ValueError("versionNumber is required when type is read or confirm")
        return self


class RecipientEventResult(Schema):
    current_version: int
    read_version: int | None
    confirmed_version: int | None


class ReadingProgress(RequestSchema):
    version_number: PositiveInteger
    page_number: PositiveInteger


class RecipientStatus(Schema):
    current_version: int
    is_processing: bool
