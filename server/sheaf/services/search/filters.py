"""Turns search filters into SQL conditions on `Document` and on `Folder`."""

from collections.abc import Collection
from datetime import datetime, time, timedelta
from typing import Any, get_args
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, Select, Text, any_, bindparam, select
from sqlalchemy.orm import aliased

from sheaf.clock import get_current_time
from sheaf.content.file_types import DocumentType
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.schemas.search import FilterName, SearchFilters
from sheaf.services.member_parameters import BOUND_MEMBER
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


def get_filter_values(member: Member, filters: SearchFilters) -> dict[str, Any]:
    """Returns the bind value of each filter that is set, under the name of its condition."""
    starts = [filters.updated_from] if filters.updated_from else []
    if filters.updated_within_days:
        starts.append(_get_period_start(member, filters.updated_within_days))
    values = dict.fromkeys(filters.filters, True) | {
        "author_id": filters.author_id,
        "updated_from": max(starts, default=None),
        "updated_to": filters.updated_to,
        "ancestor_id": filters.folder_id,
        "types": filters.type and list_document_types(filters),
        "approval_statuses": filters.approval_status,
    }
    return {name: value for name, value in values.items() if value}


def select_filter_subtree() -> Select[UUID]:
    return select(_ancestor.folder_id).where(_ancestor.ancestor_id == bindparam("ancestor_id"))


def build_conditions(item: type[Document] | type[Folder], names: Collection[str]) -> Conditions:
    """Returns the conditions that `get_filter_values` names, with its values as parameters."""
    member = BOUND_MEMBER
    is_document = item is Document
    subtree = select_filter_subtree()
    conditions = {
        "mine": item.created_by_id == member.id,
        "followed": follows_document(member) if is_document else follows_folder(member),
        # Everyone but the Owner reaches every item through a grant that someone made to them.
        "shared_with_me": (item.created_by_id != member.id)
        & (member.id != member.company.owner_id),
        "author_id": item.created_by_id == bindparam("author_id"),
        "updated_from": item.updated_at >= bindparam("updated_from"),
        "updated_to": item.updated_at <= bindparam("updated_to"),
        "ancestor_id": (Document.folder_id if is_document else Folder.parent_id).in_(subtree),
    }
    if is_document:
        statuses = bindparam("approval_statuses", type_=ARRAY(Text))
        conditions["approval_statuses"] = Document.approval_status == any_(statuses)
        conditions["types"] = Document.type == any_(bindparam("types", type_=ARRAY(Text)))
    return [condition for name, condition in conditions.items() if name in names]


def _get_period_start(member: Member, day_count: int) -> datetime:
    zone = ZoneInfo(member.time_zone)
    first_day = get_current_time().astimezone(zone).date() - timedelta(days=day_count - 1)
    return datetime.combine(first_day, time.min, zone)
