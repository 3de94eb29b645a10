from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey


class Comment(Base):
    __tablename__ = "comment"
    __table_args__ = (Index(None, "document_id", "created_at"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    document_id: Mapped[DocumentId]
    version_number: Mapped[int]
    author_id: Mapped[MemberId]
    body: Mapped[str]
    anchor_text: Mapped[str | None]
    suggested_text: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
