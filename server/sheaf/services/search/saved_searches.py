"""A member's saved searches. A follow rule with the target type `search` follows one."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.content.query_parser import parse_query
from sheaf.errors import InvalidInputError, NoAccessError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowRule
from sheaf.models.search import SavedSearch, SearchMatch
from sheaf.schemas.search import SavedSearchRequest, SavedSearchResponse
from sheaf.services.access import (
    can_open_document,
    can_open_folder,
    get_folder_access,
    select_visible_members,
)
from sheaf.services.search.filters import list_active_filters
from sheaf.services.search.match_tracking import record_existing_matches

MAX_SAVED_SEARCHES = 100


async def list_saved_searches(
    session: AsyncSession, member: Member, *conditions: ColumnElement[bool]
) -> list[SavedSearchResponse]:
    new_match_count = (
        select(func.count())
        .select_from(SearchMatch)
        .join(Document, Document.search_key == SearchMatch.document_key)
        .join(Folder, Folder.id == Document.folder_id)
        .where(
            SearchMatch.saved_search_id == SavedSearch.id,
            SearchMatch.is_new,
            can_open_document(member),
        )
    )
    folder_name = select(Folder.name).where(
        Folder.id == cast(SavedSearch.filters["folder_id"].astext, Uuid), can_open_folder(member)
    )
    author = aliased(Member, select_visible_members(member).subquery())
    author_name = select(author.display_name).where(
        author.id == cast(SavedSearch.filters["author_id"].astext, Uuid)
    )
    statement = (
        select(
            SavedSearch.id,
            SavedSearch.query,
            SavedSearch.filters,
            SavedSearch.created_at,
            folder_name.label("folder_name"),
            author_name.label("author_name"),
            new_match_count.label("new_match_count"),
            FollowRule.id.label("follow_rule_id"),
            func.coalesce(FollowRule.enabled, False).label("is_following"),
        )
        .outerjoin(
            FollowRule,
            and_(FollowRule.target_id == SavedSearch.id, FollowRule.member_id == member.id),
        )
        .where(SavedSearch.member_id == member.id, *conditions)
        .order_by(SavedSearch.created_at.desc(), SavedSearch.id)
    )
    return [SavedSearchResponse.model_validate(row) for row in await session.execute(statement)]


async def get_saved_search(
    session: AsyncSession, member: Member, search_id: UUID
) -> SavedSearchResponse:
    found = await list_saved_searches(session, member, SavedSearch.id == search_id)
    if not found:
        raise NoAccessError
    return found[0]


async def create_saved_search(
    session: AsyncSession, member: Member, body: SavedSearchRequest
) -> SavedSearchResponse:
    """Saving a search that the member has already saved returns that one."""
    existing = await list_saved_searches(session, member)
    for candidate in existing:
        if (candidate.query, candidate.filters) == (body.query.strip(), body.filters):
            return candidate
    if len(existing) >= MAX_SAVED_SEARCHES:
        message = f"You can save up to {MAX_SAVED_SEARCHES} searches. Delete one first."
        raise InvalidInputError("too_many_saved_searches", message)
    saved_search = SavedSearch(company_id=member.company_id, member_id=member.id)
    return await _store_search(session, member, saved_search, body)


async def replace_saved_search(
    session: AsyncSession, member: Member, search_id: UUID, body: SavedSearchRequest
) -> SavedSearchResponse:
    return await _store_search(
        session, member, await _lock_search(session, member, search_id), body
    )


async def delete_saved_search(session: AsyncSession, member: Member, search_id: UUID) -> None:
    await session.delete(await _lock_search(session, member, search_id))
    await session.execute(delete(FollowRule).where(FollowRule.target_id == search_id))


async def mark_matches_read(session: AsyncSession, member: Member, search_id: UUID) -> None:
    await _lock_search(session, member, search_id)
    await session.execute(
        update(SearchMatch)
        .where(SearchMatch.saved_search_id == search_id, SearchMatch.is_new)
        .values(is_new=False)
    )


async def _lock_search(session: AsyncSession, member: Member, search_id: UUID) -> SavedSearch:
    saved_search = await session.scalar(
        select(SavedSearch)
        .where(SavedSearch.id == search_id, SavedSearch.member_id == member.id)
        .with_for_update(key_share=True)
    )
    if saved_search is None:
        raise NoAccessError
    return saved_search


async def _store_search(
    session: AsyncSession, member: Member, saved_search: SavedSearch, body: SavedSearchRequest
) -> SavedSearchResponse:
    if not (parse_query(body.query).has_search_terms or list_active_filters(body.filters)):
        raise InvalidInputError("empty_search", "Type a word or choose a filter first.")
    if body.filters.folder_id:
        await get_folder_access(session, member, body.filters.folder_id)
    saved_search.query = body.query.strip()
    saved_search.filters = body.filters.model_dump(mode="json", exclude_defaults=True)
    session.add(saved_search)
    await session.flush()
    await record_existing_matches(session, member, saved_search)
    return await get_saved_search(session, member, saved_search.id)
