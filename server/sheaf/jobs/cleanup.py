from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from sheaf.clock import get_current_time
from sheaf.jobs.definitions import JobHandler, PeriodicTask
from sheaf.models.accounts import RateLimit, SignInCode
from sheaf.runtime import Runtime
from sheaf.services.file_deletion import DELETION_JOB, delete_abandoned_uploads
from sheaf.services.purge import PURGE_JOB, purge_expired_items
from sheaf.services.sessions import end_sessions, is_session_valid

# With retries at most 10 minutes apart, this outlasts a storage outage of a week.
MAX_DELETION_ATTEMPTS = 1000


async def delete_stored_bytes(runtime: Runtime, payload: dict[str, Any]) -> None:
    await runtime.storage.delete_file(UUID(payload["ref"]))


async def run_scheduled_purge(runtime: Runtime, _payload: dict[str, Any]) -> None:
    await purge_expired_items(runtime)


async def purge_trash(runtime: Runtime) -> None:
    await purge_expired_items(runtime)
    async with runtime.sessions.begin() as session:
        await delete_abandoned_uploads(session)


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.sessions.begin() as session:
        await session.execute(delete(RateLimit).where(RateLimit.resets_at <= now))
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await end_sessions(session, ~is_session_valid())


HANDLERS = [
    JobHandler(DELETION_JOB, delete_stored_bytes, MAX_DELETION_ATTEMPTS),
    JobHandler(PURGE_JOB, run_scheduled_purge),
]
PERIODIC_TASKS = [
    PeriodicTask(purge_trash, timedelta(hours=1)),
    PeriodicTask(delete_expired_credentials, timedelta(hours=1)),
]
