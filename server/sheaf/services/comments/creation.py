"""Adding a comment."""

from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.anchors import Anchor
from sheaf.errors import ConflictError, InvalidInputError
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.schemas.comments import CommentCreate, CommentDetail
from sheaf.services.access import get_document_access
from sheaf.services.comments.anchoring import attach_anchor
from sheaf.services.comments.listing import describe_comment
from sheaf.services.document_members import are_document_members
from sheaf.services.events import publish_change, publish_event
from sheaf.services.locks import lock_client_id
from sheaf.services.search import index_document


async def _get_thread_id(session: AsyncSession, document: Document, parent_id: UUID) -> UUID:
    parent = await session.get(Comment, parent_id)
    if parent is None or parent.document_id != document.id:
        raise InvalidInputError("unknown_parent", "The comment you replied to isn’t here.")
    return parent.parent_id or parent.id


async def insert_comment(
    session: AsyncSession, author: Member, document: Document, body: CommentCreate
) -> Comment:
    """Store and index a comment on a locked `document`, without notifying anyone."""
    version_number = body.version_number or document.current_version
    if version_number > document.current_version:
        raise InvalidInputError("unknown_version", f"versionNumber {version_number} does not exist")
    mentioned_member_ids = list(dict.fromkeys(body.mentioned_member_ids))
    if not await are_document_members(session, author, document.id, mentioned_member_ids):
        raise InvalidInputError(
            "mention_without_access", "Someone you mentioned can’t open this document."
        )
    comment = Comment(
        id=body.id or uuid4(),
        company_id=document.company_id,
        document_id=document.id,
        version_number=version_number,
        author_id=author.id,
        body=body.body,
        mentioned_member_ids=mentioned_member_ids,
        mentioned_names=[
            (await session.get_one(Member, member_id)).display_name
            for member_id in mentioned_member_ids
        ],
        suggested_text=body.suggested_text,
    )
    if body.parent_id is not None:
        comment.parent_id = await _get_thread_id(session, document, body.parent_id)
    if body.anchor_text is not None:
        selection = Anchor(body.anchor_text, body.anchor_prefix, body.anchor_suffix)
        await attach_anchor(session, comment, selection)
    session.add(comment)
    await session.flush()
    await index_document(session, document.id)
    return comment


async def _publish_comment(session: AsyncSession, comment: Comment) -> None:
    direct_member_ids = set(comment.mentioned_member_ids)
    if comment.parent_id is not None:
        thread_authors = select(Comment.author_id).where(
            or_(Comment.id == comment.parent_id, Comment.parent_id == comment.parent_id),
            Comment.deleted_at.is_(None),
        )
        direct_member_ids.update(await session.scalars(thread_authors))
    event = Event(
        company_id=comment.company_id,
        type="comment",
        actor_id=comment.author_id,
        document_id=comment.document_id,
        comment_id=comment.id,
        payload={"mentioned_member_ids": [str(key) for key in comment.mentioned_member_ids]},
    )
    await publish_change(session, comment.company_id, "document", comment.document_id)
    await publish_event(session, event, direct_member_ids - {comment.author_id})


async def create_comment(
    session: AsyncSession, member: Member, document_id: UUID, body: CommentCreate
) -> CommentDetail:
    access = await get_document_access(session, member, document_id, "comment", for_update=True)
    if body.id is not None:
        await lock_client_id(session, body.id)
        if repeated := await session.get(Comment, body.id):
            if (repeated.document_id, repeated.author_id) != (document_id, member.id):
                raise ConflictError("id_in_use", f"id {body.id} is already in use")
            return await describe_comment(session, member, access, repeated)
    comment = await insert_comment(session, member, access.document, body)
    detail = await describe_comment(session, member, access, comment)
    await _publish_comment(session, comment)
    return detail
