"""A member's own rule on one target, and what the target inherits."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.follow_rules import FollowRule, FollowTargetType
from sheaf.schemas.activity import Target
from sheaf.schemas.follow_rules import FollowState, InheritedRule, SavedFollowRule
from sheaf.services.access import can_open_folder
from sheaf.services.follows.targets import DEFAULT_TRIGGERS, get_available_triggers, get_target


async def find_rule(session: AsyncSession, member: Member, target_id: UUID) -> FollowRule | None:
    return await session.scalar(
        select(FollowRule).where(
            FollowRule.member_id == member.id, FollowRule.target_id == target_id
        )
    )


async def _add_inherited_rules(session: AsyncSession, member: Member, state: FollowState) -> None:
    target = state.target
    folder_id: Any = target.id
    if target.type == "document":
        folder_id = select(Document.folder_id).where(Document.id == target.id).scalar_subquery()
    rows = await session.execute(
        select(FollowRule, Folder.name)
        .select_from(FolderAncestor)
        .join(Folder, Folder.id == FolderAncestor.ancestor_id)
        .join(
            FollowRule, and_(FollowRule.target_id == Folder.id, FollowRule.member_id == member.id)
        )
        .where(
            FolderAncestor.folder_id == folder_id, Folder.id != target.id, can_open_folder(member)
        )
        .order_by(FolderAncestor.distance)
    )
    for rule, name in rows:
        if rule.muted:
            state.muted_folder = Target(type="folder", id=rule.target_id, title=name)
            return
        if rule.enabled:
            state.inherited.append(
                InheritedRule(folder_id=rule.target_id, folder_name=name, triggers=rule.triggers)
            )


async def get_follow_state(
    session: AsyncSession, member: Member, target_type: FollowTargetType, target_id: UUID
) -> FollowState:
    target = await get_target(session, member, target_type, target_id)
    rule = await find_rule(session, member, target_id)
    state = FollowState(
        target=target,
        rule=SavedFollowRule.model_validate(rule) if rule else None,
        available_triggers=get_available_triggers(member, target_type),
        default_triggers=DEFAULT_TRIGGERS[target_type],
        inherited=[],
        muted_folder=None,
    )
    if target_type in ("document", "folder"):
        await _add_inherited_rules(session, member, state)
    return state
