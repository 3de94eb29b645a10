from uuid import UUID

from sheaf.schemas.common import Schema


class AddressTarget(Schema):
    document_id: UUID
    company_id: UUID
