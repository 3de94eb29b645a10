import pytest


@pytest.fixture
async def nora(owner, folder):
    """A partner with the view role on `folder`, which is in collect mode."""
    partner = await owner.add_partner("Nora Lind", folder, "view")
    await owner.patch(f"/folders/{folder['id']}", collectMode=True, instructions="Quotes by Friday")
    return partner


async def test_partner_with_view_role_uploads_and_sees_only_that_document(nora, folder, document):
    await nora.upload_document("quote.txt", b"Quote", folder)
    assert await nora.list_titles(folder) == ["quote.txt"]


async def test_partner_reads_the_instructions(nora, folder):
    assert (await nora.get_json(f"/folders/{folder['id']}"))["instructions"] == "Quotes by Friday"


async def test_partner_sees_subfolders(owner, nora, folder):
    await owner.create_folder("Lot 1", folder)
    assert await nora.list_titles(folder) == ["Lot 1"]


async def test_partner_with_edit_role_creates_no_subfolder(owner, nora, folder):
    await owner.grant_role(nora, "edit", folder)
    assert (await nora.post("/folders", parentId=folder["id"], name="Mine")).status_code == 403


async def test_subfolder_cannot_opt_out(owner, nora, folder):
    subfolder = await owner.create_folder("Lot 1", folder)
    await owner.create_document(folder=subfolder)
    await owner.patch(f"/folders/{subfolder['id']}", isShared=True, collectMode=False)
    assert await nora.list_titles(subfolder) == []


async def test_partner_of_a_subfolder_alone_is_in_collect_mode(owner, nora, folder):
    subfolder = await owner.create_folder("Lot 1", folder)
    jonas = await owner.add_partner("Jonas Meier", subfolder)
    await nora.upload_document("quote.txt", b"Quote", subfolder)
    assert await jonas.list_titles(subfolder) == []


async def test_folder_moved_in_is_in_collect_mode(owner, nora, folder):
    moved = await owner.create_folder("Lot 1")
    nested = await owner.create_folder("Drawings", moved)
    await owner.create_document(folder=nested)
    await owner.post_json(f"/folders/{moved['id']}/move", destinationId=folder["id"])
    assert await nora.list_titles(nested) == []


async def test_turning_collect_off_shows_every_document(owner, nora, folder, document):
    await owner.patch(f"/folders/{folder['id']}", collectMode=False)
    assert await nora.list_titles(folder) == [document["title"]]
