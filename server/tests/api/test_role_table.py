"""Each action succeeds with its lowest role, and is refused with the role below that."""

import pytest

from dev.share_recipient import post_share

ROLE_BELOW = {"view": None, "edit": "view", "manage": "edit"}


@pytest.fixture
async def folder(owner):
    return await owner.create_folder("Contracts")


@pytest.fixture
async def actions(owner, liam, priya, folder):
    """Liam's requests on items that the Owner created in `folder`."""
    document = await owner.create_document(folder=folder)
    other_document = await owner.create_document(folder=folder)
    subfolder = await owner.create_folder("Signed", folder)
    trashed_path = f"/documents/{(await owner.create_document(folder=folder))['id']}"
    await owner.delete(trashed_path)
    path, subfolder_path = f"/documents/{document['id']}", f"/folders/{subfolder['id']}"
    target = {"targetType": "document", "targetId": document["id"]}
    return {
        "read": lambda: liam.get(path),
        "compare": lambda: liam.get(f"{path}/diff?from=1&to=1"),
        "comment": lambda: liam.post(f"{path}/comments", body="Why?"),
        "follow": lambda: liam.put("/follow-rules", **target, triggers=["comment"]),
        "grant": lambda: liam.post("/grants", **target, memberId=priya.id, role="view"),
        "create document": lambda: liam.post(
            "/documents", folderId=folder["id"], title="Memo", contentHtml=""
        ),
        "create folder": lambda: liam.post("/folders", parentId=folder["id"], name="Drafts"),
        "save": lambda: liam.post(f"{path}/versions", baseVersion=1, contentHtml=""),
        "rename document": lambda: liam.patch(path, title="Renamed"),
        "rename folder": lambda: liam.patch(subfolder_path, name="Renamed"),
        "link": lambda: liam.post(f"{path}/links", documentId=other_document["id"]),
        "request approval": lambda: liam.post(f"{path}/approvals", approverIds=[owner.id]),
        "share externally": lambda: post_share(liam, document),
        "delete document": lambda: liam.delete(path),
        "delete folder": lambda: liam.delete(subfolder_path),
        "restore": lambda: liam.post(f"{trashed_path}/restore"),
        "move": lambda: liam.post(f"{path}/move", destinationId=subfolder["id"]),
        "share with partners": lambda: liam.patch(subfolder_path, isShared=True),
    }


@pytest.mark.parametrize(
    ("action", "lowest_role"),
    [
        ("read", "view"),
        ("compare", "view"),
        ("comment", "view"),
        ("follow", "view"),
        ("grant", "view"),
        ("create document", "edit"),
        ("create folder", "edit"),
        ("save", "edit"),
        ("rename document", "edit"),
        ("rename folder", "edit"),
        ("link", "edit"),
        ("request approval", "edit"),
        ("share externally", "edit"),
        ("delete document", "manage"),
        ("delete folder", "manage"),
        ("restore", "manage"),
        ("move", "manage"),
        ("share with partners", "manage"),
    ],
)
async def test_action_needs_its_lowest_role(owner, liam, folder, actions, action, lowest_role):
    if role_below := ROLE_BELOW[lowest_role]:
        await owner.grant_role(liam, role_below, folder)
    refusal = await actions[action]()
    await owner.grant_role(liam, lowest_role, folder)
    assert (refusal.status_code, (await actions[action]()).is_success) == (403, True)


@pytest.mark.parametrize(
    ("destination_role", "expected_success"), [("view", False), ("edit", True)]
)
async def test_move_needs_edit_on_the_destination(
    owner, liam, folder, destination_role, expected_success
):
    document = await owner.create_document()
    await owner.grant_role(liam, "manage", document)
    await owner.grant_role(liam, destination_role, folder)
    response = await liam.post(f"/documents/{document['id']}/move", destinationId=folder["id"])
    assert response.is_success == expected_success


async def test_editor_deletes_and_restores_own_empty_folder(owner, liam, folder):
    await owner.grant_role(liam, "edit", folder)
    path = f"/folders/{(await liam.create_folder('Drafts', folder))['id']}"
    responses = [await liam.delete(path), await liam.post(f"{path}/restore")]
    assert [response.is_success for response in responses] == [True, True]


async def test_editor_cannot_undo_a_managers_deletion_of_their_document(owner, liam, folder):
    await owner.grant_role(liam, "edit", folder)
    path = f"/documents/{(await liam.create_document(folder=folder))['id']}"
    await owner.delete(path)
    assert (await liam.post(f"{path}/restore")).status_code == 403
