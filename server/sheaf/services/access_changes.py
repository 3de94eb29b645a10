from uuid import UUID

from sqlalchemy import true
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.approvals import Approver
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare
from sheaf.services.approvals import cancel_unreachable_approvals
from sheaf.services.events import publish_change
from sheaf.services.folder_tree import is_document_within
from sheaf.services.partner_invites import withdraw_unsupported_invites
from sheaf.services.shares import revoke_unsupported_shares


async def apply_access_loss(
    session: AsyncSession, company_id: UUID, scope: Folder | Document | Member | None = None
) -> None:
    """The last step of every change that can take access away from a member.

    `scope` is the item on and beneath which access was lost, or the only member who lost any.
    Without it, every share and pending approval of the company is checked.
    """
    await session.flush()
    if isinstance(scope, Member):
        share_condition = ExternalShare.created_by_id == scope.id
        approver_condition = Approver.member_id == scope.id
    else:
        share_condition = approver_condition = is_document_within(scope) if scope else true()
    await withdraw_unsupported_invites(session, company_id)
    await revoke_unsupported_shares(session, company_id, share_condition)
    await cancel_unreachable_approvals(session, company_id, approver_condition)
    await publish_change(session, company_id, "access")
