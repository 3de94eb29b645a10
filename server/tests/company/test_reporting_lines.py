from tests.support.members import get_member


def patch_superior(actor, member, superior):
    return actor.patch(f"/members/{member.id}", superiorId=superior.id)


async def test_owner_changes_superior(owner, priya, mia):
    await patch_superior(owner, mia, priya)
    assert (await get_member(owner, mia))["superior"]["id"] == priya.id


async def test_superior_who_is_no_admin_cannot_move_report(liam, priya, mia):
    assert (await patch_superior(liam, mia, priya)).status_code == 403


async def test_member_cannot_report_to_themselves(owner, liam):
    assert (await patch_superior(owner, liam, liam)).json()["code"] == "reporting_cycle"


async def test_member_cannot_report_to_indirect_report(owner, liam, mia):
    noah = await owner.add_member("Noah Weber", superiorId=mia.id)
    assert (await patch_superior(owner, liam, noah)).json()["code"] == "reporting_cycle"


async def test_owner_reports_to_nobody(owner, liam):
    assert (await patch_superior(owner, owner, liam)).status_code == 403


async def test_partner_cannot_be_superior(owner, liam, partner):
    assert (await patch_superior(owner, liam, partner)).status_code == 422


async def test_partner_cannot_have_superior(owner, liam, partner):
    assert (await patch_superior(owner, partner, liam)).status_code == 422


async def test_admin_cannot_put_themselves_above_member(admin, priya):
    assert (await patch_superior(admin, priya, admin)).status_code == 403


async def test_admin_cannot_put_member_under_own_report(admin, priya, mia):
    assert (await patch_superior(admin, priya, mia)).status_code == 403


async def test_admin_can_move_member_within_own_reports(owner, admin, mia):
    noah = await owner.add_member("Noah Weber", superiorId=mia.id)
    assert (await patch_superior(admin, noah, admin)).status_code == 200


async def test_owner_can_put_themselves_above_member(owner, mia):
    assert (await patch_superior(owner, mia, owner)).status_code == 200
