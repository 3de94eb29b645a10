from datetime import datetime
from uuid import UUID

from sheaf.schemas.common import PositiveInteger, Schema
from sheaf.schemas.documents import ContentRequest


class VersionCreate(ContentRequest):
    base_version: PositiveInteger


class SavedVersion(Schema):
    id: UUID
    document_id: UUID
    number: int
    note: str
    created_at: datetime
