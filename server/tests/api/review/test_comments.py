import asyncio
from uuid import uuid4

import pytest


async def put_resolution(member, comment, resolution):
    return await member.put(f"/comments/{comment['id']}/resolution", resolution=resolution)


async def test_viewer_can_comment(owner, liam, add_comment, list_comments):
    await add_comment(liam, "Looks fine")
    [comment] = await list_comments(owner)
    assert (comment["author"]["displayName"], comment["body"]) == ("Liam Okafor", "Looks fine")


async def test_markup_in_body_is_stored_as_text(liam, add_comment):
    body = "<script>alert(1)</script> a < b"
    assert (await add_comment(liam, body))["body"] == body


async def test_member_without_access_cannot_list_comments(owner, document_path):
    noah = await owner.add_member("Noah Weber")
    assert (await noah.get(f"{document_path}/comments")).status_code == 403


async def test_comment_of_another_company_is_hidden(liam, outsider, add_comment):
    comment = await add_comment(liam)
    assert (await outsider.delete(f"/comments/{comment['id']}")).json()["code"] == "no_access"


@pytest.mark.parametrize(
    "fields",
    [
        {"body": "  "},
        {"body": "x" * 2001},
        {"body": "Text", "suggestedText": "40 days"},
        {"body": "Text", "anchorText": "45 days", "suggestedText": "45 days"},
        {"body": "Text", "versionNumber": 2},
        {"body": "Text", "parentId": "00000000-0000-4000-8000-000000000000"},
    ],
)
async def test_invalid_comment_is_refused(liam, document_path, fields):
    assert (await liam.post(f"{document_path}/comments", **fields)).status_code == 422


async def test_comment_keeps_version_that_author_read(owner, liam, document, add_comment):
    await owner.save_version(document, "<p>New text</p>")
    assert (await add_comment(liam, versionNumber=1))["versionNumber"] == 1


async def test_simultaneous_resends_store_one_comment(liam, add_comment, list_comments):
    comment_id = str(uuid4())
    await asyncio.gather(*(add_comment(liam, id=comment_id) for _ in range(5)))
    assert [comment["id"] for comment in await list_comments(liam)] == [comment_id]


async def test_resend_publishes_no_second_event(liam, add_comment, list_events):
    comment = await add_comment(liam)
    await add_comment(liam, id=comment["id"])
    assert len(await list_events("comment")) == 1


async def test_resend_does_not_revive_deleted_comment(liam, add_comment, list_comments):
    comment = await add_comment(liam)
    await liam.delete(f"/comments/{comment['id']}")
    await add_comment(liam, id=comment["id"])
    assert await list_comments(liam) == []


async def test_id_of_another_author_is_refused(liam, priya, document_path, add_comment):
    comment = await add_comment(liam)
    response = await priya.post(f"{document_path}/comments", id=comment["id"], body="Mine")
    assert response.status_code == 409


async def test_reply_to_reply_joins_same_thread(liam, priya, add_comment):
    thread = await add_comment(liam)
    reply = await add_comment(priya, parentId=thread["id"])
    assert (await add_comment(liam, parentId=reply["id"]))["parentId"] == thread["id"]


async def test_reply_to_comment_of_another_document_is_refused(owner, add_comment):
    comment = await add_comment(owner)
    other_document = await owner.create_document()
    response = await owner.post(
        f"/documents/{other_document['id']}/comments", body="Reply", parentId=comment["id"]
    )
    assert response.json()["code"] == "unknown_parent"


async def test_edit_marks_comment_as_edited(liam, add_comment):
    comment = await add_comment(liam)
    edited = (await liam.patch(f"/comments/{comment['id']}", body="Corrected")).json()
    assert (edited["body"], edited["editedAt"] is not None) == ("Corrected", True)


async def test_manager_cannot_edit_comment_of_another_member(owner, liam, add_comment):
    comment = await add_comment(liam)
    assert (await owner.patch(f"/comments/{comment['id']}", body="Changed")).status_code == 403


async def test_manager_cannot_delete_comment_of_another_member(owner, liam, add_comment):
    comment = await add_comment(liam)
    assert (await owner.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_deleted_comment_keeps_replies_without_its_text(
    liam, priya, add_comment, list_comments
):
    thread = await add_comment(liam, "Secret", anchorText="45 days")
    await add_comment(priya, "Reply", parentId=thread["id"])
    await liam.delete(f"/comments/{thread['id']}")
    comments = await list_comments(priya)
    assert [(entry["isDeleted"], entry["body"], entry["anchorText"]) for entry in comments] == [
        (True, "", None),
        (False, "Reply", None),
    ]


async def test_editor_resolves_thread(liam, priya, add_comment):
    comment = (await put_resolution(priya, await add_comment(liam), "resolved")).json()
    assert (comment["resolution"], comment["resolvedBy"]["id"]) == ("resolved", priya.id)


async def test_viewer_cannot_resolve_thread_of_another_member(liam, priya, add_comment):
    assert (await put_resolution(liam, await add_comment(priya), "resolved")).status_code == 403


async def test_author_reopens_resolved_thread(liam, priya, add_comment):
    comment = await add_comment(liam)
    await put_resolution(priya, comment, "resolved")
    assert (await put_resolution(liam, comment, None)).json()["resolution"] is None


async def test_pages_neither_repeat_nor_skip(liam, document_path, add_comment):
    for index in range(3):
        await add_comment(liam, f"Comment {index}")
    first_page = await liam.get_json(f"{document_path}/comments", limit=2)
    last_page = await liam.get_json(f"{document_path}/comments", cursor=first_page["nextCursor"])
    bodies = [comment["body"] for comment in first_page["items"] + last_page["items"]]
    assert bodies == ["Comment 0", "Comment 1", "Comment 2"]


async def test_list_statement_count_is_fixed(
    owner, liam, priya, add_comment, list_comments, record_statements
):
    for author in (owner, liam, priya):
        await add_comment(author, anchorText="45 days", mentionedMemberIds=[priya.id])
    with record_statements() as statements:
        await list_comments(liam)
    assert len(statements) == 5


async def test_search_follows_edit_of_comment(liam, add_comment):
    comment = await add_comment(liam, "Check the warranty")
    await liam.patch(f"/comments/{comment['id']}", body="Check the indemnity")
    hit_counts = [
        (await liam.get_json("/search", q=word))["totalCount"] for word in ("warranty", "indemnity")
    ]
    assert hit_counts == [0, 1]


async def test_search_drops_deleted_comment(liam, add_comment):
    comment = await add_comment(liam, "Check the indemnity")
    await liam.delete(f"/comments/{comment['id']}")
    assert (await liam.get_json("/search", q="indemnity"))["totalCount"] == 0
