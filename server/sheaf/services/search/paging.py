"""Paging by exclusion: a page is the best hits that no earlier page of the search returned."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, TypeAdapter
from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import GoneError
from sheaf.models.companies import Member
from sheaf.models.search_index import SearchPage
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.search.matches import Match, SeenKeys
from sheaf.services.search.targets import DOCUMENTS, FOLDERS

CURSOR_LIFETIME = timedelta(days=1)
CURSOR_ADAPTER = TypeAdapter(tuple[UUID, Annotated[int, Field(ge=1, lt=2**31)]])
STORE_STATEMENT = text("""
    INSERT INTO search_page (search_id, number, member_id, document_keys, folder_keys, created_at)
    VALUES (:search_id, :number, :member_id, :document_keys, :folder_keys, :created_at)
    ON CONFLICT (search_id, number)
    DO UPDATE SET document_keys = excluded.document_keys, folder_keys = excluded.folder_keys
""")


@dataclass(frozen=True)
class PagePosition:
    search_id: UUID
    # The number of earlier pages.
    page_count: int
    seen_keys: SeenKeys

    @property
    def seen_count(self) -> int:
        return sum(map(len, self.seen_keys.values()))


async def load_position(session: AsyncSession, member: Member, cursor: str | None) -> PagePosition:
    if not cursor:
        return PagePosition(uuid4(), 0, {DOCUMENTS: [], FOLDERS: []})
    search_id, page_count = decode_cursor(cursor, CURSOR_ADAPTER)
    statement = select(SearchPage.document_keys, SearchPage.folder_keys).where(
        SearchPage.search_id == search_id,
        SearchPage.number <= page_count,
        SearchPage.member_id == member.id,
    )
    pages = (await session.execute(statement)).all()
    if len(pages) != page_count:
        raise GoneError("cursor_expired", "These results are out of date. Search again.")
    seen_keys = {
        DOCUMENTS: [key for page in pages for key in page.document_keys],
        FOLDERS: [key for page in pages for key in page.folder_keys],
    }
    return PagePosition(search_id, page_count, seen_keys)


async def store_page(
    session: AsyncSession, member: Member, position: PagePosition, matches: list[Match]
) -> str:
    """Returns the cursor of the next page. A repeated request replaces the page's hits."""
    page = {
        "search_id": position.search_id,
        "number": position.page_count + 1,
        "member_id": member.id,
        "document_keys": [match.key for match in matches if match.target is DOCUMENTS],
        "folder_keys": [match.key for match in matches if match.target is FOLDERS],
        "created_at": get_current_time(),
    }
    await session.execute(STORE_STATEMENT, page)
    return encode_cursor(position.search_id, position.page_count + 1)


async def delete_expired_pages(session: AsyncSession) -> None:
    expiry_time = get_current_time() - CURSOR_LIFETIME
    await session.execute(delete(SearchPage).where(SearchPage.created_at < expiry_time))
