"""SQL for what a member follows, directly or through a folder."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    and_,
    any_,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.follow_rules import FollowRule
from sheaf.services.access import select_folder_role

_rule = aliased(FollowRule, name="own_rule")
_ancestor = aliased(FolderAncestor, name="followed_ancestor")


def _select_rule_targets(member: Member, *, is_muted: bool) -> Select[UUID]:
    return select(_rule.target_id).where(
        _rule.member_id == member.id, _rule.enabled, _rule.muted if is_muted else ~_rule.muted
    )


def _select_followed_folder_ids(member: Member) -> Select[UUID]:
    """The folders whose nearest rule is not a mute. A rule needs a role on its own folder."""
    # OFFSET 0 keeps this a lookup for each rule. The planner expects far more folder rules.
    subtree = (
        select(_ancestor.folder_id, _ancestor.distance)
        .where(_ancestor.ancestor_id == _rule.target_id)
        .offset(0)
        .lateral("subtree")
    )
    nearest_rule = (
        select(subtree.c.folder_id, _rule.muted)
        .join_from(_rule, subtree, true())
        .where(_rule.member_id == member.id, _rule.enabled, _rule.target_type == "folder")
        .where(select_folder_role(member, _rule.target_id).is_not(None))
        .ext(distinct_on(subtree.c.folder_id))
        .order_by(subtree.c.folder_id, subtree.c.distance)
        .subquery("nearest_rule")
    )
    return select(nearest_rule.c.folder_id).where(~nearest_rule.c.muted)


def _follows_through_folder(member: Member) -> ColumnElement[bool]:
    return and_(
        Document.folder_id.in_(_select_followed_folder_ids(member)),
        Document.id.not_in(_select_rule_targets(member, is_muted=True)),
    )


def follows_folder(member: Member) -> ColumnElement[bool]:
    return Folder.id.in_(_select_followed_folder_ids(member))


def follows_document(member: Member) -> ColumnElement[bool]:
    own_rule = _select_rule_targets(member, is_muted=False).where(_rule.target_id == Document.id)
    return or_(own_rule.correlate(Document).exists(), _follows_through_folder(member))


def select_own_or_followed_keys(member: Member) -> CompoundSelect[Any]:
    """The search keys of the documents that the member created or follows, each from an index."""
    is_own = Document.created_by_id == member.id
    # Creating a document follows it. Those rules are dropped before the lookup of their documents.
    followed_ids = _select_rule_targets(member, is_muted=False).where(
        _rule.target_type == "document",
        _rule.target_id.not_in(select(Document.id).where(is_own).correlate(None)),
    )
    keys = select(Document.search_key).correlate(None)
    return union_all(
        keys.where(is_own),
        keys.where(Document.id == any_(func.array(followed_ids.scalar_subquery()))),
        keys.where(_follows_through_folder(member)),
    )
