"""Builds the response rows of one page of matches."""

import re
from functools import cache
from typing import Any

from sqlalchemy import Integer, Row, Select, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.highlighting import Highlighter, Segment, build_snippet, split_segments
from sheaf.content.query_parser import ParsedQuery
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.common import PathSegment
from sheaf.schemas.search import DocumentHit, FolderHit, HitGroup, MatchLocation
from sheaf.services.access import get_visible_paths
from sheaf.services.item_rows import (
    build_document_item,
    build_folder_item,
    select_document_rows,
    select_folder_rows,
)
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters
from sheaf.services.participants import describe_participant
from sheaf.services.search.matches import COMPLETE_TIER, OWN_TIER, PARTIAL_TIER, Match
from sheaf.services.search.snippets import PassageRow, load_best_passages

ItemRow = Row[*tuple[Any, ...]]

# On a snippet's one line, a heading or a list item would run into the next block.
UNPUNCTUATED_BLOCK_END_PATTERN = re.compile(r"\n(?<=\w\n)")
GROUP_BY_TIER: dict[int, HitGroup] = {
    OWN_TIER: "yours",
    COMPLETE_TIER: "other",
    PARTIAL_TIER: "partial",
}


async def build_hits(
    session: AsyncSession, member: Member, query: ParsedQuery, matches: list[Match]
) -> list[DocumentHit | FolderHit]:
    if not matches:
        return []
    documents = await _load_rows(
        session, member, Document, [m.key for m in matches if m.is_document]
    )
    folders = await _load_rows(
        session, member, Folder, [m.key for m in matches if not m.is_document]
    )
    passages = await load_best_passages(session, documents, query) if documents else {}
    parent_ids = {key: row.Document.folder_id for key, row in documents.items()} | {
        key: row.Folder.parent_id for key, row in folders.items()
    }
    paths = await get_visible_paths(session, member, set(parent_ids.values()))
    rows = documents | folders
    builder = HitBuilder(member, query)
    # An item that was hidden since its check has no row.
    return [
        builder.build_hit(
            match, rows[match.key], passages.get(match.key), paths[parent_ids[match.key]]
        )
        for match in matches
        if match.key in rows
    ]


async def _load_rows(
    session: AsyncSession, member: Member, item: type[Document] | type[Folder], keys: list[int]
) -> dict[int, ItemRow]:
    if not keys:
        return {}
    parameters = get_member_parameters(member) | {"keys": keys}
    rows = (await session.execute(_select_rows(item), parameters)).all()
    return {row[0].search_key: row for row in rows}


@cache
def _select_rows(item: type[Document] | type[Folder]) -> Select[*tuple[Any, ...]]:
    select_rows = select_document_rows if item is Document else select_folder_rows
    return select_rows(BOUND_MEMBER).where(
        item.search_key == any_(bindparam("keys", type_=ARRAY(Integer)))
    )


class HitBuilder:
    def __init__(self, member: Member, query: ParsedQuery) -> None:
        self._member = member
        self._has_query = query.has_search_terms
        self._highlighter = Highlighter(query)

    def build_hit(
        self, match: Match, row: ItemRow, passage: PassageRow | None, path: list[PathSegment]
    ) -> DocumentHit | FolderHit:
        is_document = match.is_document
        item = (build_document_item if is_document else build_folder_item)(self._member, row)
        title_ranges = self._highlighter.find_ranges(item.title, is_title=True)
        snippet, location = self._explain_match(row, passage, has_title_match=bool(title_ranges))
        return (DocumentHit if is_document else FolderHit)(
            **vars(item),
            group=GROUP_BY_TIER[match.tier] if self._has_query else None,
            title_segments=split_segments(item.title, title_ranges),
            snippet="".join(segment.text for segment in snippet),
            snippet_segments=snippet,
            match=location if self._has_query else None,
            path=path,
            is_mine=row[0].created_by_id == self._member.id,
            is_followed=row.is_following,
        )

    def _explain_match(
        self, row: ItemRow, passage: PassageRow | None, *, has_title_match: bool
    ) -> tuple[list[Segment], MatchLocation]:
        if passage is None:
            return [], MatchLocation(source="title")
        text = passage.text
        if row.Document.type == "richtext" and passage.source == "text":
            text = UNPUNCTUATED_BLOCK_END_PATTERN.sub(". ", text)
        preview_text = text
        ranges = self._highlighter.find_ranges(text)
        if not ranges and passage.next_text:
            text = f"{text} {passage.next_text}"
            ranges = self._highlighter.find_ranges(text)
        if not ranges:
            # The start of the text serves as a preview.
            preview = build_snippet(preview_text, []) if passage.source == "text" else []
            return preview, MatchLocation(source="title" if has_title_match else "text")
        author = None
        if passage.author_id:
            commenter = Member(
                id=passage.author_id, display_name=passage.author_name, kind=passage.author_kind
            )
            author = describe_participant(self._member, commenter, in_collect=row.in_collect)
        location = MatchLocation(
            source=passage.source,
            page_number=passage.page_number,
            is_scanned=passage.is_scanned,
            comment_id=passage.comment_id,
            comment_author=author,
        )
        return build_snippet(text, ranges), location
