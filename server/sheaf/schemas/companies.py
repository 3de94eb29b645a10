from uuid import UUID

from sheaf.schemas.common import Name, RequestSchema, TimeZoneName


class MemberProfile(RequestSchema):
    display_name: Name
    time_zone: TimeZoneName = "UTC"


class CompanyCreate(MemberProfile):
    name: Name


class CompanyUpdate(RequestSchema):
    name: Name


class OwnershipTransfer(RequestSchema):
    member_id: UUID
