"""Editing, deleting and resolving comments."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError, NotAllowedError
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.schemas.comments import CommentDetail, ResolutionUpdate
from sheaf.services.comments.listing import describe_comment
from sheaf.services.comments.permissions import (
    can_resolve_thread,
    get_comment_actions,
    lock_comment,
)
from sheaf.services.events import publish_change
from sheaf.services.participants import has_unlocated_mention, replace_mentions
from sheaf.services.search import index_document


async def _publish_text_change(session: AsyncSession, comment: Comment) -> None:
    await session.flush()
    await index_document(session, comment.document_id)
    await publish_change(session, comment.company_id, "document", comment.document_id)


async def _store_edited_body(session: AsyncSession, comment: Comment, body: str) -> None:
    """Masking finds a mention by its stored name, and `body` can have a member's newer name.

    A mention that the edit removed is dropped, or masking would take it for an unlocated one.
    """
    current_names = [
        (await session.get_one(Member, member_id)).display_name
        for member_id in comment.mentioned_member_ids
    ]
    replacements = dict(zip(comment.mentioned_names, current_names, strict=True))
    new_body = replace_mentions(body, replacements | {name: name for name in current_names})
    names_by_id = {
        member_id: current_name
        for member_id, stored_name, current_name in zip(
            comment.mentioned_member_ids, comment.mentioned_names, current_names, strict=True
        )
        if f"@{current_name}" in new_body or has_unlocated_mention(comment.body, [stored_name])
    }
    comment.body = new_body
    comment.mentioned_member_ids = list(names_by_id)
    comment.mentioned_names = list(names_by_id.values())


async def edit_comment(
    session: AsyncSession, member: Member, comment_id: UUID, body: str
) -> CommentDetail:
    access, comment = await lock_comment(session, member, comment_id)
    if "edit" not in get_comment_actions(member, access, comment):
        raise NotAllowedError("You can only edit your own comments.")
    if body != comment.body:
        await _store_edited_body(session, comment, body)
        comment.edited_at = get_current_time()
        await _publish_text_change(session, comment)
    return await describe_comment(session, member, access, comment)


async def delete_comment(session: AsyncSession, member: Member, comment_id: UUID) -> None:
    access, comment = await lock_comment(session, member, comment_id)
    if comment.author_id != member.id:
        raise NotAllowedError("You can only delete your own comments.")
    if comment.deleted_at is not None:
        return
    if "delete" not in get_comment_actions(member, access, comment):
        raise NotAllowedError("This comment explains your decision, so it can only be edited.")
    comment.deleted_at = get_current_time()
    comment.body = comment.anchor_prefix = comment.anchor_suffix = ""
    comment.anchor_text = comment.suggested_text = None
    comment.mentioned_member_ids = []
    comment.mentioned_names = []
    await _publish_text_change(session, comment)


async def set_resolution(
    session: AsyncSession, member: Member, comment_id: UUID, body: ResolutionUpdate
) -> CommentDetail:
    access, comment = await lock_comment(session, member, comment_id)
    if not can_resolve_thread(member, access, comment):
        raise NotAllowedError("Only its author and editors can resolve a thread.")
    if comment.resolution == "accepted":
        raise ConflictError("suggestion_closed", "This suggestion was already accepted.")
    if body.resolution == "dismissed" and comment.suggested_text is None:
        raise InvalidInputError("not_a_suggestion", "Only a suggestion can be dismissed.")
    comment.resolution = body.resolution
    comment.resolved_by_id = member.id if body.resolution else None
    await publish_change(session, comment.company_id, "document", comment.document_id)
    return await describe_comment(session, member, access, comment)
