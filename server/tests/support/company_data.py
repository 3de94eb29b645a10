"""A company with one row of every kind, for the tests that walk the OpenAPI document."""

from datetime import timedelta

from dev.share_recipient import create_share
from sheaf.clock import get_current_time
from tests.support.activity import follow_item


async def create_company_data(owner, colleague):
    """Return a valid value for each parameter and field name, as camelCase and snake_case."""
    folder = await owner.create_folder("Legal")
    grant = await owner.grant_role(colleague, "edit", folder)
    document = await owner.create_document("Lease", "<p>Rent is due monthly</p>", folder)
    upload = await owner.upload_document("notes.txt", b"Notes", folder)
    path = f"/documents/{document['id']}"
    rule = await follow_item(owner, folder, ["new_version", "comment"])
    comment = await colleague.post_json(
        f"{path}/comments", body="Shorter?", anchorText="monthly", suggestedText="weekly"
    )
    approval = await colleague.post_json(f"{path}/approvals", approverIds=[owner.id])
    share = await create_share(owner, document)
    steps = [{"title": "Check the register", "needsAttachment": False}]
    template = await owner.post_json("/templates", name="Onboarding", steps=steps)
    tomorrow = (get_current_time() + timedelta(days=1)).isoformat()
    target = {"targetType": "document", "targetId": document["id"]}
    reminder = await owner.post_json("/reminders", dueAt=tomorrow, **target)
    ids = {
        "approval": approval["id"],
        "comment": comment["id"],
        "destination": owner.root_id,
        "document": document["id"],
        "folder": folder["id"],
        "grant": grant["id"],
        "invite": (await owner.post_json("/invites", email="noah@example.com"))["id"],
        "item": (await owner.get_json("/activity"))["items"][0]["id"],
        "linked_document": upload["id"],
        "member": colleague.id,
        "parent": folder["id"],
        "reminder": reminder["id"],
        "rule": rule["id"],
        "run": (await owner.post_json("/runs", templateId=template["id"]))["id"],
        "search": (await owner.post_json("/saved-searches", query="lease"))["id"],
        "share": share["id"],
        "superior": owner.id,
        "template": template["id"],
    }
    return {
        **{f"{name}_id": value for name, value in ids.items()},
        **{f"{name}Id": value for name, value in ids.items()},
        **target,
        **dict.fromkeys(["dueAt", "expiresAt", "until"], tomorrow),
        "approverIds": [colleague.id],
        "contentHtml": "<p>Text</p>",
        "email": "mia@example.com",
        "ref": upload["file"]["ref"],
        "slug": document["slug"],
        "token": share["token"],
    }
