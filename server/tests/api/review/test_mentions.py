async def list_member_names(viewer, document, **params):
    page = await viewer.get_json(f"/documents/{document['id']}/members", **params)
    return [member["displayName"] for member in page["items"]]


async def test_members_are_the_others_who_can_open_document(owner, liam, document):
    await owner.add_member("Noah Weber")
    assert await list_member_names(liam, document) == ["Maya Chen", "Priya Shah"]


async def test_members_are_filtered_by_name(liam, document):
    assert await list_member_names(liam, document, q="SHA") == ["Priya Shah"]


async def test_members_continue_after_cursor(liam, document, document_path):
    first_page = await liam.get_json(f"{document_path}/members", limit=1)
    assert await list_member_names(liam, document, cursor=first_page["nextCursor"]) == [
        "Priya Shah"
    ]


async def test_partner_sees_only_members_who_took_part(
    owner, priya, contracts, document, add_comment
):
    partner = await owner.add_partner("Nora Lind", contracts)
    await add_comment(priya)
    assert await list_member_names(partner, document) == ["Maya Chen", "Priya Shah"]


async def test_collect_upload_leaves_out_other_partners(owner):
    folder = await owner.create_folder("Uploads")
    nora = await owner.add_partner("Nora Lind", folder)
    await owner.add_partner("Jonas Berg", folder)
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    upload = await nora.upload_document("quote.txt", b"Quote", folder)
    assert await list_member_names(owner, upload) == ["Nora Lind"]


async def test_collect_mode_hides_name_on_earlier_comment_of_another_partner(owner):
    folder = await owner.create_folder("Uploads")
    nora = await owner.add_partner("Nora Lind", folder)
    jonas = await owner.add_partner("Jonas Berg", folder)
    path = f"/documents/{(await nora.create_document(folder=folder))['id']}/comments"
    await jonas.post_json(path, body="Looks fine")
    await owner.patch(f"/folders/{folder['id']}", collectMode=True)
    assert (await nora.get_json(path))["items"][0]["author"]["displayName"] == "Another partner"


async def test_member_list_statement_count_is_fixed(liam, document, record_statements):
    with record_statements() as statements:
        await list_member_names(liam, document)
    assert len(statements) == 3


async def test_comment_names_mentioned_members(liam, priya, add_comment):
    comment = await add_comment(liam, "@Priya Shah?", mentionedMemberIds=[priya.id, priya.id])
    assert comment["mentions"] == [{"id": priya.id, "displayName": "Priya Shah"}]


async def test_mention_of_member_without_access_is_refused(owner, liam, document_path):
    noah = await owner.add_member("Noah Weber")
    response = await liam.post(f"{document_path}/comments", body="Hi", mentionedMemberIds=[noah.id])
    assert response.json()["code"] == "mention_without_access"


async def test_partner_cannot_mention_member_hidden_from_them(
    owner, liam, contracts, document_path
):
    partner = await owner.add_partner("Nora Lind", contracts)
    response = await partner.post(
        f"{document_path}/comments", body="Hi", mentionedMemberIds=[liam.id]
    )
    assert response.json()["code"] == "mention_without_access"
