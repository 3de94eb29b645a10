"""Stored sessions, the tokens that name them, and the membership that a request acts as."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, and_, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf.clock import get_current_time
from sheaf.errors import ForbiddenError, ProductError, UnauthorizedError
from sheaf.models.accounts import User, UserSession
from sheaf.models.companies import Member
from sheaf.services.events import publish_sessions_ended
from sheaf.services.member_parameters import BOUND_NOW
from sheaf.settings import Settings

IDLE_TIMEOUT = timedelta(days=30)
MAX_SESSION_AGE = timedelta(days=180)
LAST_USE_RESOLUTION = timedelta(hours=1)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    user: User
    session_id: UUID
    # Active and removed memberships, each with its company loaded.
    members: list[Member]


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(user_session.id)}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def is_session_valid() -> ColumnElement[bool]:
    return and_(
        UserSession.last_used_at > BOUND_NOW - IDLE_TIMEOUT,
        UserSession.created_at > BOUND_NOW - MAX_SESSION_AGE,
    )


IDENTITY_STATEMENT = (
    select(User, UserSession.last_used_at, Member)
    .join(UserSession, UserSession.user_id == User.id)
    .outerjoin(Member, Member.user_id == User.id)
    .options(joinedload(Member.company))
    .where(UserSession.id == bindparam("session_id"), is_session_valid())
)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Identity:
    error = UnauthorizedError("session_expired", "Your session has ended. Sign in again.")
    try:
        secret = settings.jwt_secret.get_secret_value()
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], options={"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise error from None

    session_id = UUID(claims["sid"])
    rows = (await session.execute(IDENTITY_STATEMENT, {"session_id": session_id})).all()
    if not rows:
        raise error
    user, last_used_at, _ = rows[0]
    if last_used_at < get_current_time() - LAST_USE_RESOLUTION:
        await _record_use(session, session_id)
    return Identity(user, session_id, [member for _, _, member in rows if member is not None])


async def _record_use(session: AsyncSession, session_id: UUID) -> None:
    # SKIP LOCKED: parallel requests of one session must not wait for each other.
    unlocked_id = (
        select(UserSession.id)
        .where(UserSession.id == session_id)
        .with_for_update(skip_locked=True, key_share=True)
    )
    await session.execute(
        update(UserSession)
        .where(UserSession.id.in_(unlocked_id))
        .values(last_used_at=get_current_time())
    )


def resolve_member(identity: Identity, company_id: UUID | None) -> Member:
    """Return the active membership in `company_id`, or the only one when it is None."""
    members = [member for member in identity.members if company_id in (None, member.company_id)]
    active_members = [member for member in members if member.status == "active"]
    if len(active_members) == 1:
        return active_members[0]
    if active_members:
        raise ProductError("company_required", "X-Company-Id is required with several memberships")
    if members:
        raise ForbiddenError("membership_removed", "You’re no longer a member of this company.")
    raise ForbiddenError("not_a_member", "You’re not a member of this company.")


async def end_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    ended_ids = await session.scalars(
        delete(UserSession).where(condition).returning(UserSession.id)
    )
    await publish_sessions_ended(session, ended_ids.all())


async def sign_out(session: AsyncSession, identity: Identity) -> None:
    await end_sessions(session, UserSession.id == identity.session_id)
