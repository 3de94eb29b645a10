"""What other services call when something happens, inside their own transaction."""

from sheaf.services.events.messages import (
    ChangeTopic,
    publish_change,
    publish_member_removed,
    publish_sessions_ended,
)
from sheaf.services.events.own_documents import follow_created_document
from sheaf.services.events.publishing import publish_event
from sheaf.services.events.read_state import mark_document_activity_read

__all__ = [
    "ChangeTopic",
    "follow_created_document",
    "mark_document_activity_read",
    "publish_change",
    "publish_event",
    "publish_member_removed",
    "publish_sessions_ended",
]
