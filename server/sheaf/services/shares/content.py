"""The forms in which a document's content reaches a recipient."""

from dataclasses import dataclass, field
from typing import Literal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError, NotAllowedError
from sheaf.models.documents import Version
from sheaf.models.files import StoredFile
from sheaf.schemas.previews import PageSize
from sheaf.schemas.shares import ReadingProgress, RecipientStatus
from sheaf.services.previews import PageNotFoundError, describe_preview, load_file_text
from sheaf.services.shares.visits import NotAdmittedError, Visit

ContentKind = Literal["richtext", "pages", "text", "video", "processing", "download", "none"]


@dataclass(frozen=True)
class RecipientContent:
    kind: ContentKind
    # Sanitized HTML for `richtext`, plain text for `text`.
    body: str = ""
    pages: list[PageSize] = field(default_factory=list)
    is_truncated: bool = False


def get_content_kind(visit: Visit) -> ContentKind:
    if visit.file is None:
        return "richtext"
    preview = describe_preview(visit.file)
    if preview.kind != "none":
        return preview.kind
    if preview.reason == "processing":
        return "processing"
    # A type that is normally previewed never falls back to its original, even when allowed.
    return "download" if visit.share.allow_download and visit.document.type == "other" else "none"


async def load_content(session: AsyncSession, visit: Visit) -> RecipientContent:
    kind = get_content_kind(visit)
    if visit.file is None:
        html = await session.scalar(
            select(Version.content_html).where(Version.id == visit.version.id)
        )
        return RecipientContent(kind, body=html or "")
    if kind == "text":
        text = await load_file_text(session, visit.file)
        return RecipientContent(kind, body=text, is_truncated=visit.file.is_text_truncated)
    return RecipientContent(kind, pages=describe_preview(visit.file).pages)


def get_status(visit: Visit) -> RecipientStatus:
    if not visit.can_view:
        raise NotAdmittedError
    return RecipientStatus(
        current_version=visit.version.number, is_processing=get_content_kind(visit) == "processing"
    )


def get_served_file(visit: Visit, version_number: int, kind: ContentKind) -> StoredFile:
    """Return the current version's file, if the device may receive it in the form `kind`."""
    if not visit.can_view:
        raise NotAdmittedError
    if version_number != visit.version.number:
        raise ConflictError("version_replaced", "Reload the page to see the current version.")
    if visit.file is None or get_content_kind(visit) != kind:
        raise NotAllowedError("This document isn’t shared in that form.")
    return visit.file


def record_progress(visit: Visit, progress: ReadingProgress) -> None:
    page_count = len(get_served_file(visit, progress.version_number, "pages").page_sizes)
    if progress.page_number > page_count:
        raise PageNotFoundError(progress.page_number)
    opener = visit.opener
    if opener is not None and opener.viewed_version == progress.version_number:
        opener.furthest_page = max(opener.furthest_page or 0, progress.page_number)
        opener.page_count = page_count
