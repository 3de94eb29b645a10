"""What the creator of a share and the document's managers see of it."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Row,
    Select,
    and_,
    case,
    cast,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.shares import ExternalShare, ShareEvent, ShareOpener
from sheaf.schemas.common import Page, Person
from sheaf.schemas.shares import (
    DocumentShareList,
    OpenerEntry,
    SharedDocument,
    ShareDetail,
    ShareEventEntry,
    ShareScope,
    ShareSummary,
)
from sheaf.services.access import (
    can_open_document,
    can_track_share,
    get_document_access,
    require_admin,
    require_staff,
)
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.shares.lifecycle import is_share_live
from sheaf.settings import Settings

DETAIL_EVENT_COUNT = 50
WAITING_GROUP, LIVE_GROUP, ENDED_GROUP = 0, 1, 2

BigInt = Annotated[int, Field(ge=-(2**63), lt=2**63)]
SHARE_CURSOR = TypeAdapter(tuple[Literal[0, 1, 2], BigInt, UUID])
EVENT_CURSOR = TypeAdapter(tuple[BigInt])


def get_share_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/s/{token}"


def select_tracked_shares(member: Member) -> Select[ExternalShare]:
    return (
        select(ExternalShare)
        .join(Document, Document.id == ExternalShare.document_id)
        .join(Folder, Folder.id == Document.folder_id)
        .where(
            ExternalShare.company_id == member.company_id,
            can_open_document(member),
            can_track_share(member),
        )
    )


async def get_tracked_share(
    session: AsyncSession, member: Member, share_id: UUID, *, for_update: bool = False
) -> ExternalShare:
    statement = select_tracked_shares(member).where(ExternalShare.id == share_id)
    if for_update:
        statement = statement.with_for_update(of=ExternalShare, key_share=True)
    share = await session.scalar(statement)
    if share is None:
        raise NoAccessError
    return share


def _is_waiting(current_version: Any = Document.current_version) -> ColumnElement[bool]:
    is_unconfirmed = ExternalShare.confirmed_version.is_distinct_from(current_version)
    is_unopened = ExternalShare.opener_count == 0
    return and_(is_share_live(), is_unopened | (ExternalShare.require_confirm & is_unconfirmed))


def _count_openers(mark: InstrumentedAttribute[int | None]) -> ColumnElement[int]:
    counted = select(func.count(mark)).where(ShareOpener.share_id == ExternalShare.id)
    return counted.scalar_subquery()


def _select_summary_rows(member: Member) -> Select[*tuple[Any, ...]]:
    return (
        select_tracked_shares(member)
        .join(Member, Member.id == ExternalShare.created_by_id)
        .add_columns(
            Document,
            Member,
            _is_waiting().label("is_waiting"),
            _count_openers(ShareOpener.read_version).label("read_count"),
            _count_openers(ShareOpener.confirmed_version).label("confirm_count"),
        )
    )


def _build_summary(row: Row[*tuple[Any, ...]]) -> ShareSummary:
    share = row.ExternalShare
    return ShareSummary(
        id=share.id,
        document=SharedDocument.model_validate(row.Document),
        recipient_label=share.recipient_label,
        status=share.status,
        is_waiting=row.is_waiting,
        max_openers=share.max_openers,
        opener_count=share.opener_count,
        read_count=row.read_count,
        confirm_count=row.confirm_count,
        confirmed_version=share.confirmed_version,
        refusal_count=share.refusal_count,
        require_confirm=share.require_confirm,
        expires_at=share.expires_at,
        revoked_at=share.revoked_at,
        created_at=share.created_at,
        created_by=Person.model_validate(row.Member),
    )


async def _load_events(
    session: AsyncSession, share_id: UUID, cursor: str | None, limit: int
) -> Page[ShareEventEntry]:
    statement = select(ShareEvent).where(ShareEvent.share_id == share_id)
    if cursor:
        statement = statement.where(ShareEvent.id < decode_cursor(cursor, EVENT_CURSOR)[0])
    events = (
        await session.scalars(statement.order_by(ShareEvent.id.desc()).limit(limit + 1))
    ).all()
    return Page[ShareEventEntry](
        items=[ShareEventEntry.model_validate(event) for event in events[:limit]],
        next_cursor=encode_cursor(events[limit - 1].id) if len(events) > limit else None,
    )


async def list_share_events(
    session: AsyncSession, member: Member, share_id: UUID, cursor: str | None, limit: int
) -> Page[ShareEventEntry]:
    await get_tracked_share(session, member, share_id)
    return await _load_events(session, share_id, cursor, limit)


async def describe_share(
    session: AsyncSession, settings: Settings, member: Member, share_id: UUID
) -> ShareDetail:
    statement = _select_summary_rows(member).where(ExternalShare.id == share_id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NoAccessError
    share = row.ExternalShare
    openers = await session.scalars(
        select(ShareOpener)
        .where(ShareOpener.share_id == share_id)
        .order_by(ShareOpener.opened_at, ShareOpener.id)
    )
    events = await _load_events(session, share_id, None, DETAIL_EVENT_COUNT)
    return ShareDetail(
        **dict(_build_summary(row)),
        token=share.token,
        url=get_share_url(settings, share.token),
        watermark=share.watermark,
        allow_download=share.allow_download,
        openers=[OpenerEntry.model_validate(opener) for opener in openers],
        events=events.items,
        next_events_cursor=events.next_cursor,
    )


async def _list_summaries(
    session: AsyncSession,
    member: Member,
    condition: ColumnElement[bool],
    cursor: str | None,
    limit: int,
) -> Page[ShareSummary]:
    """Waiting shares, then the other live ones, each by nearest expiry; then the latest ended."""
    current_version = (
        select(Document.current_version)
        .where(Document.id == ExternalShare.document_id)
        .scalar_subquery()
    )
    group = case(
        (_is_waiting(current_version), WAITING_GROUP),
        (is_share_live(), LIVE_GROUP),
        else_=ENDED_GROUP,
    )
    end_time = func.least(ExternalShare.expires_at, ExternalShare.revoked_at)
    end_seconds = cast(func.date_part("epoch", end_time), BigInteger)
    position = case((is_share_live(), end_seconds), else_=-end_seconds)
    # Sorting comes first, so that access is checked only on the shares that the page reaches.
    ordered = (
        select(group.label("group"), position.label("position"), ExternalShare.id)
        .where(ExternalShare.company_id == member.company_id, condition)
        .order_by("group", "position", ExternalShare.id)
        .subquery("ordered")
    )
    is_tracked = select_tracked_shares(member).where(ExternalShare.id == ordered.c.id)
    page_keys = (
        select(ordered)
        .where(is_tracked.with_only_columns(true()).correlate(ordered).scalar_subquery())
        .order_by(*ordered.c)
        .limit(limit + 1)
    )
    if cursor:
        page_keys = page_keys.where(tuple_(*ordered.c) > decode_cursor(cursor, SHARE_CURSOR))
    keys = page_keys.subquery("page_key")
    statement = (
        _select_summary_rows(member)
        .join(keys, keys.c.id == ExternalShare.id)
        .add_columns(keys.c.group, keys.c.position)
        .order_by(*keys.c)
    )
    rows = (await session.execute(statement)).all()
    page = Page[ShareSummary](items=[_build_summary(row) for row in rows[:limit]])
    if len(rows) > limit:
        last_row = rows[limit - 1]
        page.next_cursor = encode_cursor(last_row.group, last_row.position, page.items[-1].id)
    return page


async def list_shares(
    session: AsyncSession, member: Member, scope: ShareScope, cursor: str | None, limit: int
) -> Page[ShareSummary]:
    require_staff(member)
    if scope == "company":
        await require_admin(session, member)
    condition = is_share_live() if scope == "company" else ExternalShare.created_by_id == member.id
    return await _list_summaries(session, member, condition, cursor, limit)


async def list_document_shares(
    session: AsyncSession, member: Member, document_id: UUID, cursor: str | None, limit: int
) -> DocumentShareList:
    access = await get_document_access(session, member, document_id)
    condition = ExternalShare.document_id == document_id
    page = await _list_summaries(session, member, condition, cursor, limit)
    return DocumentShareList(
        **dict(page),
        document=SharedDocument.model_validate(access.document),
        can_share="share_externally" in access.actions,
    )
