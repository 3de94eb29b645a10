from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.partners import PartnerList
from sheaf.services import partners

router = APIRouter(prefix="/folders/{folder_id}/partners", tags=["partners"])


@router.get("")
async def list_partners(
    folder_id: UUID, session: Session, member: CurrentMember, paging: Paging
) -> PartnerList:
    """`POST /invites` invites a partner, and resends an invite that is pending."""
    return await partners.list_partners(session, member, folder_id, paging.cursor, paging.limit)


@router.delete("/{member_id}", status_code=204)
async def remove_partner(
    folder_id: UUID, member_id: UUID, session: Session, member: CurrentMember
) -> None:
    await partners.remove_partner(session, member, folder_id, member_id)
