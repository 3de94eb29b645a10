from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, CurrentMember, Session
from sheaf.schemas.accounts import Account, Membership
from sheaf.schemas.members import MembershipUpdate
from sheaf.services import account_deletion, accounts, members

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(session: Session, identity: CurrentIdentity) -> Account:
    return await accounts.get_account(session, identity)


@router.delete("/me", status_code=204)
async def delete_account(session: Session, identity: CurrentIdentity) -> None:
    """Refused with 409 while the user owns a company."""
    await account_deletion.delete_account(session, identity.user)


@router.delete("/me/sessions", status_code=204)
async def end_all_sessions(session: Session, identity: CurrentIdentity) -> None:
    """Signs out every device, including the caller's."""
    await accounts.end_all_sessions(session, identity.user)


@router.patch("/me/membership")
async def update_membership(
    body: MembershipUpdate, session: Session, member: CurrentMember
) -> Membership:
    await members.change_display_name(session, member, body.display_name)
    return await accounts.describe_membership(session, member)
