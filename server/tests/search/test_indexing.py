import asyncio

from sqlalchemy import delete

from sheaf.commands.reindex import rebuild_index
from sheaf.models.search_index import DocumentPassage, PendingPosting


async def test_reindex_restores_a_lost_index(runtime, owner, search_titles):
    await owner.create_document("Notes", "<p>budget</p>", await owner.create_folder("Budget"))
    async with runtime.sessions.begin() as session:
        for model in (PendingPosting, DocumentPassage):
            await session.execute(delete(model))
    await rebuild_index(runtime.sessions)
    assert sorted(await search_titles('"budget"')) == ["Budget", "Notes"]


async def test_reindex_keeps_a_concurrent_save(runtime, owner, search_titles):
    document = await owner.create_document("Notes")
    for word in ("giraffe", "elephant", "kangaroo", "dolphin", "penguin"):
        rebuilds = [rebuild_index(runtime.sessions) for _ in range(3)]
        await asyncio.gather(owner.save_version(document, f"<p>{word}</p>"), *rebuilds)
        assert await search_titles(word) == ["Notes"]


async def test_deleted_comment_is_no_longer_found(owner, search_titles):
    document = await owner.create_document()
    comment = await owner.post_json(f"/documents/{document['id']}/comments", body="indemnity")
    await owner.delete(f"/comments/{comment['id']}")
    assert await search_titles("indemnity") == []


async def test_title_without_words_is_indexed(owner, search_titles):
    await owner.create_document("???", "<p>budget</p>")
    assert await search_titles("budget") == ["???"]
