from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.services.approvals import cancel_unreachable_approvals
from sheaf.services.events import publish_change
from sheaf.services.shares import revoke_unsupported_shares


async def apply_access_loss(session: AsyncSession, company_id: UUID) -> None:
    """The last step of every change that can take access away from a member."""
    await session.flush()
    await revoke_unsupported_shares(session, company_id)
    await cancel_unreachable_approvals(session, company_id)
    await publish_change(session, company_id, "access")
