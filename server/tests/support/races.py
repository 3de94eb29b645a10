"""Runs a request against a transaction that is still open, so that a race has a fixed order."""

import asyncio
from uuid import UUID

from sqlalchemy import text

from sheaf.services.members import load_member

TIMEOUT_SECONDS = 30
LOCK_WAIT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked_or_done(runtime, task):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not task.done():
            async with runtime.sessions() as session:
                if await session.scalar(LOCK_WAIT_STATEMENT):
                    return
            await asyncio.sleep(0.01)


async def send_during_transaction(user, change, request):
    """Run `change(session, member)` as `user`, and commit once `request` waits for a lock."""
    async with user.runtime.sessions.begin() as session:
        await change(session, await load_member(session, UUID(user.id)))
        await session.flush()
        task = asyncio.ensure_future(request)
        await wait_until_blocked_or_done(user.runtime, task)
    return await task
