from datetime import datetime
from typing import Literal
from uuid import UUID

from sheaf.models.companies import MemberKind, MemberStatus
from sheaf.schemas.common import Name, PathSegment, Person, RequestSchema, Schema

# "current" is invited and active members. "authors" is active members, and the removed ones who
# created a document that the viewer can open.
MemberScope = Literal["current", "authors"]
MemberAction = Literal[
    "change_superior",
    "follow",
    "make_admin",
    "read_record",
    "remove",
    "revoke_admin",
    "transfer_ownership",
]


class MemberSummary(Person):
    # Null when the viewer is a partner.
    email: str | None
    superior_id: UUID | None
    kind: MemberKind
    status: MemberStatus


class PendingInvite(Schema):
    id: UUID
    inviter_name: str
    expires_at: datetime


class DirectoryEntry(MemberSummary):
    is_owner: bool
    is_admin: bool
    # Null unless the member is invited and the viewer is an admin.
    invite: PendingInvite | None


class CompanyDirectory(Schema):
    """Every invited and active member by name. Not paged, because the reporting tree needs all."""

    members: list[DirectoryEntry]


class MemberDetails(DirectoryEntry):
    superior: Person | None
    direct_reports: list[Person]
    # The member and everyone beneath them, any of whom as the superior would close a cycle.
    ineligible_superior_ids: list[UUID]
    # A partner's shared folders, as far as the viewer can open them.
    shared_folders: list[PathSegment]
    # The manage grant on the root folder. `DELETE /grants/{id}` ends the member's admin role.
    admin_grant_id: UUID | None
    is_following: bool
    allowed_actions: list[MemberAction]


class MemberUpdate(RequestSchema):
    superior_id: UUID


class MembershipUpdate(RequestSchema):
    display_name: Name


class RemovalImpact(Schema):
    """What the member made, which a removal passes to the Owner or ends."""

    grant_count: int
    share_count: int
    invite_count: int
    # The members who lose access if the removal ends the grants.
    affected_members: list[Person]
    open_run_count: int
