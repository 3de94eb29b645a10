import pytest


@pytest.mark.parametrize("typo", ["paymnt", "payement", "paymant", "pyament", "oayment"])
async def test_word_with_one_typo_is_corrected(owner, search, typo):
    await owner.create_document("Notes", "<p>Standard payment terms</p>")
    results = await search(f"{typo} Terms")
    assert (results["correctedQuery"], results["items"][0]["group"]) == ("payment Terms", "yours")


async def test_each_word_is_corrected(owner, search):
    await owner.create_document("Notes", "<p>Travel policy</p>")
    assert (await search("travle policu"))["correctedQuery"] == "travel policy"


async def test_correction_fits_the_other_words(owner, search):
    await owner.create_document("Notes", "<p>stock level</p>")
    for _ in range(3):
        await owner.create_document("Notes", "<p>stack trace</p>")
    assert (await search("stkck level"))["correctedQuery"] == "stock level"


async def test_folder_name_corrects_a_word(owner, search):
    await owner.create_folder("Operations")
    assert (await search("opreations"))["correctedQuery"] == "operations"


async def test_cyrillic_word_is_corrected(owner, search):
    await owner.create_document("Договор")
    assert (await search("догвор"))["correctedQuery"] == "договор"


async def test_word_with_a_hit_is_not_corrected(owner, search_titles):
    await owner.create_document("Form")
    await owner.create_document("Farm")
    assert await search_titles("form") == ["Form"]


async def test_word_hidden_only_by_a_filter_is_not_corrected(owner, search):
    folder = await owner.create_folder("Archive")
    await owner.create_document("Form")
    await owner.create_document("Farm", folder=folder)
    assert (await search("form", folderId=folder["id"]))["correctedQuery"] is None


@pytest.mark.parametrize("query", ["0018", "INV-2024-0018"])
async def test_number_is_never_corrected(owner, search_titles, query):
    await owner.create_document("Notes", "<p>INV-2024-0017</p>")
    assert await search_titles(query) == []


async def test_as_typed_turns_correction_off(owner, search_titles):
    await owner.create_document("Payment")
    assert await search_titles("paymnt", asTyped=True) == []


async def test_hidden_document_corrects_nothing(owner, liam, search):
    await owner.create_document("Redundancies")
    assert (await search("redundacies", by=liam))["correctedQuery"] is None


async def test_word_only_in_a_hidden_document_is_corrected_like_an_unknown_one(owner, liam, search):
    await owner.create_document("Farm")
    await owner.grant_role(liam, "view", await owner.create_document("Form"))
    assert (await search("farm", by=liam))["correctedQuery"] == "form"
