from uuid import UUID

from sheaf.models.companies import MemberKind, MemberStatus
from sheaf.schemas.common import Person


class MemberSummary(Person):
    # Null when the viewer is a partner.
    email: str | None
    superior_id: UUID | None
    kind: MemberKind
    status: MemberStatus
