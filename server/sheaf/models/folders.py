from datetime import datetime

from sqlalchemy import Computed, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, FolderId, MemberId, PrimaryKey

# Pads each run of digits to 12 places, so that "Invoice 9" sorts before "Invoice 10".
SORT_KEY_SQL = (
    r"regexp_replace(regexp_replace(lower({column}), '(\d+)', '000000000000\1', 'g'),"
    r" '0*(\d{{12}})', '\1', 'g')"
)


class Folder(Base):
    __tablename__ = "folder"
    __table_args__ = (
        Index(None, "parent_id", "sort_key", "id"),
        Index(None, "parent_id", "updated_at", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # A compact key for the search index. It is negative, and a document's is positive.
    search_key: Mapped[int] = mapped_column(Identity(start=-1, increment=-1), unique=True)
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    parent_id: Mapped[FolderId | None]
    name: Mapped[str]
    sort_key: Mapped[str] = mapped_column(
        Computed(SORT_KEY_SQL.format(column="name"), persisted=True)
    )
    is_shared: Mapped[bool] = mapped_column(default=False)
    collect_mode: Mapped[bool] = mapped_column(default=False)
    instructions: Mapped[str] = mapped_column(default="")
    created_by_id: Mapped[MemberId]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
    deleted_by_id: Mapped[MemberId | None]

    # True when the folder or an ancestor is trashed, shared or in collect mode.
    # `folder_tree.refresh_inherited_flags` maintains them.
    in_trash: Mapped[bool] = mapped_column(default=False)
    in_shared: Mapped[bool] = mapped_column(default=False)
    in_collect: Mapped[bool] = mapped_column(default=False)


class FolderAncestor(Base):
    """The closure of the folder tree. Each folder is its own ancestor at distance 0."""

    __tablename__ = "folder_ancestor"
    __table_args__ = (Index(None, "ancestor_id", "folder_id"),)

    folder_id: Mapped[FolderId] = mapped_column(primary_key=True)
    ancestor_id: Mapped[FolderId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    distance: Mapped[int]
