"""Accepting a suggested change into a new version."""

import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.quotes import replace_quote
from sheaf.errors import ConflictError, InvalidInputError, NotAllowedError
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.schemas.comments import CommentDetail
from sheaf.services.comments.anchoring import get_outdated_comment_ids
from sheaf.services.comments.listing import describe_comment
from sheaf.services.comments.permissions import lock_comment
from sheaf.services.participants import ACCEPTED_SUGGESTION_NOTE
from sheaf.services.versions import Content, append_version, build_rich_text_content


async def _apply_suggestion(session: AsyncSession, document: Document, comment: Comment) -> Content:
    if comment.anchor_text is None or comment.suggested_text is None:
        raise InvalidInputError("not_a_suggestion", "This comment doesn’t suggest a change.")
    current_html = await session.scalar(
        select(Version.content_html).where(
            Version.document_id == document.id, Version.number == document.current_version
        )
    )
    if current_html is None:
        raise InvalidInputError(
            "suggestion_on_file", "Upload the changed file, then mark the suggestion as done."
        )
    new_html = await asyncio.to_thread(
        replace_quote,
        current_html,
        comment.anchor_text,
        comment.suggested_text,
        comment.anchor_prefix,
        comment.anchor_suffix,
    )
    if new_html is None or await get_outdated_comment_ids(session, document, [comment]):
        raise ConflictError(
            "quote_changed", "The quoted text has changed, so this suggestion can’t be applied."
        )
    return await asyncio.to_thread(build_rich_text_content, new_html)


async def accept_suggestion(
    session: AsyncSession, member: Member, comment_id: UUID, note: str
) -> CommentDetail:
    access, comment = await lock_comment(session, member, comment_id)
    if "edit" not in access.actions:
        raise NotAllowedError("Only editors can accept a suggestion.")
    if comment.resolution is not None:
        raise ConflictError(
            "suggestion_closed", f"This suggestion was already {comment.resolution}."
        )
    content = await _apply_suggestion(session, access.document, comment)
    note = note or ACCEPTED_SUGGESTION_NOTE
    version = await append_version(
        session, member, access.document, content, note, direct_member_ids=[comment.author_id]
    )
    comment.resolution = "accepted"
    comment.resolved_by_id = member.id
    comment.accepted_version_number = version.number
    return await describe_comment(session, member, access, comment)
