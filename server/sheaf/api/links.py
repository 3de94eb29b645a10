from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page
from sheaf.schemas.links import LinkCreate, LinkedDocument
from sheaf.services import links

router = APIRouter(prefix="/documents/{document_id}/links", tags=["links"])


@router.get("")
async def list_links(
    document_id: UUID, paging: Paging, session: Session, member: CurrentMember
) -> Page[LinkedDocument]:
    return await links.list_links(session, member, document_id, paging.cursor, paging.limit)


@router.post("", status_code=201)
async def create_link(
    document_id: UUID, body: LinkCreate, session: Session, member: CurrentMember
) -> LinkedDocument:
    return await links.create_link(session, member, document_id, body.document_id)


@router.delete("/{linked_document_id}", status_code=204)
async def delete_link(
    document_id: UUID, linked_document_id: UUID, session: Session, member: CurrentMember
) -> None:
    await links.delete_link(session, member, document_id, linked_document_id)
