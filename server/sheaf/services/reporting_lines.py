from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError, InvalidInputError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.services.access import require_admin, select_superior_ids
from sheaf.services.events import publish_change
from sheaf.services.members import get_current_member, lock_membership


async def get_eligible_superior(session: AsyncSession, company_id: UUID, member_id: UUID) -> Member:
    superior = await get_current_member(session, company_id, member_id)
    if not superior.is_staff:
        raise InvalidInputError("invalid_superior", "A partner can’t be anyone’s superior.")
    return superior


async def change_superior(
    session: AsyncSession, actor: Member, member_id: UUID, superior_id: UUID
) -> Member:
    await lock_membership(session, actor)
    await require_admin(session, actor)
    member = await get_current_member(session, actor.company_id, member_id)
    superior = await get_eligible_superior(session, actor.company_id, superior_id)
    if not member.is_staff:
        raise InvalidInputError("invalid_superior", "A partner doesn’t report to anyone.")
    if member.id == actor.company.owner_id:
        raise NotAllowedError("The Owner doesn’t report to anyone.")

    old_chain_ids = set(await session.scalars(select_superior_ids(member.id)))
    new_chain_ids = {superior.id, *await session.scalars(select_superior_ids(superior.id))}
    if member.id in new_chain_ids:
        raise ConflictError(
            "reporting_cycle",
            f"{member.display_name} can’t report to themselves or to someone below them.",
        )
    # Any position in the chain, not only the direct one, opens the member's work record.
    if actor.id in new_chain_ids - old_chain_ids and not actor.is_owner:
        raise NotAllowedError(f"Only the Owner can put you above {member.display_name}.")

    member.superior_id = superior.id
    await publish_change(session, actor.company_id, "access")
    return member
