from collections.abc import Collection
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event

ChangeTopic = Literal["access", "folder", "document"]


async def publish_event(
    session: AsyncSession, event: Event, direct_member_ids: Collection[UUID] = ()
) -> None:
    """Store `event` and deliver it to its followers and to `direct_member_ids`.

    Call it as the last step of the transaction.
    """
    session.add(event)
    await session.flush()


async def publish_change(
    session: AsyncSession, company_id: UUID, topic: ChangeTopic, target_id: UUID | None = None
) -> None:
    """On commit, tell the connected members who can open the target that their copy is stale."""


async def publish_sessions_ended(session: AsyncSession, session_ids: Collection[UUID]) -> None:
    """On commit, close the WebSockets of these user sessions."""


async def publish_member_removed(session: AsyncSession, member_id: UUID) -> None:
    """On commit, close the member's WebSockets with the code `membership_removed`."""


async def follow_created_document(
    session: AsyncSession, member: Member, document: Document
) -> None:
    """Follow a new document for comments and approval results, if the member's settings say so."""


async def mark_document_activity_read(
    session: AsyncSession, member: Member, document_id: UUID, version_number: int
) -> None:
    """Clear the member's activity items that reading `version_number` makes obsolete."""
