import pytest

from dev.share_recipient import create_share


@pytest.fixture
async def contracts(owner):
    return await owner.create_folder("Contracts")


async def post_grant(granter, member, role, folder):
    return await granter.post(
        "/grants", targetType="folder", targetId=folder["id"], memberId=member.id, role=role
    )


async def get_role(member, folder):
    return (await member.get(f"/folders/{folder['id']}")).json().get("role")


async def test_grant_shows_folder_to_grantee(owner, liam, contracts):
    await owner.grant_role(liam, "edit", contracts)
    assert await liam.list_titles() == ["Contracts"]


async def test_grantable_roles_stop_at_own_role(owner, liam, contracts):
    await owner.grant_role(liam, "edit", contracts)
    folder = await liam.get_json(f"/folders/{contracts['id']}")
    assert folder["grantableRoles"] == ["edit", "view"]


async def test_role_above_own_is_refused(owner, liam, priya, contracts):
    await owner.grant_role(liam, "edit", contracts)
    assert (await post_grant(liam, priya, "manage", contracts)).status_code == 403


async def test_grant_to_owner_is_refused(owner, liam, contracts):
    await owner.grant_role(liam, "manage", contracts)
    assert (await post_grant(liam, owner, "view", contracts)).status_code == 409


async def test_effective_role_is_highest_on_item_or_ancestor(owner, liam, contracts):
    signed = await owner.create_folder("Signed", contracts)
    await owner.grant_role(liam, "view", signed)
    await owner.grant_role(liam, "edit", contracts)
    assert await get_role(liam, signed) == "edit"


async def test_revoking_grant_removes_grants_delegated_beneath_it(owner, liam, priya, contracts):
    signed = await owner.create_folder("Signed", contracts)
    grant = await owner.grant_role(liam, "edit", contracts)
    await liam.grant_role(priya, "view", signed)
    await owner.delete(f"/grants/{grant['id']}")
    assert await get_role(priya, signed) is None


async def test_lowering_role_caps_delegated_grants(owner, liam, priya, contracts):
    grant = await owner.grant_role(liam, "manage", contracts)
    await liam.grant_role(priya, "edit", contracts)
    await owner.patch(f"/grants/{grant['id']}", role="view")
    assert await get_role(priya, contracts) == "view"


async def test_impact_names_members_down_the_chain(owner, liam, priya, contracts):
    grant = await owner.grant_role(liam, "edit", contracts)
    await liam.grant_role(priya, "view", contracts)
    impact = await owner.get_json(f"/grants/{grant['id']}/impact")
    assert [person["displayName"] for person in impact["affectedMembers"]] == ["Priya Shah"]


@pytest.fixture
async def manager_grant(owner, liam, contracts):
    return await owner.grant_role(liam, "manage", contracts)


@pytest.fixture
async def manager_share(liam, contracts, manager_grant):
    return await create_share(liam, await liam.create_document(folder=contracts))


@pytest.mark.parametrize(
    ("query", "expected_count"), [("", 1), ("?role=view", 1), ("?role=edit", 0)]
)
async def test_impact_counts_shares_whose_creator_loses_edit(
    owner, manager_grant, manager_share, query, expected_count
):
    impact = await owner.get_json(f"/grants/{manager_grant['id']}/impact{query}")
    assert impact["revokedShareCount"] == expected_count


async def test_impact_omits_share_that_another_grant_supports(
    owner, liam, manager_grant, manager_share
):
    await owner.grant_role(liam, "edit", {"id": owner.root_id})
    impact = await owner.get_json(f"/grants/{manager_grant['id']}/impact")
    assert impact["revokedShareCount"] == 0


async def test_reading_the_impact_revokes_no_share(owner, liam, manager_grant, manager_share):
    await owner.get_json(f"/grants/{manager_grant['id']}/impact")
    assert (await liam.get_json(f"/shares/{manager_share['id']}"))["status"] == "active"


async def test_grant_that_own_access_derives_from_cannot_be_revoked(owner, liam, priya, contracts):
    grant = await owner.grant_role(liam, "manage", contracts)
    await liam.grant_role(priya, "manage", contracts)
    assert (await priya.delete(f"/grants/{grant['id']}")).status_code == 403


async def test_editor_cannot_revoke_grant_of_another_granter(owner, liam, priya, contracts):
    await owner.grant_role(liam, "edit", contracts)
    grant = await owner.grant_role(priya, "view", contracts)
    assert (await liam.delete(f"/grants/{grant['id']}")).status_code == 403


async def test_manager_who_changes_grant_becomes_its_granter(owner, liam, priya, contracts):
    liam_grant = await owner.grant_role(liam, "edit", contracts)
    priya_grant = await liam.grant_role(priya, "view", contracts)
    await owner.patch(f"/grants/{priya_grant['id']}", role="edit")
    await owner.delete(f"/grants/{liam_grant['id']}")
    assert await get_role(priya, contracts) == "edit"


async def test_list_tells_direct_from_inherited_grants(owner, liam, priya, contracts):
    signed = await owner.create_folder("Signed", contracts)
    await owner.grant_role(liam, "edit", contracts)
    await liam.grant_role(priya, "view", signed)
    grants = await owner.get_json("/grants", targetType="folder", targetId=signed["id"])
    assert [(item["member"]["displayName"], item["isInherited"]) for item in grants["items"]] == [
        ("Maya Chen", True),
        ("Liam Okafor", True),
        ("Priya Shah", False),
    ]


async def test_list_does_not_name_hidden_ancestor(owner, liam, priya, contracts):
    signed = await owner.create_folder("Signed", contracts)
    await owner.grant_role(liam, "edit", contracts)
    await owner.grant_role(priya, "view", signed)
    response = await priya.get("/grants", targetType="folder", targetId=signed["id"])
    assert response.status_code == 200
    assert "Contracts" not in response.text


async def test_partner_grant_on_unshared_folder_is_refused(owner, contracts):
    partner = await owner.add_partner("Nora Berg", await owner.create_folder("Shared"))
    assert (await post_grant(owner, partner, "view", contracts)).status_code == 422


async def test_partner_cannot_grant(owner, liam, contracts):
    partner = await owner.add_partner("Nora Berg", contracts)
    assert (await post_grant(partner, liam, "view", contracts)).status_code == 403


async def test_invited_member_can_be_granted_role(owner, contracts):
    invite = await owner.post_json("/invites", email="noah@example.com")
    response = await owner.post(
        "/grants",
        targetType="folder",
        targetId=contracts["id"],
        memberId=invite["memberId"],
        role="view",
    )
    assert response.status_code == 201


async def test_grant_to_member_with_equal_role_is_refused(owner, liam, priya, contracts):
    signed = await owner.create_folder("Signed", contracts)
    await owner.grant_role(liam, "edit", contracts)
    await owner.grant_role(priya, "edit", contracts)
    assert (await post_grant(liam, priya, "view", signed)).json()["code"] == "grantee_not_below"


async def test_member_can_grant_to_their_superior(owner, liam, mia, contracts):
    await owner.grant_role(mia, "edit", contracts)
    await mia.grant_role(liam, "view", contracts)
    assert await get_role(liam, contracts) == "view"


async def test_second_grant_on_an_item_replaces_the_first(owner, liam, contracts):
    first = await owner.grant_role(liam, "edit", contracts)
    second = await owner.grant_role(liam, "view", contracts)
    assert (second["id"], await get_role(liam, contracts)) == (first["id"], "view")
