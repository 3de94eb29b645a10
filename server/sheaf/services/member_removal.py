"""Ends a membership. The member's row stays, for their versions, comments and work record."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NotAllowedError
from sheaf.models.companies import Company, Invite, Member
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.schemas.members import RemovalImpact
from sheaf.services.access import require_admin
from sheaf.services.access_changes import apply_access_loss
from sheaf.services.events import publish_change, publish_member_removed
from sheaf.services.grant_chains import load_grant_graph, load_member_grant_graph, reconcile_grants
from sheaf.services.items import list_people
from sheaf.services.members import get_current_member, lock_membership
from sheaf.services.shares import is_share_live, transfer_live_shares
from sheaf.services.work.runs import abandon_open_runs

REMOVAL_REASON = "Removed from the company"


async def get_removal_refusal(session: AsyncSession, admin: Member, member_id: UUID) -> str | None:
    """Why `admin` may neither remove the member nor end their admin role; None if they may."""
    if member_id == admin.company.owner_id:
        return "The Owner can’t be removed."
    if member_id == admin.id:
        return "You can’t remove yourself. Ask the Owner or another admin."
    root_folder = await session.get_one(Folder, admin.company.root_folder_id)
    graph = await load_grant_graph(session, root_folder, include_subtree=False)
    for node in graph.nodes.values():
        if node.member_id == member_id and graph.supports_access_of(node.id, admin.id):
            return "Your admin role comes from this member. Ask the Owner to remove them."
    return None


async def _get_removable_member(session: AsyncSession, actor: Member, member_id: UUID) -> Member:
    await require_admin(session, actor)
    member = await get_current_member(session, actor.company_id, member_id)
    if refusal := await get_removal_refusal(session, actor, member.id):
        raise NotAllowedError(refusal)
    return member


async def get_removal_impact(
    session: AsyncSession, actor: Member, member_id: UUID
) -> RemovalImpact:
    member = await _get_removable_member(session, actor, member_id)
    graph = await load_member_grant_graph(session, member.id, actor.company.owner_id)
    changes = graph.plan_reconciliation(
        {node.id: None for node in graph.nodes.values() if node.member_id == member.id}
    )
    holder_ids = {graph.nodes[grant_id].member_id for grant_id in changes}
    count = select(func.count())
    counts = await session.execute(
        select(
            count.where(Grant.granted_by_id == member.id).label("grant_count"),
            count.where(ExternalShare.created_by_id == member.id, is_share_live()).label(
                "share_count"
            ),
            count.where(Invite.invited_by_id == member.id).label("invite_count"),
            count.where(Run.member_id == member.id, Run.status == "in_progress").label(
                "open_run_count"
            ),
        )
    )
    affected_members = await list_people(session, holder_ids - {member.id, actor.company.owner_id})
    return RemovalImpact(affected_members=affected_members, **counts.mappings().one())


async def _pass_to_owner(session: AsyncSession, member: Member, owner_id: UUID) -> None:
    for statement in (
        update(Grant).where(Grant.granted_by_id == member.id).values(granted_by_id=owner_id),
        update(Invite).where(Invite.invited_by_id == member.id).values(invited_by_id=owner_id),
    ):
        await session.execute(statement)
    await transfer_live_shares(session, member.id, owner_id)


async def _mark_removed(session: AsyncSession, member: Member) -> None:
    # `member.superior_id` stays, so that the same superiors still read the work record.
    await session.execute(
        update(Member).where(Member.superior_id == member.id).values(superior_id=member.superior_id)
    )
    await session.execute(delete(Invite).where(Invite.member_id == member.id))
    await session.execute(delete(Grant).where(Grant.member_id == member.id))
    member.status = "removed"


async def _cancel_staff_invites(session: AsyncSession, inviter: Member) -> None:
    """A partner's invite ends with their grant, in `apply_access_loss`."""
    invitees = await session.scalars(
        select(Member)
        .join(Invite, Invite.member_id == Member.id)
        .where(Invite.invited_by_id == inviter.id, Invite.folder_id.is_(None))
    )
    for invitee in invitees.all():
        await _mark_removed(session, invitee)


async def end_membership(
    session: AsyncSession, member: Member, reason: str = REMOVAL_REASON, *, end_access: bool = False
) -> None:
    """The grants, live shares and invites that `member` made pass to the Owner, unless
    `end_access`. `reason` is shown on their abandoned runs. The caller holds the company's lock.
    """
    company = await session.get_one(Company, member.company_id, populate_existing=True)
    if not end_access:
        await _pass_to_owner(session, member, company.owner_id)
    await _mark_removed(session, member)
    if end_access:
        await reconcile_grants(session, await session.get_one(Folder, company.root_folder_id))
        await _cancel_staff_invites(session, member)
    await abandon_open_runs(session, member.id, reason)
    await apply_access_loss(session, company.id, None if end_access else member)
    await publish_change(session, company.id, "members")
    await publish_member_removed(session, member.id)


async def remove_member(
    session: AsyncSession, actor: Member, member_id: UUID, *, end_access: bool
) -> None:
    await lock_membership(session, actor)
    member = await _get_removable_member(session, actor, member_id)
    await end_membership(session, member, end_access=end_access)
