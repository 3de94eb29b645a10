"""Records which documents match each saved search, to tell when one starts to match."""

from uuid import UUID

import numpy as np
from sqlalchemy import ARRAY, Integer, delete, exists, false, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.content.query_parser import ParsedQuery, parse_query
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.events import Event
from sheaf.models.files import StoredFile
from sheaf.models.follow_rules import FollowRule
from sheaf.models.search import SavedSearch, SearchMatch
from sheaf.schemas.search import SearchFilters
from sheaf.services.access import select_visible_folder_ids
from sheaf.services.events import publish_event
from sheaf.services.job_queue import enqueue_job
from sheaf.services.search.filters import list_document_types
from sheaf.services.search.indexing import load_item_postings
from sheaf.services.search.item_checks import ItemChecker
from sheaf.services.search.plan import QueryPlan, build_plan, list_requirements, list_term_ranges
from sheaf.services.search.posting_lists import (
    PostingLists,
    build_item_posting_lists,
    load_posting_lists,
)
from sheaf.services.search.scoring import score_items
from sheaf.services.sql_expressions import PLANNER_SETTINGS_STATEMENT

MATCHING_JOB = "match_saved_searches"


async def enqueue_matching(
    session: AsyncSession, company_id: UUID, document_id: UUID, actor_id: UUID | None = None
) -> None:
    """Call it after a change that can make a document match: text, folder or approval status.

    Without `actor_id`, the actor is the author of the latest version or comment.
    """
    if await session.scalar(select(exists().where(SavedSearch.company_id == company_id))):
        payload = {"document_id": str(document_id), "actor_id": actor_id and str(actor_id)}
        enqueue_job(session, "delivery", MATCHING_JOB, payload)


async def record_existing_matches(
    session: AsyncSession, member: Member, saved_search: SavedSearch
) -> None:
    """Stores what matches a new or edited search now, so that none of it is reported as new."""
    await session.execute(delete(SearchMatch).where(SearchMatch.saved_search_id == saved_search.id))
    await session.execute(PLANNER_SETTINGS_STATEMENT)
    query, plan = _plan_search(saved_search)
    # A later match is found without the limit on a prefix, so the earlier ones must be too.
    unlimited = {terms: terms._replace(max_count=None) for terms in plan.term_ranges}
    loaded = await load_posting_lists(session, member.company_id, set(unlimited.values()))
    lists = {terms: loaded[unlimited[terms]] for terms in plan.term_ranges}
    keys = await _find_matching_keys(session, member, saved_search, query, plan, lists)
    rows = select(literal(saved_search.id), func.unnest(literal(keys, ARRAY(Integer))), false())
    columns = ["saved_search_id", "document_key", "is_new"]
    await session.execute(insert(SearchMatch).from_select(columns, rows))


async def update_matches(session: AsyncSession, document_id: UUID, actor_id: UUID | None) -> None:
    """Publishes `search_match` for each followed search that the document has started to match."""
    # The lock orders the jobs of one document, so a match is reported once.
    document = await session.get(Document, document_id, with_for_update={"key_share": True})
    if document is None or document.deleted_at is not None:
        return
    key = document.search_key
    owner_ids = await _find_matching_searches(session, document)
    await session.execute(
        delete(SearchMatch).where(
            SearchMatch.document_key == key, SearchMatch.saved_search_id.not_in(owner_ids)
        )
    )
    if not owner_ids:
        return
    is_import = False
    if actor_id is None:
        actor_id = await _get_last_actor_id(session, document)
        is_import = actor_id == document.updated_by_id and await _is_imported(session, document)
    rows = [
        {
            "saved_search_id": search_id,
            "document_key": key,
            "is_new": member_id != actor_id and not is_import,
        }
        for search_id, member_id in owner_ids.items()
    ]
    started_ids = await session.scalars(
        insert(SearchMatch).on_conflict_do_nothing().returning(SearchMatch.saved_search_id), rows
    )
    if is_import:
        return
    followed_ids = await session.scalars(
        select(FollowRule.target_id)
        .where(FollowRule.target_id.in_(started_ids.all()), FollowRule.enabled)
        .order_by(FollowRule.member_id)
    )
    for search_id in followed_ids.all():
        event = Event(
            company_id=document.company_id,
            type="search_match",
            actor_id=actor_id,
            document_id=document_id,
            saved_search_id=search_id,
        )
        await publish_event(session, event)


async def _find_matching_searches(session: AsyncSession, document: Document) -> dict[UUID, UUID]:
    """Maps the id of each saved search that the document matches to the id of its member."""
    postings = await load_item_postings(session, document.search_key)
    terms = sorted(postings)
    searches = await session.execute(
        select(SavedSearch, Member)
        .join(Member, Member.id == SavedSearch.member_id)
        .options(joinedload(Member.company))
        .where(SavedSearch.company_id == document.company_id, Member.status == "active")
    )
    matching = {}
    for saved_search, member in searches.all():
        query, plan = _plan_search(saved_search)
        lists = build_item_posting_lists(document.search_key, postings, terms, plan.term_ranges)
        if await _find_matching_keys(session, member, saved_search, query, plan, lists):
            matching[saved_search.id] = member.id
    return matching


def _plan_search(saved_search: SavedSearch) -> tuple[ParsedQuery, QueryPlan]:
    query = parse_query(saved_search.query)
    requirements = list_requirements(query)
    # Scores are not needed here, so neither are the real counts.
    counts = dict.fromkeys(list_term_ranges(requirements), 0)
    return query, build_plan(query, requirements, counts)


async def _find_matching_keys(
    session: AsyncSession,
    member: Member,
    saved_search: SavedSearch,
    query: ParsedQuery,
    plan: QueryPlan,
    lists: PostingLists,
) -> list[int]:
    """Returns the documents of `lists` that have every word, as typed, and pass the filters."""
    candidates = score_items(plan, lists)
    keys = candidates.keys[candidates.is_complete & (candidates.keys > 0)]
    if len(keys) == 0:
        return []
    filters = SearchFilters.model_validate(saved_search.filters)
    if not list_document_types(filters):
        return []
    if filters.folder_id and filters.folder_id != member.company.root_folder_id:
        is_visible = literal(filters.folder_id).in_(select_visible_folder_ids(member))
        if not await session.scalar(select(is_visible)):
            return []
    checker = ItemChecker(session, member, filters, query)
    return await checker.find_hits(keys, ranks=keys.astype(np.int64), limit=len(keys))


async def _get_last_actor_id(session: AsyncSession, document: Document) -> UUID:
    commenter_id = await session.scalar(
        select(Comment.author_id)
        .where(Comment.document_id == document.id, Comment.created_at > document.updated_at)
        .order_by(Comment.created_at.desc())
        .limit(1)
    )
    return commenter_id or document.updated_by_id


async def _is_imported(session: AsyncSession, document: Document) -> bool:
    """The import command notifies nobody."""
    if document.current_version > 1:
        return False
    statement = (
        select(StoredFile.is_imported)
        .join(Version, Version.file_ref == StoredFile.id)
        .where(Version.document_id == document.id)
    )
    return bool(await session.scalar(statement))
