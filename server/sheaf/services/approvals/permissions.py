"""What a member may do with an approval request."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError, NoAccessError
from sheaf.models.approvals import ApprovalRequest, Approver, CancelReason
from sheaf.models.companies import Member
from sheaf.schemas.approvals import ApprovalAction
from sheaf.services.access import DocumentAccess, get_document_access

CANCELLED_MESSAGES: dict[CancelReason, str] = {
    "withdrawn": "This request was cancelled.",
    "new_version": "This request was cancelled because someone saved a newer version.",
    "approver_lost_access": "This request was cancelled because an approver lost access.",
    "trashed": "This request was cancelled because the document was deleted.",
}


def can_manage_approval(member: Member, access: DocumentAccess, approval: ApprovalRequest) -> bool:
    return approval.requester_id == member.id or access.role == "manage"


def get_approval_actions(
    member: Member, access: DocumentAccess, approval: ApprovalRequest, approvers: Sequence[Approver]
) -> list[ApprovalAction]:
    if approval.status != "pending":
        return []
    actions: list[ApprovalAction] = []
    if any(approver.member_id == member.id and not approver.decision for approver in approvers):
        actions.append("decide")
    if can_manage_approval(member, access, approval):
        actions += ["remind", "cancel"]
    return actions


def require_pending(approval: ApprovalRequest) -> None:
    if approval.cancel_reason is not None:
        raise ConflictError("approval_cancelled", CANCELLED_MESSAGES[approval.cancel_reason])
    if approval.status != "pending":
        raise ConflictError("approval_closed", "This request has already been decided.")


async def get_approval_access(
    session: AsyncSession, member: Member, approval_id: UUID, *, for_update: bool = False
) -> tuple[DocumentAccess, ApprovalRequest]:
    """The request is read after the lock is taken, so it reflects a save that held it first."""
    document_id = await session.scalar(
        select(ApprovalRequest.document_id).where(ApprovalRequest.id == approval_id)
    )
    if document_id is None:
        raise NoAccessError
    access = await get_document_access(session, member, document_id, for_update=for_update)
    return access, await session.get_one(ApprovalRequest, approval_id)
