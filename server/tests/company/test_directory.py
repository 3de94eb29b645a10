from dev.api_user import parse_response
from tests.support.members import get_member, list_directory, remove_member


async def list_visible_names(viewer):
    return [member["displayName"] for member in (await viewer.get_json("/members"))["items"]]


async def test_admin_renames_company(admin, priya):
    await admin.patch("/company", name="Acme Logistics")
    assert (await priya.get_json("/me"))["memberships"][0]["companyName"] == "Acme Logistics"


async def test_member_who_is_no_admin_cannot_rename_company(liam):
    assert (await liam.patch("/company", name="Mine")).status_code == 403


async def test_directory_marks_owner_and_admins(admin, priya):
    marks = [(entry["isOwner"], entry["isAdmin"]) for entry in await list_directory(priya)]
    assert marks == [(False, True), (True, True), (False, False)]


async def test_directory_omits_removed_member(owner, liam):
    await remove_member(owner, liam)
    assert [entry["id"] for entry in await list_directory(owner)] == [owner.id]


async def test_directory_gives_invite_to_admins_only(owner, liam):
    await owner.post_json("/invites", email="noah@example.com")
    invites = [(await list_directory(viewer))[-1]["invite"] for viewer in (owner, liam)]
    assert (invites[0]["inviterName"], invites[1]) == ("Maya Chen", None)


async def test_directory_statement_count_is_constant(owner, mia, partner, record_statements):
    with record_statements() as statements:
        await list_directory(owner)
    assert len(statements) == 3


async def test_partner_opens_neither_directory_nor_member(owner, partner):
    paths = ["/company/directory", f"/members/{owner.id}"]
    assert [(await partner.get(path)).status_code for path in paths] == [403, 403]


async def test_peer_has_no_action_on_member(liam, priya):
    assert (await get_member(priya, liam))["allowedActions"] == []


async def test_superior_reads_and_follows_report(liam, mia):
    assert (await get_member(liam, mia))["allowedActions"] == ["read_record", "follow"]


async def test_admin_has_no_action_on_owner(owner, admin):
    assert (await get_member(admin, owner))["allowedActions"] == []


async def test_revoking_admin_grant_ends_admin_role(owner, admin):
    grant_id = (await get_member(owner, admin))["adminGrantId"]
    parse_response(await owner.delete(f"/grants/{grant_id}"))
    assert (await get_member(owner, admin))["isAdmin"] is False


async def test_member_and_reports_are_ineligible_superiors(owner, liam, priya, mia):
    assert (await get_member(owner, liam))["ineligibleSuperiorIds"] == [liam.id, mia.id]


async def test_partners_folder_is_named_only_to_those_who_can_open_it(owner, liam, partner):
    folders = [(await get_member(viewer, partner))["sharedFolders"] for viewer in (owner, liam)]
    assert [len(visible_folders) for visible_folders in folders] == [1, 0]


async def test_collect_mode_hides_partner_who_took_part_earlier(owner, contracts, partner):
    rival = await owner.add_partner("Jonas Berg", contracts)
    document = await partner.create_document(folder=contracts)
    await rival.post_json(f"/documents/{document['id']}/comments", body="We are cheaper")
    assert "Jonas Berg" in await list_visible_names(partner)
    parse_response(await owner.patch(f"/folders/{contracts['id']}", collectMode=True))
    assert await list_visible_names(partner) == ["Maya Chen", "Nora Lind"]


async def test_collect_mode_shows_staff_who_took_part(owner, admin, contracts, partner):
    parse_response(await owner.patch(f"/folders/{contracts['id']}", collectMode=True))
    document = await partner.upload_document("quote.txt", b"Our quote", contracts)
    await admin.post_json(f"/documents/{document['id']}/comments", body="Thank you")
    assert "Liam Okafor" in await list_visible_names(partner)
