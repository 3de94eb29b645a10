from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, FolderId, MemberId

# Each comment names the columns and `payload` keys that the type fills.
EventType = Literal[
    "new_version",  # document_id; version_number, added_word_count, removed_word_count
    "comment",  # document_id, comment_id; mentioned_member_ids. Direct: mentioned, replied to
    "approval_requested",  # document_id, approval_id; is_reminder. Direct: approvers
    "approval_result",  # document_id, approval_id; status, decision. Direct: requester
    "approval_cancelled",  # document_id, approval_id; reason. Direct: requester
    "access_granted",  # document_id or folder_id; role. Direct: grantee
    "access_requested",  # document_id. Direct: nearest manager
    "share_opened",  # document_id, share_id; device_label, version_number
    "share_confirmed",  # document_id, share_id; device_label, version_number. Direct: creator
    "share_refused",  # document_id, share_id; device_label. Direct: creator
    "share_expiring",  # document_id, share_id. Direct: creator
    "step_done",  # run_id; order, step_title, is_run_done. Direct: superior
    "search_match",  # document_id, saved_search_id
    "reminder_due",  # reminder_id and its target's columns; due_at. Direct: its member
]

# Without an index on these, purging one row would scan every event.
CASCADING_COLUMNS = (
    "folder_id",
    "comment_id",
    "approval_id",
    "share_id",
    "saved_search_id",
    "reminder_id",
)


class Event(Base):
    __tablename__ = "event"
    __table_args__ = (
        Index(None, "company_id", "id"),
        Index(None, "document_id", "id"),
        Index(None, "actor_id", "id", postgresql_where=text("run_id IS NOT NULL")),
        *(
            Index(None, column, postgresql_where=text(f"{column} IS NOT NULL"))
            for column in CASCADING_COLUMNS
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[CompanyId]
    type: Mapped[EventType]
    # Null when the actor is an external recipient or the server itself.
    actor_id: Mapped[MemberId | None]
    document_id: Mapped[DocumentId | None]
    folder_id: Mapped[FolderId | None]
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comment.id", ondelete="CASCADE"))
    approval_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("approval_request.id", ondelete="CASCADE")
    )
    share_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("external_share.id", ondelete="CASCADE")
    )
    run_id: Mapped[UUID | None] = mapped_column(ForeignKey("run.id"))
    saved_search_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("saved_search.id", ondelete="CASCADE")
    )
    reminder_id: Mapped[UUID | None] = mapped_column(ForeignKey("reminder.id", ondelete="CASCADE"))
    payload: Mapped[dict[str, Any]] = mapped_column(default=dict)
    at: Mapped[CreatedAt]
