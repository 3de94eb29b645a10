import pytest

from tests.support.search import list_highlights, store_file_text


@pytest.mark.parametrize(
    ("text", "query", "highlight"),
    [
        ("请审批采购合同草案", "合同", "合同"),
        ("请审批采购合同草案", "购", "购"),
        ("请审批采购合同草案", "案", "案"),
        ("请审批采购合同草案", '"采购合同"', "采购合同"),
        ("계약서를 검토", "계약서", "계약서"),
        ("https://example.com/tender-77", "tender", "tender"),
        ("The supplier terminated it", "termination ", "terminated"),
        ("Shipped to Łódź", "LODZ", "Łódź"),
        ("The ﬁnal offer", "final", "ﬁnal"),
        ("An indemnity clause", "indem", "indemnity"),
        ("It keeps running", "runnin", "running"),
        ("Write to ana.diaz@example.com today", "ana.diaz@example.com", "ana.diaz@example.com"),
        ("See INV-2024-0017 now", "INV-2024-00", "INV-2024-0017"),
        ("Other terms of payment apply", '"terms of payment"', "terms of payment"),
        ("Other terms of payment apply", "“terms of pay", "terms of payment"),
        ("To be or not to be", '"or not"', "or not"),
        ("Ask IT first", "it", "IT"),
    ],
)
async def test_text_is_found_and_highlighted(owner, search, text, query, highlight):
    await owner.create_document("Notes", f"<p>{text}</p>")
    [hit] = (await search(query))["items"]
    assert list_highlights(hit["snippetSegments"]) == [highlight]


@pytest.mark.parametrize(
    ("title", "query", "highlight"),
    [
        ("Rahmenvertrag", "vertrag", "vertrag"),
        ("Rahmenvertrag", "rahmen ", "Rahmen"),
        ("Großhandelspreisliste", "preis", "preis"),
        ("Prüfbericht", "PRUFBERICHT", "Prüfbericht"),
        ("Budget", "b", "Budget"),
    ],
)
async def test_title_is_found_and_highlighted(owner, search, title, query, highlight):
    await owner.create_document(title)
    [hit] = (await search(query))["items"]
    assert list_highlights(hit["titleSegments"]) == [highlight]


async def test_title_is_found_by_parts_of_its_file_name(owner, search_titles):
    await owner.create_document("Q3_report.final.pdf")
    assert await search_titles("q3 report") == ["Q3_report.final.pdf"]


async def test_renamed_upload_is_found_by_its_decomposed_file_name(owner, search):
    document = await owner.upload_document("cafe\u0301.bin", b"\x00\x01")
    await owner.patch(f"/documents/{document['id']}", title="Menu")
    [hit] = (await search("café"))["items"]
    assert (hit["title"], hit["match"]["source"]) == ("Menu", "file_name")


@pytest.mark.parametrize("query", ["plan'", "R&D (", '"draft', "100%", "48213 \n", "plan\x00"])
async def test_stray_punctuation_gives_the_obvious_hit(owner, search_titles, query):
    await owner.create_document("Notes", "<p>The R&amp;D plan, draft 48213, is 100% done</p>")
    assert await search_titles(query) == ["Notes"]


async def test_query_of_only_punctuation_finds_nothing(owner, search_titles):
    await owner.create_document()
    assert await search_titles(":") == []


async def test_query_past_the_length_limit_is_refused(owner):
    response = await owner.get("/search", q="a" * 501)
    assert response.status_code == 422
    assert "500" in response.json()["message"]


async def test_query_of_eighty_words_is_answered(owner, search_titles):
    await owner.create_document("Notes", "<p>w79x</p>")
    assert await search_titles(" ".join(f"w{index}x" for index in range(80))) == ["Notes"]


async def test_phrase_needs_adjacent_words(owner, search_titles):
    await owner.create_document("Adjacent", "<p>force majeure</p>")
    await owner.create_document("Apart", "<p>majeure force, then majeure</p>")
    assert await search_titles('"force majeure"') == ["Adjacent"]


async def test_phrase_does_not_run_from_the_title_into_the_text(owner, search_titles):
    await owner.create_document("Air force", "<p>majeure</p>")
    assert await search_titles('"force majeure"') == []


async def test_phrase_is_found_across_two_pages(runtime, owner, search):
    document = await owner.upload_document("terms.bin", b"x")
    await store_file_text(runtime, document, ["Intro", "Except for force", "majeure events"])
    [hit] = (await search('"force majeure"'))["items"]
    assert hit["match"]["pageNumber"] == 2


@pytest.mark.parametrize("query", ["contract -drafts", 'contract -"first draft"', "-draft"])
async def test_exclusion_removes_hits(owner, search_titles, query):
    await owner.create_document("Signed", "<p>The first contract</p>")
    await owner.create_document("Early", "<p>The first draft of the contract</p>")
    assert await search_titles(query) == ["Signed"]


async def test_phrase_on_the_last_of_300_pages_is_found_with_its_page(runtime, owner, search):
    document = await owner.upload_document("manual.bin", b"x")
    pages = ["The notice and the period are described. " * 50] * 299 + ["A notice period applies"]
    await store_file_text(runtime, document, pages)
    [hit] = (await search('"notice period"'))["items"]
    assert hit["match"]["pageNumber"] == 300


async def test_hit_on_an_ocr_page_is_marked_as_scanned(runtime, owner, search):
    document = await owner.upload_document("scan.bin", b"x")
    await store_file_text(runtime, document, ["Cover", "Discount"], ocr_pages=[2])
    [hit] = (await search("discount"))["items"]
    assert hit["match"]["isScanned"] is True


async def test_utf_16_text_file_is_searchable(owner, search_titles, run_jobs):
    await owner.upload_document("notes.txt", "Quarterly reconciliation".encode("utf-16"))
    await run_jobs()
    assert await search_titles("reconciliation") == ["notes.txt"]


async def test_text_with_nul_is_searchable(owner, search_titles, run_jobs):
    await owner.upload_document("notes.txt", b"Quarterly figures \x00 and their reconciliation")
    await run_jobs()
    assert await search_titles("reconciliation") == ["notes.txt"]


async def test_word_only_in_a_comment_gives_a_hit_on_the_comment(owner, search):
    document = await owner.create_document()
    comment = await owner.post_json(f"/documents/{document['id']}/comments", body="No indemnity?")
    [hit] = (await search("indemnity"))["items"]
    assert hit["match"]["commentId"] == comment["id"]
    assert hit["match"]["commentAuthor"]["displayName"] == "Maya Chen"


async def test_folder_is_found_by_name_with_the_path_of_its_parent(owner, search):
    await owner.create_folder("Delivery notes", await owner.create_folder("Operations"))
    [hit] = (await search("deliveries "))["items"]
    assert (hit["type"], [segment["name"] for segment in hit["path"]]) == ("folder", ["Operations"])


async def test_renamed_folder_is_found_only_by_its_new_name(owner, search_titles):
    folder = await owner.create_folder("Drafts")
    await owner.patch(f"/folders/{folder['id']}", name="Archive")
    assert (await search_titles("drafts"), await search_titles("archive")) == ([], ["Archive"])


async def test_only_the_current_version_is_searched(owner, search_titles):
    document = await owner.create_document("Notes", "<p>giraffe</p>")
    await owner.save_version(document, "<p>elephant</p>")
    assert (await search_titles("giraffe"), await search_titles("elephant")) == ([], ["Notes"])


async def test_snippet_is_the_passage_with_most_query_words(owner, search):
    filler = "Nothing of interest here. " * 60
    await owner.create_document("Notes", f"<p>Payment. {filler} Late payment interest rate.</p>")
    [hit] = (await search("payment rate"))["items"]
    assert list_highlights(hit["snippetSegments"]) == ["payment", "rate"]


async def test_snippet_separates_a_heading_from_its_paragraph(owner, search):
    await owner.create_document("Notes", "<h2>Terms</h2><p>Pay in time.</p><p>Or sooner</p>")
    [hit] = (await search("pay"))["items"]
    assert hit["snippet"] == "Terms. Pay in time. Or sooner"


async def test_snippet_adds_no_punctuation_to_a_comment(owner, search):
    document = await owner.create_document("Notes")
    await owner.post_json(f"/documents/{document['id']}/comments", body="Check the\nindemnity")
    [hit] = (await search("indemnity"))["items"]
    assert hit["snippet"] == "Check the indemnity"


async def test_phrase_of_many_lone_characters_is_checked_whole(owner, search_titles):
    characters = " ".join("一二三四五六七八九十百")
    await owner.create_document("Expected", f"<p>{characters} 千</p>")
    await owner.create_document("Other", f"<p>{characters} 万</p>")
    assert await search_titles(f'"{characters} 千"') == ["Expected"]
