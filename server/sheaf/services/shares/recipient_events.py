"""Records what a recipient does. Each function expects a `Visit` loaded `for_update`."""

from typing import Literal

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError, NotAllowedError
from sheaf.models.events import EventType
from sheaf.models.shares import ShareEvent, ShareEventType, ShareOpener
from sheaf.schemas.shares import RecipientEventCreate
from sheaf.services.events import publish_change
from sheaf.services.shares.lifecycle import publish_share_event
from sheaf.services.shares.visits import Device, NotAdmittedError, Visit

# Further refusals at the same opener limit only increment `ExternalShare.refusal_count`.
MAX_LOGGED_REFUSALS = 20


async def _log_event(
    session: AsyncSession,
    visit: Visit,
    event: ShareEvent,
    activity_type: EventType | None = None,
) -> None:
    share = visit.share
    event.company_id, event.share_id = share.company_id, share.id
    session.add(event)
    await session.flush()
    await publish_change(session, share.company_id, "share", share.id)
    if activity_type is not None:
        payload = {
            "device_label": event.device_label,
            "recipient_name": event.recipient_name,
            "version_number": event.version_number,
        }
        await publish_share_event(session, share, activity_type, payload)


def _build_event(
    opener: ShareOpener, event_type: ShareEventType, version_number: int
) -> ShareEvent:
    return ShareEvent(
        type=event_type,
        device_id=opener.device_id,
        device_label=opener.device_label,
        recipient_name=opener.recipient_name,
        version_number=version_number,
    )


async def admit_device(
    session: AsyncSession, visit: Visit, device: Device, recipient_name: str | None
) -> ShareOpener | None:
    """Return None for a refusal, which is not an exception because its record must commit."""
    if visit.is_preview:
        raise NotAllowedError("A preview records nothing.")
    if visit.opener is not None:
        return visit.opener
    share = visit.share
    if share.opener_count >= share.max_openers:
        await _record_refusal(session, visit, device)
        return None
    opener = ShareOpener(
        company_id=share.company_id,
        share_id=share.id,
        device_id=device.id,
        device_label=device.label,
        recipient_name=recipient_name or None,
        opened_version=visit.version.number,
        viewed_version=visit.version.number,
    )
    session.add(opener)
    share.opener_count += 1
    event = _build_event(opener, "open", visit.version.number)
    await _log_event(session, visit, event, "share_opened")
    return opener


async def _record_refusal(session: AsyncSession, visit: Visit, device: Device) -> None:
    share = visit.share
    share.refusal_count += 1
    is_repeat = exists().where(
        ShareEvent.share_id == share.id,
        ShareEvent.type == "refused",
        ShareEvent.device_id == device.id,
    )
    is_first = share.logged_refusal_count == 0
    if share.logged_refusal_count >= MAX_LOGGED_REFUSALS:
        return
    if not is_first and await session.scalar(select(is_repeat)):
        return
    share.logged_refusal_count += 1
    event = ShareEvent(type="refused", device_id=device.id, device_label=device.label)
    await _log_event(session, visit, event, "share_refused" if is_first else None)


async def _record_mark(
    session: AsyncSession,
    visit: Visit,
    mark: Literal["read", "confirm"],
    version_number: int,
    recipient_name: str | None,
) -> ShareOpener:
    """`version_number` is the version on the recipient's screen, which can be an older one.

    A confirmation implies the read mark. Repeating a mark changes nothing.
    """
    opener = visit.opener
    if opener is None:
        raise NotAdmittedError
    if not opener.opened_version <= version_number <= visit.version.number:
        raise ConflictError("version_not_shown", "Reload the page to see the current version.")
    marked_version = opener.read_version if mark == "read" else opener.confirmed_version
    if marked_version is not None and marked_version >= version_number:
        return opener

    opener.recipient_name = recipient_name or opener.recipient_name
    opener.read_version = max(opener.read_version or 0, version_number)
    if mark == "confirm":
        opener.confirmed_version = version_number
        visit.share.confirmed_version = max(visit.share.confirmed_version or 0, version_number)
    event = _build_event(opener, mark, version_number)
    await _log_event(session, visit, event, "share_confirmed" if mark == "confirm" else None)
    return opener


async def record_event(
    session: AsyncSession, visit: Visit, device: Device, body: RecipientEventCreate
) -> ShareOpener | None:
    """Return the device's opener, or None when its open is refused."""
    if body.type == "open" or body.version_number is None:
        return await admit_device(session, visit, device, body.name)
    return await _record_mark(session, visit, body.type, body.version_number, body.name)


async def record_download(session: AsyncSession, visit: Visit) -> None:
    """One event per device and version, since a resumed download makes several requests."""
    opener = visit.opener
    if opener is not None and opener.downloaded_version != visit.version.number:
        opener.downloaded_version = visit.version.number
        await _log_event(session, visit, _build_event(opener, "download", visit.version.number))
