from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, CurrentMember, Session
from sheaf.schemas.accounts import Membership
from sheaf.schemas.companies import MemberProfile
from sheaf.schemas.invites import InviteCreate, SentInvite
from sheaf.services import invites
from sheaf.services.accounts import describe_membership

router = APIRouter(prefix="/invites", tags=["invites"])


@router.post("", status_code=201)
async def create_invite(body: InviteCreate, session: Session, member: CurrentMember) -> SentInvite:
    return await invites.create_invite(session, member, body)


@router.post("/{invite_id}/accept")
async def accept_invite(
    invite_id: UUID, body: MemberProfile, session: Session, identity: CurrentIdentity
) -> Membership:
    member = await invites.accept_invite(session, identity.user, invite_id, body)
    return await describe_membership(session, member)


@router.post("/{invite_id}/decline", status_code=204)
async def decline_invite(invite_id: UUID, session: Session, identity: CurrentIdentity) -> None:
    await invites.decline_invite(session, identity.user, invite_id)


@router.post("/{invite_id}/resend", status_code=204)
async def resend_invite(invite_id: UUID, session: Session, member: CurrentMember) -> None:
    """Sends the email again and restarts the invite's 14 days."""
    await invites.resend_invite(session, member, invite_id)


@router.delete("/{invite_id}", status_code=204)
async def cancel_invite(invite_id: UUID, session: Session, member: CurrentMember) -> None:
    await invites.cancel_invite(session, member, invite_id)
