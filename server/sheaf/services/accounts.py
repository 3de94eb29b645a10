from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.clock import get_current_time
from sheaf.models.accounts import User, UserSession
from sheaf.models.companies import Company, Invite, Member
from sheaf.schemas.accounts import Account, Membership, ReceivedInvite
from sheaf.services.access import is_admin
from sheaf.services.activity.feed import count_unread_items
from sheaf.services.sessions import Identity, end_sessions


async def describe_membership(session: AsyncSession, member: Member) -> Membership:
    return Membership(
        member_id=member.id,
        company_id=member.company_id,
        company_name=member.company.name,
        display_name=member.display_name,
        kind=member.kind,
        root_folder_id=member.company.root_folder_id,
        time_zone=member.time_zone,
        is_owner=member.is_owner,
        is_admin=await is_admin(session, member),
        unread_count=await count_unread_items(session, member),
    )


async def _list_received_invites(session: AsyncSession, email: str) -> list[ReceivedInvite]:
    inviter = aliased(Member)
    statement = (
        select(
            Invite.id,
            Invite.expires_at,
            Member.kind,
            Company.name.label("company_name"),
            inviter.display_name.label("inviter_name"),
        )
        .join(Member, Member.id == Invite.member_id)
        .join(Company, Company.id == Invite.company_id)
        .join(inviter, inviter.id == Invite.invited_by_id)
        .where(Member.email == email, Invite.expires_at > get_current_time())
        .order_by(Invite.created_at.desc())
    )
    return [ReceivedInvite.model_validate(row) for row in await session.execute(statement)]


async def get_account(session: AsyncSession, identity: Identity) -> Account:
    members = sorted(identity.members, key=lambda member: member.created_at)
    return Account(
        user_id=identity.user.id,
        email=identity.user.email,
        memberships=[
            await describe_membership(session, member)
            for member in members
            if member.status == "active"
        ],
        invites=await _list_received_invites(session, identity.user.email),
    )


async def end_all_sessions(session: AsyncSession, user: User) -> None:
    await end_sessions(session, UserSession.user_id == user.id)
