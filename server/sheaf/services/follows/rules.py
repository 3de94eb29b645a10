"""Saving, listing and deleting a member's follow rules."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import InvalidInputError, NoAccessError
from sheaf.models.companies import Member
from sheaf.models.follow_rules import FollowRule, FollowTargetType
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
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.pagination import BOUND_TIME_CURSOR, encode_cursor, get_time_cursor_parameters
from sheaf.services.sql_expressions import PLANNER_SETTINGS_STATEMENT, inline_integer, is_any_of

# Each counted rule needs an access check, so the count is bounded. The app shows "99+".
MAX_RULE_COUNT = 100
NEWEST_FIRST = (FollowRule.created_at.desc(), FollowRule.id.desc())

# A rule whose target is hidden or trashed is kept, and returns with the target.
VISIBLE_RULES = add_target_columns(
    select(FollowRule).select_from(FollowRule).where(FollowRule.member_id == BOUND_MEMBER.id),
    BOUND_MEMBER,
    FollowRule.target_type,
    FollowRule.target_id,
).execution_options(populate_existing=True)
RULE_STATEMENT = VISIBLE_RULES.where(FollowRule.id == bindparam("rule_id"))


def _select_newest_ids(row_count: int) -> AnySelect:
    """The access check is a scalar subquery, so that it runs only on the rules that are read."""
    rule = aliased(FollowRule, name="checked_rule")
    is_visible = (
        add_target_columns(
            select(rule.id).select_from(rule).where(rule.id == FollowRule.id),
            BOUND_MEMBER,
            rule.target_type,
            rule.target_id,
        )
        .with_only_columns(true())
        .correlate(FollowRule)
        .scalar_subquery()
    )
    return (
        select(FollowRule.id)
        .where(FollowRule.member_id == BOUND_MEMBER.id, is_visible)
        .order_by(*NEWEST_FIRST)
        .limit(inline_integer(row_count))
        .correlate(None)
    )


COUNT_STATEMENT = select(func.count()).select_from(_select_newest_ids(MAX_RULE_COUNT).subquery())


@lru_cache
def _select_page(target_type: FollowTargetType | None, has_cursor: bool, limit: int) -> AnySelect:
    page_ids = _select_newest_ids(limit + 1)
    if target_type:
        page_ids = page_ids.where(FollowRule.target_type == target_type)
    if has_cursor:
        page_ids = page_ids.where(tuple_(FollowRule.created_at, FollowRule.id) < BOUND_TIME_CURSOR)
    return VISIBLE_RULES.where(is_any_of(FollowRule.id, page_ids)).order_by(*NEWEST_FIRST)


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
    parameters = get_member_parameters(member) | {"rule_id": rule_id}
    row = (await session.execute(RULE_STATEMENT, parameters)).one_or_none()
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
    await session.execute(PLANNER_SETTINGS_STATEMENT)
    parameters = get_member_parameters(member) | get_time_cursor_parameters(cursor)
    rows = (await session.execute(_select_page(target_type, bool(cursor), limit), parameters)).all()
    items = await _describe_rules(session, member, rows[:limit])
    total_count = await session.scalar(COUNT_STATEMENT, parameters)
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
