from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Invite, Member
from sheaf.models.grants import Grant


async def withdraw_unsupported_invites(session: AsyncSession, company_id: UUID) -> None:
    """Settle the pending invites whose partner no longer has a grant on the invite's folder.

    An invite moves to another folder that the partner was invited to, or else it is withdrawn.
    """
    has_grant = select(Grant.id).where(
        Grant.member_id == Invite.member_id, Grant.folder_id == Invite.folder_id
    )
    rows = await session.execute(
        select(Invite, Member)
        .join(Member, Member.id == Invite.member_id)
        .where(Invite.company_id == company_id, Invite.folder_id.is_not(None), ~has_grant.exists())
    )
    for invite, partner in rows:
        grant = await session.scalar(select(Grant).where(Grant.member_id == partner.id).limit(1))
        if grant is not None and grant.granted_by_id is not None:
            invite.folder_id, invite.invited_by_id = grant.folder_id, grant.granted_by_id
        else:
            await session.delete(invite)
            partner.status = "removed"
