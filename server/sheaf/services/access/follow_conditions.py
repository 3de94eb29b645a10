"""Whether a member follows one listed item: by its own rule, or else the nearest folder's."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, and_, false, func, select
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.follow_rules import FollowRule
from sheaf.services.access.conditions import select_folder_role

_ancestor = aliased(FolderAncestor, name="rule_ancestor")


def _select_rule_state(member: Member, target_id: Any) -> ScalarSelect[bool]:
    """True for a rule that follows `target_id`, false for a mute, and null without either."""
    return (
        select(~FollowRule.muted)
        .where(
            FollowRule.member_id == member.id, FollowRule.target_id == target_id, FollowRule.enabled
        )
        .correlate_except(FollowRule)
        .scalar_subquery()
    )


def _select_nearest_rule_state(member: Member, folder_id: Any) -> ScalarSelect[bool]:
    """As in fan-out, a folder's rule follows nothing once the member has no role on it."""
    rule_state = _select_rule_state(member, _ancestor.ancestor_id)
    has_role = select_folder_role(member, _ancestor.ancestor_id).is_not(None)
    return (
        select(and_(rule_state, has_role))
        .select_from(_ancestor)
        .where(_ancestor.folder_id == folder_id, rule_state.is_not(None))
        .order_by(_ancestor.distance)
        .limit(1)
        .correlate_except(_ancestor)
        .scalar_subquery()
    )


def is_following_folder(member: Member) -> ColumnElement[bool]:
    return func.coalesce(_select_nearest_rule_state(member, Folder.id), false())


def is_following_document(
    member: Member, folder_id: Any = Document.folder_id
) -> ColumnElement[bool]:
    return func.coalesce(
        _select_rule_state(member, Document.id),
        _select_nearest_rule_state(member, folder_id),
        false(),
    )
