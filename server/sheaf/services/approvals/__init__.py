from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document


async def reset_approval(session: AsyncSession, author: Member, document: Document) -> None:
    """After a new version: cancel the pending request and set the approval status to none."""


async def cancel_unreachable_approvals(session: AsyncSession, company_id: UUID) -> None:
    """Cancel the pending requests whose document is trashed or hidden from an approver."""
