from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId


class DocLink(Base):
    __tablename__ = "doc_link"

    from_document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    to_document_id: Mapped[DocumentId] = mapped_column(primary_key=True, index=True)
    company_id: Mapped[CompanyId]
    created_by_id: Mapped[MemberId]
    created_at: Mapped[CreatedAt]
