import asyncio
import contextlib
import signal
from functools import cache
from itertools import chain

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sheaf import jobs
from sheaf.clock import get_current_time
from sheaf.content.landlock import FIRST_NETWORK_ABI_VERSION, get_abi_version
from sheaf.discovery import collect_attributes
from sheaf.jobs.definitions import JobHandler, PeriodicTask
from sheaf.models.jobs import Job, QueueName
from sheaf.observability import JOB_COUNT, JOB_DELAY
from sheaf.runtime import Runtime
from sheaf.services import job_queue

logger = structlog.get_logger()

CONSUMER_COUNTS: dict[QueueName, int] = {
    "extraction": 2,
    "conversion": 1,
    "delivery": 2,
    "bulk": 2,
    "import": 2,
}
POLL_INTERVAL_SECONDS = 0.5


@cache
def get_handlers() -> dict[str, JobHandler]:
    return {handler.kind: handler for handler in chain(*collect_attributes(jobs, "HANDLERS"))}


def get_periodic_tasks() -> list[PeriodicTask]:
    return list(chain(*collect_attributes(jobs, "PERIODIC_TASKS")))


async def _keep_lease(runtime: Runtime, job: Job) -> None:
    while True:
        await asyncio.sleep(job_queue.LEASE_DURATION.total_seconds() / 3)
        try:
            async with runtime.sessions.begin() as session:
                await job_queue.renew_lease(session, job)
        except Exception as error:
            logger.warning("lease_renewal_failed", job_id=job.id, error=type(error).__name__)


async def _run_claimed_job(runtime: Runtime, job: Job) -> None:
    handler = get_handlers()[job.kind]
    if job.attempt_count > handler.max_attempts:
        logger.error("job_abandoned", job_id=job.id, kind=job.kind)
        if handler.on_failure:
            await handler.on_failure(runtime, job.payload)
        async with runtime.sessions.begin() as session:
            await job_queue.fail_job(session, job)
        return

    lease_task = asyncio.create_task(_keep_lease(runtime, job))
    try:
        await handler.run(runtime, job.payload)
    finally:
        lease_task.cancel()
    async with runtime.sessions.begin() as session:
        await job_queue.complete_job(session, job)


async def run_next_job(runtime: Runtime, queue: QueueName) -> bool:
    """Return whether a job was due. A job that raises is scheduled again, and the error raised."""
    async with runtime.sessions.begin() as session:
        job = await job_queue.claim_job(session, queue)
    if job is None:
        return False
    if job.attempt_count == 1:
        JOB_DELAY.labels(queue).observe((get_current_time() - job.created_at).total_seconds())
    try:
        await _run_claimed_job(runtime, job)
    except Exception as error:
        JOB_COUNT.labels(job.kind, "failed").inc()
        error.add_note(f"job {job.id} of kind {job.kind}, attempt {job.attempt_count}")
        async with runtime.sessions.begin() as session:
            await job_queue.schedule_retry(session, job, type(error).__name__)
        raise
    JOB_COUNT.labels(job.kind, "finished").inc()
    return True


async def _consume_queue(runtime: Runtime, queue: QueueName, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        try:
            if await run_next_job(runtime, queue):
                continue
        except Exception:
            logger.exception("job_failed", queue=queue)
        with contextlib.suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), POLL_INTERVAL_SECONDS)


def warn_if_unconfined() -> None:
    if (abi_version := get_abi_version()) < FIRST_NETWORK_ABI_VERSION:
        logger.warning(
            "libreoffice_unconfined",
            detail="An uploaded file can make LibreOffice load URLs or the server's files. "
            "Run the worker on Linux 6.7 or later with Landlock enabled.",
            landlock_abi_version=abi_version,
            required_abi_version=FIRST_NETWORK_ABI_VERSION,
        )


async def run_worker(runtime: Runtime) -> None:
    """Run until SIGINT or SIGTERM, then finish the jobs in progress."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for task in get_periodic_tasks():
        scheduler.add_job(
            task.run,
            "interval",
            args=[runtime],
            seconds=task.interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    logger.info("worker_started")
    warn_if_unconfined()
    await asyncio.gather(
        *(
            _consume_queue(runtime, queue, stop_event)
            for queue, consumer_count in CONSUMER_COUNTS.items()
            for _ in range(consumer_count)
        )
    )
    scheduler.shutdown(wait=False)
    await runtime.engine.dispose()
