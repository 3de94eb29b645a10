from datetime import timedelta

import pytest
import time_machine

from dev.api_user import ApiUser
from sheaf.clock import get_current_time
from sheaf.services.activity.email_delivery import send_due_emails
from tests.support.members import get_member, list_invited_emails

EMAIL = "noah@example.com"


@pytest.fixture
async def noah(runtime, client):
    return await ApiUser.sign_in(runtime, client, EMAIL)


def accept_invite(user, invite):
    return user.post(f"/invites/{invite['id']}/accept", displayName="Noah Weber")


async def test_invite_email_says_who_invited_whom(owner, runtime, run_jobs):
    await owner.post_json("/invites", email=EMAIL)
    await run_jobs()
    [email] = runtime.mailer.emails
    assert (email.recipient, email.subject) == (
        EMAIL,
        "Maya Chen invited you to Acme Trial on Sheaf",
    )


async def test_invite_email_escapes_company_name(owner, runtime, run_jobs):
    await owner.create_company("<b>Acme</b>", "Maya Chen")
    await owner.post_json("/invites", email=EMAIL)
    await run_jobs()
    assert "<b>Acme" not in runtime.mailer.emails[0].html


async def test_invitee_sees_pending_invite(owner, noah):
    invite = await owner.post_json("/invites", email=" Noah@Example.com")
    assert [item["id"] for item in (await noah.get_json("/me"))["invites"]] == [invite["id"]]


async def test_invite_is_bound_to_its_address(owner, outsider):
    invite = await owner.post_json("/invites", email=EMAIL)
    assert (await accept_invite(outsider, invite)).status_code == 403


async def test_invite_expires_after_14_days(owner, noah):
    invite = await owner.post_json("/invites", email=EMAIL)
    with time_machine.travel(get_current_time() + timedelta(days=14, minutes=1)):
        assert (await accept_invite(noah, invite)).status_code == 410


async def test_invite_is_refused_once_inviter_is_no_admin(owner, liam, noah):
    grant = await owner.grant_role(liam, "manage", {"id": owner.root_id})
    invite = await liam.post_json("/invites", email=EMAIL)
    await owner.delete(f"/grants/{grant['id']}")
    assert (await accept_invite(noah, invite)).status_code == 410


async def test_member_who_is_no_admin_cannot_invite_staff(liam):
    assert (await liam.post("/invites", email=EMAIL)).status_code == 403


async def test_active_member_cannot_be_invited_again(owner, liam):
    assert (await owner.post("/invites", email=liam.email)).status_code == 409


async def test_superior_defaults_to_inviter(owner, liam):
    members = (await owner.get_json("/members", q="Liam"))["items"]
    assert [member["superiorId"] for member in members] == [owner.id]


async def test_resending_mails_invite_again(owner, runtime, run_jobs):
    invite = await owner.post_json("/invites", email=EMAIL)
    await owner.post_json(f"/invites/{invite['id']}/resend")
    await run_jobs()
    assert [email.recipient for email in runtime.mailer.emails] == [EMAIL, EMAIL]


async def test_resending_renews_expired_invite(owner, noah):
    invite = await owner.post_json("/invites", email=EMAIL)
    with time_machine.travel(get_current_time() + timedelta(days=15)):
        await owner.post_json(f"/invites/{invite['id']}/resend")
        assert (await accept_invite(noah, invite)).status_code == 200


async def test_cancelled_invite_cannot_be_accepted(owner, noah):
    invite = await owner.post_json("/invites", email=EMAIL)
    await owner.delete(f"/invites/{invite['id']}")
    assert (await accept_invite(noah, invite)).status_code == 403


async def test_cancelling_invite_moves_its_reports_up(owner):
    invite = await owner.post_json("/invites", email=EMAIL)
    mia = await owner.add_member("Mia Torres", superiorId=invite["memberId"])
    await owner.delete(f"/invites/{invite['id']}")
    assert (await get_member(owner, mia))["superiorId"] == owner.id


async def test_member_who_is_no_admin_can_neither_resend_nor_cancel(owner, liam):
    path = f"/invites/{(await owner.post_json('/invites', email=EMAIL))['id']}"
    responses = [await liam.post(f"{path}/resend"), await liam.delete(path)]
    assert [response.status_code for response in responses] == [403, 403]


async def test_declined_invite_leaves_directory(owner, noah):
    invite = await owner.post_json("/invites", email=EMAIL)
    await noah.post_json(f"/invites/{invite['id']}/decline")
    assert await list_invited_emails(owner) == []


async def test_only_invitee_can_decline(owner, liam):
    invite = await owner.post_json("/invites", email=EMAIL)
    assert (await liam.post(f"/invites/{invite['id']}/decline")).status_code == 403


async def grant_folder_to_invitee(owner, invite):
    folder = await owner.create_folder("Contracts")
    await owner.post_json(
        "/grants",
        targetType="folder",
        targetId=folder["id"],
        memberId=invite["memberId"],
        role="view",
    )


async def test_role_granted_to_invitee_applies_once_they_accept(owner, noah):
    invite = await owner.post_json("/invites", email=EMAIL)
    await grant_folder_to_invitee(owner, invite)
    noah.use_membership((await accept_invite(noah, invite)).json())
    assert await noah.list_titles() == ["Contracts"]


async def test_invitee_with_a_role_cannot_read_before_accepting(owner, noah):
    await grant_folder_to_invitee(owner, await owner.post_json("/invites", email=EMAIL))
    noah.company_id = owner.company_id
    assert (await noah.get(f"/folders/{owner.root_id}")).status_code == 403


async def test_invitee_with_a_role_gets_no_activity_email(owner, runtime):
    await grant_folder_to_invitee(owner, await owner.post_json("/invites", email=EMAIL))
    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        await send_due_emails(runtime)
    assert runtime.mailer.emails == []
