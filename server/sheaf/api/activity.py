from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.activity import (
    ActivityFilter,
    Feed,
    FeedItemUpdate,
    ReadCount,
    UnreadCount,
    ViewedTarget,
)
from sheaf.schemas.reminders import WaitingList
from sheaf.services.activity import feed
from sheaf.services.reminders import waiting

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("")
async def get_feed(
    session: Session,
    member: CurrentMember,
    paging: Paging,
    activity_filter: Annotated[ActivityFilter, Query(alias="filter")] = "all",
) -> Feed:
    return await feed.get_feed(session, member, activity_filter, paging.cursor, paging.limit)


@router.get("/waiting")
async def get_waiting_list(session: Session, member: CurrentMember) -> WaitingList:
    return await waiting.get_waiting_list(session, member)


@router.get("/unread-count")
async def get_unread_count(session: Session, member: CurrentMember) -> UnreadCount:
    return UnreadCount(unread_count=await feed.count_unread_items(session, member))


@router.post("/read-all")
async def mark_all_read(session: Session, member: CurrentMember) -> UnreadCount:
    await feed.mark_all_read(session, member)
    return await get_unread_count(session, member)


@router.post("/read")
async def mark_target_read(
    body: ViewedTarget, session: Session, member: CurrentMember
) -> ReadCount:
    return ReadCount(read_count=await feed.mark_target_read(session, member, body))


@router.patch("/{item_id}")
async def update_feed_item(
    item_id: UUID, body: FeedItemUpdate, session: Session, member: CurrentMember
) -> UnreadCount:
    await feed.update_item(session, member, item_id, body)
    return await get_unread_count(session, member)
