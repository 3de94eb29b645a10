"""A work record as CSV, with one row per step log."""

from collections.abc import AsyncIterator, Iterator
from zoneinfo import ZoneInfo

from sheaf.content.csv_text import BYTE_ORDER_MARK, Cell, format_csv_rows
from sheaf.models.companies import Member
from sheaf.models.work import RunStatus
from sheaf.runtime import Runtime
from sheaf.schemas.runs import RecordedRun
from sheaf.services.work.date_range import DateRange
from sheaf.services.work.records import select_recorded_runs
from sheaf.services.work.run_details import add_step_logs, load_run_page

RUNS_PER_BATCH = 100
COLUMN_NAMES = [
    "Member",
    "Run",
    "Status",
    "Started",
    "Ended",
    "Reason abandoned",
    "Time zone",
    "Step",
    "Step title",
    "Note",
    "Attachment",
    "Step finished",
]
STATUS_LABELS: dict[RunStatus, str] = {
    "in_progress": "In progress",
    "done": "Done",
    "abandoned": "Abandoned",
}


def _build_rows(subject: Member, run: RecordedRun, time_zone: ZoneInfo) -> Iterator[list[Cell]]:
    run_cells: list[Cell] = [
        subject.display_name,
        run.name,
        STATUS_LABELS[run.status],
        run.started_at.astimezone(time_zone),
        run.done_at.astimezone(time_zone) if run.done_at else None,
        run.abandon_reason,
        time_zone.key,
    ]
    if not run.step_logs:
        yield run_cells + [None] * (len(COLUMN_NAMES) - len(run_cells))
    for entry in run.step_logs:
        file_name = entry.file.name if entry.file else None
        finished_at = entry.at.astimezone(time_zone)
        yield [*run_cells, entry.order, entry.title, entry.note, file_name, finished_at]


async def stream_record_csv(
    runtime: Runtime, subject: Member, date_range: DateRange
) -> AsyncIterator[str]:
    """Each batch has its own session, so that a slow download holds no connection."""
    yield BYTE_ORDER_MARK + format_csv_rows([COLUMN_NAMES])
    statement = select_recorded_runs(subject.id, date_range)
    cursor = None
    while True:
        async with runtime.sessions() as session:
            runs, cursor = await load_run_page(session, statement, cursor, RUNS_PER_BATCH)
            recorded_runs = await add_step_logs(session, runs)
        yield format_csv_rows(
            row for run in recorded_runs for row in _build_rows(subject, run, date_range.time_zone)
        )
        if cursor is None:
            return
