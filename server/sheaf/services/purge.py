"""Deletes trashed items for good, with the files that nothing else references."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.limits import TRASH_RETENTION
from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.runtime import Runtime
from sheaf.services.events import publish_change
from sheaf.services.file_deletion import delete_unreferenced_files
from sheaf.services.folder_tree import is_document_within, select_subtree_ids
from sheaf.services.items import Item
from sheaf.services.job_queue import enqueue_job
from sheaf.services.locks import lock_company
from sheaf.services.partner_invites import withdraw_unsupported_invites

PURGE_JOB = "purge_expired_items"
DOCUMENT_BATCH_SIZE = 50


async def _lock_files(session: AsyncSession, is_deleted: ColumnElement[bool]) -> list[UUID]:
    """File processing locks a file before its documents, so a purge must use the same order."""
    refs = (
        select(Version.file_ref)
        .join(Document, Document.id == Version.document_id)
        .where(is_deleted)
    )
    statement = select(StoredFile.id).where(StoredFile.id.in_(refs)).order_by(StoredFile.id)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def _withdraw_subtree_invites(session: AsyncSession, folder: Folder) -> None:
    """The cascade would delete an invite and leave its partner invited, with nothing to accept."""
    subtree_ids = select_subtree_ids(folder.id)
    await session.execute(delete(Grant).where(Grant.folder_id.in_(subtree_ids)))
    await withdraw_unsupported_invites(session, folder.company_id)


async def delete_item(session: AsyncSession, item: Item) -> None:
    """Foreign keys cascade to everything beneath `item`. The caller holds the company's lock."""
    if isinstance(item, Folder):
        await _withdraw_subtree_invites(session, item)
        refs = await _lock_files(session, Document.folder_id.in_(select_subtree_ids(item.id)))
    else:
        refs = await _lock_files(session, Document.id == item.id)
    await session.delete(item)
    await session.flush()
    await delete_unreferenced_files(session, refs)
    await publish_change(session, item.company_id, "access")


async def schedule_purge(session: AsyncSession, folder: Folder) -> None:
    """End the retention of a trashed folder and of the trashed items beneath it.

    Nothing lists or restores them from now on. Deleting the rows of a large subtree takes longer
    than a request may, so a job does that.
    """
    await _withdraw_subtree_invites(session, folder)
    is_folder_within = Folder.id.in_(select_subtree_ids(folder.id))
    for model, is_within in ((Folder, is_folder_within), (Document, is_document_within(folder))):
        await session.execute(
            update(model)
            .where(model.deleted_at.is_not(None), is_within)
            .values(deleted_at=get_current_time() - TRASH_RETENTION)
            .execution_options(synchronize_session=False)
        )
    enqueue_job(session, "bulk", PURGE_JOB, {})
    await publish_change(session, folder.company_id, "access")


async def _delete_document_batch(session: AsyncSession, folder: Folder) -> bool:
    """Return whether `folder` still had documents beneath it."""
    statement = select(Document.id).where(is_document_within(folder)).limit(DOCUMENT_BATCH_SIZE)
    document_ids = (await session.scalars(statement)).all()
    refs = await _lock_files(session, Document.id.in_(document_ids))
    await session.execute(delete(Document).where(Document.id.in_(document_ids)))
    await delete_unreferenced_files(session, refs)
    return bool(document_ids)


async def purge_expired_items(runtime: Runtime) -> None:
    """One transaction per item or batch, so that no company's lock is held for long."""
    for model in (Folder, Document):
        is_expired = model.deleted_at <= get_current_time() - TRASH_RETENTION
        async with runtime.sessions() as session:
            rows = await session.execute(select(model.id, model.company_id).where(is_expired))
        for item_id, company_id in rows:
            while True:
                async with runtime.sessions.begin() as session:
                    await lock_company(session, company_id)
                    item = await session.scalar(
                        select(model).where(model.id == item_id, is_expired)
                    )
                    if isinstance(item, Folder) and await _delete_document_batch(session, item):
                        continue
                    if isinstance(item, Item):
                        await delete_item(session, item)
                    break
