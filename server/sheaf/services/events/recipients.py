"""Who hears of an event, as one SELECT with a row per member.

The statements take the event as bound parameters, so each is built once per kind of event.
"""

from typing import Any, Literal, get_args

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal,
    literal_column,
    null,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlalchemy.orm import aliased

from sheaf.models.companies import Company, Member
from sheaf.models.documents import Document
from sheaf.models.events import EventType
from sheaf.models.folders import Folder, FolderAncestor
from sheaf.models.follow_rules import FollowRule, Trigger, delivery_mode_type
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.services.access import (
    can_open_folder,
    can_track_share,
    is_document_available,
    select_document_role,
    select_folder_members,
    select_superior_ids,
)

# What a recipient must be able to open.
Scope = Literal["share", "document", "folder", "run"]
AnySelect = Select[*tuple[Any, ...]]

COMPANY_ID = bindparam("event_company_id", type_=Uuid)
ACTOR_ID = bindparam("event_actor_id", type_=Uuid)
DOCUMENT_ID = bindparam("event_document_id", type_=Uuid)
FOLDER_ID = bindparam("event_folder_id", type_=Uuid)
SHARE_ID = bindparam("event_share_id", type_=Uuid)
RUN_ID = bindparam("event_run_id", type_=Uuid)
SAVED_SEARCH_ID = bindparam("event_saved_search_id", type_=Uuid)
TRIGGERS = bindparam("event_triggers", type_=ARRAY(Text))
DIRECT_MEMBER_IDS = bindparam("direct_member_ids", type_=ARRAY(Uuid))

# A rule's distance is that of its folder above the document's own folder.
TARGET_ITSELF_DISTANCE = -1
DIRECT_DISTANCE = -2

# The document and the folders above it.
RULE_TARGETS = union_all(
    select(DOCUMENT_ID.label("id"), literal(TARGET_ITSELF_DISTANCE).label("distance")),
    select(FolderAncestor.ancestor_id, FolderAncestor.distance)
    .join(Document, Document.folder_id == FolderAncestor.folder_id)
    .where(Document.id == DOCUMENT_ID),
).cte("rule_target")


def can_member_read_record(subject_id: Any) -> ColumnElement[bool]:
    """`access.can_read_record` for the question "which members?"."""
    owner_id = select(Company.owner_id).where(Company.id == Member.company_id).scalar_subquery()
    return or_(
        Member.id == subject_id,
        Member.id.in_(select_superior_ids(subject_id)),
        Member.id == owner_id,
    )


def _select_direct_candidates() -> AnySelect:
    return select(
        func.unnest(DIRECT_MEMBER_IDS).label("member_id"),
        cast(null(), Uuid).label("rule_target_id"),
        cast(literal_column("'immediate'"), delivery_mode_type).label("delivery_mode"),
        literal(DIRECT_DISTANCE).label("distance"),
    )


def _select_rules(target_id: Any, distance: Any) -> AnySelect:
    return select(
        FollowRule.member_id, FollowRule.target_id, FollowRule.delivery_mode, distance
    ).where(
        FollowRule.target_id == target_id,
        FollowRule.enabled,
        ~FollowRule.muted,
        FollowRule.triggers.overlap(TRIGGERS),
    )


def _select_document_rules() -> AnySelect:
    """The rules on the document and the folders above it, unless a nearer target is muted."""
    mute = aliased(FollowRule, name="mute")
    muted_target, farther_target = RULE_TARGETS.alias("muted"), RULE_TARGETS.alias("farther")
    silenced_rules = (
        select(mute.member_id, farther_target.c.id)
        .join_from(mute, muted_target, muted_target.c.id == mute.target_id)
        .join(farther_target, farther_target.c.distance > muted_target.c.distance)
        .where(mute.muted)
    )
    return _select_rules(RULE_TARGETS.c.id, RULE_TARGETS.c.distance).where(
        tuple_(FollowRule.member_id, FollowRule.target_id).not_in(silenced_rules)
    )


def _select_candidates(event_type: EventType) -> Subquery:
    direct = _select_direct_candidates()
    if event_type not in get_args(Trigger):
        return direct.subquery("candidate")
    if event_type == "step_done":
        rules = _select_rules(ACTOR_ID, literal(TARGET_ITSELF_DISTANCE))
    elif event_type == "search_match":
        rules = _select_rules(SAVED_SEARCH_ID, literal(TARGET_ITSELF_DISTANCE))
    else:
        rules = _select_document_rules()
    return union_all(direct, rules).subquery("candidate")


def _join_target(statement: AnySelect, scope: Scope) -> AnySelect:
    if scope == "run":
        return statement
    if scope == "folder":
        return statement.join(Folder, Folder.id == FOLDER_ID)
    statement = statement.join(Document, Document.id == DOCUMENT_ID).join(
        Folder, Folder.id == Document.folder_id
    )
    if scope == "share":
        return statement.join(ExternalShare, ExternalShare.id == SHARE_ID)
    return statement


def _can_open_target(candidate: Subquery, scope: Scope) -> ColumnElement[bool]:
    if scope == "run":
        runner_id = select(Run.member_id).where(Run.id == RUN_ID).scalar_subquery()
        return can_member_read_record(runner_id)
    if scope == "folder":
        return can_open_folder(Member)
    # A rule on a folder needs a role on that folder, which implies one on the document.
    # PostgreSQL runs this subquery once and hashes it, where a role is a lookup per follower.
    folder_members = select_folder_members(select(RULE_TARGETS.c.id).correlate(None))
    has_role = case(
        (
            candidate.c.distance >= 0,
            tuple_(candidate.c.rule_target_id, Member.id).in_(folder_members),
        ),
        else_=select_document_role(Member).is_not(None),
    )
    can_open = and_(is_document_available(Member), has_role)
    return and_(can_open, can_track_share(Member)) if scope == "share" else can_open


def select_recipients(event_type: EventType, scope: Scope) -> Subquery:
    """Of a member's matches, a direct one wins, then the most urgent rule, then the nearest."""
    candidate = _select_candidates(event_type)
    # A scalar subquery, because a join lets the planner compare every member with every candidate.
    is_eligible = (
        select(
            and_(
                Member.company_id == COMPANY_ID,
                Member.status != "removed",
                Member.id.is_distinct_from(ACTOR_ID),
                _can_open_target(candidate, scope),
            )
        )
        .select_from(Member)
        .where(Member.id == candidate.c.member_id)
        .correlate_except(Member)
        .scalar_subquery()
    )
    statement = (
        select(candidate.c.member_id, candidate.c.rule_target_id, candidate.c.delivery_mode)
        .select_from(candidate)
        .where(is_eligible)
        .ext(distinct_on(candidate.c.member_id))
        .order_by(candidate.c.member_id, candidate.c.delivery_mode, candidate.c.distance)
    )
    return _join_target(statement, scope).subquery("recipient")
