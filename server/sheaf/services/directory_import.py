"""Imports a directory tree into a folder, without notifying anyone.

An imported item's id is derived from its parent's id and its name on disk. A later run therefore
recognizes the item, even after a member has renamed, moved or trashed it.
"""

import asyncio
import os
import stat
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID, uuid5

import aiofiles
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError, ProductError, TooLargeError
from sheaf.limits import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from sheaf.models.companies import Member
from sheaf.models.documents import Document, ReadMark, Version
from sheaf.models.folders import Folder
from sheaf.runtime import Runtime
from sheaf.services.access import get_folder_access
from sheaf.services.documents import insert_document
from sheaf.services.events import publish_change
from sheaf.services.files import normalize_file_name, store_file
from sheaf.services.folder_tree import insert_folder
from sheaf.services.locks import lock_client_id, lock_company, lock_folder
from sheaf.services.search import index_folder
from sheaf.services.versions import Content, insert_version

MAX_FOLDER_NAME_LENGTH = 80
MAX_TITLE_LENGTH = 120
CHUNK_BYTES = 1024 * 1024
HIDDEN_NAME_PREFIXES = (".", "~$")
SYSTEM_NAMES = {"thumbs.db", "desktop.ini", "__macosx", "$recycle.bin"}


@dataclass(frozen=True)
class ImportResult:
    """The outcome for one file, or for a directory that was skipped with its content."""

    path: Path
    is_new: bool = False
    skip_reason: str | None = None


def derive_item_id(parent_id: UUID, path: Path) -> UUID:
    # Hexadecimal, because a name on disk need not be valid Unicode.
    return uuid5(parent_id, os.fsencode(path.name).hex())


def build_item_name(path: Path, max_length: int) -> str:
    name = " ".join(normalize_file_name(path.name.replace("\\", " ")).split())
    return name if len(name) <= max_length else f"{name[: max_length - 1]}…"


def get_modification_time(status: os.stat_result) -> datetime:
    return datetime.fromtimestamp(max(0, min(status.st_mtime, get_current_time().timestamp())), UTC)


def check_importable(path: Path, status: os.stat_result) -> None:
    if path.name.startswith(HIDDEN_NAME_PREFIXES) or path.name.lower() in SYSTEM_NAMES:
        raise InvalidInputError("hidden_file", "Hidden or system file")
    if stat.S_ISLNK(status.st_mode):
        raise InvalidInputError("symbolic_link", "Symbolic link")
    if not (stat.S_ISREG(status.st_mode) or stat.S_ISDIR(status.st_mode)):
        raise InvalidInputError("special_file", "Not a regular file")
    if status.st_size > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", FILE_TOO_LARGE_MESSAGE)


async def read_file_chunks(path: Path) -> AsyncIterator[bytes]:
    try:
        async with aiofiles.open(path, "rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk
    except OSError as error:
        raise build_read_error(error) from error


def build_read_error(error: OSError) -> ProductError:
    """A source that cannot be read is skipped, whereas an error in the storage ends the import."""
    return InvalidInputError("unreadable", f"Cannot be read: {error.strerror}")


def read_entry(path: Path) -> tuple[os.stat_result, list[Path] | None]:
    """Return the status of an importable entry, and its children if it is a directory."""
    try:
        status = path.lstat()
        check_importable(path, status)
        return status, sorted(path.iterdir()) if stat.S_ISDIR(status.st_mode) else None
    except OSError as error:
        raise build_read_error(error) from error


@dataclass(frozen=True)
class DirectoryImporter:
    runtime: Runtime
    member: Member

    async def import_entries(
        self, paths: list[Path], folder_id: UUID
    ) -> AsyncIterator[ImportResult]:
        for path in paths:
            try:
                status, children = await asyncio.to_thread(read_entry, path)
                if children is None:
                    yield ImportResult(
                        path, is_new=await self._import_file(path, status, folder_id)
                    )
                else:
                    subfolder_id = await self._import_folder(path, status, folder_id)
                    async for result in self.import_entries(children, subfolder_id):
                        yield result
            except ProductError as error:
                yield ImportResult(path, skip_reason=error.message)

    async def _import_folder(self, path: Path, status: os.stat_result, parent_id: UUID) -> UUID:
        folder_id = derive_item_id(parent_id, path)
        async with self.runtime.sessions.begin() as session:
            await lock_company(session, self.member.company_id)
            if folder := await session.get(Folder, folder_id):
                if folder.in_trash:
                    raise ConflictError("in_trash", "Imported before, and now in the trash")
                return folder_id
            await get_folder_access(session, self.member, parent_id, "create_folder")
            folder = Folder(
                id=folder_id,
                company_id=self.member.company_id,
                parent_id=parent_id,
                name=build_item_name(path, MAX_FOLDER_NAME_LENGTH),
                created_by_id=self.member.id,
                created_at=get_modification_time(status),
                updated_at=get_modification_time(status),
            )
            await insert_folder(session, folder)
            await index_folder(session, folder)
            await publish_change(session, folder.company_id, "folder", parent_id)
        return folder_id

    async def _is_imported(
        self, session: AsyncSession, document_id: UUID, status: os.stat_result
    ) -> bool:
        first_version = await session.scalar(
            select(Version).where(Version.document_id == document_id, Version.number == 1)
        )
        if first_version is None:
            return False
        # A future modification time was stored as the time of the import, and is not a change.
        is_past = status.st_mtime <= get_current_time().timestamp()
        is_newer = is_past and first_version.created_at < get_modification_time(status)
        if first_version.size_bytes != status.st_size or is_newer:
            raise ConflictError(
                "changed", "Changed since it was imported; upload it as a new version"
            )
        return True

    async def _import_file(self, path: Path, status: os.stat_result, folder_id: UUID) -> bool:
        """Return False if an earlier run imported the file."""
        document_id = derive_item_id(folder_id, path)
        async with self.runtime.sessions() as session:
            if await self._is_imported(session, document_id, status):
                return False
            await get_folder_access(session, self.member, folder_id, "upload")
        file_name = path.name.replace("\\", " ")
        file = await store_file(self.runtime, self.member, file_name, read_file_chunks(path))
        async with self.runtime.sessions.begin() as session:
            await lock_folder(session, folder_id)
            await get_folder_access(session, self.member, folder_id, "upload")
            await lock_client_id(session, document_id)
            if await session.get(Document, document_id):
                return False
            session.add(file)
            file.is_imported = True
            content, title = Content(file=file), build_item_name(path, MAX_TITLE_LENGTH)
            document = await insert_document(
                session, self.member, folder_id, title, content, document_id
            )
            version = await insert_version(session, self.member, document, content, "Imported")
            version.created_at = get_modification_time(status)
            document.created_at = document.updated_at = version.created_at
            # The member has not read the file, so it stays out of their recently viewed documents.
            await session.execute(delete(ReadMark).where(ReadMark.document_id == document_id))
            await publish_change(session, document.company_id, "document", document_id)
        return True
