"""An approver's decision."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, NotAllowedError
from sheaf.models.approvals import Approver
from sheaf.models.companies import Member
from sheaf.models.events import Event
from sheaf.schemas.approvals import ApprovalDetail, DecisionCreate
from sheaf.schemas.comments import CommentCreate
from sheaf.services.approvals.listing import describe_approval
from sheaf.services.approvals.permissions import get_approval_access, require_pending
from sheaf.services.comments.creation import insert_comment
from sheaf.services.events import publish_change, publish_event
from sheaf.services.search import enqueue_matching


def _derive_status(
    approvers: Sequence[Approver],
) -> Literal["pending", "approved", "changes_requested"]:
    decisions = {approver.decision for approver in approvers}
    if "changes" in decisions:
        return "changes_requested"
    return "approved" if decisions == {"approve"} else "pending"


async def record_decision(
    session: AsyncSession, member: Member, approval_id: UUID, body: DecisionCreate
) -> ApprovalDetail:
    access, approval = await get_approval_access(session, member, approval_id, for_update=True)
    statement = select(Approver).where(Approver.approval_id == approval.id)
    approvers = (await session.scalars(statement)).all()
    approver = next((entry for entry in approvers if entry.member_id == member.id), None)
    if approver is None:
        raise NotAllowedError("You weren’t asked to approve this document.")
    require_pending(approval)
    if approver.decision is not None:
        raise ConflictError("already_decided", "You’ve already given your decision.")

    direct_member_ids = {approval.requester_id}
    if body.comment:
        fields = CommentCreate(body=body.comment, mentioned_member_ids=body.mentioned_member_ids)
        comment = await insert_comment(session, member, access.document, fields)
        comment.decision = body.decision
        approver.comment_id = comment.id
        direct_member_ids.update(comment.mentioned_member_ids)
    approver.decision = body.decision
    approver.decided_at = get_current_time()
    approval.status = access.document.approval_status = _derive_status(approvers)
    if approval.status != "pending":
        approval.closed_at = approver.decided_at
        await enqueue_matching(session, approval.company_id, approval.document_id, member.id)

    detail = await describe_approval(session, member, access, approval)
    # The comment is part of this event, so that the requester gets one item and not two.
    event = Event(
        company_id=approval.company_id,
        type="approval_result",
        actor_id=member.id,
        document_id=approval.document_id,
        approval_id=approval.id,
        comment_id=approver.comment_id,
        payload={
            "status": approval.status,
            "decision": body.decision,
            "version_number": approval.version_number,
        },
    )
    await publish_change(session, approval.company_id, "document", approval.document_id)
    await publish_event(session, event, direct_member_ids)
    return detail
