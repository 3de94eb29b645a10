from uuid import uuid4

from sheaf.schemas.offline import MAX_CHECKED_IDS


async def check_items(member, *items):
    result = await member.post_json("/cache-checks", itemIds=[item["id"] for item in items])
    return result["items"]


async def test_open_document_comes_with_its_path_and_creator(owner, liam):
    folder = await owner.create_folder("Contracts")
    document = await owner.create_document("Lease", folder=folder)
    await owner.grant_role(liam, "view", folder)
    assert await check_items(liam, document) == [
        {
            "id": document["id"],
            "title": "Lease",
            "path": [{"id": folder["id"], "name": "Contracts"}],
            "createdById": owner.id,
            "isFollowed": False,
        }
    ]


async def test_hidden_and_unknown_ids_are_both_absent(owner, liam):
    folder = await owner.create_folder("Contracts")
    document = await owner.create_document("Lease", folder=folder)
    assert await check_items(liam, folder, document, {"id": str(uuid4())}) == []


async def test_items_of_another_company_are_absent(owner, outsider):
    document = await owner.create_document("Lease")
    assert await check_items(outsider, document, {"id": owner.root_id}) == []


async def test_contents_of_trashed_folder_are_absent(owner):
    folder = await owner.create_folder("Contracts")
    document = await owner.create_document("Lease", folder=folder)
    await owner.delete(f"/folders/{folder['id']}")
    assert await check_items(owner, folder, document) == []


async def test_root_folder_is_open_without_a_role(liam):
    [root] = await check_items(liam, {"id": liam.root_id})
    assert root["id"] == liam.root_id


async def test_document_grant_reveals_no_ancestor(owner, liam):
    folder = await owner.create_folder("Contracts")
    document = await owner.create_document("Lease", folder=folder)
    await owner.grant_role(liam, "view", document)
    [item] = await check_items(liam, folder, document)
    assert item["path"] == []


async def test_only_files_of_open_documents_are_listed(owner, liam):
    granted = await owner.upload_document("granted.txt", b"one")
    hidden = await owner.upload_document("hidden.txt", b"two")
    await owner.grant_role(liam, "view", granted)
    refs = [granted["file"]["ref"], hidden["file"]["ref"]]
    assert (await liam.post_json("/cache-checks", fileRefs=refs))["fileRefs"] == refs[:1]


async def test_too_many_ids_are_refused(owner):
    item_ids = [str(uuid4()) for _ in range(MAX_CHECKED_IDS + 1)]
    assert (await owner.post("/cache-checks", itemIds=item_ids)).status_code == 422
