"""Answers `GET /search`."""

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import parse_query
from sheaf.models.companies import Member
from sheaf.schemas.search import FilterSuggestion, SearchFilters, SearchRequest, SearchResults
from sheaf.services.access import get_folder_access
from sheaf.services.search.correction import build_corrected_text, correct_query, has_unindexed_word
from sheaf.services.search.filters import drop_filter, list_active_filters
from sheaf.services.search.hits import build_hits
from sheaf.services.search.matches import (
    PARTIAL_TIER,
    MatchList,
    PreparedQuery,
    find_matches,
    prepare_query,
)
from sheaf.services.search.paging import PagePosition, load_position, store_page
from sheaf.services.sql_expressions import PLANNER_SETTINGS_STATEMENT


async def search_items(
    session: AsyncSession, member: Member, request: SearchRequest
) -> SearchResults:
    await session.execute(PLANNER_SETTINGS_STATEMENT)
    if request.folder_id:
        await get_folder_access(session, member, request.folder_id)
    position = await load_position(session, member, request.cursor)
    typed_query = parse_query(request.q)
    prepared = await prepare_query(session, member, typed_query)
    if typed_query.is_empty and request.q.strip() and not list_active_filters(request):
        found = MatchList([], 0, is_count_capped=False)
    else:
        prepared, found = await _find_with_correction(session, member, prepared, request, position)

    hits = await build_hits(session, member, prepared.query, found.matches)
    corrected_query = next_cursor = None
    if prepared.query is not typed_query:
        segments = [part for hit in hits for part in hit.title_segments + hit.snippet_segments]
        texts = [segment.text for segment in segments if segment.is_match]
        corrected_query = build_corrected_text(request.q, prepared.query, texts)
    if found.is_count_capped or found.hit_count > len(found.matches):
        next_cursor = await store_page(session, member, position, found.matches)
    total_count = len(position.seen_keys) + found.hit_count
    return SearchResults(
        items=hits,
        next_cursor=next_cursor,
        total_count=total_count,
        is_count_capped=found.is_count_capped,
        corrected_query=corrected_query,
        filters_to_drop=(
            [] if total_count else await _suggest_filters(session, member, prepared, request)
        ),
    )


async def _find_with_correction(
    session: AsyncSession,
    member: Member,
    prepared: PreparedQuery,
    request: SearchRequest,
    position: PagePosition,
) -> tuple[PreparedQuery, MatchList]:
    """Runs the query as typed unless it is sure to fail, and corrected unless a hit is complete."""

    async def run_query(candidate: PreparedQuery) -> MatchList:
        return await find_matches(
            session,
            member,
            candidate,
            request,
            sort=request.sort,
            limit=request.limit,
            seen_keys=position.seen_keys,
        )

    found = None
    if request.as_typed or not has_unindexed_word(prepared):
        found = await run_query(prepared)
        if request.as_typed or any(match.tier != PARTIAL_TIER for match in found.matches):
            return prepared, found
    if corrected := await correct_query(session, member, prepared):
        return corrected, await run_query(corrected)
    return prepared, found or await run_query(prepared)


async def _suggest_filters(
    session: AsyncSession, member: Member, prepared: PreparedQuery, filters: SearchFilters
) -> list[FilterSuggestion]:
    suggestions = []
    for name in list_active_filters(filters):
        _, count, is_capped = await find_matches(
            session, member, prepared, drop_filter(filters, name)
        )
        if count:
            suggestions.append(FilterSuggestion(name=name, count=count, is_count_capped=is_capped))
    return sorted(suggestions, key=lambda suggestion: -suggestion.count)
