"""Creating and renaming documents."""

import secrets
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ConflictError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.grants import Action
from sheaf.schemas.documents import DocumentCreate
from sheaf.services.access import get_document_access, get_folder_access
from sheaf.services.events import follow_created_document, publish_change
from sheaf.services.locks import lock_client_id, lock_folder
from sheaf.services.search import index_document
from sheaf.services.versions import Content, insert_version, prepare_content, publish_version

# Without 0, 1, i, l and o, which are confused when an address is read aloud or typed.
SLUG_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
SLUG_LENGTH = 12


async def insert_document(
    session: AsyncSession,
    creator: Member,
    folder_id: UUID,
    title: str,
    content: Content,
    document_id: UUID | None = None,
) -> Document:
    """Store a document that has no version yet; `insert_version` must follow."""
    document = Document(
        id=document_id or uuid4(),
        company_id=creator.company_id,
        folder_id=folder_id,
        slug="".join(secrets.choice(SLUG_ALPHABET) for _ in range(SLUG_LENGTH)),
        title=title,
        type=content.document_type,
        current_version=0,
        created_by_id=creator.id,
        updated_by_id=creator.id,
    )
    session.add(document)
    await session.flush()
    return document


async def create_document(session: AsyncSession, member: Member, body: DocumentCreate) -> Document:
    action: Action = "upload" if body.file_ref else "create_document"
    await lock_folder(session, body.folder_id)
    await get_folder_access(session, member, body.folder_id, action)
    if body.id is not None:
        await lock_client_id(session, body.id)
        if repeated := await session.get(Document, body.id):
            if (repeated.folder_id, repeated.created_by_id) != (body.folder_id, member.id):
                raise ConflictError("id_in_use", f"id {body.id} is already in use")
            return repeated
    content = await prepare_content(session, member, body)
    document = await insert_document(session, member, body.folder_id, body.title, content, body.id)
    version = await insert_version(session, member, document, content, body.note)
    await follow_created_document(session, member, document)
    await publish_version(session, version)
    return document


async def rename_document(
    session: AsyncSession, member: Member, document_id: UUID, title: str
) -> Document:
    access = await get_document_access(session, member, document_id, "rename", for_update=True)
    access.document.title = title
    await session.flush()
    await index_document(session, document_id)
    await publish_change(session, member.company_id, "document", document_id)
    return access.document
