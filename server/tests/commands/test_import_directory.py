import asyncio
import os
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import func, select

from sheaf.commands.import_directory import import_directory, parse_arguments
from sheaf.jobs.runner import run_next_job
from sheaf.limits import MAX_FILE_BYTES, MAX_FOLDER_DEPTH
from sheaf.models.documents import Document, ReadMark, Version
from sheaf.models.events import Event
from sheaf.models.follow_rules import FollowRule


@pytest.fixture
def directory(tmp_path):
    (tmp_path / "Legal" / "Empty").mkdir(parents=True)
    (tmp_path / "Legal" / "lease.txt").write_text("Warehouse lease")
    (tmp_path / "notes.txt").write_text("Notes")
    return tmp_path


@pytest.fixture
def run_import(runtime, owner, directory, capsys):
    """Runs the command, and returns its output lines."""

    async def run_command(*options):
        arguments = parse_arguments([str(directory), "--member", owner.email, *options])
        await import_directory(runtime, arguments)
        return capsys.readouterr().out.splitlines()

    return run_command


async def get_scalar(runtime, statement):
    async with runtime.sessions() as session:
        return await session.scalar(statement)


async def find_item(user, title):
    listing = await user.get_json(f"/folders/{user.root_id}")
    return next(item for item in listing["items"] if item["title"] == title)


async def test_tree_is_kept(owner, run_import):
    await run_import()
    assert await owner.list_titles() == ["Legal", "notes.txt"]
    assert await owner.list_titles(await find_item(owner, "Legal")) == ["Empty", "lease.txt"]


async def test_file_date_is_kept(runtime, directory, run_import):
    modified_at = datetime(2019, 3, 4, 5, 6, tzinfo=UTC)
    os.utime(directory / "notes.txt", (0, modified_at.timestamp()))
    await run_import()
    assert await get_scalar(runtime, select(func.min(Document.updated_at))) == modified_at
    assert await get_scalar(runtime, select(func.min(Version.created_at))) == modified_at


async def test_destination_is_found_by_its_path(owner, run_import):
    destination = await owner.create_folder("2019", await owner.create_folder("Archive"))
    await run_import("--folder", "Archive/2019")
    assert await owner.list_titles(destination) == ["Legal", "notes.txt"]


async def test_named_member_is_the_author(runtime, owner, liam, run_import):
    folder = await owner.create_folder()
    await owner.grant_role(liam, "edit", folder)
    await run_import("--member", liam.email.upper(), "--folder", folder["id"])
    assert str(await get_scalar(runtime, select(Version.author_id))) == liam.id


async def test_member_with_view_role_is_refused(owner, liam, run_import):
    folder = await owner.create_folder()
    await owner.grant_role(liam, "view", folder)
    with pytest.raises(SystemExit, match="cannot edit"):
        await run_import("--member", liam.email, "--folder", folder["id"])


async def test_folder_of_another_company_is_refused(outsider, run_import):
    with pytest.raises(SystemExit, match="cannot edit"):
        await run_import("--folder", outsider.root_id)


async def test_unknown_member_is_refused(run_import):
    with pytest.raises(SystemExit, match="not an active member"):
        await run_import("--member", "nobody@example.com")


async def test_import_raises_no_event(runtime, run_import, run_jobs):
    await run_import()
    await run_jobs()
    assert await get_scalar(runtime, select(func.count(Event.id))) == 0


async def test_import_does_not_trigger_a_followed_search(
    runtime, owner, liam, run_import, run_jobs
):
    await owner.grant_role(liam, "view", {"id": owner.root_id})
    search = await liam.post_json("/saved-searches", query="warehouse")
    rule = FollowRule(
        company_id=liam.company_id,
        member_id=liam.id,
        target_type="search",
        target_id=search["id"],
        triggers=["search_match"],
    )
    async with runtime.sessions.begin() as session:
        session.add(rule)
    await run_import()
    await run_jobs()
    assert await get_scalar(runtime, select(Event.id).where(Event.type == "search_match")) is None


async def test_imported_documents_are_not_marked_as_read(runtime, run_import):
    await run_import()
    assert await get_scalar(runtime, select(func.count()).select_from(ReadMark)) == 0


async def test_second_run_adds_only_new_files(directory, run_import):
    await run_import()
    (directory / "Legal" / "deed.txt").write_text("Deed")
    assert await run_import() == ["1 imported, 2 already imported, 0 skipped"]


async def test_second_run_recognizes_a_renamed_folder(owner, run_import):
    await run_import()
    await owner.patch(f"/folders/{(await find_item(owner, 'Legal'))['id']}", name="Law")
    await run_import()
    assert await owner.list_titles() == ["Law", "notes.txt"]


async def test_second_run_does_not_revive_a_trashed_folder(owner, run_import):
    await run_import()
    await owner.delete(f"/folders/{(await find_item(owner, 'Legal'))['id']}")
    assert "Skipped Legal: Imported before, and now in the trash" in await run_import()


async def test_simultaneous_runs_create_no_duplicates(runtime, run_import):
    await asyncio.gather(run_import(), run_import())
    assert await get_scalar(runtime, select(func.count(Document.id))) == 2


async def test_file_changed_since_the_import_is_listed(directory, run_import):
    await run_import()
    (directory / "notes.txt").write_text("Longer notes")
    assert (await run_import())[0].startswith("Skipped notes.txt: Changed since it was imported")


async def test_skipped_files_are_listed_with_reasons(directory, run_import):
    (directory / ".DS_Store").touch()
    (directory / "loop").symlink_to(directory)
    os.mkfifo(directory / "pipe")
    (directory / "video.mp4").touch()
    os.truncate(directory / "video.mp4", MAX_FILE_BYTES + 1)
    assert await run_import() == [
        "Skipped .DS_Store: Hidden or system file",
        "Skipped loop: Symbolic link",
        "Skipped pipe: Not a regular file",
        "Skipped video.mp4: File too large (50 MB max)",
        "2 imported, 0 already imported, 4 skipped",
    ]


async def test_directory_past_the_depth_limit_is_skipped(directory, run_import):
    directory.joinpath(*["d"] * (MAX_FOLDER_DEPTH + 1)).mkdir(parents=True)
    assert (await run_import())[0].endswith("Folders can be nested 32 levels deep at most.")


async def test_long_name_is_shortened_to_a_valid_title(owner, directory, run_import):
    (directory / f"{'x' * 200}.txt").write_text("Long")
    await run_import()
    assert f"{'x' * 119}…" in await owner.list_titles()


async def test_name_that_is_not_utf8_is_imported(owner, directory, run_import):
    (directory / os.fsdecode(b"caf\xe9.txt")).write_text("Menu")
    await run_import()
    assert "caf.txt" in await owner.list_titles()


async def test_upload_does_not_wait_behind_an_import(runtime, owner, run_import):
    await run_import()
    document = await owner.upload_document("urgent.txt", b"Urgent")
    await run_next_job(runtime, "extraction")
    assert (await owner.get_json(f"/documents/{document['id']}"))["processingStatus"] == "done"


async def test_deletion_does_not_wait_behind_an_import(runtime, owner, run_import):
    await run_import()
    document = await owner.upload_document("obsolete.txt", b"Obsolete")
    await owner.delete(f"/documents/{document['id']}")
    await owner.post_json(f"/documents/{document['id']}/purge")
    await run_next_job(runtime, "bulk")
    assert not runtime.storage.get_directory(UUID(document["file"]["ref"])).exists()
