from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page, PositiveInteger
from sheaf.schemas.diffs import VersionDiff
from sheaf.schemas.version_history import SaveImpact, VersionDetail, VersionRestore, VersionSummary
from sheaf.schemas.versions import SavedVersion, VersionCreate
from sheaf.services import diffs, version_history, versions

router = APIRouter(prefix="/documents/{document_id}", tags=["versions"])


@router.post("/versions", status_code=201)
async def save_version(
    document_id: UUID, body: VersionCreate, session: Session, member: CurrentMember
) -> SavedVersion:
    version = await versions.save_version(session, member, document_id, body)
    return SavedVersion.model_validate(version)


@router.get("/versions")
async def list_versions(
    document_id: UUID, paging: Paging, session: Session, member: CurrentMember
) -> Page[VersionSummary]:
    return await version_history.list_versions(
        session, member, document_id, paging.cursor, paging.limit
    )


@router.get("/versions/{number}")
async def get_version(
    document_id: UUID, number: PositiveInteger, session: Session, member: CurrentMember
) -> VersionDetail:
    return await version_history.get_version(session, member, document_id, number)


@router.post("/versions/{number}/restore", status_code=201)
async def restore_version(
    document_id: UUID,
    number: PositiveInteger,
    body: VersionRestore,
    session: Session,
    member: CurrentMember,
) -> SavedVersion:
    version = await versions.restore_version(session, member, document_id, number, body)
    return SavedVersion.model_validate(version)


@router.get("/save-impact")
async def get_save_impact(document_id: UUID, session: Session, member: CurrentMember) -> SaveImpact:
    return await version_history.get_save_impact(session, member, document_id)


@router.get("/diff", response_model=VersionDiff)
async def compare_versions(
    document_id: UUID,
    session: Session,
    member: CurrentMember,
    from_number: Annotated[PositiveInteger | None, Query(alias="from")] = None,
    to_number: Annotated[PositiveInteger | None, Query(alias="to")] = None,
    includes_file_text: Annotated[bool, Query(alias="includeFileText")] = False,
) -> Response:
    """`to` defaults to the current version, and `from` to the version before `to`.

    A diff of files has no blocks, unless `includeFileText` asks for their extracted text.
    """
    diff_json = await diffs.compare_versions(
        session,
        member,
        document_id,
        (from_number, to_number),
        includes_file_text=includes_file_text,
    )
    return Response(diff_json, media_type="application/json")
