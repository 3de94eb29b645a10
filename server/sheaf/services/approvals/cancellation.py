"""The ways in which a pending request ends without a result."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.approvals import ApprovalRequest, Approver, CancelReason
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.models.folders import Folder
from sheaf.services.access import can_open_document
from sheaf.services.events import publish_event
from sheaf.services.search import enqueue_matching


async def get_pending_approval(session: AsyncSession, document_id: UUID) -> ApprovalRequest | None:
    return await session.scalar(
        select(ApprovalRequest).where(
            ApprovalRequest.document_id == document_id, ApprovalRequest.status == "pending"
        )
    )


async def cancel_pending_approval(
    session: AsyncSession, document: Document, reason: CancelReason, actor_id: UUID | None = None
) -> None:
    """Cancel the pending request of a locked `document`, if it has one, and tell the requester."""
    approval = await get_pending_approval(session, document.id)
    if approval is None:
        return
    approval.status = "cancelled"
    approval.cancel_reason = reason
    approval.closed_at = get_current_time()
    # The result of an earlier request for the same version applies again.
    earlier_status = await session.scalar(
        select(ApprovalRequest.status)
        .where(
            ApprovalRequest.document_id == document.id,
            ApprovalRequest.version_number == document.current_version,
            ApprovalRequest.status != "cancelled",
        )
        .order_by(ApprovalRequest.created_at.desc())
        .limit(1)
    )
    if earlier_status == "approved" or earlier_status == "changes_requested":
        document.approval_status = earlier_status
    else:
        document.approval_status = "none"
    await enqueue_matching(session, document.company_id, document.id, actor_id)
    event = Event(
        company_id=document.company_id,
        type="approval_cancelled",
        actor_id=actor_id,
        document_id=document.id,
        approval_id=approval.id,
        payload={"reason": reason, "version_number": approval.version_number},
    )
    await publish_event(session, event, [approval.requester_id])


async def reset_approval(session: AsyncSession, author: Member, document: Document) -> None:
    """After a new version: cancel the pending request and set the approval status to none."""
    if document.approval_status == "pending":
        await cancel_pending_approval(session, document, "new_version", author.id)
    document.approval_status = "none"


async def cancel_unreachable_approvals(
    session: AsyncSession, company_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Cancel the pending requests whose document is trashed or hidden from an approver.

    `condition` narrows the check by `Document` or `Approver`.
    """
    statement = (
        select(Document, or_(Document.deleted_at.is_not(None), Folder.in_trash))
        .join(Folder, Folder.id == Document.folder_id)
        .join(ApprovalRequest, ApprovalRequest.document_id == Document.id)
        .join(Approver, Approver.approval_id == ApprovalRequest.id)
        .join(Member, Member.id == Approver.member_id)
        .where(
            ApprovalRequest.company_id == company_id,
            ApprovalRequest.status == "pending",
            condition,
            or_(Member.status != "active", ~can_open_document(Member)),
        )
        .order_by(Document.id)
        .with_for_update(of=Document, key_share=True)
        .execution_options(populate_existing=True)
    )
    for document, is_trashed in (await session.execute(statement)).unique().all():
        reason: CancelReason = "trashed" if is_trashed else "approver_lost_access"
        await cancel_pending_approval(session, document, reason)
