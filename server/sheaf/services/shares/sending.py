"""Creating, extending, previewing and revoking a share."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError
from sheaf.models.companies import Member
from sheaf.models.shares import ExternalShare
from sheaf.schemas.shares import (
    MAX_WATERMARK_LENGTH,
    ShareCreate,
    ShareDetail,
    SharePreview,
    ShareUpdate,
)
from sheaf.services.access import get_document_access
from sheaf.services.events import publish_change
from sheaf.services.locks import lock_company
from sheaf.services.shares.expiry_warnings import WARNING_LEAD_TIME
from sheaf.services.shares.tokens import PreviewClaims, create_preview_token, generate_share_token
from sheaf.services.shares.tracking import describe_share, get_share_url, get_tracked_share
from sheaf.settings import Settings

MIN_LIFETIME = timedelta(minutes=10)
MAX_LIFETIME = timedelta(days=365)


def _check_expiry(expires_at: datetime) -> None:
    if not MIN_LIFETIME <= expires_at - get_current_time() <= MAX_LIFETIME:
        raise InvalidInputError(
            "invalid_expiry", "The expiry must be between 10 minutes and 365 days from now."
        )


async def _finish_change(
    session: AsyncSession, settings: Settings, member: Member, share: ExternalShare
) -> ShareDetail:
    await session.flush()
    await publish_change(session, share.company_id, "share", share.id)
    return await describe_share(session, settings, member, share.id)


async def create_share(
    session: AsyncSession, settings: Settings, member: Member, body: ShareCreate
) -> ShareDetail:
    # Without the lock, a concurrent revocation of the member's grant would miss the new share.
    await lock_company(session, member.company_id)
    access = await get_document_access(
        session, member, body.document_id, "share_externally", for_update=True
    )
    _check_expiry(body.expires_at)
    share = ExternalShare(
        company_id=member.company_id,
        document_id=body.document_id,
        token=generate_share_token(),
        recipient_label=body.recipient_label,
        max_openers=body.max_openers,
        expires_at=body.expires_at,
        watermark=body.watermark or body.recipient_label[:MAX_WATERMARK_LENGTH].rstrip(),
        require_confirm=body.require_confirm,
        version_to_confirm=access.document.current_version,
        allow_download=body.allow_download,
        created_by_id=member.id,
    )
    session.add(share)
    return await _finish_change(session, settings, member, share)


async def update_share(
    session: AsyncSession, settings: Settings, member: Member, share_id: UUID, body: ShareUpdate
) -> ShareDetail:
    share = await get_tracked_share(session, member, share_id, for_update=True)
    if share.status == "revoked":
        raise ConflictError("share_revoked", "This share was revoked. Create a new one instead.")
    if body.max_openers is not None:
        _set_opener_limit(share, body.max_openers)
    if body.expires_at is not None:
        _check_expiry(body.expires_at)
        share.expires_at = body.expires_at
        if body.expires_at - get_current_time() > WARNING_LEAD_TIME:
            share.expiry_warned_at = None
    return await _finish_change(session, settings, member, share)


def _set_opener_limit(share: ExternalShare, max_openers: int) -> None:
    if max_openers < share.opener_count:
        raise InvalidInputError(
            "invalid_opener_limit",
            f"The limit can’t be below the {share.opener_count} devices that have opened the link.",
        )
    if max_openers > share.max_openers:
        share.logged_refusal_count = 0
    share.max_openers = max_openers


async def revoke_share(
    session: AsyncSession, settings: Settings, member: Member, share_id: UUID
) -> ShareDetail:
    share = await get_tracked_share(session, member, share_id, for_update=True)
    share.revoked_at = share.revoked_at or get_current_time()
    return await _finish_change(session, settings, member, share)


async def create_preview(
    session: AsyncSession, settings: Settings, member: Member, share_id: UUID
) -> SharePreview:
    share = await get_tracked_share(session, member, share_id)
    token = create_preview_token(settings, PreviewClaims(share.id, member.id))
    return SharePreview(url=get_share_url(settings, token))
