"""Move, trash, restore and purge, which are the same routes for folders and for documents."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page
from sheaf.schemas.items import ItemType, MoveImpact, MoveRequest, RestoreRequest, TrashItem
from sheaf.services import moves, trash

DestinationId = Annotated[UUID, Query(alias="destinationId")]


def create_item_router(item_type: ItemType) -> APIRouter:
    item_router = APIRouter(prefix=f"/{item_type}s/{{{item_type}_id}}")
    id_parameter = Path(alias=f"{item_type}_id")

    @item_router.post("/move", status_code=204)
    async def move_item(
        item_id: Annotated[UUID, id_parameter],
        body: MoveRequest,
        session: Session,
        member: CurrentMember,
    ) -> None:
        await moves.move_item(session, member, item_type, item_id, body.destination_id)

    @item_router.get("/move-impact")
    async def get_move_impact(
        item_id: Annotated[UUID, id_parameter],
        destination_id: DestinationId,
        session: Session,
        member: CurrentMember,
    ) -> MoveImpact:
        return await moves.get_move_impact(session, member, item_type, item_id, destination_id)

    @item_router.delete("", status_code=204)
    async def trash_item(
        item_id: Annotated[UUID, id_parameter], session: Session, member: CurrentMember
    ) -> None:
        await trash.trash_item(session, member, item_type, item_id)

    @item_router.post("/restore", status_code=204)
    async def restore_item(
        item_id: Annotated[UUID, id_parameter],
        session: Session,
        member: CurrentMember,
        body: RestoreRequest | None = None,
    ) -> None:
        destination_id = body.destination_id if body else None
        await trash.restore_item(session, member, item_type, item_id, destination_id)

    @item_router.get("/restore-impact")
    async def get_restore_impact(
        item_id: Annotated[UUID, id_parameter],
        destination_id: DestinationId,
        session: Session,
        member: CurrentMember,
    ) -> MoveImpact:
        return await trash.get_restore_impact(session, member, item_type, item_id, destination_id)

    @item_router.post("/purge", status_code=204)
    async def purge_item(
        item_id: Annotated[UUID, id_parameter], session: Session, member: CurrentMember
    ) -> None:
        await trash.purge_item(session, member, item_type, item_id)

    return item_router


router = APIRouter(tags=["items"])
router.include_router(create_item_router("folder"))
router.include_router(create_item_router("document"))


@router.get("/trash")
async def list_trash(session: Session, member: CurrentMember, paging: Paging) -> Page[TrashItem]:
    return await trash.list_trash(session, member, paging.cursor, paging.limit)
