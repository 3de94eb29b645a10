from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import update

from sheaf.models.companies import Member
from tests.support.activity import follow_item
from tests.support.search import update_document

pytestmark = pytest.mark.usefixtures("ranking_mode")


@pytest.fixture
async def contracts(runtime, owner, liam):
    """Liam edits a folder with three documents that all match "report"."""
    folder = await owner.create_folder("Contracts")
    await owner.grant_role(liam, "edit", folder)
    own = await liam.create_document("Own report", folder=folder)
    await update_document(runtime, own, approval_status="approved")
    subfolder = await owner.create_folder("Signed", folder)
    await follow_item(liam, subfolder)
    old = await owner.create_document("Old report", folder=subfolder)
    await update_document(runtime, old, updated_at=datetime(2020, 5, 1, 12, tzinfo=UTC))
    await owner.upload_document("report.pdf", b"%PDF", folder)
    return subfolder


@pytest.mark.parametrize("query", ["report", ""])
@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"filters": "mine"}, {"Own report"}),
        ({"filters": "shared_with_me"}, {"Old report", "report.pdf"}),
        ({"filters": "followed,shared_with_me"}, {"Old report"}),
        ({"type": "pdf,image"}, {"report.pdf"}),
        ({"type": "richtext", "filters": "shared_with_me"}, {"Old report"}),
        ({"updatedTo": "2020-05-01T21:00:00+09:00"}, {"Old report"}),
        ({"updatedFrom": "2020-05-01T21:00:01+09:00"}, {"Own report", "report.pdf"}),
        ({"approvalStatus": "approved,pending"}, {"Own report"}),
    ],
)
async def test_filter_selects_documents(liam, contracts, search_titles, query, params, expected):
    assert set(await search_titles(query, by=liam, **params)) == expected


async def test_empty_parameter_filters_nothing(owner, search_titles):
    await owner.create_document("Report")
    params = dict.fromkeys(["filters", "type", "updatedFrom", "updatedTo", "folderId"], "")
    assert await search_titles("report", **params) == ["Report"]


async def test_author_filter_selects_the_creator(liam, contracts, search_titles):
    assert await search_titles("report", authorId=liam.id) == ["Own report"]


async def test_folder_filter_covers_the_subtree(owner, search_titles):
    legal = await owner.create_folder("Legal")
    await owner.create_document("Inner report", folder=await owner.create_folder("Signed", legal))
    await owner.create_document("Outer report")
    assert await search_titles("report", folderId=legal["id"]) == ["Inner report"]


async def test_hidden_folder_filter_is_refused(owner, liam):
    folder = await owner.create_folder()
    assert (await liam.get("/search", folderId=folder["id"])).status_code == 403


async def test_type_folder_lists_folders_without_a_query(liam, contracts, search_titles):
    assert set(await search_titles(by=liam, type="folder")) == {"Contracts", "Signed"}


async def test_nothing_is_shared_with_the_owner(contracts, search_titles):
    assert await search_titles("report", filters="shared_with_me") == []


async def test_today_starts_at_midnight_in_the_member_time_zone(runtime, owner, search_titles):
    async with runtime.sessions.begin() as session:
        await session.execute(update(Member).values(time_zone="Asia/Tokyo"))
    for title, hour in (("Yesterday", 14), ("Today", 15)):
        updated_at = datetime(2020, 5, 1, hour, tzinfo=UTC)
        await update_document(runtime, await owner.create_document(title), updated_at=updated_at)
    with time_machine.travel(datetime(2020, 5, 1, 20, tzinfo=UTC)):
        assert await search_titles(updatedWithinDays=1) == ["Today"]


async def test_empty_result_names_the_filter_to_drop(liam, contracts, search):
    results = await search("old", by=liam, filters="shared_with_me", type="pdf")
    assert results["filtersToDrop"] == [{"name": "type", "count": 1, "isCountCapped": False}]
