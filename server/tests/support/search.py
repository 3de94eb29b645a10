"""Helpers of the search tests."""

from uuid import UUID

from sqlalchemy import select, update

from sheaf.models.documents import Document, Version
from sheaf.models.files import StoredFile
from sheaf.services.search import index_document


def list_highlights(segments):
    return [segment["text"] for segment in segments if segment["isMatch"]]


async def update_document(runtime, document, **values):
    async with runtime.sessions.begin() as session:
        await session.execute(update(Document).where(Document.id == document["id"]).values(values))


async def store_file_text(runtime, document, pages, ocr_pages=()):
    """Does what the extraction job does with a file whose pages hold the texts `pages`."""
    offsets = [0]
    for page in pages[:-1]:
        offsets.append(offsets[-1] + len(page) + 1)
    file_ref = select(Version.file_ref).where(Version.document_id == document["id"])
    async with runtime.sessions.begin() as session:
        await session.execute(
            update(StoredFile)
            .where(StoredFile.id.in_(file_ref))
            .values(text="\n".join(pages), page_offsets=offsets, ocr_pages=list(ocr_pages))
        )
        await index_document(session, UUID(document["id"]))
