from datetime import datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

RunStatus = Literal["in_progress", "done", "abandoned"]


class StepDefinition(TypedDict):
    order: int
    title: str
    guidance: str
    needs_attachment: bool


class Template(Base):
    __tablename__ = "template"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    author_id: Mapped[MemberId]
    name: Mapped[str]
    steps: Mapped[list[StepDefinition]] = mapped_column(JSONB)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]
    # A deleted template keeps its row, so that the runs that refer to it stay unchanged.
    deleted_at: Mapped[datetime | None]


class Run(Base):
    __tablename__ = "run"
    __table_args__ = (
        Index(None, "member_id", "started_at", "id"),
        Index(None, "member_id", "done_at"),
        Index(None, "member_id", "updated_at", postgresql_where=text("status = 'in_progress'")),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId]
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey("template.id"))
    # `name` and `steps` are copied from the template when the run starts.
    name: Mapped[str]
    steps: Mapped[list[StepDefinition]] = mapped_column(JSONB, default=list)
    step_count: Mapped[int]
    completed_step_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[RunStatus] = mapped_column(default="in_progress")
    started_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]
    # When the last step was logged or the run was abandoned.
    done_at: Mapped[datetime | None]
    abandon_reason: Mapped[str | None]


class StepLog(Base):
    """Append-only: a trigger refuses every UPDATE and DELETE."""

    __tablename__ = "step_log"
    __table_args__ = (UniqueConstraint("run_id", "order"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    run_id: Mapped[UUID] = mapped_column(ForeignKey("run.id"))
    order: Mapped[int]
    note: Mapped[str]
    file_ref: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    at: Mapped[CreatedAt]
