"""Turns search filters into SQL conditions on `Document` and on `Folder`."""

from datetime import datetime, time, timedelta
from typing import get_args
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, false, select
from sqlalchemy.orm import aliased

from sheaf.clock import get_current_time
from sheaf.content.file_types import DocumentType
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.schemas.search import FilterName, SearchFilters
from sheaf.services.search.follows import follows_document, follows_folder

Conditions = list[ColumnElement[bool]]

DOCUMENT_TYPES = frozenset(get_args(DocumentType))
TYPE_GROUPS = {"document": DOCUMENT_TYPES, "file": DOCUMENT_TYPES - {"richtext"}, "folder": set()}
FIELDS_BY_FILTER: dict[FilterName, tuple[str, ...]] = {
    "type": ("type",),
    "date": ("updated_from", "updated_to", "updated_within_days"),
    "folder": ("folder_id",),
    "author": ("author_id",),
    "approval_status": ("approval_status",),
}

_ancestor = aliased(FolderAncestor, name="filter_ancestor")


def list_active_filters(filters: SearchFilters) -> list[FilterName]:
    return [
        *filters.filters,
        *(
            name
            for name, fields in FIELDS_BY_FILTER.items()
            if any(getattr(filters, field) for field in fields)
        ),
    ]


def drop_filter(filters: SearchFilters, name: FilterName) -> SearchFilters:
    defaults = SearchFilters()
    changes = {field: getattr(defaults, field) for field in FIELDS_BY_FILTER.get(name, ())}
    relations = [relation for relation in filters.filters if relation != name]
    return filters.model_copy(update=changes | {"filters": relations})


def list_document_types(filters: SearchFilters) -> list[str]:
    names = filters.type or ["document"]
    return sorted({member for name in names for member in TYPE_GROUPS.get(name, {name})})


def allows_folders(filters: SearchFilters) -> bool:
    return not filters.approval_status and (not filters.type or "folder" in filters.type)


def build_document_conditions(member: Member, filters: SearchFilters) -> Conditions:
    conditions = _build_shared_conditions(member, filters, Document)
    if "followed" in filters.filters:
        conditions.append(follows_document(member))
    if filters.type:
        conditions.append(Document.type.in_(list_document_types(filters)))
    if filters.approval_status:
        conditions.append(Document.approval_status.in_(filters.approval_status))
    return conditions


def build_folder_conditions(member: Member, filters: SearchFilters) -> Conditions:
    conditions = _build_shared_conditions(member, filters, Folder)
    if "followed" in filters.filters:
        conditions.append(follows_folder(member))
    return conditions


def _build_shared_conditions(
    member: Member, filters: SearchFilters, item: type[Document] | type[Folder]
) -> Conditions:
    conditions: Conditions = []
    if "mine" in filters.filters:
        conditions.append(item.created_by_id == member.id)
    if "shared_with_me" in filters.filters:
        # Everyone but the Owner reaches every item through a grant that someone made to them.
        conditions.append(false() if member.is_owner else item.created_by_id != member.id)
    if filters.author_id:
        conditions.append(item.created_by_id == filters.author_id)
    if filters.updated_from:
        conditions.append(item.updated_at >= filters.updated_from)
    if filters.updated_to:
        conditions.append(item.updated_at <= filters.updated_to)
    if filters.updated_within_days:
        conditions.append(item.updated_at >= _get_period_start(member, filters.updated_within_days))
    if filters.folder_id:
        parent_id = Folder.parent_id if item is Folder else Document.folder_id
        subtree = select(_ancestor.folder_id).where(_ancestor.ancestor_id == filters.folder_id)
        conditions.append(parent_id.in_(subtree))
    return conditions


def _get_period_start(member: Member, day_count: int) -> datetime:
    zone = ZoneInfo(member.time_zone)
    first_day = get_current_time().astimezone(zone).date() - timedelta(days=day_count - 1)
    return datetime.combine(first_day, time.min, zone)
