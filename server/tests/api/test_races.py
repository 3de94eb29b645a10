"""Requests that overlap a move, a trash or a purge."""

import asyncio
from uuid import UUID

import pytest

from dev.share_recipient import create_share
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.documents import DocumentCreate
from sheaf.schemas.versions import VersionCreate
from sheaf.services.documents import create_document
from sheaf.services.members import load_member
from sheaf.services.moves import move_item
from sheaf.services.purge import delete_item
from sheaf.services.versions import save_version
from tests.support.activity import request_approval
from tests.support.races import send_during_transaction, wait_until_blocked_or_done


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


@pytest.mark.parametrize("path", ["/grants/{grant}", "/members/{member}"])
async def test_save_does_not_deadlock_with_a_change_to_the_shares_of_its_document(
    runtime, owner, liam, path
):
    document = await owner.create_document()
    document_id = UUID(document["id"])
    grant = await owner.grant_role(liam, "edit", document)
    await create_share(liam, document)
    await request_approval(owner, document, liam)
    async with runtime.sessions.begin() as session:
        await session.get_one(Document, document_id, with_for_update={"key_share": True})
        removal = asyncio.create_task(owner.delete(path.format(grant=grant["id"], member=liam.id)))
        await wait_until_blocked_or_done(runtime, removal)
        member = await load_member(session, UUID(owner.id))
        body = VersionCreate(base_version=1, content_html="")
        await save_version(session, member, document_id, body)
    assert (await removal).is_success
