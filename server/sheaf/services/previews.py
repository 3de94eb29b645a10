"""Serves what file processing produced. The caller has checked that the file may be read."""

from itertools import accumulate, pairwise

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.adapters.storage import FileStorage
from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.file_types import get_document_type
from sheaf.content.preview.matches import count_code_units, find_page_matches, find_text_matches
from sheaf.content.preview.preview_files import PreviewFiles
from sheaf.content.preview.rendering import render_page
from sheaf.content.sandbox import Sandbox
from sheaf.errors import InvalidInputError, ProductError
from sheaf.models.files import PreviewKind, StoredFile
from sheaf.schemas.previews import FileMatches, FileText, PageSize, Preview, PreviewReason

DEFAULT_PAGE_WIDTH = 1400
MAX_MATCH_COUNT = 1000

CAUSES: dict[PreviewReason, str] = {
    "encrypted": "This file is protected by a password",
    "damaged": "This file seems to be damaged",
    "unpacked_too_large": "This file unpacks to more than 500 MB",
    "too_many_pages": "This file has more than 2,000 pages",
    "too_many_pixels": "This image has more than 100 megapixels",
    "too_complex": "This file is too complex to read",
    "tool_missing": "The server isn’t set up to read this kind of file",
    "unknown_encoding": "This text isn’t saved as UTF-8 or another encoding that Sheaf knows",
    "unsupported": "Sheaf can’t read this kind of file",
    "server_error": "The server couldn’t finish reading this file",
}
PROCESSING_MESSAGE = "It will appear here in a moment."
TRUNCATED_MESSAGE = "This file is very long, so only its first 10 million characters are read."

# Separate pools, so that finding a word in a long file never delays a page.
page_sandbox = Sandbox(process_count=3, timeout_seconds=20)
match_sandbox = Sandbox(process_count=2, timeout_seconds=30)


class PageNotFoundError(ProductError):
    status_code = 404

    def __init__(self, page_number: int) -> None:
        super().__init__("page_not_found", f"This file has no page {page_number}.")


def get_preview_files(storage: FileStorage, file: StoredFile) -> PreviewFiles:
    return PreviewFiles(storage.get_directory(file.id), storage.get_path(file.id), file.name)


def _build_message(file: StoredFile, reason: PreviewReason | None) -> str | None:
    if reason is None:
        return TRUNCATED_MESSAGE if file.is_text_truncated else None
    if reason == "processing":
        return PROCESSING_MESSAGE
    if file.preview_kind == "pages":
        return "Some scanned text in this file couldn’t be read, so it isn’t searchable."
    missing_parts = "preview" if file.has_text else "preview or searchable text"
    return f"{CAUSES[reason]}, so it has no {missing_parts}."


def describe_preview(file: StoredFile) -> Preview:
    # A video plays before its job has run.
    kind: PreviewKind = "video" if get_document_type(file.name) == "video" else file.preview_kind
    is_waiting = kind == "none" and file.processing_status == "pending"
    reason: PreviewReason | None = "processing" if is_waiting else file.failure_reason
    return Preview(
        kind=kind,
        processing_status=file.processing_status,
        reason=reason,
        message=_build_message(file, reason),
        pages=[PageSize(width=width, height=height) for width, height in file.page_sizes],
        has_text=file.has_text,
        is_text_truncated=file.is_text_truncated,
    )


async def render_page_image(
    storage: FileStorage,
    file: StoredFile,
    page_number: int,
    width: int,
    watermark_text: str | None = None,
) -> bytes:
    if not 1 <= page_number <= len(file.page_sizes):
        raise PageNotFoundError(page_number)
    path = get_preview_files(storage, file).pdf_path
    try:
        return await page_sandbox.run_function(
            render_page, path, page_number, width, watermark_text
        )
    except UnreadableFileError as error:
        raise InvalidInputError(error.reason, "This page can’t be shown.") from error


async def render_watermarked_page(
    storage: FileStorage, file: StoredFile, page_number: int, watermark_text: str
) -> bytes:
    """Return a JPEG for an outside recipient, with `watermark_text` tiled in its pixels."""
    return await render_page_image(storage, file, page_number, DEFAULT_PAGE_WIDTH, watermark_text)


async def load_file_text(session: AsyncSession, file: StoredFile) -> str:
    """An Office file's text includes notes and hidden sheets, so it is not for recipients."""
    return await session.scalar(select(StoredFile.text).where(StoredFile.id == file.id)) or ""


async def _load_text_with_offsets(session: AsyncSession, file: StoredFile) -> tuple[str, list[int]]:
    """One statement, since OCR can change both after `file` was loaded."""
    statement = select(StoredFile.text, StoredFile.page_offsets).where(StoredFile.id == file.id)
    text, page_offsets = (await session.execute(statement)).one()
    return text or "", page_offsets


async def get_file_text(session: AsyncSession, file: StoredFile) -> FileText:
    text, page_offsets = await _load_text_with_offsets(session, file)
    lengths = (count_code_units(text[start:end]) for start, end in pairwise([0, *page_offsets]))
    return FileText(
        text=text, page_offsets=list(accumulate(lengths)), is_truncated=file.is_text_truncated
    )


async def find_matches(
    session: AsyncSession, storage: FileStorage, file: StoredFile, query: str
) -> FileMatches:
    text, page_offsets = await _load_text_with_offsets(session, file)
    # Releases the connection while the sandbox works.
    await session.commit()
    files, limit = get_preview_files(storage, file), MAX_MATCH_COUNT + 1
    try:
        text_matches = await match_sandbox.run_function(
            find_text_matches, text, page_offsets, query, limit
        )
        page_matches = []
        if file.page_sizes:
            page_matches = await match_sandbox.run_function(find_page_matches, files, query, limit)
    except UnreadableFileError as error:
        raise InvalidInputError(error.reason, "This file can’t be searched.") from error
    return FileMatches.model_validate(
        {
            "page_matches": page_matches[:MAX_MATCH_COUNT],
            "text_matches": text_matches[:MAX_MATCH_COUNT],
            "is_truncated": limit in (len(page_matches), len(text_matches)),
        }
    )
