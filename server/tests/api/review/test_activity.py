"""What comments and approvals put on Home."""

from tests.support.activity import follow_item, get_only_item, list_items, list_texts


async def test_comment_reaches_creator_of_document(owner, liam, add_comment):
    comment = await add_comment(liam, "Why 45 days?")
    item = await get_only_item(owner)
    assert (item["quote"], item["destination"]["commentId"]) == ("Why 45 days?", comment["id"])


async def test_mention_reaches_member_without_rule(liam, priya, add_comment):
    await add_comment(liam, "@Priya Shah?", mentionedMemberIds=[priya.id])
    assert (await get_only_item(priya))["type"] == "mention"


async def test_mentioned_follower_gets_one_item(owner, liam, add_comment):
    await add_comment(liam, "@Maya Chen?", mentionedMemberIds=[owner.id])
    assert [item["type"] for item in await list_items(owner)] == ["mention"]


async def test_reply_reaches_earlier_authors_of_thread(owner, liam, priya, add_comment):
    thread = await add_comment(owner)
    await add_comment(priya, parentId=thread["id"])
    await add_comment(liam, parentId=thread["id"])
    assert (await get_only_item(priya))["type"] == "reply"


async def test_deleted_comment_leaves_home(owner, liam, add_comment):
    comment = await add_comment(liam)
    await liam.delete(f"/comments/{comment['id']}")
    assert await list_items(owner) == []


async def test_request_reaches_approver(liam, priya, request_approval):
    await request_approval(priya, liam)
    assert await list_texts(liam) == ["Priya asked you to approve Supply agreement"]


async def test_reminder_makes_request_unread_again(liam, priya, request_approval):
    approval = await request_approval(priya, liam)
    await liam.post_json("/activity/read-all")
    await priya.post_json(f"/approvals/{approval['id']}/remind", memberId=liam.id)
    assert (await liam.get_json("/activity"))["unreadCount"] == 1


async def test_changes_decision_is_one_item_with_its_comment(
    owner, liam, request_approval, post_decision
):
    await post_decision(liam, await request_approval(owner, liam), "changes", comment="Use 40")
    item = await get_only_item(owner)
    assert (item["type"], item["quote"]) == ("approval_result", "Use 40")


async def test_changes_decision_after_an_approval_has_only_its_own_actor(
    owner, liam, priya, request_approval, post_decision
):
    approval = await request_approval(owner, liam, priya)
    await post_decision(liam, approval, "approve")
    await post_decision(priya, approval, "changes", comment="Use 40")
    assert [actor["id"] for actor in (await get_only_item(owner))["actors"]] == [priya.id]


async def test_decision_comment_reaches_follower_of_comments(
    owner, liam, priya, document, request_approval, post_decision
):
    await follow_item(priya, document, ["comment"])
    await post_decision(liam, await request_approval(owner, liam), "changes", comment="Use 40")
    assert (await get_only_item(priya))["quote"] == "Use 40"


async def view_comments(member, document):
    await member.post_json("/activity/read", targetType="document", targetId=document["id"])


async def test_viewing_the_comments_clears_a_decision(
    owner, liam, document, request_approval, post_decision
):
    await post_decision(liam, await request_approval(owner, liam), "approve")
    await view_comments(owner, document)
    assert (await get_only_item(owner))["read"] is True


async def test_viewing_the_comments_clears_a_cancellation(
    owner, liam, priya, document, request_approval
):
    await request_approval(priya, liam)
    await owner.save_version(document, "<p>New</p>")
    await view_comments(priya, document)
    assert (await get_only_item(priya))["read"] is True


async def test_viewing_the_comments_leaves_a_request_unread(
    liam, priya, document, request_approval
):
    await request_approval(priya, liam)
    await view_comments(liam, document)
    assert (await get_only_item(liam))["read"] is False


async def test_requester_hears_that_approver_lost_access(owner, priya, document, request_approval):
    noah = await owner.add_member("Noah Weber")
    grant = await owner.grant_role(noah, "view", document)
    await request_approval(priya, noah)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await get_only_item(priya))["type"] == "approval_cancelled"
