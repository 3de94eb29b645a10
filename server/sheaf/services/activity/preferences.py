"""A member's notification settings and devices."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Uuid, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.notifications import Device, NotificationSettings
from sheaf.schemas.notifications import DeviceRegistration, Preferences, PreferencesUpdate
from sheaf.services.reminders.scheduling import change_time_zone

STORED_FIELDS = [name for name in Preferences.model_fields if name != "time_zone"]


async def load_preferences(
    session: AsyncSession, member_ids: Collection[UUID]
) -> dict[UUID, Preferences]:
    rows = await session.execute(
        select(Member.id, Member.time_zone, NotificationSettings)
        .outerjoin(NotificationSettings, NotificationSettings.member_id == Member.id)
        .where(Member.id == any_(literal(list(member_ids), ARRAY(Uuid))))
    )
    return {
        member_id: Preferences(
            time_zone=time_zone,
            **({name: getattr(stored, name) for name in STORED_FIELDS} if stored else {}),
        )
        for member_id, time_zone, stored in rows
    }


async def get_preferences(session: AsyncSession, member: Member) -> Preferences:
    return (await load_preferences(session, [member.id]))[member.id]


async def update_preferences(
    session: AsyncSession, member: Member, body: PreferencesUpdate
) -> Preferences:
    if body.time_zone:
        await change_time_zone(session, member, body.time_zone)
    if changes := body.model_dump(exclude={"time_zone"}, exclude_none=True):
        defaults = Preferences(time_zone=member.time_zone).model_dump(exclude={"time_zone"})
        await session.execute(
            insert(NotificationSettings)
            .values(member_id=member.id, company_id=member.company_id, **(defaults | changes))
            .on_conflict_do_update(index_elements=[NotificationSettings.member_id], set_=changes)
        )
    return await get_preferences(session, member)


def is_quiet_time(preferences: Preferences, instant: datetime) -> bool:
    if not preferences.quiet_hours_enabled:
        return False
    local_time = instant.astimezone(ZoneInfo(preferences.time_zone)).time()
    start, end = preferences.quiet_hours_start, preferences.quiet_hours_end
    if start <= end:
        return start <= local_time < end
    return local_time >= start or local_time < end


async def register_device(
    session: AsyncSession, member: Member, session_id: UUID, body: DeviceRegistration
) -> None:
    values = body.model_dump()
    await session.execute(
        insert(Device)
        .values(session_id=session_id, member_id=member.id, company_id=member.company_id, **values)
        .on_conflict_do_update(index_elements=[Device.session_id, Device.member_id], set_=values)
    )


async def unregister_device(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(Device).where(Device.session_id == session_id))
