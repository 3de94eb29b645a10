"""Loads one folder or document together with a member's role on it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import NoAccessError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.grants import Action, Role
from sheaf.services.access.actions import get_document_actions, get_folder_actions
from sheaf.services.access.conditions import (
    can_open_document,
    select_document_role,
    select_folder_role,
)
from sheaf.services.access.follow_conditions import is_following_folder
from sheaf.services.member_parameters import BOUND_MEMBER, get_member_parameters

_child = aliased(Folder, name="child_folder")


@dataclass(frozen=True)
class FolderAccess:
    folder: Folder
    # Null only on the root folder, which every member can list for their top-level items.
    role: Role | None
    actions: list[Action]
    is_following: bool


@dataclass(frozen=True)
class DocumentAccess:
    document: Document
    folder: Folder
    role: Role
    actions: list[Action]


def has_content() -> ColumnElement[bool]:
    """Whether `Folder` directly holds anything that is not trashed."""
    return or_(
        exists().where(_child.parent_id == Folder.id, _child.deleted_at.is_(None)),
        exists().where(Document.folder_id == Folder.id, Document.deleted_at.is_(None)),
    )


FOLDER_STATEMENT = (
    select(
        Folder,
        select_folder_role(BOUND_MEMBER),
        has_content(),
        is_following_folder(BOUND_MEMBER),
    )
    .where(
        Folder.id == bindparam("folder_id"),
        Folder.company_id == BOUND_MEMBER.company_id,
        ~Folder.in_trash,
    )
    .execution_options(populate_existing=True)
)
DOCUMENT_STATEMENT = (
    select(Document, Folder, select_document_role(BOUND_MEMBER))
    .join(Folder, Folder.id == Document.folder_id)
    .where(Document.id == bindparam("document_id"), can_open_document(BOUND_MEMBER))
    .execution_options(populate_existing=True)
)
LOCKING_DOCUMENT_STATEMENT = DOCUMENT_STATEMENT.with_for_update(of=Document, key_share=True)


async def get_folder_access(
    session: AsyncSession, member: Member, folder_id: UUID, action: Action | None = None
) -> FolderAccess:
    """Raise `NoAccessError` for a hidden folder, and `NotAllowedError` for a refused `action`."""
    parameters = get_member_parameters(member) | {"folder_id": folder_id}
    row = (await session.execute(FOLDER_STATEMENT, parameters)).one_or_none()
    if row is None:
        raise NoAccessError
    folder, role, is_occupied, is_following = row
    if role is None and folder.parent_id is not None:
        raise NoAccessError
    actions = get_folder_actions(member, folder, role, is_empty=not is_occupied)
    if action is not None and action not in actions:
        raise NotAllowedError
    return FolderAccess(folder, role, actions, is_following)


async def get_document_access(
    session: AsyncSession,
    member: Member,
    document_id: UUID,
    action: Action | None = None,
    *,
    for_update: bool = False,
) -> DocumentAccess:
    """Raise `NoAccessError` for a hidden document, and `NotAllowedError` for a refused `action`.

    `for_update` locks the document's row, which serializes its saves and approval decisions.
    """
    statement = LOCKING_DOCUMENT_STATEMENT if for_update else DOCUMENT_STATEMENT
    parameters = get_member_parameters(member) | {"document_id": document_id}
    row = (await session.execute(statement, parameters)).one_or_none()
    if row is None and for_update:
        # A document that was moved during the wait for its lock no longer joins its old folder.
        row = (await session.execute(statement, parameters)).one_or_none()
    if row is None:
        raise NoAccessError
    document, folder, role = row
    actions = get_document_actions(member, document, role)
    if action is not None and action not in actions:
        raise NotAllowedError
    return DocumentAccess(document, folder, role, actions)


async def is_admin(session: AsyncSession, member: Member) -> bool:
    root_role = select_folder_role(member, member.company.root_folder_id)
    return await session.scalar(select(root_role)) == "manage"


async def require_admin(session: AsyncSession, member: Member) -> None:
    if not await is_admin(session, member):
        raise NotAllowedError("Only the Owner and admins can do this.")


def require_staff(member: Member) -> None:
    if not member.is_staff:
        raise NotAllowedError("Partners can’t do this.")
