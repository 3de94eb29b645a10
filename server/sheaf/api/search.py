from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Session
from sheaf.limits import MAX_PAGE_SIZE
from sheaf.schemas.common import Page
from sheaf.schemas.search import (
    RecentDocument,
    SavedSearchRequest,
    SavedSearchResponse,
    SearchRequest,
    SearchResults,
)
from sheaf.services.search import recently_viewed, results, saved_searches

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_items(
    request: Annotated[SearchRequest, Query()], session: Session, member: CurrentMember
) -> SearchResults:
    return await results.search_items(session, member, request)


@router.get("/recently-viewed")
async def list_recently_viewed(
    session: Session,
    member: CurrentMember,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 10,
) -> Page[RecentDocument]:
    return Page(items=await recently_viewed.list_recently_viewed(session, member, limit))


@router.get("/saved-searches")
async def list_saved_searches(session: Session, member: CurrentMember) -> Page[SavedSearchResponse]:
    return Page(items=await saved_searches.list_saved_searches(session, member))


@router.post("/saved-searches", status_code=201)
async def create_saved_search(
    body: SavedSearchRequest, session: Session, member: CurrentMember
) -> SavedSearchResponse:
    return await saved_searches.create_saved_search(session, member, body)


@router.get("/saved-searches/{search_id}")
async def get_saved_search(
    search_id: UUID, session: Session, member: CurrentMember
) -> SavedSearchResponse:
    return await saved_searches.get_saved_search(session, member, search_id)


@router.put("/saved-searches/{search_id}")
async def replace_saved_search(
    search_id: UUID, body: SavedSearchRequest, session: Session, member: CurrentMember
) -> SavedSearchResponse:
    return await saved_searches.replace_saved_search(session, member, search_id, body)


@router.delete("/saved-searches/{search_id}", status_code=204)
async def delete_saved_search(search_id: UUID, session: Session, member: CurrentMember) -> None:
    await saved_searches.delete_saved_search(session, member, search_id)


@router.post("/saved-searches/{search_id}/read", status_code=204)
async def mark_matches_read(search_id: UUID, session: Session, member: CurrentMember) -> None:
    await saved_searches.mark_matches_read(session, member, search_id)
