"""Deletes files. A job removes the bytes, and commits together with the deletion of the row.

The storage is never scanned for files without a row: with a wrong `DATABASE_URL`, such a scan
would delete all of them.
"""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, delete, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.documents import Version
from sheaf.models.files import StoredFile
from sheaf.models.jobs import Job
from sheaf.models.work import StepLog
from sheaf.services.job_queue import enqueue_job

DELETION_JOB = "delete_stored_bytes"
ABANDONED_UPLOAD_AGE = timedelta(days=30)


def is_unreferenced() -> ColumnElement[bool]:
    return and_(
        ~exists().where(Version.file_ref == StoredFile.id),
        ~exists().where(StepLog.file_ref == StoredFile.id),
    )


def enqueue_deletion(session: AsyncSession, ref: UUID, run_at: datetime | None = None) -> Job:
    return enqueue_job(session, "bulk", DELETION_JOB, {"ref": str(ref)}, run_at)


async def delete_unreferenced_files(session: AsyncSession, refs: Collection[UUID]) -> None:
    """Delete those of `refs` that no version and no step log references."""
    deleted_refs = await session.scalars(
        delete(StoredFile)
        .where(StoredFile.id == any_(literal(list(refs), ARRAY(Uuid))), is_unreferenced())
        .returning(StoredFile.id)
    )
    for ref in deleted_refs:
        enqueue_deletion(session, ref)


async def delete_abandoned_uploads(session: AsyncSession) -> None:
    # SKIP LOCKED spares a file that is being attached.
    refs = await session.scalars(
        select(StoredFile.id)
        .where(
            StoredFile.created_at <= get_current_time() - ABANDONED_UPLOAD_AGE, is_unreferenced()
        )
        .with_for_update(skip_locked=True)
    )
    await delete_unreferenced_files(session, refs.all())
