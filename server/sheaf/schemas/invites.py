from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from sheaf.schemas.common import EmailAddress, RequestSchema, Schema


class InviteCreate(RequestSchema):
    """`folder_id` and `role` invite a partner; without them the invite is for staff."""

    email: EmailAddress
    superior_id: UUID | None = None
    folder_id: UUID | None = None
    role: Literal["view", "edit"] | None = None

    @model_validator(mode="after")
    def require_role_with_folder(self) -> Self:
        if (self.folder_id is None) != (self.role is None):
            raise ValueError("folderId and role must be given together")
        return self


class SentInvite(Schema):
    # Null when the partner is already an active member, so the role applies at once.
    id: UUID | None
    member_id: UUID
    email: str
    expires_at: datetime | None
