"""The actions that a role allows on an item."""

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.grants import ROLES, Action, Role, get_role_rank, has_role


def get_grantable_roles(member: Member, role: Role | None) -> list[Role]:
    if not member.is_staff:
        return []
    return list(reversed(ROLES[: get_role_rank(role)]))


def get_folder_actions(
    member: Member, folder: Folder, role: Role | None, *, is_empty: bool
) -> list[Action]:
    if role is None:
        return []
    if folder.in_collect and not member.is_staff:
        return ["follow", "upload"]

    is_root = folder.parent_id is None
    can_edit = has_role(role, "edit")
    can_manage = role == "manage"
    is_own_and_empty = folder.created_by_id == member.id and is_empty
    allowed: dict[Action, bool] = {
        "follow": True,
        "grant": member.is_staff,
        "upload": can_edit,
        "create_document": can_edit,
        "create_folder": can_edit,
        "link": can_edit,
        "rename": can_edit and not is_root,
        "move": can_manage and not is_root,
        "share_with_partners": can_manage and not is_root,
        "delete": not is_root and (can_manage or (can_edit and is_own_and_empty)),
    }
    return [action for action, is_allowed in allowed.items() if is_allowed]


def get_document_actions(member: Member, document: Document, role: Role) -> list[Action]:
    can_edit = has_role(role, "edit")
    can_manage = role == "manage"
    allowed: dict[Action, bool] = {
        "follow": True,
        "comment": True,
        "grant": member.is_staff,
        "edit": can_edit,
        "rename": can_edit,
        "link": can_edit,
        "request_approval": can_edit,
        "share_externally": can_edit and member.is_staff,
        "move": can_manage,
        "delete": can_manage or (can_edit and document.created_by_id == member.id),
    }
    return [action for action, is_allowed in allowed.items() if is_allowed]
