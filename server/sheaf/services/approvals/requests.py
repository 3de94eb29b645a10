"""The requester's actions: request, remind and withdraw."""

import math
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError, NotAllowedError, RateLimitedError
from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.companies import Member
from sheaf.models.events import Event
from sheaf.schemas.approvals import ApprovalCreate, ApprovalDetail
from sheaf.services.access import DocumentAccess, get_document_access
from sheaf.services.approvals.cancellation import cancel_pending_approval
from sheaf.services.approvals.listing import describe_approval
from sheaf.services.approvals.permissions import (
    can_manage_approval,
    get_approval_access,
    require_pending,
)
from sheaf.services.document_members import are_document_members
from sheaf.services.events import publish_change, publish_event
from sheaf.services.locks import lock_company
from sheaf.services.search import enqueue_matching

MIN_REMINDER_INTERVAL = timedelta(hours=1)


async def _notify_approvers(
    session: AsyncSession,
    actor: Member,
    approval: ApprovalRequest,
    approver_ids: Collection[UUID],
    *,
    is_reminder: bool,
) -> None:
    event = Event(
        company_id=approval.company_id,
        type="approval_requested",
        actor_id=actor.id,
        document_id=approval.document_id,
        approval_id=approval.id,
        payload={"is_reminder": is_reminder, "version_number": approval.version_number},
    )
    await publish_change(session, approval.company_id, "document", approval.document_id)
    await publish_event(session, event, approver_ids)


async def request_approval(
    session: AsyncSession, member: Member, document_id: UUID, body: ApprovalCreate
) -> ApprovalDetail:
    # Without this lock, a concurrent revocation would not see the request that it must cancel.
    await lock_company(session, member.company_id)
    access = await get_document_access(
        session, member, document_id, "request_approval", for_update=True
    )
    document = access.document
    if body.version_number not in (None, document.current_version):
        raise ConflictError("stale_version", "Someone saved a newer version")
    if document.approval_status == "pending":
        raise ConflictError("approval_pending", "This document is already waiting for approval.")
    approver_ids = set(body.approver_ids)
    if member.id in approver_ids:
        raise InvalidInputError("own_approval", "You can’t approve your own request.")
    if not await are_document_members(session, member, document.id, approver_ids):
        raise InvalidInputError(
            "approver_without_access", "Every approver must be able to open this document."
        )

    approval = ApprovalRequest(
        company_id=document.company_id,
        document_id=document.id,
        version_number=document.current_version,
        requester_id=member.id,
        note=body.note,
    )
    session.add(approval)
    await session.flush()
    session.add_all(
        Approver(approval_id=approval.id, member_id=approver_id, company_id=document.company_id)
        for approver_id in approver_ids
    )
    document.approval_status = "pending"
    await enqueue_matching(session, document.company_id, document.id, member.id)
    detail = await describe_approval(session, member, access, approval)
    await _notify_approvers(session, member, approval, approver_ids, is_reminder=False)
    return detail


async def _lock_managed_approval(
    session: AsyncSession, member: Member, approval_id: UUID
) -> tuple[DocumentAccess, ApprovalRequest]:
    access, approval = await get_approval_access(session, member, approval_id, for_update=True)
    if not can_manage_approval(member, access, approval):
        raise NotAllowedError("Only the requester and the document’s managers can do this.")
    require_pending(approval)
    return access, approval


async def remind_approver(
    session: AsyncSession, member: Member, approval_id: UUID, approver_id: UUID
) -> ApprovalDetail:
    access, approval = await _lock_managed_approval(session, member, approval_id)
    approver = await session.get(Approver, (approval.id, approver_id))
    if approver is None or approver.decision is not None:
        raise ConflictError("not_waiting", "This request isn’t waiting for that person.")
    now = get_current_time()
    if approver.reminded_at and now < approver.reminded_at + MIN_REMINDER_INTERVAL:
        remaining_time = approver.reminded_at + MIN_REMINDER_INTERVAL - now
        raise RateLimitedError(
            "You can remind someone once an hour.", math.ceil(remaining_time.total_seconds())
        )
    approver.reminded_at = now
    detail = await describe_approval(session, member, access, approval)
    await _notify_approvers(session, member, approval, [approver_id], is_reminder=True)
    return detail


async def withdraw_approval(
    session: AsyncSession, member: Member, approval_id: UUID
) -> ApprovalDetail:
    access, approval = await _lock_managed_approval(session, member, approval_id)
    await publish_change(session, approval.company_id, "document", approval.document_id)
    await cancel_pending_approval(session, access.document, "withdrawn", member.id)
    return await describe_approval(session, member, access, approval)
