from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CompanyId, CreatedAt, DocumentId, MemberId, PrimaryKey

ShareEventType = Literal["open", "read", "confirm", "refused"]


class ExternalShare(Base):
    __tablename__ = "external_share"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    document_id: Mapped[DocumentId] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    recipient_label: Mapped[str]
    max_openers: Mapped[int]
    expires_at: Mapped[datetime]
    watermark: Mapped[str]
    require_confirm: Mapped[bool]
    created_by_id: Mapped[MemberId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]


class ShareOpener(Base):
    """A device that a share has admitted."""

    __tablename__ = "share_opener"
    __table_args__ = (UniqueConstraint("share_id", "device_id"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    share_id: Mapped[UUID] = mapped_column(ForeignKey("external_share.id", ondelete="CASCADE"))
    device_id: Mapped[str]
    device_label: Mapped[str]
    opened_at: Mapped[CreatedAt]
    read_version: Mapped[int | None]
    confirmed_version: Mapped[int | None]


class ShareEvent(Base):
    __tablename__ = "share_event"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    share_id: Mapped[UUID] = mapped_column(
        ForeignKey("external_share.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[ShareEventType]
    device_id: Mapped[str]
    device_label: Mapped[str]
    version_number: Mapped[int | None]
    at: Mapped[CreatedAt]
