"""Compares the quotes of comments with the text of a document's versions."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.anchors import Anchor, capture_anchor, is_anchor_present
from sheaf.models.comments import Comment
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile


async def _get_version_text(session: AsyncSession, document_id: UUID, number: int) -> str | None:
    """None for a file whose text has not been extracted."""
    return await session.scalar(
        select(func.coalesce(Version.content_text, StoredFile.text))
        .select_from(Version)
        .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
        .where(Version.document_id == document_id, Version.number == number)
    )


async def attach_anchor(session: AsyncSession, comment: Comment, selection: Anchor) -> None:
    """Store `selection` on `comment`, with its context in the comment's version."""
    text = await _get_version_text(session, comment.document_id, comment.version_number)
    anchor = await asyncio.to_thread(capture_anchor, text or "", selection)
    comment.anchor_text = anchor.quote
    comment.anchor_prefix = anchor.prefix
    comment.anchor_suffix = anchor.suffix
    comment.is_anchor_repeated = anchor.is_repeated


async def get_outdated_comment_ids(
    session: AsyncSession, document: Document, comments: Sequence[Comment]
) -> set[UUID]:
    """The `comments` whose quoted passage is not in the current version of `document`."""
    anchors = {
        comment.id: Anchor(
            comment.anchor_text,
            comment.anchor_prefix,
            comment.anchor_suffix,
            comment.is_anchor_repeated,
        )
        for comment in comments
        if comment.anchor_text is not None
    }
    if not anchors:
        return set()
    text = await _get_version_text(session, document.id, document.current_version)
    if text is None:
        return set()
    return await asyncio.to_thread(_find_missing_anchors, text, anchors)


def _find_missing_anchors(text: str, anchors: dict[UUID, Anchor]) -> set[UUID]:
    return {key for key, anchor in anchors.items() if not is_anchor_present(text, anchor)}
