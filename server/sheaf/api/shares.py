from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, RuntimeDependency, Session
from sheaf.schemas.common import Page
from sheaf.schemas.shares import (
    DocumentShareList,
    ShareCreate,
    ShareDetail,
    ShareEventEntry,
    SharePreview,
    ShareScope,
    ShareSummary,
    ShareUpdate,
)
from sheaf.services.shares import listing, sending, tracking

router = APIRouter(tags=["shares"])


@router.post("/shares", status_code=201)
async def create_share(
    body: ShareCreate, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> ShareDetail:
    return await sending.create_share(session, runtime.settings, member, body)


@router.get("/shares")
async def list_shares(
    session: Session, member: CurrentMember, paging: Paging, scope: ShareScope = "mine"
) -> Page[ShareSummary]:
    return await listing.list_shares(session, member, scope, paging.cursor, paging.limit)


@router.get("/documents/{document_id}/shares")
async def list_document_shares(
    document_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> DocumentShareList:
    return await listing.list_document_shares(
        session, member, document_id, paging.cursor, paging.limit
    )


@router.get("/shares/{share_id}")
async def get_share(
    share_id: UUID, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> ShareDetail:
    return await tracking.describe_share(session, runtime.settings, member, share_id)


@router.get("/shares/{share_id}/history")
async def list_share_events(
    share_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> Page[ShareEventEntry]:
    return await tracking.list_share_events(session, member, share_id, paging.cursor, paging.limit)


@router.patch("/shares/{share_id}")
async def update_share(
    share_id: UUID,
    body: ShareUpdate,
    runtime: RuntimeDependency,
    session: Session,
    member: CurrentMember,
) -> ShareDetail:
    return await sending.update_share(session, runtime.settings, member, share_id, body)


@router.post("/shares/{share_id}/revoke")
async def revoke_share(
    share_id: UUID, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> ShareDetail:
    return await sending.revoke_share(session, runtime.settings, member, share_id)


@router.get("/shares/{share_id}/preview")
async def create_preview(
    share_id: UUID, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> SharePreview:
    """A short-lived address of the recipient's page, which uses no opener and logs nothing."""
    return await sending.create_preview(session, runtime.settings, member, share_id)
