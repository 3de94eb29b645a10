import pytest
from sqlalchemy import func, select

from sheaf.jobs.reminders import delete_orphans
from sheaf.models.activity import ActivityItem
from sheaf.models.follow_rules import FollowRule
from tests.support.activity import (
    complete_step,
    create_share,
    decide_approval,
    follow_item,
    get_target,
    mute_item,
    read_document,
    request_approval,
    send_share_event,
    start_run,
    update_settings,
)


async def list_rules(member, **params):
    return (await member.get_json("/follow-rules", **params))["items"]


async def list_progress(member):
    (rule,) = await list_rules(member)
    return [line["label"] for line in rule["progress"]]


async def list_timeline(member, rule):
    timeline = await member.get_json(f"/follow-rules/{rule['id']}/timeline")
    return [entry["text"] for entry in timeline["items"]]


async def count_rows(runtime, model):
    async with runtime.sessions() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_one_tap_follow_uses_default_triggers(follower, policy):
    rule = await follower.post_json("/follow-rules", **get_target(policy))
    assert rule["triggers"] == ["new_version", "comment", "approval_result"]


async def test_one_tap_follow_switches_on_an_existing_rule(follower, policy):
    await follow_item(follower, policy, ["comment"], enabled=False, deliveryMode="digest")
    rule = await follower.post_json("/follow-rules", **get_target(policy))
    assert (rule["enabled"], rule["triggers"], rule["deliveryMode"]) == (
        True,
        ["comment"],
        "digest",
    )


async def test_second_put_replaces_the_rule(follower, policy):
    await follow_item(follower, policy)
    await follow_item(follower, policy, ["comment"])
    assert [rule["triggers"] for rule in await list_rules(follower)] == [["comment"]]


@pytest.mark.parametrize("triggers", [["step_done"], ["unknown"], []])
async def test_unfit_triggers_are_refused(follower, policy, triggers):
    response = await follower.put("/follow-rules", **get_target(policy), triggers=triggers)
    assert response.status_code == 422


async def test_hidden_document_cannot_be_followed(liam, policy):
    assert (await liam.post("/follow-rules", **get_target(policy))).status_code == 403


async def test_document_cannot_be_followed_as_a_folder(follower, policy):
    response = await follower.post("/follow-rules", targetType="folder", targetId=policy["id"])
    assert response.status_code == 403


async def test_peer_cannot_be_followed(liam, priya):
    response = await liam.post("/follow-rules", targetType="member", targetId=priya.id)
    assert response.status_code == 403


async def test_admin_outside_the_reporting_line_cannot_follow_a_member(owner, liam, priya):
    await owner.grant_role(liam, "manage", {"id": owner.root_id})
    response = await liam.put(
        "/follow-rules", targetType="member", targetId=priya.id, triggers=["step_done"]
    )
    assert response.status_code == 403


async def test_another_members_search_cannot_be_followed(owner, liam):
    search = await liam.post_json("/saved-searches", query="salary")
    response = await owner.post("/follow-rules", targetType="search", targetId=search["id"])
    assert response.status_code == 403


async def test_rule_on_lost_target_is_not_listed(owner, follower, liam_grant, policy):
    await follow_item(follower, policy)
    await owner.delete(f"/grants/{liam_grant['id']}")
    listing = await follower.get_json("/follow-rules")
    assert (listing["items"], listing["totalCount"]) == ([], 0)


async def test_creating_a_document_follows_it(owner, policy):
    (rule,) = await list_rules(owner)
    assert (rule["targetId"], rule["triggers"]) == (policy["id"], ["comment", "approval_result"])


async def test_following_own_documents_can_be_turned_off(owner):
    await update_settings(owner, followOwnDocuments=False)
    await owner.create_document()
    assert await list_rules(owner) == []


async def test_saving_does_not_revive_a_deleted_rule(owner, policy):
    (rule,) = await list_rules(owner)
    await owner.delete(f"/follow-rules/{rule['id']}")
    await owner.save_version(policy, "<p>New</p>")
    assert await list_rules(owner) == []


async def test_state_lists_inherited_rules(follower, policies, policy):
    await follow_item(follower, policies)
    state = await follower.get_json("/follow-rules/state", **get_target(policy))
    expected = {"folderId": policies["id"], "folderName": "Policies", "triggers": ["new_version"]}
    assert (state["rule"], state["inherited"]) == (None, [expected])


async def test_state_inherits_nothing_through_a_muted_folder(owner, follower, policies):
    logs = await owner.create_folder("Logs", policies)
    log = await owner.create_document("Log", folder=logs)
    await follow_item(follower, policies)
    await mute_item(follower, logs)
    state = await follower.get_json("/follow-rules/state", **get_target(log))
    assert (state["inherited"], state["mutedFolder"]["title"]) == ([], "Logs")


async def test_document_progress_counts_unread_versions(owner, follower, policy):
    await follow_item(follower, policy)
    await read_document(follower, policy, 1)
    await owner.save_version(policy, "<p>New</p>")
    assert await list_progress(follower) == ["1 version unread"]


async def test_document_progress_counts_approvals(owner, follower, editor, policy):
    await decide_approval(editor, await request_approval(owner, policy, follower, editor))
    assert await list_progress(owner) == ["1 of 2 approved"]


async def test_share_progress_is_only_for_those_who_track_it(owner, client, follower, policy):
    share = await create_share(owner, policy)
    await send_share_event(client, share, "open")
    await send_share_event(client, share, "confirm")
    await follow_item(follower, policy)
    assert await list_progress(owner) == ["1 of 1 link opened, 1 confirmed"]
    assert await list_progress(follower) == []


async def test_folder_progress_counts_changed_documents(owner, follower, policies, policy):
    await follow_item(follower, policies)
    await read_document(follower, policy, 1)
    await owner.save_version(policy, "<p>New</p>")
    assert await list_progress(follower) == ["1 changed since you read"]


async def test_member_progress_shows_the_current_run(owner, liam):
    await owner.post_json("/follow-rules", targetType="member", targetId=liam.id)
    await complete_step(liam, await start_run(owner, liam, step_count=4), 1)
    assert await list_progress(owner) == ["Onboarding, 1 of 4"]


async def test_search_progress_counts_new_matches(owner, follower, policies, run_jobs):
    search = await follower.post_json("/saved-searches", query="indemnity")
    await follower.post_json("/follow-rules", targetType="search", targetId=search["id"])
    await owner.create_document("Indemnity terms", folder=policies)
    await run_jobs()
    assert await list_progress(follower) == ["1 new match"]


async def test_list_takes_eight_statements(owner, policies, record_statements):
    await follow_item(owner, policies)
    for index in range(3):
        await owner.create_document(f"Document {index}")
    with record_statements() as statements:
        await list_rules(owner)
    assert len(statements) == 8


async def test_folder_timeline_lists_events_newest_first(owner, follower, policies, policy):
    await owner.create_document("Elsewhere")
    await follower.post_json(f"/documents/{policy['id']}/comments", body="Hi")
    rule = await follow_item(follower, policies)
    expected = ["Liam commented on Travel policy", "Maya added Travel policy"]
    assert await list_timeline(follower, rule) == expected


async def test_timeline_omits_shares_that_the_member_cannot_track(owner, client, follower, policy):
    await send_share_event(client, await create_share(owner, policy), "open")
    rule = await follow_item(follower, policy)
    assert await list_timeline(follower, rule) == ["Maya added Travel policy"]


async def test_member_timeline_lists_steps(owner, liam):
    await complete_step(liam, await start_run(owner, liam), 1)
    rule = await owner.post_json("/follow-rules", targetType="member", targetId=liam.id)
    assert await list_timeline(owner, rule) == ["Liam finished step 1 of Onboarding"]


async def test_cleanup_deletes_rules_and_items_of_a_purged_document(
    runtime, owner, follower, policies, policy
):
    await follow_item(follower, policies)
    await owner.save_version(policy, "<p>New</p>")
    await owner.delete(f"/documents/{policy['id']}")
    await owner.post_json(f"/documents/{policy['id']}/purge")
    await delete_orphans(runtime)
    # The rule on the folder and the item of its grant remain.
    assert (await count_rows(runtime, FollowRule), await count_rows(runtime, ActivityItem)) == (
        1,
        1,
    )


async def test_cleanup_deletes_rules_of_and_on_a_removed_member(runtime, owner, follower, policies):
    await follow_item(follower, policies)
    await owner.post_json("/follow-rules", targetType="member", targetId=follower.id)
    await owner.delete(f"/members/{follower.id}")
    await delete_orphans(runtime)
    assert await count_rows(runtime, FollowRule) == 0


async def test_document_with_the_id_of_a_folder_does_not_hide_its_rule(owner):
    folder = await owner.create_folder("Legal")
    rule = await follow_item(owner, folder)
    await owner.post_json(
        "/documents", id=folder["id"], folderId=owner.root_id, title="Notes", contentHtml=""
    )
    assert (await owner.get_json(f"/follow-rules/{rule['id']}"))["target"]["title"] == "Legal"


async def list_follow_states(member, folder, document):
    """`isFollowing` in the Document view, in the folder's listing and in search."""
    detail = await member.get_json(f"/documents/{document['id']}")
    (row,) = (await member.get_json(f"/folders/{folder['id']}"))["items"]
    (hit,) = (await member.get_json("/search", q=document["title"]))["items"]
    return [detail["isFollowing"], row["isFollowing"], hit["isFollowing"], hit["isFollowed"]]


@pytest.mark.parametrize(
    ("muted_name", "expected_state"), [(None, True), ("subfolder", False), ("document", False)]
)
async def test_document_followed_through_a_folder_has_one_state_everywhere(
    owner, liam, muted_name, expected_state
):
    folder = await owner.create_folder("Legal")
    subfolder = await owner.create_folder("Signed", folder)
    document = await owner.create_document("Lease", "<p>Text</p>", subfolder)
    await owner.grant_role(liam, "view", folder)
    await follow_item(liam, folder)
    if muted_name:
        await mute_item(liam, {"subfolder": subfolder, "document": document}[muted_name])
    assert await list_follow_states(liam, subfolder, document) == [expected_state] * 4


async def test_subfolder_of_a_followed_folder_is_followed(owner):
    folder = await owner.create_folder("Legal")
    subfolder = await owner.create_folder("Signed", folder)
    await follow_item(owner, folder)
    assert (await owner.get_json(f"/folders/{subfolder['id']}"))["isFollowing"] is True


async def test_rule_on_a_lost_folder_does_not_follow_its_document(owner, liam):
    folder = await owner.create_folder("Legal")
    subfolder = await owner.create_folder("Signed", folder)
    document = await owner.create_document("Lease", "<p>Text</p>", subfolder)
    grant = await owner.grant_role(liam, "view", folder)
    await follow_item(liam, folder)
    await owner.delete(f"/grants/{grant['id']}")
    await owner.grant_role(liam, "view", subfolder)
    assert await list_follow_states(liam, subfolder, document) == [False] * 4
