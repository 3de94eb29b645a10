from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.clock import get_current_time
from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey

ShareStatus = Literal["active", "exhausted", "expired", "revoked"]
ShareEventType = Literal["open", "read", "confirm", "download", "refused"]

# The order of the lists of shares.
END_TIME_SQL = "LEAST(expires_at, revoked_at)"
LIST_SCOPE_COLUMNS = ("company_id", "created_by_id", "document_id")
LACKS_RESPONSE_SQL = (
    "opener_count = 0 OR (require_confirm AND COALESCE(confirmed_version, 0) < version_to_confirm)"
)


class ExternalShare(Base):
    __tablename__ = "external_share"
    __table_args__ = (
        CheckConstraint("opener_count <= max_openers", name="opener_limit"),
        Index(None, "expires_at"),
        *(
            Index(f"external_share_{column}_end_time_index", column, text(END_TIME_SQL), "id")
            for column in LIST_SCOPE_COLUMNS
        ),
        *(
            Index(
                f"external_share_{column}_waiting_index",
                column,
                text(END_TIME_SQL),
                "id",
                postgresql_where=text("lacks_response"),
            )
            for column in LIST_SCOPE_COLUMNS
        ),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    document_id: Mapped[DocumentId]
    token: Mapped[str] = mapped_column(unique=True)
    recipient_label: Mapped[str]
    max_openers: Mapped[int]
    expires_at: Mapped[datetime]
    watermark: Mapped[str]
    require_confirm: Mapped[bool]
    allow_download: Mapped[bool] = mapped_column(default=False)
    created_by_id: Mapped[MemberId]
    created_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]

    opener_count: Mapped[int] = mapped_column(default=0)
    # The highest version that any opener confirmed.
    confirmed_version: Mapped[int | None]
    # With `require_confirm` and until revocation, a copy of the document's `current_version`.
    version_to_confirm: Mapped[int] = mapped_column(server_default="1")
    # Stored, so that an index finds the waiting shares among any number of answered ones.
    lacks_response: Mapped[bool] = mapped_column(Computed(LACKS_RESPONSE_SQL, persisted=True))
    refusal_count: Mapped[int] = mapped_column(BigInteger, default=0)
    # The `refused` events stored since `max_openers` was last raised.
    logged_refusal_count: Mapped[int] = mapped_column(default=0)
    expiry_warned_at: Mapped[datetime | None]

    @property
    def status(self) -> ShareStatus:
        if self.revoked_at is not None:
            return "revoked"
        if self.expires_at <= get_current_time():
            return "expired"
        return "exhausted" if self.opener_count >= self.max_openers else "active"


class ShareOpener(Base):
    """A device that a share has admitted."""

    __tablename__ = "share_opener"
    __table_args__ = (UniqueConstraint("share_id", "device_id"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    share_id: Mapped[UUID] = mapped_column(ForeignKey("external_share.id", ondelete="CASCADE"))
    device_id: Mapped[str]
    device_label: Mapped[str]
    recipient_name: Mapped[str | None]
    opened_at: Mapped[CreatedAt]
    opened_version: Mapped[int] = mapped_column(default=1)
    visit_count: Mapped[int] = mapped_column(default=1)
    # The start of the latest visit, which is the time in the watermark.
    last_visit_at: Mapped[CreatedAt]
    # The version last displayed. `furthest_page` and `page_count` refer to it.
    viewed_version: Mapped[int] = mapped_column(default=1)
    furthest_page: Mapped[int | None]
    page_count: Mapped[int | None]
    read_version: Mapped[int | None]
    confirmed_version: Mapped[int | None]
    downloaded_version: Mapped[int | None]


class ShareEvent(Base):
    __tablename__ = "share_event"
    __table_args__ = (Index(None, "share_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[CompanyId]
    share_id: Mapped[UUID] = mapped_column(ForeignKey("external_share.id", ondelete="CASCADE"))
    type: Mapped[ShareEventType]
    device_id: Mapped[str]
    device_label: Mapped[str]
    recipient_name: Mapped[str | None]
    version_number: Mapped[int | None]
    at: Mapped[CreatedAt]
