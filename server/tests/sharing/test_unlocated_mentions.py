"""A comment of release 1.0.0 can mention a partner under a name that is stored nowhere else."""

import pytest

from tests.support.activity import follow_item

BODY = "About the indemnity: @Jonas Meier please check"
MASKED_BODY = "About the indemnity: @…"


@pytest.fixture
async def nora(owner, folder):
    return await owner.add_partner("Nora Lind", folder)


@pytest.fixture
async def jon(owner, folder):
    return await owner.add_partner("Jon Berg", folder)


@pytest.fixture
async def document(nora, folder):
    return await nora.create_document("Certificate", folder=folder)


@pytest.fixture
async def rule(nora, document):
    return await follow_item(nora, document, ["comment"])


@pytest.fixture
def add_comment(owner, folder, document, rule):
    """Stores a comment with the current names of `members`, as the migration did, in Collect."""

    async def post_comment(body, *members):
        comment = await owner.post_json(
            f"/documents/{document['id']}/comments",
            body=body,
            mentionedMemberIds=[member.id for member in members],
        )
        await owner.patch(f"/folders/{folder['id']}", collectMode=True)
        return comment

    return post_comment


async def get_comment_body(viewer, document):
    (comment,) = (await viewer.get_json(f"/documents/{document['id']}/comments"))["items"]
    return comment["body"]


async def list_hit_titles(viewer, query):
    return [hit["title"] for hit in (await viewer.get_json("/search", q=query))["items"]]


@pytest.mark.parametrize(
    "path",
    [
        "/documents/{document}/comments",
        "/follow-rules/{rule}/timeline",
        "/activity",
        "/notifications",
    ],
)
async def test_route_hides_the_text_from_the_first_mention(
    nora, jon, document, rule, add_comment, path
):
    await add_comment(BODY, jon)
    text = (await nora.get(path.format(document=document["id"], rule=rule["id"]))).text
    assert ("Meier" in text, MASKED_BODY in text) == (False, True)


async def test_current_name_that_starts_the_former_one_is_no_mention(
    owner, folder, nora, document, add_comment
):
    await add_comment(BODY, await owner.add_partner("Jon", folder))
    assert await get_comment_body(nora, document) == MASKED_BODY


async def test_edit_keeps_the_name_hidden(owner, nora, jon, document, add_comment):
    comment = await add_comment(BODY, jon)
    await owner.patch(f"/comments/{comment['id']}", body=f"{BODY} today")
    assert await get_comment_body(nora, document) == MASKED_BODY


async def test_staff_read_the_whole_comment(owner, jon, document, add_comment):
    await add_comment(BODY, jon)
    assert await get_comment_body(owner, document) == BODY


async def test_partner_reads_a_mention_of_their_own_former_name(nora, document, add_comment):
    await add_comment("@Nora Holm please check", nora)
    assert await get_comment_body(nora, document) == "@Nora Holm please check"


@pytest.mark.parametrize("query", ["meier", "meiet", '"jonas meier"', "indemnity"])
async def test_search_by_a_partner_reveals_no_name(nora, jon, add_comment, query):
    await add_comment(BODY, jon)
    results = await nora.get_json("/search", q=query)
    assert (results["items"], results["correctedQuery"]) == ([], None)


async def test_staff_find_the_text_after_the_mention(owner, jon, add_comment):
    await add_comment(BODY, jon)
    assert await list_hit_titles(owner, "check") == ["Certificate"]


async def test_partner_finds_the_document_outside_collect_mode(
    owner, folder, nora, jon, add_comment
):
    await add_comment(BODY, jon)
    await owner.patch(f"/folders/{folder['id']}", collectMode=False)
    assert await list_hit_titles(nora, "check") == ["Certificate"]


async def test_partner_finds_the_document_once_the_comment_is_deleted(
    owner, nora, jon, add_comment
):
    comment = await add_comment(BODY, jon)
    await owner.delete(f"/comments/{comment['id']}")
    assert await list_hit_titles(nora, "certificate") == ["Certificate"]


async def test_partner_finds_a_mention_of_their_own_former_name(nora, add_comment):
    await add_comment("@Nora Holm please check", nora)
    assert await list_hit_titles(nora, "check") == ["Certificate"]


async def test_partner_finds_a_comment_without_an_at_sign(nora, jon, add_comment):
    await add_comment("Please check", jon)
    assert await list_hit_titles(nora, "check") == ["Certificate"]


async def test_mention_that_an_edit_removed_hides_nothing(owner, nora, jon, document, add_comment):
    comment = await add_comment("@Jon Berg please write to legal@example.com", jon)
    await owner.patch(f"/comments/{comment['id']}", body="Please write to legal@example.com")
    assert await get_comment_body(nora, document) == "Please write to legal@example.com"


async def test_mention_is_located_before_a_script_without_spaces(nora, jon, document, add_comment):
    await add_comment("@Jon Berg请确认", jon)
    assert await get_comment_body(nora, document) == "@Another partner请确认"
