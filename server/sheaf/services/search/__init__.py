from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.folders import Folder


async def index_document(session: AsyncSession, document_id: UUID) -> None:
    """Bring the index up to date with a document's title, file name, text and comments."""


async def index_folder(session: AsyncSession, folder: Folder) -> None:
    """Bring the index up to date with a folder's name."""
