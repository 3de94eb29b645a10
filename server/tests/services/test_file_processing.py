from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy.orm import undefer

from dev.jobs import run_due_jobs
from sheaf.jobs.runner import run_next_job
from sheaf.models.files import StoredFile
from sheaf.services import file_processing
from tests.support.office_files import build_docx, build_paragraph
from tests.support.sample_files import build_pdf, build_scanned_pdf, create_pdf, draw_text_image

PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>'
SCANNED_TEXT = "Delivery note for the harbor"


async def attach_file(user, name, content):
    ref = await user.upload_file(name, content)
    await user.post_json("/documents", folderId=user.root_id, title="Upload", fileRef=ref)
    return UUID(ref)


async def load_file(runtime, ref):
    async with runtime.sessions() as session:
        return await session.get(StoredFile, ref, options=[undefer(StoredFile.text)])


def build_long_scan(page_count):
    pdf = create_pdf()
    for _ in range(page_count):
        pdf.add_page()
        pdf.image(draw_text_image(SCANNED_TEXT), x=0, y=0, w=600)
    return bytes(pdf.output())


@pytest.fixture
def runtime_without_ocr(runtime):
    settings = runtime.settings.model_copy(update={"ocr_languages": "nonexistent"})
    return replace(runtime, settings=settings)


async def test_office_text_is_stored_before_the_conversion(runtime, owner):
    ref = await attach_file(owner, "a.docx", build_docx(build_paragraph("Indemnity")))
    await run_next_job(runtime, "extraction")
    file = await load_file(runtime, ref)
    assert (file.text, file.preview_kind, file.processing_status) == (
        "Indemnity",
        "none",
        "pending",
    )


async def test_office_text_gets_the_page_offsets_of_its_preview(runtime, owner, run_jobs):
    body = build_paragraph("First page") + PAGE_BREAK + build_paragraph("Second page")
    ref = await attach_file(owner, "a.docx", build_docx(body))
    await run_jobs()
    file = await load_file(runtime, ref)
    assert (file.text, file.page_offsets) == ("First page\nSecond page", [0, 11])


async def test_typed_pages_are_stored_before_ocr(runtime, owner):
    ref = await attach_file(owner, "a.pdf", build_scanned_pdf("Cover", SCANNED_TEXT))
    await run_next_job(runtime, "extraction")
    file = await load_file(runtime, ref)
    assert (file.text, file.preview_kind, file.processing_status) == ("Cover\n", "pages", "pending")


async def test_scanned_page_is_recognized_and_flagged(runtime, owner, run_jobs):
    ref = await attach_file(owner, "a.pdf", build_scanned_pdf("Cover", SCANNED_TEXT))
    await run_jobs()
    file = await load_file(runtime, ref)
    assert (file.text, file.ocr_pages) == (f"Cover\n{SCANNED_TEXT}\n", [2])


async def test_every_batch_of_a_long_scan_is_recognized(runtime, owner, run_jobs, monkeypatch):
    monkeypatch.setattr(file_processing, "OCR_BATCH_SIZE", 1)
    ref = await attach_file(owner, "a.pdf", build_long_scan(3))
    await run_jobs()
    file = await load_file(runtime, ref)
    assert (file.ocr_pages, file.processing_status) == ([1, 2, 3], "done")


async def test_long_scan_lets_another_conversion_run(runtime, owner, monkeypatch):
    monkeypatch.setattr(file_processing, "OCR_BATCH_SIZE", 1)
    await attach_file(owner, "a.pdf", build_long_scan(3))
    ref = await attach_file(owner, "a.docx", build_docx(build_paragraph("Indemnity")))
    for queue in ("extraction", "extraction", "conversion", "conversion"):
        await run_next_job(runtime, queue)
    assert (await load_file(runtime, ref)).preview_kind == "pages"


async def test_missing_ocr_data_keeps_the_pages(runtime_without_ocr, owner):
    ref = await attach_file(owner, "a.pdf", build_long_scan(1))
    await run_due_jobs(runtime_without_ocr)
    file = await load_file(runtime_without_ocr, ref)
    assert (file.preview_kind, file.failure_reason) == ("pages", "tool_missing")


async def test_requeued_file_is_read_once_the_tool_exists(runtime, runtime_without_ocr, owner):
    ref = await attach_file(owner, "a.pdf", build_long_scan(1))
    await run_due_jobs(runtime_without_ocr)
    async with runtime.sessions.begin() as session:
        await file_processing.requeue_failed_files(session)
    await run_due_jobs(runtime)
    file = await load_file(runtime, ref)
    assert (file.text, file.failure_reason) == (f"{SCANNED_TEXT}\n", None)


async def test_repeated_jobs_change_nothing(runtime, owner, run_jobs):
    ref = await attach_file(owner, "a.pdf", build_scanned_pdf("Cover", SCANNED_TEXT))
    await run_jobs()
    await file_processing.extract_file(runtime, ref)
    await file_processing.recognize_pages(runtime, ref, [2], is_first_batch=True)
    assert (await load_file(runtime, ref)).text == f"Cover\n{SCANNED_TEXT}\n"


async def test_text_past_the_limit_is_cut_and_flagged(runtime, owner, run_jobs, monkeypatch):
    monkeypatch.setattr(file_processing, "MAX_TEXT_LENGTH", 5)
    ref = await attach_file(owner, "a.txt", b"Tender notice")
    await run_jobs()
    file = await load_file(runtime, ref)
    assert (file.text, file.is_text_truncated) == ("Tende", True)


async def test_storage_error_leaves_the_file_pending_for_a_retry(runtime, owner):
    ref = await attach_file(owner, "a.pdf", build_pdf("Tender"))
    await runtime.storage.delete_file(ref)
    with pytest.raises(FileNotFoundError):
        await run_next_job(runtime, "extraction")
    assert (await load_file(runtime, ref)).processing_status == "pending"


async def search_titles(user, query):
    return [item["title"] for item in (await user.get_json("/search", q=query))["items"]]


async def test_office_text_is_searchable_before_the_conversion(runtime, owner):
    await attach_file(owner, "a.docx", build_docx(build_paragraph("Indemnity")))
    await run_next_job(runtime, "extraction")
    assert await search_titles(owner, "indemnity") == ["Upload"]


async def test_late_result_of_a_replaced_file_is_not_indexed(runtime, owner):
    document = await owner.upload_document("a.txt", b"Indemnity")
    old_ref = UUID((await owner.get_json(f"/documents/{document['id']}"))["file"]["ref"])
    new_ref = await owner.upload_file("a.txt", b"Warranty")
    await owner.post_json(f"/documents/{document['id']}/versions", baseVersion=1, fileRef=new_ref)
    for ref in (UUID(new_ref), old_ref):
        await file_processing.extract_file(runtime, ref)
    assert await search_titles(owner, "indemnity") == []
    assert await search_titles(owner, "warranty") == ["a.txt"]


async def test_unreadable_file_is_found_by_its_name(owner, run_jobs):
    await attach_file(owner, "tender.pdf", b"not a PDF")
    await run_jobs()
    assert await search_titles(owner, "tender") == ["Upload"]
