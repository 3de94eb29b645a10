import pytest


@pytest.fixture
async def contract(owner):
    return await owner.create_document("Contract")


@pytest.fixture
async def annex(owner):
    return await owner.create_document("Annex")


async def post_link(user, document, other):
    return await user.post(f"/documents/{document['id']}/links", documentId=other["id"])


async def list_links(user, document):
    page = await user.get_json(f"/documents/{document['id']}/links")
    return [(item["title"], item["isOutgoing"]) for item in page["items"]]


async def test_link_shows_on_both_documents(owner, contract, annex):
    await post_link(owner, contract, annex)

    assert await list_links(owner, contract) == [("Annex", True)]
    assert await list_links(owner, annex) == [("Contract", False)]


async def test_linking_back_adds_no_second_link(owner, contract, annex):
    await post_link(owner, contract, annex)

    await post_link(owner, annex, contract)

    assert await list_links(owner, annex) == [("Contract", False)]


async def test_link_is_removed_from_either_end(owner, contract, annex):
    await post_link(owner, contract, annex)

    await owner.delete(f"/documents/{annex['id']}/links/{contract['id']}")

    assert await list_links(owner, contract) == []


async def test_hidden_document_is_not_listed(owner, liam, contract, annex):
    await post_link(owner, contract, annex)
    await owner.grant_role(liam, "view", contract)

    assert await list_links(liam, contract) == []


async def test_trashed_document_is_not_listed(owner, contract, annex):
    await post_link(owner, contract, annex)

    await owner.delete(f"/documents/{annex['id']}")

    assert await list_links(owner, contract) == []


async def test_hidden_document_cannot_be_linked(owner, liam, contract, annex):
    await owner.grant_role(liam, "edit", contract)

    assert (await post_link(liam, contract, annex)).status_code == 403


async def test_viewer_cannot_link(owner, liam, contract, annex):
    await owner.grant_role(liam, "view", contract)
    await owner.grant_role(liam, "view", annex)

    assert (await post_link(liam, contract, annex)).status_code == 403


async def test_document_cannot_link_to_itself(owner, contract):
    assert (await post_link(owner, contract, contract)).status_code == 422


async def test_paging_returns_each_link_once(owner, contract, annex):
    await post_link(owner, contract, annex)
    await post_link(owner, contract, await owner.create_document("Budget"))
    path = f"/documents/{contract['id']}/links"

    first = await owner.get_json(path, limit=1)
    second = await owner.get_json(path, limit=1, cursor=first["nextCursor"])

    assert [item["title"] for item in first["items"] + second["items"]] == ["Annex", "Budget"]
    assert second["nextCursor"] is None


async def test_list_runs_four_statements(owner, contract, annex, record_statements):
    await post_link(owner, contract, annex)

    with record_statements() as statements:
        await list_links(owner, contract)

    assert len(statements) == 4
