import random
from datetime import timedelta

import pytest
import time_machine

from sheaf.clock import get_current_time
from tests.support.activity import create_share, follow_item

pytestmark = pytest.mark.usefixtures("ranking_mode")

# No two of these are one edit apart.
SECRET_WORDS = [
    "giraffe",
    "elephant",
    "kangaroo",
    "dolphin",
    "penguin",
    "leopard",
    "ostrich",
    "buffalo",
]


async def test_hidden_document_leaves_no_trace(owner, liam, search):
    await owner.create_document("Notes", "<p>ZX90417</p>")
    assert await search("ZX9", by=liam, filters="shared_with_me") == {
        "items": [],
        "nextCursor": None,
        "totalCount": 0,
        "isCountCapped": False,
        "correctedQuery": None,
        "filtersToDrop": [],
    }


async def test_another_company_finds_nothing(owner, outsider, search_titles):
    await owner.create_document("Budget", folder=await owner.create_folder("Budget"))
    assert await search_titles("budget", by=outsider) == []


async def test_grant_on_the_document_alone_gives_a_hit_without_ancestor_names(owner, liam, search):
    document = await owner.create_document("Budget", folder=await owner.create_folder("Layoffs"))
    await owner.grant_role(liam, "view", document)
    [hit] = (await search("budget", by=liam))["items"]
    assert hit["path"] == []


async def test_hit_is_hidden_while_its_parent_folder_is_trashed(owner, search_titles):
    folder = await owner.create_folder("Finance")
    await owner.create_document("Budget", folder=folder)
    await owner.delete(f"/folders/{folder['id']}")
    assert await search_titles("budget") == []
    await owner.post_json(f"/folders/{folder['id']}/restore")
    assert await search_titles("budget") == ["Budget"]


async def test_trashed_best_matches_do_not_crowd_out_a_hit(owner, search_titles):
    await owner.create_document("Notes", "<p>budget</p>")
    for _ in range(4):
        await owner.delete(f"/documents/{(await owner.create_document('Budget'))['id']}")
    assert await search_titles("budget") == ["Notes"]


async def test_hit_counts_no_expired_share(owner, search):
    document = await owner.create_document("Budget")
    await create_share(owner, document)
    assert (await search("budget"))["items"][0]["activeShareCount"] == 1
    with time_machine.travel(get_current_time() + timedelta(days=8)):
        assert (await search("budget"))["items"][0]["activeShareCount"] == 0


async def apply_random_change(generator, owner, members, folders, documents, grants):
    """The server refuses some of these changes, which leaves the state as it was."""
    kind, item = generator.choice(
        [("folder", generator.choice(folders)), ("document", generator.choice(documents))]
    )
    path = f"/{kind}s/{item['id']}"
    member = generator.choice(members)
    match generator.choice(
        ["grant"] * 4 + ["revoke", "move", "trash", "restore", "collect", "follow"]
    ):
        case "grant":
            body = {"targetType": kind, "targetId": item["id"], "memberId": member.id}
            response = await owner.post("/grants", role="edit", **body)
            grants += [response.json()] if response.is_success else []
        case "revoke" if grants:
            await owner.delete(f"/grants/{generator.choice(grants)['id']}")
        case "move":
            await owner.post(f"{path}/move", destinationId=generator.choice(folders)["id"])
        case "trash":
            await owner.delete(path)
        case "restore":
            await owner.post(f"{path}/restore")
        case "collect":
            await owner.patch(f"/folders/{folders[0]['id']}", collectMode=generator.random() < 0.7)
        case "follow" if (await member.get(path)).is_success:
            await follow_item(member, item)


async def assert_search_agrees_with_access(search, member, folders, documents):
    visible_ids = {
        item["id"]
        for kind, items in (("folders", folders), ("documents", documents))
        for item in items
        if (await member.get(f"/{kind}/{item['id']}")).is_success
    }
    for query in ("common", "common words", '"common"'):
        results = await search(query, by=member)
        assert {hit["id"] for hit in results["items"]} == visible_ids
        assert results["totalCount"] == len(visible_ids)
        assert {part["id"] for hit in results["items"] for part in hit["path"]} <= visible_ids
    for document, word in zip(documents, SECRET_WORDS, strict=True):
        results = await search(f"{word}x", by=member)
        assert results["correctedQuery"] == (word if document["id"] in visible_ids else None)


@pytest.mark.parametrize("seed", range(4))
async def test_hits_counts_and_corrections_come_only_from_visible_items(owner, liam, search, seed):
    generator = random.Random(seed)
    folders = [await owner.create_folder("Common")]
    for _ in range(4):
        folders.append(await owner.create_folder("Common", generator.choice([None, *folders])))
    partners = [await owner.add_partner(name, folders[0]) for name in ("Nora Berg", "Jonas Weber")]
    authors = [(partner, folders[0]) for partner in partners]
    authors += [(owner, generator.choice(folders)) for _ in SECRET_WORDS[len(partners) :]]
    documents = [
        await author.create_document("Notes", f"<p>common words {word}</p>", folder)
        for word, (author, folder) in zip(SECRET_WORDS, authors, strict=True)
    ]
    members, grants = [liam, *partners], []
    for _ in range(3):
        for _ in range(7):
            await apply_random_change(generator, owner, members, folders, documents, grants)
        for member in (owner, *members):
            await assert_search_agrees_with_access(search, member, folders, documents)
