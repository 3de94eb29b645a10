from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.companies import Member
from sheaf.models.documents import Document, ReadMark, Version
from sheaf.models.files import StoredFile
from sheaf.schemas.common import Person
from sheaf.schemas.documents import ApprovalProgress, DocumentDetail
from sheaf.schemas.files import FileSummary
from sheaf.services.access import get_document_access, get_grantable_roles, get_visible_paths
from sheaf.settings import Settings


async def _get_approval_progress(
    session: AsyncSession, document: Document
) -> ApprovalProgress | None:
    if document.approval_status != "pending":
        return None
    statement = (
        select(func.count().filter(Approver.decision == "approve"), func.count())
        .join_from(Approver, ApprovalRequest, ApprovalRequest.id == Approver.approval_id)
        .where(ApprovalRequest.document_id == document.id, ApprovalRequest.status == "pending")
    )
    approved_count, approver_count = (await session.execute(statement)).one()
    return ApprovalProgress(approved_count=approved_count, approver_count=approver_count)


async def get_document(
    session: AsyncSession, settings: Settings, member: Member, document_id: UUID
) -> DocumentDetail:
    access = await get_document_access(session, member, document_id)
    document = access.document
    statement = (
        select(Version.content_html, Member, StoredFile, ReadMark.last_viewed_version)
        .join_from(Version, Member, Member.id == Version.author_id)
        .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
        .outerjoin(
            ReadMark, and_(ReadMark.document_id == document.id, ReadMark.member_id == member.id)
        )
        .where(Version.document_id == document.id, Version.number == document.current_version)
    )
    content_html, author, file, last_viewed_version = (await session.execute(statement)).one()
    paths = await get_visible_paths(session, member, [document.folder_id])
    return DocumentDetail(
        id=document.id,
        slug=document.slug,
        address=f"{settings.public_url}/d/{document.slug}",
        title=document.title,
        kind=document.kind,
        document_type=document.type,
        path=paths[document.folder_id],
        current_version=document.current_version,
        last_viewed_version=last_viewed_version,
        approval_status=document.approval_status,
        approval_progress=await _get_approval_progress(session, document),
        role=access.role,
        allowed_actions=access.actions,
        grantable_roles=get_grantable_roles(member, access.role),
        created_by_id=document.created_by_id,
        updated_by=Person.model_validate(author),
        updated_at=document.updated_at,
        content_html=content_html,
        file=FileSummary.from_file(file) if file else None,
        processing_status=file.processing_status if file else "done",
    )
