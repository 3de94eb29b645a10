from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.schemas.documents import DocumentDetail
from sheaf.schemas.files import FileSummary
from sheaf.services.access import get_document_actions, get_grantable_roles, get_visible_paths
from sheaf.services.item_rows import select_document_rows
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.participants import describe_participant
from sheaf.services.previews import describe_preview
from sheaf.services.review_summary import get_review_summary
from sheaf.settings import Settings

# Aliases keep the subqueries of `select_document_rows` from correlating with these joins.
_version = aliased(Version, name="current_version_row")
_author = aliased(Member, name="author")
_file = aliased(StoredFile, name="current_file")

DETAIL_STATEMENT = (
    select_document_rows(BOUND_MEMBER)
    .add_columns(_version.content_html, _author, _file)
    .join(
        _version,
        and_(_version.document_id == Document.id, _version.number == Document.current_version),
    )
    .join(_author, _author.id == _version.author_id)
    .outerjoin(_file, _file.id == _version.file_ref)
    .where(Document.id == bindparam("document_id"))
)


async def get_document(
    session: AsyncSession, settings: Settings, member: Member, document_id: UUID
) -> DocumentDetail:
    parameters = get_member_parameters(member) | {"document_id": document_id}
    row = (await session.execute(DETAIL_STATEMENT, parameters)).one_or_none()
    if row is None:
        raise NoAccessError
    document, file = row.Document, row.current_file
    paths = await get_visible_paths(session, member, [document.folder_id])
    return DocumentDetail(
        id=document.id,
        slug=document.slug,
        address=f"{settings.public_url}/d/{document.slug}",
        title=document.title,
        kind=document.kind,
        document_type=document.type,
        file_extension=document.file_extension,
        path=paths[document.folder_id],
        current_version=document.current_version,
        last_viewed_version=row.last_viewed_version,
        approval_status=document.approval_status,
        review=await get_review_summary(session, member, document),
        is_following=row.is_following,
        role=row.role,
        allowed_actions=get_document_actions(member, document, row.role),
        grantable_roles=get_grantable_roles(member, row.role),
        created_by_id=document.created_by_id,
        updated_by=describe_participant(member, row.author, in_collect=row.in_collect),
        updated_at=document.updated_at,
        content_html=row.content_html,
        file=FileSummary.from_file(file) if file else None,
        preview=describe_preview(file) if file else None,
        processing_status=file.processing_status if file else "done",
    )
