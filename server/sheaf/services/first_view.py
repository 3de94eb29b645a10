"""The file content that a document's screen shows first, addressed by the document's id."""

import asyncio
from base64 import b64encode
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.adapters.storage import FileStorage
from sheaf.models.companies import Member
from sheaf.models.files import StoredFile
from sheaf.schemas.previews import FirstView, PageImage
from sheaf.services.access import get_document_access
from sheaf.services.previews import DEFAULT_PAGE_WIDTH, find_matches, render_page_image
from sheaf.services.version_history import load_version_rows

# A phone shows one portrait page and the top of the next.
PAGE_COUNT = 2
MAX_TEXT_LENGTH = 20_000


async def _render_page(storage: FileStorage, file: StoredFile, number: int) -> PageImage:
    jpeg = await render_page_image(storage, file, number, DEFAULT_PAGE_WIDTH)
    return PageImage(number=number, width=DEFAULT_PAGE_WIDTH, jpeg_base64=b64encode(jpeg).decode())


async def get_first_view(
    session: AsyncSession,
    storage: FileStorage,
    member: Member,
    document_id: UUID,
    *,
    version_number: int | None = None,
    first_page_number: int = 1,
    query: str = "",
) -> FirstView:
    """With `query`, pages come with their matches, and a file without pages with all its text."""
    access = await get_document_access(session, member, document_id)
    number = version_number or access.document.current_version
    (row,) = await load_version_rows(session, document_id, [number])
    file: StoredFile | None = row.StoredFile
    if file is None:
        return FirstView(
            file_ref=None, pages=[], text_start=None, is_text_complete=False, matches=None
        )
    needs_whole_text = bool(query) and not file.page_sizes
    text = None
    if file.has_text:
        text_start = func.substr(StoredFile.text, 1, MAX_TEXT_LENGTH)
        column = StoredFile.text if needs_whole_text else text_start
        text = await session.scalar(select(column).where(StoredFile.id == file.id))
    matches = None
    if query and file.has_text and file.page_sizes:
        matches = await find_matches(session, storage, file, query)
    # Releases the connection while the pages render.
    await session.commit()
    page_numbers = range(first_page_number, len(file.page_sizes) + 1)[:PAGE_COUNT]
    pages = await asyncio.gather(*(_render_page(storage, file, page) for page in page_numbers))
    return FirstView(
        file_ref=file.id,
        pages=pages,
        text_start=text,
        is_text_complete=text is not None and (needs_whole_text or len(text) < MAX_TEXT_LENGTH),
        matches=matches,
    )
