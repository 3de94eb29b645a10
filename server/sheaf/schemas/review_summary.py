from uuid import UUID

from sheaf.schemas.common import Schema


class CommentQuote(Schema):
    # The id of the comment.
    id: UUID
    anchor_text: str
    anchor_prefix: str
    anchor_suffix: str


class ApprovalProgress(Schema):
    id: UUID
    approved_count: int
    approver_count: int
    is_waiting_for_viewer: bool


class ReviewSummary(Schema):
    """What the document view shows of a document's comments and approval."""

    open_comment_count: int
    # The quotes of open threads that the current version still contains.
    quotes: list[CommentQuote]
    pending_approval: ApprovalProgress | None
