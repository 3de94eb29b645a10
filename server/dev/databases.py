"""Creates, migrates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/sheaf"


def get_database_url(database_name: str | None = None) -> str:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name or url.database).render_as_string(hide_password=False)


async def _execute_on_server(statement_template: str, database_url: str) -> None:
    connection = await asyncpg.connect(get_database_url("postgres"), timeout=5)
    quoted_name = await connection.fetchval(
        "SELECT quote_ident($1)", make_url(database_url).database
    )
    try:
        await connection.execute(statement_template.format(name=quoted_name))
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    await _execute_on_server(
        "CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8", database_url
    )


async def drop_database(database_url: str) -> None:
    await _execute_on_server("DROP DATABASE IF EXISTS {name} WITH (FORCE)", database_url)


async def migrate_database(database_url: str) -> None:
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    # The migration environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, config, "head")


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        await (await asyncpg.connect(database_url, timeout=5)).close()
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)
    await migrate_database(database_url)


def _generate_throwaway_url() -> str:
    return get_database_url(f"sheaf_throwaway_{secrets.token_hex(6)}")


@asynccontextmanager
async def open_database_copy(source_url: str) -> AsyncIterator[str]:
    """A throwaway copy of a database that has no open connection."""
    database_url = _generate_throwaway_url()
    source_name = make_url(source_url).database
    try:
        await _execute_on_server(
            f'CREATE DATABASE {{name}} TEMPLATE "{source_name}" STRATEGY FILE_COPY', database_url
        )
        yield database_url
    finally:
        await drop_database(database_url)


@asynccontextmanager
async def open_throwaway_database(*, is_migrated: bool = True) -> AsyncIterator[str]:
    database_url = _generate_throwaway_url()
    try:
        await create_database(database_url)
        if is_migrated:
            await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
