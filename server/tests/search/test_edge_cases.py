from datetime import UTC, datetime
from uuid import UUID

import pytest

from sheaf.services.search import plan
from sheaf.services.search.indexing import write_document_index
from sheaf.services.search.packing import pack_postings
from tests.support.search import update_document


async def get_new_match_count(member):
    [saved_search] = (await member.get_json("/saved-searches"))["items"]
    return saved_search["newMatchCount"]


@pytest.fixture
async def folder(owner, liam):
    folder = await owner.create_folder("Shared")
    await owner.grant_role(liam, "edit", folder)
    return folder


@pytest.mark.parametrize("query", ["", "budget"])
async def test_date_order_includes_a_document_dated_at_the_epoch(
    runtime, owner, search_titles, query
):
    """The import command gives this date to a file whose modification time is 0."""
    document = await owner.create_document("Budget")
    await update_document(runtime, document, updated_at=datetime.fromtimestamp(0, UTC))
    assert await search_titles(query, sort="date") == ["Budget"]


async def test_earlier_match_of_a_prefix_past_its_limit_is_not_new(
    owner, liam, folder, run_jobs, monkeypatch
):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    document = await owner.create_document("Notes", "<p>contract control</p>", folder)
    await liam.post_json("/saved-searches", query="con")
    await owner.save_version(document, "<p>contract control again</p>")
    await run_jobs()
    assert await get_new_match_count(liam) == 0


async def test_saved_search_for_folders_matches_no_document(owner, liam, folder, run_jobs):
    await liam.post_json("/saved-searches", query="budget", filters={"type": ["folder"]})
    await owner.create_document("Budget", folder=folder)
    await run_jobs()
    assert await get_new_match_count(liam) == 0


async def test_hidden_word_does_not_change_the_group_in_a_long_query(owner, liam, folder, search):
    words = " ".join(f"w{index}" for index in range(plan.MAX_REQUIREMENTS))
    for title in ("First", "Second"):
        await liam.create_document(title, f"<p>{words}</p>", folder)

    async def list_groups():
        return [hit["group"] for hit in (await search(f"{words} zx90417 ", by=liam))["items"]]

    expected_groups = await list_groups()
    await owner.create_document("Hidden", "<p>ZX90417</p>")
    assert await list_groups() == expected_groups


async def test_mention_of_a_renamed_partner_stays_out_of_the_index(owner, search_titles):
    folder = await owner.create_folder("Quotes")
    nora = await owner.add_partner("Nora Lind", folder)
    jonas = await owner.add_partner("Jonas Meier", folder)
    document = await nora.create_document("Quote", folder=folder)
    path = f"/documents/{document['id']}/comments"
    await owner.post_json(path, body="@Jonas Meier please check", mentionedMemberIds=[jonas.id])
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    await jonas.patch("/me/membership", displayName="Jonas M.")
    await owner.post_json(path, body="Thanks")
    assert await search_titles("meier", by=nora) == []


async def test_rebuild_keeps_a_prefix_within_its_limit(runtime, owner, search_titles, monkeypatch):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    document = await owner.create_document("Notes", "<p>budget</p>")
    await pack_postings(runtime.sessions)
    async with runtime.sessions.begin() as session:
        await write_document_index(session, UUID(document["id"]), is_rebuild=True)
    assert await search_titles("bud") == ["Notes"]


async def test_snippet_adds_no_punctuation_to_a_comment(owner, search):
    document = await owner.create_document("Notes")
    await owner.post_json(f"/documents/{document['id']}/comments", body="Check the\nindemnity")
    [hit] = (await search("indemnity"))["items"]
    assert hit["snippet"] == "Check the indemnity"


async def test_own_item_is_first_for_a_quoted_prefix_past_its_limit(
    owner, liam, folder, search_titles, monkeypatch
):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    await liam.create_document("Own", "<p>contract</p>", folder)
    await owner.create_document("Newer", "<p>contract</p>", folder)
    assert await search_titles('"con', by=liam) == ["Own", "Newer"]
