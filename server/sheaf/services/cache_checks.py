"""Tells a phone which of its cached folders, documents and files the member can still open."""

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.schemas.offline import CacheCheck, CacheCheckRequest, CheckedItem
from sheaf.services.access import can_open_document, can_open_folder, get_visible_paths
from sheaf.services.files import can_read_file
from sheaf.services.search.follows import follows_document, follows_folder


async def check_cache(session: AsyncSession, member: Member, body: CacheCheckRequest) -> CacheCheck:
    documents = (
        select(Document.id, Document.title, Document.folder_id, Document.created_by_id)
        .add_columns(follows_document(member))
        .join(Folder, Folder.id == Document.folder_id)
        .where(Document.id.in_(body.item_ids), can_open_document(member))
    )
    # Every member can list the root folder, with or without a role on it.
    is_root = Folder.id == member.company.root_folder_id
    folders = (
        select(Folder.id, Folder.name, Folder.parent_id, Folder.created_by_id)
        .add_columns(follows_folder(member))
        .where(Folder.id.in_(body.item_ids), or_(is_root, can_open_folder(member)))
    )
    rows = [*await session.execute(documents), *await session.execute(folders)]
    paths = await get_visible_paths(session, member, {row[2] for row in rows if row[2]})
    file_refs = await session.scalars(
        select(StoredFile.id).where(StoredFile.id.in_(body.file_refs), can_read_file(member))
    )
    items = [
        CheckedItem(
            id=item_id,
            title=title,
            path=paths.get(parent_id, []),
            created_by_id=created_by_id,
            is_followed=is_followed,
        )
        for item_id, title, parent_id, created_by_id, is_followed in rows
    ]
    return CacheCheck(items=items, file_refs=list(file_refs))
