"""The backup and restore steps of docs/deployment.md.

`python -m dev.backups <version>` backs up a new demo company as that release's test fixture.
"""

import asyncio
import json
import subprocess
import sys
import tempfile
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import asyncpg

from dev.databases import SERVER_DIRECTORY, migrate_database, open_throwaway_database
from dev.deployment import open_deployment
from dev.jobs import run_due_jobs
from dev.seed import seed_demo

RELEASES_DIRECTORY = SERVER_DIRECTORY / "tests" / "releases"


async def _run_command(*arguments: str | Path) -> None:
    await asyncio.to_thread(subprocess.run, arguments, check=True)


async def count_rows(database_url: str) -> dict[str, int]:
    connection = await asyncpg.connect(database_url)
    tables = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    row_counts = {
        name: await connection.fetchval(f'SELECT count(*) FROM "{name}"') for (name,) in tables
    }
    await connection.close()
    return row_counts


async def create_backup(database_url: str, storage_directory: Path, output_directory: Path) -> None:
    dump_path = output_directory / "database.dump"
    await _run_command("pg_dump", "--format=custom", "--file", dump_path, database_url)
    await _run_command(
        "tar", "-czf", output_directory / "storage.tgz", "-C", storage_directory, "."
    )


@asynccontextmanager
async def restore_backup(
    backup_directory: Path, setup_sql: str | None = None
) -> AsyncIterator[tuple[str, Path]]:
    """Yield the URL of the restored and migrated database, and the restored storage directory.

    `setup_sql` runs before the migrations, to add a case that the backup lacks.
    """
    async with open_throwaway_database(is_migrated=False) as database_url:
        dump_path = backup_directory / "database.dump"
        await _run_command("pg_restore", "--no-owner", "--dbname", database_url, dump_path)
        if setup_sql:
            connection = await asyncpg.connect(database_url)
            await connection.execute(setup_sql)
            await connection.close()
        await migrate_database(database_url)
        with tempfile.TemporaryDirectory() as storage_directory:
            await _run_command(
                "tar", "-xzf", backup_directory / "storage.tgz", "-C", storage_directory
            )
            yield database_url, Path(storage_directory)


async def create_release_fixture(output_directory: Path) -> dict[str, int]:
    async with open_deployment() as deployment:
        settings = deployment.runtime.settings
        await seed_demo(settings)
        await run_due_jobs(deployment.runtime)
        await create_backup(settings.database_url, settings.storage_directory, output_directory)
        return await count_rows(settings.database_url)


if __name__ == "__main__":
    release_directory = RELEASES_DIRECTORY / sys.argv[1]
    release_directory.mkdir(parents=True)
    counts = asyncio.run(create_release_fixture(release_directory))
    (release_directory / "row_counts.json").write_text(
        json.dumps(counts, indent=2, sort_keys=True) + "\n"
    )
