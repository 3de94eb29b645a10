import asyncio

import pytest


@pytest.fixture
async def approval(liam, priya, request_approval):
    """Priya's request to Liam."""
    return await request_approval(priya, liam)


async def get_cancel_reason(viewer, approval):
    return (await viewer.get_json(f"/approvals/{approval['id']}"))["cancelReason"]


async def post_cancel(member, approval):
    return await member.post(f"/approvals/{approval['id']}/cancel")


async def test_requester_cancels_request(priya, approval, get_approval_status):
    await post_cancel(priya, approval)
    assert await get_approval_status() == "none"


async def test_approver_cannot_cancel_request(liam, approval):
    assert (await post_cancel(liam, approval)).status_code == 403


async def test_cancel_restores_earlier_result_of_same_version(
    owner, liam, priya, approval, request_approval, post_decision, get_approval_status
):
    await post_decision(liam, approval)
    await post_cancel(priya, await request_approval(priya, owner))
    assert await get_approval_status() == "approved"


async def test_new_version_cancels_pending_request(owner, document, approval):
    await owner.save_version(document, "<p>New text</p>")
    assert await get_cancel_reason(owner, approval) == "new_version"


async def test_new_version_resets_approved_status(
    owner, liam, document, approval, post_decision, get_approval_status
):
    await post_decision(liam, approval)
    await owner.save_version(document, "<p>New text</p>")
    assert await get_approval_status() == "none"


async def test_decision_on_cancelled_request_is_refused(
    owner, liam, document, approval, post_decision
):
    await owner.save_version(document, "<p>New text</p>")
    response = await post_decision(liam, approval)
    assert (response.status_code, response.json()["code"]) == (409, "approval_cancelled")


async def test_decision_racing_save_never_approves_new_version(
    owner, liam, document_path, request_approval, post_decision, get_approval_status
):
    for base_version in range(1, 21):
        approval = await request_approval(owner, liam)
        _, decision = await asyncio.gather(
            owner.post_json(
                f"{document_path}/versions", baseVersion=base_version, contentHtml="<p>Text</p>"
            ),
            post_decision(liam, approval),
        )
        stored = await owner.get_json(f"/approvals/{approval['id']}")
        assert (decision.status_code, stored["status"]) in [(201, "approved"), (409, "cancelled")]
        assert await get_approval_status() == "none"


async def test_approver_losing_access_cancels_request(owner, document, request_approval):
    noah = await owner.add_member("Noah Weber")
    grant = await owner.grant_role(noah, "view", document)
    approval = await request_approval(owner, noah)
    await owner.delete(f"/grants/{grant['id']}")
    assert await get_cancel_reason(owner, approval) == "approver_lost_access"


async def test_unrelated_revocation_keeps_request(owner, document, approval, get_approval_status):
    grant = await owner.grant_role(await owner.add_member("Noah Weber"), "view", document)
    await owner.delete(f"/grants/{grant['id']}")
    assert await get_approval_status() == "pending"


async def test_request_racing_revocation_is_never_left_pending(
    owner, document, document_path, get_approval_status
):
    noah = await owner.add_member("Noah Weber")
    for _ in range(10):
        grant = await owner.grant_role(noah, "view", document)
        await asyncio.gather(
            owner.post(f"{document_path}/approvals", approverIds=[noah.id]),
            owner.delete(f"/grants/{grant['id']}"),
        )
        assert await get_approval_status() == "none"


async def test_trashing_folder_cancels_request(owner, contracts, approval):
    await owner.delete(f"/folders/{contracts['id']}")
    await owner.post_json(f"/folders/{contracts['id']}/restore")
    assert await get_cancel_reason(owner, approval) == "trashed"


async def test_removing_approver_cancels_request(owner, liam, approval):
    await owner.delete(f"/members/{liam.id}")
    assert await get_cancel_reason(owner, approval) == "approver_lost_access"
