"""Who can see which members, and whose work records."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, or_, select, union
from sqlalchemy.orm import aliased

from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.services.access.conditions import is_document_available, select_visible_folder_ids
from sheaf.services.sql_expressions import is_any_of


def select_superior_ids(member_id: UUID) -> Select[UUID | None]:
    """Every superior up the reporting line of `member_id`."""
    start, step = aliased(Member), aliased(Member)
    chain = select(start.superior_id).where(start.id == member_id).cte(recursive=True)
    chain = chain.union(select(step.superior_id).where(step.id == chain.c.superior_id))
    return select(chain.c.superior_id).where(chain.c.superior_id.is_not(None))


def select_report_ids(member_id: UUID) -> Select[UUID]:
    """Every direct and indirect report of `member_id`."""
    start, step = aliased(Member), aliased(Member)
    reports = select(start.id).where(start.superior_id == member_id).cte(recursive=True)
    reports = reports.union(select(step.id).where(step.superior_id == reports.c.id))
    return select(reports.c.id)


def can_read_record(member: Member, subject_id: Any) -> ColumnElement[bool]:
    """Whether `member` reads the work record of the member in the column `subject_id`.

    The enclosing statement restricts `subject_id` to the member's company.
    """
    is_owner: Any = member.id == member.company.owner_id
    return or_(is_owner, subject_id == member.id, subject_id.in_(select_report_ids(member.id)))


def _select_participant_ids(documents: Select[Document]) -> CompoundSelect[UUID | None]:
    document_ids = select(documents.with_only_columns(Document.id).cte())
    return union(
        select(Version.author_id).where(is_any_of(Version.document_id, document_ids)),
        select(Comment.author_id).where(is_any_of(Comment.document_id, document_ids)),
        select(ApprovalRequest.requester_id).where(
            is_any_of(ApprovalRequest.document_id, document_ids)
        ),
        select(Approver.member_id)
        .join(ApprovalRequest, ApprovalRequest.id == Approver.approval_id)
        .where(is_any_of(ApprovalRequest.document_id, document_ids)),
    )


def select_visible_members(member: Member) -> Select[Member]:
    """Staff see the whole company; a partner sees those who took part in items they can open.

    Collect mode hides another partner, also one who took part before it was turned on.
    """
    statement = select(Member).where(Member.company_id == member.company_id)
    if member.is_staff:
        return statement
    # A partner holds grants on folders only.
    documents = (
        select(Document)
        .join(Folder, Folder.id == Document.folder_id)
        .where(
            is_any_of(Document.folder_id, select_visible_folder_ids(member).correlate(None)),
            is_document_available(member),
        )
    )
    return statement.where(
        or_(
            Member.id == member.id,
            Member.id.in_(select(Grant.granted_by_id).where(Grant.member_id == member.id)),
            Member.id.in_(_select_participant_ids(documents.where(~Folder.in_collect))),
            (Member.kind == "staff")
            & Member.id.in_(_select_participant_ids(documents.where(Folder.in_collect))),
        )
    )
