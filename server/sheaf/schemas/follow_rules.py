from datetime import datetime
from uuid import UUID

from pydantic import Field

from sheaf.models.follow_rules import DeliveryMode, FollowTargetType, Trigger
from sheaf.schemas.activity import Progress, Target
from sheaf.schemas.common import Page, RequestSchema, Schema


class FollowRequest(RequestSchema):
    target_type: FollowTargetType
    target_id: UUID


class FollowRuleUpsert(FollowRequest):
    triggers: list[Trigger] = Field(max_length=20)
    enabled: bool = True
    muted: bool = False
    # When omitted, an existing rule keeps its mode and a new one is `immediate`.
    delivery_mode: DeliveryMode | None = None


class SavedFollowRule(Schema):
    id: UUID
    target_type: FollowTargetType
    target_id: UUID
    triggers: list[Trigger]
    enabled: bool
    muted: bool
    delivery_mode: DeliveryMode
    created_at: datetime


class FollowRuleItem(SavedFollowRule):
    target: Target
    # The most important line comes first.
    progress: list[Progress]


class FollowRuleList(Page[FollowRuleItem]):
    # Of every target type, whatever the filter. Counting stops at 100.
    total_count: int


class InheritedRule(Schema):
    folder_id: UUID
    folder_name: str
    triggers: list[Trigger]


class FollowState(Schema):
    """What the follow sheet shows for one target."""

    target: Target
    rule: SavedFollowRule | None
    available_triggers: list[Trigger]
    default_triggers: list[Trigger]
    # The rules on folders above that reach the target unless it is muted itself, nearest first.
    inherited: list[InheritedRule]
    # The nearest muted folder above the target.
    muted_folder: Target | None
