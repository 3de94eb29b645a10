from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey

ReminderTargetType = Literal["document", "share", "approval", "run"]
Recurrence = Literal["daily", "weekly", "monthly", "quarterly", "yearly"]
CancelTrigger = Literal[
    "share_opened", "share_confirmed", "approval_result", "new_version", "run_done"
]
# A one-time reminder is `fired` between its due time and Done; a repeating one stays `scheduled`.
ReminderStatus = Literal["scheduled", "fired", "done", "cancelled"]


class Reminder(Base):
    __tablename__ = "reminder"
    __table_args__ = (
        Index(None, "member_id", "due_at", "id"),
        Index(None, "due_at", postgresql_where=text("status = 'scheduled'")),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId]
    target_type: Mapped[ReminderTargetType]
    target_id: Mapped[UUID]
    # The target, and for a share or an approval its document as well.
    document_id: Mapped[DocumentId | None] = mapped_column(index=True)
    share_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("external_share.id", ondelete="CASCADE"), index=True
    )
    approval_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("approval_request.id", ondelete="CASCADE"), index=True
    )
    run_id: Mapped[UUID | None] = mapped_column(ForeignKey("run.id"), index=True)

    note: Mapped[str]
    cancel_triggers: Mapped[list[CancelTrigger]] = mapped_column(ARRAY(Text))
    recurrence: Mapped[Recurrence | None]
    # The wall-clock time of the first occurrence. Each later one is computed from it, so a short
    # month or a snooze does not shift the series.
    series_start: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    due_at: Mapped[datetime]
    status: Mapped[ReminderStatus] = mapped_column(default="scheduled")
    # The due time of the occurrence that has fired and awaits Done or a snooze.
    waiting_since: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
