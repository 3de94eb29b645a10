"""Requests that overlap a move, a trash or a purge."""

from uuid import UUID

from sheaf.models.folders import Folder
from sheaf.schemas.documents import DocumentCreate
from sheaf.services.documents import create_document
from sheaf.services.moves import move_item
from sheaf.services.purge import delete_item
from tests.support.races import send_during_transaction


async def test_save_that_waits_for_move_succeeds(owner):
    document, folder = await owner.create_document(), await owner.create_folder()

    async def move_document(session, member):
        await move_item(session, member, "document", UUID(document["id"]), UUID(folder["id"]))

    save = owner.post(f"/documents/{document['id']}/versions", baseVersion=1, contentHtml="")
    assert (await send_during_transaction(owner, move_document, save)).status_code == 201


async def test_create_that_waits_for_purge_of_its_folder_is_refused(owner):
    folder = await owner.create_folder()

    async def purge_folder(session, member):
        await delete_item(session, await session.get_one(Folder, UUID(folder["id"])))

    create = owner.post("/documents", folderId=folder["id"], title="Late", contentHtml="")
    assert (await send_during_transaction(owner, purge_folder, create)).status_code == 403


async def test_editor_cannot_delete_own_folder_that_is_receiving_a_document(owner, liam):
    await owner.grant_role(liam, "edit", {"id": owner.root_id})
    folder = await liam.create_folder()

    async def add_document(session, member):
        body = DocumentCreate(folder_id=folder["id"], title="Contract", content_html="")
        await create_document(session, member, body)

    trash = liam.delete(f"/folders/{folder['id']}")
    assert (await send_during_transaction(owner, add_document, trash)).status_code == 403
