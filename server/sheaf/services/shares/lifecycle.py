"""Which shares still open, and the revocation that follows a loss of access."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.shares import ExternalShare
from sheaf.services.access import select_document_role


def is_share_live() -> ColumnElement[bool]:
    """Neither revoked nor expired. An exhausted share is live for the devices it admitted."""
    return and_(ExternalShare.revoked_at.is_(None), ExternalShare.expires_at > get_current_time())


async def count_live_shares(session: AsyncSession, document_id: UUID) -> int:
    """The number of outside links that show the document, whoever created them."""
    statement = select(func.count()).where(
        ExternalShare.document_id == document_id, is_share_live()
    )
    return (await session.execute(statement)).scalar_one()


async def revoke_unsupported_shares(session: AsyncSession, company_id: UUID) -> None:
    """Revoke the shares whose creator no longer has the edit role on the document.

    Expired shares are included, because extending one would otherwise revive it.
    """
    await session.execute(
        update(ExternalShare)
        .where(
            ExternalShare.company_id == company_id,
            ExternalShare.revoked_at.is_(None),
            Document.id == ExternalShare.document_id,
            Member.id == ExternalShare.created_by_id,
            or_(
                Member.status != "active",
                func.coalesce(select_document_role(Member) < "edit", True),
            ),
        )
        .values(revoked_at=get_current_time())
        .execution_options(synchronize_session=False)
    )
