"""What can be followed, by whom, and for which triggers."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import NoAccessError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowTargetType, Trigger
from sheaf.models.search import SavedSearch
from sheaf.schemas.activity import Target
from sheaf.services.access import can_open_document, can_open_folder, can_read_record
from sheaf.services.events.recipients import AnySelect

ITEM_TRIGGERS: list[Trigger] = ["new_version", "comment", "approval_result", "share_opened"]
DEFAULT_TRIGGERS: dict[FollowTargetType, list[Trigger]] = {
    "document": ["new_version", "comment", "approval_result"],
    "folder": ["new_version"],
    "member": ["step_done"],
    "search": ["search_match"],
}

_subject = aliased(Member, name="followed_member")


def get_available_triggers(member: Member, target_type: FollowTargetType) -> list[Trigger]:
    if target_type in ("member", "search"):
        return DEFAULT_TRIGGERS[target_type]
    # A partner can never see the tracking of a share.
    return [trigger for trigger in ITEM_TRIGGERS if member.is_staff or trigger != "share_opened"]


def _can_follow(member: Member, target_type: Any) -> ColumnElement[bool]:
    can_follow_member = and_(
        _subject.company_id == member.company_id,
        _subject.id != member.id,
        _subject.status != "removed",
        can_read_record(member, _subject.id),
    )
    return case(
        (target_type == "document", can_open_document(member)),
        (target_type == "folder", can_open_folder(member)),
        (target_type == "member", can_follow_member),
        else_=SavedSearch.member_id == member.id,
    )


def add_target_columns(
    statement: AnySelect, member: Member, target_type: Any, target_id: Any
) -> AnySelect:
    """Add what `build_target` reads, and drop the rows whose target the member cannot follow."""
    title = func.coalesce(Document.title, Folder.name, _subject.display_name, SavedSearch.query)
    # A client chooses a document's id, which can therefore equal that of another target.
    is_target_document = and_(target_type == "document", Document.id == target_id)
    return (
        statement.outerjoin(Document, is_target_document)
        .outerjoin(Folder, Folder.id == func.coalesce(Document.folder_id, target_id))
        .outerjoin(_subject, _subject.id == target_id)
        .outerjoin(SavedSearch, SavedSearch.id == target_id)
        .add_columns(
            title.label("title"), Document.type.label("document_type"), Document.file_extension
        )
        .where(_can_follow(member, target_type))
    )


def build_target(target_type: FollowTargetType, target_id: UUID, row: Any) -> Target:
    return Target(
        type=target_type,
        id=target_id,
        title=row.title,
        document_type=row.document_type,
        file_extension=row.file_extension,
    )


async def get_target(
    session: AsyncSession, member: Member, target_type: FollowTargetType, target_id: UUID
) -> Target:
    requested = select(literal(target_id).label("id")).subquery("requested")
    statement = add_target_columns(
        select(requested.c.id).select_from(requested), member, literal(target_type), requested.c.id
    )
    if row := (await session.execute(statement)).one_or_none():
        return build_target(target_type, target_id, row)
    if target_type == "member":
        raise NotAllowedError("You can only follow people who report to you.")
    raise NoAccessError
