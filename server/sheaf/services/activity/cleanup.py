"""Deletes what refers, without a foreign key, to something that is gone for good."""

from sqlalchemy import and_, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowRule
from sheaf.models.notifications import Device, EmailSchedule, NotificationSettings
from sheaf.models.reminders import Reminder
from sheaf.models.search import SavedSearch

TARGET_MODELS = {"document": Document, "folder": Folder, "search": SavedSearch}
MEMBER_MODELS = (FollowRule, Reminder, ActivityItem, Device, EmailSchedule, NotificationSettings)


async def delete_orphans(session: AsyncSession) -> None:
    """Reads hide these rows already, so this only frees their storage."""
    removed_ids = select(Member.id).where(Member.status == "removed")
    for model in MEMBER_MODELS:
        await session.execute(delete(model).where(model.member_id.in_(removed_ids)))
    has_purged_target = (
        and_(
            FollowRule.target_type == target_type,
            ~exists().where(model.__table__.c.id == FollowRule.target_id),
        )
        for target_type, model in TARGET_MODELS.items()
    )
    await session.execute(
        delete(FollowRule).where(or_(FollowRule.target_id.in_(removed_ids), *has_purged_target))
    )
    # Matching on the event id spares an item that receives a new event in the meantime.
    orphan_ids = select(ActivityItem.last_event_id).where(
        ~exists().where(Event.id == ActivityItem.last_event_id)
    )
    await session.execute(
        delete(ActivityItem).where(ActivityItem.last_event_id.in_(orphan_ids.correlate(None)))
    )
