"""Runs queued jobs in the calling process, without a worker."""

from sheaf.jobs.runner import CONSUMER_COUNTS, run_next_job
from sheaf.runtime import Runtime


async def run_due_jobs(runtime: Runtime) -> None:
    """Run jobs until none is due in any queue."""
    while any([await run_next_job(runtime, queue) for queue in CONSUMER_COUNTS]):
        pass
