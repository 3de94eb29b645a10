from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.follow_rules import FollowRule
from sheaf.models.notifications import NotificationSettings
from sheaf.services.events.messages import publish_personal_change


async def follow_created_document(
    session: AsyncSession, member: Member, document: Document
) -> None:
    """Follow a new document for comments and approval results, if the member's settings say so.

    Only creation calls this, so a rule that the member deletes never returns.
    """
    is_enabled = await session.scalar(
        select(NotificationSettings.follow_own_documents).where(
            NotificationSettings.member_id == member.id
        )
    )
    if is_enabled is False:
        return
    rule = insert(FollowRule).values(
        company_id=member.company_id,
        member_id=member.id,
        target_type="document",
        target_id=document.id,
        triggers=["comment", "approval_result"],
    )
    # The rule of a purged document with the same client-generated id can still exist.
    await session.execute(rule.on_conflict_do_nothing())
    await publish_personal_change(session, "follow_rules", [member.id])
