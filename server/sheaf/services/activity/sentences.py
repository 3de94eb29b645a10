"""The sentence of an activity row, from a row of `statements.add_entry_columns`."""

import re
from typing import Any
from uuid import UUID

from sheaf.schemas.activity import TextPart
from sheaf.schemas.common import Person
from sheaf.services.participants import HIDDEN_PARTNER_NAME

MAX_NAMED_ACTORS = 3
PLACEHOLDER = re.compile(r"\{(\w+)\}")
STRONG_VALUE_NAMES = {"title", "recipient", "query"}

# By activity type: the sentence for one event, and for several where that differs.
TEMPLATES: dict[str, tuple[str, ...]] = {
    "new_version": (
        "{actors} saved a new version of {title}",
        "{actors} saved {count} versions of {title}",
    ),
    "comment": ("{actors} commented on {title}", "{actors} left {count} comments on {title}"),
    "mention": ("{actors} mentioned you in {title}",),
    "reply": ("{actors} replied to you in {title}",),
    "approval_requested": ("{actors} asked you to approve {title}",),
    "approval_result": ("{actors} approved {title}",),
    "approval_cancelled": ("The approval of {title} was cancelled",),
    "access_granted": ("{last_actor} gave you {role} access to {title}",),
    "access_requested": ("{actors} asked for access to {title}",),
    "share_opened": (
        "{recipient} opened {title}",
        "{recipient} opened {title} on {count} devices",
    ),
    "share_confirmed": ("{recipient} confirmed {title} v{version_number}",),
    "share_refused": ("A device was refused at the share of {title} for {recipient}",),
    "share_expiring": ("The share of {title} expires soon, and {recipient} hasn’t confirmed",),
    "step_done": (
        "{actors} finished step {order} of {title}",
        "{actors} finished {count} steps of {title}",
    ),
    "search_match": ("{title} matches your search {query}",),
    "reminder_due": ("Reminder about {title}",),
}


def format_count(count: int, noun: str, plural: str | None = None) -> str:
    return f"{count} {noun if count == 1 else plural or noun + 's'}"


def _choose_template(row: Any) -> str:
    if row.type == "new_version" and row.from_version == 0:
        later_versions = format_count(row.event_count - 1, "more version")
        suffix = f" and saved {later_versions}" if row.event_count > 1 else ""
        return "{actors} added {title}" + suffix
    if row.type == "approval_requested" and row.payload.get("is_reminder"):
        return "{last_actor} reminded you to approve {title}"
    if row.type == "approval_result" and row.payload.get("decision") == "changes":
        return "{last_actor} requested changes to {title}"
    if row.type == "step_done" and row.payload.get("is_run_done"):
        return "{actors} completed {title}"
    return TEMPLATES[row.type][0 if row.event_count == 1 else -1]


def _get_first_name(display_name: str) -> str:
    return display_name if display_name == HIDDEN_PARTNER_NAME else display_name.partition(" ")[0]


def _list_names(people: list[Person]) -> list[TextPart]:
    """First names, such as "Liam, Priya and Noah" or "Liam, Priya and 3 others"."""
    first_names = [_get_first_name(person.display_name) for person in people]
    if len(set(first_names)) < len(first_names):
        first_names = [person.display_name for person in people]
    names = [TextPart(text=name, is_strong=True) for name in first_names]
    if len(names) > MAX_NAMED_ACTORS:
        names = [*names[:2], TextPart(text=f"{len(names) - 2} others")]
    parts = names[:1] or [TextPart(text="Someone")]
    for index, name in enumerate(names[1:], start=2):
        parts += [TextPart(text=" and " if index == len(names) else ", "), name]
    return parts


def get_named_actor_ids(row: Any) -> list[UUID]:
    """The actors whom the sentence names: of merged events, some sentences name only the last."""
    if "{last_actor}" in _choose_template(row):
        return [actor_id for actor_id in row.actor_ids if actor_id == row.actor_id]
    return list(row.actor_ids)


def build_sentence(row: Any, actors: list[Person]) -> list[TextPart]:
    """`actors` are the members of `get_named_actor_ids`.

    Only the template is parsed, so braces in a title or a name stay text.
    """
    values = row.payload | {
        "title": row.title,
        "count": row.event_count,
        "recipient": row.recipient_label,
        "query": row.search_query,
    }
    parts: list[TextPart] = []
    for index, token in enumerate(PLACEHOLDER.split(_choose_template(row))):
        if index % 2 == 0:
            parts.append(TextPart(text=token))
        elif token in ("actors", "last_actor"):
            parts += _list_names(actors)
        else:
            parts.append(TextPart(text=str(values[token]), is_strong=token in STRONG_VALUE_NAMES))
    return [part for part in parts if part.text]
