from typing import Literal

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

ProcessingStatus = Literal["pending", "done", "failed"]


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

    processing_status: Mapped[ProcessingStatus] = mapped_column(default="pending")
    failure_reason: Mapped[str | None]
    text: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    # The offset in `text` at which each page starts; empty for a file without pages.
    page_offsets: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # The 1-based numbers of the pages whose text came from OCR.
    ocr_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
