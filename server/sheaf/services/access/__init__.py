"""The access rules, written once. This package only reads.

`conditions` states them in SQL, for lists, search and fan-out. `items` loads one item with the
member's role, and `actions` turns that role into the allowed actions. `follow_conditions` says
which follow rules are in effect with those roles.
"""

from sheaf.services.access.actions import (
    get_document_actions,
    get_folder_actions,
    get_grantable_roles,
)
from sheaf.services.access.conditions import (
    MemberSource,
    can_open_document,
    can_open_folder,
    can_track_share,
    has_document_role,
    is_document_available,
    is_document_granted,
    select_document_role,
    select_folder_members,
    select_folder_role,
    select_granted_document_ids,
    select_granted_folder_ids,
    select_visible_documents,
    select_visible_folder_ids,
)
from sheaf.services.access.follow_conditions import is_following_document, is_following_folder
from sheaf.services.access.items import (
    DocumentAccess,
    FolderAccess,
    get_document_access,
    get_folder_access,
    is_admin,
    require_admin,
    require_staff,
)
from sheaf.services.access.paths import get_visible_paths
from sheaf.services.access.people import (
    can_read_record,
    select_report_ids,
    select_superior_ids,
    select_visible_members,
)

__all__ = [
    "DocumentAccess",
    "FolderAccess",
    "MemberSource",
    "can_open_document",
    "can_open_folder",
    "can_read_record",
    "can_track_share",
    "get_document_access",
    "get_document_actions",
    "get_folder_access",
    "get_folder_actions",
    "get_grantable_roles",
    "get_visible_paths",
    "has_document_role",
    "is_admin",
    "is_document_available",
    "is_document_granted",
    "is_following_document",
    "is_following_folder",
    "require_admin",
    "require_staff",
    "select_document_role",
    "select_folder_members",
    "select_folder_role",
    "select_granted_document_ids",
    "select_granted_folder_ids",
    "select_report_ids",
    "select_superior_ids",
    "select_visible_documents",
    "select_visible_folder_ids",
    "select_visible_members",
]
