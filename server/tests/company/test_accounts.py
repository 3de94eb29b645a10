from sqlalchemy import select

from dev.api_user import ApiUser, parse_response
from sheaf.models.accounts import User
from sheaf.models.companies import Member
from tests.support.members import get_member, list_directory, put_owner


async def test_display_name_changes_in_current_company_only(liam):
    await liam.post_json("/companies", name="Okafor Ltd", displayName="Liam")
    await liam.patch("/me/membership", displayName="Liam O.")
    memberships = (await liam.get_json("/me"))["memberships"]
    assert [membership["displayName"] for membership in memberships] == ["Liam O.", "Liam"]


async def test_blank_display_name_is_refused(liam):
    assert (await liam.patch("/me/membership", displayName=" ")).status_code == 422


async def test_each_membership_has_its_own_unread_count(owner, liam, contracts):
    await liam.post_json("/companies", name="Okafor Ltd", displayName="Liam")
    await owner.grant_role(liam, "view", contracts)
    memberships = (await liam.get_json("/me"))["memberships"]
    assert [membership["unreadCount"] for membership in memberships] == [1, 0]


async def test_ending_all_sessions_signs_out_every_device_of_that_user(
    runtime, client, owner, liam
):
    second_device = await ApiUser.sign_in(runtime, client, liam.email)
    parse_response(await liam.delete("/me/sessions"))
    status_codes = [(await user.get("/me")).status_code for user in (liam, second_device, owner)]
    assert status_codes == [401, 401, 200]


async def test_owner_cannot_delete_account(owner):
    assert (await owner.delete("/me")).json()["code"] == "owner_must_transfer"


async def test_refused_deletion_ends_no_other_membership(owner, liam):
    await liam.post_json("/companies", name="Okafor Ltd", displayName="Liam")
    await liam.delete("/me")
    assert (await get_member(owner, liam))["status"] == "active"


async def test_former_owner_can_delete_account(owner, liam):
    await put_owner(owner, liam)
    parse_response(await owner.delete("/me"))
    assert [entry["id"] for entry in await list_directory(liam)] == [liam.id]


async def test_deletion_ends_the_session(liam):
    parse_response(await liam.delete("/me"))
    assert (await liam.get("/me")).status_code == 401


async def test_deletion_erases_email_address(runtime, liam):
    parse_response(await liam.delete("/me"))
    async with runtime.sessions() as session:
        emails = await session.scalars(select(User.email).union(select(Member.email)))
    assert liam.email not in emails.all()


async def test_deletion_keeps_access_that_the_user_gave(admin, priya, contracts):
    await admin.grant_role(priya, "view", contracts)
    parse_response(await admin.delete("/me"))
    assert await priya.list_titles() == ["Contracts"]


async def test_signing_in_after_deletion_starts_without_memberships(runtime, client, liam):
    parse_response(await liam.delete("/me"))
    returned = await ApiUser.sign_in(runtime, client, liam.email)
    assert (await returned.get_json("/me"))["memberships"] == []
