"""Selects and builds the `FolderItem` and `DocumentItem` rows of a list."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    func,
    literal,
    select,
)
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.documents import Document, ReadMark
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.models.shares import ExternalShare
from sheaf.schemas.items import DocumentItem, FolderItem
from sheaf.services.access import (
    can_open_folder,
    can_track_share,
    get_document_actions,
    get_folder_actions,
    is_document_available,
    is_following_document,
    is_following_folder,
    select_document_role,
    select_folder_role,
)
from sheaf.services.member_parameters import BOUND_NOW

MAX_COUNTED_ITEMS = 1000

_subfolder = aliased(Folder, name="subfolder")


def _count_children(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    children = select(literal(1)).where(*conditions).correlate(Folder).limit(MAX_COUNTED_ITEMS)
    return select(func.count()).select_from(children.subquery()).scalar_subquery()


def select_folder_rows(member: Member) -> Select[*tuple[Any, ...]]:
    document_count = _count_children(Document.folder_id == Folder.id, is_document_available(member))
    subfolder_count = _count_children(
        _subfolder.parent_id == Folder.id, _subfolder.deleted_at.is_(None)
    )
    partner_count = (
        select(func.count())
        .select_from(Grant)
        .join(Member, Member.id == Grant.member_id)
        .where(Folder.is_shared, Grant.folder_id == Folder.id, Member.kind == "partner")
        .scalar_subquery()
    )
    return select(
        Folder,
        select_folder_role(member).label("role"),
        (document_count + subfolder_count).label("item_count"),
        partner_count.label("partner_count"),
        is_following_folder(member).label("is_following"),
    ).where(can_open_folder(member))


def build_folder_item(member: Member, row: Row[*tuple[Any, ...]]) -> FolderItem:
    folder = row.Folder
    return FolderItem(
        id=folder.id,
        title=folder.name,
        role=row.role,
        allowed_actions=get_folder_actions(member, folder, row.role, is_empty=row.item_count == 0),
        updated_at=folder.updated_at,
        is_following=row.is_following,
        item_count=min(row.item_count, MAX_COUNTED_ITEMS),
        is_shared=folder.is_shared,
        collect_mode=folder.collect_mode,
        partner_count=row.partner_count if member.is_staff else 0,
    )


def select_document_rows(
    member: Member, folder_id: Any = Document.folder_id
) -> Select[*tuple[Any, ...]]:
    """With the `folder_id` of all the rows, what they inherit from it is computed only once."""
    role = select_document_role(member, folder_id)
    last_viewed_version = select(ReadMark.last_viewed_version).where(
        ReadMark.document_id == Document.id, ReadMark.member_id == member.id
    )
    active_share_count = select(func.count()).where(
        ExternalShare.document_id == Document.id,
        ExternalShare.revoked_at.is_(None),
        ExternalShare.expires_at > BOUND_NOW,
        can_track_share(member),
    )
    return (
        select(
            Document,
            role.label("role"),
            last_viewed_version.label("last_viewed_version"),
            active_share_count.label("active_share_count"),
            is_following_document(member, folder_id).label("is_following"),
            Folder.in_collect,
        )
        .join(Folder, Folder.id == Document.folder_id)
        .where(is_document_available(member), role.is_not(None))
    )


def build_document_item(member: Member, row: Row[*tuple[Any, ...]]) -> DocumentItem:
    document = row.Document
    return DocumentItem(
        id=document.id,
        title=document.title,
        role=row.role,
        allowed_actions=get_document_actions(member, document, row.role),
        updated_at=document.updated_at,
        is_following=row.is_following,
        document_type=document.type,
        file_extension=document.file_extension,
        current_version=document.current_version,
        last_viewed_version=row.last_viewed_version,
        approval_status=document.approval_status,
        active_share_count=row.active_share_count,
    )
