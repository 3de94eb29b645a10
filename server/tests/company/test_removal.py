import pytest

from dev.api_user import ApiUser
from dev.share_recipient import create_share
from tests.support.members import get_member, list_invited_emails, remove_member
from tests.support.work import create_template, start_run


@pytest.fixture
async def delegation(owner, liam, priya, contracts):
    """Liam manages Contracts, and gave Priya the edit role there."""
    await owner.grant_role(liam, "manage", contracts)
    await liam.grant_role(priya, "edit", contracts)


@pytest.fixture
async def share(liam, contracts, delegation):
    return await create_share(liam, await liam.create_document(folder=contracts))


async def test_removed_members_next_request_is_refused(owner, liam):
    await remove_member(owner, liam)
    response = await liam.get("/activity")
    assert (response.status_code, response.json()["code"]) == (403, "membership_removed")


async def test_removal_keeps_membership_in_another_company(owner, liam):
    await liam.post_json("/companies", name="Okafor Ltd", displayName="Liam")
    await remove_member(owner, liam)
    memberships = (await liam.get_json("/me"))["memberships"]
    assert [membership["companyName"] for membership in memberships] == ["Okafor Ltd"]


async def test_member_who_is_no_admin_cannot_remove(liam, mia):
    assert (await liam.delete(f"/members/{mia.id}")).status_code == 403


async def test_owner_cannot_be_removed(owner, admin):
    assert (await admin.delete(f"/members/{owner.id}")).status_code == 403


async def test_admin_cannot_remove_themselves(admin):
    assert (await admin.delete(f"/members/{admin.id}")).status_code == 403


async def test_admin_cannot_remove_member_who_made_them_admin(admin, priya):
    await admin.grant_role(priya, "manage", {"id": admin.root_id})
    assert (await priya.delete(f"/members/{admin.id}")).status_code == 403


async def test_admin_can_remove_another_admin(owner, admin, priya):
    await owner.grant_role(priya, "manage", {"id": owner.root_id})
    assert (await priya.delete(f"/members/{admin.id}")).status_code == 204


async def test_reports_move_to_removed_members_superior(owner, liam, mia):
    await remove_member(owner, liam)
    assert (await get_member(owner, mia))["superiorId"] == owner.id


async def test_comment_of_removed_member_stays(owner, liam, contracts, delegation):
    path = f"/documents/{(await liam.create_document(folder=contracts))['id']}/comments"
    await liam.post_json(path, body="Signed today")
    await remove_member(owner, liam)
    [comment] = (await owner.get_json(path))["items"]
    assert comment["author"]["displayName"] == "Liam Okafor"


async def test_version_of_removed_member_stays(owner, liam, contracts, delegation):
    document = await liam.create_document(folder=contracts)
    await remove_member(owner, liam)
    version = await owner.get_json(f"/documents/{document['id']}/versions/1")
    assert version["author"]["displayName"] == "Liam Okafor"


async def test_grants_pass_to_owner(owner, liam, priya, contracts, delegation):
    await remove_member(owner, liam)
    grants = await owner.get_json("/grants", targetType="folder", targetId=contracts["id"])
    [grant] = [grant for grant in grants["items"] if not grant["isInherited"]]
    assert (grant["member"]["id"], grant["grantedBy"]["id"]) == (priya.id, owner.id)


async def test_ending_access_drops_grants_down_the_chain(
    owner, liam, priya, mia, contracts, delegation
):
    await priya.grant_role(mia, "view", contracts)
    await remove_member(owner, liam, endAccess=True)
    assert [await priya.list_titles(), await mia.list_titles()] == [[], []]


async def test_ending_access_keeps_grants_made_by_others(owner, liam, priya, delegation):
    await owner.grant_role(priya, "view", await owner.create_folder("Policies"))
    await remove_member(owner, liam, endAccess=True)
    assert await priya.list_titles() == ["Policies"]


@pytest.mark.parametrize(("end_access", "expected_status"), [(False, "active"), (True, "revoked")])
async def test_share_survives_unless_access_is_ended(
    owner, liam, share, end_access, expected_status
):
    await remove_member(owner, liam, endAccess=end_access)
    assert (await owner.get_json(f"/shares/{share['id']}"))["status"] == expected_status


async def test_invite_of_removed_admin_can_still_be_accepted(runtime, client, owner, admin):
    invite = await admin.post_json("/invites", email="noah@example.com")
    await remove_member(owner, admin)
    noah = await ApiUser.sign_in(runtime, client, "noah@example.com")
    response = await noah.post(f"/invites/{invite['id']}/accept", displayName="Noah Weber")
    assert response.status_code == 200


async def test_ending_access_cancels_staff_and_partner_invites(owner, admin, contracts):
    await admin.patch(f"/folders/{contracts['id']}", isShared=True)
    await admin.post_json("/invites", email="noah@example.com")
    for email in ("nora@example.org", "jonas@example.org"):
        await admin.post_json("/invites", email=email, folderId=contracts["id"], role="view")
    await owner.post_json("/invites", email="tom@example.com")
    await remove_member(owner, admin, endAccess=True)
    assert await list_invited_emails(owner) == ["tom@example.com"]


async def test_inviting_again_revives_no_access(owner, liam, delegation):
    await remove_member(owner, liam)
    returned = await owner.add_member("Liam Okafor")
    assert (returned.id == liam.id, await returned.list_titles()) == (False, [])


async def test_impact_counts_what_the_member_made(owner, liam, priya, share):
    await start_run(liam, await create_template(owner))
    assert await owner.get_json(f"/members/{liam.id}/removal-impact") == {
        "grantCount": 1,
        "shareCount": 1,
        "inviteCount": 0,
        "openRunCount": 1,
        "affectedMembers": [{"id": priya.id, "displayName": "Priya Shah"}],
    }


async def test_removed_author_is_listed_only_for_readers_of_their_documents(
    owner, liam, priya, mia, share
):
    async def list_author_ids(viewer):
        return [
            item["id"] for item in (await viewer.get_json("/members", scope="authors"))["items"]
        ]

    await remove_member(owner, liam)
    assert liam.id in await list_author_ids(priya)
    assert liam.id not in await list_author_ids(mia)
