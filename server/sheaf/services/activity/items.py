"""Renders activity items, for the feed, the WebSocket and emails alike."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.schemas.activity import ActivityRule, FeedItem
from sheaf.services.activity.entries import build_entry_fields, load_named_members
from sheaf.services.events.recipients import AnySelect
from sheaf.services.participants import Viewer

DIRECT_REASONS = {
    "mention": "You were mentioned",
    "reply": "You commented here",
    "new_version": "Your suggestion was accepted",
    "approval_requested": "You are an approver",
    "approval_result": "You asked for approval",
    "approval_cancelled": "You asked for approval",
    "access_granted": "Shared with you",
    "access_requested": "You manage this document",
    "step_done": "Reports to you",
    "search_match": "Your saved search",
    "reminder_due": "Your reminder",
}


@dataclass(frozen=True)
class LoadedItem:
    item: FeedItem
    # The row of `statements.select_item_rows`, for the columns that clients do not receive.
    row: Any


def _build_rule(row: Any) -> ActivityRule | None:
    if row.rule_id is None or row.rule_title is None:
        return None
    return ActivityRule(
        id=row.rule_id,
        target_type=row.rule_target_type,
        target_id=row.rule_target_id,
        title=row.rule_title,
    )


def _build_reason(row: Any, rule: ActivityRule | None) -> str:
    if row.rule_target_id is None:
        return DIRECT_REASONS.get(row.type, "Your share")
    if rule is None:
        return "You followed this"
    # The item's text already has the title of a followed document or search.
    if rule.target_type in ("document", "search"):
        return f"You follow this {rule.target_type}"
    return f"You follow {rule.title}"


async def load_items(
    session: AsyncSession, statement: AnySelect, parameters: dict[str, Any] | None = None
) -> list[LoadedItem]:
    rows = (await session.execute(statement, parameters)).all()
    members_by_id = await load_named_members(session, rows)
    # The followers of one event mostly have the same entry, so each distinct one is built once.
    entries: dict[tuple[Any, ...], dict[str, Any]] = {}
    loaded_items = []
    for row in rows:
        viewer = Viewer(row.member_id, row.member_kind)
        key = (row.last_event_id, row.type, row.event_count, row.from_version, *row.actor_ids)
        # In collect mode, a partner reads other names than staff do.
        key += (viewer.kind,)
        if key not in entries:
            entries[key] = build_entry_fields(viewer, row, members_by_id)
        rule = _build_rule(row)
        item = FeedItem(
            **entries[key],
            id=row.id,
            at=row.at,
            ref_id=row.ref_id,
            read=row.read_sequence == row.last_sequence,
            sequence=row.last_sequence,
            reason=_build_reason(row, rule),
            rule=rule,
            snoozed_until=row.snoozed_until,
        )
        loaded_items.append(LoadedItem(item, row))
    return loaded_items
