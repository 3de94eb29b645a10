from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Session
from sheaf.models.grants import Role
from sheaf.schemas.grants import GrantCreate, GrantImpact, GrantList, GrantUpdate, SavedGrant
from sheaf.schemas.items import ItemType
from sheaf.services import grants

router = APIRouter(prefix="/grants", tags=["grants"])


@router.get("")
async def list_grants(
    target_type: Annotated[ItemType, Query(alias="targetType")],
    target_id: Annotated[UUID, Query(alias="targetId")],
    session: Session,
    member: CurrentMember,
) -> GrantList:
    return await grants.list_grants(session, member, target_type, target_id)


@router.post("", status_code=201)
async def save_grant(body: GrantCreate, session: Session, member: CurrentMember) -> SavedGrant:
    return SavedGrant.model_validate(await grants.save_grant(session, member, body))


@router.patch("/{grant_id}")
async def change_grant(
    grant_id: UUID, body: GrantUpdate, session: Session, member: CurrentMember
) -> SavedGrant:
    return SavedGrant.model_validate(
        await grants.change_grant(session, member, grant_id, body.role)
    )


@router.get("/{grant_id}/impact")
async def get_grant_impact(
    grant_id: UUID, session: Session, member: CurrentMember, role: Role | None = None
) -> GrantImpact:
    return await grants.get_grant_impact(session, member, grant_id, role)


@router.delete("/{grant_id}", status_code=204)
async def revoke_grant(grant_id: UUID, session: Session, member: CurrentMember) -> None:
    await grants.revoke_grant(session, member, grant_id)
