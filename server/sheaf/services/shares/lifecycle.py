"""Which shares still open, their events, and what a save or a loss of access does to them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event, EventType
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare
from sheaf.services.access import select_document_role
from sheaf.services.events import publish_event
from sheaf.services.member_parameters import BOUND_NOW
from sheaf.services.sql_expressions import is_any_of


def is_share_live() -> ColumnElement[bool]:
    """Neither revoked nor expired. An exhausted share is live for the devices it admitted."""
    return and_(ExternalShare.revoked_at.is_(None), ExternalShare.expires_at > BOUND_NOW)


def is_outside_trash() -> ColumnElement[bool]:
    """A share is suspended while its `Document`, or the document's `Folder`, is in the trash."""
    return and_(Document.deleted_at.is_(None), ~Folder.in_trash)


async def publish_share_event(
    session: AsyncSession, share: ExternalShare, event_type: EventType, payload: dict[str, Any]
) -> None:
    """An open reaches followers only; every other event goes directly to the share's creator."""
    event = Event(
        company_id=share.company_id,
        type=event_type,
        document_id=share.document_id,
        share_id=share.id,
        payload=payload,
    )
    await publish_event(
        session, event, [] if event_type == "share_opened" else [share.created_by_id]
    )


async def count_live_shares(session: AsyncSession, document_id: UUID) -> int:
    """The number of external shares that show the document, whoever created them."""
    statement = select(func.count()).where(
        ExternalShare.document_id == document_id, is_share_live()
    )
    return (await session.execute(statement)).scalar_one()


async def require_new_confirmations(session: AsyncSession, document: Document) -> None:
    """Makes the shares of a locked `document` wait for a confirmation of its current version."""
    await session.execute(
        update(ExternalShare)
        .where(
            ExternalShare.document_id == document.id,
            ExternalShare.require_confirm,
            ExternalShare.revoked_at.is_(None),
        )
        .values(version_to_confirm=document.current_version)
        .execution_options(synchronize_session=False)
    )


async def _update_shares(
    session: AsyncSession, condition: ColumnElement[bool], **values: Any
) -> None:
    """Locks each `Document` before its shares, as a save does, so that the two cannot deadlock."""
    share_ids = (
        select(ExternalShare.id)
        .join(Document, Document.id == ExternalShare.document_id)
        .where(condition)
        .with_for_update(of=Document, key_share=True)
        .correlate(None)
    )
    await session.execute(
        update(ExternalShare)
        .where(is_any_of(ExternalShare.id, share_ids))
        .values(**values)
        .execution_options(synchronize_session=False)
    )


async def transfer_live_shares(
    session: AsyncSession, creator_id: UUID, new_creator_id: UUID
) -> None:
    is_transferred = and_(ExternalShare.created_by_id == creator_id, is_share_live())
    await _update_shares(session, is_transferred, created_by_id=new_creator_id)


def _is_share_unsupported(company_id: UUID) -> ColumnElement[bool]:
    """Not revoked, although its creator lacks the edit role on its `Document`."""
    has_lost_role = or_(
        Member.status != "active", func.coalesce(select_document_role(Member) < "edit", True)
    )
    return and_(
        ExternalShare.company_id == company_id,
        ExternalShare.revoked_at.is_(None),
        Member.id == ExternalShare.created_by_id,
        has_lost_role,
    )


async def count_unsupported_shares(
    session: AsyncSession, company_id: UUID, condition: ColumnElement[bool]
) -> int:
    """The number of live shares that `revoke_unsupported_shares` would revoke."""
    statement = (
        select(func.count())
        .join_from(ExternalShare, Document, Document.id == ExternalShare.document_id)
        .where(condition, is_share_live(), _is_share_unsupported(company_id))
    )
    return (await session.execute(statement)).scalar_one()


async def revoke_unsupported_shares(
    session: AsyncSession, company_id: UUID, condition: ColumnElement[bool]
) -> None:
    """Among the shares that meet `condition`, revoke those whose creator lost the edit role.

    Expired shares are included, because extending one would otherwise revive it.
    """
    is_unsupported = and_(condition, _is_share_unsupported(company_id))
    await _update_shares(session, is_unsupported, revoked_at=get_current_time())
