"""What a member may do with a comment."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NoAccessError
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.schemas.comments import CommentAction
from sheaf.services.access import DocumentAccess, get_document_access


def can_resolve_thread(member: Member, access: DocumentAccess, comment: Comment) -> bool:
    is_entitled = comment.author_id == member.id or "edit" in access.actions
    return is_entitled and comment.parent_id is None


def get_comment_actions(
    member: Member, access: DocumentAccess, comment: Comment
) -> list[CommentAction]:
    is_editable = comment.author_id == member.id and comment.deleted_at is None
    can_resolve = can_resolve_thread(member, access, comment)
    is_open = comment.resolution is None
    is_open_suggestion = is_open and comment.suggested_text is not None
    can_save_text = "edit" in access.actions and access.document.kind == "richtext"
    allowed: dict[CommentAction, bool] = {
        "reply": True,
        "edit": is_editable,
        # The reason for a "changes" decision is part of the approval record.
        "delete": is_editable and comment.decision != "changes",
        "resolve": can_resolve and is_open,
        "reopen": can_resolve and comment.resolution in ("resolved", "dismissed"),
        "accept": is_open_suggestion and can_save_text,
        "dismiss": is_open_suggestion and can_resolve,
    }
    return [action for action, is_allowed in allowed.items() if is_allowed]


async def lock_comment(
    session: AsyncSession, member: Member, comment_id: UUID
) -> tuple[DocumentAccess, Comment]:
    """Load a comment under its document's row lock, or raise `NoAccessError`."""
    document_id = await session.scalar(select(Comment.document_id).where(Comment.id == comment_id))
    if document_id is None:
        raise NoAccessError
    access = await get_document_access(session, member, document_id, for_update=True)
    return access, await session.get_one(Comment, comment_id)
