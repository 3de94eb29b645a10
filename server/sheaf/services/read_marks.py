from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import InvalidInputError
from sheaf.models.companies import Member
from sheaf.models.documents import ReadMark
from sheaf.services.access import get_document_access
from sheaf.services.events import mark_document_activity_read


async def store_read_mark(
    session: AsyncSession, member: Member, document_id: UUID, version_number: int
) -> None:
    """The mark only moves forward, so a device with an older cached copy cannot undo a read."""
    await session.execute(
        insert(ReadMark)
        .values(
            company_id=member.company_id,
            member_id=member.id,
            document_id=document_id,
            last_viewed_version=version_number,
        )
        .on_conflict_do_update(
            index_elements=[ReadMark.document_id, ReadMark.member_id],
            set_={
                "last_viewed_version": func.greatest(ReadMark.last_viewed_version, version_number),
                "viewed_at": get_current_time(),
            },
        )
    )


async def set_read_mark(
    session: AsyncSession, member: Member, document_id: UUID, version_number: int
) -> None:
    document = (await get_document_access(session, member, document_id)).document
    if version_number > document.current_version:
        raise InvalidInputError(
            "unknown_version",
            f"versionNumber {version_number} exceeds currentVersion {document.current_version}",
        )
    await store_read_mark(session, member, document_id, version_number)
    await mark_document_activity_read(session, member, document_id, version_number)
