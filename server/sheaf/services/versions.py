"""Saving versions."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.diff import count_changed_words
from sheaf.content.file_types import DocumentType, get_document_type
from sheaf.content.rich_text import (
    MAX_NESTING_DEPTH,
    NestingError,
    extract_plain_text,
    sanitize_html,
)
from sheaf.errors import ConflictError, InvalidInputError, TooLargeError
from sheaf.limits import MAX_RICH_TEXT_BYTES, RICH_TEXT_TOO_LARGE_MESSAGE
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.events import Event
from sheaf.models.files import StoredFile
from sheaf.schemas.documents import ContentRequest
from sheaf.schemas.version_history import VersionRestore
from sheaf.schemas.versions import VersionCreate
from sheaf.services.access import get_document_access
from sheaf.services.approvals import reset_approval
from sheaf.services.cpu_work import run_text_work
from sheaf.services.events import publish_change, publish_event
from sheaf.services.file_processing import enqueue_processing
from sheaf.services.files import get_attachable_file
from sheaf.services.read_marks import store_read_mark
from sheaf.services.search import index_document
from sheaf.services.shares import require_new_confirmations
from sheaf.services.version_history import load_version_rows


@dataclass(frozen=True)
class Content:
    """Sanitized rich text with its plain text, or a file."""

    html: str | None = None
    text: str | None = None
    file: StoredFile | None = None

    @property
    def document_type(self) -> DocumentType:
        return get_document_type(self.file.name) if self.file else "richtext"


def _check_rich_text_size(html: str) -> None:
    if len(html.encode()) > MAX_RICH_TEXT_BYTES:
        raise TooLargeError("rich_text_too_large", RICH_TEXT_TOO_LARGE_MESSAGE)


def build_rich_text_content(html: str) -> Content:
    _check_rich_text_size(html)
    sanitized_html = sanitize_html(html)
    return Content(html=sanitized_html, text=extract_plain_text(sanitized_html))


async def prepare_content(session: AsyncSession, member: Member, body: ContentRequest) -> Content:
    if body.file_ref is not None:
        return Content(file=await get_attachable_file(session, member, body.file_ref))
    html = body.content_html or ""
    # Checked here too, since a ProductError cannot be pickled back from a worker process.
    _check_rich_text_size(html)
    try:
        return await run_text_work(build_rich_text_content, html)
    except NestingError:
        message = f"This document is nested too deeply ({MAX_NESTING_DEPTH} levels max)"
        raise InvalidInputError("rich_text_too_deep", message) from None


async def _count_word_changes(
    session: AsyncSession, document: Document, content: Content
) -> tuple[int, int]:
    if content.text is None or document.current_version == 0:
        return 0, 0
    previous_text = await session.scalar(
        select(Version.content_text).where(
            Version.document_id == document.id, Version.number == document.current_version
        )
    )
    return await run_text_work(count_changed_words, previous_text or "", content.text)


async def insert_version(
    session: AsyncSession,
    author: Member,
    document: Document,
    content: Content,
    note: str,
    version_id: UUID | None = None,
) -> Version:
    """Store and index the next version without notifying anyone. `document` is locked or new."""
    added_word_count, removed_word_count = await _count_word_changes(session, document, content)
    version = Version(
        id=version_id or uuid4(),
        company_id=document.company_id,
        document_id=document.id,
        number=document.current_version + 1,
        author_id=author.id,
        note=note,
        content_html=content.html,
        content_text=content.text,
        file_ref=content.file.id if content.file else None,
        size_bytes=content.file.size_bytes if content.file else len((content.html or "").encode()),
        added_word_count=added_word_count,
        removed_word_count=removed_word_count,
    )
    session.add(version)
    await session.flush()
    document.current_version = version.number
    document.type = content.document_type
    document.file_extension = content.file.extension if content.file else None
    document.updated_by_id = author.id
    document.updated_at = version.created_at
    if content.file and content.file.processing_status == "pending":
        enqueue_processing(session, content.file)
    if version.number > 1:
        # Before any activity item is locked, since a recipient locks the share and then those.
        await require_new_confirmations(session, document)
    await store_read_mark(session, author, document.id, version.number)
    await index_document(session, document.id)
    return version


async def publish_version(
    session: AsyncSession, version: Version, direct_member_ids: Collection[UUID] = ()
) -> None:
    await publish_change(session, version.company_id, "document", version.document_id)
    event = Event(
        company_id=version.company_id,
        type="new_version",
        actor_id=version.author_id,
        document_id=version.document_id,
        payload={
            "version_number": version.number,
            "added_word_count": version.added_word_count,
            "removed_word_count": version.removed_word_count,
        },
    )
    await publish_event(session, event, direct_member_ids)


async def append_version(
    session: AsyncSession,
    author: Member,
    document: Document,
    content: Content,
    note: str,
    version_id: UUID | None = None,
    direct_member_ids: Collection[UUID] = (),
) -> Version:
    """Save the next version of a locked `document`, with all of its consequences."""
    version = await insert_version(session, author, document, content, note, version_id)
    await reset_approval(session, author, document)
    await publish_version(session, version, direct_member_ids)
    return version


async def _begin_save(
    session: AsyncSession, member: Member, document_id: UUID, body: VersionCreate | VersionRestore
) -> tuple[Document, Version | None]:
    """Lock the document, and return it with the version that `body.id` already saved, if any."""
    access = await get_document_access(session, member, document_id, "edit", for_update=True)
    if body.id is not None and (repeated := await session.get(Version, body.id)):
        if (repeated.document_id, repeated.author_id) != (document_id, member.id):
            raise ConflictError("id_in_use", f"id {body.id} is already in use")
        return access.document, repeated
    if body.base_version != access.document.current_version:
        raise ConflictError("stale_version", "Someone saved a newer version")
    return access.document, None


async def save_version(
    session: AsyncSession, member: Member, document_id: UUID, body: VersionCreate
) -> Version:
    document, repeated = await _begin_save(session, member, document_id, body)
    if repeated:
        return repeated
    if (body.file_ref is None) != (document.kind == "richtext"):
        expected_field = "contentHtml" if document.kind == "richtext" else "fileRef"
        raise InvalidInputError("wrong_kind", f"A version of this document needs {expected_field}")
    content = await prepare_content(session, member, body)
    return await append_version(session, member, document, content, body.note, body.id)


async def restore_version(
    session: AsyncSession, member: Member, document_id: UUID, number: int, body: VersionRestore
) -> Version:
    """Save the content of version `number` as the next version. A file is shared, not copied."""
    document, repeated = await _begin_save(session, member, document_id, body)
    if repeated:
        return repeated
    (row,) = await load_version_rows(
        session, document_id, [number], Version.content_html, Version.content_text
    )
    content = Content(html=row.content_html, text=row.content_text, file=row.StoredFile)
    note = body.note or f"Restored v{number}"
    return await append_version(session, member, document, content, note, body.id)
