from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.schemas.common import PathSegment
from sheaf.services.access.conditions import can_open_folder


async def get_visible_paths(
    session: AsyncSession, member: Member, folder_ids: Collection[UUID]
) -> dict[UUID, list[PathSegment]]:
    """Map each folder to its path, from the highest visible ancestor down to the folder itself.

    The root folder is left out. A folder that the member cannot open has an empty path.
    """
    statement = (
        select(FolderAncestor.folder_id, Folder.id, Folder.name)
        .join(Folder, Folder.id == FolderAncestor.ancestor_id)
        .where(
            FolderAncestor.folder_id.in_(folder_ids),
            Folder.parent_id.is_not(None),
            can_open_folder(member),
        )
        .order_by(FolderAncestor.distance.desc())
    )
    paths: dict[UUID, list[PathSegment]] = {folder_id: [] for folder_id in folder_ids}
    for folder_id, ancestor_id, name in await session.execute(statement):
        paths[folder_id].append(PathSegment(id=ancestor_id, name=name))
    return paths
