from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, field_validator

from sheaf.content.file_types import DocumentType
from sheaf.content.query_parser import MAX_QUERY_LENGTH
from sheaf.limits import MAX_PAGE_SIZE
from sheaf.models.documents import DocumentApprovalStatus
from sheaf.schemas.common import Page, PathSegment, Person, RequestSchema, Schema, Timestamp
from sheaf.schemas.items import DocumentItem, FolderItem

Relation = Literal["mine", "followed", "shared_with_me"]
# Beside the document types: "file" is any upload, and "document" is anything but a folder.
SearchType = Literal[DocumentType, "folder", "file", "document"]
SearchSort = Literal["relevance", "date"]
HitGroup = Literal["yours", "other", "partial"]
FilterName = Literal[Relation, "type", "date", "folder", "author", "approval_status"]


def split_commas(value: Any) -> Any:
    """Accepts a list as a comma-separated string, as repeated parameters, or as both."""
    elements = [value] if isinstance(value, str) else value
    if not isinstance(elements, list) or not all(isinstance(part, str) for part in elements):
        return value
    return list(dict.fromkeys(filter(None, map(str.strip, ",".join(elements).split(",")))))


CommaSeparated = BeforeValidator(split_commas)
QueryText = Annotated[str, Field(max_length=MAX_QUERY_LENGTH)]


class SearchFilters(Schema):
    """A hit satisfies every field that is set, and every relation in `filters`."""

    filters: Annotated[list[Relation], CommaSeparated] = Field(default=[])
    type: Annotated[list[SearchType], CommaSeparated] = Field(default=[])
    updated_from: Timestamp | None = None
    updated_to: Timestamp | None = None
    # The last N calendar days in the member's time zone, today included.
    updated_within_days: int | None = Field(default=None, ge=1, le=3660)
    folder_id: UUID | None = None
    author_id: UUID | None = None
    approval_status: Annotated[list[DocumentApprovalStatus], CommaSeparated] = Field(default=[])

    @field_validator(
        "updated_from", "updated_to", "updated_within_days", "folder_id", "author_id", mode="before"
    )
    @classmethod
    def treat_empty_as_absent(cls, value: Any) -> Any:
        return None if value == "" else value


class SearchRequest(SearchFilters):
    q: QueryText = ""
    sort: SearchSort = "relevance"
    # Turns typo correction off.
    as_typed: bool = False
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


class TextSegment(Schema):
    text: str
    is_match: bool


class MatchLocation(Schema):
    """Where the snippet comes from. "title" means that only the title matched."""

    source: Literal["title", "text", "comment", "file_name"]
    page_number: int | None = None
    is_scanned: bool = False
    comment_id: UUID | None = None
    comment_author: Person | None = None


class HitFields(Schema):
    # Null when there is no query.
    group: HitGroup | None
    title_segments: list[TextSegment]
    snippet: str
    snippet_segments: list[TextSegment]
    match: MatchLocation | None
    # From the highest visible ancestor to the item's parent.
    path: list[PathSegment]
    is_mine: bool
    # Directly or through a folder.
    is_followed: bool


class DocumentHit(HitFields, DocumentItem):
    pass


class FolderHit(HitFields, FolderItem):
    pass


SearchHit = Annotated[DocumentHit | FolderHit, Field(discriminator="type")]


class FilterSuggestion(Schema):
    """Removing the filter `name` gives `count` hits, or more if `is_count_capped`."""

    name: FilterName
    count: int
    is_count_capped: bool


class SearchResults(Page[SearchHit]):
    total_count: int
    # True when there are more hits than `total_count`. Paging still reaches all of them.
    is_count_capped: bool
    corrected_query: str | None
    # Filled only when there is no hit.
    filters_to_drop: list[FilterSuggestion]


def expand_filter_shorthand(value: Any) -> Any:
    """A bare list or comma-separated string stands for the relations, as in `GET /search`."""
    return {"filters": value} if isinstance(value, str | list) else value or {}


class SavedSearchRequest(RequestSchema):
    query: QueryText
    filters: Annotated[SearchFilters, BeforeValidator(expand_filter_shorthand)] = SearchFilters()


class SavedSearchResponse(Schema):
    id: UUID
    query: str
    filters: SearchFilters
    folder_name: str | None
    author_name: str | None
    follow_rule_id: UUID | None
    is_following: bool
    # The documents that started to match since the member last opened the search.
    new_match_count: int
    created_at: datetime


class RecentDocument(DocumentItem):
    path: list[PathSegment]
    viewed_at: datetime
