from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.reminders import (
    ReminderCreate,
    ReminderItem,
    ReminderList,
    ReminderSnooze,
    ReminderUpdate,
)
from sheaf.services.reminders import editing, listing

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.get("")
async def list_reminders(
    session: Session,
    member: CurrentMember,
    paging: Paging,
    status: listing.ReminderFilter = "scheduled",
    target_id: Annotated[UUID | None, Query(alias="targetId")] = None,
) -> ReminderList:
    return await listing.list_reminders(
        session, member, status, target_id, paging.cursor, paging.limit
    )


@router.post("", status_code=201)
async def create_reminder(
    body: ReminderCreate, session: Session, member: CurrentMember
) -> ReminderItem:
    return await editing.create_reminder(session, member, body)


@router.get("/{reminder_id}")
async def get_reminder(reminder_id: UUID, session: Session, member: CurrentMember) -> ReminderItem:
    return await listing.describe_reminder(session, member, reminder_id)


@router.patch("/{reminder_id}")
async def update_reminder(
    reminder_id: UUID, body: ReminderUpdate, session: Session, member: CurrentMember
) -> ReminderItem:
    return await editing.update_reminder(session, member, reminder_id, body)


@router.post("/{reminder_id}/done")
async def complete_reminder(
    reminder_id: UUID, session: Session, member: CurrentMember
) -> ReminderItem:
    return await editing.complete_reminder(session, member, reminder_id)


@router.post("/{reminder_id}/snooze")
async def snooze_reminder(
    reminder_id: UUID, body: ReminderSnooze, session: Session, member: CurrentMember
) -> ReminderItem:
    return await editing.snooze_reminder(session, member, reminder_id, body.until)


@router.delete("/{reminder_id}", status_code=204)
async def delete_reminder(reminder_id: UUID, session: Session, member: CurrentMember) -> None:
    await editing.delete_reminder(session, member, reminder_id)
