from datetime import datetime, time
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, MemberId

Platform = Literal["ios", "android", "web"]


class NotificationSettings(Base):
    """A member without a row has the defaults of `schemas.notifications.Preferences`."""

    __tablename__ = "notification_settings"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    email_enabled: Mapped[bool]
    follow_own_documents: Mapped[bool]
    # Wall-clock times in `Member.time_zone`.
    digest_time: Mapped[time]
    quiet_hours_enabled: Mapped[bool]
    quiet_hours_start: Mapped[time]
    quiet_hours_end: Mapped[time]


class EmailSchedule(Base):
    """When a member was last emailed. A worker locks the row while it sends."""

    __tablename__ = "email_schedule"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    last_batch_at: Mapped[datetime | None]
    last_digest_at: Mapped[datetime | None]
    # Set after a failed delivery.
    retry_at: Mapped[datetime | None]


class Device(Base):
    """A signed-in phone. Ending its session deletes it."""

    __tablename__ = "device"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_session.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    company_id: Mapped[CompanyId]
    push_token: Mapped[str]
    platform: Mapped[Platform]
    registered_at: Mapped[CreatedAt]
