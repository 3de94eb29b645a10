import pytest

from sheaf.services.addresses import MAX_ACCESS_REQUESTS_PER_DAY


@pytest.fixture
async def folder(owner):
    return await owner.create_folder("Legal")


@pytest.fixture
async def document(owner, folder):
    return await owner.create_document("Merger plan", folder=folder)


async def request_access(user, slug):
    return await user.post(f"/addresses/{slug}/access-requests")


async def count_access_requests(user):
    items = (await user.get_json("/activity"))["items"]
    return sum(item["eventCount"] for item in items if item["type"] == "access_requested")


async def test_address_is_the_same_after_a_save_and_a_rename(owner, document):
    await owner.save_version(document, "<p>Edit</p>")
    await owner.patch(f"/documents/{document['id']}", title="Renamed")

    target = await owner.get_json(f"/addresses/{document['slug']}")

    assert target == {"documentId": document["id"], "companyId": owner.company_id}


async def test_address_resolves_into_another_of_the_users_companies(owner, document):
    first_company_id = owner.company_id
    await owner.create_company("Second Company", "Maya Chen")

    target = await owner.get_json(f"/addresses/{document['slug']}")

    assert target["companyId"] == first_company_id


async def test_content_equals_the_document(owner, document):
    content = await owner.get_json(f"/addresses/{document['slug']}/content")

    assert content["document"] == await owner.get_json(f"/documents/{document['id']}")


async def test_content_of_another_of_the_users_companies_is_refused(owner, document):
    await owner.create_company("Second Company", "Maya Chen")

    assert (await owner.get(f"/addresses/{document['slug']}/content")).status_code == 403


async def test_content_in_any_company_is_read_with_that_companys_membership(liam, owner, document):
    await owner.grant_role(liam, "view", document)
    await liam.create_company("Second Company", "Liam Okafor")

    content = await liam.get_json(f"/addresses/{document['slug']}/content", anyCompany=True)

    assert (content["companyId"], content["document"]["role"]) == (owner.company_id, "view")


async def test_content_in_any_company_is_refused_to_an_outsider(outsider, document):
    response = await outsider.get(f"/addresses/{document['slug']}/content", anyCompany=True)

    assert response.status_code == 403


@pytest.mark.parametrize("suffix", ["", "/content", "/content?anyCompany=true"])
async def test_hidden_and_unknown_addresses_get_the_same_answer(liam, document, suffix):
    hidden = await liam.get(f"/addresses/{document['slug']}{suffix}")
    unknown = await liam.get(f"/addresses/unknownslug2{suffix}")

    assert (hidden.status_code, hidden.json()) == (403, unknown.json())


async def test_request_reaches_only_the_nearest_manager(owner, liam, priya, folder, document):
    await owner.grant_role(priya, "manage", folder)

    await request_access(liam, document["slug"])

    assert (await count_access_requests(priya), await count_access_requests(owner)) == (1, 0)


async def test_repeated_request_notifies_once(owner, liam, document):
    await request_access(liam, document["slug"])
    await request_access(liam, document["slug"])

    assert await count_access_requests(owner) == 1


async def test_request_for_an_unknown_address_looks_successful(liam):
    assert (await request_access(liam, "unknownslug2")).status_code == 204


async def test_partner_and_outsider_requests_notify_nobody(owner, outsider, document):
    partner = await owner.add_partner("Noor Aziz", await owner.create_folder("Shared"))

    await request_access(partner, document["slug"])
    await request_access(outsider, document["slug"])

    assert await count_access_requests(owner) == 0


async def test_requests_are_limited_per_day(liam):
    for _ in range(MAX_ACCESS_REQUESTS_PER_DAY):
        await request_access(liam, "unknownslug2")

    assert (await request_access(liam, "unknownslug2")).status_code == 429


async def list_requester_ids(member, document):
    grant_list = await member.get_json("/grants", targetType="document", targetId=document["id"])
    return [requester["id"] for requester in grant_list["requesters"]]


@pytest.mark.parametrize(("role", "is_listed"), [("manage", True), ("edit", False)])
async def test_only_managers_see_who_asked_for_access(
    owner, liam, priya, document, role, is_listed
):
    await owner.grant_role(priya, role, document)
    await request_access(liam, document["slug"])

    assert await list_requester_ids(priya, document) == ([liam.id] if is_listed else [])


async def test_grant_on_the_folder_answers_a_request(owner, liam, folder, document):
    await request_access(liam, document["slug"])
    await owner.grant_role(liam, "view", folder)

    assert await list_requester_ids(owner, document) == []


async def test_revoking_the_grant_does_not_revive_the_request(owner, liam, document):
    await request_access(liam, document["slug"])
    grant = await owner.grant_role(liam, "view", document)
    await owner.delete(f"/grants/{grant['id']}")

    assert await list_requester_ids(owner, document) == []


async def test_revoking_a_folder_grant_does_not_revive_the_request(owner, liam, folder, document):
    await request_access(liam, document["slug"])
    grant = await owner.grant_role(liam, "view", folder)
    await owner.delete(f"/grants/{grant['id']}")

    assert await list_requester_ids(owner, document) == []
