"""The reports of a member, each with their current run."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.work import Run
from sheaf.schemas.common import Page, Person
from sheaf.schemas.runs import RunSummary
from sheaf.schemas.work_records import TeamMember
from sheaf.services.access import require_staff
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.work.records import select_record_subjects

TEAM_CURSOR = TypeAdapter(tuple[bool, str, UUID])


def _select_team(viewer: Member) -> Select[Member]:
    has_record = select(Run.id).where(Run.member_id == Member.id).exists()
    return select_record_subjects(viewer).where(
        Member.id != viewer.id, (Member.status == "active") | has_record
    )


async def has_team(session: AsyncSession, viewer: Member) -> bool:
    return bool(await session.scalar(select(_select_team(viewer).exists())))


async def _load_open_runs(session: AsyncSession, member_ids: list[UUID]) -> dict[UUID, list[Run]]:
    """Each member's runs in progress, the most recently active first."""
    runs_by_member: dict[UUID, list[Run]] = {member_id: [] for member_id in member_ids}
    runs = await session.scalars(
        select(Run)
        .where(Run.member_id.in_(member_ids), Run.status == "in_progress")
        .order_by(Run.updated_at.desc())
    )
    for run in runs:
        runs_by_member[run.member_id].append(run)
    return runs_by_member


def _describe_report(report: Member, superior: Member | None, open_runs: list[Run]) -> TeamMember:
    return TeamMember(
        id=report.id,
        display_name=report.display_name,
        status=report.status,
        superior=Person.model_validate(superior) if superior else None,
        open_run_count=len(open_runs),
        current_run=RunSummary.model_validate(open_runs[0]) if open_runs else None,
    )


async def list_team(
    session: AsyncSession, viewer: Member, cursor: str | None, limit: int
) -> Page[TeamMember]:
    """Active reports by name, then the removed ones who have a record."""
    require_staff(viewer)
    superior = aliased(Member)
    sort_name = func.lower(Member.display_name)
    sort_key = (Member.status == "removed", sort_name, Member.id)
    statement = (
        _select_team(viewer)
        .add_columns(superior, sort_name)
        .outerjoin(superior, superior.id == Member.superior_id)
    )
    if cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, TEAM_CURSOR))
    rows = (await session.execute(statement.order_by(*sort_key).limit(limit + 1))).all()
    open_runs = await _load_open_runs(session, [row[0].id for row in rows[:limit]])
    page = Page[TeamMember](
        items=[_describe_report(row[0], row[1], open_runs[row[0].id]) for row in rows[:limit]]
    )
    if len(rows) > limit:
        last_report, _, last_name = rows[limit - 1]
        page.next_cursor = encode_cursor(last_report.status == "removed", last_name, last_report.id)
    return page
