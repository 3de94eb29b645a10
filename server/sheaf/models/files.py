from typing import Literal

from sqlalchemy import Float, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.content.file_limits import FailureReason
from sheaf.content.file_types import get_extension
from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

ProcessingStatus = Literal["pending", "done", "failed"]
PreviewKind = Literal["pages", "text", "video", "none"]


class StoredFile(Base):
    """An upload. Its id is the `ref` of the API and its key in `FileStorage`."""

    __tablename__ = "stored_file"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    uploader_id: Mapped[MemberId]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[CreatedAt]
    # Stored by the import command, so its arrival notifies nobody.
    is_imported: Mapped[bool] = mapped_column(default=False)

    processing_status: Mapped[ProcessingStatus] = mapped_column(default="pending")
    # Also set when processing is done, if it produced only the text or only the preview.
    failure_reason: Mapped[FailureReason | None]
    text: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    has_text: Mapped[bool] = mapped_column(default=False)
    is_text_truncated: Mapped[bool] = mapped_column(default=False)
    # The offset in `text` at which each page starts; empty for a file without pages.
    page_offsets: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # The 1-based numbers of the pages whose text came from OCR.
    ocr_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    preview_kind: Mapped[PreviewKind] = mapped_column(default="none")
    # The [width, height] of each page, as displayed.
    page_sizes: Mapped[list[list[float]]] = mapped_column(ARRAY(Float, dimensions=2), default=list)

    @property
    def extension(self) -> str | None:
        return get_extension(self.name) or None
