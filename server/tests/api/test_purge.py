"""What "Delete forever", the 30-day purge and a crashed upload leave behind."""

from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from dev.api_user import ApiUser
from sheaf.clock import get_current_time
from sheaf.jobs.cleanup import purge_trash


async def purge_item(member, item):
    path = f"/{'documents' if 'slug' in item else 'folders'}/{item['id']}"
    await member.delete(path)
    await member.post_json(f"{path}/purge")


def is_stored(runtime, ref):
    return runtime.storage.get_directory(UUID(ref)).exists()


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count, minutes=1))


async def test_uploader_cannot_download_file_of_purged_document(owner):
    document = await owner.upload_document("notes.txt", b"Notes")
    await purge_item(owner, document)
    assert (await owner.get(f"/files/{document['file']['ref']}")).status_code == 403


async def test_purging_folder_deletes_files_of_its_subtree(owner, runtime, run_jobs):
    legal = await owner.create_folder("Legal")
    signed = await owner.create_folder("Signed", legal)
    document = await owner.upload_document("notes.txt", b"Notes", signed)
    await purge_item(owner, legal)
    await run_jobs()
    assert not is_stored(runtime, document["file"]["ref"])


async def test_purge_keeps_file_that_another_document_references(owner, run_jobs):
    document = await owner.upload_document("notes.txt", b"Notes")
    ref = document["file"]["ref"]
    await owner.post_json("/documents", folderId=owner.root_id, title="Copy", fileRef=ref)
    await purge_item(owner, document)
    await run_jobs()
    assert (await owner.get(f"/files/{ref}")).content == b"Notes"


@pytest.mark.parametrize(("day_count", "is_expected"), [(29, True), (30, False)])
async def test_file_of_trashed_document_is_kept_for_30_days(
    owner, runtime, run_jobs, day_count, is_expected
):
    document = await owner.upload_document("notes.txt", b"Notes")
    await owner.delete(f"/documents/{document['id']}")
    with travel_days(day_count):
        await purge_trash(runtime)
        await run_jobs()
    assert is_stored(runtime, document["file"]["ref"]) == is_expected


@pytest.mark.parametrize(("day_count", "is_expected"), [(29, True), (30, False)])
async def test_unattached_upload_is_kept_for_30_days(
    owner, runtime, run_jobs, day_count, is_expected
):
    ref = await owner.upload_file("notes.txt", b"Notes")
    with travel_days(day_count):
        await purge_trash(runtime)
        await run_jobs()
    assert is_stored(runtime, ref) == is_expected


async def test_upload_that_crashed_before_its_row_is_deleted(owner, runtime, run_jobs, monkeypatch):
    write_file, refs = runtime.storage.write_file, []

    async def write_and_crash(ref, chunks):
        await write_file(ref, chunks)
        refs.append(str(ref))
        raise RuntimeError

    monkeypatch.setattr(runtime.storage, "write_file", write_and_crash)
    with pytest.raises(RuntimeError):
        await owner.upload_file("notes.txt", b"Notes")
    with travel_days(1):
        await purge_trash(runtime)
        await run_jobs()
    assert [is_stored(runtime, ref) for ref in refs] == [False]


async def invite_partner(owner, folder):
    await owner.patch(f"/folders/{folder['id']}", isShared=True)
    return await owner.post_json(
        "/invites", email="nora@example.org", folderId=folder["id"], role="view"
    )


async def test_purging_only_folder_of_invited_partner_removes_them(owner):
    folder = await owner.create_folder()
    await invite_partner(owner, folder)
    await purge_item(owner, folder)
    assert (await owner.get_json("/members", q="nora"))["items"] == []


async def test_invite_to_two_folders_survives_purge_of_one(owner, runtime, client):
    await invite_partner(owner, await owner.create_folder("Kept"))
    purged = await owner.create_folder("Purged")
    invite = await invite_partner(owner, purged)
    await purge_item(owner, purged)
    nora = await ApiUser.sign_in(runtime, client, invite["email"])
    response = await nora.post(f"/invites/{invite['id']}/accept", displayName="Nora Lind")
    assert response.status_code == 200


async def test_create_resent_after_purge_succeeds(owner):
    document = await owner.create_document()
    await purge_item(owner, document)
    response = await owner.post(
        "/documents", id=document["id"], folderId=owner.root_id, title="Again", contentHtml=""
    )
    assert response.status_code == 201


async def test_completed_upload_outlives_the_cleanup_of_crashed_ones(owner, runtime, run_jobs):
    ref = await owner.upload_file("notes.txt", b"Notes")
    with travel_days(2):
        await run_jobs()
    assert is_stored(runtime, ref)
