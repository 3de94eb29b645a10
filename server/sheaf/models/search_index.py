"""The search index. It is derived data, which `sheaf.commands.reindex` rebuilds."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, PrimaryKeyConstraint, SmallInteger, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.content.passages import PassageSource
from sheaf.models.base import Base, CreatedAt
from sheaf.models.documents import Document
from sheaf.models.follow_rules import FollowRule


class PostingColumns:
    """One row per term and item. See `sheaf.content.postings.Posting`."""

    # No foreign key: the row is deleted with its item, and the check would slow every save.
    company_id: Mapped[UUID]
    # Byte order, so that a prefix is one range of the index.
    term: Mapped[str] = mapped_column(Text(collation="C"))
    weight: Mapped[int] = mapped_column(SmallInteger)
    neighbors: Mapped[int]


class DocumentPosting(PostingColumns, Base):
    __tablename__ = "document_posting"
    __table_args__ = (
        PrimaryKeyConstraint(
            "company_id", "term", "key", postgresql_include=["neighbors", "weight"]
        ),
        Index(None, "key"),
    )

    # `Document.search_key`. A trigger deletes the rows with their document, because a foreign key
    # would be checked for each of a save's hundreds of rows.
    key: Mapped[int]


class FolderPosting(PostingColumns, Base):
    __tablename__ = "folder_posting"
    __table_args__ = (PrimaryKeyConstraint("company_id", "term", "key"), Index(None, "key"))

    key: Mapped[UUID] = mapped_column(ForeignKey("folder.id", ondelete="CASCADE"))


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
    document_keys: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    folder_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[CreatedAt]


# These let a search list the keys of a member's documents without reading the table.
Index(
    "document_search_scope_index",
    Document.folder_id,
    postgresql_include=[
        "search_key",
        "id",
        "created_by_id",
        "updated_at",
        "type",
        "approval_status",
    ],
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
