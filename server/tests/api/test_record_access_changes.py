"""What reaches a superior, and what a change of superior or a removal does to a record."""

from dev.api_user import parse_response
from tests.support.activity import list_texts
from tests.support.work import (
    complete_run,
    get_read_status_codes,
    get_run,
    post_step,
    start_run,
)


async def test_step_notifies_only_direct_superior(owner, liam, mia, template):
    await post_step(mia, await start_run(mia, template))
    assert [await list_texts(member) for member in (liam, owner, mia)] == [
        ["Mia finished step 1 of Supplier onboarding"],
        [],
        [],
    ]


async def test_record_says_whether_viewer_follows_member(owner, mia):
    await owner.post_json("/follow-rules", targetType="member", targetId=mia.id)
    assert (await owner.get_json(f"/members/{mia.id}/record"))["isFollowing"] is True


async def test_former_superior_cannot_read_record(owner, liam, priya, mia, template):
    run = await complete_run(mia, template)
    parse_response(await owner.patch(f"/members/{mia.id}", superiorId=priya.id))
    assert await get_read_status_codes(liam, mia, run) == {403}


async def test_removal_changes_no_finished_run(owner, liam, mia, template):
    expected = await complete_run(mia, template)
    parse_response(await owner.delete(f"/members/{mia.id}"))
    assert await get_run(liam, expected) == expected


async def test_removal_abandons_open_run_and_keeps_its_step_logs(owner, liam, mia, template):
    run = await start_run(mia, template)
    step_log = (await post_step(mia, run)).json()
    parse_response(await owner.delete(f"/members/{mia.id}"))
    abandoned = await get_run(liam, run)
    assert (abandoned["status"], abandoned["stepLogs"]) == ("abandoned", [step_log])


async def test_superior_still_reads_record_of_removed_member(owner, liam, mia, template):
    run = await complete_run(mia, template)
    parse_response(await owner.delete(f"/members/{mia.id}"))
    assert await get_read_status_codes(liam, mia, run) == {200}


async def test_team_lists_removed_member_last_and_only_with_record(
    owner, liam, priya, mia, template
):
    await complete_run(liam, template)
    for member in (liam, priya):
        parse_response(await owner.delete(f"/members/{member.id}"))
    assert [report["id"] for report in (await owner.get_json("/team"))["items"]] == [
        mia.id,
        liam.id,
    ]
