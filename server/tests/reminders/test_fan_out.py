import asyncio

from tests.support.activity import (
    complete_step,
    create_share,
    decide_approval,
    follow_item,
    get_only_item,
    grant_quietly,
    list_items,
    list_texts,
    mute_item,
    put_rule,
    request_approval,
    send_share_event,
    start_run,
)


async def test_folder_rule_covers_subfolder_created_later(owner, follower, policies):
    await follow_item(follower, policies)
    subfolder = await owner.create_folder("Drafts", policies)
    await owner.create_document("Leave policy", folder=subfolder)
    item = await get_only_item(follower)
    assert (item["text"], item["reason"]) == ("Maya added Leave policy", "You follow Policies")


async def test_folder_rule_covers_document_moved_in(owner, follower, policies):
    await follow_item(follower, policies)
    document = await owner.create_document("Budget")
    await owner.post_json(f"/documents/{document['id']}/move", destinationId=policies["id"])
    await owner.save_version(document, "<p>New</p>")
    assert await list_texts(follower) == ["Maya saved a new version of Budget"]


async def test_overlapping_rules_make_one_item(owner, follower, policies, policy):
    await follow_item(follower, policies)
    await follow_item(follower, policy)
    await owner.save_version(policy, "<p>New</p>")
    item = await get_only_item(follower)
    assert (item["eventCount"], item["reason"]) == (1, "You follow this document")


async def test_muted_subfolder_silences_only_itself(owner, follower, policies):
    logs = await owner.create_folder("Logs", policies)
    await follow_item(follower, policies)
    await mute_item(follower, logs)
    await owner.create_document("Noise", folder=logs)
    await owner.create_document("Signal", folder=policies)
    assert await list_texts(follower) == ["Maya added Signal"]


async def test_rule_inside_muted_folder_fires(owner, follower, policies, policy):
    await mute_item(follower, policies)
    await follow_item(follower, policy)
    await owner.save_version(policy, "<p>New</p>")
    assert len(await list_items(follower)) == 1


async def test_disabled_rule_does_not_fire(owner, follower, policy):
    await follow_item(follower, policy, enabled=False)
    await owner.save_version(policy, "<p>New</p>")
    assert await list_items(follower) == []


async def test_own_action_makes_no_item(follower, policy):
    await follow_item(follower, policy)
    await follower.save_version(policy, "<p>New</p>")
    assert await list_items(follower) == []


async def test_partner_hears_nothing_of_another_partners_upload(owner):
    folder = await owner.create_folder("Uploads")
    nora = await owner.add_partner("Nora Berg", folder)
    jonas = await owner.add_partner("Jonas Weber", folder)
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    await follow_item(nora, folder)
    await jonas.upload_document("quote.txt", b"Price", folder)
    assert await list_items(nora) == []


async def test_rule_on_folder_that_was_lost_does_not_fire(
    owner, follower, liam_grant, policies, policy
):
    await follow_item(follower, policies)
    await owner.delete(f"/grants/{liam_grant['id']}")
    await owner.grant_role(follower, "view", policy)
    await owner.save_version(policy, "<p>New</p>")
    assert await list_items(follower) == []


async def test_event_without_access_stays_hidden_after_access_returns(
    owner, follower, liam_grant, policies, policy
):
    await follow_item(follower, policy)
    await owner.delete(f"/grants/{liam_grant['id']}")
    await owner.save_version(policy, "<p>New</p>")
    await owner.grant_role(follower, "view", policies)
    assert await list_items(follower) == []


async def test_grant_is_a_direct_item(owner, liam, policies):
    await owner.grant_role(liam, "view", policies)
    (item,) = (await liam.get_json("/activity"))["items"]
    assert item["text"] == "Maya gave you view access to Policies"


async def test_mention_ignores_mute(owner, follower, policy):
    await mute_item(follower, policy)
    path = f"/documents/{policy['id']}/comments"
    comment = await owner.post_json(path, body="Is it OK?", mentionedMemberIds=[follower.id])
    item = await get_only_item(follower)
    assert (item["text"], item["quote"]) == ("Maya mentioned you in Travel policy", "Is it OK?")
    assert item["destination"]["commentId"] == comment["id"]


async def test_mention_of_a_follower_makes_one_item(owner, follower, policy):
    await follow_item(follower, policy, ["comment"])
    path = f"/documents/{policy['id']}/comments"
    await owner.post_json(path, body="Is it OK?", mentionedMemberIds=[follower.id])
    assert (await get_only_item(follower))["type"] == "mention"


async def test_deleted_comment_leaves_no_item(owner, follower, policy):
    comment = await follower.post_json(f"/documents/{policy['id']}/comments", body="Oops")
    assert await list_texts(owner) == ["Liam commented on Travel policy"]
    await follower.delete(f"/comments/{comment['id']}")
    assert await list_items(owner) == []


async def test_approval_result_reaches_its_followers(owner, follower, editor, policy):
    await follow_item(follower, policy, ["approval_result"])
    await decide_approval(editor, await request_approval(owner, policy, editor))
    assert await list_texts(follower) == ["Priya approved Travel policy"]


async def test_decision_with_comment_reaches_followers_of_comments(owner, follower, editor, policy):
    await follow_item(follower, policy, ["comment"])
    approval = await request_approval(owner, policy, editor)
    await decide_approval(editor, approval, "changes", comment="Too vague")
    item = await get_only_item(follower)
    assert (item["text"], item["quote"]) == (
        "Priya requested changes to Travel policy",
        "Too vague",
    )


async def test_share_opened_reaches_only_followers_who_can_track_it(
    owner, client, follower, editor, policy
):
    for member in (owner, follower):
        await follow_item(member, policy, ["share_opened"])
    await send_share_event(client, await create_share(editor, policy), "open")
    assert await list_texts(owner) == ["Harbor Logistics opened Travel policy"]
    assert await list_items(follower) == []


async def test_step_reaches_higher_superior_who_follows_the_member(owner, liam):
    mia = await owner.add_member("Mia Torres", superiorId=liam.id)
    await put_rule(owner, targetType="member", targetId=mia.id, triggers=["step_done"])
    await complete_step(mia, await start_run(owner, mia), 1)
    item = await get_only_item(owner)
    assert item["text"] == "Mia finished step 1 of Onboarding"
    assert (item["progress"]["label"], item["reason"]) == ("1 of 2", "You follow Mia Torres")


async def test_former_superior_no_longer_sees_steps(owner, liam):
    mia = await owner.add_member("Mia Torres", superiorId=liam.id)
    await complete_step(mia, await start_run(owner, mia), 1)
    assert len(await list_items(liam)) == 1
    await owner.patch(f"/members/{mia.id}", superiorId=owner.id)
    assert await list_items(liam) == []


async def test_search_match_reaches_follower_of_the_search(owner, follower, policies, run_jobs):
    search = await follower.post_json("/saved-searches", query="indemnity")
    await follower.post_json("/follow-rules", targetType="search", targetId=search["id"])
    await owner.create_document("Terms", "<p>The indemnity clause</p>", policies)
    await run_jobs()
    assert await list_texts(follower) == ["Terms matches your search indemnity"]


async def test_simultaneous_events_are_all_counted(owner, follower, priya, policies, policy):
    await grant_quietly(owner, priya, "view", policies)
    await follow_item(follower, policy, ["comment"])
    path = f"/documents/{policy['id']}/comments"
    await asyncio.gather(*(author.post_json(path, body="Hi") for author in [owner, priya] * 5))
    assert (await get_only_item(follower))["eventCount"] == 10
