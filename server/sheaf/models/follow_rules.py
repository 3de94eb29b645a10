from typing import Literal
from uuid import UUID

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

FollowTargetType = Literal["document", "folder", "member", "search"]
Trigger = Literal[
    "new_version", "comment", "approval_result", "share_opened", "step_done", "search_match"
]
DeliveryMode = Literal["immediate", "digest", "home_only"]


class FollowRule(Base):
    __tablename__ = "follow_rule"
    __table_args__ = (UniqueConstraint("member_id", "target_id"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId]
    target_type: Mapped[FollowTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    triggers: Mapped[list[Trigger]] = mapped_column(ARRAY(Text))
    enabled: Mapped[bool] = mapped_column(default=True)
    muted: Mapped[bool] = mapped_column(default=False)
    delivery_mode: Mapped[DeliveryMode] = mapped_column(default="immediate")
    created_at: Mapped[CreatedAt]
