"""Saving, listing and deleting a member's follow rules."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import InvalidInputError, NoAccessError
from sheaf.models.companies import Member
from sheaf.models.follow_rules import FollowRule, FollowTargetType
from sheaf.schemas.common import Timestamp
from sheaf.schemas.follow_rules import (
    FollowRequest,
    FollowRuleItem,
    FollowRuleList,
    FollowRuleUpsert,
    SavedFollowRule,
)
from sheaf.services.events.messages import publish_personal_change
from sheaf.services.events.recipients import AnySelect
from sheaf.services.follows.progress import load_target_progress
from sheaf.services.follows.state import find_rule
from sheaf.services.follows.targets import (
    DEFAULT_TRIGGERS,
    add_target_columns,
    build_target,
    get_available_triggers,
    get_target,
)
from sheaf.services.pagination import decode_cursor, encode_cursor

RULE_CURSOR = TypeAdapter(tuple[Timestamp, UUID])


def _select_visible_rules(member: Member) -> AnySelect:
    """A rule whose target is hidden or trashed is kept, and returns with the target."""
    statement = select(FollowRule).select_from(FollowRule).where(FollowRule.member_id == member.id)
    return add_target_columns(
        statement, member, FollowRule.target_type, FollowRule.target_id
    ).execution_options(populate_existing=True)


async def _describe_rules(
    session: AsyncSession, member: Member, rows: Sequence[Any]
) -> list[FollowRuleItem]:
    targets = [build_target(row[0].target_type, row[0].target_id, row) for row in rows]
    progress = await load_target_progress(session, member, targets)
    return [
        FollowRuleItem(
            **dict(SavedFollowRule.model_validate(row[0])),
            target=target,
            progress=progress[target.id],
        )
        for row, target in zip(rows, targets, strict=True)
    ]


async def _get_rule_row(session: AsyncSession, member: Member, rule_id: UUID) -> Any:
    statement = _select_visible_rules(member).where(FollowRule.id == rule_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NoAccessError
    return row


async def get_rule(session: AsyncSession, member: Member, rule_id: UUID) -> FollowRule:
    rule: FollowRule = (await _get_rule_row(session, member, rule_id))[0]
    return rule


async def describe_rule(session: AsyncSession, member: Member, rule_id: UUID) -> FollowRuleItem:
    row = await _get_rule_row(session, member, rule_id)
    return (await _describe_rules(session, member, [row]))[0]


async def list_rules(
    session: AsyncSession,
    member: Member,
    target_type: FollowTargetType | None,
    cursor: str | None,
    limit: int,
) -> FollowRuleList:
    visible_rules = _select_visible_rules(member)
    statement = visible_rules.order_by(FollowRule.created_at.desc(), FollowRule.id.desc())
    if target_type:
        statement = statement.where(FollowRule.target_type == target_type)
    if cursor:
        key = tuple_(FollowRule.created_at, FollowRule.id)
        statement = statement.where(key < decode_cursor(cursor, RULE_CURSOR))
    rows = (await session.execute(statement.limit(limit + 1))).all()
    items = await _describe_rules(session, member, rows[:limit])
    total_count = await session.scalar(visible_rules.with_only_columns(func.count()))
    next_cursor = encode_cursor(items[-1].created_at, items[-1].id) if len(rows) > limit else None
    return FollowRuleList(items=items, next_cursor=next_cursor, total_count=total_count or 0)


def _validate_rule(member: Member, body: FollowRuleUpsert) -> None:
    available_triggers = get_available_triggers(member, body.target_type)
    if unfit_triggers := sorted(set(body.triggers) - set(available_triggers)):
        raise InvalidInputError(
            "trigger_not_available",
            f"triggers {', '.join(unfit_triggers)} do not fit targetType {body.target_type}",
        )
    if body.muted and body.target_type not in ("document", "folder"):
        raise InvalidInputError("cannot_mute", "Only documents and folders can be muted.")
    if body.enabled and not body.muted and not body.triggers:
        raise InvalidInputError("no_triggers", "Choose at least one thing to hear about.")


async def save_rule(
    session: AsyncSession, member: Member, body: FollowRuleUpsert
) -> FollowRuleItem:
    await get_target(session, member, body.target_type, body.target_id)
    _validate_rule(member, body)
    values = body.model_dump(exclude_none=True) | {
        "triggers": list(dict.fromkeys(body.triggers)),
        # A mute has no off state: it ends when `muted` is cleared or the rule is deleted.
        "enabled": body.enabled or body.muted,
    }
    result = await session.execute(
        insert(FollowRule)
        .values(company_id=member.company_id, member_id=member.id, **values)
        .on_conflict_do_update(
            index_elements=[FollowRule.member_id, FollowRule.target_id], set_=values
        )
        .returning(FollowRule.id)
    )
    await publish_personal_change(session, "follow_rules", [member.id])
    return await describe_rule(session, member, result.scalar_one())


async def follow_target(
    session: AsyncSession, member: Member, body: FollowRequest
) -> FollowRuleItem:
    """One-tap follow. An existing rule is switched on and unmuted, and keeps its triggers."""
    rule = await find_rule(session, member, body.target_id)
    triggers = (rule.triggers if rule else []) or DEFAULT_TRIGGERS[body.target_type]
    return await save_rule(session, member, FollowRuleUpsert(**dict(body), triggers=triggers))


async def delete_rule(session: AsyncSession, member: Member, rule_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(FollowRule)
        .where(FollowRule.id == rule_id, FollowRule.member_id == member.id)
        .returning(FollowRule.id)
    )
    if deleted_id is None:
        raise NoAccessError
    await publish_personal_change(session, "follow_rules", [member.id])
