from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.emails import render_email
from sheaf.errors import ConflictError, GoneError, NoAccessError
from sheaf.models.accounts import User
from sheaf.models.companies import Invite, Member, MemberKind
from sheaf.models.folders import Folder
from sheaf.runtime import Runtime
from sheaf.schemas.companies import MemberProfile
from sheaf.schemas.grants import GrantCreate
from sheaf.schemas.invites import InviteCreate, SentInvite
from sheaf.services.access import get_folder_access, is_admin, require_admin, select_folder_role
from sheaf.services.events import publish_change
from sheaf.services.grants import save_grant
from sheaf.services.job_queue import enqueue_job
from sheaf.services.locks import lock_company
from sheaf.services.member_removal import end_membership
from sheaf.services.members import load_member
from sheaf.services.reporting_lines import get_eligible_superior

INVITE_LIFETIME = timedelta(days=14)


async def create_invite(session: AsyncSession, inviter: Member, body: InviteCreate) -> SentInvite:
    """Inviting an address whose invite is pending renews and resends that invite."""
    await lock_company(session, inviter.company_id)
    if body.folder_id is None or body.role is None:
        member = await _add_staff_member(session, inviter, body)
    else:
        await get_folder_access(session, inviter, body.folder_id, "share_with_partners")
        member = await _get_or_add_member(session, inviter, body.email, "partner")
        grant = GrantCreate(
            target_type="folder", target_id=body.folder_id, member_id=member.id, role=body.role
        )
        await save_grant(session, inviter, grant)
    if member.status == "active":
        return SentInvite(id=None, member_id=member.id, email=member.email, expires_at=None)
    invite = await issue_invite(session, inviter, member, body.folder_id)
    return SentInvite(
        id=invite.id, member_id=member.id, email=member.email, expires_at=invite.expires_at
    )


async def _add_staff_member(session: AsyncSession, inviter: Member, body: InviteCreate) -> Member:
    await require_admin(session, inviter)
    superior_id = body.superior_id or inviter.id
    superior = await get_eligible_superior(session, inviter.company_id, superior_id)
    member = await _get_or_add_member(session, inviter, body.email, "staff")
    if member.status == "active":
        raise ConflictError("already_member", f"{member.email} is already a member.")
    member.superior_id = member.superior_id or superior.id
    return member


async def _get_or_add_member(
    session: AsyncSession, inviter: Member, email: str, kind: MemberKind
) -> Member:
    member = await session.scalar(
        select(Member).where(
            Member.company_id == inviter.company_id,
            Member.email == email,
            Member.status != "removed",
        )
    )
    if member is None:
        member = Member(
            company_id=inviter.company_id,
            # A placeholder until the member enters their name on acceptance.
            display_name=email.partition("@")[0],
            email=email,
            kind=kind,
            status="invited",
        )
        session.add(member)
        await session.flush()
    if member.kind != kind:
        description = "on the staff" if member.is_staff else "a partner"
        raise ConflictError("already_member", f"{email} is already {description}.")
    return member


async def issue_invite(
    session: AsyncSession, inviter: Member, member: Member, folder_id: UUID | None
) -> Invite:
    invite = await session.scalar(select(Invite).where(Invite.member_id == member.id))
    invite = invite or Invite(company_id=member.company_id, member_id=member.id)
    invite.invited_by_id = inviter.id
    invite.folder_id = folder_id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    session.add(invite)
    await session.flush()
    enqueue_job(session, "delivery", "send_invite_email", {"invite_id": str(invite.id)})
    await publish_change(session, member.company_id, "members")
    return invite


async def _lock_sent_invite(session: AsyncSession, admin: Member, invite_id: UUID) -> Invite:
    await lock_company(session, admin.company_id)
    await require_admin(session, admin)
    invite = await session.get(Invite, invite_id)
    if invite is None or invite.company_id != admin.company_id:
        raise NoAccessError
    return invite


async def resend_invite(session: AsyncSession, admin: Member, invite_id: UUID) -> None:
    """`admin` becomes the inviter, which revives an invite whose inviter lost their rights."""
    invite = await _lock_sent_invite(session, admin, invite_id)
    invitee = await load_member(session, invite.member_id)
    await issue_invite(session, admin, invitee, invite.folder_id)


async def cancel_invite(session: AsyncSession, admin: Member, invite_id: UUID) -> None:
    invite = await _lock_sent_invite(session, admin, invite_id)
    await end_membership(session, await load_member(session, invite.member_id))


async def send_invite_email(runtime: Runtime, invite_id: UUID) -> None:
    async with runtime.sessions() as session:
        invite = await session.get(Invite, invite_id)
        if invite is None:
            return
        member = await load_member(session, invite.member_id)
        inviter = await load_member(session, invite.invited_by_id)
    email = render_email(
        "invite",
        member.email,
        f"{inviter.display_name} invited you to {member.company.name} on Sheaf",
        inviter_name=inviter.display_name,
        company_name=member.company.name,
        email=member.email,
        is_partner=not member.is_staff,
    )
    await runtime.mailer.send_email(email)


async def _can_inviter_still_invite(session: AsyncSession, invite: Invite) -> bool:
    inviter = await load_member(session, invite.invited_by_id)
    if invite.folder_id is None:
        return await is_admin(session, inviter)
    role = await session.scalar(
        select(select_folder_role(inviter))
        .select_from(Folder)
        .where(Folder.id == invite.folder_id, Folder.is_shared)
    )
    return role == "manage"


async def _lock_received_invite(session: AsyncSession, user: User, invite_id: UUID) -> Invite:
    statement = (
        select(Invite)
        .join(Member, Member.id == Invite.member_id)
        .where(Invite.id == invite_id, Member.email == user.email)
    )
    company_id = await session.scalar(statement.with_only_columns(Invite.company_id))
    if company_id is not None:
        await lock_company(session, company_id)
    invite = await session.scalar(statement)
    if invite is None:
        raise NoAccessError
    return invite


async def decline_invite(session: AsyncSession, user: User, invite_id: UUID) -> None:
    invite = await _lock_received_invite(session, user, invite_id)
    await end_membership(session, await load_member(session, invite.member_id))


async def accept_invite(
    session: AsyncSession, user: User, invite_id: UUID, profile: MemberProfile
) -> Member:
    invite = await _lock_received_invite(session, user, invite_id)
    is_expired = invite.expires_at <= get_current_time()
    if is_expired or not await _can_inviter_still_invite(session, invite):
        raise GoneError("invite_expired", "This invite is no longer valid. Ask for a new one.")

    member = await load_member(session, invite.member_id)
    member.user_id = user.id
    member.status = "active"
    member.display_name = profile.display_name
    member.time_zone = profile.time_zone
    await session.delete(invite)
    await session.flush()
    await publish_change(session, member.company_id, "members")
    return member
