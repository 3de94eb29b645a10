import asyncio

import pytest

REPEATED_HTML = "<p>Invoices are due in 30 days.</p><p>Give notice within 30 days.</p>"


@pytest.fixture
async def suggestion(liam, add_comment):
    return await add_comment(liam, anchorText="45 days after", suggestedText="40 days after")


@pytest.fixture
async def notice_suggestion(owner, liam, document, add_comment):
    """A suggestion on the second of two equal phrases."""
    await owner.save_version(document, REPEATED_HTML)
    return await add_comment(
        liam, anchorText="30 days", anchorPrefix="notice within ", suggestedText="90 days"
    )


@pytest.fixture
async def file_suggestion(owner):
    upload = await owner.upload_document("terms.txt", b"Pay within 45 days.")
    return await owner.post_json(
        f"/documents/{upload['id']}/comments", body="No", anchorText="45", suggestedText="40"
    )


async def post_accept(member, comment):
    return await member.post(f"/comments/{comment['id']}/accept")


async def test_suggestion_lists_changed_words(suggestion):
    segments = suggestion["suggestionSegments"]
    assert [(segment["operation"], segment["text"].strip()) for segment in segments] == [
        ("delete", "45"),
        ("insert", "40"),
        ("equal", "days after"),
    ]


async def test_quote_stays_current_after_unrelated_edit(owner, document, suggestion, list_comments):
    await owner.save_version(document, "<h1>Terms</h1><p>Bills are due 45 days after receipt.</p>")
    assert (await list_comments(owner))[0]["isOutdated"] is False


async def test_quote_is_outdated_once_it_is_gone(owner, document, suggestion, list_comments):
    await owner.save_version(document, "<p>Invoices are due on delivery.</p>")
    assert (await list_comments(owner))[0]["isOutdated"] is True


async def test_accept_saves_version_with_replacement(priya, suggestion, document_path):
    await post_accept(priya, suggestion)
    saved = await priya.get_json(document_path)
    assert (saved["currentVersion"], saved["contentHtml"]) == (
        2,
        "<p>Invoices are due <strong>40 days</strong> after delivery.</p>",
    )


async def test_accept_uses_given_change_note(priya, suggestion, document_path):
    await priya.post_json(f"/comments/{suggestion['id']}/accept", note="Finance agreed")
    assert (await priya.get_json(f"{document_path}/versions/2"))["note"] == "Finance agreed"


async def test_accept_tells_author_who_follows_nothing(liam, priya, suggestion):
    await post_accept(priya, suggestion)
    item = (await liam.get_json("/activity"))["items"][0]
    assert (item["type"], item["reason"]) == ("new_version", "Your suggestion was accepted")


async def test_accept_closes_thread(priya, suggestion):
    comment = (await post_accept(priya, suggestion)).json()
    assert (comment["resolution"], comment["acceptedVersionNumber"]) == ("accepted", 2)


async def test_empty_suggestion_deletes_quote(priya, add_comment, document_path):
    comment = await add_comment(priya, anchorText="after delivery", suggestedText="")
    await post_accept(priya, comment)
    assert "delivery" not in (await priya.get_json(document_path))["contentHtml"]


async def test_markup_in_suggestion_stays_text(priya, add_comment, document_path):
    comment = await add_comment(priya, anchorText="delivery", suggestedText="<u>receipt</u>")
    await post_accept(priya, comment)
    assert "&lt;u&gt;receipt" in (await priya.get_json(document_path))["contentHtml"]


async def test_viewer_cannot_accept(liam, suggestion):
    assert (await post_accept(liam, suggestion)).status_code == 403


async def test_accept_is_refused_after_quote_changed(owner, document, suggestion):
    await owner.save_version(document, "<p>Invoices are due 145 days after delivery.</p>")
    response = await post_accept(owner, suggestion)
    assert (response.status_code, response.json()["code"]) == (409, "quote_changed")


async def test_accept_replaces_selected_occurrence(owner, notice_suggestion, document_path):
    await post_accept(owner, notice_suggestion)
    expected_html = REPEATED_HTML.replace("within 30", "within 90")
    assert (await owner.get_json(document_path))["contentHtml"] == expected_html


async def test_accept_never_falls_back_to_another_occurrence(owner, document, notice_suggestion):
    await owner.save_version(document, REPEATED_HTML.replace("within 30", "within 60"))
    assert (await post_accept(owner, notice_suggestion)).json()["code"] == "quote_changed"


async def test_simultaneous_accepts_save_one_version(owner, priya, suggestion):
    responses = await asyncio.gather(post_accept(owner, suggestion), post_accept(priya, suggestion))
    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_dismissed_suggestion_cannot_be_accepted(priya, suggestion):
    await priya.put(f"/comments/{suggestion['id']}/resolution", resolution="dismissed")
    assert (await post_accept(priya, suggestion)).json()["code"] == "suggestion_closed"


async def test_accepted_suggestion_cannot_be_reopened(priya, suggestion):
    await post_accept(priya, suggestion)
    response = await priya.put(f"/comments/{suggestion['id']}/resolution", resolution=None)
    assert response.status_code == 409


async def test_accept_cancels_pending_approval(
    priya, liam, suggestion, request_approval, get_approval_status
):
    await request_approval(priya, liam)
    await post_accept(priya, suggestion)
    assert await get_approval_status() == "none"


async def test_suggestion_on_file_cannot_be_accepted(owner, file_suggestion):
    assert (await post_accept(owner, file_suggestion)).json()["code"] == "suggestion_on_file"


async def test_suggestion_on_file_is_resolved_by_hand(file_suggestion):
    assert {"resolve", "accept"} & set(file_suggestion["allowedActions"]) == {"resolve"}


async def test_quote_on_file_is_outdated_once_extracted_text_lacks_it(
    owner, file_suggestion, run_jobs
):
    path = f"/documents/{file_suggestion['documentId']}"
    file_ref = await owner.upload_file("terms.txt", b"Pay within 40 days.")
    await owner.post_json(f"{path}/versions", baseVersion=1, fileRef=file_ref)
    await run_jobs()
    assert (await owner.get_json(f"{path}/comments"))["items"][0]["isOutdated"] is True
