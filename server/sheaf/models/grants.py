from typing import Literal

from sqlalchemy import CheckConstraint, Enum, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import (
    Base,
    CompanyId,
    CreatedAt,
    DocumentId,
    FolderId,
    MemberId,
    PrimaryKey,
)

Role = Literal["view", "edit", "manage"]
ROLES: tuple[Role, ...] = ("view", "edit", "manage")

Action = Literal[
    "comment",
    "create_document",
    "create_folder",
    "delete",
    "edit",
    "follow",
    "grant",
    "link",
    "move",
    "rename",
    "request_approval",
    "share_externally",
    "share_with_partners",
    "upload",
]

# A PostgreSQL enum is ordered, so SQL can compare roles and take the highest with max().
role_type = Enum(*ROLES, name="role")


def get_role_rank(role: Role | None) -> int:
    return 0 if role is None else ROLES.index(role) + 1


def has_role(role: Role | None, minimum_role: Role) -> bool:
    return get_role_rank(role) >= get_role_rank(minimum_role)


class Grant(Base):
    __tablename__ = "access_grant"
    __table_args__ = (
        UniqueConstraint("member_id", "folder_id"),
        UniqueConstraint("member_id", "document_id"),
        CheckConstraint("num_nonnulls(folder_id, document_id) = 1", name="one_target"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    folder_id: Mapped[FolderId | None] = mapped_column(index=True)
    document_id: Mapped[DocumentId | None] = mapped_column(index=True)
    member_id: Mapped[MemberId]
    role: Mapped[Role] = mapped_column(role_type)
    # Null only on the Owner's manage grant on the root folder, which starts every chain.
    granted_by_id: Mapped[MemberId | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
