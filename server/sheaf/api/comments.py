from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.comments import (
    CommentCreate,
    CommentDetail,
    CommentUpdate,
    DocumentMember,
    ResolutionUpdate,
    SuggestionAccept,
)
from sheaf.schemas.common import Page
from sheaf.services import document_members
from sheaf.services.comments import creation, listing, suggestions, updates

router = APIRouter(tags=["comments"])


@router.get("/documents/{document_id}/comments")
async def list_comments(
    document_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> Page[CommentDetail]:
    return await listing.list_comments(session, member, document_id, paging.cursor, paging.limit)


@router.post("/documents/{document_id}/comments", status_code=201)
async def create_comment(
    document_id: UUID, body: CommentCreate, session: Session, member: CurrentMember
) -> CommentDetail:
    return await creation.create_comment(session, member, document_id, body)


@router.get("/documents/{document_id}/members")
async def list_document_members(
    document_id: UUID,
    session: Session,
    member: CurrentMember,
    paging: Paging,
    q: Annotated[str, Query(max_length=100)] = "",
) -> Page[DocumentMember]:
    """The other members who can be mentioned or asked for approval."""
    return await document_members.list_document_members(
        session, member, document_id, q.strip(), paging.cursor, paging.limit
    )


@router.patch("/comments/{comment_id}")
async def edit_comment(
    comment_id: UUID, body: CommentUpdate, session: Session, member: CurrentMember
) -> CommentDetail:
    return await updates.edit_comment(session, member, comment_id, body.body)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, session: Session, member: CurrentMember) -> None:
    await updates.delete_comment(session, member, comment_id)


@router.put("/comments/{comment_id}/resolution")
async def set_comment_resolution(
    comment_id: UUID, body: ResolutionUpdate, session: Session, member: CurrentMember
) -> CommentDetail:
    return await updates.set_resolution(session, member, comment_id, body)


@router.post("/comments/{comment_id}/accept")
async def accept_suggestion(
    comment_id: UUID, body: SuggestionAccept, session: Session, member: CurrentMember
) -> CommentDetail:
    """Save a version with the suggested text; 409 if the quoted text has changed."""
    return await suggestions.accept_suggestion(session, member, comment_id, body.note)
