"""Records which documents match each saved search, to tell when one starts to match."""

from bisect import bisect_left
from collections.abc import Callable
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, false, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.content.query_parser import parse_query
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.events import Event
from sheaf.models.files import StoredFile
from sheaf.models.follow_rules import FollowRule
from sheaf.models.search import SavedSearch, SearchMatch
from sheaf.models.search_index import DocumentPosting
from sheaf.schemas.search import SearchFilters
from sheaf.services.access import select_visible_folder_ids
from sheaf.services.events import publish_event
from sheaf.services.job_queue import enqueue_job
from sheaf.services.search.plan import (
    TermCounts,
    TermRange,
    build_plan,
    list_requirements,
    list_term_ranges,
)
from sheaf.services.search.ranking import PLANNER_SETTINGS_STATEMENT, select_hits
from sheaf.services.search.ranking_inputs import build_ranking_inputs
from sheaf.services.search.targets import DOCUMENTS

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
    if built := _build_match_statement(member, saved_search, lambda _: True, document_key=None):
        statement, parameters = built
        await session.execute(PLANNER_SETTINGS_STATEMENT)
        hit = statement.subquery()
        table = SearchMatch.metadata.tables[SearchMatch.__tablename__]
        rows = select(literal(saved_search.id), hit.c.key, false())
        columns = ["saved_search_id", "document_key", "is_new"]
        await session.execute(insert(table).from_select(columns, rows), parameters)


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
    key = document.search_key
    terms = sorted(
        await session.scalars(select(DocumentPosting.term).where(DocumentPosting.key == key))
    )

    def has_term_in(term_range: TermRange) -> bool:
        index = bisect_left(terms, term_range.first)
        return index < len(terms) and terms[index] <= term_range.last

    searches = await session.execute(
        select(SavedSearch, Member)
        .join(Member, Member.id == SavedSearch.member_id)
        .options(joinedload(Member.company))
        .where(SavedSearch.company_id == document.company_id, Member.status == "active")
    )
    matching = {}
    for saved_search, member in searches.all():
        built = _build_match_statement(member, saved_search, has_term_in, key)
        if built and (await session.execute(*built)).first():
            matching[saved_search.id] = member.id
    return matching


def _build_match_statement(
    member: Member,
    saved_search: SavedSearch,
    has_term_in: Callable[[TermRange], bool],
    document_key: int | None,
) -> tuple[Select[*tuple[Any, ...]], dict[str, Any]] | None:
    """Selects the documents with every word, as typed. None when `has_term_in` rules all out."""
    query = parse_query(saved_search.query)
    requirements = list_requirements(query)
    # Scores are not needed here, so neither are the real counts.
    plan = build_plan(requirements, TermCounts(0, dict.fromkeys(list_term_ranges(requirements), 0)))
    plan = replace(plan, branches=[branch for branch in plan.branches if has_term_in(branch.terms)])
    if not plan.can_match(is_complete=True):
        return None
    filters = SearchFilters.model_validate(saved_search.filters)
    shape, parameters = build_ranking_inputs(member, query, plan, filters)
    is_single_item = document_key is not None
    shape = shape._replace(has_many_postings=not is_single_item, is_single_item=is_single_item)
    statement = select_hits(DOCUMENTS, shape)
    if filters.folder_id and filters.folder_id != member.company.root_folder_id:
        visible_ids = select_visible_folder_ids(member)
        statement = statement.where(literal(filters.folder_id).in_(visible_ids))
    overrides = {"required_mask": plan.complete_mask, "item_key": document_key}
    return statement, parameters | overrides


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
