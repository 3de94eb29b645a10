"""Random rules, mutes, grants, moves and events, compared with a small model."""

from collections import Counter
from uuid import uuid4

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from dev.api_user import ApiUser
from tests.support.activity import get_target, list_items, update_settings

FOLDER_PARENTS = {"a": None, "b": "a", "c": "b", "d": None}
DOCUMENT_PARENTS = {"x": "c", "y": "b"}
MEMBER_NAMES = ["liam", "priya"]

members = st.sampled_from(MEMBER_NAMES)
documents = st.sampled_from(list(DOCUMENT_PARENTS))
items = st.sampled_from([*FOLDER_PARENTS, *DOCUMENT_PARENTS])
triggers = st.sampled_from([("new_version", "comment"), ("new_version",), ("comment",)])
rule_states = st.sampled_from(["enabled", "enabled", "enabled", "muted", "muted", "disabled"])
changes = st.one_of(
    st.tuples(st.just("put_rule"), members, items, triggers, rule_states),
    st.tuples(st.just("put_rule"), members, st.sampled_from("abc"), triggers, rule_states),
    st.tuples(st.just("toggle_grant"), members, items),
    st.tuples(st.just("move_document"), documents, st.sampled_from(list(FOLDER_PARENTS))),
    st.tuples(st.just("read_all"), members),
)
events = st.tuples(
    st.sampled_from(["owner", "owner", *MEMBER_NAMES]),
    documents,
    st.sampled_from(["new_version", "comment"]),
)


class Model:
    def __init__(self):
        self.parents = FOLDER_PARENTS | DOCUMENT_PARENTS
        self.grants = {}
        self.rules = {}
        self.unread_counts = {name: Counter() for name in MEMBER_NAMES}

    def get_path(self, item):
        return [item, *self.get_path(self.parents[item])] if item else []

    def can_open(self, member, item):
        return member == "owner" or any(
            (member, step) in self.grants for step in self.get_path(item)
        )

    def is_notified(self, member, document, trigger):
        for item in self.get_path(document):
            rule_triggers, state = self.rules.get((member, item), ((), None))
            if state == "muted":
                return False
            if state == "enabled" and trigger in rule_triggers and self.can_open(member, item):
                return True
        return False

    def get_visible_counts(self, member):
        counts = self.unread_counts[member]
        return {key: count for key, count in counts.items() if self.can_open(member, key[0])}


class Scenario:
    """Applies each operation to the server and to the model."""

    async def create_company(self, runtime, client):
        suffix = uuid4().hex
        self.model = Model()
        self.owner = await ApiUser.sign_in(runtime, client, f"{suffix}@example.com")
        await self.owner.create_company("Acme Trial", "Maya")
        await update_settings(self.owner, followOwnDocuments=False)
        self.users = {"owner": self.owner}
        self.items = {}
        for name, parent in FOLDER_PARENTS.items():
            self.items[name] = await self.owner.create_folder(name, self.items.get(parent))
        for name, parent in DOCUMENT_PARENTS.items():
            self.items[name] = await self.owner.create_document(name, folder=self.items[parent])
        for name in MEMBER_NAMES:
            self.users[name] = await self.owner.add_member(f"{name} {suffix}")
            await self.toggle_grant(name, "a")
            await self.put_rule(name, "a", ("new_version", "comment"), "enabled")

    async def put_rule(self, member, item, rule_triggers, state):
        fields = {
            "triggers": rule_triggers,
            "enabled": state != "disabled",
            "muted": state == "muted",
        }
        response = await self.users[member].put(
            "/follow-rules", **get_target(self.items[item]), **fields
        )
        assert response.is_success == self.model.can_open(member, item)
        if response.is_success:
            self.model.rules[member, item] = (rule_triggers, state)

    async def toggle_grant(self, member, item):
        if grant := self.model.grants.pop((member, item), None):
            assert (await self.owner.delete(f"/grants/{grant['id']}")).is_success
        else:
            grant = await self.owner.grant_role(self.users[member], "edit", self.items[item])
            self.model.grants[member, item] = grant

    async def move_document(self, document, folder):
        path = f"/documents/{self.items[document]['id']}/move"
        await self.owner.post_json(path, destinationId=self.items[folder]["id"])
        self.model.parents[document] = folder

    async def read_all(self, member):
        await self.users[member].post_json("/activity/read-all")
        self.model.unread_counts[member].clear()

    async def raise_event(self, actor, document, trigger):
        if not self.model.can_open(actor, document):
            return
        user, item = self.users[actor], self.items[document]
        if trigger == "comment":
            await user.post_json(f"/documents/{item['id']}/comments", body="Hello")
        else:
            await user.save_version(item, f"<p>{uuid4()}</p>")
        for member, counts in self.model.unread_counts.items():
            if member != actor and self.model.is_notified(member, document, trigger):
                counts[document, trigger] += 1
            elif member == actor and trigger == "new_version":
                del counts[document, trigger]

    async def get_unread_counts(self, member):
        unread_items = await list_items(self.users[member], filter="unread")
        return {
            (item["target"]["title"], item["type"]): item["eventCount"] for item in unread_items
        }


@seed(20270110)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(st.lists(st.tuples(changes, events), min_size=10, max_size=15))
async def test_unread_items_match_the_model(runtime, client, steps):
    scenario = Scenario()
    await scenario.create_company(runtime, client)
    for (operation, *arguments), event in steps:
        await getattr(scenario, operation)(*arguments)
        await scenario.raise_event(*event)
        for member in MEMBER_NAMES:
            expected = scenario.model.get_visible_counts(member)
            assert await scenario.get_unread_counts(member) == expected
