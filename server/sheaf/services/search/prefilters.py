"""Sets of document keys that let the ranking drop postings before it groups and sorts them."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    Select,
    TableValuedAlias,
    Text,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased

from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.search_index import DocumentPosting
from sheaf.services.access import (
    select_folder_role,
    select_granted_document_ids,
    select_visible_folder_ids,
)
from sheaf.services.member_parameters import BOUND_MEMBER
from sheaf.services.search.filters import build_conditions, select_filter_subtree

AUTHOR_FILTERS = frozenset({"mine", "author_id"})
SMALL_SCOPE_FOLDER_COUNT = 100


def select_scope(
    filter_names: Collection[str], *columns: Any
) -> Select[*tuple[Any, ...]] | CompoundSelect[*tuple[Any, ...]]:
    """A superset of the visible documents that pass the filters, from the narrowest index."""
    documents = select(Document.search_key, *columns).where(
        *build_conditions(Document, filter_names)
    )
    if AUTHOR_FILTERS.intersection(filter_names):
        return documents
    visible_ids = select_visible_folder_ids(BOUND_MEMBER)
    folder_ids = visible_ids
    if "ancestor_id" in filter_names:
        folder_ids = visible_ids.where(Folder.id.in_(select_filter_subtree()))
    return union_all(
        documents.where(Document.folder_id == any_(func.array(folder_ids.scalar_subquery()))),
        documents.where(
            Document.id.in_(select_granted_document_ids(BOUND_MEMBER)),
            Document.folder_id.not_in(visible_ids),
        ),
    )


def is_in_scope(key: Any, filter_names: Collection[str]) -> ColumnElement[bool]:
    condition = _is_in(key, select_scope(filter_names))
    return condition if filter_names else or_(_has_root_role(), condition)


def is_in_small_scope(key: Any) -> ColumnElement[bool]:
    """For a scan that stops at its first visible rows, which a large scope reaches early anyway."""
    further_folders = select_visible_folder_ids(BOUND_MEMBER).offset(SMALL_SCOPE_FOLDER_COUNT)
    return or_(_has_root_role(), further_folders.exists(), _is_in(key, select_scope(())))


def unnest_term_ranges() -> TableValuedAlias:
    """The parameters of `get_range_parameters` as rows of `first`, `last` and `number`."""
    arrays = bindparam("firsts", type_=ARRAY(Text)), bindparam("lasts", type_=ARRAY(Text))
    rows = func.unnest(*arrays).table_valued("first", "last", with_ordinality="number")
    return rows.render_derived("term_range")


def has_rare_word(key: Any) -> ColumnElement[bool]:
    """Whether the document has a term in one of `unnest_term_ranges`."""
    term_range = unnest_term_ranges()
    model = aliased(DocumentPosting, name="rare_posting")
    posting = select(model.key).where(
        model.company_id == BOUND_MEMBER.company_id,
        model.term.between(term_range.c.first, term_range.c.last),
    )
    lateral = posting.offset(0).lateral()
    return _is_in(key, select(lateral.c.key).select_from(term_range.join(lateral, true())))


def _has_root_role() -> ColumnElement[bool]:
    """The scope of a member with a role on the root folder would drop nothing."""
    return select_folder_role(BOUND_MEMBER, BOUND_MEMBER.company.root_folder_id).is_not(None)


def _is_in(key: Any, keys: Any) -> ColumnElement[bool]:
    # IS TRUE makes the subquery a hashed filter. A bare IN would be planned as a join, from row
    # estimates that are wrong for most words.
    condition: ColumnElement[bool] = key.in_(keys).is_(true())
    return condition
