"""The system notifications of activity items."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.schemas.notifications import Notification, NotificationChannel, NotificationList
from sheaf.services.activity.feed import IS_AWAKE, NEWEST_FIRST, count_unread_items
from sheaf.services.activity.items import LoadedItem, load_items
from sheaf.services.activity.preferences import is_quiet_time, load_preferences
from sheaf.services.activity.statements import IS_READABLE, select_item_rows
from sheaf.services.events.read_state import IS_UNREAD
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.reminders.recurrence import get_occurrence_identifier
from sheaf.services.sql_expressions import inline_integer

MAX_MISSED_NOTIFICATIONS = 20
UPLOAD_WINDOW_SECONDS = 300
DEFAULT_LOOKBACK = timedelta(days=1)
# An event is stamped before its transaction commits, so consecutive windows overlap.
COMMIT_DELAY_MARGIN = timedelta(minutes=1)
MISSED_ITEMS_STATEMENT = (
    select_item_rows(BOUND_MEMBER)
    .where(
        ActivityItem.at > bindparam("since"),
        ActivityItem.alerted_at > bindparam("since"),
        IS_UNREAD,
        IS_AWAKE,
        IS_READABLE,
    )
    .order_by(*NEWEST_FIRST)
    .limit(inline_integer(MAX_MISSED_NOTIFICATIONS))
)


def _get_identifier(loaded: LoadedItem) -> str:
    item, row = loaded.item, loaded.row
    if item.type == "reminder_due":
        return get_occurrence_identifier(item.ref_id, datetime.fromisoformat(row.payload["due_at"]))
    if item.type == "new_version" and item.version_change is None:
        # Files uploaded together are separate items. A shared identifier makes them alert once.
        window_index = int(row.alerted_at.timestamp()) // UPLOAD_WINDOW_SECONDS
        return f"added:{row.rule_target_id}:{row.actor_id}:{window_index}"
    return f"activity:{item.id}:{int(row.alerted_at.timestamp() * 1_000_000)}"


def _build_notification(loaded: LoadedItem) -> Notification:
    item, row = loaded.item, loaded.row
    channel: NotificationChannel = "following" if row.rule_target_id else "direct"
    if item.type == "reminder_due":
        channel = "reminders"
    return Notification(
        identifier=_get_identifier(loaded),
        channel=channel,
        title=item.text,
        body=item.quote or item.detail or item.reason,
        at=row.alerted_at,
        company_id=row.company_id,
        item_id=item.id,
        destination=item.destination,
        opens_video=item.target.document_type == "video" and item.destination.screen == "document",
    )


async def build_notifications(
    session: AsyncSession, loaded_items: list[LoadedItem]
) -> list[tuple[UUID, Notification]]:
    """Pair each notification with its member. Quiet hours drop all but timed reminders."""
    unread_items = [loaded for loaded in loaded_items if not loaded.item.read]
    if not unread_items:
        return []
    preferences = await load_preferences(session, {loaded.row.member_id for loaded in unread_items})
    return [
        (loaded.row.member_id, _build_notification(loaded))
        for loaded in unread_items
        if loaded.item.type == "reminder_due"
        or not is_quiet_time(preferences[loaded.row.member_id], loaded.row.alerted_at)
    ]


async def list_missed_notifications(
    session: AsyncSession, member: Member, since: datetime | None
) -> NotificationList:
    """What the WebSocket would have sent since `since`, for a phone whose app was closed."""
    now = get_current_time()
    since = since or now - DEFAULT_LOOKBACK
    parameters = get_member_parameters(member) | {"since": since}
    loaded_items = await load_items(session, MISSED_ITEMS_STATEMENT, parameters)
    notifications = await build_notifications(session, loaded_items)
    return NotificationList(
        items=[notification for _, notification in notifications],
        unread_count=await count_unread_items(session, member),
        next_since=now - COMMIT_DELAY_MARGIN,
    )
