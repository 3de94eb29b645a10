"""The signed token of an email's unsubscribe link. It can only turn that member's email off."""

import hashlib
import hmac
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.settings import Settings


def create_unsubscribe_token(settings: Settings, member_id: UUID) -> str:
    secret = settings.jwt_secret.get_secret_value().encode()
    signature = hmac.new(secret, b"unsubscribe:" + member_id.bytes, hashlib.sha256)
    return f"{member_id.hex}.{signature.hexdigest()}"


async def find_subscriber(session: AsyncSession, settings: Settings, token: str) -> Member | None:
    try:
        member_id = UUID(token.partition(".")[0])
    except ValueError:
        return None
    expected_token = create_unsubscribe_token(settings, member_id)
    if not hmac.compare_digest(token.encode(), expected_token.encode()):
        return None
    return await session.get(Member, member_id)
