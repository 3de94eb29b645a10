"""A client that sends only the stable fields, and no X-Company-Id, can use the stable routes."""

import re

import pytest

from dev.api_user import ApiUser, parse_response
from tests.support.activity import format_future_time


def list_missing_fields(body, names):
    return [name for name in names.split() if name not in body]


@pytest.fixture(autouse=True)
def omit_company_header(owner, liam):
    owner.company_id = liam.company_id = ""


@pytest.fixture
async def document(owner, liam):
    document = await owner.create_document("Lease", "<p>Net 30 days</p>")
    await owner.grant_role(liam, "edit", document)
    await liam.post_json(
        f"/documents/{document['id']}/versions",
        baseVersion=1,
        note="",
        contentHtml="<p>Net 60 days</p>",
    )
    return document


@pytest.fixture
async def share(owner, document):
    return await owner.post_json(
        "/shares",
        documentId=document["id"],
        recipientLabel="Supplier",
        maxOpeners=1,
        expiresAt=format_future_time(days=1),
        requireConfirm=True,
    )


async def test_emailed_code_gives_a_token(runtime, client):
    parse_response(await client.post("/auth/code", json={"email": "ada@example.com"}))
    [code] = re.findall(r"\d{6}", runtime.mailer.emails[-1].subject)
    body = {"email": "ada@example.com", "code": code}
    token = parse_response(await client.post("/auth/verify", json=body))["token"]
    account = await ApiUser(runtime, client, "ada@example.com", token).get_json("/me")
    assert (account["memberships"], account["invites"]) == ([], [])


@pytest.mark.parametrize(
    ("path", "names"),
    [
        ("/folders/{root}", "role allowedActions grantableRoles items nextCursor"),
        (
            "/documents/{document}",
            "slug title currentVersion lastViewedVersion approvalStatus role allowedActions"
            " contentHtml processingStatus",
        ),
        ("/documents/{document}/comments", "items nextCursor"),
        ("/search?q=lease&filters=mine,followed", "items totalCount correctedQuery nextCursor"),
        ("/search?q=lease&filters=&type=&updatedFrom=&updatedTo=&folderId=", "items totalCount"),
        ("/follow-rules?cursor=&limit=100", "items nextCursor"),
        ("/activity", "items unreadCount nextCursor"),
        ("/shares/{share}", "id token url status openerCount confirmCount events"),
    ],
)
async def test_response_has_the_stable_fields(owner, document, share, path, names):
    path = path.format(root=owner.root_id, document=document["id"], share=share["id"])
    assert list_missing_fields(parse_response(await owner.request("GET", path)), names) == []


async def test_activity_item_has_the_stable_fields(liam, document):
    [item] = (await liam.get_json("/activity"))["items"]
    assert list_missing_fields(item, "id type refId text read at eventCount reason") == []


async def test_diff_lists_segments(owner, document):
    diff = await owner.get_json(f"/documents/{document['id']}/diff", **{"from": 1, "to": 2})
    segments = [segment for block in diff["blocks"] for segment in block["segments"]]
    changes = [(part["operation"], part["text"]) for part in segments]
    assert [change for change in changes if change[0] != "equal"] == [
        ("delete", "30"),
        ("insert", "60"),
    ]


@pytest.mark.parametrize("action", ["restore", "move"])
async def test_item_action_needs_no_other_field(owner, document, action):
    path = f"/documents/{document['id']}"
    if action == "restore":
        await owner.delete(path)
    body = {"destinationId": owner.root_id} if action == "move" else None
    assert (await owner.request("POST", f"{path}/{action}", json=body)).is_success


async def test_approval_is_decided_without_a_comment(owner, liam, document):
    path = f"/documents/{document['id']}"
    approval = await owner.post_json(f"{path}/approvals", approverIds=[liam.id])
    await liam.post_json(f"/approvals/{approval['id']}/decisions", decision="approve")
    assert (await owner.get_json(path))["approvalStatus"] == "approved"


@pytest.mark.parametrize("fields", [{}, {"filters": None}, {"filters": "mine"}, {"filters": []}])
async def test_saved_search_can_be_followed(owner, fields):
    search = await owner.post_json("/saved-searches", query="lease", **fields)
    response = await owner.put(
        "/follow-rules",
        targetType="search",
        targetId=search["id"],
        triggers=["search_match"],
        enabled=True,
    )
    assert response.is_success


async def test_reminder_needs_only_its_target_and_time(owner, share):
    response = await owner.post(
        "/reminders", targetType="share", targetId=share["id"], dueAt=format_future_time(hours=1)
    )
    assert response.status_code == 201


async def test_recipient_confirms_through_events_alone(owner, client, share):
    for event in ({"type": "open"}, {"type": "confirm", "versionNumber": 2}):
        parse_response(await client.post(f"/shares/{share['token']}/events", json=event))
    tracking = await owner.get_json(f"/shares/{share['id']}")
    assert (tracking["openerCount"], tracking["confirmCount"]) == (1, 1)


async def test_revoked_share_answers_410(owner, client, share):
    parse_response(await owner.request("POST", f"/shares/{share['id']}/revoke"))
    response = await client.post(f"/shares/{share['token']}/events", json={"type": "open"})
    assert response.status_code == 410


async def test_step_is_logged_with_order_and_note(owner, liam):
    steps = [{"title": "Count", "needsAttachment": False}]
    template = await owner.post_json("/templates", name="Stocktake", steps=steps)
    run = await liam.post_json("/runs", templateId=template["id"])
    assert (await liam.post(f"/runs/{run['id']}/steps", order=1, note="Done")).status_code == 201


async def test_member_is_removed_without_parameters(owner, liam):
    parse_response(await owner.delete(f"/members/{liam.id}"))
    assert (await liam.get("/activity")).json()["code"] == "membership_removed"


async def test_stale_save_answers_409_with_the_conflict_message(owner):
    document = await owner.create_document()
    await owner.save_version(document, "<p>Second</p>")
    response = await owner.post(
        f"/documents/{document['id']}/versions", baseVersion=1, contentHtml=""
    )
    assert (response.status_code, response.json()["message"]) == (
        409,
        "Someone saved a newer version",
    )
