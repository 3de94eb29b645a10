from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page
from sheaf.schemas.members import (
    MemberDetails,
    MemberScope,
    MemberSummary,
    MemberUpdate,
    RemovalImpact,
)
from sheaf.services import member_directory, member_removal, members, reporting_lines

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(
    session: Session,
    member: CurrentMember,
    paging: Paging,
    q: Annotated[str, Query(max_length=100)] = "",
    scope: MemberScope = "current",
) -> Page[MemberSummary]:
    return await members.list_members(
        session, member, scope, q.strip(), paging.cursor, paging.limit
    )


@router.get("/{member_id}")
async def get_member(member_id: UUID, session: Session, member: CurrentMember) -> MemberDetails:
    return await member_directory.get_member_details(session, member, member_id)


@router.patch("/{member_id}")
async def change_superior(
    member_id: UUID, body: MemberUpdate, session: Session, member: CurrentMember
) -> MemberSummary:
    report = await reporting_lines.change_superior(session, member, member_id, body.superior_id)
    return members.describe_member(member, report)


@router.get("/{member_id}/removal-impact")
async def get_removal_impact(
    member_id: UUID, session: Session, member: CurrentMember
) -> RemovalImpact:
    return await member_removal.get_removal_impact(session, member, member_id)


@router.delete("/{member_id}", status_code=204)
async def remove_member(
    member_id: UUID,
    session: Session,
    member: CurrentMember,
    end_access: Annotated[bool, Query(alias="endAccess")] = False,
) -> None:
    """The grants, shares and invites that they made pass to the Owner, unless `endAccess`."""
    await member_removal.remove_member(session, member, member_id, end_access=end_access)
