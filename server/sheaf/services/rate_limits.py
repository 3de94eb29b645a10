import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import RateLimitedError
from sheaf.models.accounts import RateLimit


@dataclass(frozen=True)
class Quota:
    key: str
    limit: int
    window: timedelta
    message: str


async def consume_quota(session: AsyncSession, quota: Quota) -> None:
    """Count one use, or raise `RateLimitedError`. The row stays locked until the commit."""
    now = get_current_time()
    is_expired = RateLimit.resets_at <= now
    statement = (
        insert(RateLimit)
        .values(key=quota.key, use_count=1, resets_at=now + quota.window)
        .on_conflict_do_update(
            index_elements=[RateLimit.key],
            set_={
                "use_count": case((is_expired, 1), else_=RateLimit.use_count + 1),
                "resets_at": case((is_expired, now + quota.window), else_=RateLimit.resets_at),
            },
        )
        .returning(RateLimit.use_count, RateLimit.resets_at)
    )
    use_count, resets_at = (await session.execute(statement)).one()
    if use_count > quota.limit:
        raise RateLimitedError(quota.message, math.ceil((resets_at - now).total_seconds()))


async def refund_quota(session: AsyncSession, quota: Quota) -> None:
    await session.execute(
        update(RateLimit)
        .where(RateLimit.key == quota.key)
        .values(use_count=RateLimit.use_count - 1)
    )
