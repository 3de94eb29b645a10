"""Uploads: storing, attaching, and authorizing a download."""

import unicodedata
from collections.abc import AsyncIterable, AsyncIterator
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.content.file_types import get_mime_type
from sheaf.errors import InvalidInputError, NoAccessError, TooLargeError
from sheaf.limits import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.models.work import Run, StepLog
from sheaf.runtime import Runtime
from sheaf.services.access import can_open_document, can_read_record
from sheaf.services.file_deletion import enqueue_deletion, is_unreferenced
from sheaf.services.job_queue import complete_job

MAX_FILE_NAME_LENGTH = 255
INTERRUPTED_WRITE_AGE = timedelta(days=1)


def normalize_file_name(name: str) -> str:
    """Drop the directory and control characters, which no client should have sent."""
    base_name = name.replace("\\", "/").rpartition("/")[2]
    characters = (char for char in base_name if unicodedata.category(char) not in {"Cc", "Cs"})
    normalized = unicodedata.normalize("NFC", "".join(characters)).strip()
    if not 1 <= len(normalized) <= MAX_FILE_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_file_name", f"A file name must have 1 to {MAX_FILE_NAME_LENGTH} characters."
        )
    return normalized


async def _limit_size(chunks: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    size_bytes = 0
    async for chunk in chunks:
        size_bytes += len(chunk)
        if size_bytes > MAX_FILE_BYTES:
            raise TooLargeError("file_too_large", FILE_TOO_LARGE_MESSAGE)
        yield chunk


async def store_file(
    runtime: Runtime, member: Member, name: str, chunks: AsyncIterable[bytes]
) -> StoredFile:
    """The row commits, in its own transaction, only after the bytes are durable."""
    name = normalize_file_name(name)
    ref = uuid4()
    # If the process dies before the row commits, this job deletes what was written.
    async with runtime.sessions.begin() as session:
        deletion_job = enqueue_deletion(session, ref, get_current_time() + INTERRUPTED_WRITE_AGE)
    size_bytes = await runtime.storage.write_file(ref, _limit_size(chunks))
    file = StoredFile(
        id=ref,
        company_id=member.company_id,
        uploader_id=member.id,
        name=name,
        mime=get_mime_type(name),
        size_bytes=size_bytes,
    )
    async with runtime.sessions.begin() as session:
        session.add(file)
        await complete_job(session, deletion_job)
    return file


async def get_attachable_file(session: AsyncSession, member: Member, ref: UUID) -> StoredFile:
    """Only its uploader attaches a file, and only one that they can still read."""
    file = await get_readable_file(session, member, ref)
    if file.uploader_id != member.id:
        raise NoAccessError
    return file


def can_read_file(member: Member) -> ColumnElement[bool]:
    in_visible_version = exists().where(
        Version.file_ref == StoredFile.id,
        Document.id == Version.document_id,
        Folder.id == Document.folder_id,
        can_open_document(member),
    )
    in_visible_step_log = exists().where(
        StepLog.file_ref == StoredFile.id,
        Run.id == StepLog.run_id,
        can_read_record(member, Run.member_id),
    )
    is_own_upload = and_(StoredFile.uploader_id == member.id, is_unreferenced())
    return and_(
        StoredFile.company_id == member.company_id,
        or_(in_visible_version, in_visible_step_log, is_own_upload),
    )


async def get_readable_file(session: AsyncSession, member: Member, ref: UUID) -> StoredFile:
    file = await session.scalar(
        select(StoredFile).where(StoredFile.id == ref, can_read_file(member))
    )
    if file is None:
        raise NoAccessError
    return file
