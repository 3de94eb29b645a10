"""Shortcuts for the tests of follow rules, the feed and reminders."""

from datetime import timedelta

from dev.api_user import parse_response
from sheaf.clock import get_current_time


def get_target(item):
    return {"targetType": "document" if "slug" in item else "folder", "targetId": item["id"]}


async def put_rule(member, **fields):
    return parse_response(await member.put("/follow-rules", **fields))


async def follow_item(member, item, triggers=("new_version",), **fields):
    return await put_rule(member, **get_target(item), triggers=list(triggers), **fields)


async def mute_item(member, item):
    return await follow_item(member, item, triggers=[], muted=True)


async def list_items(member, **params):
    """The feed without the items that the test's own grants produced."""
    feed = await member.get_json("/activity", **params)
    return [item for item in feed["items"] if item["type"] != "access_granted"]


async def list_texts(member, **params):
    return [item["text"] for item in await list_items(member, **params)]


async def get_only_item(member):
    (item,) = await list_items(member)
    return item


async def grant_quietly(granter, member, role, item):
    """Grant a role, and mark the resulting activity item read."""
    grant = await granter.grant_role(member, role, item)
    await member.post_json("/activity/read-all")
    return grant


async def read_document(member, document, version_number):
    path = f"/documents/{document['id']}/read-mark"
    parse_response(await member.put(path, versionNumber=version_number))


async def update_settings(member, **fields):
    return parse_response(await member.patch("/notification-settings", **fields))


def format_future_time(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


async def create_reminder(member, target_type, target, due_at=None, **fields):
    return await member.post_json(
        "/reminders",
        targetType=target_type,
        targetId=target["id"],
        dueAt=due_at or format_future_time(hours=1),
        **fields,
    )


async def create_share(member, document):
    return await member.post_json(
        "/shares",
        documentId=document["id"],
        recipientLabel="Harbor Logistics",
        maxOpeners=5,
        expiresAt=format_future_time(days=7),
        requireConfirm=True,
    )


async def send_share_event(client, share, event_type):
    """`client` keeps the device cookie, so it acts as one recipient's browser."""
    body = {"type": event_type} | ({} if event_type == "open" else {"versionNumber": 1})
    parse_response(await client.post(f"/shares/{share['token']}/events", json=body))


async def request_approval(member, document, *approvers):
    approver_ids = [approver.id for approver in approvers]
    return await member.post_json(
        f"/documents/{document['id']}/approvals", approverIds=approver_ids
    )


async def decide_approval(member, approval, decision="approve", **fields):
    await member.post_json(f"/approvals/{approval['id']}/decisions", decision=decision, **fields)


async def start_run(author, runner, step_count=2):
    steps = [
        {"title": f"Step {order + 1}", "needsAttachment": False} for order in range(step_count)
    ]
    template = await author.post_json("/templates", name="Onboarding", steps=steps)
    return await runner.post_json("/runs", templateId=template["id"])


async def complete_step(runner, run, order):
    await runner.post_json(f"/runs/{run['id']}/steps", order=order, note="Done")
