"""Folders and documents as rows of a list."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sheaf.content.file_types import DocumentType
from sheaf.models.documents import DocumentApprovalStatus
from sheaf.models.grants import Action, Role
from sheaf.schemas.common import PathSegment, Person, RequestSchema, Schema

ItemType = Literal["folder", "document"]


class FolderItem(Schema):
    type: Literal["folder"] = "folder"
    id: UUID
    title: str
    role: Role
    allowed_actions: list[Action]
    updated_at: datetime
    is_following: bool
    # Counting stops at 1,000.
    item_count: int
    is_shared: bool
    collect_mode: bool
    partner_count: int


class DocumentItem(Schema):
    type: Literal["document"] = "document"
    id: UUID
    title: str
    role: Role
    allowed_actions: list[Action]
    updated_at: datetime
    is_following: bool
    document_type: DocumentType
    file_extension: str | None
    current_version: int
    last_viewed_version: int | None
    approval_status: DocumentApprovalStatus
    active_share_count: int


class MoveRequest(RequestSchema):
    destination_id: UUID


class RestoreRequest(RequestSchema):
    destination_id: UUID | None = None


class MoveImpact(Schema):
    """What a move or a restore would change in access."""

    members_losing_grants: list[Person]
    partners_gaining_access: list[Person]
    # The live external shares whose creator loses the edit role.
    revoked_share_count: int


class TrashItem(Schema):
    type: ItemType
    id: UUID
    title: str
    document_type: DocumentType | None
    file_extension: str | None
    path: list[PathSegment]
    deleted_at: datetime
    deleted_by: Person
    purge_at: datetime
    needs_destination: bool
    can_purge: bool
