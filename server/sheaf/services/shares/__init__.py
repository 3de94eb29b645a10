from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def revoke_unsupported_shares(session: AsyncSession, company_id: UUID) -> None:
    """Revoke the shares whose creator no longer has the edit role on the document."""
