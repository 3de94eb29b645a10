from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from sheaf.models.grants import Action, Role
from sheaf.schemas.common import Name, PathSegment, Person, RequestSchema, Schema
from sheaf.schemas.items import DocumentItem, FolderItem

FolderSort = Literal["updated", "name"]
SortDirection = Literal["asc", "desc"]


class FolderCreate(RequestSchema):
    parent_id: UUID
    name: Name


class FolderUpdate(RequestSchema):
    name: Name | None = None
    is_shared: bool | None = None
    collect_mode: bool | None = None
    instructions: (
        Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)] | None
    ) = None


class FolderDetail(Schema):
    id: UUID
    name: str
    is_root: bool
    # The visible ancestors, from the highest down to the parent.
    path: list[PathSegment]
    role: Role | None
    allowed_actions: list[Action]
    grantable_roles: list[Role]
    is_following: bool
    is_shared: bool
    collect_mode: bool
    in_shared: bool
    in_collect: bool
    instructions: str


class FolderListing(FolderDetail):
    # Without a discriminator, validation reads each document as a folder first.
    items: list[Annotated[FolderItem | DocumentItem, Field(discriminator="type")]]
    next_cursor: str | None
    # Whom to ask, when a staff member can open nothing.
    access_contact: Person | None
