"""What the creator of a share and the document's managers see of it."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    and_,
    func,
    select,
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
    OpenerEntry,
    SharedDocument,
    ShareDetail,
    ShareEventEntry,
    ShareSummary,
)
from sheaf.services.access import (
    can_open_document,
    can_track_share,
)
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.shares.lifecycle import is_share_live
from sheaf.settings import Settings

DETAIL_EVENT_COUNT = 50

BigInt = Annotated[int, Field(ge=-(2**63), lt=2**63)]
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


def _count_openers(mark: InstrumentedAttribute[int | None]) -> ColumnElement[int]:
    counted = select(func.count(mark)).where(ShareOpener.share_id == ExternalShare.id)
    return counted.scalar_subquery()


def select_summary_rows(member: Member) -> Select[*tuple[Any, ...]]:
    return (
        select_tracked_shares(member)
        .join(Member, Member.id == ExternalShare.created_by_id)
        .add_columns(
            Document,
            Member,
            and_(is_share_live(), ExternalShare.lacks_response).label("is_waiting"),
            _count_openers(ShareOpener.read_version).label("read_count"),
            _count_openers(ShareOpener.confirmed_version).label("confirm_count"),
        )
    )


def build_summary(row: Row[*tuple[Any, ...]]) -> ShareSummary:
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
    statement = select_summary_rows(member).where(ExternalShare.id == share_id)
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
        **dict(build_summary(row)),
        token=share.token,
        url=get_share_url(settings, share.token),
        watermark=share.watermark,
        allow_download=share.allow_download,
        openers=[OpenerEntry.model_validate(opener) for opener in openers],
        events=events.items,
        next_events_cursor=events.next_cursor,
    )
