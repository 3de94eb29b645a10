import pytest

from dev.share_recipient import create_share
from sheaf.limits import MAX_FOLDER_DEPTH


async def list_trash_titles(member):
    return [item["title"] for item in (await member.get_json("/trash"))["items"]]


async def test_moved_folder_is_listed_in_destination(owner):
    legal, signed = await owner.create_folder("Legal"), await owner.create_folder("Signed")
    await owner.post_json(f"/folders/{signed['id']}/move", destinationId=legal["id"])
    assert await owner.list_titles(legal) == ["Signed"]


async def test_folder_cannot_move_into_its_own_subtree(owner):
    legal = await owner.create_folder("Legal")
    signed = await owner.create_folder("Signed", legal)
    response = await owner.post(f"/folders/{legal['id']}/move", destinationId=signed["id"])
    assert (response.status_code, response.json()["code"]) == (422, "move_into_itself")


async def test_move_drops_grant_whose_granter_loses_access(owner, liam, priya):
    legal, finance = await owner.create_folder("Legal"), await owner.create_folder("Finance")
    document = await owner.create_document(folder=legal)
    await owner.grant_role(liam, "edit", legal)
    await liam.grant_role(priya, "view", document)
    await owner.post_json(f"/documents/{document['id']}/move", destinationId=finance["id"])
    assert (await priya.get(f"/documents/{document['id']}")).status_code == 403


async def test_move_impact_names_members_losing_grants(owner, liam, priya):
    legal, finance = await owner.create_folder("Legal"), await owner.create_folder("Finance")
    signed = await owner.create_folder("Signed", legal)
    await owner.grant_role(liam, "edit", legal)
    await liam.grant_role(priya, "view", signed)
    impact = await owner.get_json(
        f"/folders/{signed['id']}/move-impact", destinationId=finance["id"]
    )
    assert [person["id"] for person in impact["membersLosingGrants"]] == [priya.id]


@pytest.fixture
async def shared_folder(owner, liam):
    """A folder with a share by a member whose edit role is on the folder's parent."""
    legal = await owner.create_folder("Legal")
    signed = await owner.create_folder("Signed", legal)
    await owner.grant_role(liam, "edit", legal)
    await create_share(liam, await liam.create_document(folder=signed))
    return signed


@pytest.mark.parametrize("operation", ["move", "restore"])
@pytest.mark.parametrize(("destination_role", "expected_count"), [("view", 1), ("edit", 0)])
async def test_impact_counts_shares_whose_creator_loses_edit(
    owner, liam, shared_folder, operation, destination_role, expected_count
):
    finance = await owner.create_folder("Finance")
    await owner.grant_role(liam, destination_role, finance)
    path = f"/folders/{shared_folder['id']}"
    if operation == "restore":
        await owner.delete(path)
    impact = await owner.get_json(f"{path}/{operation}-impact", destinationId=finance["id"])
    assert impact["revokedShareCount"] == expected_count


async def test_move_impact_names_partners_gaining_access(owner):
    shared = await owner.create_folder("Shared")
    partner = await owner.add_partner("Nora Berg", shared)
    document = await owner.create_document()
    path = f"/documents/{document['id']}/move-impact"
    impact = await owner.get_json(path, destinationId=shared["id"])
    assert [person["id"] for person in impact["partnersGainingAccess"]] == [partner.id]


async def test_move_impact_moves_nothing(owner):
    legal, signed = await owner.create_folder("Legal"), await owner.create_folder("Signed")
    await owner.get_json(f"/folders/{signed['id']}/move-impact", destinationId=legal["id"])
    assert await owner.list_titles(legal) == []


async def test_trashed_folder_hides_its_subtree(owner, liam):
    legal = await owner.create_folder("Legal")
    document = await owner.create_document(folder=await owner.create_folder("Signed", legal))
    await owner.grant_role(liam, "view", document)
    await owner.delete(f"/folders/{legal['id']}")
    assert (await liam.get(f"/documents/{document['id']}")).status_code == 403


async def test_restore_returns_subtree(owner):
    legal = await owner.create_folder("Legal")
    document = await owner.create_document(folder=legal)
    await owner.delete(f"/folders/{legal['id']}")
    await owner.post_json(f"/folders/{legal['id']}/restore")
    assert (await owner.get(f"/documents/{document['id']}")).status_code == 200


async def test_restore_under_trashed_parent_asks_for_destination(owner):
    legal = await owner.create_folder("Legal")
    document = await owner.create_document(folder=legal)
    await owner.delete(f"/documents/{document['id']}")
    await owner.delete(f"/folders/{legal['id']}")
    response = await owner.post(f"/documents/{document['id']}/restore")
    assert (response.status_code, response.json()["code"]) == (409, "destination_required")


async def test_restore_to_destination_moves_item(owner):
    legal = await owner.create_folder("Legal")
    signed = await owner.create_folder("Signed", legal)
    await owner.delete(f"/folders/{signed['id']}")
    await owner.delete(f"/folders/{legal['id']}")
    await owner.post_json(f"/folders/{signed['id']}/restore", destinationId=owner.root_id)
    assert await owner.list_titles() == ["Signed"]


async def test_editor_undoes_deletion_of_own_document(owner, liam):
    legal = await owner.create_folder("Legal")
    await owner.grant_role(liam, "edit", legal)
    document = await liam.create_document("Draft", folder=legal)
    await liam.delete(f"/documents/{document['id']}")
    await liam.post_json(f"/documents/{document['id']}/restore")
    assert await liam.list_titles(legal) == ["Draft"]


async def test_editor_cannot_delete_document_of_another_member(owner, liam):
    document = await owner.create_document()
    await owner.grant_role(liam, "edit", document)
    assert (await liam.delete(f"/documents/{document['id']}")).status_code == 403


async def test_editor_cannot_delete_own_folder_with_content(owner, liam):
    legal = await owner.create_folder("Legal")
    await owner.grant_role(liam, "edit", legal)
    drafts = await liam.create_folder("Drafts", legal)
    await owner.create_document(folder=drafts)
    assert (await liam.delete(f"/folders/{drafts['id']}")).status_code == 403


async def test_trash_is_hidden_from_viewer(owner, liam):
    document = await owner.create_document("Draft")
    await owner.grant_role(liam, "view", document)
    await owner.delete(f"/documents/{document['id']}")
    assert (await list_trash_titles(owner), await list_trash_titles(liam)) == (["Draft"], [])


async def test_purged_item_cannot_be_restored(owner):
    legal = await owner.create_folder("Legal")
    await owner.create_document(folder=legal)
    await owner.delete(f"/folders/{legal['id']}")
    await owner.post_json(f"/folders/{legal['id']}/purge")
    assert (await owner.post(f"/folders/{legal['id']}/restore")).status_code == 403


async def test_purging_folder_takes_its_trashed_items_out_of_the_trash(owner):
    legal = await owner.create_folder("Legal")
    document = await owner.create_document(folder=legal)
    await owner.delete(f"/documents/{document['id']}")
    await owner.delete(f"/folders/{legal['id']}")
    await owner.post_json(f"/folders/{legal['id']}/purge")
    assert await list_trash_titles(owner) == []


async def test_restore_to_destination_drops_grant_whose_granter_loses_access(owner, liam, priya):
    legal = await owner.create_folder("Legal")
    document = await owner.create_document(folder=legal)
    await owner.grant_role(liam, "edit", legal)
    await liam.grant_role(priya, "view", document)
    await owner.delete(f"/documents/{document['id']}")
    await owner.delete(f"/folders/{legal['id']}")
    await owner.post_json(f"/documents/{document['id']}/restore", destinationId=owner.root_id)
    assert (await priya.get(f"/documents/{document['id']}")).status_code == 403


async def test_move_past_the_depth_limit_names_the_limit(owner):
    destination = None
    for _ in range(MAX_FOLDER_DEPTH - 1):
        destination = await owner.create_folder(parent=destination)
    legal = await owner.create_folder("Legal")
    await owner.create_folder("Signed", legal)
    response = await owner.post(f"/folders/{legal['id']}/move", destinationId=destination["id"])
    assert response.json()["message"] == "Folders can be nested 32 levels deep at most."
