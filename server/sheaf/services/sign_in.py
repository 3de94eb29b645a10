"""Sign-in by emailed one-time code."""

import hashlib
import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.adapters.mailer import MailDeliveryError
from sheaf.clock import get_current_time
from sheaf.emails import render_email
from sheaf.errors import UnavailableError
from sheaf.models.accounts import SignInCode, User
from sheaf.runtime import Runtime
from sheaf.services.rate_limits import Quota, consume_quota, refund_quota
from sheaf.services.sessions import create_session_token
from sheaf.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 10
MAX_WRONG_CODES_PER_DAY = 20


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying them all.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), hashlib.sha256).hexdigest()


def _build_address_quota(settings: Settings, ip_address: str) -> Quota:
    return Quota(
        f"sign_in_address:{ip_address}",
        settings.sign_in_requests_per_ip_per_hour,
        timedelta(hours=1),
        "Too many sign-in attempts from this network. Try again later.",
    )


async def send_code(runtime: Runtime, email: str, ip_address: str) -> None:
    """Commits before mailing, so that a slow mail server holds no connection or lock."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(runtime.settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    code_quota = Quota(
        f"sign_in_codes:{email}",
        MAX_CODES_PER_HOUR,
        timedelta(hours=1),
        f"An address can get {MAX_CODES_PER_HOUR} codes an hour. Try again later.",
    )
    async with runtime.sessions.begin() as session:
        await consume_quota(session, _build_address_quota(runtime.settings, ip_address))
        await consume_quota(session, code_quota)
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    message = render_email("sign_in_code", email, f"{code} is your Sheaf code", code=code)
    try:
        await runtime.mailer.send_email(message)
    except MailDeliveryError as error:
        async with runtime.sessions.begin() as session:
            await refund_quota(session, code_quota)
        raise UnavailableError(
            "mail_unavailable", "We couldn’t send the email. Check the address and try again."
        ) from error


async def verify_code(
    session: AsyncSession, settings: Settings, email: str, code: str, ip_address: str
) -> str | None:
    """Return a session token, or None for a wrong code, whose attempt the caller must commit."""
    wrong_code_quota = Quota(
        f"sign_in_failures:{email}",
        MAX_WRONG_CODES_PER_DAY,
        timedelta(days=1),
        f"An address gets {MAX_WRONG_CODES_PER_DAY} wrong tries a day. Try again tomorrow.",
    )
    await consume_quota(session, _build_address_quota(settings, ip_address))
    await consume_quota(session, wrong_code_quota)

    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return None
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(settings, email, code)):
        stored_code.failed_attempt_count += 1
        if stored_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
            await session.delete(stored_code)
        return None

    await session.delete(stored_code)
    await refund_quota(session, wrong_code_quota)
    user = await get_or_create_user(session, email)
    return await create_session_token(session, settings, user)


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return (await session.scalars(statement)).one()
