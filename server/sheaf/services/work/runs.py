"""Starting a run, logging its steps, and abandoning it."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import ConflictError, InvalidInputError, NoAccessError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.events import Event
from sheaf.models.files import StoredFile
from sheaf.models.work import Run, StepLog, Template
from sheaf.schemas.runs import RunCreate, RunDetail, StepLogCreate, StepLogEntry
from sheaf.services.access import require_staff
from sheaf.services.events import publish_change, publish_event
from sheaf.services.files import get_attachable_file
from sheaf.services.locks import lock_client_id
from sheaf.services.work.run_details import describe_step_log, get_run, load_readable_run


async def start_run(session: AsyncSession, member: Member, body: RunCreate) -> RunDetail:
    require_staff(member)
    if body.id is not None:
        await lock_client_id(session, body.id)
        if existing := await session.get(Run, body.id):
            if (existing.member_id, existing.template_id) != (member.id, body.template_id):
                raise NoAccessError
            return await get_run(session, member, existing.id)
    # The shared lock waits for a concurrent removal, so no run starts after `abandon_open_runs`.
    member_status = await session.scalar(
        select(Member.status).where(Member.id == member.id).with_for_update(read=True)
    )
    template = await session.scalar(
        select(Template).where(
            Template.id == body.template_id,
            Template.company_id == member.company_id,
            Template.deleted_at.is_(None),
        )
    )
    if template is None or member_status != "active":
        raise NoAccessError
    if not template.active:
        raise ConflictError("template_inactive", "This template is no longer in use.")
    run = Run(
        id=body.id or uuid4(),
        company_id=member.company_id,
        member_id=member.id,
        template_id=template.id,
        name=template.name,
        steps=template.steps,
        step_count=len(template.steps),
    )
    session.add(run)
    await session.flush()
    await publish_change(session, run.company_id, "run", run.id)
    return await get_run(session, member, run.id)


async def _lock_own_run(session: AsyncSession, member: Member, run_id: UUID) -> Run:
    run, runner = await load_readable_run(session, member, run_id)
    if runner.id != member.id:
        raise NotAllowedError("Only the member who started this run can change it.")
    await session.refresh(run, with_for_update={"key_share": True})
    return run


def _require_in_progress(run: Run) -> None:
    if run.status != "in_progress":
        raise ConflictError("run_ended", "This run has already ended.")


def _validate_step(run: Run, body: StepLogCreate) -> None:
    _require_in_progress(run)
    next_order = run.completed_step_count + 1
    if body.order < next_order:
        raise ConflictError("step_already_done", f"Step {body.order} is already finished.")
    if body.order > next_order:
        raise ConflictError("step_out_of_order", f"Finish step {next_order} first.")
    if run.steps[body.order - 1]["needs_attachment"] and body.file_ref is None:
        raise InvalidInputError("attachment_required", "Attach a file to finish this step.")


async def _find_resent_step(
    session: AsyncSession, run: Run, step_log_id: UUID
) -> StepLogEntry | None:
    await lock_client_id(session, step_log_id)
    step_log = await session.get(StepLog, step_log_id)
    if step_log is None:
        return None
    if step_log.run_id != run.id:
        raise NoAccessError
    file = await session.get(StoredFile, step_log.file_ref) if step_log.file_ref else None
    return describe_step_log(run, step_log, file)


async def complete_step(
    session: AsyncSession, member: Member, run_id: UUID, body: StepLogCreate
) -> StepLogEntry:
    run = await _lock_own_run(session, member, run_id)
    if body.id is not None and (first_result := await _find_resent_step(session, run, body.id)):
        return first_result
    _validate_step(run, body)
    file = await get_attachable_file(session, member, body.file_ref) if body.file_ref else None
    step_log = StepLog(
        id=body.id or uuid4(),
        company_id=run.company_id,
        run_id=run.id,
        order=body.order,
        note=body.note,
        file_ref=body.file_ref,
        at=get_current_time(),
    )
    session.add(step_log)
    run.completed_step_count = body.order
    run.updated_at = step_log.at
    if run.completed_step_count == run.step_count:
        run.status = "done"
        run.done_at = step_log.at
    entry = describe_step_log(run, step_log, file)
    event = Event(
        company_id=run.company_id,
        type="step_done",
        actor_id=member.id,
        run_id=run.id,
        payload={
            "order": entry.order,
            "step_title": entry.title,
            "is_run_done": run.status == "done",
        },
    )
    await publish_change(session, run.company_id, "run", run.id)
    await publish_event(session, event, [member.superior_id] if member.superior_id else [])
    return entry


async def _mark_abandoned(session: AsyncSession, run: Run, reason: str) -> None:
    run.status = "abandoned"
    run.abandon_reason = reason
    run.done_at = run.updated_at = get_current_time()
    await publish_change(session, run.company_id, "run", run.id)


async def abandon_run(
    session: AsyncSession, member: Member, run_id: UUID, reason: str
) -> RunDetail:
    run = await _lock_own_run(session, member, run_id)
    _require_in_progress(run)
    await _mark_abandoned(session, run, reason)
    return await get_run(session, member, run.id)


async def abandon_open_runs(session: AsyncSession, member_id: UUID, reason: str) -> None:
    """Abandon the runs of a member who is being removed. Their record shows `reason`."""
    await session.execute(
        select(Member.id).where(Member.id == member_id).with_for_update(key_share=True)
    )
    runs = await session.scalars(
        select(Run)
        .where(Run.member_id == member_id, Run.status == "in_progress")
        .with_for_update(key_share=True)
    )
    for run in runs:
        await _mark_abandoned(session, run, reason)
