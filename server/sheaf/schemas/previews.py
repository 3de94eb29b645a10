from typing import Literal
from uuid import UUID

from pydantic import Field

from sheaf.content.file_limits import FailureReason
from sheaf.models.files import PreviewKind, ProcessingStatus
from sheaf.schemas.common import Schema

PreviewReason = FailureReason | Literal["processing"]


class PageSize(Schema):
    width: float
    height: float


class Preview(Schema):
    kind: PreviewKind
    processing_status: ProcessingStatus
    reason: PreviewReason | None = Field(description="Why the preview or the text is missing")
    message: str | None = Field(description="What to tell the member about `reason` or truncation")
    pages: list[PageSize]
    has_text: bool
    is_text_truncated: bool


class FileText(Schema):
    text: str
    page_offsets: list[int] = Field(description="Where each page starts, in UTF-16 code units")
    is_truncated: bool


class PageImage(Schema):
    number: int
    width: int
    jpeg_base64: str


class Rectangle(Schema):
    """Fractions of the page's width and height, from its top left corner."""

    x: float
    y: float
    width: float
    height: float


class PageMatch(Schema):
    page: int
    rectangles: list[Rectangle]


class TextMatch(Schema):
    """A range of the file's text, in UTF-16 code units."""

    start: int
    end: int
    page: int | None


class FileMatches(Schema):
    """Text that is on no page, such as speaker notes, matches in `textMatches` only."""

    page_matches: list[PageMatch]
    text_matches: list[TextMatch]
    is_truncated: bool


class FirstView(Schema):
    """Enough of a version's file to fill a screen. It is empty for rich text."""

    file_ref: UUID | None
    pages: list[PageImage]
    text_start: str | None = Field(description="The beginning of the file's text")
    is_text_complete: bool = Field(description="Whether `textStart` is all of it")
    matches: FileMatches | None = Field(description="The matches of `q` in a file with pages")
