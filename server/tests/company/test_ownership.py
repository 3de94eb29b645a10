import asyncio

from tests.support.members import get_member, list_directory, put_owner, remove_member


async def test_former_owner_becomes_admin(owner, liam):
    membership = (await put_owner(owner, liam)).json()
    assert (membership["isOwner"], membership["isAdmin"]) == (False, True)


async def test_new_owner_manages_every_folder(owner, liam, contracts):
    await put_owner(owner, liam)
    assert (await liam.get_json(f"/folders/{contracts['id']}"))["role"] == "manage"


async def test_new_owner_heads_reporting_tree(owner, liam, mia):
    await put_owner(owner, mia)
    superior_ids = {entry["id"]: entry["superiorId"] for entry in await list_directory(owner)}
    assert superior_ids == {mia.id: None, owner.id: mia.id, liam.id: owner.id}


async def test_grants_survive_reconciliation_after_transfer(owner, admin, priya, mia, contracts):
    await owner.grant_role(priya, "edit", contracts)
    await put_owner(owner, admin)
    await remove_member(admin, mia, endAccess=True)
    assert await priya.list_titles() == ["Contracts"]


async def test_former_owner_can_be_removed_without_cutting_off_others(
    owner, liam, priya, contracts
):
    await owner.grant_role(priya, "edit", contracts)
    await put_owner(owner, liam)
    await remove_member(liam, owner)
    assert await priya.list_titles() == ["Contracts"]


async def test_ownership_can_be_transferred_back(owner, liam):
    await put_owner(owner, liam)
    await put_owner(liam, owner)
    assert (await get_member(liam, owner))["isOwner"] is True


async def test_admin_cannot_transfer(admin, priya):
    assert (await put_owner(admin, priya)).status_code == 403


async def test_partner_cannot_become_owner(owner, partner):
    assert (await put_owner(owner, partner)).status_code == 422


async def test_invited_member_cannot_become_owner(owner):
    invite = await owner.post_json("/invites", email="noah@example.com")
    assert (await owner.put("/company/owner", memberId=invite["memberId"])).status_code == 422


async def test_one_of_two_simultaneous_transfers_succeeds(owner, liam, priya):
    responses = await asyncio.gather(put_owner(owner, liam), put_owner(owner, priya))
    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_only_the_current_owner_is_emailed(owner, liam, priya, runtime, run_jobs):
    await put_owner(owner, liam)
    await put_owner(liam, priya)
    await run_jobs()
    emails = [email for email in runtime.mailer.emails if "Owner" in email.subject]
    assert [(email.recipient, email.subject) for email in emails] == [
        (priya.email, "Liam Okafor made you the Owner of Acme Trial")
    ]
