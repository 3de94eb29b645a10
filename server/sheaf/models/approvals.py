from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey

ApprovalStatus = Literal["pending", "approved", "changes_requested", "cancelled"]
Decision = Literal["approve", "changes"]
CancelReason = Literal["withdrawn", "new_version", "approver_lost_access", "trashed"]


class ApprovalRequest(Base):
    __tablename__ = "approval_request"
    __table_args__ = (
        Index(
            "approval_request_one_pending_index",
            "document_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    document_id: Mapped[DocumentId] = mapped_column(index=True)
    version_number: Mapped[int]
    requester_id: Mapped[MemberId]
    status: Mapped[ApprovalStatus] = mapped_column(default="pending")
    note: Mapped[str] = mapped_column(default="")
    cancel_reason: Mapped[CancelReason | None]
    created_at: Mapped[CreatedAt]
    closed_at: Mapped[datetime | None]


class Approver(Base):
    """One member asked in an approval request, with their decision once it is made."""

    __tablename__ = "approver"
    __table_args__ = (
        Index("approver_undecided_index", "member_id", postgresql_where=text("decision IS NULL")),
    )

    approval_id: Mapped[UUID] = mapped_column(
        ForeignKey("approval_request.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    company_id: Mapped[CompanyId]
    decision: Mapped[Decision | None]
    decided_at: Mapped[datetime | None]
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comment.id", ondelete="SET NULL"), index=True
    )
    reminded_at: Mapped[datetime | None]
