from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sheaf.models.base import Base, CompanyId, CreatedAt, FolderId, MemberId, PrimaryKey

MemberKind = Literal["staff", "partner"]
MemberStatus = Literal["invited", "active", "removed"]


class Company(Base):
    __tablename__ = "company"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    # Deferred, because the Owner and the root folder refer back to the company.
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("member.id", use_alter=True, deferrable=True, initially="DEFERRED")
    )
    root_folder_id: Mapped[UUID] = mapped_column(
        ForeignKey("folder.id", use_alter=True, deferrable=True, initially="DEFERRED")
    )
    created_at: Mapped[CreatedAt]


class Member(Base):
    __tablename__ = "member"
    __table_args__ = (
        Index(
            None, "company_id", "email", unique=True, postgresql_where=text("status <> 'removed'")
        ),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id", ondelete="SET NULL"), index=True
    )
    display_name: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    kind: Mapped[MemberKind]
    status: Mapped[MemberStatus]
    superior_id: Mapped[MemberId | None] = mapped_column(index=True)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship(foreign_keys="Member.company_id", lazy="raise")

    @property
    def is_staff(self) -> bool:
        return self.kind == "staff"

    @property
    def is_owner(self) -> bool:
        return self.company.owner_id == self.id


class Invite(Base):
    """The pending invitation of a member whose status is `invited`."""

    __tablename__ = "invite"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId] = mapped_column(unique=True)
    invited_by_id: Mapped[MemberId]
    # The shared folder that a partner is invited to; null for staff.
    folder_id: Mapped[FolderId | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
