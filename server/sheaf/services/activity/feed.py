"""The Home feed and its read state."""

from collections.abc import Awaitable, Callable
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, true, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import InvalidInputError, NoAccessError
from sheaf.models.activity import ActivityItem, ActivityType
from sheaf.models.approvals import ApprovalRequest
from sheaf.models.companies import Member
from sheaf.schemas.activity import ActivityFilter, Feed, FeedItemUpdate, ViewedTarget
from sheaf.services.access import get_document_access, get_folder_access
from sheaf.services.activity.items import load_items
from sheaf.services.activity.statements import IS_READABLE, select_item_rows
from sheaf.services.events.messages import (
    SnoozeEndedMessage,
    publish_message,
    publish_personal_change,
)
from sheaf.services.events.read_state import IS_UNREAD, mark_items_read
from sheaf.services.events.recipients import AnySelect
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.pagination import BOUND_TIME_CURSOR, encode_cursor, get_time_cursor_parameters
from sheaf.services.shares.tracking import get_tracked_share
from sheaf.services.sql_expressions import PLANNER_SETTINGS_STATEMENT, inline_integer, is_any_of
from sheaf.services.work.run_details import load_readable_run

# Each counted item needs an access check, so the count is bounded. Badges show "99+".
MAX_UNREAD_COUNT = 100
WAKE_BATCH_SIZE = 500
NEWEST_FIRST = (ActivityItem.at.desc(), ActivityItem.id.desc())
IS_AWAKE = ActivityItem.snoozed_until.is_(None)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(
    select(ActivityItem.id)
    .where(IS_READABLE, IS_UNREAD, IS_AWAKE)
    .order_by(*NEWEST_FIRST)
    .limit(inline_integer(MAX_UNREAD_COUNT))
    .subquery()
)

TYPES_BY_FILTER: dict[ActivityFilter, tuple[ActivityType, ...]] = {
    "documents": (
        "new_version",
        "comment",
        "mention",
        "reply",
        "approval_requested",
        "approval_result",
        "approval_cancelled",
        "access_granted",
        "access_requested",
        "search_match",
    ),
    "shares": ("share_opened", "share_confirmed", "share_refused", "share_expiring"),
    "team": ("step_done",),
    "mentions": ("mention", "reply"),
}
# Mentions and replies ask for an answer, so they stay unread until the member opens each.
TYPES_CLEARED_BY_VIEWING = (
    *TYPES_BY_FILTER["shares"],
    "step_done",
    "comment",
    "access_granted",
    "approval_result",
    "approval_cancelled",
)
# Each raises `NoAccessError` for a target that the member cannot open.
TARGET_LOADERS: dict[str, Callable[[AsyncSession, Member, UUID], Awaitable[object]]] = {
    "document": get_document_access,
    "folder": get_folder_access,
    "share": get_tracked_share,
    "run": load_readable_run,
}


def _build_filter_condition(activity_filter: ActivityFilter) -> ColumnElement[bool]:
    if activity_filter == "snoozed":
        return ~IS_AWAKE
    if activity_filter == "unread":
        return and_(IS_AWAKE, IS_UNREAD)
    types = TYPES_BY_FILTER.get(activity_filter)
    return and_(IS_AWAKE, ActivityItem.type.in_(types) if types else true())


async def count_unread_items(session: AsyncSession, member: Member) -> int:
    """Counting stops at `MAX_UNREAD_COUNT`. `member.company` must be loaded."""
    result = await session.execute(UNREAD_COUNT_STATEMENT, get_member_parameters(member))
    return result.scalar_one()


@lru_cache
def _select_page(activity_filter: ActivityFilter, has_cursor: bool, limit: int) -> AnySelect:
    page_ids = (
        select(ActivityItem.id)
        .where(IS_READABLE, _build_filter_condition(activity_filter))
        .order_by(*NEWEST_FIRST)
        .limit(inline_integer(limit + 1))
        .correlate(None)
    )
    if has_cursor:
        page_ids = page_ids.where(tuple_(ActivityItem.at, ActivityItem.id) < BOUND_TIME_CURSOR)
    # With IN, the planner joins every item to its details before it applies the page.
    is_on_page = is_any_of(ActivityItem.id, page_ids)
    return select_item_rows(BOUND_MEMBER).where(is_on_page).order_by(*NEWEST_FIRST)


async def get_feed(
    session: AsyncSession,
    member: Member,
    activity_filter: ActivityFilter,
    cursor: str | None,
    limit: int,
) -> Feed:
    await session.execute(PLANNER_SETTINGS_STATEMENT)
    statement = _select_page(activity_filter, bool(cursor), limit)
    parameters = get_member_parameters(member) | get_time_cursor_parameters(cursor)
    items = [loaded.item for loaded in await load_items(session, statement, parameters)]
    last_item = items[limit - 1] if len(items) > limit else None
    return Feed(
        items=items[:limit],
        next_cursor=encode_cursor(last_item.at, last_item.id) if last_item else None,
        unread_count=await count_unread_items(session, member),
    )


def _mark_unread(item: ActivityItem) -> None:
    item.read_sequence = min(item.read_sequence, item.last_sequence - item.event_count)
    # The member has seen these events, so no email reports them.
    item.emailed_sequence = item.last_sequence


async def update_item(
    session: AsyncSession, member: Member, item_id: UUID, body: FeedItemUpdate
) -> None:
    item = await session.scalar(
        select(ActivityItem)
        .where(ActivityItem.id == item_id, ActivityItem.member_id == member.id)
        .with_for_update(key_share=True)
    )
    if item is None:
        raise NoAccessError
    if body.snoozed_until is not None and body.snoozed_until <= get_current_time():
        raise InvalidInputError("time_in_past", "Choose a time in the future.")
    if body.read is False:
        _mark_unread(item)
    elif body.read and (body.sequence or item.last_sequence) >= item.last_sequence:
        item.read_sequence = item.last_sequence
    if "snoozed_until" in body.model_fields_set:
        item.snoozed_until = body.snoozed_until
    await publish_personal_change(session, "activity", [member.id])


async def _mark_awake_items_read(
    session: AsyncSession, member: Member, *conditions: ColumnElement[bool]
) -> int:
    # An item that is locked is receiving a new event. Waiting for it could deadlock with a
    # transaction that publishes two events.
    unlocked_ids = (
        select(ActivityItem.id)
        .where(ActivityItem.member_id == member.id, IS_UNREAD, IS_AWAKE, *conditions)
        .with_for_update(skip_locked=True, key_share=True)
        .correlate(None)
    )
    return await mark_items_read(session, ActivityItem.id.in_(unlocked_ids))


async def mark_all_read(session: AsyncSession, member: Member) -> None:
    await _mark_awake_items_read(session, member)


async def mark_target_read(session: AsyncSession, member: Member, target: ViewedTarget) -> int:
    """Mark the items that the target's screen makes obsolete, and return their number."""
    await TARGET_LOADERS[target.target_type](session, member, target.target_id)
    is_cleared = ActivityItem.type.in_(TYPES_CLEARED_BY_VIEWING)
    # The `ref_id` of an approval's item is the request, which its document's screen shows.
    ref_ids = union_all(
        select(literal(target.target_id)),
        select(ApprovalRequest.id).where(ApprovalRequest.document_id == target.target_id),
    )
    return await _mark_awake_items_read(
        session, member, ActivityItem.ref_id.in_(ref_ids), is_cleared
    )


async def wake_snoozed_items(session: AsyncSession) -> None:
    """Return each item whose snooze has ended to the top of the feed, unread."""
    now = get_current_time()
    items = await session.scalars(
        select(ActivityItem)
        .where(ActivityItem.snoozed_until <= now)
        .limit(WAKE_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for item in items.all():
        if item.read_sequence == item.last_sequence:
            _mark_unread(item)
        item.snoozed_until = None
        item.at = item.alerted_at = item.email_pending_since = now
        message = SnoozeEndedMessage(member_id=item.member_id, item_id=item.id)
        await publish_message(session, message)
