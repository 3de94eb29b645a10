"""Messages to every API process. PostgreSQL delivers them when the transaction commits.

A message holds only ids. The process that has the member's WebSocket loads the rest.
"""

from collections.abc import Collection
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL_NAME = "sheaf"
# A NOTIFY payload is limited to 8,000 bytes.
MAX_IDS_PER_MESSAGE = 150

# A `document` change also covers its comments and approvals.
ChangeTopic = Literal["access", "members", "templates", "folder", "document", "share", "run"]
PersonalTopic = Literal["activity", "reminders", "follow_rules"]


class EventMessage(BaseModel):
    kind: Literal["event"] = "event"
    company_id: UUID
    event_id: int
    ref_ids: list[UUID]


class SnoozeEndedMessage(BaseModel):
    kind: Literal["snooze_ended"] = "snooze_ended"
    member_id: UUID
    item_id: UUID


class ChangeMessage(BaseModel):
    kind: Literal["change"] = "change"
    company_id: UUID
    topic: ChangeTopic
    target_id: UUID | None


class PersonalChangeMessage(BaseModel):
    kind: Literal["personal_change"] = "personal_change"
    topic: PersonalTopic
    member_ids: list[UUID]


class SessionsEndedMessage(BaseModel):
    kind: Literal["sessions_ended"] = "sessions_ended"
    session_ids: list[UUID]


class MemberRemovedMessage(BaseModel):
    kind: Literal["member_removed"] = "member_removed"
    member_id: UUID


Message = (
    EventMessage
    | SnoozeEndedMessage
    | ChangeMessage
    | PersonalChangeMessage
    | SessionsEndedMessage
    | MemberRemovedMessage
)
MESSAGE_ADAPTER: TypeAdapter[Message] = TypeAdapter(Annotated[Message, Field(discriminator="kind")])


async def publish_message(session: AsyncSession, message: Message) -> None:
    await session.execute(select(func.pg_notify(CHANNEL_NAME, message.model_dump_json())))


def _split_ids(ids: Collection[UUID]) -> list[list[UUID]]:
    id_list = list(ids)
    starts = range(0, len(id_list), MAX_IDS_PER_MESSAGE)
    return [id_list[start : start + MAX_IDS_PER_MESSAGE] for start in starts]


async def publish_change(
    session: AsyncSession, company_id: UUID, topic: ChangeTopic, target_id: UUID | None = None
) -> None:
    """On commit, tell the connected members who can open the target that their copy is stale."""
    message = ChangeMessage(company_id=company_id, topic=topic, target_id=target_id)
    await publish_message(session, message)


async def publish_personal_change(
    session: AsyncSession, topic: PersonalTopic, member_ids: Collection[UUID]
) -> None:
    """On commit, tell every device of these members that one of their own lists is stale."""
    for id_batch in _split_ids(set(member_ids)):
        await publish_message(session, PersonalChangeMessage(topic=topic, member_ids=id_batch))


async def publish_sessions_ended(session: AsyncSession, session_ids: Collection[UUID]) -> None:
    """On commit, close the WebSockets of these user sessions."""
    for id_batch in _split_ids(session_ids):
        await publish_message(session, SessionsEndedMessage(session_ids=id_batch))


async def publish_member_removed(session: AsyncSession, member_id: UUID) -> None:
    """On commit, close the member's WebSockets with the code `membership_removed`."""
    await publish_message(session, MemberRemovedMessage(member_id=member_id))
