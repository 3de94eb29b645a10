"""Rebuilds the search index while the server runs: `python -m sheaf.commands.reindex`."""

import argparse
import asyncio

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from tqdm import tqdm

from sheaf.database import create_database_engine
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.services.search.indexing import index_folder, write_document_index
from sheaf.services.search.packing import pack_postings
from sheaf.settings import DatabaseSettings, load_settings

# Until it is packed, a rewritten posting is read twice and counts twice towards a prefix's limit.
DOCUMENTS_PER_PACKING = 5000


async def rebuild_index(sessions: async_sessionmaker[AsyncSession]) -> tuple[int, int]:
    """Returns the numbers of folders and documents.

    Each item has its own transaction and takes the lock that a save takes, so every item stays
    searchable throughout and a concurrent save is never overwritten with older text.
    """
    async with sessions() as session:
        folders = (await session.scalars(select(Folder).where(Folder.parent_id.is_not(None)))).all()
        document_ids = (await session.scalars(select(Document.id))).all()
    for folder in tqdm(folders, desc="Folders", disable=None):
        async with sessions.begin() as session:
            await index_folder(session, folder, is_rebuild=True)
    for number, document_id in enumerate(tqdm(document_ids, desc="Documents", disable=None), 1):
        if number % DOCUMENTS_PER_PACKING == 0:
            await pack_postings(sessions)
        async with sessions.begin() as session:
            await write_document_index(session, document_id, is_rebuild=True)
    await pack_postings(sessions)
    return len(folders), len(document_ids)


async def main() -> None:
    argparse.ArgumentParser(description=__doc__).parse_args()
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        folder_count, document_count = await rebuild_index(async_sessionmaker(engine))
    finally:
        await engine.dispose()
    print(f"Indexed {folder_count} folders and {document_count} documents")


if __name__ == "__main__":
    asyncio.run(main())
