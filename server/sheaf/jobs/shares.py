from datetime import timedelta

from sheaf.jobs.definitions import PeriodicTask
from sheaf.runtime import Runtime
from sheaf.services.shares.expiry_warnings import warn_of_next_expiring_share


async def warn_of_expiring_shares(runtime: Runtime) -> None:
    """One transaction per share, because publishing an event is a transaction's last step."""
    has_warned = True
    while has_warned:
        async with runtime.sessions.begin() as session:
            has_warned = await warn_of_next_expiring_share(session)


PERIODIC_TASKS = [PeriodicTask(warn_of_expiring_shares, timedelta(minutes=1))]
