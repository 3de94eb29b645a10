from datetime import timedelta

import pytest
import time_machine

from sheaf.clock import get_current_time
from sheaf.jobs.search import delete_expired_search_pages
from sheaf.services.search import matches

TITLES = [f"Item {letter}" for letter in "ABCDEFG"]


@pytest.fixture
async def documents(owner):
    return [
        await owner.create_document(
            title, f"<p>{'budget ' * (1 + index % 2)}{'plan' * (index < 4)}</p>"
        )
        for index, title in enumerate(TITLES)
    ]


async def list_remaining_titles(search, page, query, **params):
    titles = [hit["title"] for hit in page["items"]]
    while page["nextCursor"]:
        page = await search(query, limit=2, cursor=page["nextCursor"], **params)
        titles += [hit["title"] for hit in page["items"]]
    return titles


@pytest.mark.usefixtures("ranking_mode")
@pytest.mark.parametrize("sort", ["relevance", "date"])
@pytest.mark.parametrize("query", ["budget", "budget plan", "budgte", ""])
async def test_pages_hold_every_hit_once_past_the_count_cap(
    documents, search, monkeypatch, query, sort
):
    monkeypatch.setattr(matches, "MAX_COUNT", 2)
    first_page = await search(query, limit=2, sort=sort)
    assert sorted(await list_remaining_titles(search, first_page, query, sort=sort)) == TITLES


async def test_pages_mix_folders_and_documents(owner, documents, search):
    await owner.create_folder("Budget")
    first_page = await search("budget", limit=2)
    assert sorted(await list_remaining_titles(search, first_page, "budget")) == ["Budget", *TITLES]


async def test_saves_between_pages_cause_no_repeat_or_skip(owner, documents, search):
    first_page = await search("budget", limit=2)
    for index, document in enumerate(documents):
        await owner.save_version(document, f"<p>{'budget ' * (9 - index)}</p>")
    assert sorted(await list_remaining_titles(search, first_page, "budget")) == TITLES


async def test_repeated_request_returns_the_same_page(documents, search):
    cursor = (await search("budget", limit=2))["nextCursor"]
    assert await search("budget", limit=2, cursor=cursor) == await search(
        "budget", limit=2, cursor=cursor
    )


async def test_total_count_is_the_same_on_a_later_page(documents, search):
    cursor = (await search("budget", limit=2))["nextCursor"]
    assert (await search("budget", limit=2, cursor=cursor))["totalCount"] == len(TITLES)


async def test_count_past_the_cap_is_flagged(documents, search, monkeypatch):
    monkeypatch.setattr(matches, "MAX_COUNT", 5)
    results = await search("budget", limit=2)
    assert (results["totalCount"], results["isCountCapped"]) == (5, True)


async def test_cursor_of_another_member_is_refused(documents, liam, search):
    cursor = (await search("budget", limit=2))["nextCursor"]
    assert (await liam.get("/search", q="budget", cursor=cursor)).status_code == 410


async def test_cursor_expires_after_a_day(runtime, owner, documents, search):
    cursor = (await search("budget", limit=2))["nextCursor"]
    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        await delete_expired_search_pages(runtime)
    assert (await owner.get("/search", q="budget", cursor=cursor)).status_code == 410


async def test_malformed_cursor_is_refused(owner):
    assert (await owner.get("/search", cursor="nonsense")).status_code == 422


@pytest.mark.parametrize(
    ("path", "params", "expected_count"),
    [
        ("/search", {"q": "budget"}, 8),
        ("/search", {"q": "budget", "limit": 2}, 9),
        ("/search", {"q": "budgte"}, 10),
        ("/recently-viewed", {}, 3),
        ("/saved-searches", {}, 2),
    ],
)
async def test_statement_count(owner, documents, record_statements, path, params, expected_count):
    for query in ("budget", "plan"):
        await owner.post_json("/saved-searches", query=query)
    with record_statements() as statements:
        await owner.get_json(path, **params)
    assert len(statements) == expected_count
