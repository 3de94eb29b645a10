import json

import pytest
from sqlalchemy import func, select

from dev.backups import RELEASES_DIRECTORY, count_rows, create_backup, restore_backup
from dev.deployment import open_deployment
from dev.jobs import run_due_jobs
from sheaf.commands.reindex import rebuild_index
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.search_index import PackedPostingList
from sheaf.models.shares import ExternalShare
from sheaf.services.search.packing import pack_postings

# A later release stores their rows in other tables, which are compared with a rebuild below.
REPLACED_INDEX_TABLES = ("document_posting", "folder_posting")
# Makes one comment of release 1.0.0 mention a partner, whose name is "Jon Berg" at the upgrade.
MENTION_PARTNER_SQL = """
    UPDATE member SET display_name = 'Jon Berg' WHERE kind = 'partner';
    UPDATE comment SET
        body = '{body}',
        mentioned_member_ids = ARRAY(SELECT id FROM member WHERE kind = 'partner' LIMIT 1)
    WHERE id = (
        SELECT comment.id FROM comment
        JOIN document ON document.id = document_id JOIN member ON member.id = created_by_id
        WHERE member.kind = 'staff' LIMIT 1
    )
"""

release_directories = pytest.mark.parametrize(
    "release_directory", sorted(RELEASES_DIRECTORY.glob("*")), ids=lambda path: path.name
)


async def test_restored_backup_serves_the_same_file(owner, runtime, tmp_path):
    document = await owner.upload_document("notes.txt", b"Notes")
    await create_backup(runtime.settings.database_url, runtime.settings.storage_directory, tmp_path)
    async with (
        restore_backup(tmp_path) as (database_url, storage_directory),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
    ):
        restored_owner = await deployment.sign_in(owner.email)
        response = await restored_owner.get(f"/files/{document['file']['ref']}")
    assert response.content == b"Notes"


@release_directories
async def test_migrations_keep_every_row_of_release(release_directory):
    expected_counts = json.loads((release_directory / "row_counts.json").read_text())
    for name in REPLACED_INDEX_TABLES:
        expected_counts.pop(name, None)
    async with restore_backup(release_directory) as (database_url, _):
        row_counts = await count_rows(database_url)
    assert {name: row_counts.get(name) for name in expected_counts} == expected_counts


@release_directories
async def test_every_version_and_file_of_release_opens(release_directory):
    async with (
        restore_backup(release_directory) as (database_url, storage_directory),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
    ):
        owner = await deployment.sign_in("maya@example.com")
        async with deployment.runtime.sessions() as session:
            versions = (await session.execute(select(Version.document_id, Version.number))).all()
            sizes = (await session.execute(select(StoredFile.id, StoredFile.size_bytes))).all()
        assert versions
        for document_id, number in versions:
            await owner.get_json(f"/documents/{document_id}/versions/{number}")
        for ref, size_bytes in sizes:
            assert len((await owner.get(f"/files/{ref}")).content) == size_bytes


@release_directories
async def test_migrated_index_of_release_equals_a_rebuilt_one(release_directory):
    statement = select(PackedPostingList.term, PackedPostingList.postings)
    async with (
        restore_backup(release_directory) as (database_url, storage_directory),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
    ):
        sessions = deployment.runtime.sessions
        await pack_postings(sessions)
        async with sessions() as session:
            migrated_lists = set(await session.execute(statement))
        await rebuild_index(sessions)
        async with sessions() as session:
            assert set(await session.execute(statement)) == migrated_lists


@release_directories
async def test_migration_stores_the_extension_of_each_current_file(release_directory):
    is_current = (Version.document_id == Document.id) & (Version.number == Document.current_version)
    statement = (
        select(Document.file_extension, StoredFile)
        .join_from(Document, Version, is_current)
        .outerjoin(StoredFile, StoredFile.id == Version.file_ref)
    )
    async with (
        restore_backup(release_directory) as (database_url, storage_directory),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
        deployment.runtime.sessions() as session,
    ):
        rows = (await session.execute(statement)).all()
    extensions = [extension for extension, _ in rows]
    assert {"pdf", None} < set(extensions)
    assert extensions == [file and file.extension for _, file in rows]


@pytest.mark.parametrize(("body", "expected_count"), [("@Jonas Meier", 1), ("@Jon Berg", 0)])
async def test_upgrade_flags_the_document_that_names_a_renamed_partner(body, expected_count):
    """Each document that mentions a partner is flagged until the worker has reindexed it."""
    setup_sql = MENTION_PARTNER_SQL.format(body=body)
    statement = select(func.count()).where(Document.has_indexed_partner_name)
    async with (
        restore_backup(RELEASES_DIRECTORY / "1.0.0", setup_sql) as (
            database_url,
            storage_directory,
        ),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
        deployment.runtime.sessions() as session,
    ):
        migrated_count = await session.scalar(statement)
        await run_due_jobs(deployment.runtime)
        assert (migrated_count, await session.scalar(statement)) == (1, expected_count)


@release_directories
@pytest.mark.parametrize(("version_lag", "expected_state"), [(0, False), (1, True)])
async def test_migrated_share_lacks_response_after_a_newer_version(
    release_directory, version_lag, expected_state
):
    setup_sql = f"""
        UPDATE external_share
        SET require_confirm = true, opener_count = 1,
            confirmed_version = current_version - {version_lag}
        FROM document WHERE document.id = document_id
    """
    async with (
        restore_backup(release_directory, setup_sql) as (database_url, storage_directory),
        open_deployment(1, 0, database_url, storage_directory) as deployment,
        deployment.runtime.sessions() as session,
    ):
        assert set(await session.scalars(select(ExternalShare.lacks_response))) == {expected_state}
