from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.folders import (
    FolderCreate,
    FolderDetail,
    FolderListing,
    FolderSort,
    FolderUpdate,
    SortDirection,
)
from sheaf.services import folder_listing, folders

router = APIRouter(prefix="/folders", tags=["folders"])


@router.post("", status_code=201)
async def create_folder(
    body: FolderCreate, session: Session, member: CurrentMember
) -> FolderDetail:
    return await folders.create_folder(session, member, body)


@router.get("/{folder_id}")
async def list_folder(
    folder_id: UUID,
    session: Session,
    member: CurrentMember,
    paging: Paging,
    sort: FolderSort = "updated",
    direction: SortDirection = "desc",
    folders_only: Annotated[bool, Query(alias="foldersOnly")] = False,
) -> FolderListing:
    options = folder_listing.ListingOptions(
        sort, direction, paging.cursor, paging.limit, folders_only
    )
    return await folder_listing.list_folder(session, member, folder_id, options)


@router.patch("/{folder_id}")
async def update_folder(
    folder_id: UUID, body: FolderUpdate, session: Session, member: CurrentMember
) -> FolderDetail:
    return await folders.update_folder(session, member, folder_id, body)
