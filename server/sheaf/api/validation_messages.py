"""Turns a Pydantic error into the message of a 422. No message echoes the input."""

from collections.abc import Mapping
from typing import Any

# The fields that a user fills in. An error in any other field is a fault of the client's code.
FIELD_LABELS = {
    "anchorText": "The selected passage",
    "body": "The comment",
    "code": "The code",
    "comment": "The comment",
    "contentHtml": "The text",
    "displayName": "Your name",
    "dueAt": "The reminder’s time",
    "email": "The email address",
    "expiresAt": "The expiry",
    "guidance": "The guidance",
    "instructions": "The instructions",
    "maxOpeners": "The number of devices",
    "name": "The name",
    "note": "The note",
    "q": "The search",
    "query": "The search",
    "reason": "The reason",
    "recipientLabel": "The recipient’s name",
    "snoozedUntil": "The end of the snooze",
    "suggestedText": "The suggestion",
    "timeZone": "The time zone",
    "title": "The title",
    "until": "The end of the snooze",
    "watermark": "The watermark",
}
# For each list that a user fills in, the singular noun of its elements.
ELEMENT_LABELS = {"approverIds": "approver", "mentionedMemberIds": "mention", "steps": "step"}

# By error type. The placeholders are the keys of the error's `ctx`.
FIELD_RULES = {
    "blank_text": "can’t be empty.",
    "greater_than_equal": "must be at least {ge}.",
    "less_than_equal": "must be at most {le}.",
    "missing": "can’t be empty.",
    "string_too_long": "can have at most {max_length:,} characters.",
    "string_too_short": "can’t be empty.",
    "too_long": "can have at most {max_length:,} characters.",
    "too_short": "can’t be empty.",
    "unstorable_text": "can’t contain hidden control characters. Try typing it again.",
}
LIST_RULES = {
    "too_long": "You can add at most {max_length} {noun}s.",
    "too_short": "Add at least one {noun}.",
}


def build_validation_message(error: Mapping[str, Any]) -> str:
    """A sentence for the user where they can correct the input, and otherwise `field: rule`."""
    # The first part of `loc` is "body", "query", "path" or "header".
    path = error["loc"][1:]
    field_name = path[-1] if path else None
    error_type, context = error["type"], error.get("ctx", {})

    if error_type == "user_message":
        return str(error["msg"])
    if field_name in ELEMENT_LABELS and error_type in LIST_RULES:
        return LIST_RULES[error_type].format(noun=ELEMENT_LABELS[field_name], **context)
    if field_name in FIELD_LABELS:
        rule = FIELD_RULES.get(error_type, "isn’t valid.").format(**context)
        step_prefix = f"Step {path[1] + 1}: " if path[0] == "steps" else ""
        return f"{step_prefix}{FIELD_LABELS[field_name]} {rule}"
    field_path = ".".join(str(part) for part in path or error["loc"])
    return f"{field_path}: {error['msg'].removeprefix('Value error, ')}"
