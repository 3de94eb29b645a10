from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.common import Page
from sheaf.schemas.runs import RunAbandonment, RunCreate, RunDetail, StepLogCreate, StepLogEntry
from sheaf.services.work import run_details, runs

router = APIRouter(prefix="/runs", tags=["runs"])


@router.get("")
async def list_open_runs(
    session: Session, member: CurrentMember, paging: Paging
) -> Page[RunDetail]:
    """The caller's own runs in progress, newest first."""
    return await run_details.list_open_runs(session, member, paging.cursor, paging.limit)


@router.post("", status_code=201)
async def start_run(body: RunCreate, session: Session, member: CurrentMember) -> RunDetail:
    return await runs.start_run(session, member, body)


@router.get("/{run_id}")
async def get_run(run_id: UUID, session: Session, member: CurrentMember) -> RunDetail:
    return await run_details.get_run(session, member, run_id)


@router.post("/{run_id}/steps", status_code=201)
async def complete_step(
    run_id: UUID, body: StepLogCreate, session: Session, member: CurrentMember
) -> StepLogEntry:
    return await runs.complete_step(session, member, run_id, body)


@router.post("/{run_id}/abandon")
async def abandon_run(
    run_id: UUID, body: RunAbandonment, session: Session, member: CurrentMember
) -> RunDetail:
    return await runs.abandon_run(session, member, run_id, body.reason)
