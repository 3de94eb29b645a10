"""The statements that search runs on documents and folders, which it names by `search_key`.

Each is built once, for `BOUND_MEMBER`. Only `select_hit_keys` decides what a member is shown.
"""

from functools import cache, lru_cache
from typing import Any

import numpy as np
from sqlalchemy import (
    Boolean,
    CompoundSelect,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    func,
    literal,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.search_index import DocumentPassage, FolderPassage
from sheaf.services.access import (
    can_open_folder,
    select_folder_role,
    select_granted_document_ids,
    select_granted_folder_ids,
    select_visible_documents,
)
from sheaf.services.member_parameters import BOUND_MEMBER
from sheaf.services.search.filters import build_conditions, select_filter_subtree
from sheaf.services.search.follows import (
    follows_document,
    follows_folder,
    select_own_or_followed_keys,
)

AnySelect = Select[*tuple[Any, ...]] | CompoundSelect[*tuple[Any, ...]]

# PostgreSQL sends a time as microseconds since the year 2000.
UPDATE_TIME_DTYPE = np.dtype([("key", ">i4"), ("time", ">i8")])
AUTHOR_FILTERS = frozenset({"mine", "author_id"})
# With one of these, `select_scope_keys` reads only the documents that pass it.
INDEXED_FILTERS = AUTHOR_FILTERS | {"ancestor_id"}
STATEMENT_CACHE_SIZE = 500

_document_keys = bindparam("document_keys", type_=ARRAY(Integer))
_folder_keys = bindparam("folder_keys", type_=ARRAY(Integer))
_is_staff: Any = BOUND_MEMBER.kind == "staff"
# A hit, a count or a correction would tell a partner in collect mode another partner's name.
_is_searchable = or_(~Document.has_indexed_partner_name, ~Folder.in_collect, _is_staff)


@lru_cache(STATEMENT_CACHE_SIZE)
def select_hit_keys(filter_names: frozenset[str], *, has_phrases: bool) -> Select[Any]:
    """The first `limit` of `keys`, in their order, that the member can open and that match."""
    keys = func.unnest(bindparam("keys", type_=ARRAY(Integer)))
    candidate = keys.table_valued("key", with_ordinality="number").render_derived("candidate")
    documents = select_visible_documents(BOUND_MEMBER).with_only_columns(Document.search_key)
    documents = documents.where(candidate.c.key > 0, Document.search_key == candidate.c.key)
    documents = documents.where(_is_searchable, *build_conditions(Document, filter_names))
    folders = select(Folder.search_key).where(
        candidate.c.key < 0,
        Folder.search_key == candidate.c.key,
        Folder.company_id == BOUND_MEMBER.company_id,
        Folder.parent_id.is_not(None),
        can_open_folder(BOUND_MEMBER),
        *build_conditions(Folder, filter_names),
    )
    if has_phrases:
        documents = _require_phrases(documents, DocumentPassage, Document.search_key)
        folders = _require_phrases(folders, FolderPassage, Folder.id)
    # The inner LIMIT keeps this a lookup for each key, which stops at the outer one.
    item = union_all(documents.correlate(candidate), folders.correlate(candidate))
    hit = (
        select(candidate.c.key)
        .join(item.limit(1).lateral("item"), true())
        .order_by(candidate.c.number)
        .limit(bindparam("limit"))
    )
    return select(func.array(hit.scalar_subquery()))


def _require_phrases(
    items: Select[int], passage: type[DocumentPassage] | type[FolderPassage], key: Any
) -> Select[int]:
    """Keeps the items that have every phrase and no excluded one. It reads their text last."""
    item = items.with_only_columns(key.label("key")).correlate_except(Document, Folder)
    visible = item.limit(1).lateral()
    passage_words = select(passage.words).where(passage.key == visible.c.key).correlate(visible)
    in_order = func.array(passage_words.order_by(passage.position).scalar_subquery())
    # OFFSET 0 joins the passages once for all phrases.
    content = select(func.array_to_string(in_order, "").label("words")).offset(0).lateral()
    phrase = (
        func.unnest(
            bindparam("phrases", type_=ARRAY(Text)), bindparam("is_excluded", type_=ARRAY(Boolean))
        )
        .table_valued("text", "is_excluded")
        .render_derived("phrase")
    )
    is_present = func.strpos(content.c.words, phrase.c.text) > 0
    is_violated = (
        select(phrase).where(is_present == phrase.c.is_excluded).correlate(content).exists()
    )
    return select(literal(1)).join_from(visible, content, true()).where(~is_violated)


def _select_scope(filter_names: frozenset[str], *columns: Any) -> AnySelect:
    """A superset of the visible documents that pass the filters, from the narrowest index."""
    documents = select(Document.search_key, *columns).where(
        *build_conditions(Document, filter_names)
    )
    if AUTHOR_FILTERS.intersection(filter_names):
        return documents
    granted_ids = select_granted_folder_ids(BOUND_MEMBER)
    folder_ids = granted_ids
    if "ancestor_id" in filter_names:
        folder_ids = granted_ids.where(granted_ids.selected_columns[0].in_(select_filter_subtree()))
    return union_all(
        documents.where(Document.folder_id == any_(func.array(folder_ids.scalar_subquery()))),
        documents.where(
            Document.id.in_(select_granted_document_ids(BOUND_MEMBER)),
            Document.folder_id.not_in(granted_ids),
        ),
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def select_scope_keys(filter_names: frozenset[str]) -> Select[Any]:
    """The keys of `_select_scope`, or no row for a root role without `scans_all_folders`."""
    statement = select(func.array(_select_scope(filter_names).scalar_subquery()))
    root_role = select_folder_role(BOUND_MEMBER, BOUND_MEMBER.company.root_folder_id)
    return statement.where(or_(bindparam("scans_all_folders", type_=Boolean), root_role.is_(None)))


@cache
def select_own_keys(*, reads_all_documents: bool) -> Select[Any]:
    """The own or followed ones of `folder_keys`, and of `document_keys` or all documents."""
    documents: AnySelect = select(Document.search_key).where(
        Document.search_key == any_(_document_keys),
        or_(Document.created_by_id == BOUND_MEMBER.id, follows_document(BOUND_MEMBER)),
    )
    if reads_all_documents:
        documents = select_own_or_followed_keys(BOUND_MEMBER)
    folders = select(Folder.search_key).where(
        Folder.search_key == any_(_folder_keys),
        or_(Folder.created_by_id == BOUND_MEMBER.id, follows_folder(BOUND_MEMBER)),
    )
    return select(func.array(union_all(documents, folders).scalar_subquery()))


@lru_cache(STATEMENT_CACHE_SIZE)
def select_update_times(filter_names: frozenset[str], *, reads_all_documents: bool) -> AnySelect:
    """`UPDATE_TIME_DTYPE` records for `folder_keys`, and for `document_keys` or the whole scope."""
    documents: AnySelect = select(Document.search_key, Document.updated_at).where(
        Document.search_key == any_(_document_keys)
    )
    if reads_all_documents:
        documents = _select_scope(filter_names, Document.updated_at)
    folders = select(Folder.search_key, Folder.updated_at).where(
        Folder.search_key == any_(_folder_keys)
    )
    key, updated_at = union_all(documents, folders).subquery().c
    record = func.int4send(key).op("||")(func.timestamptz_send(updated_at))
    # As an array, each of up to all the company's values would become a Python object.
    return select(func.string_agg(record, b""))
