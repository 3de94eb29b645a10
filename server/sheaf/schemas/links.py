from uuid import UUID

from sheaf.schemas.common import PathSegment, RequestSchema
from sheaf.schemas.items import DocumentItem


class LinkCreate(RequestSchema):
    document_id: UUID


class LinkedDocument(DocumentItem):
    path: list[PathSegment]
    # False when the link was made from this document to the one whose links are listed.
    is_outgoing: bool
