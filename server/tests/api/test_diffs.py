import pytest
from sqlalchemy import update

from sheaf.models.files import StoredFile
from sheaf.services.cpu_work import MAX_THREAD_CHARACTER_COUNT


async def diff_html(owner, old_html, new_html, numbers=(1, 2)):
    document = await owner.create_document(html=old_html)
    await owner.save_version(document, new_html)
    parameters = {"from": numbers[0], "to": numbers[1]}
    return await owner.get_json(f"/documents/{document['id']}/diff", **parameters)


async def diff_files(owner, runtime, extracted_texts, **parameters):
    document = await owner.upload_document("terms.pdf", b"first")
    path = f"/documents/{document['id']}"
    refs = [document["file"]["ref"], await owner.upload_file("terms-2.pdf", b"second")]
    await owner.post_json(f"{path}/versions", baseVersion=1, fileRef=refs[1])
    async with runtime.sessions.begin() as session:
        for ref, text in zip(refs, extracted_texts, strict=True):
            await session.execute(update(StoredFile).where(StoredFile.id == ref).values(text=text))
    return await owner.get_json(f"{path}/diff", **{"from": 1, "to": 2}, **parameters)


def list_segments(diff):
    return [
        (segment["operation"], segment["text"])
        for block in diff["blocks"]
        for segment in block["segments"]
    ]


@pytest.mark.parametrize(
    ("parameters", "expected_numbers"),
    [({}, (2, 3)), ({"to": 2}, (1, 2)), ({"to": 1}, (1, 1)), ({"from": 1}, (1, 3))],
)
async def test_omitted_version_number_has_a_default(owner, parameters, expected_numbers):
    document = await owner.create_document()
    path = f"/documents/{document['id']}"
    for base_version in (1, 2):
        await owner.post_json(f"{path}/versions", baseVersion=base_version, contentHtml="<p>A</p>")

    diff = await owner.get_json(f"{path}/diff", **parameters)

    assert (diff["fromVersion"]["number"], diff["toVersion"]["number"]) == expected_numbers


async def test_diff_marks_the_changed_word(owner):
    diff = await diff_html(owner, "<p>Pay in 30 days</p>", "<p>Pay in 45 days</p>")

    assert list_segments(diff) == [
        ("equal", "Pay in "),
        ("delete", "30"),
        ("insert", "45"),
        ("equal", " days"),
    ]


async def test_versions_can_be_compared_in_reverse(owner):
    diff = await diff_html(owner, "<p>Old</p>", "<p>New</p>", numbers=(2, 1))

    assert list_segments(diff) == [("delete", "New"), ("insert", "Old")]


async def test_formatting_change_reaches_the_response(owner):
    diff = await diff_html(owner, "<p>Pay now</p>", "<p>Pay <em>now</em></p>")

    assert diff["blocks"][0]["formatChanges"] == [
        {"mark": "italic", "text": "now", "oldValue": None, "newValue": ""}
    ]


async def test_layout_change_without_text_is_not_identical(owner):
    diff = await diff_html(owner, "<p>Pay now</p>", "<p>Pay now</p><hr>")

    assert diff["isIdentical"] is False


async def test_long_document_is_compared_in_a_worker_process(owner):
    filler = "<p>Unchanged text</p>" * (MAX_THREAD_CHARACTER_COUNT // 10)

    diff = await diff_html(owner, f"{filler}<p>Old</p>", f"{filler}<p>New</p>")

    assert list_segments(diff)[-2:] == [("delete", "Old"), ("insert", "New")]


async def test_files_give_metadata_only(owner, runtime):
    diff = await diff_files(owner, runtime, ["Net 30", "Net 45"])

    assert (diff["blocks"], diff["canCompareText"]) == ([], True)
    assert diff["toVersion"]["file"]["name"] == "terms-2.pdf"


async def test_extracted_text_is_compared_on_request(owner, runtime):
    diff = await diff_files(owner, runtime, ["<b>Net 30", "<b>Net 45"], includeFileText=True)

    assert list_segments(diff) == [("equal", "<b>Net "), ("delete", "30"), ("insert", "45")]


async def test_text_is_not_compared_when_one_file_has_none(owner, runtime):
    diff = await diff_files(owner, runtime, ["Net 30", None], includeFileText=True)

    assert (diff["blocks"], diff["canCompareText"]) == ([], False)
