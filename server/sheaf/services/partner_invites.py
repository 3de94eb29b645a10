from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Invite, Member
from sheaf.models.grants import Grant


async def withdraw_folder_invites(session: AsyncSession, folder_id: UUID) -> None:
    """Settle the pending invites to the folder whose partner no longer has a grant on it.

    An invite moves to another folder that the partner was invited to, or else it is withdrawn.
    """
    has_grant = select(Grant).where(Grant.member_id == Member.id, Grant.folder_id == folder_id)
    rows = await session.execute(
        select(Invite, Member)
        .join(Member, Member.id == Invite.member_id)
        .where(Invite.folder_id == folder_id, ~has_grant.exists())
    )
    for invite, partner in rows:
        grant = await session.scalar(select(Grant).where(Grant.member_id == partner.id).limit(1))
        if grant is not None and grant.granted_by_id is not None:
            invite.folder_id, invite.invited_by_id = grant.folder_id, grant.granted_by_id
        else:
            await session.delete(invite)
            partner.status = "removed"
