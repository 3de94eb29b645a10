from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare
from sheaf.services.shares.lifecycle import is_outside_trash, is_share_live, publish_share_event

WARNING_LEAD_TIME = timedelta(days=1)


async def warn_of_next_expiring_share(session: AsyncSession) -> bool:
    """Warn the creator of one unconfirmed share that expires soon; False when none is left."""
    now = get_current_time()
    share = await session.scalar(
        select(ExternalShare)
        .join(Document, Document.id == ExternalShare.document_id)
        .join(Folder, Folder.id == Document.folder_id)
        .where(
            is_share_live(),
            is_outside_trash(),
            ExternalShare.expires_at <= now + WARNING_LEAD_TIME,
            # Half of the lifetime must have elapsed, or a one-day share would warn on creation.
            ExternalShare.expires_at - now <= now - ExternalShare.created_at,
            ExternalShare.require_confirm,
            ExternalShare.confirmed_version.is_(None),
            ExternalShare.expiry_warned_at.is_(None),
        )
        .limit(1)
        .with_for_update(of=ExternalShare, key_share=True, skip_locked=True)
    )
    if share is None:
        return False
    share.expiry_warned_at = now
    await publish_share_event(session, share, "share_expiring", {})
    return True
