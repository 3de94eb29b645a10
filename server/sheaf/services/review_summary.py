"""The comments and approval of a document, summarized for its detail response."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.schemas.review_summary import ApprovalProgress, CommentQuote, ReviewSummary
from sheaf.services.comments.anchoring import get_outdated_comment_ids
from sheaf.services.comments.listing import is_comment_listed

MAX_QUOTE_COUNT = 200
OPEN_THREADS_STATEMENT = (
    select(Comment, func.count().over())
    .where(
        Comment.document_id == bindparam("document_id"),
        Comment.parent_id.is_(None),
        Comment.resolution.is_(None),
        is_comment_listed(),
    )
    .order_by(Comment.anchor_text.is_(None), Comment.created_at.desc())
    .limit(MAX_QUOTE_COUNT)
)


async def _get_approval_progress(
    session: AsyncSession, viewer: Member, document: Document
) -> ApprovalProgress | None:
    if document.approval_status != "pending":
        return None
    statement = (
        select(Approver)
        .join(ApprovalRequest, ApprovalRequest.id == Approver.approval_id)
        .where(ApprovalRequest.document_id == document.id, ApprovalRequest.status == "pending")
    )
    approvers = (await session.scalars(statement)).all()
    # The request can end between the read of `document` and this statement.
    if not approvers:
        return None
    waiting_ids = {approver.member_id for approver in approvers if approver.decision is None}
    return ApprovalProgress(
        id=approvers[0].approval_id,
        approved_count=len(approvers) - len(waiting_ids),
        approver_count=len(approvers),
        is_waiting_for_viewer=viewer.id in waiting_ids,
    )


async def get_review_summary(
    session: AsyncSession, viewer: Member, document: Document
) -> ReviewSummary:
    """One statement, plus one if an open thread has a quote and one if an approval is pending."""
    rows = (await session.execute(OPEN_THREADS_STATEMENT, {"document_id": document.id})).all()
    quoting_comments = [comment for comment, _ in rows if comment.anchor_text is not None]
    outdated_ids = await get_outdated_comment_ids(session, document, quoting_comments)
    return ReviewSummary(
        open_comment_count=rows[0][1] if rows else 0,
        quotes=[
            CommentQuote.model_validate(comment)
            for comment in quoting_comments
            if comment.id not in outdated_ids
        ],
        pending_approval=await _get_approval_progress(session, viewer, document),
    )
