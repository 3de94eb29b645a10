"""Lists compute "followed" for each row, and search computes it as sets. The two must agree."""

from uuid import UUID

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.api_user import ApiUser
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowRule
from sheaf.services.access.follow_conditions import is_following_document, is_following_folder
from sheaf.services.members import load_member
from sheaf.services.search.follows import (
    follows_document,
    follows_folder,
    select_own_or_followed_keys,
)

rules = st.sampled_from([None, {}, {"muted": True}, {"enabled": False}])
# A folder with one document. The parent is one of the earlier folders, or the root.
nodes = st.fixed_dictionaries(
    {
        "parent_index": st.integers(0, 20),
        "is_granted": st.booleans(),
        "folder_rule": rules,
        "document_rule": rules,
    }
)


async def create_tree(runtime, owner, member, tree):
    """The rules are inserted directly, since a rule outlives the member's role on its target."""
    folders = [{"id": owner.root_id}]
    targets = []
    for node in tree:
        folder = await owner.create_folder(parent=folders[-1 - node["parent_index"] % len(folders)])
        document = await owner.create_document(folder=folder)
        folders.append(folder)
        if node["is_granted"]:
            await owner.grant_role(member, "view", folder)
        targets += [
            ("folder", folder, node["folder_rule"]),
            ("document", document, node["document_rule"]),
        ]
    async with runtime.sessions.begin() as session:
        session.add_all(
            FollowRule(
                company_id=UUID(member.company_id),
                member_id=UUID(member.id),
                target_type=target_type,
                target_id=UUID(target["id"]),
                triggers=["new_version"],
                **rule,
            )
            for target_type, target, rule in targets
            if rule is not None
        )


@seed(20270111)
@settings(max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(st.lists(nodes, min_size=4, max_size=7))
async def test_row_and_set_conditions_select_the_same_items(runtime, client, tree):
    owner = await ApiUser.sign_in(runtime, client, "owner@example.com")
    await owner.create_company("Acme Trial", "Owner")
    follower = await owner.add_member("Liam Okafor")
    await create_tree(runtime, owner, follower, tree)

    async with runtime.sessions() as session:
        member = await load_member(session, UUID(follower.id))

        async def load_keys(item, condition):
            return set(await session.scalars(select(item.search_key).where(condition)))

        folder_keys = await load_keys(Folder, is_following_folder(member))
        document_keys = await load_keys(Document, is_following_document(member))
        assert await load_keys(Folder, follows_folder(member)) == folder_keys
        assert await load_keys(Document, follows_document(member)) == document_keys
        assert set(await session.scalars(select_own_or_followed_keys(member))) == document_keys
