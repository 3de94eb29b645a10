from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.events import Event
from sheaf.services.events.fan_out import deliver_event, get_ref_id
from sheaf.services.events.messages import EventMessage, publish_message
from sheaf.services.events.read_state import mark_superseded_items_read
from sheaf.services.events.reminder_cancellation import cancel_triggered_reminders


async def publish_event(
    session: AsyncSession, event: Event, direct_member_ids: Collection[UUID] = ()
) -> None:
    """Store `event` and deliver it to its followers and to `direct_member_ids`.

    The actor, and anyone who cannot open the target, is left out. Call it as the last step of the
    transaction, since it locks the recipients' items until the commit.
    """
    session.add(event)
    await session.flush()
    await cancel_triggered_reminders(session, event)
    await mark_superseded_items_read(session, event)
    if await deliver_event(session, event, direct_member_ids):
        ref_ids = [get_ref_id(event), *([event.comment_id] if event.comment_id else [])]
        message = EventMessage(company_id=event.company_id, event_id=event.id, ref_ids=ref_ids)
        await publish_message(session, message)
