"""Turns a row of `statements.add_entry_columns` into the fields of an `ActivityEntry`."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.schemas.activity import Destination, Progress, Screen, Target, VersionChange
from sheaf.services.activity.sentences import build_sentence, get_named_actor_ids
from sheaf.services.participants import (
    Viewer,
    describe_participant,
    mask_mentions,
    mask_version_note,
)

MAX_QUOTE_LENGTH = 200
CANCELLATION_DETAILS = {
    "withdrawn": "The request was withdrawn",
    "trashed": "The document was moved to the trash",
    "new_version": "A new version was saved",
    "approver_lost_access": "An approver lost access",
}


async def load_named_members(session: AsyncSession, rows: Sequence[Any]) -> dict[UUID, Member]:
    """The actors of `rows`, and the members whom their comments mention."""
    member_ids = {
        member_id for row in rows for member_id in row.actor_ids + (row.mentioned_member_ids or [])
    }
    if not member_ids:
        return {}
    members = await session.scalars(select(Member).where(Member.id.in_(member_ids)))
    return {member.id: member for member in members}


def build_target(row: Any) -> Target:
    if row.document_id:
        return Target(
            type="document",
            id=row.document_id,
            title=row.title,
            document_type=row.document_type,
            file_extension=row.file_extension,
        )
    if row.run_id:
        return Target(type="run", id=row.run_id, title=row.title)
    return Target(type="folder", id=row.folder_id, title=row.title)


def _get_screen(row: Any) -> Screen:
    if row.type in ("comment", "mention", "reply"):
        return "comment"
    if row.type == "access_requested":
        return "access"
    if row.from_version:
        return "compare"
    return get_target_screen(row)


def get_target_screen(source: Any) -> Screen:
    """The screen of the most specific id that an event or a reminder has."""
    if source.share_id:
        return "share"
    if source.approval_id:
        return "approval"
    if source.run_id:
        return "run"
    return "document" if source.document_id else "folder"


def _build_version_change(row: Any) -> VersionChange | None:
    if not row.from_version:
        return None
    return VersionChange(
        from_version=row.from_version,
        to_version=row.payload["version_number"],
        added_word_count=row.added_word_count or 0,
        removed_word_count=row.removed_word_count or 0,
    )


def _build_quote(
    viewer: Member | Viewer, row: Any, members_by_id: dict[UUID, Member]
) -> str | None:
    quote = " ".join((row.quote or row.reminder_note or "").split())
    if row.type == "new_version":
        quote = mask_version_note(viewer, quote, in_collect=row.in_collect)
    elif row.mentioned_member_ids:
        mentions = zip(row.mentioned_names, row.mentioned_member_ids, strict=True)
        mentioned = {name: members_by_id[member_id] for name, member_id in mentions}
        quote = mask_mentions(viewer, quote, mentioned, in_collect=row.in_collect)
    if row.quote and len(quote) > MAX_QUOTE_LENGTH:
        return quote[:MAX_QUOTE_LENGTH] + "…"
    return quote or None


def _build_detail(row: Any) -> str | None:
    if row.type == "approval_cancelled":
        return CANCELLATION_DETAILS.get(row.payload.get("reason"))
    if row.type == "approval_result" and row.payload.get("status") == "pending":
        return "Waiting for other approvers"
    detail: str | None = row.payload.get("device_label") or row.payload.get("step_title")
    return detail


def _build_progress(row: Any) -> Progress | None:
    if row.type != "step_done":
        return None
    order = row.payload["order"]
    label = f"{order} of {row.step_count}"
    return Progress(kind="run", label=label, completed=order, total=row.step_count)


def build_entry_fields(
    viewer: Member | Viewer, row: Any, members_by_id: dict[UUID, Member]
) -> dict[str, Any]:
    """Every field but `at`."""
    actors = [
        describe_participant(viewer, members_by_id[actor_id], in_collect=bool(row.in_collect))
        for actor_id in get_named_actor_ids(row)
    ]
    text_parts = build_sentence(row, actors)
    version_change = _build_version_change(row)
    return {
        "type": row.type,
        "event_count": row.event_count,
        "text": "".join(part.text for part in text_parts),
        "text_parts": text_parts,
        "actors": actors,
        "target": build_target(row),
        "destination": Destination(
            screen=_get_screen(row),
            document_id=row.document_id,
            folder_id=row.folder_id,
            comment_id=row.comment_id,
            approval_id=row.approval_id,
            share_id=row.share_id,
            run_id=row.run_id,
            from_version=version_change.from_version if version_change else None,
            to_version=version_change.to_version if version_change else None,
        ),
        "version_change": version_change,
        "quote": _build_quote(viewer, row, members_by_id),
        "detail": _build_detail(row),
        "progress": _build_progress(row),
    }
