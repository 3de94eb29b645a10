"""Applies random grants, revocations, moves and deletions, and compares the server with a model."""

from uuid import UUID

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from dev.api_user import ApiUser
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.services.access import select_visible_documents, select_visible_folder_ids

ROLES = [None, "view", "edit", "manage"]
VIEW, EDIT, MANAGE = 1, 2, 3
OWNER = "owner"
MEMBERS = [OWNER, "ana", "ben", "cem"]
PARENTS = {"a": "root", "b": "root", "a1": "a", "a2": "a1", "doc_a": "a2", "doc_b": "b"}
FOLDERS = ["root", "a", "b", "a1", "a2"]

members = st.sampled_from(MEMBERS)
items = st.sampled_from(list(PARENTS))
indexes = st.integers(0, 20)
grants = st.tuples(st.just("grant"), indexes, items, members, st.integers(VIEW, MANAGE))
operations = st.one_of(
    st.tuples(st.just("revoke"), indexes, indexes),
    st.tuples(st.just("move"), indexes, items, st.sampled_from(FOLDERS)),
    st.tuples(st.just("trash"), indexes, items),
    st.tuples(st.just("restore"), indexes, items),
    grants,
)


class AccessModel:
    """Each `apply_` method returns whether the operation is allowed."""

    def __init__(self):
        self.parents = dict(PARENTS)
        self.trashed = set()
        # (member, item) -> (role, granter)
        self.grants = {}

    def get_lineage(self, item):
        return [item, *self.get_lineage(self.parents[item])] if item in self.parents else [item]

    def get_rank(self, member, item, grants=None):
        grants = self.grants if grants is None else grants
        ranks = [grants.get((member, target), (0,))[0] for target in self.get_lineage(item)]
        return MANAGE if member == OWNER else max(ranks)

    def get_visible_rank(self, member, item):
        return 0 if self.trashed & set(self.get_lineage(item)) else self.get_rank(member, item)

    def choose_actor(self, index, item):
        """Someone with a role on the item, because anyone else is simply refused."""
        holders = [member for member in MEMBERS if self.get_rank(member, item)]
        return holders[index % len(holders)]

    def keep_supported(self, grants):
        supported = {}
        for _ in range(len(grants)):
            for (member, item), (rank, granter) in grants.items():
                if capped_rank := min(rank, self.get_rank(granter, item, supported)):
                    supported[member, item] = (capped_rank, granter)
        return supported

    def lower_chain(self, grants, key, rank):
        grants[key] = (rank, grants[key][1])
        for other_key in grants:
            is_delegated = grants[other_key][1] == key[0] and key[1] in self.get_lineage(
                other_key[1]
            )
            if is_delegated and grants[other_key][0] > rank:
                self.lower_chain(grants, other_key, rank)
        return grants

    def plan_lowering(self, key, rank):
        return self.keep_supported(self.lower_chain(dict(self.grants), key, rank))

    def can_change(self, actor, key):
        actor_rank = self.get_visible_rank(actor, key[1])
        is_entitled = actor_rank == MANAGE or (actor_rank and self.grants[key][1] == actor)
        return (
            is_entitled and self.get_rank(actor, key[1], self.plan_lowering(key, 0)) == actor_rank
        )

    def apply_grant(self, actor, item, member, rank):
        key, actor_rank = (member, item), self.get_visible_rank(actor, item)
        if rank > actor_rank or member == actor:
            return False
        if key not in self.grants and self.get_rank(member, item) >= actor_rank:
            return False
        if key in self.grants and not self.can_change(actor, key):
            return False
        if key in self.grants and rank < self.grants[key][0]:
            self.grants = self.plan_lowering(key, rank)
        self.grants[key] = (rank, actor)
        return True

    def apply_revoke(self, actor, key):
        if not self.can_change(actor, key):
            return False
        self.grants = self.plan_lowering(key, 0)
        return True

    def apply_move(self, actor, item, destination):
        if self.get_visible_rank(actor, item) < MANAGE or item in self.get_lineage(destination):
            return False
        if self.get_visible_rank(actor, destination) < EDIT:
            return False
        self.parents[item] = destination
        self.grants = self.keep_supported(self.grants)
        return True

    def apply_trash(self, actor, item):
        if self.get_visible_rank(actor, item) < MANAGE:
            return False
        self.trashed.add(item)
        return True

    def apply_restore(self, actor, item):
        if self.trashed & set(self.get_lineage(item)) != {item}:
            return False
        if self.get_rank(actor, item) < MANAGE:
            return False
        self.trashed.remove(item)
        return True


class Company:
    """The same company on the server."""

    async def create_rows(self, runtime, client):
        owner = await ApiUser.sign_in(runtime, client, "owner@example.com")
        await owner.create_company("Acme Trial", "Owner")
        self.users = {OWNER: owner} | {name: await owner.add_member(name) for name in MEMBERS[1:]}
        self.ids = {"root": owner.root_id}
        self.grant_ids = {}
        for name, parent in PARENTS.items():
            parent_folder = {"id": self.ids[parent]}
            if name in FOLDERS:
                self.ids[name] = (await owner.create_folder(name, parent_folder))["id"]
            else:
                self.ids[name] = (await owner.create_document(name, folder=parent_folder))["id"]

    def get_path(self, item):
        return f"/{'folders' if item in FOLDERS else 'documents'}/{self.ids[item]}"

    async def apply_grant(self, actor, item, member, rank):
        response = await self.users[actor].post(
            "/grants",
            targetType="folder" if item in FOLDERS else "document",
            targetId=self.ids[item],
            memberId=self.users[member].id,
            role=ROLES[rank],
        )
        if response.is_success:
            self.grant_ids[member, item] = response.json()["id"]
        return response

    def apply_revoke(self, actor, key):
        return self.users[actor].delete(f"/grants/{self.grant_ids[key]}")

    def apply_move(self, actor, item, destination):
        path = f"{self.get_path(item)}/move"
        return self.users[actor].post(path, destinationId=self.ids[destination])

    def apply_trash(self, actor, item):
        return self.users[actor].delete(self.get_path(item))

    def apply_restore(self, actor, item):
        return self.users[actor].post(f"{self.get_path(item)}/restore")

    async def get_role(self, member, item):
        return (await self.users[member].get(self.get_path(item))).json().get("role")

    async def list_visible_items(self, runtime, member_name):
        async with runtime.sessions() as session:
            member = await session.get_one(Member, UUID(self.users[member_name].id))
            document_ids = select_visible_documents(member).with_only_columns(Document.id)
            visible_ids = await session.scalars(
                document_ids.union(select_visible_folder_ids(member))
            )
        names = {item_id: name for name, item_id in self.ids.items()}
        return {names[str(visible_id)] for visible_id in visible_ids} - {"root"}


@seed(20270110)
@settings(max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(st.lists(grants, min_size=10, max_size=14), st.lists(operations, min_size=10, max_size=16))
async def test_access_matches_model(runtime, client, first_grants, later_operations):
    model, company = AccessModel(), Company()
    await company.create_rows(runtime, client)

    for kind, actor_index, target, *arguments in first_grants + later_operations:
        if kind == "revoke":
            if not model.grants:
                continue
            target = sorted(model.grants)[target % len(model.grants)]
        actor = model.choose_actor(actor_index, target[1] if kind == "revoke" else target)
        response = await getattr(company, f"apply_{kind}")(actor, target, *arguments)
        is_allowed = getattr(model, f"apply_{kind}")(actor, target, *arguments)
        assert response.is_success == is_allowed, (kind, actor, target, arguments, response.text)

    for member in MEMBERS:
        expected_roles = {item: ROLES[model.get_visible_rank(member, item)] for item in PARENTS}
        assert {item: await company.get_role(member, item) for item in PARENTS} == expected_roles
        expected_items = {item for item, role in expected_roles.items() if role}
        assert await company.list_visible_items(runtime, member) == expected_items
