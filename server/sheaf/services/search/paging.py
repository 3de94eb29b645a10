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
from sheaf.services.search.matches import Match

CURSOR_LIFETIME = timedelta(days=1)
CURSOR_ADAPTER = TypeAdapter(tuple[UUID, Annotated[int, Field(ge=1, lt=2**31)]])
STORE_STATEMENT = text("""
    INSERT INTO search_page (search_id, number, member_id, item_keys, created_at)
    VALUES (:search_id, :number, :member_id, :item_keys, :created_at)
    ON CONFLICT (search_id, number) DO UPDATE SET item_keys = excluded.item_keys
""")


@dataclass(frozen=True)
class PagePosition:
    search_id: UUID
    # The number of earlier pages.
    page_count: int
    seen_keys: list[int]


async def load_position(session: AsyncSession, member: Member, cursor: str | None) -> PagePosition:
    if not cursor:
        return PagePosition(uuid4(), 0, [])
    search_id, page_count = decode_cursor(cursor, CURSOR_ADAPTER)
    statement = select(SearchPage.item_keys).where(
        SearchPage.search_id == search_id,
        SearchPage.number <= page_count,
        SearchPage.member_id == member.id,
    )
    pages = (await session.scalars(statement)).all()
    if len(pages) != page_count:
        raise GoneError("cursor_expired", "These results are out of date. Search again.")
    return PagePosition(search_id, page_count, [key for keys in pages for key in keys])


async def store_page(
    session: AsyncSession, member: Member, position: PagePosition, matches: list[Match]
) -> str:
    """Returns the cursor of the next page. A repeated request replaces the page's hits."""
    page = {
        "search_id": position.search_id,
        "number": position.page_count + 1,
        "member_id": member.id,
        "item_keys": [match.key for match in matches],
        "created_at": get_current_time(),
    }
    await session.execute(STORE_STATEMENT, page)
    return encode_cursor(position.search_id, position.page_count + 1)


async def delete_expired_pages(session: AsyncSession) -> None:
    expiry_time = get_current_time() - CURSOR_LIFETIME
    await session.execute(delete(SearchPage).where(SearchPage.created_at < expiry_time))
