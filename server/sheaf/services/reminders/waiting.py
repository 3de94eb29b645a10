"""What waits for a member on Home: approvals to decide, and reminders that have come due."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.limits import MAX_PAGE_SIZE
from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.reminders import Reminder
from sheaf.schemas.activity import Destination
from sheaf.schemas.reminders import WaitingApproval, WaitingList
from sheaf.services.access import can_open_document
from sheaf.services.activity.entries import build_target
from sheaf.services.participants import describe_participant
from sheaf.services.reminders.listing import load_reminders, select_visible_reminders


async def _list_waiting_approvals(session: AsyncSession, member: Member) -> list[WaitingApproval]:
    rows = await session.execute(
        select(
            ApprovalRequest.id,
            ApprovalRequest.document_id,
            ApprovalRequest.created_at,
            Member,
            Folder.in_collect,
            Document.title,
            Document.type.label("document_type"),
            Document.file_extension,
        )
        .select_from(Approver)
        .join(ApprovalRequest, ApprovalRequest.id == Approver.approval_id)
        .join(Member, Member.id == ApprovalRequest.requester_id)
        .join(Document, Document.id == ApprovalRequest.document_id)
        .join(Folder, Folder.id == Document.folder_id)
        .where(
            Approver.member_id == member.id,
            Approver.decision.is_(None),
            ApprovalRequest.status == "pending",
            can_open_document(member),
        )
        .order_by(ApprovalRequest.created_at)
        .limit(MAX_PAGE_SIZE)
    )
    return [
        WaitingApproval(
            id=row.id,
            target=build_target(row),
            destination=Destination(
                screen="approval", document_id=row.document_id, approval_id=row.id
            ),
            requester=describe_participant(member, row.Member, in_collect=row.in_collect),
            requested_at=row.created_at,
        )
        for row in rows
    ]


async def get_waiting_list(session: AsyncSession, member: Member) -> WaitingList:
    due_reminders = (
        select_visible_reminders(member)
        .where(Reminder.waiting_since.is_not(None))
        .order_by(Reminder.waiting_since)
        .limit(MAX_PAGE_SIZE)
    )
    return WaitingList(
        approvals=await _list_waiting_approvals(session, member),
        reminders=await load_reminders(session, member, due_reminders),
    )
