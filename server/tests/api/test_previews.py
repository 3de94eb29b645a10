import io

import pytest
from PIL import Image

from sheaf.services import previews
from tests.support.office_files import build_docx, build_paragraph, build_pptx
from tests.support.sample_files import (
    build_encrypted_pdf,
    build_pdf,
    build_scanned_pdf,
    draw_text_image,
    encode_image,
)

ROUTES = ["preview", "pages/1", "text", "matches?q=tender"]


@pytest.fixture
def upload(owner, run_jobs):
    """Uploads and processes a file, and returns its path in the API."""

    async def upload_and_process(name, content):
        ref = await owner.upload_file(name, content)
        await owner.post_json("/documents", folderId=owner.root_id, title=name, fileRef=ref)
        await run_jobs()
        return f"/files/{ref}"

    return upload_and_process


async def test_preview_lists_page_sizes(owner, upload):
    path = await upload("a.pdf", build_pdf("One", "Two"))
    preview = await owner.get_json(f"{path}/preview")
    assert (preview["kind"], preview["pages"]) == ("pages", [{"width": 600, "height": 800}] * 2)


@pytest.mark.parametrize(
    ("name", "content", "expected_kind"),
    [
        ("a.csv", b"a,b", "text"),
        ("a.mp4", b"video", "video"),
        ("a.dwg", b"drawing", "none"),
        ("a.png", encode_image(Image.new("RGB", (4, 4)), "png"), "pages"),
        ("a.docx", build_docx(build_paragraph("Terms")), "pages"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_preview_kind_follows_the_file_type(owner, upload, name, content, expected_kind):
    preview = await owner.get_json(f"{await upload(name, content)}/preview")
    assert (preview["kind"], preview["processingStatus"]) == (expected_kind, "done")


async def test_unprocessed_file_says_that_it_is_being_prepared(owner):
    ref = await owner.upload_file("a.pdf", build_pdf("One"))
    assert (await owner.get_json(f"/files/{ref}/preview"))["reason"] == "processing"


async def test_encrypted_file_says_why_it_has_no_preview(owner, upload):
    preview = await owner.get_json(f"{await upload('a.pdf', build_encrypted_pdf())}/preview")
    assert (preview["reason"], preview["processingStatus"], preview["message"]) == (
        "encrypted",
        "failed",
        "This file is protected by a password, so it has no preview or searchable text.",
    )


async def test_damaged_file_is_still_downloadable(owner, upload):
    assert (await owner.get(await upload("a.pdf", b"not a PDF"))).content == b"not a PDF"


async def test_page_image_has_the_requested_width(owner, upload):
    response = await owner.get(f"{await upload('a.pdf', build_pdf('One'))}/pages/1", width=900)
    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", (900, 1200))


@pytest.mark.parametrize("page_number", [0, 2])
async def test_page_outside_the_file_is_404(owner, upload, page_number):
    path = await upload("a.pdf", build_pdf("One"))
    assert (await owner.get(f"{path}/pages/{page_number}")).status_code == 404


@pytest.mark.parametrize("route", ROUTES)
async def test_member_without_access_is_refused(liam, upload, route):
    path = await upload("a.pdf", build_pdf("Tender"))
    assert (await liam.get(f"{path}/{route}")).status_code == 403


async def test_text_has_the_offset_of_each_page(owner, upload):
    result = await owner.get_json(f"{await upload('a.pdf', build_pdf('One', 'Two'))}/text")
    assert (result["text"], result["pageOffsets"]) == ("One\nTwo\n", [0, 4])


async def test_matches_use_the_word_forms_of_search(owner, upload):
    path = await upload("a.pdf", build_pdf("Cover", "Tenders close", "The tender"))
    result = await owner.get_json(f"{path}/matches", q="tender ")
    assert [(match["page"], len(match["rectangles"])) for match in result["pageMatches"]] == [
        (2, 1),
        (3, 1),
    ]


async def test_match_on_a_scanned_page_has_the_rectangle_of_its_word(owner, upload):
    path = await upload("a.pdf", build_scanned_pdf("Cover", "Delivery note for the harbor"))
    [match] = (await owner.get_json(f"{path}/matches", q="delivery"))["pageMatches"]
    [rectangle] = match["rectangles"]
    assert (match["page"], rectangle["x"], rectangle["y"]) == pytest.approx(
        (2, 0.07, 0.32), abs=0.02
    )


async def test_match_in_a_photo_is_on_page_one(owner, upload):
    path = await upload("a.jpg", encode_image(draw_text_image("Delivery note attached"), "jpeg"))
    result = await owner.get_json(f"{path}/matches", q='"delivery note"')
    assert [(match["page"], len(match["rectangles"])) for match in result["pageMatches"]] == [
        (1, 2)
    ]


async def test_match_in_speaker_notes_is_only_a_text_match(owner, upload):
    path = await upload("a.pptx", build_pptx({"Agenda": "Greet", "Budget": "Pause"}))
    result = await owner.get_json(f"{path}/matches", q="pause")
    assert (result["pageMatches"], [match["page"] for match in result["textMatches"]]) == ([], [2])


async def test_text_match_offsets_count_utf16_code_units(owner, upload):
    path = await upload("a.txt", "👍 tender 👍 tender".encode())
    matches = (await owner.get_json(f"{path}/matches", q="tender"))["textMatches"]
    assert [(match["start"], match["end"]) for match in matches] == [(3, 9), (13, 19)]


async def test_matches_past_the_limit_are_reported_as_truncated(owner, upload):
    path = await upload("a.txt", b"tender " * (previews.MAX_MATCH_COUNT + 1))
    result = await owner.get_json(f"{path}/matches", q="tender")
    assert (len(result["textMatches"]), result["isTruncated"]) == (previews.MAX_MATCH_COUNT, True)


@pytest.mark.parametrize("query", ["", '"', "R&D (", "-"])
async def test_no_query_is_a_syntax_error(owner, upload, query):
    path = await upload("a.pdf", build_pdf("Tender"))
    assert (await owner.get_json(f"{path}/matches", q=query))["pageMatches"] == []
