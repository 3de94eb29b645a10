from base64 import b64decode

import pytest

from sheaf.services.first_view import MAX_TEXT_LENGTH
from tests.support.sample_files import build_pdf


@pytest.fixture
async def pdf_document(owner, run_jobs):
    document = await owner.upload_document("a.pdf", build_pdf("One", "Two", "Three"))
    await run_jobs()
    return document


async def get_first_view(user, document, **parameters):
    return await user.get_json(f"/documents/{document['id']}/first-view", **parameters)


@pytest.mark.parametrize(
    ("parameters", "expected_numbers"), [({}, [1, 2]), ({"page": 3}, [3]), ({"page": 9}, [])]
)
async def test_pages_start_at_the_requested_one(owner, pdf_document, parameters, expected_numbers):
    view = await get_first_view(owner, pdf_document, **parameters)
    assert [page["number"] for page in view["pages"]] == expected_numbers


async def test_page_equals_the_image_from_the_file_route(owner, pdf_document):
    view = await get_first_view(owner, pdf_document)
    page = view["pages"][1]
    response = await owner.get(f"/files/{view['fileRef']}/pages/2", width=page["width"])
    assert b64decode(page["jpegBase64"]) == response.content


async def test_long_text_is_cut(owner, run_jobs):
    text = "word " * MAX_TEXT_LENGTH
    document = await owner.upload_document("a.txt", text.encode())
    await run_jobs()
    view = await get_first_view(owner, document)
    assert (view["textStart"], view["isTextComplete"]) == (text[:MAX_TEXT_LENGTH], False)


async def test_query_returns_a_long_text_whole(owner, run_jobs):
    text = "word " * MAX_TEXT_LENGTH + "end"
    document = await owner.upload_document("a.txt", text.encode())
    await run_jobs()
    view = await get_first_view(owner, document, q="end")
    assert (view["textStart"], view["isTextComplete"]) == (text, True)


async def test_query_returns_the_matches_on_pages(owner, pdf_document):
    view = await get_first_view(owner, pdf_document, q="three")
    assert [match["page"] for match in view["matches"]["pageMatches"]] == [3]


async def test_version_selects_an_older_file(owner, pdf_document):
    ref = await owner.upload_file("b.txt", b"Newer")
    await owner.post_json(f"/documents/{pdf_document['id']}/versions", baseVersion=1, fileRef=ref)
    views = [
        await get_first_view(owner, pdf_document, version=1),
        await get_first_view(owner, pdf_document),
    ]
    assert [view["fileRef"] for view in views] == [pdf_document["file"]["ref"], ref]


async def test_rich_text_has_an_empty_first_view(owner):
    view = await get_first_view(owner, await owner.create_document())
    assert view == {
        "fileRef": None,
        "pages": [],
        "textStart": None,
        "isTextComplete": False,
        "matches": None,
    }


async def test_member_without_access_is_refused(liam, pdf_document):
    assert (await liam.get(f"/documents/{pdf_document['id']}/first-view")).status_code == 403


async def test_version_carries_its_preview(owner, pdf_document):
    version = await owner.get_json(f"/documents/{pdf_document['id']}/versions/1")
    assert len(version["preview"]["pages"]) == 3
