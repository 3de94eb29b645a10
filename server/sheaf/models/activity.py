from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, PrimaryKey
from sheaf.models.events import EventType
from sheaf.models.follow_rules import DeliveryMode, delivery_mode_type

# A comment event becomes a mention or a reply for its direct recipients.
ActivityType = Literal[EventType, "mention", "reply"]

UNREAD_SQL = "read_sequence < last_sequence"
EMAIL_PENDING_SQL = (
    f"{UNREAD_SQL} AND emailed_sequence < last_sequence"
    " AND activity_item.delivery_mode <> 'home_only'"
)


class ActivityItem(Base):
    """A member's events of one type on one target. Its text is rendered when it is read.

    It has no foreign keys, because each costs a check per follower on every save.
    An item whose event is gone is never shown, and a periodic task deletes it.
    """

    __tablename__ = "activity_item"
    __table_args__ = (
        UniqueConstraint("ref_id", "type", "member_id"),
        Index(None, "member_id", "at", "id"),
        Index(
            "activity_item_unread_index", "member_id", "at", "id", postgresql_where=text(UNREAD_SQL)
        ),
        # With `at` first, the entries of one fan-out are adjacent.
        Index(
            "activity_item_email_index", "at", "member_id", postgresql_where=text(EMAIL_PENDING_SQL)
        ),
        Index(None, "snoozed_until", postgresql_where=text("snoozed_until IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[UUID]
    member_id: Mapped[UUID]
    type: Mapped[ActivityType]
    ref_id: Mapped[UUID]
    last_event_id: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]

    # The item numbers its own events from 1. Event ids cannot serve, as they commit out of order.
    last_sequence: Mapped[int]
    read_sequence: Mapped[int]
    emailed_sequence: Mapped[int]

    # These describe the merged events, and start over with the first event after a read.
    event_count: Mapped[int]
    actor_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    from_version: Mapped[int | None]
    delivery_mode: Mapped[DeliveryMode] = mapped_column(delivery_mode_type)

    # These describe the events that no email has reported yet.
    email_pending_since: Mapped[datetime]
    email_actor_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    # The target of the rule that delivered the last event; null for a direct item.
    rule_target_id: Mapped[UUID | None]
    # The last event that raised a notification.
    alert_event_id: Mapped[int | None] = mapped_column(BigInteger)
    alerted_at: Mapped[datetime | None]
    snoozed_until: Mapped[datetime | None]
