from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Session
from sheaf.schemas.versions import SavedVersion, VersionCreate
from sheaf.services import versions

router = APIRouter(prefix="/documents/{document_id}", tags=["versions"])


@router.post("/versions", status_code=201)
async def save_version(
    document_id: UUID, body: VersionCreate, session: Session, member: CurrentMember
) -> SavedVersion:
    version = await versions.save_version(session, member, document_id, body)
    return SavedVersion.model_validate(version)
