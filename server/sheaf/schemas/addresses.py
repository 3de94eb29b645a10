from uuid import UUID

from sheaf.schemas.common import Schema
from sheaf.schemas.documents import DocumentDetail
from sheaf.schemas.previews import FirstView


class AddressTarget(Schema):
    document_id: UUID
    company_id: UUID


class AddressContent(AddressTarget):
    document: DocumentDetail
    first_view: FirstView
