from datetime import datetime, time
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer

from sheaf.models.notifications import Platform
from sheaf.schemas.activity import Destination
from sheaf.schemas.common import RequestSchema, Schema, TimeZoneName

NotificationChannel = Literal["direct", "following", "reminders"]


def validate_wall_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("must be HH:MM, without seconds or an offset")
    return value


WallClockTime = Annotated[
    time,
    AfterValidator(validate_wall_clock_time),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
]


class Preferences(Schema):
    time_zone: str
    email_enabled: bool = True
    follow_own_documents: bool = True
    digest_time: WallClockTime = time(8)
    quiet_hours_enabled: bool = False
    quiet_hours_start: WallClockTime = time(22)
    quiet_hours_end: WallClockTime = time(7)


class PreferencesUpdate(RequestSchema):
    """Omitted and null fields stay as they are."""

    time_zone: TimeZoneName | None = None
    email_enabled: bool | None = None
    follow_own_documents: bool | None = None
    digest_time: WallClockTime | None = None
    quiet_hours_enabled: bool | None = None
    quiet_hours_start: WallClockTime | None = None
    quiet_hours_end: WallClockTime | None = None


class DeviceRegistration(RequestSchema):
    push_token: str = Field(min_length=1, max_length=512)
    platform: Platform


class Notification(Schema):
    """A system notification. A phone shows each `identifier` once."""

    identifier: str
    channel: NotificationChannel
    title: str
    body: str
    at: datetime
    company_id: UUID
    item_id: UUID
    destination: Destination
    # `destination` is the screen of a video, whose document the app prefetches.
    opens_video: bool


class NotificationList(Schema):
    items: list[Notification]
    unread_count: int
    # The `since` of the next request.
    next_since: datetime
