from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse
from pydantic import Field

from sheaf.api.dependencies import CurrentMember, Paging, RuntimeDependency, Session
from sheaf.schemas.common import Page, TimeZoneName
from sheaf.schemas.work_records import RecordSummary, TeamMember, WorkRecord
from sheaf.services.work import record_export, records, team
from sheaf.services.work.date_range import DateRange

router = APIRouter(tags=["work records"])

Day = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]


async def get_date_range(
    member: CurrentMember,
    first_day: Annotated[Day | None, Query(alias="from")] = None,
    last_day: Annotated[Day | None, Query(alias="to")] = None,
    time_zone: Annotated[
        TimeZoneName | None,
        Query(alias="timeZone", description="Defaults to the caller's time zone"),
    ] = None,
) -> DateRange:
    return DateRange(first_day, last_day, ZoneInfo(time_zone or member.time_zone))


RequestedRange = Annotated[DateRange, Depends(get_date_range)]


@router.get("/members/{member_id}/record")
async def get_record(
    member_id: UUID,
    session: Session,
    member: CurrentMember,
    date_range: RequestedRange,
    paging: Paging,
) -> WorkRecord:
    return await records.get_record(
        session, member, member_id, date_range, paging.cursor, paging.limit
    )


@router.get("/members/{member_id}/record/summary")
async def summarize_record(
    member_id: UUID, session: Session, member: CurrentMember, date_range: RequestedRange
) -> RecordSummary:
    return await records.summarize_record(session, member, member_id, date_range)


@router.get("/members/{member_id}/record/export", response_class=StreamingResponse)
async def export_record(
    member_id: UUID,
    runtime: RuntimeDependency,
    session: Session,
    member: CurrentMember,
    date_range: RequestedRange,
) -> StreamingResponse:
    subject = await records.get_record_subject(session, member, member_id)
    return StreamingResponse(
        record_export.stream_record_csv(runtime, subject, date_range),
        media_type="text/csv",
        headers={
            "Content-Disposition": 'attachment; filename="work-record.csv"',
            "X-Content-Type-Options": "nosniff",
            "Cache-Control": "no-store",
        },
    )


@router.get("/team")
async def list_team(session: Session, member: CurrentMember, paging: Paging) -> Page[TeamMember]:
    return await team.list_team(session, member, paging.cursor, paging.limit)
