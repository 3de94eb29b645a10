from datetime import timedelta

from sqlalchemy import delete

from sheaf.clock import get_current_time
from sheaf.jobs.definitions import PeriodicTask
from sheaf.models.accounts import RateLimit, SignInCode
from sheaf.runtime import Runtime
from sheaf.services.files import delete_unreferenced_files
from sheaf.services.sessions import end_sessions, is_session_valid
from sheaf.services.trash import purge_expired_items


async def purge_trash(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await purge_expired_items(session)
    await delete_unreferenced_files(runtime)


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.sessions.begin() as session:
        await session.execute(delete(RateLimit).where(RateLimit.resets_at <= now))
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await end_sessions(session, ~is_session_valid())


PERIODIC_TASKS = [
    PeriodicTask(purge_trash, timedelta(hours=1)),
    PeriodicTask(delete_expired_credentials, timedelta(hours=1)),
]
