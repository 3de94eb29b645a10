"""Resolves a link and a device to what that device may see."""

from dataclasses import dataclass
from datetime import UTC, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ForbiddenError, GoneError
from sheaf.models.companies import Company, Member
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare, ShareOpener
from sheaf.services.shares.lifecycle import is_outside_trash, is_share_live
from sheaf.services.shares.tokens import PreviewClaims, verify_preview_token
from sheaf.services.shares.tracking import select_tracked_shares
from sheaf.settings import Settings

# Page loads closer together than this count as one visit.
VISIT_DURATION = timedelta(minutes=30)


class ShareUnavailableError(GoneError):
    """The one answer for unknown, expired, revoked and suspended links."""

    def __init__(self) -> None:
        super().__init__("share_unavailable", "This link is no longer available.")


class NotAdmittedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("not_admitted", "Open the document on this device first.")


@dataclass(frozen=True)
class Device:
    id: str
    label: str


@dataclass(frozen=True)
class Visit:
    share: ExternalShare
    document: Document
    version: Version
    file: StoredFile | None
    company_name: str
    # None for a device that the share has not admitted, and in the sender's preview.
    opener: ShareOpener | None
    is_preview: bool

    @property
    def can_view(self) -> bool:
        return self.is_preview or self.opener is not None

    @property
    def watermark_time(self) -> str:
        opened_at = self.opener.last_visit_at if self.opener else get_current_time()
        opened_at = opened_at.astimezone(UTC)
        return f"{opened_at.day} {opened_at:%b %Y %H:%M} UTC"

    @property
    def watermark_text(self) -> str:
        return f"{self.share.watermark} · {self.watermark_time}"


async def _can_preview(session: AsyncSession, claims: PreviewClaims) -> bool:
    member = await session.get(Member, claims.member_id)
    if member is None or member.status != "active":
        return False
    statement = select_tracked_shares(member).where(ExternalShare.id == claims.share_id)
    return await session.scalar(statement) is not None


async def load_visit(
    session: AsyncSession,
    settings: Settings,
    token: str,
    device: Device,
    *,
    for_update: bool = False,
) -> Visit:
    """`token` is a share's token or a preview token. Raises `ShareUnavailableError`.

    `for_update` locks the share's row, which serializes its opens and marks.
    """
    claims = verify_preview_token(settings, token)
    if claims and not await _can_preview(session, claims):
        raise ShareUnavailableError
    is_requested = ExternalShare.id == claims.share_id if claims else ExternalShare.token == token
    if for_update:
        # A separate statement, so that the next one sees the openers committed during the wait.
        await session.execute(
            select(ExternalShare.id).where(is_requested).with_for_update(key_share=True)
        )
    is_current = (Version.document_id == Document.id) & (Version.number == Document.current_version)
    is_this_device = (ShareOpener.share_id == ExternalShare.id) & (
        ShareOpener.device_id == device.id
    )
    statement = (
        select(ExternalShare, Document, Version, StoredFile, Company.name, ShareOpener)
        .select_from(ExternalShare)
        .join(Document, Document.id == ExternalShare.document_id)
        .join(Folder, Folder.id == Document.folder_id)
        .join(Company, Company.id == ExternalShare.company_id)
        .join(Version, is_current)
        .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
        .outerjoin(ShareOpener, is_this_device)
        .where(is_requested, is_share_live(), is_outside_trash())
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise ShareUnavailableError
    share, document, version, file, company_name, opener = row
    is_preview = claims is not None
    return Visit(
        share, document, version, file, company_name, None if is_preview else opener, is_preview
    )


def record_page_load(visit: Visit) -> None:
    opener = visit.opener
    if opener is None:
        return
    now = get_current_time()
    if now - opener.last_visit_at >= VISIT_DURATION:
        opener.visit_count += 1
        opener.last_visit_at = now
    if opener.viewed_version != visit.version.number:
        opener.viewed_version = visit.version.number
        opener.furthest_page = opener.page_count = None
