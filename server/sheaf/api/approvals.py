from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.approvals import (
    ApprovalCreate,
    ApprovalDetail,
    ApprovalList,
    ApproverReminder,
    DecisionCreate,
)
from sheaf.services.approvals import decisions, listing, requests

router = APIRouter(tags=["approvals"])


@router.get("/documents/{document_id}/approvals")
async def list_approvals(
    document_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> ApprovalList:
    return await listing.list_approvals(session, member, document_id, paging.cursor, paging.limit)


@router.post("/documents/{document_id}/approvals", status_code=201)
async def request_approval(
    document_id: UUID, body: ApprovalCreate, session: Session, member: CurrentMember
) -> ApprovalDetail:
    return await requests.request_approval(session, member, document_id, body)


@router.get("/approvals/{approval_id}")
async def get_approval(
    approval_id: UUID, session: Session, member: CurrentMember
) -> ApprovalDetail:
    return await listing.get_approval(session, member, approval_id)


@router.post("/approvals/{approval_id}/decisions", status_code=201)
async def record_decision(
    approval_id: UUID, body: DecisionCreate, session: Session, member: CurrentMember
) -> ApprovalDetail:
    """409 once the request is cancelled or decided."""
    return await decisions.record_decision(session, member, approval_id, body)


@router.post("/approvals/{approval_id}/remind")
async def remind_approver(
    approval_id: UUID, body: ApproverReminder, session: Session, member: CurrentMember
) -> ApprovalDetail:
    return await requests.remind_approver(session, member, approval_id, body.member_id)


@router.post("/approvals/{approval_id}/cancel")
async def cancel_approval(
    approval_id: UUID, session: Session, member: CurrentMember
) -> ApprovalDetail:
    return await requests.withdraw_approval(session, member, approval_id)
