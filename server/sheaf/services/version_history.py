"""Reading a document's versions."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.file_types import get_document_type
from sheaf.errors import ProductError
from sheaf.models.approvals import ApprovalRequest
from sheaf.models.companies import Member
from sheaf.models.documents import Version
from sheaf.models.files import StoredFile
from sheaf.schemas.common import Page, PositiveInteger
from sheaf.schemas.files import FileSummary
from sheaf.schemas.version_history import SaveImpact, VersionDetail, VersionSummary
from sheaf.services.access import DocumentAccess, get_document_access
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.participants import describe_participant, mask_version_note
from sheaf.services.previews import describe_preview
from sheaf.services.shares import count_live_shares

VersionRow = Row[*tuple[Any, ...]]

CURSOR_KEY = TypeAdapter(tuple[PositiveInteger])


class UnknownVersionError(ProductError):
    status_code = 404

    def __init__(self, number: int) -> None:
        super().__init__("unknown_version", f"This document has no version {number}.")


def _select_versions(document_id: UUID) -> Select[*tuple[Any, ...]]:
    approval_status = (
        select(ApprovalRequest.status)
        .where(
            ApprovalRequest.document_id == document_id,
            ApprovalRequest.version_number == Version.number,
            ApprovalRequest.status != "cancelled",
        )
        .order_by((ApprovalRequest.status == "approved").desc(), ApprovalRequest.created_at.desc())
        .limit(1)
    )
    return (
        select(Version, Member, StoredFile, approval_status.label("approval_status"))
        .join_from(Version, Member, Member.id == Version.author_id)
        .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
        .where(Version.document_id == document_id)
    )


def build_version_summary(
    viewer: Member, access: DocumentAccess, row: VersionRow
) -> VersionSummary:
    version, file = row.Version, row.StoredFile
    return VersionSummary(
        id=version.id,
        number=version.number,
        author=describe_participant(viewer, row.Member, in_collect=access.folder.in_collect),
        note=mask_version_note(viewer, version.note, in_collect=access.folder.in_collect),
        created_at=version.created_at,
        size_bytes=version.size_bytes,
        added_word_count=version.added_word_count,
        removed_word_count=version.removed_word_count,
        document_type=get_document_type(file.name) if file else "richtext",
        file_extension=file.extension if file else None,
        file=FileSummary.from_file(file) if file else None,
        approval_status=row.approval_status,
    )


async def load_version_rows(
    session: AsyncSession, document_id: UUID, numbers: Collection[int], *columns: Any
) -> list[VersionRow]:
    """Return a row per number, in order, with `columns` added. The caller has checked access."""
    statement = _select_versions(document_id).add_columns(*columns)
    result = await session.execute(statement.where(Version.number.in_(numbers)))
    rows_by_number = {row.Version.number: row for row in result}
    for number in numbers:
        if number not in rows_by_number:
            raise UnknownVersionError(number)
    return [rows_by_number[number] for number in numbers]


async def list_versions(
    session: AsyncSession, member: Member, document_id: UUID, cursor: str | None, limit: int
) -> Page[VersionSummary]:
    access = await get_document_access(session, member, document_id)
    statement = _select_versions(document_id).order_by(Version.number.desc()).limit(limit)
    if cursor is not None:
        (last_number,) = decode_cursor(cursor, CURSOR_KEY)
        statement = statement.where(Version.number < last_number)
    items = [build_version_summary(member, access, row) for row in await session.execute(statement)]
    has_more = bool(items) and items[-1].number > 1
    return Page(items=items, next_cursor=encode_cursor(items[-1].number) if has_more else None)


async def get_version(
    session: AsyncSession, member: Member, document_id: UUID, number: int
) -> VersionDetail:
    access = await get_document_access(session, member, document_id)
    (row,) = await load_version_rows(session, document_id, [number], Version.content_html)
    summary = build_version_summary(member, access, row)
    preview = describe_preview(row.StoredFile) if row.StoredFile else None
    return VersionDetail(**dict(summary), content_html=row.content_html, preview=preview)


async def get_save_impact(session: AsyncSession, member: Member, document_id: UUID) -> SaveImpact:
    document = (await get_document_access(session, member, document_id, "edit")).document
    return SaveImpact(
        current_version=document.current_version,
        outside_link_count=await count_live_shares(session, document_id),
        cancels_approval=document.approval_status == "pending",
    )
