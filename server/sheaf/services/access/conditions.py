"""SQL expressions for who can open what.

`member` is a loaded `Member` when the question is "which items?", and the `Member` class or an
alias of it when the question is "which members?". The document conditions refer to `Document` and
to its `Folder`, so the enclosing statement joins both.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, func, or_, select
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.grants import Grant, Role, role_type
from sheaf.models.shares import ExternalShare

MemberSource = Member | type[Member]

# Private aliases keep these subqueries from correlating with a caller's own Grant or
# FolderAncestor.
_grant = aliased(Grant, name="held_grant")
_ancestor = aliased(FolderAncestor, name="granted_ancestor")


def select_folder_role(member: MemberSource, folder_id: Any = Folder.id) -> ScalarSelect[Role]:
    """The highest role granted on `folder_id` or an ancestor; null without one. Ignores trash."""
    return (
        select(func.max(_grant.role))
        .join(_ancestor, _ancestor.ancestor_id == _grant.folder_id)
        .where(_ancestor.folder_id == folder_id, _grant.member_id == member.id)
        .correlate_except(_grant, _ancestor)
        .scalar_subquery()
    )


def select_document_role(
    member: MemberSource, folder_id: Any = Document.folder_id
) -> ColumnElement[Role]:
    """The highest role granted on `Document` or a folder above it. Ignores trash."""
    direct_role = (
        select(_grant.role)
        .where(_grant.document_id == Document.id, _grant.member_id == member.id)
        .correlate_except(_grant)
        .scalar_subquery()
    )
    inherited_role = select_folder_role(member, folder_id)
    return func.greatest(direct_role, inherited_role, type_=role_type)


def is_document_available(member: MemberSource) -> ColumnElement[bool]:
    """What `Document` must satisfy besides a grant: not trashed, and not hidden by collect mode."""
    is_staff: Any = member.kind == "staff"
    return and_(
        Document.company_id == member.company_id,
        Document.deleted_at.is_(None),
        ~Folder.in_trash,
        or_(~Folder.in_collect, is_staff, Document.created_by_id == member.id),
    )


def can_open_folder(member: MemberSource) -> ColumnElement[bool]:
    return and_(~Folder.in_trash, select_folder_role(member).is_not(None))


def can_open_document(member: MemberSource) -> ColumnElement[bool]:
    """A per-row check, for statements that are already narrowed to few documents or members."""
    return and_(is_document_available(member), select_document_role(member).is_not(None))


def can_track_share(member: MemberSource) -> ColumnElement[bool]:
    """Whether the member sees the tracking of `ExternalShare`, on a document they can open."""
    return or_(ExternalShare.created_by_id == member.id, select_document_role(member) == "manage")


def select_granted_folder_ids(member: Member) -> Select[UUID]:
    return (
        select(_ancestor.folder_id)
        .join(_grant, _grant.folder_id == _ancestor.ancestor_id)
        .where(_grant.member_id == member.id)
    )


def select_folder_members(folder_ids: Select[Any]) -> Select[UUID, UUID]:
    """(folder id, member id) for each role on one of `folder_ids`, for checking many members."""
    return (
        select(_ancestor.folder_id, _grant.member_id)
        .join(_grant, _grant.folder_id == _ancestor.ancestor_id)
        .where(_ancestor.folder_id.in_(folder_ids))
    )


def has_document_role(document_id: Any) -> ColumnElement[bool]:
    """Whether `Member` has any role on one document, for statements that check many members."""
    folder_id = select(Document.folder_id).where(Document.id == document_id).correlate(None)
    return or_(
        Member.id.in_(select_folder_members(folder_id).with_only_columns(_grant.member_id)),
        Member.id.in_(select(_grant.member_id).where(_grant.document_id == document_id)),
    )


def select_granted_document_ids(member: Member) -> Select[UUID | None]:
    """The documents with a grant of their own to the member, trashed ones included."""
    return select(_grant.document_id).where(
        _grant.member_id == member.id, _grant.document_id.is_not(None)
    )


def is_document_granted(member: Member) -> ColumnElement[bool]:
    """Whether the member has any role on `Document`, for statements that check many documents."""
    return or_(
        Document.folder_id.in_(select_granted_folder_ids(member)),
        Document.id.in_(select_granted_document_ids(member)),
    )


def select_visible_folder_ids(member: Member) -> Select[UUID]:
    return select(Folder.id).where(
        Folder.id.in_(select_granted_folder_ids(member)), ~Folder.in_trash
    )


def select_visible_documents(member: Member) -> Select[Document]:
    """Every document that the member can open, joined to its `Folder`."""
    return (
        select(Document)
        .join(Folder, Folder.id == Document.folder_id)
        .where(is_document_available(member), is_document_granted(member))
    )
