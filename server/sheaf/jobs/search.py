from datetime import timedelta
from typing import Any
from uuid import UUID

from sheaf.jobs.definitions import JobHandler, PeriodicTask
from sheaf.runtime import Runtime
from sheaf.services.search.folder_moves import FOLDER_MATCHING_JOB, update_folder_matches
from sheaf.services.search.indexing import write_document_index
from sheaf.services.search.match_tracking import MATCHING_JOB, update_matches
from sheaf.services.search.packing import pack_postings
from sheaf.services.search.paging import delete_expired_pages

# Reading this many pending postings of a term adds under 1 ms to a search.
MAX_PENDING_POSTINGS = 500


async def match_saved_searches(runtime: Runtime, payload: dict[str, Any]) -> None:
    actor_id = UUID(payload["actor_id"]) if payload["actor_id"] else None
    async with runtime.sessions.begin() as session:
        await update_matches(session, UUID(payload["document_id"]), actor_id)


async def match_moved_folder(runtime: Runtime, payload: dict[str, Any]) -> None:
    await update_folder_matches(runtime, UUID(payload["folder_id"]), UUID(payload["actor_id"]))


async def reindex_document(runtime: Runtime, payload: dict[str, Any]) -> None:
    """For a migration, which cannot run the tokenizer itself."""
    async with runtime.sessions.begin() as session:
        await write_document_index(session, UUID(payload["document_id"]))


async def delete_expired_search_pages(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await delete_expired_pages(session)


async def pack_frequent_terms(runtime: Runtime) -> None:
    await pack_postings(runtime.sessions, MAX_PENDING_POSTINGS)


async def pack_all_terms(runtime: Runtime) -> None:
    await pack_postings(runtime.sessions)


HANDLERS = [
    JobHandler("reindex_document", reindex_document),
    JobHandler(MATCHING_JOB, match_saved_searches),
    JobHandler(FOLDER_MATCHING_JOB, match_moved_folder),
]
PERIODIC_TASKS = [
    PeriodicTask(delete_expired_search_pages, timedelta(hours=1)),
    PeriodicTask(pack_frequent_terms, timedelta(minutes=5)),
    PeriodicTask(pack_all_terms, timedelta(days=1)),
]
