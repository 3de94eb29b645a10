import pytest

from sheaf.services.search import plan
from tests.support.activity import decide_approval, put_rule, request_approval


@pytest.fixture
async def folder(owner, liam):
    folder = await owner.create_folder("Contracts")
    await owner.grant_role(liam, "edit", folder)
    return folder


@pytest.fixture
def count_matches(liam, run_jobs):
    """Runs the jobs, and returns Liam's number of search_match events and of new matches."""

    async def get_counts():
        await run_jobs()
        items = (await liam.get_json("/activity"))["items"]
        event_count = sum(item["eventCount"] for item in items if item["type"] == "search_match")
        [saved_search] = (await liam.get_json("/saved-searches"))["items"]
        return event_count, saved_search["newMatchCount"]

    return get_counts


async def follow_search(member, query="termination notice", **filters):
    saved_search = await member.post_json("/saved-searches", query=query, filters=filters)
    await put_rule(
        member, targetType="search", targetId=saved_search["id"], triggers=["search_match"]
    )
    return saved_search


async def test_new_document_that_matches_is_reported(owner, liam, folder, count_matches):
    await follow_search(liam)
    await owner.create_document("Lease", "<p>Notice of terminating</p>", folder)
    assert await count_matches() == (1, 1)


async def test_version_that_starts_to_match_is_reported(owner, liam, folder, count_matches):
    document = await owner.create_document("Lease", "<p>notice</p>", folder)
    await follow_search(liam)
    await owner.save_version(document, "<p>termination notice</p>")
    assert await count_matches() == (1, 1)


async def test_document_that_already_matched_is_not_reported(owner, liam, folder, count_matches):
    document = await owner.create_document("Termination notice", folder=folder)
    await follow_search(liam)
    await owner.save_version(document, "<p>Edited</p>")
    assert await count_matches() == (0, 0)


async def test_further_version_is_not_reported_again(owner, liam, folder, count_matches):
    await follow_search(liam)
    document = await owner.create_document("Termination notice", folder=folder)
    await count_matches()
    await owner.save_version(document, "<p>Edited</p>")
    assert await count_matches() == (1, 1)


async def test_document_that_matches_again_is_reported_again(owner, liam, folder, count_matches):
    document = await owner.create_document("Lease", "<p>termination notice</p>", folder)
    await follow_search(liam)
    await owner.save_version(document, "<p>Edited</p>")
    await count_matches()
    await owner.save_version(document, "<p>termination notice</p>")
    assert await count_matches() == (1, 1)


@pytest.mark.parametrize(
    "query", ["termination penalty", '"termination notice"', "termination -lease", "termniation"]
)
async def test_inexact_match_is_not_reported(owner, liam, folder, count_matches, query):
    await follow_search(liam, query)
    await owner.create_document("Lease", "<p>notice of termination</p>", folder)
    assert await count_matches() == (0, 0)


async def test_search_of_only_filters_is_followed(owner, liam, folder, count_matches):
    await follow_search(liam, "", type=["pdf"])
    await owner.create_document(folder=folder)
    await owner.upload_document("scan.pdf", b"%PDF", folder)
    assert await count_matches() == (1, 1)


async def test_document_moved_into_the_searched_folder_is_reported(
    owner, liam, folder, count_matches
):
    document = await owner.create_document("Termination notice")
    await follow_search(liam, folderId=folder["id"])
    await owner.post_json(f"/documents/{document['id']}/move", destinationId=folder["id"])
    assert await count_matches() == (1, 1)


async def test_approval_of_own_document_is_reported(owner, liam, folder, count_matches):
    document = await liam.create_document(folder=folder)
    approval = await request_approval(liam, document, owner)
    await follow_search(liam, "", approvalStatus=["approved"])
    await decide_approval(owner, approval)
    assert await count_matches() == (1, 1)


async def test_hidden_document_is_not_reported(owner, liam, count_matches):
    await follow_search(liam)
    await owner.create_document("Termination notice")
    assert await count_matches() == (0, 0)


async def test_own_save_is_not_reported(liam, folder, count_matches):
    await follow_search(liam)
    await liam.create_document("Termination notice", folder=folder)
    assert await count_matches() == (0, 0)


async def test_comment_on_own_document_is_reported(owner, liam, folder, count_matches):
    await follow_search(liam)
    document = await liam.create_document(folder=folder)
    await owner.post_json(f"/documents/{document['id']}/comments", body="Termination notice?")
    assert await count_matches() == (1, 1)


async def test_unfollowed_search_only_counts_new_matches(owner, liam, folder, count_matches):
    await liam.post_json("/saved-searches", query="termination")
    await owner.create_document("Termination", folder=folder)
    assert await count_matches() == (0, 1)


async def test_new_match_is_not_counted_once_hidden(owner, liam, folder, count_matches):
    await follow_search(liam)
    document = await owner.create_document("Termination notice", folder=folder)
    await count_matches()
    await owner.post_json(f"/documents/{document['id']}/move", destinationId=owner.root_id)
    assert await count_matches() == (0, 0)


async def test_opening_the_search_clears_its_new_matches(owner, liam, folder, count_matches):
    saved_search = await follow_search(liam)
    await owner.create_document("Termination notice", folder=folder)
    await count_matches()
    await liam.post_json(f"/saved-searches/{saved_search['id']}/read")
    assert (await count_matches())[1] == 0


async def test_saved_search_names_its_folder_and_author(owner, liam, folder):
    saved_search = await follow_search(liam, folderId=folder["id"], authorId=owner.id)
    assert (saved_search["folderName"], saved_search["authorName"]) == ("Contracts", "Maya Chen")


async def test_filters_can_be_the_comma_list_of_the_search_route(liam):
    saved_search = await liam.post_json("/saved-searches", query="plan", filters="mine,followed")
    assert saved_search["filters"]["filters"] == ["mine", "followed"]


async def test_saving_twice_returns_the_first_search(liam):
    first = await liam.post_json("/saved-searches", query="plan")
    assert (await liam.post_json("/saved-searches", query="plan "))["id"] == first["id"]


async def test_empty_search_cannot_be_saved(liam):
    assert (await liam.post("/saved-searches", query=" : ")).status_code == 422


async def test_edited_search_reports_matches_of_its_new_query(owner, liam, folder, count_matches):
    saved_search = await follow_search(liam)
    await liam.put(f"/saved-searches/{saved_search['id']}", query="renewal")
    await owner.create_document("Renewal", folder=folder)
    assert await count_matches() == (1, 1)


async def test_deleting_a_search_deletes_its_follow_rule(liam):
    saved_search = await follow_search(liam)
    await liam.delete(f"/saved-searches/{saved_search['id']}")
    assert (await liam.get_json("/follow-rules"))["items"] == []


async def test_search_of_a_colleague_cannot_be_deleted(owner, liam):
    saved_search = await follow_search(liam)
    assert (await owner.delete(f"/saved-searches/{saved_search['id']}")).status_code == 403


async def test_folder_moved_into_the_searched_folder_is_reported(
    owner, liam, folder, count_matches
):
    archive = await owner.create_folder("Archive")
    await owner.create_document("Termination notice", folder=archive)
    await follow_search(liam, folderId=folder["id"])
    await count_matches()
    await owner.post_json(f"/folders/{archive['id']}/move", destinationId=folder["id"])
    assert await count_matches() == (1, 1)


async def test_earlier_match_of_a_prefix_past_its_limit_is_not_new(
    owner, liam, folder, run_jobs, monkeypatch
):
    monkeypatch.setattr(plan, "MAX_PREFIX_POSTINGS", 1)
    document = await owner.create_document("Notes", "<p>contract control</p>", folder)
    await liam.post_json("/saved-searches", query="con")
    await owner.save_version(document, "<p>contract control again</p>")
    await run_jobs()
    assert (await liam.get_json("/saved-searches"))["items"][0]["newMatchCount"] == 0


async def test_saved_search_for_folders_matches_no_document(owner, liam, folder, run_jobs):
    await liam.post_json("/saved-searches", query="budget", filters={"type": ["folder"]})
    await owner.create_document("Budget", folder=folder)
    await run_jobs()
    assert (await liam.get_json("/saved-searches"))["items"][0]["newMatchCount"] == 0
