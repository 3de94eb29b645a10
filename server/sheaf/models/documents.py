from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.content.file_types import DocumentType
from sheaf.models.base import (
    Base,
    CompanyId,
    CreatedAt,
    DocumentId,
    FolderId,
    MemberId,
    PrimaryKey,
)
from sheaf.models.folders import SORT_KEY_SQL

DocumentKind = Literal["richtext", "file"]
DocumentApprovalStatus = Literal["none", "pending", "approved", "changes_requested"]


class Document(Base):
    __tablename__ = "document"
    __table_args__ = (
        Index(None, "folder_id", "sort_key", "id"),
        Index(None, "folder_id", "updated_at", "id"),
        Index(None, "company_id", "updated_at"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # A compact key for the search index.
    search_key: Mapped[int] = mapped_column(Identity(), unique=True)
    company_id: Mapped[CompanyId]
    folder_id: Mapped[FolderId]
    slug: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    sort_key: Mapped[str] = mapped_column(
        Computed(SORT_KEY_SQL.format(column="title"), persisted=True)
    )
    # Both describe the current version. Rich text and a name without an extension have null.
    type: Mapped[DocumentType]
    file_extension: Mapped[str | None]
    current_version: Mapped[int]
    approval_status: Mapped[DocumentApprovalStatus] = mapped_column(default="none")
    created_by_id: Mapped[MemberId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    # The author and time of the current version.
    updated_by_id: Mapped[MemberId]
    updated_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
    deleted_by_id: Mapped[MemberId | None]
    # The indexed comments can name a partner other than the creator. The indexer writes it.
    has_indexed_partner_name: Mapped[bool] = mapped_column(default=False, server_default="false")

    @property
    def kind(self) -> DocumentKind:
        return "richtext" if self.type == "richtext" else "file"


class Version(Base):
    """Immutable. The extracted text of a file version is on its `StoredFile`."""

    __tablename__ = "version"
    __table_args__ = (UniqueConstraint("document_id", "number"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    document_id: Mapped[DocumentId]
    number: Mapped[int]
    author_id: Mapped[MemberId]
    note: Mapped[str]
    content_html: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    content_text: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    file_ref: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    size_bytes: Mapped[int]
    added_word_count: Mapped[int] = mapped_column(default=0)
    removed_word_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]


class ReadMark(Base):
    __tablename__ = "read_mark"
    __table_args__ = (Index(None, "member_id", "viewed_at"),)

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    last_viewed_version: Mapped[int]
    viewed_at: Mapped[CreatedAt]
