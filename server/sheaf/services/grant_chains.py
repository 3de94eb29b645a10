"""Keeps every grant supported by a chain of grants from the Owner."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, delete, func, literal, or_, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.grants import ROLES, Grant, Role, get_role_rank
from sheaf.services.folder_tree import is_document_within, select_ancestor_ids, select_subtree_ids
from sheaf.services.sql_expressions import is_any_of

# The new role of each changed grant, by grant id. None removes the grant.
RoleChanges = dict[UUID, Role | None]


@dataclass(frozen=True)
class GrantNode:
    id: UUID
    member_id: UUID
    granted_by_id: UUID | None
    role: Role
    target_id: UUID
    # The target and every folder above it.
    lineage_ids: frozenset[UUID]


class GrantGraph:
    def __init__(self, nodes: Iterable[GrantNode]) -> None:
        self.nodes = {node.id: node for node in nodes}
        self.nodes_by_granter: dict[UUID | None, list[GrantNode]] = defaultdict(list)
        for node in self.nodes.values():
            self.nodes_by_granter[node.granted_by_id].append(node)
        [self.owner_node] = self.nodes_by_granter[None]

    def _get_delegated_nodes(self, node: GrantNode) -> list[GrantNode]:
        """The grants that the holder of `node` made on its target and beneath it."""
        made_by_holder = self.nodes_by_granter.get(node.member_id, [])
        return [other for other in made_by_holder if node.target_id in other.lineage_ids]

    def plan_lowering(self, grant_id: UUID, role: Role | None) -> RoleChanges:
        """Lower a grant to `role`, or revoke it, and do the same down the chain."""
        changes: RoleChanges = {grant_id: role}
        pending_nodes = [self.nodes[grant_id]]
        while pending_nodes:
            node = pending_nodes.pop()
            if node.member_id == self.owner_node.member_id:
                continue
            for other in self._get_delegated_nodes(node):
                if other.id not in changes and get_role_rank(other.role) > get_role_rank(role):
                    changes[other.id] = role
                    pending_nodes.append(other)
        return self.plan_reconciliation(changes)

    def plan_reconciliation(self, changes: RoleChanges | None = None) -> RoleChanges:
        """Add to `changes` the removal or cap of each grant that its chain no longer supports."""
        changes = changes or {}
        supported_roles: RoleChanges = {self.owner_node.id: "manage"}
        pending_nodes = [self.owner_node]
        while pending_nodes:
            node = pending_nodes.pop()
            for other in self._get_delegated_nodes(node):
                requested_role = changes.get(other.id, other.role)
                role = min(requested_role, supported_roles[node.id], key=get_role_rank)
                if get_role_rank(role) > get_role_rank(supported_roles.get(other.id)):
                    supported_roles[other.id] = role
                    pending_nodes.append(other)
        return {
            node.id: supported_roles.get(node.id)
            for node in self.nodes.values()
            if supported_roles.get(node.id) != node.role
        }

    def supports_access_of(self, grant_id: UUID, member_id: UUID) -> bool:
        """Whether revoking the grant would lower the member's own role on its target."""
        revoked = self.nodes[grant_id]
        if revoked.member_id != member_id and revoked.member_id not in self.nodes_by_granter:
            return False
        changes = self.plan_lowering(grant_id, None)
        held_nodes = [
            node
            for node in self.nodes.values()
            if node.member_id == member_id and node.target_id in revoked.lineage_ids
        ]
        rank_before = max((get_role_rank(node.role) for node in held_nodes), default=0)
        rank_after = max(
            (get_role_rank(changes.get(node.id, node.role)) for node in held_nodes), default=0
        )
        return rank_after < rank_before


def is_on_or_above(item: Folder | Document) -> ColumnElement[bool]:
    if isinstance(item, Folder):
        return is_any_of(Grant.folder_id, select_ancestor_ids(item.id))
    is_above = is_any_of(Grant.folder_id, select_ancestor_ids(item.folder_id))
    return or_(Grant.document_id == item.id, is_above)


def _is_on_above_or_beneath(folder: Folder) -> ColumnElement[bool]:
    if folder.parent_id is None:
        return Grant.company_id == folder.company_id
    subtree_ids = select_subtree_ids(folder.id)
    grant_ids = union_all(
        select(Grant.id).where(is_on_or_above(folder)),
        select(Grant.id).where(is_any_of(Grant.folder_id, subtree_ids)),
        select(Grant.id)
        .join(Document, Document.id == Grant.document_id)
        .where(is_document_within(folder)),
    )
    return Grant.id.in_(grant_ids)


async def _load_graph(session: AsyncSession, condition: ColumnElement[bool]) -> GrantGraph:
    document_folder_id = (
        select(Document.folder_id)
        .where(Document.id == Grant.document_id)
        .correlate(Grant)
        .scalar_subquery()
    )
    ancestor_ids = (
        select(func.array_agg(FolderAncestor.ancestor_id))
        .where(FolderAncestor.folder_id == func.coalesce(Grant.folder_id, document_folder_id))
        .scalar_subquery()
    )
    target_id = func.coalesce(Grant.folder_id, Grant.document_id)
    statement = select(
        Grant.id, Grant.member_id, Grant.granted_by_id, Grant.role, target_id, ancestor_ids
    ).where(condition)
    return GrantGraph(
        GrantNode(grant_id, member_id, granter_id, role, target, frozenset([target, *ancestors]))
        for grant_id, member_id, granter_id, role, target, ancestors in await session.execute(
            statement
        )
    )


async def load_grant_graph(
    session: AsyncSession, item: Folder | Document, *, include_subtree: bool = True
) -> GrantGraph:
    """Load the grants on `item`, above it and beneath it. No other grant can support them."""
    if include_subtree and isinstance(item, Folder):
        return await _load_graph(session, _is_on_above_or_beneath(item))
    return await _load_graph(session, is_on_or_above(item))


async def load_member_grant_graph(
    session: AsyncSession, member_id: UUID, owner_id: UUID
) -> GrantGraph:
    """Load the grants that can depend on the member's, and every grant that can support those."""
    grantees = select(literal(member_id, Uuid).label("id")).cte(recursive=True)
    grantees = grantees.union(select(Grant.member_id).where(Grant.granted_by_id == grantees.c.id))
    holders = select(grantees.c.id).cte(recursive=True)
    holders = holders.union(select(Grant.granted_by_id).where(Grant.member_id == holders.c.id))
    return await _load_graph(
        session, is_any_of(Grant.member_id, select(holders.c.id)) | (Grant.member_id == owner_id)
    )


async def apply_role_changes(session: AsyncSession, changes: RoleChanges) -> None:
    for role in (None, *ROLES):
        grant_ids = [grant_id for grant_id, new_role in changes.items() if new_role == role]
        if grant_ids:
            statement = delete(Grant) if role is None else update(Grant).values(role=role)
            await session.execute(statement.where(Grant.id.in_(grant_ids)))


async def reconcile_grants(session: AsyncSession, item: Folder | Document) -> set[UUID]:
    """Drop or cap the unsupported grants on and beneath `item`; return their holders' ids."""
    graph = await load_grant_graph(session, item)
    changes = graph.plan_reconciliation()
    await apply_role_changes(session, changes)
    return {graph.nodes[grant_id].member_id for grant_id in changes}
