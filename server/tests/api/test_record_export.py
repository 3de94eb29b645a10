import asyncio
import csv
import io
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from lxml import etree

from sheaf.services.work import record_export
from tests.support.work import complete_run, create_template, start_run

ONE_STEP = [{"title": "Check"}]
INTERPRETED_NOTES = ["=1+1", "+1+1", "-1+1", "@SUM(1)", "0017", "1E5", "2026-03-04", "TRUE"]
TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"
OFFICE = "{urn:oasis:names:tc:opendocument:xmlns:office:1.0}"


@pytest.fixture
async def template(owner):
    return await create_template(owner, steps=ONE_STEP)


async def export_record(member, **params):
    return (await member.get(f"/members/{member.id}/record/export", **params)).content


async def export_rows(member, **params):
    content = await export_record(member, **params)
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


async def open_in_libreoffice(content, directory):
    """Return the (value type, text) of each cell, as Calc imports it with formulas enabled."""
    (directory / "record.csv").write_bytes(content)
    process = await asyncio.create_subprocess_exec(
        "soffice",
        f"-env:UserInstallation={(directory / 'profile').as_uri()}",
        "--headless",
        "--infilter=CSV:44,34,76,1,,1033,false,true,false,false,false,0,true",
        "--convert-to",
        "fods",
        "record.csv",
        cwd=directory,
        stdout=asyncio.subprocess.DEVNULL,
    )
    await process.wait()
    cells = etree.parse(directory / "record.fods").iter(f"{TABLE}table-cell")
    return {(cell.get(f"{OFFICE}value-type"), "".join(cell.itertext()).strip()) for cell in cells}


async def test_export_has_one_row_per_step_log(owner, liam):
    await complete_run(liam, await create_template(owner), file_name="letter.txt")
    assert [(row["Step title"], row["Attachment"]) for row in await export_rows(liam)] == [
        ("Check the register", ""),
        ("Collect bank details", "letter.txt"),
    ]


async def test_run_without_steps_has_a_row(liam, template):
    run = await start_run(liam, template)
    await liam.post_json(f"/runs/{run['id']}/abandon", reason="Started by mistake")
    assert [row["Reason abandoned"] for row in await export_rows(liam)] == ["Started by mistake"]


async def test_note_keeps_quotes_separators_and_line_breaks(liam, template):
    note = 'Said "yes", then;\n=no'
    await complete_run(liam, template, note=note)
    assert (await export_rows(liam))[0]["Note"] == note


async def test_times_are_in_requested_time_zone(liam, template):
    run = await complete_run(liam, template)
    expected = datetime.fromisoformat(run["doneAt"]).astimezone(ZoneInfo("Asia/Tokyo"))
    row = (await export_rows(liam, timeZone="Asia/Tokyo"))[0]
    assert row["Step finished"] == f"{expected:%Y-%m-%d %H:%M:%S}"


async def test_export_applies_date_range(liam, template):
    run = await complete_run(liam, template)
    previous_day = datetime.fromisoformat(run["startedAt"]).date() - timedelta(days=1)
    assert await export_rows(liam, to=previous_day.isoformat(), timeZone="UTC") == []


async def test_export_continues_past_first_batch(liam, template, monkeypatch):
    monkeypatch.setattr(record_export, "RUNS_PER_BATCH", 2)
    for note in ["first", "second", "third"]:
        await complete_run(liam, template, note=note)
    assert [row["Note"] for row in await export_rows(liam)] == ["third", "second", "first"]


async def test_export_starts_with_utf8_byte_order_mark(liam):
    assert (await export_record(liam)).startswith(b"\xef\xbb\xbf")


async def test_notes_stay_text_in_libreoffice(liam, template, tmp_path):
    for note in INTERPRETED_NOTES:
        await complete_run(liam, template, note=note)
    cells = await open_in_libreoffice(await export_record(liam), tmp_path)
    assert {("string", f"'{note}") for note in INTERPRETED_NOTES} <= cells


async def test_non_latin_names_stay_readable_in_libreoffice(owner, liam, tmp_path):
    names = ["供应商 Łódź", "Проверка", "مراجعة"]
    template = await create_template(owner, names[0], [{"title": names[1]}])
    await complete_run(liam, template, note=names[2])
    cells = await open_in_libreoffice(await export_record(liam), tmp_path)
    assert {("string", name) for name in names} <= cells
