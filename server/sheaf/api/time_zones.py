from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember
from sheaf.schemas.common import Page
from sheaf.schemas.time_zones import TimeZone
from sheaf.services import time_zones

router = APIRouter(tags=["notifications"])


@router.get("/time-zones")
async def list_time_zones(_member: CurrentMember) -> Page[TimeZone]:
    """The choices for `timeZone`, as one page. A phone's JavaScript engine cannot list them."""
    return Page(items=time_zones.list_time_zones())
