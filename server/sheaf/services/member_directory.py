"""The company's members, as staff see them, and what the viewer may do with each."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sheaf.errors import NoAccessError
from sheaf.models.companies import Invite, Member
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowRule
from sheaf.models.grants import Grant
from sheaf.schemas.common import PathSegment, Person
from sheaf.schemas.members import (
    CompanyDirectory,
    DirectoryEntry,
    MemberAction,
    MemberDetails,
    PendingInvite,
)
from sheaf.services.access import (
    can_open_folder,
    can_read_record,
    is_admin,
    require_staff,
    select_report_ids,
)
from sheaf.services.member_removal import get_removal_refusal
from sheaf.services.members import describe_member

_inviter = aliased(Member, name="inviter")


def _select_entries(viewer: Member) -> Select[*tuple[Any, ...]]:
    is_admin_grant = (
        (Grant.member_id == Member.id)
        & (Grant.folder_id == viewer.company.root_folder_id)
        & (Grant.role == "manage")
    )
    return (
        select(
            Member,
            Invite,
            _inviter.display_name.label("inviter_name"),
            Grant.id.label("admin_grant_id"),
        )
        .select_from(Member)
        .outerjoin(Invite, Invite.member_id == Member.id)
        .outerjoin(_inviter, _inviter.id == Invite.invited_by_id)
        .outerjoin(Grant, is_admin_grant)
        .where(Member.company_id == viewer.company_id, Member.status != "removed")
        .order_by(func.lower(Member.display_name), Member.id)
    )


def _build_entry(
    viewer: Member, row: Row[*tuple[Any, ...]], is_viewer_admin: bool
) -> DirectoryEntry:
    invite = None
    if row.Invite is not None and is_viewer_admin:
        invite = PendingInvite(
            id=row.Invite.id, inviter_name=row.inviter_name, expires_at=row.Invite.expires_at
        )
    return DirectoryEntry(
        **dict(describe_member(viewer, row.Member)),
        is_owner=row.Member.id == viewer.company.owner_id,
        is_admin=row.admin_grant_id is not None,
        invite=invite,
    )


async def get_directory(session: AsyncSession, viewer: Member) -> CompanyDirectory:
    require_staff(viewer)
    is_viewer_admin = await is_admin(session, viewer)
    rows = await session.execute(_select_entries(viewer))
    return CompanyDirectory(members=[_build_entry(viewer, row, is_viewer_admin) for row in rows])


def _get_allowed_actions(
    viewer: Member,
    entry: DirectoryEntry,
    *,
    is_viewer_admin: bool,
    is_removable: bool,
    is_record_readable: bool,
) -> list[MemberAction]:
    is_staff = entry.kind == "staff"
    is_active_staff = is_staff and entry.status == "active"
    allowed: dict[MemberAction, bool] = {
        "read_record": is_active_staff and is_record_readable,
        "follow": is_active_staff and is_record_readable and entry.id != viewer.id,
        "change_superior": is_viewer_admin and is_staff and not entry.is_owner,
        "make_admin": is_viewer_admin and is_staff and not entry.is_admin,
        "revoke_admin": is_removable and entry.is_admin,
        "remove": is_removable,
        "transfer_ownership": viewer.is_owner and is_active_staff and not entry.is_owner,
    }
    return [action for action, is_allowed in allowed.items() if is_allowed]


async def _list_shared_folders(
    session: AsyncSession, viewer: Member, partner_id: UUID
) -> list[PathSegment]:
    folders = await session.execute(
        select(Folder.id, Folder.name)
        .join(Grant, Grant.folder_id == Folder.id)
        .where(Grant.member_id == partner_id, can_open_folder(viewer))
        .order_by(func.lower(Folder.name), Folder.id)
    )
    return [PathSegment.model_validate(folder) for folder in folders]


async def get_member_details(
    session: AsyncSession, viewer: Member, member_id: UUID
) -> MemberDetails:
    require_staff(viewer)
    active_rule = select(FollowRule).where(
        FollowRule.member_id == viewer.id,
        FollowRule.target_id == member_id,
        FollowRule.enabled & ~FollowRule.muted,
    )
    statement = _select_entries(viewer).add_columns(
        can_read_record(viewer, Member.id).label("is_record_readable"),
        active_rule.exists().label("is_following"),
    )
    row = (await session.execute(statement.where(Member.id == member_id))).one_or_none()
    if row is None:
        raise NoAccessError
    member: Member = row.Member
    is_viewer_admin = await is_admin(session, viewer)
    entry = _build_entry(viewer, row, is_viewer_admin)
    is_removable = is_viewer_admin and not await get_removal_refusal(session, viewer, member.id)
    superior = await session.get(Member, member.superior_id) if member.superior_id else None
    reports = (
        await session.scalars(
            select(Member)
            .where(Member.id.in_(select_report_ids(member.id)), Member.status != "removed")
            .order_by(func.lower(Member.display_name), Member.id)
        )
    ).all()
    return MemberDetails(
        **dict(entry),
        superior=Person.model_validate(superior) if superior else None,
        direct_reports=[
            Person.model_validate(report) for report in reports if report.superior_id == member.id
        ],
        ineligible_superior_ids=[member.id, *(report.id for report in reports)],
        shared_folders=(
            [] if member.is_staff else await _list_shared_folders(session, viewer, member.id)
        ),
        admin_grant_id=row.admin_grant_id,
        is_following=row.is_following,
        allowed_actions=_get_allowed_actions(
            viewer,
            entry,
            is_viewer_admin=is_viewer_admin,
            is_removable=is_removable,
            is_record_readable=row.is_record_readable,
        ),
    )
