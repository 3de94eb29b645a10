from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

RunStatus = Literal["in_progress", "done", "abandoned"]


class Run(Base):
    __tablename__ = "run"
    __table_args__ = (Index(None, "member_id", "started_at", "id"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId]
    name: Mapped[str]
    step_count: Mapped[int]
    completed_step_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[RunStatus] = mapped_column(default="in_progress")
    started_at: Mapped[CreatedAt]
    done_at: Mapped[datetime | None]


class StepLog(Base):
    __tablename__ = "step_log"
    __table_args__ = (UniqueConstraint("run_id", "order"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    run_id: Mapped[UUID] = mapped_column(ForeignKey("run.id"))
    order: Mapped[int]
    note: Mapped[str]
    file_ref: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    at: Mapped[CreatedAt]
