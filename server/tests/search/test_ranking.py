from datetime import UTC, datetime, timedelta

import pytest

from sheaf.clock import get_current_time
from sheaf.services.search import plan
from tests.support.activity import follow_item, mute_item
from tests.support.search import update_document

pytestmark = pytest.mark.usefixtures("ranking_mode")


@pytest.fixture
async def folder(owner, liam):
    folder = await owner.create_folder("Shared")
    await owner.grant_role(liam, "edit", folder)
    return folder


async def list_groups(search, query, **params):
    return [(hit["title"], hit["group"]) for hit in (await search(query, **params))["items"]]


async def test_title_of_stop_words_comes_first(owner, search_titles):
    await owner.create_document("IT policy", f"<p>{'Laptops are encrypted. ' * 400}</p>")
    await owner.create_document("Italy trip", "<p>Book it. Pay it. Enjoy it.</p>")
    await owner.create_document("Notes", f"<p>{'it ' * 30}</p>")
    assert (await search_titles("IT"))[0] == "IT policy"


@pytest.mark.parametrize("query", ["INV-2024-0017", "2024-0017", "0017"])
async def test_identifier_comes_ahead_of_its_neighbor(owner, search_titles, query):
    await owner.create_document("Expected", "<p>INV-2024-0017</p>")
    await owner.create_document("Neighbor", "<p>INV-2024-0018</p>")
    assert (await search_titles(query))[0] == "Expected"


async def test_title_match_outranks_a_text_match(owner, search_titles):
    await owner.create_document("Warranty", "<p>Two years</p>")
    await owner.create_document("Notes", "<p>Ask about warranty</p>")
    assert await search_titles("warranty") == ["Warranty", "Notes"]


async def test_whole_word_outranks_a_completion(owner, search_titles):
    await owner.create_document("Whole", "<p>plan</p>")
    await owner.create_document("Completions", "<p>planet plant plane plank</p>")
    assert await search_titles("plan") == ["Whole", "Completions"]


async def test_own_document_outranks_a_better_match(owner, liam, folder, search):
    await liam.create_document("Notes", "<p>budget</p>", folder)
    for _ in range(4):
        await owner.create_document("Budget", "<p>budget budget</p>", folder)
    groups = await list_groups(search, "budget", by=liam, limit=2)
    assert groups == [("Notes", "yours"), ("Budget", "other")]


async def test_document_followed_through_a_folder_comes_first(owner, liam, folder, search):
    followed = await owner.create_folder("Followed", folder)
    await owner.create_document(
        "Notes", "<p>budget</p>", await owner.create_folder("Deep", followed)
    )
    await owner.create_document("Budget", "<p>budget</p>", folder)
    await follow_item(liam, followed)
    assert await list_groups(search, "budget", by=liam) == [("Notes", "yours"), ("Budget", "other")]


async def test_directly_followed_document_comes_first(owner, liam, folder, search):
    await follow_item(liam, await owner.create_document("Notes", "<p>budget</p>", folder))
    await owner.create_document("Budget", "<p>budget</p>", folder)
    assert await list_groups(search, "budget", by=liam) == [("Notes", "yours"), ("Budget", "other")]


async def test_document_in_a_muted_subfolder_is_not_followed(owner, liam, folder, search):
    muted = await owner.create_folder("Logs", folder)
    await owner.create_document("Budget", folder=muted)
    await follow_item(liam, folder)
    await mute_item(liam, muted)
    assert await list_groups(search, "budget", by=liam) == [("Budget", "other")]


async def test_partial_match_comes_last_even_when_own(owner, liam, folder, search):
    await liam.create_document("Payment", "<p>payment</p>", folder)
    await owner.create_document("Notes", "<p>terms of payment</p>", folder)
    groups = await list_groups(search, "payment terms", by=liam)
    assert groups == [("Notes", "other"), ("Payment", "partial")]


async def test_two_letters_of_a_second_word_complete_a_match(owner, search):
    await owner.create_document("Notes", "<p>payment terms</p>")
    assert await list_groups(search, "payment te") == [("Notes", "yours")]


async def test_stop_word_in_a_title_makes_no_hit(owner, search_titles):
    await owner.create_document("The menu")
    await owner.create_document("Budget")
    assert await search_titles("the budget") == ["Budget"]


async def test_date_sort_puts_the_newest_first(runtime, owner, search_titles):
    await owner.create_document("Notes", "<p>budget</p>")
    older = await owner.create_document("Budget", "<p>budget</p>")
    await update_document(runtime, older, updated_at=get_current_time() - timedelta(days=1))
    assert await search_titles("budget", sort="date") == ["Notes", "Budget"]


async def test_date_sort_orders_dates_of_any_century(runtime, owner, search_titles):
    years = [9000, 2000, 1970, 1601]
    for year in years:
        document = await owner.create_document(str(year), "<p>budget</p>")
        await update_document(runtime, document, updated_at=datetime(year, 1, 1, tzinfo=UTC))
    assert await search_titles("budget", sort="date") == list(map(str, years))


async def test_hidden_word_does_not_change_the_group_in_a_long_query(owner, liam, folder, search):
    words = " ".join(f"w{index}" for index in range(30))
    for title in ("First", "Second"):
        await liam.create_document(title, f"<p>{words}</p>", folder)

    async def list_groups():
        return [hit["group"] for hit in (await search(f"{words} zx90417 ", by=liam))["items"]]

    expected_groups = await list_groups()
    await owner.create_document("Hidden", "<p>ZX90417</p>")
    assert await list_groups() == expected_groups


async def test_own_item_is_first_for_a_quoted_prefix_past_its_limit(
    owner, liam, folder, search_titles, monkeypatch
):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    await liam.create_document("Own", "<p>contract</p>", folder)
    await owner.create_document("Newer", "<p>contract</p>", folder)
    assert await search_titles('"con', by=liam) == ["Own", "Newer"]
