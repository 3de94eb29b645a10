from datetime import datetime
from uuid import UUID

from sheaf.models.grants import Role
from sheaf.schemas.common import PathSegment, Person, RequestSchema, Schema
from sheaf.schemas.items import ItemType
from sheaf.schemas.members import MemberSummary


class GrantCreate(RequestSchema):
    target_type: ItemType
    target_id: UUID
    member_id: UUID
    role: Role


class GrantUpdate(RequestSchema):
    role: Role


class SavedGrant(Schema):
    id: UUID
    member_id: UUID
    role: Role
    created_at: datetime


class GrantEntry(Schema):
    id: UUID
    member: MemberSummary
    role: Role
    # Null on the Owner's grant.
    granted_by: Person | None
    is_inherited: bool
    # Null on a direct grant, and when the viewer cannot open the folder that it is on.
    inherited_from: PathSegment | None
    can_change: bool
    assignable_roles: list[Role]


class GrantList(Schema):
    title: str
    role: Role
    grantable_roles: list[Role]
    # Members who hold a grant on the item itself, or a role at least as high as the viewer's.
    ineligible_member_ids: list[UUID]
    # Members who asked for access to the document and still have none. Only managers get them.
    requesters: list[MemberSummary]
    items: list[GrantEntry]
    next_cursor: str | None = None


class GrantImpact(Schema):
    """What revoking a grant, or lowering its role, does beyond the grant itself."""

    # The other members whose grants are removed or capped.
    affected_members: list[Person]
    # The live external shares whose creator loses the edit role.
    revoked_share_count: int
