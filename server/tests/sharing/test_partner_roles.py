import pytest

from dev.api_user import ApiUser


@pytest.fixture
async def nora(owner, folder):
    return await owner.add_partner("Nora Lind", folder)


async def test_partner_cannot_be_given_manage(owner, nora, folder):
    response = await owner.post(
        "/grants", targetType="folder", targetId=folder["id"], memberId=nora.id, role="manage"
    )
    assert response.json()["code"] == "invalid_partner_grant"


async def test_partners_grant_cannot_be_raised_to_manage(owner, nora, folder):
    grant = await owner.grant_role(nora, "view", folder)
    response = await owner.patch(f"/grants/{grant['id']}", role="manage")
    assert response.json()["code"] == "invalid_partner_grant"


async def test_partner_cannot_be_given_a_role_on_a_document(owner, nora, document):
    response = await owner.post(
        "/grants", targetType="document", targetId=document["id"], memberId=nora.id, role="edit"
    )
    assert response.json()["code"] == "invalid_partner_grant"


async def test_editor_cannot_invite_a_partner(owner, liam, nora, folder):
    await owner.grant_role(liam, "edit", folder)
    response = await liam.post(
        "/invites", email="jonas@example.org", folderId=folder["id"], role="view"
    )
    assert response.status_code == 403


async def test_invite_is_refused_once_inviter_no_longer_manages_the_folder(
    runtime, client, owner, liam, nora, folder
):
    jonas = await ApiUser.sign_in(runtime, client, "jonas@example.org")
    await owner.grant_role(liam, "manage", folder)
    invite = await liam.post_json("/invites", email=jonas.email, folderId=folder["id"], role="view")
    await owner.grant_role(liam, "edit", folder)
    response = await jonas.post(f"/invites/{invite['id']}/accept", displayName="Jonas Meier")
    assert response.status_code == 410


async def test_unsharing_ends_partner_grants(owner, nora, folder, document):
    await owner.patch(f"/folders/{folder['id']}", isShared=False)
    assert (await nora.get(f"/documents/{document['id']}")).status_code == 403


async def test_fixed_address_works_for_a_partner(nora, document):
    assert (await nora.get_json(f"/addresses/{document['slug']}"))["documentId"] == document["id"]


async def test_owner_of_another_company_is_only_a_partner_here(owner, outsider, nora, folder):
    await owner.create_folder("Payroll")
    await owner.admit_user(outsider, "Omar Haddad", folderId=folder["id"], role="view")
    assert await outsider.list_titles() == ["Contracts"]
