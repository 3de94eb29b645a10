from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CreatedAt, PrimaryKey


class User(Base):
    __tablename__ = "user_account"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class UserSession(Base):
    __tablename__ = "user_session"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[CreatedAt]


class SignInCode(Base):
    """The newest code of an email address; requesting another replaces it."""

    __tablename__ = "sign_in_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimit(Base):
    __tablename__ = "rate_limit"

    key: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    resets_at: Mapped[datetime]
