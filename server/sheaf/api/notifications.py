from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, CurrentMember, Session
from sheaf.schemas.common import Timestamp
from sheaf.schemas.notifications import (
    DeviceRegistration,
    NotificationList,
    Preferences,
    PreferencesUpdate,
)
from sheaf.services.activity import notifications, preferences

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_missed_notifications(
    session: Session, member: CurrentMember, since: Timestamp | None = None
) -> NotificationList:
    return await notifications.list_missed_notifications(session, member, since)


@router.get("/notification-settings")
async def get_notification_settings(session: Session, member: CurrentMember) -> Preferences:
    return await preferences.get_preferences(session, member)


@router.patch("/notification-settings")
async def update_notification_settings(
    body: PreferencesUpdate, session: Session, member: CurrentMember
) -> Preferences:
    return await preferences.update_preferences(session, member, body)


@router.put("/devices/current", status_code=204)
async def register_device(
    body: DeviceRegistration, session: Session, identity: CurrentIdentity, member: CurrentMember
) -> None:
    await preferences.register_device(session, member, identity.session_id, body)


@router.delete("/devices/current", status_code=204)
async def unregister_device(session: Session, identity: CurrentIdentity) -> None:
    await preferences.unregister_device(session, identity.session_id)
