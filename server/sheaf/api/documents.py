from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, RuntimeDependency, Session
from sheaf.content.query_parser import MAX_QUERY_LENGTH
from sheaf.schemas.common import PositiveInteger
from sheaf.schemas.documents import DocumentCreate, DocumentDetail, DocumentUpdate, ReadMarkUpdate
from sheaf.schemas.previews import FirstView
from sheaf.services import document_details, documents, first_view, read_marks

router = APIRouter(prefix="/documents", tags=["documents"])


@router.post("", status_code=201)
async def create_document(
    body: DocumentCreate, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> DocumentDetail:
    document = await documents.create_document(session, member, body)
    return await document_details.get_document(session, runtime.settings, member, document.id)


@router.get("/{document_id}")
async def get_document(
    document_id: UUID, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> DocumentDetail:
    return await document_details.get_document(session, runtime.settings, member, document_id)


@router.get("/{document_id}/first-view")
async def get_first_view(
    document_id: UUID,
    runtime: RuntimeDependency,
    session: Session,
    member: CurrentMember,
    version: PositiveInteger | None = None,
    page: PositiveInteger = 1,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
) -> FirstView:
    """Needs no file ref, so a client can request it in parallel with the document."""
    return await first_view.get_first_view(
        session,
        runtime.storage,
        member,
        document_id,
        version_number=version,
        first_page_number=page,
        query=q,
    )


@router.patch("/{document_id}")
async def rename_document(
    document_id: UUID,
    body: DocumentUpdate,
    runtime: RuntimeDependency,
    session: Session,
    member: CurrentMember,
) -> DocumentDetail:
    await documents.rename_document(session, member, document_id, body.title)
    return await document_details.get_document(session, runtime.settings, member, document_id)


@router.put("/{document_id}/read-mark", status_code=204)
async def set_read_mark(
    document_id: UUID, body: ReadMarkUpdate, session: Session, member: CurrentMember
) -> None:
    await read_marks.set_read_mark(session, member, document_id, body.version_number)
