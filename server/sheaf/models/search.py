from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey


class SavedSearch(Base):
    __tablename__ = "saved_search"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    member_id: Mapped[MemberId] = mapped_column(index=True)
    query: Mapped[str]
    filters: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt]


class SearchMatch(Base):
    """A document that matched a saved search when the document or the search last changed."""

    __tablename__ = "search_match"
    __table_args__ = (
        Index(None, "document_key"),
        Index(None, "saved_search_id", postgresql_where=text("is_new")),
    )

    saved_search_id: Mapped[UUID] = mapped_column(
        ForeignKey("saved_search.id", ondelete="CASCADE"), primary_key=True
    )
    document_key: Mapped[int] = mapped_column(
        ForeignKey("document.search_key", ondelete="CASCADE"), primary_key=True
    )
    # True from when the document starts to match until the member opens the search.
    is_new: Mapped[bool]
