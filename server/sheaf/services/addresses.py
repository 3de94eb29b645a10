"""A document's fixed address. Unknown and hidden slugs get the same answers."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import NoAccessError
from sheaf.models.activity import ActivityItem
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.events import Event
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.grants import Grant
from sheaf.schemas.addresses import AddressTarget
from sheaf.services.access import can_open_document, is_document_available
from sheaf.services.events import publish_event
from sheaf.services.rate_limits import Quota, consume_quota
from sheaf.services.sessions import Identity

MAX_ACCESS_REQUESTS_PER_DAY = 20
ACCESS_REQUEST_WINDOW = timedelta(days=1)
ACCESS_REQUEST_LIFETIME = timedelta(days=14)


async def _find_document(
    session: AsyncSession, identity: Identity, slug: str
) -> tuple[Document, Member, bool] | None:
    """Return the document, the user's membership in its company, and whether that opens it."""
    statement = (
        select(Document, Member, can_open_document(Member))
        .join_from(Document, Folder, Folder.id == Document.folder_id)
        .join(Member, is_document_available(Member))
        .where(Document.slug == slug, Member.user_id == identity.user.id, Member.status == "active")
    )
    row = (await session.execute(statement)).one_or_none()
    return None if row is None else (row[0], row[1], row[2])


async def get_addressed_document(
    session: AsyncSession, identity: Identity, slug: str
) -> tuple[Document, Member]:
    """Return the document and the user's membership that opens it."""
    match await _find_document(session, identity, slug):
        case (document, member, True):
            return document, member
    raise NoAccessError


async def resolve_address(session: AsyncSession, identity: Identity, slug: str) -> AddressTarget:
    document, _ = await get_addressed_document(session, identity, slug)
    return AddressTarget(document_id=document.id, company_id=document.company_id)


async def request_access(session: AsyncSession, identity: Identity, slug: str) -> None:
    """Notify the nearest manager, at most once a day, if the user is staff without access."""
    quota = Quota(
        key=f"access_request:{identity.user.id}",
        limit=MAX_ACCESS_REQUESTS_PER_DAY,
        window=ACCESS_REQUEST_WINDOW,
        message=f"You can ask for access {MAX_ACCESS_REQUESTS_PER_DAY} times a day.",
    )
    await consume_quota(session, quota)
    found = await _find_document(session, identity, slug)
    if found is None:
        return
    document, member, can_open = found
    if can_open or not member.is_staff or await _has_recent_request(session, member, document):
        return
    event = Event(
        company_id=document.company_id,
        type="access_requested",
        actor_id=member.id,
        document_id=document.id,
    )
    await publish_event(session, event, [await _find_nearest_manager_id(session, document)])


async def list_access_requesters(
    session: AsyncSession, document_id: UUID, excluded_ids: list[UUID]
) -> list[Member]:
    """The members whose request has neither lapsed nor been answered with a grant."""
    ancestor_ids = (
        select(FolderAncestor.ancestor_id)
        .join(Document, Document.folder_id == FolderAncestor.folder_id)
        .where(Document.id == document_id)
    )
    later_grant = exists().where(
        ActivityItem.ref_id.in_(ancestor_ids.union_all(select(literal(document_id)))),
        ActivityItem.type == "access_granted",
        ActivityItem.member_id == Event.actor_id,
        ActivityItem.last_event_id > Event.id,
    )
    requester_ids = select(Event.actor_id).where(
        Event.document_id == document_id,
        Event.type == "access_requested",
        Event.at > get_current_time() - ACCESS_REQUEST_LIFETIME,
        ~later_grant,
    )
    requesters = await session.scalars(
        select(Member)
        .where(
            Member.id.in_(requester_ids), Member.id.not_in(excluded_ids), Member.status == "active"
        )
        .order_by(Member.display_name, Member.id)
    )
    return list(requesters)


async def _has_recent_request(session: AsyncSession, member: Member, document: Document) -> bool:
    recent_request = exists().where(
        Event.document_id == document.id,
        Event.type == "access_requested",
        Event.actor_id == member.id,
        Event.at > get_current_time() - ACCESS_REQUEST_WINDOW,
    )
    return bool(await session.scalar(select(recent_request)))


async def _find_nearest_manager_id(session: AsyncSession, document: Document) -> UUID:
    """The holder of the oldest manage grant on the document, or else on its nearest ancestor."""
    distance = (
        select(FolderAncestor.distance)
        .where(
            FolderAncestor.folder_id == document.folder_id,
            FolderAncestor.ancestor_id == Grant.folder_id,
        )
        .scalar_subquery()
    )
    statement = (
        select(Grant.member_id)
        .join(Member, Member.id == Grant.member_id)
        .where(
            Grant.company_id == document.company_id,
            Grant.role == "manage",
            Member.status == "active",
            (Grant.document_id == document.id) | distance.is_not(None),
        )
        .order_by(distance.nulls_first(), Grant.created_at)
        .limit(1)
    )
    return (await session.execute(statement)).scalar_one()
