"""Search: the hooks that other services call. docs/search.md describes the design."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.services.search.indexing import index_folder, write_document_index
from sheaf.services.search.match_tracking import enqueue_matching

__all__ = ["enqueue_matching", "index_document", "index_folder"]


async def index_document(session: AsyncSession, document_id: UUID) -> None:
    """Brings the index up to date with a document's title, file name, text and comments."""
    if company_id := await write_document_index(session, document_id):
        await enqueue_matching(session, company_id, document_id)
