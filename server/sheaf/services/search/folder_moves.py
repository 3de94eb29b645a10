"""Updates the saved searches whose folder filter a moved folder enters or leaves."""

from uuid import UUID

from sqlalchemy import Uuid, cast, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.search import SavedSearch
from sheaf.runtime import Runtime
from sheaf.services.folder_tree import select_ancestor_ids, select_subtree_ids
from sheaf.services.job_queue import enqueue_job
from sheaf.services.search.match_tracking import update_matches

FOLDER_MATCHING_JOB = "match_moved_folder"


async def enqueue_folder_matching(
    session: AsyncSession, folder: Folder, destination_id: UUID, actor_id: UUID
) -> None:
    """Call it before `folder` moves to `destination_id`."""
    filter_id = cast(SavedSearch.filters["folder_id"].astext, Uuid)
    was_inside = filter_id.in_(select_ancestor_ids(folder.id))
    will_be_inside = filter_id.in_(select_ancestor_ids(destination_id))
    is_affected = exists().where(
        SavedSearch.company_id == folder.company_id, was_inside != will_be_inside
    )
    if await session.scalar(select(is_affected)):
        payload = {"folder_id": str(folder.id), "actor_id": str(actor_id)}
        enqueue_job(session, "bulk", FOLDER_MATCHING_JOB, payload)


async def update_folder_matches(runtime: Runtime, folder_id: UUID, actor_id: UUID) -> None:
    async with runtime.sessions() as session:
        document_ids = await session.scalars(
            select(Document.id).where(Document.folder_id.in_(select_subtree_ids(folder_id)))
        )
    for document_id in document_ids:
        async with runtime.sessions.begin() as session:
            await update_matches(session, document_id, actor_id)
