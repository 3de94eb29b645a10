from datetime import datetime
from typing import Literal
from uuid import UUID

from sheaf.content.file_types import DocumentType
from sheaf.models.activity import ActivityType
from sheaf.models.follow_rules import FollowTargetType
from sheaf.schemas.common import Page, Person, PositiveInteger, RequestSchema, Schema, Timestamp

ActivityFilter = Literal["all", "unread", "documents", "shares", "team", "mentions", "snoozed"]
Screen = Literal["document", "compare", "comment", "approval", "share", "run", "folder", "access"]


class Target(Schema):
    type: Literal["document", "folder", "member", "search", "run"]
    id: UUID
    title: str
    document_type: DocumentType | None = None
    file_extension: str | None = None


class Destination(Schema):
    """What a tap opens. `access` is the Permissions screen, for the member who asked."""

    screen: Screen
    document_id: UUID | None = None
    folder_id: UUID | None = None
    comment_id: UUID | None = None
    approval_id: UUID | None = None
    share_id: UUID | None = None
    run_id: UUID | None = None
    from_version: int | None = None
    to_version: int | None = None


class Progress(Schema):
    """One line of progress. It is drawn as a bar when it has a `total`."""

    kind: Literal["versions", "approval", "share", "run", "matches"]
    label: str
    completed: int | None = None
    total: int | None = None


class TextPart(Schema):
    text: str
    is_strong: bool = False


class VersionChange(Schema):
    from_version: int
    to_version: int
    added_word_count: int
    removed_word_count: int


class ActivityEntry(Schema):
    """One event, or several merged events, as a row."""

    type: ActivityType
    at: datetime
    event_count: int
    text: str
    # `text`, split so that names and titles can be bold.
    text_parts: list[TextPart]
    # Empty when the actor is an external recipient or the server.
    actors: list[Person]
    target: Target
    destination: Destination
    version_change: VersionChange | None = None
    quote: str | None = None
    detail: str | None = None
    progress: Progress | None = None


class TimelineEntry(ActivityEntry):
    id: int


class ActivityRule(Schema):
    id: UUID
    target_type: FollowTargetType
    target_id: UUID
    title: str


class FeedItem(ActivityEntry):
    id: UUID
    ref_id: UUID
    read: bool
    # Grows with each merged event.
    sequence: int
    reason: str
    # The rule that delivered the item; null for a direct item or a deleted rule.
    rule: ActivityRule | None
    snoozed_until: datetime | None


class Feed(Page[FeedItem]):
    # Counting stops at 100.
    unread_count: int


class UnreadCount(Schema):
    unread_count: int


class ViewedTarget(RequestSchema):
    # "document" stands for the document's comments.
    target_type: Literal["document", "folder", "share", "run"]
    target_id: UUID


class ReadCount(Schema):
    read_count: int


class FeedItemUpdate(RequestSchema):
    """Omitted fields stay as they are. A null `snoozedUntil` ends the snooze."""

    read: bool | None = None
    # The `sequence` that the member saw. An item with newer events stays unread.
    sequence: PositiveInteger | None = None
    snoozed_until: Timestamp | None = None
