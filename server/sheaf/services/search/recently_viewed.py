from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.documents import Document, ReadMark
from sheaf.schemas.search import RecentDocument
from sheaf.services.access import get_visible_paths
from sheaf.services.item_rows import build_document_item, select_document_rows

_visit = aliased(ReadMark, name="visit")


async def list_recently_viewed(
    session: AsyncSession, member: Member, limit: int
) -> list[RecentDocument]:
    statement = (
        select_document_rows(member)
        .add_columns(_visit.viewed_at)
        .join(_visit, and_(_visit.document_id == Document.id, _visit.member_id == member.id))
        .order_by(_visit.viewed_at.desc())
        .limit(limit)
    )
    rows = (await session.execute(statement)).all()
    paths = await get_visible_paths(session, member, {row.Document.folder_id for row in rows})
    return [
        RecentDocument(
            **vars(build_document_item(member, row)),
            path=paths[row.Document.folder_id],
            viewed_at=row.viewed_at,
        )
        for row in rows
    ]
