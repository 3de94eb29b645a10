from datetime import timedelta

from sheaf.jobs.definitions import PeriodicTask
from sheaf.runtime import Runtime
from sheaf.services.activity import cleanup, feed
from sheaf.services.activity.email_delivery import send_due_emails
from sheaf.services.events.reminder_cancellation import cancel_reminders
from sheaf.services.reminders import scheduling


async def fire_due_reminders(runtime: Runtime) -> None:
    has_fired = True
    while has_fired:
        async with runtime.sessions.begin() as session:
            has_fired = await scheduling.fire_next_reminder(session)


async def cancel_obsolete_reminders(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await cancel_reminders(session, scheduling.is_obsolete())


async def wake_snoozed_items(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await feed.wake_snoozed_items(session)


async def delete_orphans(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as session:
        await cleanup.delete_orphans(session)


PERIODIC_TASKS = [
    PeriodicTask(fire_due_reminders, timedelta(seconds=1)),
    PeriodicTask(wake_snoozed_items, timedelta(seconds=3)),
    PeriodicTask(send_due_emails, timedelta(seconds=15)),
    PeriodicTask(cancel_obsolete_reminders, timedelta(minutes=1)),
    PeriodicTask(delete_orphans, timedelta(hours=6)),
]
