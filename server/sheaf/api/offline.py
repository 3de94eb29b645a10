from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Session
from sheaf.schemas.offline import CacheCheck, CacheCheckRequest
from sheaf.services import cache_checks

router = APIRouter(tags=["offline"])


@router.post("/cache-checks")
async def check_cache(
    body: CacheCheckRequest, session: Session, member: CurrentMember
) -> CacheCheck:
    return await cache_checks.check_cache(session, member, body)
