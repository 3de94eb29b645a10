from datetime import datetime, timedelta

import pytest
import time_machine

from tests.support.work import (
    complete_run,
    complete_steps,
    get_read_status_codes,
    post_step,
    start_run,
)


@pytest.fixture(autouse=True)
def _freeze_time():
    with time_machine.travel(datetime.fromisoformat("2026-03-31T12:00Z")):
        yield


async def complete_run_at(member, template, started_at, minutes=0):
    start = datetime.fromisoformat(started_at)
    with time_machine.travel(start, tick=False):
        run = await start_run(member, template)
    with time_machine.travel(start + timedelta(minutes=minutes), tick=False):
        await complete_steps(member, run)
    return run


async def list_run_ids(member, **params):
    record = await member.get_json(f"/members/{member.id}/record", **params)
    return [run["id"] for run in record["items"]]


async def get_summary(member, **params):
    return await member.get_json(f"/members/{member.id}/record/summary", **params)


async def test_member_and_every_superior_read_record(owner, liam, mia, template):
    tom = await owner.add_member("Tom Reed", superiorId=mia.id)
    run = await complete_run(tom, template)
    for viewer in [tom, mia, liam, owner]:
        assert await get_read_status_codes(viewer, tom, run) == {200}


async def test_peer_cannot_read_record(liam, priya, template):
    assert await get_read_status_codes(priya, liam, await complete_run(liam, template)) == {403}


async def test_report_cannot_read_record_of_superior(liam, mia, template):
    assert await get_read_status_codes(mia, liam, await complete_run(liam, template)) == {403}


async def test_admin_outside_reporting_line_cannot_read_record(owner, liam, priya, template):
    await owner.grant_role(priya, "manage", {"id": owner.root_id})
    assert await get_read_status_codes(priya, liam, await complete_run(liam, template)) == {403}


async def test_partner_cannot_read_record(owner, liam, template):
    partner = await owner.add_partner("Nora Berg", await owner.create_folder())
    assert await get_read_status_codes(partner, liam, await complete_run(liam, template)) == {403}


async def test_owner_of_other_company_cannot_read_record(liam, outsider, template):
    assert await get_read_status_codes(outsider, liam, await complete_run(liam, template)) == {403}


async def test_record_pages_runs_newest_first(liam, template):
    runs = [await complete_run(liam, template) for _ in range(3)]
    first = await liam.get_json(f"/members/{liam.id}/record", limit=2)
    run_ids = [run["id"] for run in first["items"]]
    run_ids += await list_run_ids(liam, cursor=first["nextCursor"])
    assert run_ids == [run["id"] for run in reversed(runs)]


@pytest.mark.parametrize(("time_zone", "run_count"), [("Asia/Tokyo", 1), ("UTC", 0)])
async def test_range_uses_days_of_requested_time_zone(liam, template, time_zone, run_count):
    await complete_run_at(liam, template, "2026-03-20T15:00Z")
    params = {"from": "2026-03-21", "to": "2026-03-21", "timeZone": time_zone}
    assert len(await list_run_ids(liam, **params)) == run_count


async def test_range_ends_at_local_midnight_on_daylight_saving_day(liam, template):
    last_run = await complete_run_at(liam, template, "2026-03-29T23:59:59+02:00")
    await complete_run_at(liam, template, "2026-03-30T00:00+02:00")
    params = {"from": "2026-03-29", "to": "2026-03-29", "timeZone": "Europe/Berlin"}
    assert await list_run_ids(liam, **params) == [last_run["id"]]


async def test_range_includes_run_that_started_before_it(liam, template):
    run = await complete_run_at(liam, template, "2026-03-20T23:00Z", minutes=120)
    assert await list_run_ids(liam, **{"from": "2026-03-21"}) == [run["id"]]


@pytest.mark.parametrize(
    "params",
    [
        {"from": "2026-03-02", "to": "2026-03-01"},
        {"to": "9999-12-31"},
        {"from": "0001-01-01"},
        {"timeZone": "Mars/Olympus"},
        {"cursor": "x"},
    ],
)
async def test_invalid_record_query_is_refused(liam, params):
    assert (await liam.get(f"/members/{liam.id}/record", **params)).status_code == 422


async def test_summary_counts_done_and_abandoned_runs(liam, template):
    await complete_run(liam, template)
    await complete_run(liam, template)
    await start_run(liam, template)
    await liam.post_json(f"/runs/{(await start_run(liam, template))['id']}/abandon", reason="Late")
    summary = await get_summary(liam)
    assert (summary["doneCount"], summary["abandonedCount"]) == (2, 1)


async def test_median_duration_covers_only_done_runs(liam, template):
    for minutes in [10, 30, 500]:
        await complete_run_at(liam, template, "2026-03-20T09:00Z", minutes)
    await liam.post_json(f"/runs/{(await start_run(liam, template))['id']}/abandon", reason="Late")
    assert (await get_summary(liam))["medianDurationSeconds"] == 30 * 60


async def test_empty_record_has_no_median(liam):
    assert (await get_summary(liam))["medianDurationSeconds"] is None


async def test_weeks_start_on_local_monday_and_include_empty_ones(liam, template):
    await complete_run_at(liam, template, "2026-03-15T23:59+09:00")
    await complete_run_at(liam, template, "2026-03-16T00:00+09:00")
    weeks = (await get_summary(liam, timeZone="Asia/Tokyo"))["weeks"]
    assert {week["weekStart"]: week["doneCount"] for week in weeks} == {
        "2026-03-09": 1,
        "2026-03-16": 1,
        "2026-03-23": 0,
        "2026-03-30": 0,
    }


async def test_summary_omits_run_that_ended_after_range(liam, template):
    await complete_run_at(liam, template, "2026-03-20T23:00Z", minutes=120)
    assert (await get_summary(liam, to="2026-03-20"))["doneCount"] == 0


async def test_future_range_has_no_weeks(liam):
    assert (await get_summary(liam, **{"from": "2027-01-01"}))["weeks"] == []


async def test_team_lists_direct_and_indirect_reports_only(owner, liam, priya, mia):
    await owner.add_member("Tom Reed", superiorId=mia.id)
    team = await liam.get_json("/team")
    assert [report["displayName"] for report in team["items"]] == ["Mia Torres", "Tom Reed"]


async def test_team_shows_most_recently_active_run(liam, mia, template):
    run = await start_run(mia, template)
    await start_run(mia, template)
    await post_step(mia, run)
    report = (await liam.get_json("/team"))["items"][0]
    assert (report["currentRun"]["id"], report["openRunCount"]) == (run["id"], 2)


async def test_team_pages_by_name(owner, liam, priya, mia):
    first = await owner.get_json("/team", limit=2)
    rest = await owner.get_json("/team", cursor=first["nextCursor"])
    report_ids = [report["id"] for report in first["items"] + rest["items"]]
    assert report_ids == [liam.id, mia.id, priya.id]


@pytest.mark.parametrize(("path", "expected_count"), [("/team", 3), ("/members/{}/record", 5)])
async def test_list_statement_count(
    owner, liam, mia, template, record_statements, path, expected_count
):
    for member in [liam, mia, mia]:
        await post_step(member, await start_run(member, template))
    with record_statements() as statements:
        await owner.get_json(path.format(mia.id))
    assert len(statements) == expected_count
