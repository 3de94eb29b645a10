"""SQL that loads events for display. Every statement checks the reader's access as of now."""

from typing import Any

from sqlalchemy import ColumnElement, Text, and_, case, cast, false, func, or_, select, true
from sqlalchemy.orm import aliased

from sheaf.models.activity import ActivityItem
from sheaf.models.comments import Comment
from sheaf.models.companies import Member
from sheaf.models.documents import Document, Version
from sheaf.models.events import Event
from sheaf.models.folders import Folder
from sheaf.models.follow_rules import FollowRule
from sheaf.models.reminders import Reminder
from sheaf.models.search import SavedSearch
from sheaf.models.shares import ExternalShare
from sheaf.models.work import Run
from sheaf.services.access import (
    MemberSource,
    can_open_document,
    can_open_folder,
    can_read_record,
    can_track_share,
    select_folder_role,
)
from sheaf.services.events.recipients import AnySelect
from sheaf.services.member_parameters import BOUND_MEMBER

TO_VERSION = Event.payload["version_number"].as_integer()

_rule_folder = aliased(Folder, name="rule_folder")
_rule_member = aliased(Member, name="rule_member")


def _join_event_targets(statement: AnySelect) -> AnySelect:
    return (
        statement.outerjoin(Document, Document.id == Event.document_id)
        .outerjoin(Folder, Folder.id == func.coalesce(Document.folder_id, Event.folder_id))
        .outerjoin(ExternalShare, ExternalShare.id == Event.share_id)
        .outerjoin(Run, Run.id == Event.run_id)
        .outerjoin(Comment, Comment.id == Event.comment_id)
    )


def can_see_event(member: MemberSource) -> ColumnElement[bool]:
    """With the `Member` class, a run is not checked: that form serves only to push an item
    straight after its delivery, which has checked the reporting line."""
    can_see_run = true() if isinstance(member, type) else can_read_record(member, Run.member_id)
    can_see_share = or_(Event.share_id.is_(None), can_track_share(member))
    return case(
        (Event.document_id.is_not(None), and_(can_open_document(member), can_see_share)),
        (Event.folder_id.is_not(None), can_open_folder(member)),
        (Event.run_id.is_not(None), can_see_run),
        else_=false(),
    )


def can_read_item(member: Member) -> ColumnElement[bool]:
    """A scalar subquery, so the planner checks only the items that a page actually reaches."""
    has_content = or_(
        Event.type != "comment", Comment.deleted_at.is_(None), ActivityItem.event_count > 1
    )
    statement = select(and_(can_see_event(member), has_content)).select_from(Event)
    is_visible = (
        _join_event_targets(statement)
        .where(Event.id == ActivityItem.last_event_id)
        .correlate(ActivityItem)
        .scalar_subquery()
    )
    return and_(ActivityItem.member_id == member.id, is_visible)


IS_READABLE = can_read_item(BOUND_MEMBER)


def add_entry_columns(
    statement: AnySelect, *, entry_type: Any, event_count: Any, actor_ids: Any, from_version: Any
) -> AnySelect:
    """Add what `entries.build_entry` reads to a statement that selects from `Event`."""
    word_counts = (
        select(
            func.sum(Version.added_word_count).label("added_word_count"),
            func.sum(Version.removed_word_count).label("removed_word_count"),
        )
        .where(
            Version.document_id == Event.document_id,
            Version.number > from_version,
            Version.number <= TO_VERSION,
        )
        .correlate_except(Version)
        .lateral("word_counts")
    )
    version_note = (
        select(Version.note)
        .where(Version.document_id == Event.document_id, Version.number == TO_VERSION)
        .correlate_except(Version)
        .scalar_subquery()
    )
    quote = case(
        (Event.type == "new_version", version_note),
        (Comment.deleted_at.is_(None), Comment.body),
    )
    return (
        _join_event_targets(statement)
        .outerjoin(Reminder, Reminder.id == Event.reminder_id)
        .outerjoin(SavedSearch, SavedSearch.id == Event.saved_search_id)
        .join(word_counts, true())
        .add_columns(
            entry_type.label("type"),
            event_count.label("event_count"),
            actor_ids.label("actor_ids"),
            from_version.label("from_version"),
            *word_counts.c,
            quote.label("quote"),
            Comment.mentioned_member_ids,
            Comment.mentioned_names,
            Event.actor_id,
            Event.payload,
            Event.document_id,
            Event.folder_id,
            Event.comment_id,
            Event.approval_id,
            Event.share_id,
            Event.run_id,
            Document.type.label("document_type"),
            Document.file_extension,
            Document.slug,
            Folder.in_collect,
            func.coalesce(Document.title, Folder.name, Run.name).label("title"),
            ExternalShare.recipient_label,
            ExternalShare.created_by_id.label("share_creator_id"),
            Run.step_count,
            Reminder.note.label("reminder_note"),
            SavedSearch.query.label("search_query"),
        )
    )


def select_item_rows(member: MemberSource, **entry_columns: Any) -> AnySelect:
    """The rows of `items.load_items`. The caller restricts them with `can_read_item`."""
    rule_title = case(
        (FollowRule.target_type == "document", Document.title),
        (FollowRule.target_type == "member", _rule_member.display_name),
        (FollowRule.target_type == "search", SavedSearch.query),
        (
            and_(~_rule_folder.in_trash, select_folder_role(member, _rule_folder.id).is_not(None)),
            _rule_folder.name,
        ),
    )
    statement: AnySelect = (
        select(
            ActivityItem.id,
            ActivityItem.company_id,
            ActivityItem.member_id,
            cast(member.kind, Text).label("member_kind"),
            ActivityItem.ref_id,
            ActivityItem.at,
            ActivityItem.last_event_id,
            ActivityItem.last_sequence,
            ActivityItem.read_sequence,
            ActivityItem.snoozed_until,
            ActivityItem.alert_event_id,
            ActivityItem.alerted_at,
            ActivityItem.rule_target_id,
            FollowRule.id.label("rule_id"),
            FollowRule.target_type.label("rule_target_type"),
            rule_title.label("rule_title"),
        )
        .select_from(ActivityItem)
        .join(Event, Event.id == ActivityItem.last_event_id)
    )
    default_columns = {
        "entry_type": ActivityItem.type,
        "event_count": ActivityItem.event_count,
        "actor_ids": ActivityItem.actor_ids,
        "from_version": ActivityItem.from_version,
    }
    is_delivering_rule = and_(
        FollowRule.member_id == ActivityItem.member_id,
        FollowRule.target_id == ActivityItem.rule_target_id,
        ~FollowRule.muted,
    )
    return (
        add_entry_columns(statement, **(default_columns | entry_columns))
        .outerjoin(FollowRule, is_delivering_rule)
        .outerjoin(_rule_folder, _rule_folder.id == ActivityItem.rule_target_id)
        .outerjoin(_rule_member, _rule_member.id == ActivityItem.rule_target_id)
    )
