from uuid import uuid4

import pytest

from tests.support.work import STEPS, create_template


@pytest.fixture
async def manager(owner, liam):
    await owner.grant_role(liam, "manage", await owner.create_folder("Operations"))
    return liam


async def list_names(member):
    return [template["name"] for template in (await member.get_json("/templates"))["items"]]


async def test_steps_are_numbered_from_one_in_given_order(owner):
    template = await create_template(owner)
    assert [(step["order"], step["title"]) for step in template["steps"]] == [
        (1, "Check the register"),
        (2, "Collect bank details"),
    ]


async def test_manager_of_any_folder_creates_template(manager, priya):
    await create_template(manager)
    assert await list_names(priya) == ["Supplier onboarding"]


async def test_editor_of_folder_cannot_create_template(owner, liam):
    await owner.grant_role(liam, "edit", await owner.create_folder())
    assert (await liam.post("/templates", name="Audit", steps=STEPS)).status_code == 403


async def test_manager_of_only_a_document_cannot_create_template(owner, liam):
    await owner.grant_role(liam, "manage", await owner.create_document())
    assert (await liam.get_json("/templates"))["canCreate"] is False


async def test_partner_cannot_list_templates(owner):
    partner = await owner.add_partner("Nora Berg", await owner.create_folder())
    assert (await partner.get("/templates")).status_code == 403


async def test_other_company_sees_no_template(owner, outsider):
    await create_template(owner)
    assert await list_names(outsider) == []


async def test_admin_edits_template_of_another_author(owner, manager):
    template = await create_template(manager)
    await owner.patch(f"/templates/{template['id']}", name="Vendor onboarding")
    assert await list_names(manager) == ["Vendor onboarding"]


async def test_author_replaces_steps(manager):
    path = f"/templates/{(await create_template(manager))['id']}"
    await manager.patch(path, steps=[{"title": "Call them"}])
    assert [step["title"] for step in (await manager.get_json(path))["steps"]] == ["Call them"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_manager_cannot_change_template_of_another_author(owner, manager, method):
    template = await create_template(owner)
    response = await manager.request(method, f"/templates/{template['id']}", json={"name": "Mine"})
    assert response.status_code == 403


async def test_staff_without_manage_can_only_start_template(owner, priya):
    template = await create_template(owner)
    assert (await priya.get_json(f"/templates/{template['id']}"))["allowedActions"] == ["start"]


async def test_inactive_template_is_listed_only_for_its_editors(manager, priya):
    template = await create_template(manager)
    await manager.patch(f"/templates/{template['id']}", active=False)
    assert (await list_names(manager), await list_names(priya)) == (["Supplier onboarding"], [])


@pytest.mark.parametrize(("change", "status_code"), [("PATCH", 409), ("DELETE", 403)])
async def test_inactive_or_deleted_template_cannot_be_started(owner, change, status_code):
    template = await create_template(owner)
    await owner.request(change, f"/templates/{template['id']}", json={"active": False})
    assert (await owner.post("/runs", templateId=template["id"])).status_code == status_code


async def test_deleted_template_is_not_listed(owner):
    await owner.delete(f"/templates/{(await create_template(owner))['id']}")
    assert await list_names(owner) == []


async def test_restore_undoes_deletion(owner):
    path = f"/templates/{(await create_template(owner))['id']}"
    await owner.delete(path)
    await owner.post_json(f"{path}/restore")
    assert await list_names(owner) == ["Supplier onboarding"]


async def test_resent_create_stores_one_template(owner):
    body = {"id": str(uuid4()), "name": "Audit", "steps": STEPS}
    await owner.post_json("/templates", **body)
    await owner.post_json("/templates", **body)
    assert await list_names(owner) == ["Audit"]


@pytest.mark.parametrize(("step_count", "status_code"), [(0, 422), (100, 201), (101, 422)])
async def test_template_has_1_to_100_steps(owner, step_count, status_code):
    response = await owner.post("/templates", name="Audit", steps=[STEPS[0]] * step_count)
    assert response.status_code == status_code


@pytest.mark.parametrize("title", ["  ", "a\x00b", "x" * 121])
async def test_invalid_step_title_is_refused(owner, title):
    response = await owner.post("/templates", name="Audit", steps=[{"title": title}])
    assert response.status_code == 422


async def test_pages_list_active_templates_by_name_then_inactive_ones(owner):
    for name in ["close", "Audit", "Billing"]:
        template = await create_template(owner, name)
    await owner.patch(f"/templates/{template['id']}", active=False)
    first = await owner.get_json("/templates", limit=1)
    rest = await owner.get_json("/templates", cursor=first["nextCursor"])
    assert [item["name"] for item in first["items"] + rest["items"]] == [
        "Audit",
        "close",
        "Billing",
    ]


async def test_only_superior_is_offered_team_view(owner, liam):
    pages = [await member.get_json("/templates") for member in (owner, liam)]
    assert [page["hasTeam"] for page in pages] == [True, False]


async def test_template_list_statement_count(owner, manager, record_statements):
    for author in [owner, manager, owner]:
        await create_template(author)
    with record_statements() as statements:
        await owner.get_json("/templates")
    assert len(statements) == 5
