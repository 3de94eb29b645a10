"""Reads runs together with their step logs."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.files import StoredFile
from sheaf.models.work import Run, StepLog
from sheaf.schemas.common import Page, Person
from sheaf.schemas.files import FileSummary
from sheaf.schemas.runs import RecordedRun, RunDetail, RunSummary, StepLogEntry
from sheaf.schemas.templates import Step
from sheaf.services.access import can_read_record, require_staff
from sheaf.services.pagination import TIME_CURSOR, decode_cursor, encode_cursor


def describe_step_log(run: Run, step_log: StepLog, file: StoredFile | None) -> StepLogEntry:
    return StepLogEntry(
        id=step_log.id,
        order=step_log.order,
        title=run.steps[step_log.order - 1]["title"],
        note=step_log.note,
        file=FileSummary.from_file(file) if file else None,
        at=step_log.at,
    )


async def add_step_logs(session: AsyncSession, runs: Sequence[Run]) -> list[RecordedRun]:
    runs_by_id = {run.id: run for run in runs}
    rows = await session.execute(
        select(StepLog, StoredFile)
        .outerjoin(StoredFile, StoredFile.id == StepLog.file_ref)
        .where(StepLog.run_id.in_(runs_by_id))
        .order_by(StepLog.run_id, StepLog.order)
    )
    entries: dict[UUID, list[StepLogEntry]] = defaultdict(list)
    for step_log, file in rows:
        run = runs_by_id[step_log.run_id]
        # A step that committed after `run` was read belongs to the next response.
        if step_log.order <= run.completed_step_count:
            entries[run.id].append(describe_step_log(run, step_log, file))
    return [
        RecordedRun(**dict(RunSummary.model_validate(run)), step_logs=entries[run.id])
        for run in runs
    ]


async def load_run_page(
    session: AsyncSession, statement: Select[Run], cursor: str | None, limit: int
) -> tuple[Sequence[Run], str | None]:
    """Return one page of `statement`, newest first, and the cursor of the next page."""
    if cursor:
        statement = statement.where(
            tuple_(Run.started_at, Run.id) < decode_cursor(cursor, TIME_CURSOR)
        )
    statement = statement.order_by(Run.started_at.desc(), Run.id.desc()).limit(limit + 1)
    runs = (await session.scalars(statement)).all()
    if len(runs) <= limit:
        return runs, None
    return runs[:limit], encode_cursor(runs[limit - 1].started_at, runs[limit - 1].id)


async def describe_runs(
    session: AsyncSession, viewer: Member, runner: Member, runs: Sequence[Run]
) -> list[RunDetail]:
    """`runner` is the member whom every run in `runs` belongs to."""
    superior = await session.get(Member, runner.superior_id) if runner.superior_id else None
    is_own = viewer.id == runner.id
    return [
        RunDetail(
            **dict(recorded_run),
            steps=[Step.model_validate(step) for step in run.steps],
            member=Person.model_validate(runner),
            superior=Person.model_validate(superior) if superior else None,
            allowed_actions=(
                ["complete_step", "abandon"] if is_own and run.status == "in_progress" else []
            ),
        )
        for run, recorded_run in zip(runs, await add_step_logs(session, runs), strict=True)
    ]


async def load_readable_run(
    session: AsyncSession, viewer: Member, run_id: UUID
) -> tuple[Run, Member]:
    statement = (
        select(Run, Member)
        .join(Member, Member.id == Run.member_id)
        .where(
            Run.id == run_id,
            Run.company_id == viewer.company_id,
            can_read_record(viewer, Run.member_id),
        )
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NoAccessError
    run, runner = row
    return run, runner


async def get_run(session: AsyncSession, viewer: Member, run_id: UUID) -> RunDetail:
    run, runner = await load_readable_run(session, viewer, run_id)
    return (await describe_runs(session, viewer, runner, [run]))[0]


async def list_open_runs(
    session: AsyncSession, member: Member, cursor: str | None, limit: int
) -> Page[RunDetail]:
    require_staff(member)
    statement = select(Run).where(Run.member_id == member.id, Run.status == "in_progress")
    runs, next_cursor = await load_run_page(session, statement, cursor, limit)
    return Page(items=await describe_runs(session, member, member, runs), next_cursor=next_cursor)
