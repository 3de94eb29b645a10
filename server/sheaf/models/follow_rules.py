from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import Enum, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId, PrimaryKey

FollowTargetType = Literal["document", "folder", "member", "search"]
Trigger = Literal[
    "new_version", "comment", "approval_result", "share_opened", "step_done", "search_match"
]
DeliveryMode = Literal["immediate", "digest", "home_only"]

# Ordered by urgency, so SQL takes the more urgent of two modes with least().
delivery_mode_type = Enum(*get_args(DeliveryMode), name="delivery_mode")


class FollowRule(Base):
    __tablename__ = "follow_rule"
    __table_args__ = (
        UniqueConstraint("member_id", "target_id"),
        Index(None, "member_id", "created_at", "id"),
        Index("follow_rule_mute_index", "target_id", "member_id", postgresql_where=text("muted")),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    member_id: Mapped[MemberId]
    target_type: Mapped[FollowTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    triggers: Mapped[list[Trigger]] = mapped_column(ARRAY(Text))
    enabled: Mapped[bool] = mapped_column(default=True)
    # A muted rule never fires, and silences the rules on the folders above its target.
    muted: Mapped[bool] = mapped_column(default=False)
    delivery_mode: Mapped[DeliveryMode] = mapped_column(delivery_mode_type, default="immediate")
    created_at: Mapped[CreatedAt]
