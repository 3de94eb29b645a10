"""Reading comments."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, exists, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.content.diff.words import diff_words
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.schemas.comments import CommentDetail, SuggestionSegment
from sheaf.schemas.common import Page, Timestamp
from sheaf.services.access import DocumentAccess, get_document_access
from sheaf.services.comments.anchoring import get_outdated_comment_ids
from sheaf.services.comments.permissions import get_comment_actions
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.participants import describe_participant, mask_mentions

CREATION_CURSOR: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])

_reply = aliased(Comment, name="reply")


def is_comment_listed() -> ColumnElement[bool]:
    """A deleted comment is listed only as the head of replies that remain."""
    return or_(
        Comment.deleted_at.is_(None),
        exists().where(_reply.parent_id == Comment.id, _reply.deleted_at.is_(None)),
    )


def _get_member_ids(comments: Sequence[Comment]) -> set[UUID]:
    return {
        member_id
        for comment in comments
        for member_id in (comment.author_id, comment.resolved_by_id, *comment.mentioned_member_ids)
        if member_id is not None
    }


def _diff_suggestion(comment: Comment) -> list[SuggestionSegment]:
    if comment.anchor_text is None or comment.suggested_text is None:
        return []
    segments = diff_words(comment.anchor_text, comment.suggested_text)
    return [SuggestionSegment(operation=operation, text=text) for operation, text in segments]


async def describe_comments(
    session: AsyncSession, viewer: Member, access: DocumentAccess, comments: Sequence[Comment]
) -> list[CommentDetail]:
    in_collect = access.folder.in_collect
    statement = select(Member).where(Member.id.in_(_get_member_ids(comments)))
    members = {member.id: member for member in await session.scalars(statement)}
    people = {
        member_id: describe_participant(viewer, member, in_collect=in_collect)
        for member_id, member in members.items()
    }
    outdated_ids = await get_outdated_comment_ids(session, access.document, comments)
    return [
        CommentDetail(
            id=comment.id,
            document_id=comment.document_id,
            parent_id=comment.parent_id,
            version_number=comment.version_number,
            author=people[comment.author_id],
            body=mask_mentions(
                viewer,
                comment.body,
                {
                    name: members[member_id]
                    for name, member_id in zip(
                        comment.mentioned_names, comment.mentioned_member_ids, strict=True
                    )
                },
                in_collect=in_collect,
            ),
            mentions=[people[member_id] for member_id in comment.mentioned_member_ids],
            decision=comment.decision,
            anchor_text=comment.anchor_text,
            anchor_prefix=comment.anchor_prefix,
            anchor_suffix=comment.anchor_suffix,
            is_outdated=comment.id in outdated_ids,
            suggested_text=comment.suggested_text,
            suggestion_segments=_diff_suggestion(comment),
            resolution=comment.resolution,
            resolved_by=people[comment.resolved_by_id] if comment.resolved_by_id else None,
            accepted_version_number=comment.accepted_version_number,
            created_at=comment.created_at,
            edited_at=comment.edited_at,
            is_deleted=comment.deleted_at is not None,
            allowed_actions=get_comment_actions(viewer, access, comment),
        )
        for comment in comments
    ]


async def describe_comment(
    session: AsyncSession, viewer: Member, access: DocumentAccess, comment: Comment
) -> CommentDetail:
    return (await describe_comments(session, viewer, access, [comment]))[0]


async def list_comments(
    session: AsyncSession, viewer: Member, document_id: UUID, cursor: str | None, limit: int
) -> Page[CommentDetail]:
    """Comments and replies in one list, oldest first."""
    access = await get_document_access(session, viewer, document_id)
    statement = (
        select(Comment)
        .where(Comment.document_id == document_id, is_comment_listed())
        .order_by(Comment.created_at, Comment.id)
        .limit(limit + 1)
    )
    if cursor:
        last_key = decode_cursor(cursor, CREATION_CURSOR)
        statement = statement.where(tuple_(Comment.created_at, Comment.id) > last_key)
    comments = (await session.scalars(statement)).all()
    items = await describe_comments(session, viewer, access, comments[:limit])
    page = Page[CommentDetail](items=items)
    if len(comments) > limit:
        page.next_cursor = encode_cursor(items[-1].created_at, items[-1].id)
    return page
