from datetime import datetime
from uuid import UUID

from sheaf.models.grants import Role
from sheaf.schemas.common import Page, Schema
from sheaf.schemas.folders import FolderDetail


class PartnerEntry(Schema):
    # The member's id.
    id: UUID
    grant_id: UUID
    display_name: str
    email: str
    role: Role
    # Null once the partner has accepted their invite.
    invite_expires_at: datetime | None
    # The documents that the partner created in the folder or beneath it.
    delivered_count: int
    last_delivered_at: datetime | None


class PartnerList(Page[PartnerEntry]):
    folder: FolderDetail
    partner_count: int
    delivered_partner_count: int
    # The documents in the folder and beneath it.
    document_count: int
    # Partners who reach some of those documents through a folder above or beneath this one.
    other_partner_count: int
    # True when a folder above is in collect mode, which then applies whatever this one says.
    inherits_collect: bool
