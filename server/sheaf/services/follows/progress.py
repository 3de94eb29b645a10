"""The progress lines of followed targets and of reminder targets, one statement per kind."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.approvals import ApprovalRequest, Approver
from sheaf.models.companies import Member
from sheaf.models.documents import Document, ReadMark
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.search import SearchMatch
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.schemas.activity import Progress, Target
from sheaf.services.access import can_open_document, can_track_share
from sheaf.services.activity.sentences import format_count
from sheaf.services.member_parameters import BOUND_MEMBER, BOUND_NOW, get_member_parameters

ProgressById = dict[UUID, Progress]

TARGET_IDS = bindparam("target_ids", type_=ARRAY(Uuid))
_unread_count = Document.current_version - ReadMark.last_viewed_version
UNREAD_VERSIONS_STATEMENT = (
    select(Document.id, _unread_count)
    .join(
        ReadMark, and_(ReadMark.document_id == Document.id, ReadMark.member_id == BOUND_MEMBER.id)
    )
    .where(Document.id == any_(TARGET_IDS), _unread_count > 0)
)
SHARE_COUNTS_STATEMENT = (
    select(
        Document.id,
        func.count().label("share_count"),
        func.count().filter(ExternalShare.opener_count > 0).label("opened_count"),
        func.count(ExternalShare.confirmed_version).label("confirmed_count"),
    )
    .join(ExternalShare, ExternalShare.document_id == Document.id)
    .where(
        Document.id == any_(TARGET_IDS),
        ExternalShare.revoked_at.is_(None),
        ExternalShare.expires_at > BOUND_NOW,
        can_track_share(BOUND_MEMBER),
    )
    .group_by(Document.id)
)
CHANGED_DOCUMENTS_STATEMENT = (
    select(FolderAncestor.ancestor_id, func.count())
    .select_from(ReadMark)
    .join(Document, Document.id == ReadMark.document_id)
    .join(Folder, Folder.id == Document.folder_id)
    .join(FolderAncestor, FolderAncestor.folder_id == Folder.id)
    .where(
        ReadMark.member_id == BOUND_MEMBER.id,
        ReadMark.last_viewed_version < Document.current_version,
        FolderAncestor.ancestor_id == any_(TARGET_IDS),
        can_open_document(BOUND_MEMBER),
    )
    .group_by(FolderAncestor.ancestor_id)
)
NEW_MATCHES_STATEMENT = (
    select(SearchMatch.saved_search_id, func.count())
    .join(Document, Document.search_key == SearchMatch.document_key)
    .join(Folder, Folder.id == Document.folder_id)
    .where(
        SearchMatch.saved_search_id == any_(TARGET_IDS),
        SearchMatch.is_new,
        can_open_document(BOUND_MEMBER),
    )
    .group_by(SearchMatch.saved_search_id)
)


def _build_parameters(member: Member, target_ids: Collection[UUID]) -> dict[str, Any]:
    return get_member_parameters(member) | {"target_ids": list(target_ids)}


async def load_approval_progress(
    session: AsyncSession, key: Any, *conditions: ColumnElement[bool]
) -> ProgressById:
    """`key` is the column of `ApprovalRequest` by which the result is mapped."""
    rows = await session.execute(
        select(key, func.count().filter(Approver.decision == "approve"), func.count())
        .join(Approver, Approver.approval_id == ApprovalRequest.id)
        .where(*conditions)
        .group_by(ApprovalRequest.id)
    )
    return {
        key_id: Progress(
            kind="approval",
            label=f"{approved} of {total} approved",
            completed=approved,
            total=total,
        )
        for key_id, approved, total in rows
    }


async def load_run_progress(
    session: AsyncSession, key: Any, *conditions: ColumnElement[bool]
) -> ProgressById:
    """Of several runs with one `key`, the one last worked on is reported."""
    rows = await session.execute(
        select(key, Run.name, Run.completed_step_count, Run.step_count)
        .where(*conditions)
        .ext(distinct_on(key))
        .order_by(key, Run.updated_at.desc())
    )
    return {
        key_id: Progress(
            kind="run", label=f"{name}, {completed} of {total}", completed=completed, total=total
        )
        for key_id, name, completed, total in rows
    }


async def _load_unread_versions(
    session: AsyncSession, member: Member, document_ids: Collection[UUID]
) -> ProgressById:
    rows = await session.execute(UNREAD_VERSIONS_STATEMENT, _build_parameters(member, document_ids))
    return {
        document_id: Progress(kind="versions", label=f"{format_count(count, 'version')} unread")
        for document_id, count in rows
    }


async def _load_share_progress(
    session: AsyncSession, member: Member, document_ids: Collection[UUID]
) -> ProgressById:
    rows = await session.execute(SHARE_COUNTS_STATEMENT, _build_parameters(member, document_ids))
    return {
        row.id: Progress(
            kind="share",
            label=f"{row.opened_count} of {format_count(row.share_count, 'link')} opened"
            + (f", {row.confirmed_count} confirmed" if row.confirmed_count else ""),
            completed=row.opened_count,
            total=row.share_count,
        )
        for row in rows
    }


async def _load_changed_documents(
    session: AsyncSession, member: Member, folder_ids: Collection[UUID]
) -> ProgressById:
    rows = await session.execute(CHANGED_DOCUMENTS_STATEMENT, _build_parameters(member, folder_ids))
    return {
        folder_id: Progress(kind="versions", label=f"{count} changed since you read")
        for folder_id, count in rows
    }


async def _load_new_matches(
    session: AsyncSession, member: Member, search_ids: Collection[UUID]
) -> ProgressById:
    rows = await session.execute(NEW_MATCHES_STATEMENT, _build_parameters(member, search_ids))
    return {
        search_id: Progress(kind="matches", label=format_count(count, "new match", "new matches"))
        for search_id, count in rows
    }


async def load_target_progress(
    session: AsyncSession, member: Member, targets: Sequence[Target]
) -> dict[UUID, list[Progress]]:
    """The member can open every one of `targets`."""

    def get_ids(target_type: str) -> list[UUID]:
        return [target.id for target in targets if target.type == target_type]

    sources: list[ProgressById] = []
    if document_ids := get_ids("document"):
        document_id = ApprovalRequest.document_id
        is_pending = ApprovalRequest.status == "pending"
        sources += [
            await load_approval_progress(
                session, document_id, document_id.in_(document_ids), is_pending
            ),
            await _load_unread_versions(session, member, document_ids),
            await _load_share_progress(session, member, document_ids),
        ]
    if folder_ids := get_ids("folder"):
        sources.append(await _load_changed_documents(session, member, folder_ids))
    if member_ids := get_ids("member"):
        is_current = and_(Run.member_id.in_(member_ids), Run.status == "in_progress")
        sources.append(await load_run_progress(session, Run.member_id, is_current))
    if search_ids := get_ids("search"):
        sources.append(await _load_new_matches(session, member, search_ids))
    return {
        target.id: [source[target.id] for source in sources if target.id in source]
        for target in targets
    }
