"""Walks every GET route of the OpenAPI document as a partner in a collect folder."""

from dataclasses import dataclass
from itertools import product

import pytest
import time_machine

from dev.api_user import ApiUser, parse_response
from dev.share_recipient import create_share, open_share
from sheaf.clock import get_current_time
from tests.support.activity import follow_item, put_rule

# Every title, name and text that the partner must not see contains this word.
SECRET = "zanzibar"

# The values tried for parameters that are not UUIDs. A new required one needs an entry here.
PARAMETER_VALUES = {
    "q": ["quote", "zanz", "zanzibat"],
    "targetType": ["folder", "document", "member"],
    "scope": ["mine", "company"],
    "number": [1],
    "page_number": [1],
    "from": [1],
    "to": [1],
}


@dataclass
class Scenario:
    partner: ApiUser
    shared_folder: dict
    subfolder: dict
    outside_folder: dict
    own_document: dict

    @property
    def own_ids(self):
        items = [self.shared_folder, self.subfolder, self.own_document]
        return [self.partner.id, self.partner.root_id, *(item["id"] for item in items)]


def get_candidates(parameter, ids, slugs):
    schema = str(parameter["schema"])
    if "uuid" in schema:
        return ids
    if parameter["name"] == "slug":
        return slugs
    if parameter["required"]:
        return PARAMETER_VALUES[parameter["name"]]
    return [] if "date" in schema else PARAMETER_VALUES.get(parameter["name"], [])


def generate_requests(openapi, ids, slugs):
    """Every combination of the required parameters, alone and with each optional value."""
    for path, operations in openapi["paths"].items():
        if "get" not in operations:
            continue
        parameters = [p for p in operations["get"].get("parameters", []) if p["in"] != "header"]
        required = {p["name"]: get_candidates(p, ids, slugs) for p in parameters if p["required"]}
        optional = [{}] + [
            {parameter["name"]: value}
            for parameter in parameters
            if not parameter["required"]
            for value in get_candidates(parameter, ids, slugs)
        ]
        for values, extra in product(product(*required.values()), optional):
            arguments = dict(zip(required, values, strict=True)) | extra
            query = {name: value for name, value in arguments.items() if f"{{{name}}}" not in path}
            yield path.format(**arguments), query


async def walk_routes(app, member, ids, slugs):
    """Map each requested URL to its status and body."""
    responses = {}
    for path, query in generate_requests(app.openapi(), ids, slugs):
        response = await member.get(path, **query)
        responses[str(response.url)] = (response.status_code, response.text)
    return responses


@pytest.fixture
async def scenario(owner, run_jobs):
    outside_folder = await owner.create_folder(f"{SECRET} parent")
    shared_folder = await owner.create_folder("Supplier uploads", outside_folder)
    subfolder = await owner.create_folder("Quotes", shared_folder)
    partner = await owner.add_partner("Nora Lind", shared_folder)
    parse_response(await owner.patch(f"/folders/{shared_folder['id']}", collectMode=True))
    own_document = await partner.upload_document("quote.txt", b"Our quote", subfolder)
    await follow_item(partner, shared_folder, ["new_version", "comment", "approval_result"])
    search = await partner.post_json("/saved-searches", query="quote")
    await put_rule(partner, targetType="search", targetId=search["id"], triggers=["search_match"])
    own_share = await create_share(owner, own_document, recipientLabel=SECRET)
    await open_share(owner.client, own_share, name=SECRET)
    await run_jobs()
    return Scenario(partner, shared_folder, subfolder, outside_folder, own_document)


@pytest.fixture
def add_hidden_data(owner, client, scenario, run_jobs):
    """Adds a second partner, a staff member and their work; returns its ids and slugs."""

    async def add_data():
        rival = await owner.add_partner(f"Jonas {SECRET}", scenario.shared_folder)
        colleague = await owner.add_member(f"Liam {SECRET}")
        grant = await owner.grant_role(colleague, "manage", scenario.outside_folder)
        title, html = f"{SECRET} quote", f"<p>{SECRET} quote</p>"
        ref = await rival.upload_file(f"{SECRET}.txt", title.encode())
        upload = await rival.post_json(
            "/documents", folderId=scenario.subfolder["id"], title=title, fileRef=ref
        )
        staff_notes = await colleague.create_document(title, html, scenario.shared_folder)
        outside_document = await colleague.create_document(title, html, scenario.outside_folder)
        trashed = await rival.upload_document(f"{SECRET}.txt", b"quote", scenario.shared_folder)
        parse_response(await rival.delete(f"/documents/{trashed['id']}"))
        await rival.post_json(f"/documents/{upload['id']}/comments", body=title)
        approval = await rival.post_json(
            f"/documents/{upload['id']}/approvals", approverIds=[owner.id]
        )
        own_path = f"/documents/{scenario.own_document['id']}"
        await colleague.post_json(f"{own_path}/links", documentId=upload["id"])
        share = await create_share(colleague, upload, recipientLabel=SECRET)
        recipient = await open_share(client, share, name=SECRET)
        await recipient.post_event("confirm", versionNumber=1)
        steps = [{"title": SECRET, "needsAttachment": False}]
        template = await colleague.post_json("/templates", name=SECRET, steps=steps)
        run = await colleague.post_json("/runs", templateId=template["id"])
        await run_jobs()
        documents = [upload, staff_notes, outside_document, trashed]
        items = [*documents, scenario.outside_folder, grant, approval, share, template, run]
        ids = [rival.id, colleague.id, ref, *(item["id"] for item in items)]
        return ids, [document["slug"] for document in documents]

    return add_data


async def test_no_route_shows_a_hidden_title_name_or_email(app, owner, scenario, add_hidden_data):
    hidden_ids, hidden_slugs = await add_hidden_data()
    ids = [*scenario.own_ids, owner.id, *hidden_ids]
    responses = await walk_routes(app, scenario.partner, ids, hidden_slugs)
    leaks = {
        url: body
        for url, (_, body) in responses.items()
        if SECRET in body.lower() or owner.email in body
    }
    assert leaks == {}


async def test_hidden_data_changes_no_count_or_other_field(app, scenario, add_hidden_data):
    arguments = (app, scenario.partner, scenario.own_ids, [scenario.own_document["slug"]])
    # Frozen, because some responses state the server's time.
    with time_machine.travel(get_current_time(), tick=False):
        responses_before = await walk_routes(*arguments)
        await add_hidden_data()
        assert await walk_routes(*arguments) == responses_before


async def test_walk_finds_the_hidden_data_as_the_owner(app, owner, scenario, add_hidden_data):
    await add_hidden_data()
    responses = await walk_routes(app, owner, [scenario.subfolder["id"]], [])
    paths = {
        url.split("/")[3].partition("?")[0]
        for url, (_, body) in responses.items()
        if SECRET in body
    }
    assert {"folders", "members", "search", "shares", "trash"} <= paths
