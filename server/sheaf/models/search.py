from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey


class SavedSearch(Base):
    __tablename__ = "saved_search"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    query: Mapped[str]
    filters: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt]
