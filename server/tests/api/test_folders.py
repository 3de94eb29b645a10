from uuid import uuid4

import pytest


async def list_all_titles(member, **params):
    titles, cursor = [], {}
    while True:
        page = await member.get_json(f"/folders/{member.root_id}", limit=2, **params, **cursor)
        titles += [item["title"] for item in page["items"]]
        if page["nextCursor"] is None:
            return titles
        cursor = {"cursor": page["nextCursor"]}


async def test_new_company_has_empty_root_that_owner_manages(owner):
    root = await owner.get_json(f"/folders/{owner.root_id}")
    assert (root["role"], root["items"]) == ("manage", [])


@pytest.mark.parametrize(
    ("sort", "direction", "expected_titles"),
    [
        ("name", "asc", ["a", "B", "c", "Memo 9", "Memo 10"]),
        ("name", "desc", ["c", "B", "a", "Memo 10", "Memo 9"]),
        ("updated", "desc", ["c", "a", "B", "Memo 9", "Memo 10"]),
        ("updated", "asc", ["B", "a", "c", "Memo 10", "Memo 9"]),
    ],
)
async def test_pages_list_folders_then_documents_in_order(owner, sort, direction, expected_titles):
    for name in ["B", "a", "c"]:
        await owner.create_folder(name)
    for title in ["Memo 10", "Memo 9"]:
        await owner.create_document(title)
    assert await list_all_titles(owner, sort=sort, direction=direction) == expected_titles


async def test_item_with_hidden_parent_is_listed_at_top(owner, liam):
    legal = await owner.create_folder("Legal")
    await owner.grant_role(liam, "view", await owner.create_folder("Signed", legal))
    await owner.grant_role(liam, "view", await owner.create_document("Lease", folder=legal))
    assert await liam.list_titles() == ["Signed", "Lease"]


async def test_item_with_visible_parent_is_not_listed_at_top(owner, liam):
    legal = await owner.create_folder("Legal")
    await owner.grant_role(liam, "view", legal)
    await owner.grant_role(liam, "edit", await owner.create_folder("Signed", legal))
    assert await liam.list_titles() == ["Legal"]


async def test_path_starts_at_highest_visible_ancestor(owner, liam):
    contracts = await owner.create_folder("Contracts", await owner.create_folder("Legal"))
    signed = await owner.create_folder("Signed", contracts)
    await owner.grant_role(liam, "view", contracts)
    path = (await liam.get_json(f"/folders/{signed['id']}"))["path"]
    assert [segment["name"] for segment in path] == ["Contracts"]


async def test_member_without_grants_is_told_whom_to_ask(liam):
    root = await liam.get_json(f"/folders/{liam.root_id}")
    assert root["accessContact"]["displayName"] == "Maya Chen"


async def test_hidden_and_unknown_ids_get_same_answer(owner, liam):
    hidden = await liam.get(f"/folders/{(await owner.create_folder())['id']}")
    unknown = await liam.get(f"/folders/{uuid4()}")
    assert (hidden.status_code, hidden.json()) == (403, unknown.json())


async def test_viewer_cannot_create_subfolder(owner, liam):
    legal = await owner.create_folder("Legal")
    await owner.grant_role(liam, "view", legal)
    assert (await liam.post("/folders", parentId=legal["id"], name="Mine")).status_code == 403


async def test_rename_changes_listed_title(owner):
    await owner.patch(f"/folders/{(await owner.create_folder())['id']}", name="Legal")
    assert await owner.list_titles() == ["Legal"]


async def test_depth_stops_at_32(owner):
    folder = None
    for _ in range(32):
        folder = await owner.create_folder(parent=folder)
    response = await owner.post("/folders", parentId=folder["id"], name="Too deep")
    assert (response.status_code, response.json()["code"]) == (422, "folder_too_deep")


async def test_item_count_leaves_out_trashed_items(owner):
    legal = await owner.create_folder("Legal")
    await owner.create_folder("Signed", legal)
    await owner.create_document(folder=legal)
    await owner.delete(f"/documents/{(await owner.create_document(folder=legal))['id']}")
    [item] = (await owner.get_json(f"/folders/{owner.root_id}"))["items"]
    assert item["itemCount"] == 2


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/folders/{root_id}", 5),
        ("/grants?targetType=folder&targetId={root_id}", 4),
        ("/members", 2),
        ("/trash", 3),
    ],
)
async def test_list_statement_count_is_fixed(owner, liam, record_statements, path, expected_count):
    await owner.grant_role(liam, "view", {"id": owner.root_id})
    for _ in range(3):
        await owner.create_document(folder=await owner.create_folder())
        await owner.create_document()
        await owner.delete(f"/documents/{(await owner.create_document())['id']}")
    with record_statements() as statements:
        await owner.get_json(path.format(root_id=owner.root_id))
    assert len(statements) == expected_count


async def test_listing_tells_whether_the_open_folder_is_followed(owner):
    folder = await owner.create_folder()
    path = f"/folders/{folder['id']}"
    before = await owner.get_json(path)
    await owner.post_json("/follow-rules", targetType="folder", targetId=folder["id"])
    assert (before["isFollowing"], (await owner.get_json(path))["isFollowing"]) == (False, True)
