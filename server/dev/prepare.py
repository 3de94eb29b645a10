"""Creates, migrates and seeds the development database, as far as that has not been done."""

import asyncio

import asyncpg
from sqlalchemy import make_url

from dev.databases import prepare_database
from dev.environment import create_dev_settings
from dev.seed import seed_demo


async def main() -> None:
    settings = create_dev_settings()
    try:
        await prepare_database(settings.database_url)
    except (OSError, asyncpg.InvalidAuthorizationSpecificationError) as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(settings.database_url)} "
            f"({type(error).__name__}). Start it, or set DATABASE_URL in .env."
        ) from None

    connection = await asyncpg.connect(settings.database_url)
    has_company = await connection.fetchval("SELECT EXISTS (SELECT FROM company)")
    await connection.close()
    if not has_company:
        print("Creating the demo company...", flush=True)
        try:
            await seed_demo(settings)
        except BaseException:
            name = make_url(settings.database_url).database
            print(f"The demo company is incomplete. Drop the database {name} to create it anew.")
            raise


if __name__ == "__main__":
    asyncio.run(main())
