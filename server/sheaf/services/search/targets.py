"""The two kinds of item that are searched, behind one interface."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import InstrumentedAttribute

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.search_index import DocumentPassage, DocumentPosting, FolderPassage, FolderPosting
from sheaf.services.access import can_open_folder, select_visible_documents
from sheaf.services.search.follows import follows_document, follows_folder


@dataclass(frozen=True, eq=False)
class SearchTarget:
    item: type[Document] | type[Folder]
    posting: type[DocumentPosting] | type[FolderPosting]
    passage: type[DocumentPassage] | type[FolderPassage]
    # The column of `item` that the index rows refer to.
    key: InstrumentedAttribute[Any]
    select_visible: Callable[[Member], Select[Any]]
    is_followed: Callable[[Member], ColumnElement[bool]]


def _select_visible_folders(member: Member) -> Select[Folder]:
    return select(Folder).where(
        Folder.company_id == member.company_id,
        Folder.parent_id.is_not(None),
        can_open_folder(member),
    )


DOCUMENTS = SearchTarget(
    item=Document,
    posting=DocumentPosting,
    passage=DocumentPassage,
    key=Document.search_key,
    select_visible=select_visible_documents,
    is_followed=follows_document,
)
FOLDERS = SearchTarget(
    item=Folder,
    posting=FolderPosting,
    passage=FolderPassage,
    key=Folder.id,
    select_visible=_select_visible_folders,
    is_followed=follows_folder,
)
