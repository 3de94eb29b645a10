import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from sheaf.jobs.reminders import cancel_obsolete_reminders, fire_due_reminders
from tests.support.activity import (
    complete_step,
    create_reminder,
    create_share,
    decide_approval,
    format_future_time,
    list_items,
    request_approval,
    send_share_event,
    start_run,
    update_settings,
)

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def advance_time(clock, runtime):
    """`await advance_time(hours=1)` moves the clock, then fires what has come due."""

    async def shift_and_fire(**duration):
        clock.shift(timedelta(**duration))
        await fire_due_reminders(runtime)

    return shift_and_fire


async def list_waiting(member):
    return [item["title"] for item in (await member.get_json("/activity/waiting"))["reminders"]]


async def list_fired(member):
    return [item for item in await list_items(member) if item["type"] == "reminder_due"]


async def get_status(member, reminder):
    return (await member.get_json(f"/reminders/{reminder['id']}"))["status"]


async def get_due_time(member, reminder):
    return datetime.fromisoformat((await member.get_json(f"/reminders/{reminder['id']}"))["dueAt"])


async def test_reminder_fires_at_its_due_time(owner, policy, advance_time):
    await create_reminder(owner, "document", policy, note="Check the rates")
    await advance_time(minutes=59, seconds=59)
    assert await list_waiting(owner) == []
    await advance_time(seconds=1)
    assert await list_waiting(owner) == ["Check the rates"]


async def test_two_workers_fire_a_reminder_once(clock, runtime, owner, policy):
    await create_reminder(owner, "document", policy)
    clock.shift(timedelta(hours=1))
    await asyncio.gather(fire_due_reminders(runtime), fire_due_reminders(runtime))
    assert [item["eventCount"] for item in await list_fired(owner)] == [1]


async def test_series_fires_once_after_an_outage(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy, recurrence="daily")
    await advance_time(days=5, hours=2)
    assert [item["eventCount"] for item in await list_fired(owner)] == [1]
    assert await get_due_time(owner, reminder) == datetime(2027, 3, 7, 13, tzinfo=UTC)


async def test_series_follows_the_members_time_zone(owner, policy):
    await update_settings(owner, timeZone="America/New_York")
    due_at = "2027-03-13T09:00:00-05:00"
    reminder = await create_reminder(owner, "document", policy, due_at, recurrence="daily")
    assert reminder["occurrences"][1]["dueAt"] == "2027-03-14T13:00:00Z"


async def test_changing_time_zone_keeps_the_wall_clock_of_a_series(owner, policy):
    due_at = "2027-03-05T09:00:00Z"
    reminder = await create_reminder(owner, "document", policy, due_at, recurrence="weekly")
    await update_settings(owner, timeZone="Asia/Tokyo")
    assert await get_due_time(owner, reminder) == datetime(2027, 3, 5, 0, tzinfo=UTC)


async def test_unless_opened_is_cancelled_an_hour_before_it_is_due(
    owner, client, policy, advance_time
):
    share = await create_share(owner, policy)
    due_at = format_future_time(hours=48)
    await create_reminder(owner, "share", share, due_at, cancelTriggers=["share_opened"])
    await advance_time(hours=47)
    await send_share_event(client, share, "open")
    await advance_time(hours=2)
    assert (await list_waiting(owner), await list_fired(owner)) == ([], [])


async def test_unless_confirmed_survives_an_open(owner, client, policy, advance_time):
    share = await create_share(owner, policy)
    await create_reminder(owner, "share", share, cancelTriggers=["share_confirmed"])
    await send_share_event(client, share, "open")
    await advance_time(hours=1)
    assert await list_waiting(owner) == ["Travel policy still not confirmed"]


async def test_late_confirmation_clears_a_fired_reminder(owner, client, policy, advance_time):
    share = await create_share(owner, policy)
    await create_reminder(owner, "share", share, cancelTriggers=["share_confirmed"])
    await advance_time(hours=1)
    await send_share_event(client, share, "open")
    await send_share_event(client, share, "confirm")
    assert await list_waiting(owner) == []
    assert [item["read"] for item in await list_fired(owner)] == [True]


async def test_opening_another_share_cancels_nothing(owner, client, policy):
    share = await create_share(owner, policy)
    reminder = await create_reminder(owner, "share", share, cancelTriggers=["share_opened"])
    await send_share_event(client, await create_share(owner, policy), "open")
    assert await get_status(owner, reminder) == "scheduled"


async def test_document_reminder_ignores_shares_that_its_member_cannot_track(
    owner, client, follower, policy
):
    reminders = {
        member: await create_reminder(member, "document", policy, cancelTriggers=["share_opened"])
        for member in (owner, follower)
    }
    await send_share_event(client, await create_share(owner, policy), "open")
    statuses = [await get_status(member, reminder) for member, reminder in reminders.items()]
    assert statuses == ["cancelled", "scheduled"]


async def test_unless_decided_waits_for_the_last_approver(owner, follower, editor, policy):
    approval = await request_approval(owner, policy, follower, editor)
    reminder = await create_reminder(
        owner, "approval", approval, cancelTriggers=["approval_result"]
    )
    await decide_approval(follower, approval)
    assert await get_status(owner, reminder) == "scheduled"
    await decide_approval(editor, approval)
    assert await get_status(owner, reminder) == "cancelled"


async def test_unless_decided_is_refused_on_a_decided_approval(owner, editor, policy):
    approval = await request_approval(owner, policy, editor)
    await decide_approval(editor, approval)
    with pytest.raises(AssertionError, match="409"):
        await create_reminder(owner, "approval", approval, cancelTriggers=["approval_result"])


async def test_new_version_cancels(owner, editor, policy):
    reminder = await create_reminder(owner, "document", policy, cancelTriggers=["new_version"])
    await editor.save_version(policy, "<p>New</p>")
    assert await get_status(owner, reminder) == "cancelled"


async def test_only_the_last_step_cancels(owner, liam):
    run = await start_run(owner, liam)
    reminder = await create_reminder(owner, "run", run, cancelTriggers=["run_done"])
    await complete_step(liam, run, 1)
    assert await get_status(owner, reminder) == "scheduled"
    await complete_step(liam, run, 2)
    assert await get_status(owner, reminder) == "cancelled"


async def test_abandoned_run_cancels(runtime, owner, liam):
    run = await start_run(owner, liam)
    reminder = await create_reminder(owner, "run", run, cancelTriggers=["run_done"])
    await liam.post_json(f"/runs/{run['id']}/abandon", reason="Not needed")
    await cancel_obsolete_reminders(runtime)
    assert await get_status(owner, reminder) == "cancelled"


async def test_lost_access_leaves_no_trace(owner, follower, liam_grant, policy, advance_time):
    await create_reminder(follower, "document", policy, recurrence="daily")
    await owner.delete(f"/grants/{liam_grant['id']}")
    await advance_time(hours=1)
    assert (await list_waiting(follower), await list_fired(follower)) == ([], [])
    assert (await follower.get_json("/reminders"))["totalCount"] == 0


async def test_done_ends_the_wait(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy)
    await advance_time(hours=1)
    await owner.post_json(f"/reminders/{reminder['id']}/done")
    assert (await list_waiting(owner), await get_status(owner, reminder)) == ([], "done")


async def test_done_keeps_a_series(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy, recurrence="daily")
    await advance_time(hours=1)
    await owner.post_json(f"/reminders/{reminder['id']}/done")
    await advance_time(days=1)
    assert await list_waiting(owner) == ["Travel policy"]


async def test_snooze_does_not_shift_a_series(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy, recurrence="daily")
    await advance_time(hours=1)
    await owner.post_json(f"/reminders/{reminder['id']}/snooze", until=format_future_time(hours=3))
    assert await list_waiting(owner) == []
    await advance_time(hours=3)
    assert await list_waiting(owner) == ["Travel policy"]
    assert await get_due_time(owner, reminder) == datetime(2027, 3, 2, 13, tzinfo=UTC)


async def test_editing_the_note_keeps_the_31st(owner, policy):
    due_at = "2027-03-31T09:00:00Z"
    reminder = await create_reminder(owner, "document", policy, due_at, recurrence="monthly")
    path = f"/reminders/{reminder['id']}"
    april = await owner.post_json(f"{path}/done")
    response = await owner.patch(path, note="Rates", dueAt=april["dueAt"], recurrence="monthly")
    days = [occurrence["dueAt"][:10] for occurrence in response.json()["occurrences"][:2]]
    assert days == ["2027-04-30", "2027-05-31"]


async def test_new_due_time_schedules_a_fired_reminder_again(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy)
    await advance_time(hours=1)
    await owner.patch(f"/reminders/{reminder['id']}", dueAt=format_future_time(days=1))
    assert (await list_waiting(owner), await get_status(owner, reminder)) == ([], "scheduled")


async def test_deleted_reminder_does_not_fire(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy)
    await owner.delete(f"/reminders/{reminder['id']}")
    await advance_time(hours=1)
    assert await list_fired(owner) == []


async def test_notification_has_the_identifier_of_the_occurrence(owner, policy, advance_time):
    reminder = await create_reminder(owner, "document", policy)
    await advance_time(hours=2)
    (notification,) = (await owner.get_json("/notifications"))["items"]
    assert notification["identifier"] == reminder["occurrences"][0]["identifier"]


@pytest.mark.parametrize(
    "fields",
    [
        {"dueAt": "2027-02-01T09:00:00Z"},
        {"dueAt": "2027-04-01T09:00:00"},
        {"cancelTriggers": ["run_done"]},
        {"note": "x" * 201},
        {"recurrence": "hourly"},
    ],
)
async def test_invalid_reminder_is_refused(owner, policy, fields):
    body = {"targetType": "document", "targetId": policy["id"], "dueAt": "2027-04-01T09:00:00Z"}
    assert (await owner.post("/reminders", **(body | fields))).status_code == 422
    assert (await owner.get_json("/reminders"))["items"] == []


async def test_share_that_the_member_cannot_track_is_refused(owner, follower, policy):
    with pytest.raises(AssertionError, match="403"):
        await create_reminder(follower, "share", await create_share(owner, policy))


async def test_peers_run_is_refused(owner, liam, priya):
    with pytest.raises(AssertionError, match="403"):
        await create_reminder(priya, "run", await start_run(owner, liam))


async def test_list_is_soonest_first_in_three_statements(owner, policy, record_statements):
    for days in (3, 1, 2):
        await create_reminder(
            owner, "document", policy, format_future_time(days=days), note=f"{days}"
        )
    with record_statements() as statements:
        listing = await owner.get_json("/reminders")
    assert ([item["title"] for item in listing["items"]], len(statements)) == (["1", "2", "3"], 3)
