import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine
from structlog.testing import capture_logs

from sheaf.clock import get_current_time
from sheaf.jobs.definitions import JobHandler
from sheaf.jobs.runner import get_handlers, run_next_job, warn_if_unconfined
from sheaf.services.job_queue import LEASE_DURATION, claim_job, enqueue_job


@pytest.fixture
async def handler(runtime, monkeypatch):
    """The handler of one queued job."""
    handler = JobHandler("example", AsyncMock(), max_attempts=1, on_failure=AsyncMock())
    monkeypatch.setitem(get_handlers(), handler.kind, handler)
    async with runtime.sessions.begin() as session:
        enqueue_job(session, "delivery", handler.kind, {})
    return handler


async def claim_next_job(runtime, delay=timedelta(0)):
    with time_machine.travel(get_current_time() + delay):
        async with runtime.sessions.begin() as session:
            return await claim_job(session, "delivery")


async def test_simultaneous_workers_run_job_once(runtime, handler):
    await asyncio.gather(*(run_next_job(runtime, "delivery") for _ in range(5)))
    assert handler.run.await_count == 1


async def test_completed_job_is_not_claimed_again(runtime, handler):
    await run_next_job(runtime, "delivery")
    assert await claim_next_job(runtime, timedelta(days=1)) is None


async def test_job_of_dead_worker_is_claimed_after_its_lease(runtime, handler):
    await claim_next_job(runtime)
    assert await claim_next_job(runtime, LEASE_DURATION / 2) is None
    assert (await claim_next_job(runtime, LEASE_DURATION * 2)).attempt_count == 2


async def test_failed_job_is_retried_after_delay(runtime, handler):
    handler.run.side_effect = RuntimeError
    with pytest.raises(RuntimeError):
        await run_next_job(runtime, "delivery")
    assert (await claim_next_job(runtime, timedelta(seconds=3))).last_error == "RuntimeError"


async def test_job_without_attempts_left_calls_on_failure(runtime, handler):
    await claim_next_job(runtime)
    with time_machine.travel(get_current_time() + LEASE_DURATION * 2):
        await run_next_job(runtime, "delivery")
    assert (handler.run.await_count, handler.on_failure.await_count) == (0, 1)


@pytest.mark.parametrize(("abi_version", "warning_count"), [(0, 1), (3, 1), (4, 0)])
def test_worker_warns_when_landlock_cannot_confine(monkeypatch, abi_version, warning_count):
    monkeypatch.setattr("sheaf.jobs.runner.get_abi_version", lambda: abi_version)
    with capture_logs() as records:
        warn_if_unconfined()
    assert len(records) == warning_count
