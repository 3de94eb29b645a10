from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import InvalidInputError
from sheaf.models.companies import Member
from sheaf.models.folders import Folder
from sheaf.models.grants import Action, Grant
from sheaf.schemas.folders import FolderCreate, FolderDetail, FolderUpdate
from sheaf.services.access import get_folder_access, get_grantable_roles, get_visible_paths
from sheaf.services.access_changes import apply_access_loss
from sheaf.services.events import publish_change
from sheaf.services.folder_tree import insert_folder, refresh_inherited_flags
from sheaf.services.locks import lock_company
from sheaf.services.search import index_folder


async def get_folder(session: AsyncSession, member: Member, folder_id: UUID) -> FolderDetail:
    access = await get_folder_access(session, member, folder_id)
    folder = access.folder
    paths = await get_visible_paths(session, member, [folder.id])
    return FolderDetail(
        id=folder.id,
        name=folder.name,
        is_root=folder.parent_id is None,
        path=paths[folder.id][:-1],
        role=access.role,
        allowed_actions=access.actions,
        grantable_roles=get_grantable_roles(member, access.role),
        is_following=access.is_following,
        is_shared=folder.is_shared,
        collect_mode=folder.collect_mode,
        in_shared=folder.in_shared,
        in_collect=folder.in_collect,
        instructions=folder.instructions,
    )


async def create_folder(session: AsyncSession, member: Member, body: FolderCreate) -> FolderDetail:
    await lock_company(session, member.company_id)
    await get_folder_access(session, member, body.parent_id, "create_folder")
    folder = Folder(
        company_id=member.company_id,
        parent_id=body.parent_id,
        name=body.name,
        created_by_id=member.id,
    )
    await insert_folder(session, folder)
    await index_folder(session, folder)
    await publish_change(session, member.company_id, "folder", folder.id)
    return await get_folder(session, member, folder.id)


async def update_folder(
    session: AsyncSession, member: Member, folder_id: UUID, body: FolderUpdate
) -> FolderDetail:
    await lock_company(session, member.company_id)
    changes_sharing = bool(body.model_dump(exclude_none=True).keys() - {"name"})
    action: Action = "share_with_partners" if changes_sharing else "rename"
    folder = (await get_folder_access(session, member, folder_id, action)).folder
    if body.name is not None:
        folder.name = body.name
        folder.updated_at = get_current_time()
        await index_folder(session, folder)
    if changes_sharing:
        await _update_sharing(session, folder, body)
    await publish_change(session, member.company_id, "folder", folder.id)
    return await get_folder(session, member, folder.id)


async def _update_sharing(session: AsyncSession, folder: Folder, body: FolderUpdate) -> None:
    if body.is_shared is not None:
        folder.is_shared = body.is_shared
    if body.collect_mode and not folder.is_shared:
        raise InvalidInputError("folder_not_shared", "Share the folder before turning Collect on.")
    if body.collect_mode is not None:
        folder.collect_mode = body.collect_mode
    if body.instructions is not None:
        folder.instructions = body.instructions
    if not folder.is_shared:
        folder.collect_mode = False
        partner_ids = select(Member.id).where(
            Member.company_id == folder.company_id, Member.kind == "partner"
        )
        await session.execute(
            delete(Grant).where(Grant.folder_id == folder.id, Grant.member_id.in_(partner_ids))
        )
    await refresh_inherited_flags(session, folder)
    await apply_access_loss(session, folder.company_id, folder)
