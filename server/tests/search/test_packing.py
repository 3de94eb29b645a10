import asyncio
import random
from uuid import UUID

from sqlalchemy import delete, func, select

from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.search_index import IndexedItem, PackedPostingList, PendingPosting
from sheaf.services.search import plan
from sheaf.services.search.indexing import write_document_index
from sheaf.services.search.packing import pack_postings

# No two of these are one edit apart.
WORDS = ["giraffe", "elephant", "kangaroo", "dolphin", "penguin"]


async def count_rows(runtime, model):
    async with runtime.sessions() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_packing_leaves_nothing_pending(runtime, owner):
    await owner.create_document("Budget", folder=await owner.create_folder())
    await pack_postings(runtime.sessions)
    assert await count_rows(runtime, PendingPosting) == 0


async def test_packing_changes_no_result(runtime, owner, search):
    for index in range(5):
        await owner.create_document("Notes", f"<p>{'budget ' * index} budgeting plan</p>")
    expected_results = await search("plan budg")
    await pack_postings(runtime.sessions)
    assert await search("plan budg") == expected_results


async def test_term_below_min_count_stays_pending(runtime, owner):
    await owner.create_document("Notes", "<p>budget giraffe</p>")
    await owner.create_document("Notes", "<p>budget</p>")
    await pack_postings(runtime.sessions, min_count=2)
    async with runtime.sessions() as session:
        assert (await session.scalars(select(PendingPosting.term))).all() == ["giraff"]


async def test_word_removed_after_packing_is_no_longer_found(runtime, owner, search_titles):
    document = await owner.create_document("Notes", "<p>budget</p>")
    await pack_postings(runtime.sessions)
    await owner.save_version(document, "<p>giraffe</p>")
    assert await search_titles("budget") == []


async def test_weight_changed_after_packing_replaces_the_old_one(runtime, owner, search_titles):
    first = await owner.create_document("First", f"<p>{'budget ' * 9}</p>")
    await owner.create_document("Second", "<p>budget budget</p>")
    await pack_postings(runtime.sessions)
    await owner.save_version(first, "<p>budget</p>")
    assert await search_titles("budget") == ["Second", "First"]


async def test_purged_items_leave_no_term_after_packing(runtime, owner):
    await owner.create_document("Budget", folder=await owner.create_folder())
    await pack_postings(runtime.sessions)
    async with runtime.sessions.begin() as session:
        await session.execute(delete(Document))
        await session.execute(delete(Folder).where(Folder.parent_id.is_not(None)))
    await pack_postings(runtime.sessions)
    models = (IndexedItem, PackedPostingList, PendingPosting)
    assert [await count_rows(runtime, model) for model in models] == [0, 0, 0]


async def test_packing_does_not_wait_for_a_running_save(runtime, owner, search_titles):
    document = await owner.create_document("Budget")
    async with runtime.sessions.begin() as session:
        await write_document_index(session, UUID(document["id"]), is_rebuild=True)
        await asyncio.wait_for(pack_postings(runtime.sessions), timeout=30)
    assert await search_titles("budget") == ["Budget"]


async def test_concurrent_packing_loses_no_save(runtime, owner, search_titles):
    generator = random.Random(0)
    documents = [await owner.create_document(f"Item {letter}") for letter in "ABCD"]
    for _ in range(6):
        words = [generator.sample(WORDS, 2) for _ in documents]
        await asyncio.gather(
            *(pack_postings(runtime.sessions) for _ in range(2)),
            *map(owner.save_version, documents, (f"<p>{' '.join(pair)}</p>" for pair in words)),
        )
        for word in WORDS:
            pairs = zip(documents, words, strict=True)
            expected_titles = [document["title"] for document, pair in pairs if word in pair]
            assert sorted(await search_titles(word)) == expected_titles


async def test_prefix_past_its_limit_matches_titles_only(owner, search_titles, monkeypatch):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    await owner.create_document("Budget")
    await owner.create_document("Notes", "<p>budget</p>")
    assert await search_titles("bud") == ["Budget"]
