"""Creates the demo company. With `--json` it prints the sessions and ids, for the screenshots."""

import asyncio
import json
import sys

import httpx

from dev import demo as demo_package
from dev.demo import company
from dev.demo.state import Demo
from dev.mailer import RecordingMailer
from dev.push import FakePushService
from sheaf.adapters.storage import DiskStorage
from sheaf.application import create_app
from sheaf.discovery import collect_attributes
from sheaf.runtime import create_runtime
from sheaf.settings import Settings, load_settings


async def seed_demo(settings: Settings) -> Demo:
    storage = DiskStorage(settings.storage_directory)
    runtime = create_runtime(settings, RecordingMailer(), storage, FakePushService())
    transport = httpx.ASGITransport(create_app(runtime))
    demo = Demo()
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        await company.create_company(demo, runtime, client)
        await company.create_documents(demo)
        for prepare_demo_data in collect_attributes(demo_package, "prepare_demo_data"):
            await prepare_demo_data(demo)
        await company.save_edits(demo)
        for add_demo_data in collect_attributes(demo_package, "add_demo_data"):
            await add_demo_data(demo)
    await runtime.engine.dispose()
    return demo


def format_demo(demo: Demo) -> str:
    people = {
        name: {
            "email": person.email,
            "token": person.token,
            "memberId": person.id,
            "companyId": person.company_id,
            "rootFolderId": person.root_id,
        }
        for name, person in demo.people.items()
    }
    return json.dumps({"people": people, "folders": demo.folders, "documents": demo.documents})


if __name__ == "__main__":
    seeded_demo = asyncio.run(seed_demo(load_settings(Settings)))
    if "--json" in sys.argv:
        print(format_demo(seeded_demo))
