"""Puts a file into a state, for browser tests. The arguments are its id and the state's name."""

import asyncio
import sys
from uuid import UUID

from sqlalchemy import update

from sheaf.database import create_database_engine
from sheaf.models.files import StoredFile
from sheaf.settings import DatabaseSettings, load_settings

VALUES_BY_STATE: dict[str, dict[str, object]] = {
    "pending": {"processing_status": "pending", "preview_kind": "none", "has_text": False},
    "truncated": {"is_text_truncated": True},
}


async def mark_file(file_id: UUID, state: str) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    async with engine.begin() as connection:
        await connection.execute(
            update(StoredFile).where(StoredFile.id == file_id).values(VALUES_BY_STATE[state])
        )
    await engine.dispose()


if __name__ == "__main__":
    asyncio.run(mark_file(UUID(sys.argv[1]), sys.argv[2]))
