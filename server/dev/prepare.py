"""Creates, migrates and seeds the development database, as far as that has not been done."""

import asyncio

import asyncpg
from sqlalchemy import make_url

from dev.databases import prepare_database
from dev.environment import create_dev_settings
from dev.seed import seed_demo
from sheaf.adapters.storage import DiskStorage
from sheaf.models import Base
from sheaf.settings import Settings

# Exists from the start of a seed to its end, so it also marks a seed whose process was killed.
MARKER_TABLE = "unfinished_demo_seed"


async def _delete_partial_demo(connection: asyncpg.Connection, settings: Settings) -> None:
    """A seed starts only in a database without a company, so every row is the seed's."""
    storage = DiskStorage(settings.storage_directory)
    for row in await connection.fetch("SELECT id FROM stored_file"):
        await storage.delete_file(row["id"])
    table_names = ", ".join(f'"{name}"' for name in Base.metadata.tables)
    await connection.execute(f"TRUNCATE {table_names}")


async def seed_empty_database(settings: Settings) -> None:
    connection = await asyncpg.connect(settings.database_url)
    try:
        if await connection.fetchval("SELECT to_regclass($1)", MARKER_TABLE):
            await _delete_partial_demo(connection, settings)
        if await connection.fetchval("SELECT EXISTS (SELECT FROM company)"):
            return
        print("Creating the demo company...", flush=True)
        await connection.execute(f"CREATE TABLE IF NOT EXISTS {MARKER_TABLE} ()")
        await seed_demo(settings)
        await connection.execute(f"DROP TABLE {MARKER_TABLE}")
    finally:
        await connection.close()


async def main() -> None:
    settings = create_dev_settings()
    try:
        await prepare_database(settings.database_url)
    except (OSError, asyncpg.InvalidAuthorizationSpecificationError) as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(settings.database_url)} "
            f"({type(error).__name__}). Start it, or set DATABASE_URL in .env."
        ) from None
    await seed_empty_database(settings)


if __name__ == "__main__":
    asyncio.run(main())
