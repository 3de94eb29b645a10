import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from sheaf.models.events import Event
from sheaf.services.pagination import encode_cursor
from sheaf.services.work.runs import abandon_open_runs
from tests.support.work import (
    complete_run,
    complete_steps,
    get_run,
    post_step,
    start_run,
)


@pytest.fixture
async def run(liam, template):
    return await start_run(liam, template)


async def test_step_log_holds_note_and_step_title(liam, run):
    await post_step(liam, run, note=" Active since 2011. ")
    step_log = (await get_run(liam, run))["stepLogs"][0]
    assert (step_log["title"], step_log["note"]) == ("Check the register", "Active since 2011.")


async def test_last_step_finishes_run(liam, run):
    step_log = await complete_steps(liam, run)
    finished = await get_run(liam, run)
    assert (finished["status"], finished["doneAt"]) == ("done", step_log["at"])


@pytest.mark.parametrize("order", [2, 3])
async def test_step_out_of_order_is_refused(liam, run, order):
    response = await post_step(liam, run, order=order)
    assert (response.status_code, response.json()["message"]) == (409, "Finish step 1 first.")


@pytest.mark.parametrize("note", ["", " \n", "x" * 1001])
async def test_step_needs_note_of_1_to_1000_characters(liam, run, note):
    assert (await post_step(liam, run, note=note)).status_code == 422


async def test_step_without_required_attachment_is_refused(liam, run):
    await post_step(liam, run)
    response = await post_step(liam, run, order=2)
    assert (response.status_code, response.json()["code"]) == (422, "attachment_required")


async def test_upload_of_another_member_cannot_be_attached(liam, priya, run):
    ref = await priya.upload_file("salary.txt", b"private")
    assert (await post_step(liam, run, fileRef=ref)).status_code == 403


async def test_resent_step_returns_first_result(liam, run):
    step_log_id = str(uuid4())
    first = await post_step(liam, run, id=step_log_id)
    second = await post_step(liam, run, id=step_log_id, note="Changed")
    assert (second.status_code, second.json()) == (201, first.json())


async def test_resent_last_step_succeeds_after_run_is_done(liam, run):
    step_log = await complete_steps(liam, run)
    assert (await post_step(liam, run, order=2, id=step_log["id"])).json() == step_log


async def test_simultaneous_resends_publish_one_event(runtime, liam, run):
    step_log_id = str(uuid4())
    await asyncio.gather(*(post_step(liam, run, id=step_log_id) for _ in range(5)))
    async with runtime.sessions() as session:
        assert await session.scalar(select(func.count()).where(Event.type == "step_done")) == 1


async def test_simultaneous_steps_without_id_are_logged_once(liam, run):
    responses = await asyncio.gather(*(post_step(liam, run) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_id_of_step_log_in_another_run_is_refused(liam, priya, template, run):
    step_log = (await post_step(liam, run)).json()
    response = await post_step(priya, await start_run(priya, template), id=step_log["id"])
    assert response.status_code == 403


async def test_resent_start_creates_one_run(liam, template):
    body = {"id": str(uuid4()), "templateId": template["id"]}
    await asyncio.gather(liam.post_json("/runs", **body), liam.post_json("/runs", **body))
    assert len((await liam.get_json("/runs"))["items"]) == 1


async def test_superior_cannot_complete_step_of_report(owner, run):
    assert (await post_step(owner, run)).status_code == 403


async def test_superior_reads_run_without_actions(owner, run):
    assert (await get_run(owner, run))["allowedActions"] == []


async def test_partner_cannot_start_run(owner, template):
    partner = await owner.add_partner("Nora Berg", await owner.create_folder())
    assert (await partner.post("/runs", templateId=template["id"])).status_code == 403


async def test_abandoned_run_keeps_reason(liam, run):
    await liam.post_json(f"/runs/{run['id']}/abandon", reason="Supplier withdrew")
    abandoned = await get_run(liam, run)
    assert (abandoned["status"], abandoned["abandonReason"]) == ("abandoned", "Supplier withdrew")


async def test_abandoning_needs_reason(liam, run):
    assert (await liam.post(f"/runs/{run['id']}/abandon", reason=" ")).status_code == 422


async def test_abandoned_run_accepts_no_step(liam, run):
    await liam.post_json(f"/runs/{run['id']}/abandon", reason="Supplier withdrew")
    assert (await post_step(liam, run)).status_code == 409


async def test_finished_run_cannot_be_abandoned(liam, run):
    await complete_steps(liam, run)
    assert (await liam.post(f"/runs/{run['id']}/abandon", reason="Late")).status_code == 409


async def test_abandon_open_runs_leaves_finished_runs(runtime, liam, template, run):
    finished = await complete_run(liam, template)
    async with runtime.sessions.begin() as session:
        await abandon_open_runs(session, UUID(liam.id), "Removed from the company")
    statuses = [(await get_run(liam, item))["status"] for item in (run, finished)]
    assert statuses == ["abandoned", "done"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_changing_template_changes_no_run(owner, liam, template, run, method):
    await post_step(liam, run)
    expected = await get_run(liam, run)
    body = {"name": "Renamed", "steps": [{"title": "Other"}]}
    response = await owner.request(method, f"/templates/{template['id']}", json=body)
    assert (response.is_success, await get_run(liam, run)) == (True, expected)


@pytest.mark.parametrize("statement", ["UPDATE step_log SET note = 'x'", "DELETE FROM step_log"])
async def test_database_refuses_change_of_step_log(runtime, liam, run, statement):
    await post_step(liam, run)
    with pytest.raises(DBAPIError, match="append-only"):
        async with runtime.sessions.begin() as session:
            await session.execute(text(statement))


async def test_run_list_holds_only_own_runs_in_progress(liam, priya, template, run):
    await complete_run(liam, template)
    await start_run(priya, template)
    assert [item["id"] for item in (await liam.get_json("/runs"))["items"]] == [run["id"]]


async def test_run_list_statement_count(liam, template, record_statements):
    for _ in range(3):
        await post_step(liam, await start_run(liam, template))
    with record_statements() as statements:
        await liam.get_json("/runs")
    assert len(statements) == 4


async def test_cursor_with_time_out_of_range_is_refused(owner):
    cursor = encode_cursor("0001-01-01T00:00:00+14:00", owner.id)
    assert (await owner.get("/runs", cursor=cursor)).status_code == 422
