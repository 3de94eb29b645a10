"""Collect mode hides a partner who worked on another's document before it was turned on."""

import pytest

from tests.support.activity import follow_item

STORED_NOTE = "Accepted a suggestion from Jonas Meier"


@pytest.fixture
async def nora(owner, folder):
    return await owner.add_partner("Nora Lind", folder)


@pytest.fixture
async def route_ids(owner, folder, nora):
    """Jonas saves, comments and asks for approval on Nora's document, then Collect is turned on."""
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document(folder=folder)
    rule = await follow_item(nora, document, ["new_version", "comment"])
    path = f"/documents/{document['id']}"
    await jonas.save_version(document, "<p>Revised</p>")
    await jonas.post_json(f"{path}/comments", body="Check the indemnity")
    await jonas.post_json(f"{path}/approvals", approverIds=[nora.id])
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    return {"document": document["id"], "rule": rule["id"]}


@pytest.mark.parametrize(
    "path",
    [
        "/documents/{document}",
        "/documents/{document}/versions",
        "/documents/{document}/versions/2",
        "/documents/{document}/diff?from=1&to=2",
        "/documents/{document}/comments",
        "/documents/{document}/approvals",
        "/follow-rules/{rule}/timeline",
        "/activity",
        "/activity/waiting",
        "/notifications",
        "/search?q=indemnity",
    ],
)
async def test_route_masks_the_earlier_partner(nora, route_ids, path):
    text = (await nora.request("GET", path.format(**route_ids))).text
    assert ("Jonas" in text, "Another partner" in text) == (False, True)


async def test_staff_still_see_the_earlier_partner(owner, route_ids):
    document = await owner.get_json(f"/documents/{route_ids['document']}")
    assert document["updatedBy"]["displayName"] == "Jonas Meier"


async def test_default_note_of_accepted_suggestion_names_nobody(owner, folder, nora):
    document = await nora.create_document(html="<p>Net 30 days</p>", folder=folder)
    path = f"/documents/{document['id']}"
    comment = await nora.post_json(
        f"{path}/comments", body="Longer", anchorText="30", suggestedText="45"
    )
    await owner.post_json(f"/comments/{comment['id']}/accept")
    assert (await owner.get_json(f"{path}/versions/2"))["note"] == "Accepted a suggestion"


@pytest.fixture
async def stored_note_ids(owner, folder, nora):
    """Nora's document has a note as release 1.0.0 wrote it, then Collect is turned on."""
    document = await nora.create_document(folder=folder)
    rule = await follow_item(nora, document)
    await owner.post_json(
        f"/documents/{document['id']}/versions", baseVersion=1, contentHtml="", note=STORED_NOTE
    )
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    return {"document": document["id"], "rule": rule["id"]}


@pytest.mark.parametrize(
    "path",
    [
        "/documents/{document}/versions",
        "/documents/{document}/versions/2",
        "/documents/{document}/diff?from=1&to=2",
        "/follow-rules/{rule}/timeline",
        "/activity",
    ],
)
async def test_route_masks_the_name_in_a_stored_note(nora, stored_note_ids, path):
    text = (await nora.request("GET", path.format(**stored_note_ids))).text
    assert ("Jonas" in text, "Accepted a suggestion" in text) == (False, True)


async def test_staff_still_see_the_name_in_a_stored_note(owner, stored_note_ids):
    version = await owner.get_json(f"/documents/{stored_note_ids['document']}/versions/2")
    assert version["note"] == STORED_NOTE


@pytest.mark.parametrize(
    "path", ["/documents/{document}/comments", "/follow-rules/{rule}/timeline", "/activity"]
)
async def test_route_masks_a_mention_of_the_earlier_partner(owner, folder, nora, path):
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document(folder=folder)
    rule = await follow_item(nora, document, ["comment"])
    await owner.post_json(
        f"/documents/{document['id']}/comments",
        body="@Jonas Meier please check",
        mentionedMemberIds=[jonas.id],
    )
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    text = (await nora.get(path.format(document=document["id"], rule=rule["id"]))).text
    assert ("Jonas" in text, "@Another partner please check" in text) == (False, True)


async def test_search_finds_no_mention_of_the_earlier_partner(owner, folder, nora):
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document(folder=folder)
    await owner.post_json(
        f"/documents/{document['id']}/comments",
        body="@Jonas Meier please check",
        mentionedMemberIds=[jonas.id],
    )
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    [hit] = (await nora.get_json("/search", q="jonas check"))["items"]
    assert (hit["group"], hit["snippet"]) == ("partial", "@… please check")


@pytest.mark.parametrize("path", ["/documents/{document}/comments", "/search?q=check"])
async def test_route_masks_a_mention_of_a_partner_who_was_renamed(owner, folder, nora, path):
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document(folder=folder)
    comments_path = f"/documents/{document['id']}/comments"
    await owner.post_json(comments_path, body="@Jonas Meier check", mentionedMemberIds=[jonas.id])
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    assert (await jonas.patch("/me/membership", displayName="J. M.")).is_success
    await owner.post_json(comments_path, body="Thanks")
    text = (await nora.get(path.format(document=document["id"]))).text
    assert ("Meier" in text, "check" in text) == (False, True)


@pytest.mark.parametrize("path", ["/documents/{document}/comments", "/search?q=check"])
@pytest.mark.parametrize("edited_name", ["Jonas Meier", "Jon Berg"])
async def test_route_masks_a_mention_edited_after_a_rename(owner, folder, nora, path, edited_name):
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document(folder=folder)
    comment = await owner.post_json(
        f"/documents/{document['id']}/comments", body="@Jonas Meier", mentionedMemberIds=[jonas.id]
    )
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    assert (await jonas.patch("/me/membership", displayName="Jon Berg")).is_success
    await owner.patch(f"/comments/{comment['id']}", body=f"@{edited_name} check")
    text = (await nora.get(path.format(document=document["id"]))).text
    assert ("Jon" in text, "check" in text) == (False, True)
