from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import ConflictError, InvalidInputError, NoAccessError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant, Role, get_role_rank, has_role
from sheaf.schemas.common import PathSegment, Person
from sheaf.schemas.grants import GrantCreate, GrantEntry, GrantImpact, GrantList
from sheaf.schemas.items import ItemType
from sheaf.services.access import (
    can_open_folder,
    get_grantable_roles,
    select_document_role,
    select_folder_role,
)
from sheaf.services.access_changes import apply_access_loss
from sheaf.services.addresses import list_access_requesters
from sheaf.services.events import publish_change, publish_event
from sheaf.services.folder_tree import is_document_within
from sheaf.services.grant_chains import (
    GrantGraph,
    RoleChanges,
    apply_role_changes,
    is_on_or_above,
    load_grant_graph,
)
from sheaf.services.items import Item, get_item_with_role, get_title, list_people
from sheaf.services.locks import lock_company
from sheaf.services.members import describe_member, get_current_member
from sheaf.services.shares import count_unsupported_shares


def _get_change_refusal(
    graph: GrantGraph, grant: Grant, actor: Member, actor_role: Role
) -> str | None:
    if grant.member_id == graph.owner_node.member_id:
        return "The Owner’s access can’t be changed."
    if grant.granted_by_id != actor.id and actor_role != "manage":
        return "Only the person who gave this access, or a manager, can change it."
    if graph.supports_access_of(grant.id, actor.id):
        return "You can’t change a grant that your own access comes from."
    return None


def _check_role(item: Item, grantee: Member, role: Role, actor_role: Role) -> None:
    if not has_role(actor_role, role):
        raise NotAllowedError("You can’t give a role higher than your own.")
    if grantee.is_staff:
        return
    if not (isinstance(item, Folder) and item.is_shared) or role == "manage":
        raise InvalidInputError(
            "invalid_partner_grant", "A partner can only get view or edit on a shared folder."
        )
    if actor_role != "manage":
        raise NotAllowedError("Only a manager of this folder can give partners access.")


async def _get_role(session: AsyncSession, member: Member, item: Item) -> Role | None:
    if isinstance(item, Folder):
        return await session.scalar(select(select_folder_role(member, item.id)))
    return await session.scalar(select(select_document_role(member)).where(Document.id == item.id))


async def save_grant(session: AsyncSession, actor: Member, body: GrantCreate) -> Grant:
    """Create the grant, or change the one that the member already holds on the item."""
    await lock_company(session, actor.company_id)
    item, actor_role = await get_item_with_role(
        session, actor, body.target_type, body.target_id, "grant"
    )
    grantee = await get_current_member(session, actor.company_id, body.member_id)
    _check_role(item, grantee, body.role, actor_role)

    target = {f"{body.target_type}_id": item.id}
    existing = await session.scalar(select(Grant).filter_by(member_id=grantee.id, **target))
    if existing is not None:
        return await change_grant(session, actor, existing.id, body.role)
    if has_role(await _get_role(session, grantee, item), actor_role):
        raise ConflictError(
            "grantee_not_below", f"{grantee.display_name} already has as much access here as you."
        )

    grant = Grant(
        company_id=actor.company_id,
        member_id=grantee.id,
        role=body.role,
        granted_by_id=actor.id,
        **target,
    )
    session.add(grant)
    await session.flush()
    await _publish_access_granted(session, grant)
    return grant


async def _publish_access_granted(session: AsyncSession, grant: Grant) -> None:
    await publish_change(session, grant.company_id, "access")
    event = Event(
        company_id=grant.company_id,
        type="access_granted",
        actor_id=grant.granted_by_id,
        folder_id=grant.folder_id,
        document_id=grant.document_id,
        payload={"role": grant.role},
    )
    await publish_event(session, event, [grant.member_id])


async def _load_changeable_grant(
    session: AsyncSession, actor: Member, grant_id: UUID
) -> tuple[Grant, Item, Role, GrantGraph]:
    grant = await session.get(Grant, grant_id)
    target_id = (grant.folder_id or grant.document_id) if grant else None
    if grant is None or target_id is None or not actor.is_staff:
        raise NoAccessError
    target_type: ItemType = "folder" if grant.folder_id else "document"
    item, actor_role = await get_item_with_role(session, actor, target_type, target_id)
    graph = await load_grant_graph(session, item)
    if refusal := _get_change_refusal(graph, grant, actor, actor_role):
        raise NotAllowedError(refusal)
    return grant, item, actor_role, graph


async def change_grant(session: AsyncSession, actor: Member, grant_id: UUID, role: Role) -> Grant:
    await lock_company(session, actor.company_id)
    grant, item, actor_role, graph = await _load_changeable_grant(session, actor, grant_id)
    if grant.member_id == actor.id:
        raise NotAllowedError("You can’t change your own role.")
    grantee = await get_current_member(session, actor.company_id, grant.member_id)
    _check_role(item, grantee, role, actor_role)

    rank_change = get_role_rank(role) - get_role_rank(grant.role)
    if rank_change < 0:
        await apply_role_changes(session, graph.plan_lowering(grant.id, role))
    grant.role = role
    grant.granted_by_id = actor.id
    if rank_change < 0:
        await apply_access_loss(session, actor.company_id, item)
    elif rank_change > 0:
        await _publish_access_granted(session, grant)
    return grant


async def revoke_grant(session: AsyncSession, actor: Member, grant_id: UUID) -> None:
    await lock_company(session, actor.company_id)
    grant, item, _, graph = await _load_changeable_grant(session, actor, grant_id)
    await apply_role_changes(session, graph.plan_lowering(grant.id, None))
    await apply_access_loss(session, actor.company_id, item)


async def _count_revoked_shares(session: AsyncSession, item: Item, changes: RoleChanges) -> int:
    """Apply `changes` in a savepoint that is rolled back, and count the live shares that end."""
    savepoint = await session.begin_nested()
    await apply_role_changes(session, changes)
    share_count = await count_unsupported_shares(session, item.company_id, is_document_within(item))
    await savepoint.rollback()
    return share_count


async def get_grant_impact(
    session: AsyncSession, actor: Member, grant_id: UUID, role: Role | None
) -> GrantImpact:
    """The effects of lowering the grant to `role`, or of revoking it when that is None."""
    await lock_company(session, actor.company_id)
    grant, item, _, graph = await _load_changeable_grant(session, actor, grant_id)
    changes = {} if has_role(role, grant.role) else graph.plan_lowering(grant.id, role)
    member_ids = {graph.nodes[changed_id].member_id for changed_id in changes} - {grant.member_id}
    return GrantImpact(
        affected_members=await list_people(session, member_ids),
        revoked_share_count=await _count_revoked_shares(session, item, changes) if changes else 0,
    )


async def list_grants(
    session: AsyncSession, actor: Member, target_type: ItemType, target_id: UUID
) -> GrantList:
    item, actor_role = await get_item_with_role(session, actor, target_type, target_id, "grant")
    graph = await load_grant_graph(session, item, include_subtree=False)
    granter = aliased(Member)
    statement = (
        select(Grant, Member, granter, Folder)
        .join(Member, Member.id == Grant.member_id)
        .outerjoin(granter, granter.id == Grant.granted_by_id)
        .outerjoin(Folder, (Folder.id == Grant.folder_id) & can_open_folder(actor))
        .where(Grant.company_id == actor.company_id, is_on_or_above(item))
        .order_by(Grant.role.desc(), Member.display_name, Grant.id)
    )
    grantable_roles = get_grantable_roles(actor, actor_role)
    entries = []
    for grant, member, granted_by, folder in await session.execute(statement):
        is_inherited = item.id not in (grant.folder_id, grant.document_id)
        can_change = (
            not is_inherited
            and grant.id in graph.nodes
            and _get_change_refusal(graph, grant, actor, actor_role) is None
        )
        entries.append(
            GrantEntry(
                id=grant.id,
                member=describe_member(actor, member),
                role=grant.role,
                granted_by=Person.model_validate(granted_by) if granted_by else None,
                is_inherited=is_inherited,
                inherited_from=(
                    PathSegment.model_validate(folder) if is_inherited and folder else None
                ),
                can_change=can_change,
                assignable_roles=[
                    role for role in grantable_roles if member.is_staff or role != "manage"
                ],
            )
        )
    requesters = []
    if target_type == "document" and actor_role == "manage":
        holder_ids = [entry.member.id for entry in entries]
        requesters = await list_access_requesters(session, item.id, holder_ids)
    return GrantList(
        title=get_title(item),
        role=actor_role,
        grantable_roles=grantable_roles,
        ineligible_member_ids=[
            entry.member.id
            for entry in entries
            if not entry.is_inherited or has_role(entry.role, actor_role)
        ],
        requesters=[describe_member(actor, requester) for requester in requesters],
        items=entries,
    )
