"""Derives a file's searchable text and its preview, in three jobs.

Each job stores and indexes its result, so text is searchable before the slow work starts:
1. extraction reads the text, and the pages of a PDF or an image;
2. conversion builds the pages of an Office file;
3. recognition runs OCR on a few scanned pages and queues the rest, so other files get their turn.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.extraction.extractor import extract_text
from sheaf.content.file_formats import TEXT_FORMATS
from sheaf.content.file_limits import MAX_TEXT_LENGTH, FailureReason, UnreadableFileError
from sheaf.content.file_types import get_document_type
from sheaf.content.preview.preview_files import PagedText
from sheaf.content.sandbox import Sandbox
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.jobs import QueueName
from sheaf.runtime import Runtime
from sheaf.services.events import publish_change
from sheaf.services.job_queue import enqueue_job
from sheaf.services.previews import get_preview_files, load_file_text
from sheaf.services.search import index_document

logger = structlog.get_logger()

OCR_BATCH_SIZE = 4
RETRYABLE_REASONS = ("tool_missing", "unknown_encoding", "too_complex", "server_error")

# One process for each consumer of the extraction, conversion and import queues.
sandbox = Sandbox(process_count=5, timeout_seconds=180)


def _enqueue_file_job(
    session: AsyncSession, file: StoredFile, queue: QueueName, kind: str, **payload: Any
) -> None:
    queue = "import" if file.is_imported else queue
    enqueue_job(session, queue, kind, {"ref": str(file.id), **payload})


def enqueue_processing(session: AsyncSession, file: StoredFile) -> None:
    """Queue text extraction and the preview of a file that a version now refers to."""
    _enqueue_file_job(session, file, "extraction", "extract_file")


async def requeue_failed_files(session: AsyncSession) -> int:
    """Process the files again that failed because of a missing tool, a setting or a timeout."""
    statement = (
        update(StoredFile)
        .where(StoredFile.failure_reason.in_(RETRYABLE_REASONS))
        .values(
            processing_status="pending",
            failure_reason=None,
            has_text=False,
            preview_kind="none",
            page_sizes=[],
        )
        .returning(StoredFile)
    )
    files = (await session.scalars(statement)).all()
    for file in files:
        enqueue_processing(session, file)
    return len(files)


async def _get_pending_file(runtime: Runtime, ref: UUID) -> StoredFile | None:
    async with runtime.sessions() as session:
        file = await session.get(StoredFile, ref)
    return file if file and file.processing_status == "pending" else None


async def _index_documents(session: AsyncSession, ref: UUID) -> None:
    """The lock orders this with a save, so a replaced file never overwrites the newer index."""
    rows = await session.execute(
        select(Document, Version.number)
        .join(Version, Version.document_id == Document.id)
        .where(Version.file_ref == ref)
        .order_by(Document.id)
        .with_for_update(of=Document, key_share=True)
    )
    for document, version_number in rows.all():
        if version_number == document.current_version:
            await index_document(session, document.id)
        await publish_change(session, document.company_id, "document", document.id)


@asynccontextmanager
async def _update_file(
    runtime: Runtime, ref: UUID
) -> AsyncIterator[tuple[AsyncSession, StoredFile]]:
    """Lock the file's row, and index the documents that have the file in the same transaction."""
    async with runtime.sessions.begin() as session:
        file = await session.get_one(StoredFile, ref, with_for_update={"key_share": True})
        yield session, file
        await session.flush()
        await _index_documents(session, ref)


def _set_text(file: StoredFile, text: str) -> None:
    file.text = text[:MAX_TEXT_LENGTH]
    file.has_text = bool(text.strip())
    # Sticky, because the text of an Office file is set again, already cut, with its pages.
    file.is_text_truncated |= len(text) > MAX_TEXT_LENGTH


def _set_paged_text(file: StoredFile, paged_text: PagedText) -> None:
    _set_text(file, paged_text.text)
    file.page_offsets = [min(offset, MAX_TEXT_LENGTH) for offset in paged_text.page_offsets]
    file.ocr_pages = paged_text.ocr_pages


def _enqueue_recognition(
    session: AsyncSession,
    queue: QueueName,
    file: StoredFile,
    page_numbers: list[int],
    is_first: bool,
) -> None:
    _enqueue_file_job(
        session, file, queue, "recognize_pages", page_numbers=page_numbers, is_first_batch=is_first
    )


async def record_failure(runtime: Runtime, ref: UUID, reason: FailureReason) -> None:
    """End the processing, and keep the text or the pages that it has produced."""
    if await _get_pending_file(runtime, ref) is None:
        return
    async with _update_file(runtime, ref) as (_, file):
        is_usable = file.has_text or file.preview_kind != "none" or reason == "unsupported"
        file.processing_status = "done" if is_usable else "failed"
        file.failure_reason = reason


@asynccontextmanager
async def _record_unreadable_file(runtime: Runtime, ref: UUID) -> AsyncIterator[None]:
    try:
        yield
    except UnreadableFileError as error:
        logger.info("file_unreadable", ref=str(ref), reason=error.reason, detail=error.detail)
        await record_failure(runtime, ref, error.reason)


async def _build_pages(runtime: Runtime, source: StoredFile, extracted_text: str) -> None:
    files = get_preview_files(runtime.storage, source)
    pages = await sandbox.run_function(files.build_pages, extracted_text)
    paged_text = await sandbox.run_function(files.compose_text)
    scanned_pages = [number for number, page in enumerate(pages, start=1) if page.needs_ocr]
    async with _update_file(runtime, source.id) as (session, file):
        if file.preview_kind == "pages":
            return
        _set_paged_text(file, paged_text)
        file.preview_kind = "pages"
        file.page_sizes = [[round(page.width, 2), round(page.height, 2)] for page in pages]
        if scanned_pages:
            # A photo or a one-page scan is an ordinary upload, and does not wait for long jobs.
            queue: QueueName = "extraction" if len(pages) == 1 else "conversion"
            _enqueue_recognition(session, queue, file, scanned_pages, is_first=True)
        else:
            file.processing_status = "done"


async def extract_file(runtime: Runtime, ref: UUID) -> None:
    source = await _get_pending_file(runtime, ref)
    if source is None or source.has_text or source.preview_kind != "none":
        # Another job got there first, possibly before this job's document was committed.
        async with runtime.sessions.begin() as session:
            await _index_documents(session, ref)
        return
    if get_document_type(source.name) == "video":
        async with _update_file(runtime, ref) as (_, file):
            file.preview_kind, file.processing_status = "video", "done"
        return
    async with _record_unreadable_file(runtime, ref):
        path, encodings = runtime.storage.get_path(ref), runtime.settings.text_encodings.split(",")
        extraction = await sandbox.run_function(extract_text, path, source.name, encodings)
        if extraction.file_format in ("pdf", "image"):
            await _build_pages(runtime, source, "")
            return
        async with _update_file(runtime, ref) as (session, file):
            if file.preview_kind != "none":
                return
            _set_text(file, extraction.text)
            if extraction.file_format in TEXT_FORMATS:
                file.preview_kind, file.processing_status = "text", "done"
            else:
                _enqueue_file_job(session, file, "conversion", "convert_file")


async def convert_file(runtime: Runtime, ref: UUID) -> None:
    source = await _get_pending_file(runtime, ref)
    if source is None or source.preview_kind == "pages":
        return
    async with runtime.sessions() as session:
        extracted_text = await load_file_text(session, source)
    async with _record_unreadable_file(runtime, ref):
        await _build_pages(runtime, source, extracted_text)


async def recognize_pages(
    runtime: Runtime, ref: UUID, page_numbers: list[int], is_first_batch: bool
) -> None:
    """Only the first and the last batch are indexed, as indexing a long file takes seconds."""
    source = await _get_pending_file(runtime, ref)
    if source is None:
        return
    files = get_preview_files(runtime.storage, source)
    batch, remaining_pages = page_numbers[:OCR_BATCH_SIZE], page_numbers[OCR_BATCH_SIZE:]
    failure_reason = None
    for number in batch:
        try:
            await sandbox.run_function(files.recognize_page, number, runtime.settings.ocr_languages)
        except UnreadableFileError as error:
            logger.info("page_unreadable", ref=str(ref), page=number, detail=error.detail)
            failure_reason = error.reason
    if failure_reason == "tool_missing":
        remaining_pages = []
    if remaining_pages and not is_first_batch and failure_reason is None:
        async with runtime.sessions.begin() as session:
            _enqueue_recognition(session, "conversion", source, remaining_pages, is_first=False)
        return
    paged_text = await sandbox.run_function(files.compose_text)
    async with _update_file(runtime, ref) as (session, file):
        if file.processing_status != "pending":
            return
        _set_paged_text(file, paged_text)
        file.failure_reason = failure_reason or file.failure_reason
        if remaining_pages:
            _enqueue_recognition(session, "conversion", file, remaining_pages, is_first=False)
        else:
            file.processing_status = "done"
