"""Lets a statement about "the member" be built once and executed for any member.

SQLAlchemy takes longer to build a statement with the access conditions than PostgreSQL takes to
run it. Build it with `BOUND_MEMBER`, keep it, and execute it with `get_member_parameters(member)`.
"""

from types import SimpleNamespace
from typing import Any, cast

from sqlalchemy import DateTime, Text, Uuid, bindparam

from sheaf.clock import get_current_time
from sheaf.models.companies import Member

# It has only the attributes that SQL can use, so a Python branch on `is_staff` fails at once.
BOUND_MEMBER = cast(
    Member,
    SimpleNamespace(
        id=bindparam("bound_member_id", type_=Uuid),
        company_id=bindparam("bound_company_id", type_=Uuid),
        kind=bindparam("bound_member_kind", type_=Text),
        company=SimpleNamespace(
            owner_id=bindparam("bound_owner_id", type_=Uuid),
            root_folder_id=bindparam("bound_root_folder_id", type_=Uuid),
        ),
    ),
)
# The time of each execution, for statements that are kept.
BOUND_NOW = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))


def get_member_parameters(member: Member) -> dict[str, Any]:
    return {
        "bound_member_id": member.id,
        "bound_company_id": member.company_id,
        "bound_member_kind": member.kind,
        "bound_owner_id": member.company.owner_id,
        "bound_root_folder_id": member.company.root_folder_id,
    }
