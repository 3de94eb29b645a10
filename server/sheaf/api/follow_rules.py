from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.models.follow_rules import FollowTargetType
from sheaf.schemas.activity import TimelineEntry
from sheaf.schemas.common import Page
from sheaf.schemas.follow_rules import (
    FollowRequest,
    FollowRuleItem,
    FollowRuleList,
    FollowRuleUpsert,
    FollowState,
)
from sheaf.services.activity import timeline
from sheaf.services.follows import rules, state

router = APIRouter(prefix="/follow-rules", tags=["follow rules"])


@router.get("")
async def list_follow_rules(
    session: Session,
    member: CurrentMember,
    paging: Paging,
    target_type: Annotated[FollowTargetType | None, Query(alias="targetType")] = None,
) -> FollowRuleList:
    return await rules.list_rules(session, member, target_type, paging.cursor, paging.limit)


@router.put("")
async def save_follow_rule(
    body: FollowRuleUpsert, session: Session, member: CurrentMember
) -> FollowRuleItem:
    return await rules.save_rule(session, member, body)


@router.post("")
async def follow_target(
    body: FollowRequest, session: Session, member: CurrentMember
) -> FollowRuleItem:
    return await rules.follow_target(session, member, body)


@router.get("/state")
async def get_follow_state(
    target_type: Annotated[FollowTargetType, Query(alias="targetType")],
    target_id: Annotated[UUID, Query(alias="targetId")],
    session: Session,
    member: CurrentMember,
) -> FollowState:
    return await state.get_follow_state(session, member, target_type, target_id)


@router.get("/{rule_id}")
async def get_follow_rule(rule_id: UUID, session: Session, member: CurrentMember) -> FollowRuleItem:
    return await rules.describe_rule(session, member, rule_id)


@router.get("/{rule_id}/timeline")
async def get_timeline(
    rule_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> Page[TimelineEntry]:
    rule = await rules.get_rule(session, member, rule_id)
    return await timeline.get_timeline(session, member, rule, paging.cursor, paging.limit)


@router.delete("/{rule_id}", status_code=204)
async def delete_follow_rule(rule_id: UUID, session: Session, member: CurrentMember) -> None:
    await rules.delete_rule(session, member, rule_id)
