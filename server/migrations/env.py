import asyncio

from alembic import context
from sqlalchemy import Connection

from sheaf.database import create_database_engine
from sheaf.models import Base
from sheaf.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings(DatabaseSettings).database_url))
