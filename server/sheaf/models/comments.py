from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.approvals import Decision
from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey

# Only a suggestion is accepted or dismissed. One that was applied by hand is "resolved".
Resolution = Literal["resolved", "accepted", "dismissed"]


class Comment(Base):
    """A thread is a comment without `parent_id` and its replies; replies do not nest."""

    __tablename__ = "comment"
    __table_args__ = (
        Index(None, "document_id", "created_at"),
        CheckConstraint("suggested_text IS NULL OR anchor_text IS NOT NULL", name="quoted"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    document_id: Mapped[DocumentId]
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comment.id", ondelete="CASCADE"), index=True
    )
    version_number: Mapped[int]
    author_id: Mapped[MemberId]
    body: Mapped[str]
    mentioned_member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Their names as `body` has them, in the same order. A member can be renamed since.
    mentioned_names: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    # The approval decision that the comment explains.
    decision: Mapped[Decision | None]

    # The fields of `sheaf.content.anchors.Anchor`.
    anchor_text: Mapped[str | None]
    anchor_prefix: Mapped[str] = mapped_column(default="")
    anchor_suffix: Mapped[str] = mapped_column(default="")
    is_anchor_repeated: Mapped[bool] = mapped_column(default=False)
    # The replacement for `anchor_text`; an empty string suggests deleting it.
    suggested_text: Mapped[str | None]

    resolution: Mapped[Resolution | None]
    resolved_by_id: Mapped[MemberId | None]
    accepted_version_number: Mapped[int | None]

    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
    # The row stays, without its text, so that its replies and the id of a resend still resolve.
    deleted_at: Mapped[datetime | None]
