"""The sentence and destination of the direct items, tested by publishing their events."""

import pytest

from sheaf.models.events import Event
from sheaf.services.events import publish_event
from tests.support.activity import create_share, get_only_item, list_texts, request_approval


async def publish_direct_event(runtime, member, event_type, **columns):
    async with runtime.sessions.begin() as session:
        event = Event(company_id=member.company_id, type=event_type, **columns)
        await publish_event(session, event, [member.id])


@pytest.mark.parametrize(
    ("event_type", "expected"),
    [
        ("share_confirmed", "Harbor Logistics confirmed Travel policy v1"),
        (
            "share_refused",
            "A device was refused at the share of Travel policy for Harbor Logistics",
        ),
        (
            "share_expiring",
            "The share of Travel policy expires soon, and Harbor Logistics hasn’t confirmed",
        ),
    ],
)
async def test_share_event_opens_its_share(runtime, owner, policy, event_type, expected):
    share = await create_share(owner, policy)
    columns = {"document_id": policy["id"], "share_id": share["id"]}
    await publish_direct_event(runtime, owner, event_type, payload={"version_number": 1}, **columns)
    item = await get_only_item(owner)
    assert (item["text"], item["reason"]) == (expected, "Your share")
    assert (item["destination"]["screen"], item["destination"]["shareId"]) == ("share", share["id"])


async def test_many_actors_are_counted(runtime, owner, policy):
    for name in ("Liam Okafor", "Priya Shah", "Noah Weber", "Mia Torres"):
        actor = await owner.add_member(name)
        await publish_direct_event(
            runtime, owner, "access_requested", document_id=policy["id"], actor_id=actor.id
        )
    assert await list_texts(owner) == ["Liam, Priya and 2 others asked for access to Travel policy"]


async def test_reply_reaches_the_comments_author(owner, follower, policy):
    path = f"/documents/{policy['id']}/comments"
    comment = await follower.post_json(path, body="Is it OK?")
    await owner.post_json(path, body="Yes", parentId=comment["id"])
    assert await list_texts(follower) == ["Maya replied to you in Travel policy"]


async def test_cancelled_approval_gives_its_reason(owner, follower, editor, policy):
    await request_approval(follower, policy, owner)
    await editor.save_version(policy, "<p>New</p>")
    item = await get_only_item(follower)
    assert item["text"] == "The approval of Travel policy was cancelled"
    assert item["detail"] == "A new version was saved"
