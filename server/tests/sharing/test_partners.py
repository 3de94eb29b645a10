import pytest

from dev.api_user import ApiUser


@pytest.fixture
async def shared_folder(owner):
    folder = await owner.create_folder("Supplier uploads")
    await owner.patch(f"/folders/{folder['id']}", isShared=True, collectMode=True)
    return folder


async def invite_partner(owner, folder, email="nora@example.org"):
    return await owner.post_json("/invites", email=email, folderId=folder["id"], role="view")


async def list_partners(member, folder, **params):
    return await member.get_json(f"/folders/{folder['id']}/partners", **params)


async def accept_invite(owner, invite):
    partner = await ApiUser.sign_in(owner.runtime, owner.client, invite["email"])
    return await partner.post(f"/invites/{invite['id']}/accept", displayName="Nora Lind")


async def test_list_tells_pending_invites_from_active_partners(owner, shared_folder):
    await owner.add_partner("Jonas Berg", shared_folder)
    await invite_partner(owner, shared_folder)
    items = (await list_partners(owner, shared_folder))["items"]
    assert [(item["email"], item["inviteExpiresAt"] is not None) for item in items] == [
        ("jonas.berg@example.com", False),
        ("nora@example.org", True),
    ]


async def test_staff_see_who_has_delivered(owner, liam, shared_folder):
    await owner.grant_role(liam, "view", shared_folder)
    subfolder = await owner.create_folder("Quotes", shared_folder)
    await owner.add_partner("Jonas Berg", shared_folder)
    nora = await owner.add_partner("Nora Lind", shared_folder, "view")
    await nora.upload_document("quote.txt", b"40 EUR", subfolder)
    partners = await list_partners(liam, shared_folder)
    assert [item["deliveredCount"] for item in partners["items"]] == [0, 1]
    assert (partners["deliveredPartnerCount"], partners["partnerCount"]) == (1, 2)


async def test_trashed_upload_is_not_a_delivery(owner, shared_folder):
    nora = await owner.add_partner("Nora Lind", shared_folder)
    document = await nora.upload_document("quote.txt", b"40 EUR", shared_folder)
    await owner.delete(f"/documents/{document['id']}")
    assert (await list_partners(owner, shared_folder))["deliveredPartnerCount"] == 0


async def test_uploads_with_one_name_stay_separate_and_hidden(owner, shared_folder):
    partners = [await owner.add_partner(name, shared_folder) for name in ("Nora L", "Jonas B")]
    for partner in partners:
        await partner.upload_document("quote.pdf", b"%PDF", shared_folder)
    assert [await partner.list_titles(shared_folder) for partner in partners] == [["quote.pdf"]] * 2
    assert await owner.list_titles(shared_folder) == ["quote.pdf"] * 2


async def test_list_reports_collect_mode_and_partners_of_a_folder_above(owner, shared_folder):
    await owner.add_partner("Nora Lind", shared_folder)
    partners = await list_partners(owner, await owner.create_folder("Quotes", shared_folder))
    assert (partners["inheritsCollect"], partners["otherPartnerCount"]) == (True, 1)


async def test_partner_cannot_list_partners(owner, shared_folder):
    nora = await owner.add_partner("Nora Lind", shared_folder)
    assert (await nora.get(f"/folders/{shared_folder['id']}/partners")).status_code == 403


async def test_staff_without_a_role_cannot_count_the_company_through_the_root(liam):
    assert (await liam.get(f"/folders/{liam.root_id}/partners")).status_code == 403


async def test_inviting_again_resends_the_email(owner, shared_folder, runtime, run_jobs):
    await invite_partner(owner, shared_folder)
    await invite_partner(owner, shared_folder)
    await run_jobs()
    assert [email.recipient for email in runtime.mailer.emails] == ["nora@example.org"] * 2


async def test_removed_partner_loses_the_folder_and_their_upload_stays(owner, shared_folder):
    nora = await owner.add_partner("Nora Lind", shared_folder)
    await nora.upload_document("quote.txt", b"40 EUR", shared_folder)
    await owner.delete(f"/folders/{shared_folder['id']}/partners/{nora.id}")
    assert await nora.list_titles() == []
    assert await owner.list_titles(shared_folder) == ["quote.txt"]


async def test_editor_cannot_remove_a_partner(owner, liam, shared_folder):
    await owner.grant_role(liam, "edit", shared_folder)
    nora = await owner.add_partner("Nora Lind", shared_folder)
    response = await liam.delete(f"/folders/{shared_folder['id']}/partners/{nora.id}")
    assert response.status_code == 403


async def test_removing_a_pending_partner_withdraws_the_invite(owner, shared_folder):
    invite = await invite_partner(owner, shared_folder)
    await owner.delete(f"/folders/{shared_folder['id']}/partners/{invite['memberId']}")
    assert (await accept_invite(owner, invite)).status_code == 403


async def test_revoking_the_grant_of_a_pending_partner_withdraws_the_invite(owner, shared_folder):
    invite = await invite_partner(owner, shared_folder)
    [partner] = (await list_partners(owner, shared_folder))["items"]
    await owner.delete(f"/grants/{partner['grantId']}")
    assert (await accept_invite(owner, invite)).status_code == 403


async def test_invite_to_a_second_folder_survives_a_revocation_on_one(
    owner, liam, shared_folder, folder
):
    await owner.patch(f"/folders/{folder['id']}", isShared=True)
    await invite_partner(owner, folder)
    grant = await owner.grant_role(liam, "manage", shared_folder)
    invite = await invite_partner(liam, shared_folder)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await accept_invite(owner, invite)).status_code == 200


async def test_unsharing_withdraws_pending_invites(owner, shared_folder):
    invite = await invite_partner(owner, shared_folder)
    await owner.patch(f"/folders/{shared_folder['id']}", isShared=False)
    assert (await accept_invite(owner, invite)).status_code == 403


async def test_invite_to_a_second_folder_survives_unsharing_one(owner, shared_folder, folder):
    await owner.patch(f"/folders/{folder['id']}", isShared=True)
    await invite_partner(owner, folder)
    invite = await invite_partner(owner, shared_folder)
    await owner.patch(f"/folders/{shared_folder['id']}", isShared=False)
    assert (await accept_invite(owner, invite)).status_code == 200


async def test_sharing_again_revives_no_partner(owner, shared_folder):
    nora = await owner.add_partner("Nora Lind", shared_folder)
    await owner.patch(f"/folders/{shared_folder['id']}", isShared=False)
    await owner.patch(f"/folders/{shared_folder['id']}", isShared=True)
    assert await nora.list_titles() == []


async def test_list_pages_by_name(owner, shared_folder):
    for email in ("b@example.org", "a@example.org"):
        await invite_partner(owner, shared_folder, email)
    first_page = await list_partners(owner, shared_folder, limit=1)
    second_page = await list_partners(owner, shared_folder, cursor=first_page["nextCursor"])
    assert [item["displayName"] for item in first_page["items"] + second_page["items"]] == [
        "a",
        "b",
    ]


async def test_list_runs_five_statements(owner, shared_folder, record_statements):
    for email in ("a@example.org", "b@example.org"):
        await invite_partner(owner, shared_folder, email)
    with record_statements() as statements:
        await list_partners(owner, shared_folder)
    assert len(statements) == 5
