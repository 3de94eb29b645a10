"""The `job` table: enqueue in the caller's transaction, claim under a lease, retry with backoff."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.jobs import Job, QueueName

LEASE_DURATION = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=10)


def enqueue_job(
    session: AsyncSession,
    queue: QueueName,
    kind: str,
    payload: dict[str, Any],
    run_at: datetime | None = None,
) -> Job:
    job = Job(queue=queue, kind=kind, payload=payload, run_at=run_at or get_current_time())
    session.add(job)
    return job


async def claim_job(session: AsyncSession, queue: QueueName) -> Job | None:
    """The attempt is counted here, so that a job that kills its worker is not retried forever."""
    now = get_current_time()
    next_job_id = (
        select(Job.id)
        .where(Job.queue == queue, Job.run_at <= now, Job.failed_at.is_(None))
        .order_by(Job.run_at, Job.id)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    return await session.scalar(
        update(Job)
        .where(Job.id == next_job_id)
        .values(run_at=now + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
        .returning(Job)
    )


async def _update_claimed_job(session: AsyncSession, job: Job, **values: Any) -> None:
    """Changes nothing once another worker has claimed the job again."""
    await session.execute(
        update(Job).where(Job.id == job.id, Job.attempt_count == job.attempt_count).values(**values)
    )


async def renew_lease(session: AsyncSession, job: Job) -> None:
    await _update_claimed_job(session, job, run_at=get_current_time() + LEASE_DURATION)


async def complete_job(session: AsyncSession, job: Job) -> None:
    await session.execute(delete(Job).where(Job.id == job.id))


async def schedule_retry(session: AsyncSession, job: Job, error_name: str) -> None:
    delay = min(timedelta(seconds=2 ** min(job.attempt_count, 16)), MAX_RETRY_DELAY)
    await _update_claimed_job(
        session, job, run_at=get_current_time() + delay, last_error=error_name
    )


async def fail_job(session: AsyncSession, job: Job) -> None:
    await _update_claimed_job(session, job, failed_at=get_current_time())
