from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.schemas.common import PathSegment
from sheaf.services.access.conditions import can_open_folder
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters

PATHS_STATEMENT = (
    select(FolderAncestor.folder_id, Folder.id, Folder.name)
    .join(Folder, Folder.id == FolderAncestor.ancestor_id)
    .where(
        FolderAncestor.folder_id == any_(bindparam("folder_ids", type_=ARRAY(Uuid))),
        Folder.parent_id.is_not(None),
        can_open_folder(BOUND_MEMBER),
    )
    .order_by(FolderAncestor.distance.desc())
)


async def get_visible_paths(
    session: AsyncSession, member: Member, folder_ids: Collection[UUID]
) -> dict[UUID, list[PathSegment]]:
    """Map each folder to its path, from the highest visible ancestor down to the folder itself.

    The root folder is left out. A folder that the member cannot open has an empty path.
    """
    parameters = get_member_parameters(member) | {"folder_ids": list(folder_ids)}
    paths: dict[UUID, list[PathSegment]] = {folder_id: [] for folder_id in folder_ids}
    rows = (await session.execute(PATHS_STATEMENT, parameters)).all()
    for folder_id, ancestor_id, name in rows:
        paths[folder_id].append(PathSegment(id=ancestor_id, name=name))
    return paths
