"""Queue the files again that failed because of the server's set-up, after it has been fixed."""

import asyncio

from sheaf.runtime import create_production_runtime
from sheaf.services.file_processing import requeue_failed_files
from sheaf.settings import Settings, load_settings


async def main() -> None:
    runtime = create_production_runtime(load_settings(Settings))
    async with runtime.sessions.begin() as session:
        file_count = await requeue_failed_files(session)
    await runtime.engine.dispose()
    print(f"{file_count} files queued")


if __name__ == "__main__":
    asyncio.run(main())
