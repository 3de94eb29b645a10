from typing import Annotated

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page
from sheaf.schemas.members import MemberSummary
from sheaf.services import members

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(
    session: Session,
    member: CurrentMember,
    paging: Paging,
    q: Annotated[str, Query(max_length=100)] = "",
) -> Page[MemberSummary]:
    return await members.list_members(session, member, q.strip(), paging.cursor, paging.limit)
