from uuid import UUID

from pydantic import Field

from sheaf.schemas.common import PathSegment, RequestSchema, Schema

MAX_CHECKED_IDS = 500


class CacheCheckRequest(RequestSchema):
    item_ids: list[UUID] = Field(default=[], max_length=MAX_CHECKED_IDS)
    file_refs: list[UUID] = Field(default=[], max_length=MAX_CHECKED_IDS)


class CheckedItem(Schema):
    """What offline search shows and filters by, and a folder listing does not carry."""

    id: UUID
    title: str
    path: list[PathSegment]
    created_by_id: UUID
    is_followed: bool


class CacheCheck(Schema):
    """The requested items and files that the member can open. Hidden and unknown ids are absent."""

    items: list[CheckedItem]
    file_refs: list[UUID]
