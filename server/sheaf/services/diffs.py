"""Comparing two versions of a document."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.diff import diff_lines
from sheaf.content.html_lines import parse_lines, split_lines
from sheaf.limits import MAX_RICH_TEXT_BYTES
from sheaf.models.companies import Member
from sheaf.models.documents import Version
from sheaf.models.files import StoredFile
from sheaf.schemas.diffs import DiffBlock, VersionDiff
from sheaf.services.access import get_document_access
from sheaf.services.cpu_work import run_text_work
from sheaf.services.version_history import build_version_summary, load_version_rows


def serialize_diff(header: VersionDiff, old_source: str, new_source: str) -> str:
    """Return `header` as JSON, completed with the diff of two HTML or extracted texts."""
    read_lines = split_lines if header.to_version.file else parse_lines
    diff = diff_lines(read_lines(old_source), read_lines(new_source))
    header.blocks = [DiffBlock.model_validate(block) for block in diff.blocks]
    header.added_word_count = diff.added_word_count
    header.removed_word_count = diff.removed_word_count
    return header.model_dump_json(by_alias=True)


async def compare_versions(
    session: AsyncSession,
    member: Member,
    document_id: UUID,
    requested_numbers: tuple[int | None, int | None],
    *,
    includes_file_text: bool,
) -> str:
    """Return a `VersionDiff` as JSON, which is serialized off the event loop too."""
    access = await get_document_access(session, member, document_id)
    from_number, to_number = requested_numbers
    to_number = to_number or access.document.current_version
    numbers = (from_number or max(to_number - 1, 1), to_number)
    has_text = func.octet_length(StoredFile.text).between(1, MAX_RICH_TEXT_BYTES)
    old, new = await load_version_rows(
        session, document_id, numbers, Version.content_html, has_text.label("has_text")
    )
    is_file = new.StoredFile is not None
    header = VersionDiff(
        from_version=build_version_summary(member, access, old),
        to_version=build_version_summary(member, access, new),
        can_compare_text=not is_file or bool(old.has_text and new.has_text),
        is_identical=(old.content_html, old.StoredFile) == (new.content_html, new.StoredFile),
    )
    if not is_file:
        old_source, new_source = old.content_html, new.content_html
    elif includes_file_text and header.can_compare_text:
        old_source = await _load_file_text(session, old.StoredFile)
        new_source = await _load_file_text(session, new.StoredFile)
    else:
        return header.model_dump_json(by_alias=True)
    # Ends the read-only transaction, so that a long diff holds no pooled connection.
    await session.commit()
    return await run_text_work(serialize_diff, header, old_source, new_source)


async def _load_file_text(session: AsyncSession, file: StoredFile) -> str:
    return await session.scalar(select(StoredFile.text).where(StoredFile.id == file.id)) or ""
