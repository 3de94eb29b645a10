import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine


@pytest.fixture
async def approval(owner, liam, priya, request_approval):
    """Priya's request to the Owner and Liam."""
    return await request_approval(priya, owner, liam)


async def post_reminder(member, approval, approver):
    return await member.post(f"/approvals/{approval['id']}/remind", memberId=approver.id)


async def test_request_makes_document_pending(approval, get_approval_status):
    assert await get_approval_status() == "pending"


async def test_viewer_cannot_request(owner, liam, document_path):
    response = await liam.post(f"{document_path}/approvals", approverIds=[owner.id])
    assert response.status_code == 403


async def test_requester_cannot_be_approver(priya, document_path):
    response = await priya.post(f"{document_path}/approvals", approverIds=[priya.id])
    assert response.json()["code"] == "own_approval"


async def test_approver_must_be_able_to_open_document(owner, document_path):
    noah = await owner.add_member("Noah Weber")
    response = await owner.post(f"{document_path}/approvals", approverIds=[noah.id])
    assert response.json()["code"] == "approver_without_access"


async def test_approver_limit_is_named(owner, document_path):
    approver_ids = [str(uuid4()) for _ in range(21)]
    response = await owner.post(f"{document_path}/approvals", approverIds=approver_ids)
    assert (response.status_code, "20" in response.json()["message"]) == (422, True)


async def test_request_for_stale_version_is_refused(owner, liam, document, document_path):
    await owner.save_version(document, "<p>New text</p>")
    response = await owner.post(
        f"{document_path}/approvals", approverIds=[liam.id], versionNumber=1
    )
    assert response.json()["code"] == "stale_version"


async def test_one_of_simultaneous_requests_succeeds(owner, liam, priya, document_path):
    path = f"{document_path}/approvals"
    responses = await asyncio.gather(
        owner.post(path, approverIds=[liam.id]), priya.post(path, approverIds=[liam.id])
    )
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_request_stays_pending_until_all_approve(liam, approval, post_decision):
    assert (await post_decision(liam, approval)).json()["status"] == "pending"


async def test_simultaneous_approvals_approve_document(
    owner, liam, approval, post_decision, get_approval_status
):
    await asyncio.gather(post_decision(owner, approval), post_decision(liam, approval))
    assert await get_approval_status() == "approved"


async def test_one_changes_decision_sets_changes_requested(
    owner, liam, approval, post_decision, get_approval_status
):
    await post_decision(owner, approval)
    await post_decision(liam, approval, "changes", comment="Use 40 days")
    assert await get_approval_status() == "changes_requested"


async def test_decision_comment_joins_comments(liam, approval, post_decision, list_comments):
    await post_decision(liam, approval, "changes", comment="Use 40 days")
    [comment] = await list_comments(liam)
    assert (comment["body"], comment["decision"]) == ("Use 40 days", "changes")


async def test_comment_of_changes_decision_cannot_be_deleted(
    liam, approval, post_decision, list_comments
):
    await post_decision(liam, approval, "changes", comment="Use 40 days")
    [comment] = await list_comments(liam)
    assert (await liam.delete(f"/comments/{comment['id']}")).status_code == 403


@pytest.mark.parametrize("comment", [None, "  "])
async def test_changes_decision_needs_comment(liam, approval, post_decision, comment):
    assert (await post_decision(liam, approval, "changes", comment=comment)).status_code == 422


async def test_only_approvers_decide(priya, approval, post_decision):
    assert (await post_decision(priya, approval)).status_code == 403


async def test_approver_decides_once(liam, approval, post_decision):
    await post_decision(liam, approval)
    response = await post_decision(liam, approval, "changes", comment="On second thought")
    assert response.json()["code"] == "already_decided"


async def test_decision_after_result_is_refused(owner, liam, approval, post_decision):
    await post_decision(liam, approval, "changes", comment="No")
    assert (await post_decision(owner, approval)).json()["code"] == "approval_closed"


async def test_allowed_actions_follow_part_in_request(owner, liam, priya, approval):
    path = f"/approvals/{approval['id']}"
    actions = [(await member.get_json(path))["allowedActions"] for member in (owner, liam, priya)]
    assert actions == [["decide", "remind", "cancel"], ["decide"], ["remind", "cancel"]]


async def test_second_reminder_within_an_hour_is_refused(liam, priya, approval):
    await post_reminder(priya, approval, liam)
    assert (await post_reminder(priya, approval, liam)).status_code == 429


async def test_reminder_is_allowed_again_after_an_hour(liam, priya, approval):
    await post_reminder(priya, approval, liam)
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=1)):
        assert (await post_reminder(priya, approval, liam)).status_code == 200


async def test_approver_who_decided_is_not_reminded(liam, priya, approval, post_decision):
    await post_decision(liam, approval)
    assert (await post_reminder(priya, approval, liam)).status_code == 409


async def test_past_rounds_are_paged_newest_first(
    owner, liam, document, document_path, approval, request_approval
):
    await owner.save_version(document, "<p>New text</p>")
    await request_approval(owner, liam)
    first_page = await liam.get_json(f"{document_path}/approvals", limit=1)
    last_page = await liam.get_json(f"{document_path}/approvals", cursor=first_page["nextCursor"])
    rounds = first_page["items"] + last_page["items"]
    assert [(entry["versionNumber"], entry["status"]) for entry in rounds] == [
        (2, "pending"),
        (1, "cancelled"),
    ]


async def test_last_decided_version_skips_undecided_rounds(
    owner, liam, document, document_path, approval, request_approval, post_decision
):
    await post_decision(liam, approval, "changes", comment="No")
    await owner.save_version(document, "<p>New text</p>")
    await request_approval(owner, liam)
    assert (await liam.get_json(f"{document_path}/approvals"))["lastDecidedVersion"] == 1


async def test_list_statement_count_is_fixed(
    owner, liam, document, document_path, approval, request_approval, record_statements
):
    await owner.save_version(document, "<p>New text</p>")
    await request_approval(owner, liam)
    with record_statements() as statements:
        await liam.get_json(f"{document_path}/approvals")
    assert len(statements) == 6
