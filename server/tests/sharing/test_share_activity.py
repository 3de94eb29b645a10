from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.share_recipient import Recipient, create_share, format_time_from_now, open_share
from sheaf.jobs.shares import warn_of_expiring_shares
from tests.support.activity import follow_item, list_items


async def count_events(member, event_type):
    items = await list_items(member)
    return sum(item["eventCount"] for item in items if item["type"] == event_type)


async def test_open_reaches_a_following_creator_once_per_device(owner, client, document, share):
    await follow_item(owner, document, ["share_opened"])
    recipient = Recipient(client, share)
    await recipient.request("HEAD", f"/s/{share['token']}")
    await recipient.get()
    await recipient.post_event("open")
    await recipient.post_event("open")
    assert await count_events(owner, "share_opened") == 1


@pytest.mark.parametrize(("role", "expected_count"), [("manage", 1), ("edit", 0)])
async def test_open_reaches_other_followers_only_if_they_manage(
    owner, liam, client, document, share, role, expected_count
):
    await owner.grant_role(liam, role, document)
    await follow_item(liam, document, ["share_opened"])
    await open_share(client, share)
    assert await count_events(liam, "share_opened") == expected_count


async def test_confirmation_reaches_the_creator_without_a_rule(owner, recipient):
    await recipient.post_event("confirm", versionNumber=1)
    assert await count_events(owner, "share_confirmed") == 1


async def test_confirmation_cancels_an_unless_confirmed_reminder(owner, share, recipient):
    await owner.post_json(
        "/reminders",
        targetType="share",
        targetId=share["id"],
        dueAt=format_time_from_now(days=2),
        cancelTriggers=["share_confirmed"],
    )
    await recipient.post_event("confirm", versionNumber=1)
    assert (await owner.get_json("/reminders"))["items"] == []


async def test_sender_hears_of_refusals_once(owner, client, share, recipient):
    for _ in range(3):
        await Recipient(client, share).post_event("open")
    assert await count_events(owner, "share_refused") == 1


async def test_sender_hears_again_when_a_raised_limit_is_reached(owner, client, share, recipient):
    await Recipient(client, share).post_event("open")
    await owner.patch(f"/shares/{share['id']}", maxOpeners=2)
    await open_share(client, share)
    await Recipient(client, share).post_event("open")
    assert await count_events(owner, "share_refused") == 2


@pytest.fixture
def count_warnings(owner, runtime):
    """Runs the job twice, `hours` before a seven-day share expires."""

    async def run_job_and_count(hours=23):
        with time_machine.travel(datetime.now(UTC) + timedelta(days=7, hours=-hours)):
            await warn_of_expiring_shares(runtime)
            await warn_of_expiring_shares(runtime)
            return await count_events(owner, "share_expiring")

    return run_job_and_count


@pytest.mark.parametrize(("hours", "expected_count"), [(25, 0), (23, 1), (-1, 0)])
async def test_unconfirmed_share_warns_once_in_its_last_day(
    share, count_warnings, hours, expected_count
):
    assert await count_warnings(hours) == expected_count


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(0, 0), (11, 0), (13, 1)])
async def test_one_day_share_warns_after_half_of_its_lifetime(
    owner, document, runtime, elapsed_hours, expected_count
):
    await create_share(owner, document, expiresAt=format_time_from_now(days=1))
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=elapsed_hours)):
        await warn_of_expiring_shares(runtime)
        assert await count_events(owner, "share_expiring") == expected_count


async def test_revoked_share_does_not_warn(owner, share, count_warnings):
    await owner.post_json(f"/shares/{share['id']}/revoke")
    assert await count_warnings() == 0


async def test_confirmed_share_does_not_warn(recipient, count_warnings):
    await recipient.post_event("confirm", versionNumber=1)
    assert await count_warnings() == 0


async def test_share_that_needs_no_confirmation_does_not_warn(owner, document, count_warnings):
    await create_share(owner, document, requireConfirm=False)
    assert await count_warnings() == 0


async def list_read_states(member):
    return [item["read"] for item in await list_items(member)]


async def test_viewing_the_tracking_marks_only_that_shares_items_read(
    owner, client, document, share, recipient
):
    await recipient.post_event("confirm", versionNumber=1)
    other_recipient = await open_share(client, await create_share(owner, document))
    await other_recipient.post_event("confirm", versionNumber=1)
    assert await owner.post_json("/activity/read", targetType="share", targetId=share["id"]) == {
        "readCount": 1
    }
    assert await list_read_states(owner) == [False, True]


async def test_viewing_the_tracking_leaves_other_members_items_unread(
    owner, liam, document, share, recipient
):
    await owner.grant_role(liam, "manage", document)
    await recipient.post_event("confirm", versionNumber=1)
    assert await liam.post_json("/activity/read", targetType="share", targetId=share["id"]) == {
        "readCount": 0
    }
    assert await list_read_states(owner) == [False]


async def test_confirmation_raises_a_notification(owner, recipient):
    await recipient.post_event("confirm", versionNumber=1)
    (notification,) = (await owner.get_json("/notifications"))["items"]
    assert notification["destination"]["screen"] == "share"
