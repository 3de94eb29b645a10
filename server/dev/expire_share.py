"""Moves the expiry of the share whose id is the first argument into the past, for browser tests."""

import asyncio
import sys
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from sheaf.clock import get_current_time
from sheaf.database import create_database_engine
from sheaf.models.shares import ExternalShare
from sheaf.settings import DatabaseSettings, load_settings


async def expire_share(share_id: UUID) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    async with engine.begin() as connection:
        await connection.execute(
            update(ExternalShare)
            .where(ExternalShare.id == share_id)
            .values(expires_at=get_current_time() - timedelta(minutes=1))
        )
    await engine.dispose()


if __name__ == "__main__":
    asyncio.run(expire_share(UUID(sys.argv[1])))
