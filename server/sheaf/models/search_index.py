"""The search index. It is derived data, which `sheaf.commands.reindex` rebuilds."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, PrimaryKeyConstraint, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.content.passages import PassageSource
from sheaf.models.base import Base, CreatedAt
from sheaf.models.documents import Document
from sheaf.models.follow_rules import FollowRule


class IndexedItem(Base):
    """The current postings of one document or folder, which its next save is compared with."""

    __tablename__ = "indexed_item"

    # The item's `search_key`. A trigger deletes the row with its item.
    key: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    terms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    weights: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    neighbors: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class TermColumns:
    # No foreign key: the check would run for each of a save's hundreds of rows.
    company_id: Mapped[UUID]
    # Byte order, so that a prefix is one range of the index.
    term: Mapped[str] = mapped_column(Text(collation="C"))


class PendingPosting(TermColumns, Base):
    """A change to a term's `PackedPostingList`. See `sheaf.content.postings.Posting`."""

    __tablename__ = "pending_posting"
    __table_args__ = (
        PrimaryKeyConstraint(
            "company_id", "term", "key", postgresql_include=["neighbors", "weight"]
        ),
    )

    key: Mapped[int]
    # 0 when the item no longer has the term.
    weight: Mapped[int] = mapped_column(SmallInteger)
    neighbors: Mapped[int]


class PackedPostingList(TermColumns, Base):
    """A term's postings in one value. Only the worker writes it, so saves share no row."""

    __tablename__ = "packed_posting_list"
    __table_args__ = (PrimaryKeyConstraint("company_id", "term"),)

    # Records of `posting_lists.POSTING_DTYPE`, ordered by key.
    postings: Mapped[bytes]


class PassageColumns:
    """See `sheaf.content.passages.Passage`."""

    position: Mapped[int]
    words: Mapped[str]


class DocumentPassage(PassageColumns, Base):
    __tablename__ = "document_passage"
    __table_args__ = (PrimaryKeyConstraint("key", "position"),)

    key: Mapped[int] = mapped_column(ForeignKey("document.search_key", ondelete="CASCADE"))
    source: Mapped[PassageSource]
    page_number: Mapped[int | None]
    is_scanned: Mapped[bool]
    comment_id: Mapped[UUID | None]
    text: Mapped[str]
    terms: Mapped[str]


class FolderPassage(PassageColumns, Base):
    __tablename__ = "folder_passage"
    __table_args__ = (PrimaryKeyConstraint("key", "position"),)

    key: Mapped[UUID] = mapped_column(ForeignKey("folder.id", ondelete="CASCADE"))


class SearchPage(Base):
    """The hits that one page of a search returned, which its later pages leave out.

    A position in the ranking would not do as a cursor: scores change between two requests, and
    they derive from company-wide counts, which a client must not see.
    """

    __tablename__ = "search_page"

    search_id: Mapped[UUID] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    # No foreign key: its row lock would make every search wait for a write to the log.
    member_id: Mapped[UUID]
    item_keys: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    created_at: Mapped[CreatedAt]


# These let a search list the keys of a member's documents without reading the table.
Index(
    "document_search_scope_index",
    Document.folder_id,
    Document.updated_at,
    postgresql_include=["search_key", "id", "created_by_id", "type", "approval_status"],
)
Index(
    "document_search_author_index", Document.created_by_id, postgresql_include=["search_key", "id"]
)
Index(
    "follow_rule_search_index",
    FollowRule.member_id,
    FollowRule.target_type,
    postgresql_include=["target_id", "enabled", "muted"],
)
