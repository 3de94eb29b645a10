from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError
from sheaf.models.accounts import SignInCode, User
from sheaf.models.companies import Member
from sheaf.services.accounts import end_all_sessions
from sheaf.services.locks import lock_company
from sheaf.services.member_removal import end_membership
from sheaf.services.members import load_member


async def delete_account(session: AsyncSession, user: User) -> None:
    """Companies keep the user's work under their display name, without their email address."""
    # The row lock keeps a concurrent request from adding a membership.
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    memberships = await session.execute(
        select(Member.id, Member.company_id)
        .where(Member.user_id == user.id, Member.status == "active")
        # One lock order for all users prevents deadlocks.
        .order_by(Member.company_id)
    )
    members = []
    for member_id, company_id in memberships.all():
        await lock_company(session, company_id)
        members.append(await load_member(session, member_id))

    if owned_names := [member.company.name for member in members if member.is_owner]:
        raise ConflictError(
            "owner_must_transfer",
            f"Transfer ownership of {', '.join(owned_names)} before you delete your account.",
        )
    for member in members:
        await end_membership(session, member, "Deleted their account")
    await end_all_sessions(session, user)
    await session.execute(update(Member).where(Member.user_id == user.id).values(email=""))
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
