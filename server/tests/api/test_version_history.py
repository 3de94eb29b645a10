import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest


@pytest.fixture
async def document(owner):
    return await owner.create_document("Terms", "<p>Pay in 30 days</p>")


@pytest.fixture
def path(document):
    return f"/documents/{document['id']}"


async def test_twenty_simultaneous_saves_give_one_success(owner, path):
    responses = await asyncio.gather(
        *(
            owner.post(f"{path}/versions", baseVersion=1, contentHtml=f"<p>Edit {index}</p>")
            for index in range(20)
        )
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert (await owner.get_json(path))["currentVersion"] == 2


async def test_list_describes_each_version_newest_first(owner, liam, document, path):
    await owner.grant_role(liam, "edit", document)
    await liam.save_version(document, "<p>Pay in 45 working days</p>", note="Longer term")

    newest, oldest = (await owner.get_json(f"{path}/versions"))["items"]

    assert (newest["number"], oldest["number"]) == (2, 1)
    assert (newest["author"]["displayName"], newest["note"]) == ("Liam Okafor", "Longer term")
    assert (newest["addedWordCount"], newest["removedWordCount"]) == (2, 1)


async def test_paging_returns_each_version_once(owner, document, path):
    for index in range(3):
        await owner.save_version(document, f"<p>Edit {index}</p>")

    first = await owner.get_json(f"{path}/versions", limit=2)
    second = await owner.get_json(f"{path}/versions", limit=2, cursor=first["nextCursor"])

    assert [item["number"] for item in first["items"] + second["items"]] == [4, 3, 2, 1]
    assert second["nextCursor"] is None


async def test_list_runs_three_statements(owner, document, path, record_statements):
    await owner.save_version(document, "<p>Edit</p>")

    with record_statements() as statements:
        await owner.get_json(f"{path}/versions")

    assert len(statements) == 3


async def test_old_version_keeps_its_content(owner, document, path):
    await owner.save_version(document, "<p>Edit</p>")

    assert (await owner.get_json(f"{path}/versions/1"))["contentHtml"] == "<p>Pay in 30 days</p>"


@pytest.mark.parametrize(("number", "status_code"), [(2, 404), (0, 422), (2**40, 422)])
async def test_missing_version_is_refused(owner, path, number, status_code):
    assert (await owner.get(f"{path}/versions/{number}")).status_code == status_code


@pytest.mark.parametrize("route", ["versions", "versions/1", "diff?from=1&to=1", "save-impact"])
async def test_history_is_hidden_without_a_grant(liam, path, route):
    assert (await liam.get(f"{path}/{route}")).status_code == 403


async def test_restore_saves_the_old_content_as_a_new_version(owner, document, path):
    await owner.save_version(document, "<p>Edit</p>")

    restored = await owner.post_json(f"{path}/versions/1/restore", baseVersion=2)

    assert (restored["number"], restored["note"]) == (3, "Restored v1")
    assert (await owner.get_json(path))["contentHtml"] == "<p>Pay in 30 days</p>"


async def test_restore_from_a_stale_base_is_refused(owner, document, path):
    await owner.save_version(document, "<p>Edit</p>")

    response = await owner.post(f"{path}/versions/1/restore", baseVersion=1)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


async def test_resent_restore_returns_the_first_result(owner, path):
    body = {"id": str(uuid4()), "baseVersion": 1}

    first = await owner.post_json(f"{path}/versions/1/restore", **body)

    assert await owner.post_json(f"{path}/versions/1/restore", **body) == first


async def test_viewer_cannot_restore(owner, liam, document, path):
    await owner.grant_role(liam, "view", document)

    assert (await liam.post(f"{path}/versions/1/restore", baseVersion=1)).status_code == 403


async def test_editor_restores_a_file_that_someone_else_uploaded(owner, liam):
    document = await owner.upload_document("terms.txt", b"first")
    path = f"/documents/{document['id']}"
    second_ref = await owner.upload_file("terms.txt", b"second")
    await owner.post_json(f"{path}/versions", baseVersion=1, fileRef=second_ref)
    await owner.grant_role(liam, "edit", document)

    await liam.post_json(f"{path}/versions/1/restore", baseVersion=2)

    restored_ref = (await liam.get_json(path))["file"]["ref"]
    assert (await liam.get(f"/files/{restored_ref}")).content == b"first"


async def test_deeply_nested_rich_text_is_refused(owner, path):
    response = await owner.post(f"{path}/versions", baseVersion=1, contentHtml="<div>" * 50_000)

    assert (response.status_code, response.json()["code"]) == (422, "rich_text_too_deep")


async def request_approval(owner, approver, document):
    await owner.grant_role(approver, "view", document)
    return await owner.post_json(
        f"/documents/{document['id']}/approvals", approverIds=[approver.id]
    )


async def test_list_keeps_the_approval_mark_after_a_new_version(owner, liam, document, path):
    approval = await request_approval(owner, liam, document)
    await liam.post_json(f"/approvals/{approval['id']}/decisions", decision="approve")
    await owner.save_version(document, "<p>Edit</p>")

    items = (await owner.get_json(f"{path}/versions"))["items"]

    assert [item["approvalStatus"] for item in items] == [None, "approved"]


async def test_save_impact_reports_a_pending_approval(owner, liam, document, path):
    await request_approval(owner, liam, document)

    assert (await owner.get_json(f"{path}/save-impact"))["cancelsApproval"] is True


async def test_save_impact_counts_links_that_are_not_revoked(owner, document, path):
    expires_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    body = {"documentId": document["id"], "maxOpeners": 1, "expiresAt": expires_at}
    await owner.post_json("/shares", recipientLabel="Harbor", requireConfirm=False, **body)
    share = await owner.post_json("/shares", recipientLabel="Other", requireConfirm=False, **body)
    await owner.post_json(f"/shares/{share['id']}/revoke")

    assert (await owner.get_json(f"{path}/save-impact"))["outsideLinkCount"] == 1
