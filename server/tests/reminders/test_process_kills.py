"""Two API processes and two workers are killed at random while they produce 1,000 events."""

import asyncio
import random
from uuid import uuid4

import httpx
from sqlalchemy import func, select, update

from dev.api_user import parse_response
from dev.deployment import open_deployment
from sheaf.clock import get_current_time
from sheaf.models.activity import ActivityItem
from sheaf.models.reminders import Reminder
from tests.support.activity import create_reminder, follow_item, format_future_time

DOCUMENT_COUNT = 4
ROUND_COUNT = 10
SAVES_PER_ROUND = 20
REMINDERS_PER_ROUND = 20
FOLLOWER_COUNT = 3
RUN_TIMEOUT_SECONDS = 900
RETRY_DELAY_SECONDS = 0.02


async def save_with_retries(deployment, author, document, base_version, generator):
    """Resends with the same id, as the app does when it cannot know whether a save committed."""
    body = {"id": str(uuid4()), "baseVersion": base_version, "contentHtml": f"<p>{uuid4()}</p>"}
    while True:
        url = (
            f"{generator.choice(deployment.api_processes).url}/documents/{document['id']}/versions"
        )
        try:
            return parse_response(await author.request("POST", url, json=body))
        except httpx.TransportError:
            await asyncio.sleep(RETRY_DELAY_SECONDS)


async def count_reminders(runtime, status):
    async with runtime.sessions() as session:
        return await session.scalar(select(func.count()).where(Reminder.status == status))


async def fire_reminders_under_kill(deployment, reminders, generator):
    """Make `reminders` due, and kill a worker as soon as the first has fired."""
    runtime = deployment.runtime
    fired_count = await count_reminders(runtime, "fired")
    async with runtime.sessions.begin() as session:
        is_listed = Reminder.id.in_([reminder["id"] for reminder in reminders])
        await session.execute(update(Reminder).where(is_listed).values(due_at=get_current_time()))
    while await count_reminders(runtime, "fired") == fired_count:  # noqa: ASYNC110
        await asyncio.sleep(RETRY_DELAY_SECONDS)
    worker = generator.choice(deployment.worker_processes)
    await worker.kill_process()
    await worker.start_process()


async def save_versions_under_kill(deployment, author, documents, first_version, generator):
    """Save to every document in parallel, and kill an API process after a random save."""
    completed_saves = asyncio.Queue()

    async def save_versions(document):
        for base_version in range(first_version, first_version + SAVES_PER_ROUND):
            await save_with_retries(deployment, author, document, base_version, generator)
            completed_saves.put_nowait(base_version)

    async def restart_api():
        for _ in range(generator.randrange(1, SAVES_PER_ROUND * DOCUMENT_COUNT // 2)):
            await completed_saves.get()
        process = generator.choice(deployment.api_processes)
        await process.kill_process()
        await process.start_process()

    await asyncio.gather(restart_api(), *map(save_versions, documents))


async def list_event_counts(runtime, activity_type):
    async with runtime.sessions() as session:
        statement = select(ActivityItem.event_count).where(ActivityItem.type == activity_type)
        return (await session.scalars(statement)).all()


async def test_no_item_is_lost_or_doubled():
    generator = random.Random(20270110)
    async with asyncio.timeout(RUN_TIMEOUT_SECONDS), open_deployment(2, 2) as deployment:
        owner = await deployment.create_owner()
        folder = await owner.create_folder()
        documents = [await owner.create_document(folder=folder) for _ in range(DOCUMENT_COUNT)]
        for index in range(FOLLOWER_COUNT):
            follower = await owner.add_member(f"Follower {index}")
            await owner.grant_role(follower, "view", folder)
            for item in (folder, documents[index]):
                await follow_item(follower, item)

        for index in range(ROUND_COUNT):
            reminders = [
                await create_reminder(owner, "document", documents[0], format_future_time(days=1))
                for _ in range(REMINDERS_PER_ROUND)
            ]
            first_version = 1 + index * SAVES_PER_ROUND
            await asyncio.gather(
                fire_reminders_under_kill(deployment, reminders, generator),
                save_versions_under_kill(deployment, owner, documents, first_version, generator),
            )
        while await count_reminders(deployment.runtime, "scheduled"):  # noqa: ASYNC110
            await asyncio.sleep(RETRY_DELAY_SECONDS)

        version_counts = await list_event_counts(deployment.runtime, "new_version")
        reminder_counts = await list_event_counts(deployment.runtime, "reminder_due")
    assert version_counts == [ROUND_COUNT * SAVES_PER_ROUND] * DOCUMENT_COUNT * FOLLOWER_COUNT
    assert reminder_counts == [1] * ROUND_COUNT * REMINDERS_PER_ROUND
