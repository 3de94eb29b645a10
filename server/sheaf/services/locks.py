"""Locks, which last until the transaction ends."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.folders import Folder


async def _acquire_lock(session: AsyncSession, name: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def lock_company(session: AsyncSession, company_id: UUID) -> None:
    """Serialize changes to the company's folder tree, grants and members."""
    await _acquire_lock(session, f"company:{company_id}")


async def lock_client_id(session: AsyncSession, client_id: UUID) -> None:
    """Serialize a create with its resend, which can arrive while the first is still running."""
    await _acquire_lock(session, f"client_id:{client_id}")


async def lock_folder(
    session: AsyncSession, folder_id: UUID, *, is_exclusive: bool = False
) -> None:
    """Adding a document takes the shared lock, which an exclusive lock and a purge wait for."""
    statement = select(Folder.id).where(Folder.id == folder_id)
    is_shared = not is_exclusive
    await session.execute(statement.with_for_update(read=is_shared, key_share=is_shared))
