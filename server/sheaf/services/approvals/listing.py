"""Reading approval requests."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.companies import Member
from sheaf.schemas.approvals import ApprovalDetail, ApprovalList, ApproverDetail
from sheaf.services.access import DocumentAccess, get_document_access
from sheaf.services.approvals.permissions import get_approval_access, get_approval_actions
from sheaf.services.comments.listing import CREATION_CURSOR
from sheaf.services.document_members import get_participants
from sheaf.services.pagination import decode_cursor, encode_cursor


async def _describe_approvals(
    session: AsyncSession,
    viewer: Member,
    access: DocumentAccess,
    approvals: Sequence[ApprovalRequest],
) -> list[ApprovalDetail]:
    approvers: dict[UUID, list[Approver]] = defaultdict(list)
    member_ids = {approval.requester_id for approval in approvals}
    statement = (
        select(Approver)
        .join(Member, Member.id == Approver.member_id)
        .where(Approver.approval_id.in_([approval.id for approval in approvals]))
        .order_by(Approver.decided_at.nulls_last(), Member.display_name, Member.id)
    )
    for approver in await session.scalars(statement):
        approvers[approver.approval_id].append(approver)
        member_ids.add(approver.member_id)
    people = await get_participants(session, viewer, access, member_ids)
    return [
        ApprovalDetail(
            id=approval.id,
            document_id=approval.document_id,
            version_number=approval.version_number,
            status=approval.status,
            cancel_reason=approval.cancel_reason,
            requester=people[approval.requester_id],
            note=approval.note,
            approvers=[
                ApproverDetail(
                    id=approver.member_id,
                    display_name=people[approver.member_id].display_name,
                    decision=approver.decision,
                    decided_at=approver.decided_at,
                    comment_id=approver.comment_id,
                    reminded_at=approver.reminded_at,
                )
                for approver in approvers[approval.id]
            ],
            created_at=approval.created_at,
            closed_at=approval.closed_at,
            allowed_actions=get_approval_actions(viewer, access, approval, approvers[approval.id]),
        )
        for approval in approvals
    ]


async def describe_approval(
    session: AsyncSession, viewer: Member, access: DocumentAccess, approval: ApprovalRequest
) -> ApprovalDetail:
    return (await _describe_approvals(session, viewer, access, [approval]))[0]


async def get_approval(session: AsyncSession, viewer: Member, approval_id: UUID) -> ApprovalDetail:
    access, approval = await get_approval_access(session, viewer, approval_id)
    return await describe_approval(session, viewer, access, approval)


async def _get_last_decided_version(
    session: AsyncSession, viewer: Member, document_id: UUID
) -> int | None:
    return await session.scalar(
        select(func.max(ApprovalRequest.version_number))
        .join(Approver, Approver.approval_id == ApprovalRequest.id)
        .where(
            ApprovalRequest.document_id == document_id,
            Approver.member_id == viewer.id,
            Approver.decision.is_not(None),
        )
    )


async def list_approvals(
    session: AsyncSession, viewer: Member, document_id: UUID, cursor: str | None, limit: int
) -> ApprovalList:
    access = await get_document_access(session, viewer, document_id)
    statement = (
        select(ApprovalRequest)
        .where(ApprovalRequest.document_id == document_id)
        .order_by(ApprovalRequest.created_at.desc(), ApprovalRequest.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        sort_key = tuple_(ApprovalRequest.created_at, ApprovalRequest.id)
        statement = statement.where(sort_key < decode_cursor(cursor, CREATION_CURSOR))
    approvals = (await session.scalars(statement)).all()
    items = await _describe_approvals(session, viewer, access, approvals[:limit])
    has_more = len(approvals) > limit
    return ApprovalList(
        items=items,
        next_cursor=encode_cursor(items[-1].created_at, items[-1].id) if has_more else None,
        last_decided_version=await _get_last_decided_version(session, viewer, document_id),
    )
