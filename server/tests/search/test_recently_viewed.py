async def view_document(member, document):
    await member.put(f"/documents/{document['id']}/read-mark", versionNumber=1)


async def list_recent_titles(member):
    return [item["title"] for item in (await member.get_json("/recently-viewed"))["items"]]


async def test_last_viewed_document_comes_first(owner):
    first = await owner.create_document("First")
    await owner.create_document("Second")
    await view_document(owner, first)
    assert await list_recent_titles(owner) == ["First", "Second"]


async def test_document_is_not_listed_after_its_grant_is_revoked(owner, liam):
    document = await owner.create_document()
    grant = await owner.grant_role(liam, "view", document)
    await view_document(liam, document)
    await owner.delete(f"/grants/{grant['id']}")
    assert await list_recent_titles(liam) == []
