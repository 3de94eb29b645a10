"""Marks the file whose id is the first argument as unprocessed, for browser tests."""

import asyncio
import sys
from uuid import UUID

from sqlalchemy import update

from sheaf.database import create_database_engine
from sheaf.models.files import StoredFile
from sheaf.settings import DatabaseSettings, load_settings


async def mark_file_pending(file_id: UUID) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    async with engine.begin() as connection:
        await connection.execute(
            update(StoredFile)
            .where(StoredFile.id == file_id)
            .values(processing_status="pending", preview_kind="none", has_text=False)
        )
    await engine.dispose()


if __name__ == "__main__":
    asyncio.run(mark_file_pending(UUID(sys.argv[1])))
