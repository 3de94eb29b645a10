from datetime import timedelta

import pytest

from sheaf.jobs.reminders import wake_snoozed_items
from tests.support.activity import (
    decide_approval,
    follow_item,
    format_future_time,
    get_only_item,
    list_items,
    list_texts,
    read_document,
    request_approval,
)


@pytest.fixture
async def item(owner, follower, policy):
    """The follower's unread item for v2 of the policy."""
    await follow_item(follower, policy)
    await owner.save_version(policy, "<p>Book very early</p>")
    return await get_only_item(follower)


async def get_unread_count(member):
    return (await member.get_json("/activity/unread-count"))["unreadCount"]


def get_version_range(item):
    return item["versionChange"]["fromVersion"], item["versionChange"]["toVersion"]


async def test_four_saves_merge_into_one_item_from_last_read_version(owner, follower, policy):
    await follow_item(follower, policy)
    await read_document(follower, policy, 1)
    for index in range(4):
        await owner.save_version(policy, f"<p>Draft {index}</p>")
    item = await get_only_item(follower)
    assert (item["read"], item["eventCount"], get_version_range(item)) == (False, 4, (1, 5))
    assert item["destination"]["screen"] == "compare"


async def test_merged_item_names_each_actor_and_sums_words(editor, follower, policy, item):
    await editor.save_version(policy, "<p>Book very early by train</p>")
    await editor.save_version(policy, "<p>Book early by train</p>")
    item = await get_only_item(follower)
    change = item["versionChange"]
    assert item["text"] == "Maya and Priya saved 3 versions of Travel policy"
    assert (change["addedWordCount"], change["removedWordCount"]) == (3, 1)


async def test_event_after_a_read_starts_over(editor, follower, policy, item):
    await read_document(follower, policy, 2)
    await editor.save_version(policy, "<p>Third</p>")
    item = await get_only_item(follower)
    assert item["text"] == "Priya saved a new version of Travel policy"
    assert (item["read"], get_version_range(item)) == (False, (2, 3))


async def test_reading_document_clears_its_item(follower, policy, item):
    await read_document(follower, policy, 2)
    assert await get_unread_count(follower) == 0


async def test_reading_older_version_leaves_the_rest_unread(owner, follower, policy, item):
    await owner.save_version(policy, "<p>Third</p>")
    await read_document(follower, policy, 2)
    item = await get_only_item(follower)
    assert (item["read"], item["eventCount"], get_version_range(item)) == (False, 1, (2, 3))


async def test_own_save_clears_item(follower, policy, item):
    await follower.save_version(policy, "<p>Mine</p>")
    assert await get_unread_count(follower) == 0


async def test_revoked_grant_hides_item_and_count(owner, follower, liam_grant, item):
    await owner.delete(f"/grants/{liam_grant['id']}")
    assert await follower.get_json("/activity") == {
        "items": [],
        "nextCursor": None,
        "unreadCount": 0,
    }


async def test_reason_does_not_name_a_folder_that_was_lost(
    owner, follower, liam_grant, policies, policy
):
    await follow_item(follower, policies)
    await owner.save_version(policy, "<p>New</p>")
    await owner.delete(f"/grants/{liam_grant['id']}")
    await owner.grant_role(follower, "view", policy)
    response = await follower.get("/activity")
    assert "Travel policy" in response.text
    assert "Policies" not in response.text


async def test_item_shows_the_current_title_as_text(owner, follower, policy, item):
    await owner.patch(f"/documents/{policy['id']}", title="{actors} <b>")
    assert await list_texts(follower) == ["Maya saved a new version of {actors} <b>"]


async def test_marking_read_lowers_the_count(follower, item):
    response = await follower.patch(f"/activity/{item['id']}", read=True)
    assert response.json() == {"unreadCount": 0}


async def test_marking_unread_undoes_a_read(follower, item):
    await follower.patch(f"/activity/{item['id']}", read=True)
    await follower.patch(f"/activity/{item['id']}", read=False)
    assert await get_only_item(follower) == item


async def test_stale_read_keeps_a_newer_event_unread(owner, follower, policy, item):
    await owner.save_version(policy, "<p>Third</p>")
    await follower.patch(f"/activity/{item['id']}", read=True, sequence=item["sequence"])
    assert await get_unread_count(follower) == 1


async def test_another_members_item_is_refused(owner, item):
    assert (await owner.patch(f"/activity/{item['id']}", read=True)).status_code == 403


async def test_snoozed_item_is_listed_only_as_snoozed(follower, item):
    await follower.patch(f"/activity/{item['id']}", snoozedUntil=format_future_time(hours=1))
    assert (await list_items(follower), await get_unread_count(follower)) == ([], 0)
    assert await list_texts(follower, filter="snoozed") == [item["text"]]


async def test_snoozed_item_returns_unread(clock, runtime, follower, item):
    until = format_future_time(hours=1)
    await follower.patch(f"/activity/{item['id']}", read=True, snoozedUntil=until)
    clock.shift(timedelta(hours=1))
    await wake_snoozed_items(runtime)
    assert await list_texts(follower, filter="unread") == [item["text"]]


async def test_filter_keeps_only_its_types(follower, item):
    assert await list_texts(follower, filter="documents") == [item["text"]]
    assert await list_texts(follower, filter="shares") == []


async def test_pages_hold_each_item_once_when_times_are_equal(clock, owner, follower, policies):
    await follow_item(follower, policies)
    for index in range(4):
        await owner.create_document(f"Document {index}", folder=policies)
    first = await follower.get_json("/activity", limit=3)
    second = await follower.get_json("/activity", limit=3, cursor=first["nextCursor"])
    assert len({item["id"] for item in first["items"] + second["items"]}) == 5
    assert second["nextCursor"] is None


async def test_feed_takes_five_statements(owner, follower, policies, record_statements):
    await follow_item(follower, policies)
    for index in range(3):
        await owner.create_document(f"Document {index}", folder=policies)
    with record_statements() as statements:
        await follower.get_json("/activity")
    assert len(statements) == 5


async def test_approval_waits_until_the_member_decides(owner, follower, editor, policy):
    approval = await request_approval(owner, policy, follower, editor)
    await decide_approval(follower, approval)
    assert (await follower.get_json("/activity/waiting"))["approvals"] == []
    (waiting,) = (await editor.get_json("/activity/waiting"))["approvals"]
    assert (waiting["id"], waiting["target"]["title"]) == (approval["id"], "Travel policy")


async def test_cancelled_approval_clears_its_request(owner, follower, policy):
    await request_approval(owner, policy, follower)
    assert await get_unread_count(follower) == 1
    await owner.save_version(policy, "<p>New</p>")
    assert await get_unread_count(follower) == 0


async def test_viewing_the_comments_leaves_a_new_version_unread(owner, follower, policy, item):
    await follow_item(follower, policy, ["new_version", "comment"])
    await owner.post_json(f"/documents/{policy['id']}/comments", body="Is rail included?")
    await follower.post_json("/activity/read", targetType="document", targetId=policy["id"])
    read_states = {item["type"]: item["read"] for item in await list_items(follower)}
    assert read_states == {"comment": True, "new_version": False}


async def test_viewing_a_folder_clears_its_grant_item(owner, liam):
    folder = await owner.create_folder("Legal")
    await owner.grant_role(liam, "view", folder)
    await liam.post_json("/activity/read", targetType="folder", targetId=folder["id"])
    assert await get_unread_count(liam) == 0


async def test_viewing_a_hidden_folder_is_refused(owner, liam):
    folder = await owner.create_folder("Legal")
    response = await liam.post("/activity/read", targetType="folder", targetId=folder["id"])
    assert response.status_code == 403
