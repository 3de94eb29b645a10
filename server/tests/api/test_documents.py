from uuid import uuid4

import pytest

from sheaf.limits import MAX_RICH_TEXT_BYTES


@pytest.fixture
async def document(owner, liam):
    document = await owner.create_document("Terms", "<p>Net 30</p>")
    await owner.grant_role(liam, "view", document)
    return document


@pytest.fixture
def path(document):
    return f"/documents/{document['id']}"


async def test_stored_rich_text_is_sanitized(owner):
    document = await owner.create_document(html='<p onclick="x()">Text<script>x()</script></p>')

    assert document["contentHtml"] == "<p>Text</p>"


async def test_resent_create_returns_the_first_document(owner):
    body = {"id": str(uuid4()), "folderId": owner.root_id, "title": "Terms", "contentHtml": ""}

    await owner.post_json("/documents", **body)
    await owner.post_json("/documents", **body)

    assert await owner.list_titles() == ["Terms"]


async def test_resent_save_returns_the_first_version(owner, path):
    body = {"id": str(uuid4()), "baseVersion": 1, "contentHtml": "<p>Net 45</p>"}

    first = await owner.post_json(f"{path}/versions", **body)

    assert await owner.post_json(f"{path}/versions", **body) == first


async def test_rich_text_over_the_limit_is_refused(owner, path):
    html = "x" * (MAX_RICH_TEXT_BYTES + 1)

    response = await owner.post(f"{path}/versions", baseVersion=1, contentHtml=html)

    assert (response.status_code, response.json()["message"]) == (
        413,
        "Document too large (2 MB max)",
    )


async def test_file_cannot_replace_rich_text(owner, path):
    ref = await owner.upload_file("terms.txt", b"Net 45")

    assert (await owner.post(f"{path}/versions", baseVersion=1, fileRef=ref)).status_code == 422


async def test_viewer_cannot_save(liam, path):
    assert (await liam.post(f"{path}/versions", baseVersion=1, contentHtml="")).status_code == 403


async def test_reading_sets_no_read_mark(liam, path):
    await liam.get_json(path)

    assert (await liam.get_json(path))["lastViewedVersion"] is None


async def test_own_save_moves_the_read_mark(owner, document, path):
    await owner.save_version(document, "<p>Net 45</p>")

    assert (await owner.get_json(path))["lastViewedVersion"] == 2


async def test_read_mark_never_moves_back(owner, liam, document, path):
    await owner.save_version(document, "<p>Net 45</p>")
    await liam.put(f"{path}/read-mark", versionNumber=2)

    await liam.put(f"{path}/read-mark", versionNumber=1)

    assert (await liam.get_json(path))["lastViewedVersion"] == 2


async def test_read_mark_beyond_the_current_version_is_refused(liam, path):
    assert (await liam.put(f"{path}/read-mark", versionNumber=2)).status_code == 422


async def test_opening_a_document_runs_four_statements(liam, path, record_statements):
    with record_statements() as statements:
        await liam.get_json(path)

    assert len(statements) == 4


@pytest.mark.parametrize(
    "markup",
    ["<![unknown]>", "<![ x>", f"&#{'9' * 5000};"],
    ids=["section", "unnamed", "reference"],
)
async def test_markup_that_html_parser_rejects_is_sanitized(owner, markup):
    document = await owner.create_document(html=f"<p>Text</p>{markup}")
    assert document["contentHtml"].startswith("<p>Text</p>")


@pytest.mark.parametrize("markup", ["<div/>", "<b><div></b>"])
async def test_deep_nesting_without_matching_tags_is_refused(owner, markup):
    response = await owner.post(
        "/documents", folderId=owner.root_id, title="Deep", contentHtml=markup * 1000
    )
    assert response.json()["code"] == "rich_text_too_deep"
