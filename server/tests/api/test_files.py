import errno
from urllib.parse import quote

import pytest

MAX_FILE_BYTES = 52_428_800
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


async def stream_multipart(size_bytes):
    """A chunked body, so that the server cannot tell its size from Content-Length."""
    yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="big.bin"\r\n\r\n'
    for offset in range(0, size_bytes, 2**20):
        yield bytes(min(2**20, size_bytes - offset))
    yield b"\r\n--boundary--\r\n"


def upload_stream(member, size_bytes):
    return member.request(
        "POST", "/files", content=stream_multipart(size_bytes), headers=MULTIPART_HEADERS
    )


def list_stored_paths(runtime):
    return {path for path in runtime.settings.storage_directory.rglob("*") if path.is_file()}


async def test_download_returns_uploaded_bytes(owner):
    ref = await owner.upload_file("notes.txt", b"\x00\xffNotes")
    assert (await owner.get(f"/files/{ref}")).content == b"\x00\xffNotes"


async def test_download_is_attachment_that_keeps_its_name(owner):
    name = '报价, "final".pdf'
    upload = await owner.request(
        "POST", "/files", files={"file": ("upload", b"")}, data={"name": name}
    )
    response = await owner.get(f"/files/{upload.json()['ref']}")
    assert response.headers["Content-Disposition"] == f"attachment; filename*=utf-8''{quote(name)}"


async def test_download_forbids_type_sniffing(owner):
    ref = await owner.upload_file("page.html", b"<script></script>")
    assert (await owner.get(f"/files/{ref}")).headers["X-Content-Type-Options"] == "nosniff"


async def test_download_supports_ranges(owner):
    ref = await owner.upload_file("clip.mp4", b"0123456789")
    response = await owner.request("GET", f"/files/{ref}", headers={"Range": "bytes=2-4"})
    assert (response.status_code, response.content) == (206, b"234")


async def test_file_of_exactly_50_mb_is_accepted(owner):
    assert (await upload_stream(owner, MAX_FILE_BYTES)).json()["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 51 * 2**20])
async def test_stream_over_50_mb_is_refused_and_not_stored(owner, runtime, size_bytes):
    paths_before = list_stored_paths(runtime)
    response = await upload_stream(owner, size_bytes)
    assert (response.status_code, response.json()["message"]) == (413, "File too large (50 MB max)")
    assert list_stored_paths(runtime) == paths_before


async def test_full_volume_is_reported_and_leaves_no_partial_file(owner, runtime, monkeypatch):
    def fail_to_sync(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    paths_before = list_stored_paths(runtime)
    monkeypatch.setattr("os.fsync", fail_to_sync)
    assert (await upload_stream(owner, 10)).status_code == 507
    assert list_stored_paths(runtime) == paths_before


@pytest.mark.parametrize("content", [b"", b"not multipart", b"--boundary\r\nbroken"])
async def test_malformed_multipart_is_refused(owner, content):
    response = await owner.request("POST", "/files", content=content, headers=MULTIPART_HEADERS)
    assert response.status_code in (400, 422)


async def test_unattached_file_is_hidden_from_colleague(owner, liam):
    ref = await liam.upload_file("notes.txt", b"Notes")
    assert (await owner.get(f"/files/{ref}")).status_code == 403


async def test_attached_file_is_readable_by_viewer(owner, liam):
    document = await owner.upload_document("notes.txt", b"Notes")
    await owner.grant_role(liam, "view", document)
    assert (await liam.get(f"/files/{document['file']['ref']}")).status_code == 200


async def test_uploader_who_lost_access_cannot_download(owner, liam):
    folder = await owner.create_folder()
    grant = await owner.grant_role(liam, "edit", folder)
    document = await liam.upload_document("notes.txt", b"Notes", folder)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await liam.get(f"/files/{document['file']['ref']}")).status_code == 403


async def test_only_uploader_attaches_file(owner, liam):
    folder = await owner.create_folder()
    await owner.grant_role(liam, "edit", folder)
    ref = (await owner.upload_document("notes.txt", b"Notes", folder))["file"]["ref"]
    response = await liam.post("/documents", folderId=folder["id"], title="Copy", fileRef=ref)
    assert response.status_code == 403
