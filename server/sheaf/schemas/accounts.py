from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from sheaf.models.companies import MemberKind
from sheaf.schemas.common import EmailAddress, RequestSchema, Schema


class CodeRequest(RequestSchema):
    email: EmailAddress


class VerifyRequest(RequestSchema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]


class TokenResponse(Schema):
    token: str


class Membership(Schema):
    member_id: UUID
    company_id: UUID
    company_name: str
    display_name: str
    kind: MemberKind
    root_folder_id: UUID
    time_zone: str
    is_owner: bool
    is_admin: bool
    # Unread Home items; counting stops at 100.
    unread_count: int


class ReceivedInvite(Schema):
    id: UUID
    company_name: str
    inviter_name: str
    kind: MemberKind
    expires_at: datetime


class Account(Schema):
    user_id: UUID
    email: str
    memberships: list[Membership]
    invites: list[ReceivedInvite]
