from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.emails import render_email
from sheaf.errors import InvalidInputError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.grants import Grant
from sheaf.runtime import Runtime
from sheaf.services.events import publish_change
from sheaf.services.job_queue import enqueue_job
from sheaf.services.members import get_current_member, load_member, lock_membership


async def _save_root_grant(
    session: AsyncSession, member: Member, root_folder_id: UUID, granted_by_id: UUID | None
) -> None:
    key = {"company_id": member.company_id, "member_id": member.id, "folder_id": root_folder_id}
    grant = await session.scalar(select(Grant).filter_by(**key)) or Grant(**key)
    grant.role = "manage"
    grant.granted_by_id = granted_by_id
    session.add(grant)


async def transfer_ownership(session: AsyncSession, owner: Member, member_id: UUID) -> None:
    """`owner` becomes an admin under the new Owner, which keeps every grant chain supported."""
    await lock_membership(session, owner)
    if not owner.is_owner:
        raise NotAllowedError("Only the Owner can transfer the company.")
    successor = await get_current_member(session, owner.company_id, member_id)
    if successor.id == owner.id or not successor.is_staff or successor.status != "active":
        raise InvalidInputError(
            "invalid_owner", "The new Owner must be someone else on the staff who has joined."
        )

    company = owner.company
    await _save_root_grant(session, successor, company.root_folder_id, granted_by_id=None)
    await _save_root_grant(session, owner, company.root_folder_id, granted_by_id=successor.id)
    company.owner_id = successor.id
    successor.superior_id = None
    owner.superior_id = successor.id
    payload = {"owner_id": str(successor.id), "previous_owner_name": owner.display_name}
    enqueue_job(session, "delivery", "send_ownership_email", payload)
    await publish_change(session, company.id, "access")


async def send_ownership_email(runtime: Runtime, owner_id: UUID, previous_owner_name: str) -> None:
    async with runtime.sessions() as session:
        owner = await load_member(session, owner_id)
    if not owner.is_owner:
        return
    email = render_email(
        "ownership",
        owner.email,
        f"{previous_owner_name} made you the Owner of {owner.company.name}",
        previous_owner_name=previous_owner_name,
        company_name=owner.company.name,
    )
    await runtime.mailer.send_email(email)
