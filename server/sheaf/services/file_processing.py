from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.files import StoredFile


def enqueue_processing(session: AsyncSession, file: StoredFile) -> None:
    """Queue text extraction and the preview of a file that a version now refers to."""
