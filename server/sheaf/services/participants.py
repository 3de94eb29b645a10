"""The names of the people who worked on a document, as one viewer may see them."""

import re
from collections.abc import Iterable, Mapping
from typing import NamedTuple
from uuid import UUID

import regex

from sheaf.content.tokenizer import WORD_CHARACTER
from sheaf.models.companies import Member, MemberKind
from sheaf.schemas.common import Person

HIDDEN_PARTNER_NAME = "Another partner"
# A note is immutable and shown to every reader, so the default one names nobody.
ACCEPTED_SUGGESTION_NOTE = "Accepted a suggestion"


class Viewer(NamedTuple):
    """For a statement that selects the rows of many viewers."""

    id: UUID
    kind: MemberKind


def _is_name_hidden(viewer: Member | Viewer, participant: Member, *, in_collect: bool) -> bool:
    return (
        in_collect and viewer.kind == participant.kind == "partner" and viewer.id != participant.id
    )


def describe_participant(
    viewer: Member | Viewer, participant: Member, *, in_collect: bool
) -> Person:
    """Collect mode hides the name of a partner who took part before it was turned on."""
    is_hidden = _is_name_hidden(viewer, participant, in_collect=in_collect)
    display_name = HIDDEN_PARTNER_NAME if is_hidden else participant.display_name
    return Person(id=participant.id, display_name=display_name)


def mask_mentions(
    viewer: Member | Viewer, text: str, members_by_name: Mapping[str, Member], *, in_collect: bool
) -> str:
    """Replaces each mentioned name with the member's name as `viewer` may see it now.

    If a hidden member's mention cannot be located, all the text from the first "@" is hidden.
    """
    hidden_names = [
        name
        for name, member in members_by_name.items()
        if _is_name_hidden(viewer, member, in_collect=in_collect)
    ]
    if has_unlocated_mention(text, hidden_names):
        return text.partition("@")[0] + "@…"
    replacements = {
        name: describe_participant(viewer, member, in_collect=in_collect).display_name
        for name, member in members_by_name.items()
    }
    return replace_mentions(text, replacements)


def has_unlocated_mention(text: str, stored_names: Iterable[str]) -> bool:
    """Whether `text` can mention one of the members under another name than their stored one.

    A comment of release 1.0.0 stores the names as of the upgrade, which can follow a rename.
    """
    return "@" in text and not all(
        regex.search(rf"(?V1)@{regex.escape(name)}(?!{WORD_CHARACTER})", text)
        for name in stored_names
    )


def replace_mentions(text: str, replacements: Mapping[str, str]) -> str:
    """The app writes a mention into a comment as "@" and the member's display name."""
    if not replacements:
        return text
    # The longest name is first, since another can be the start of it.
    names = "|".join(map(re.escape, sorted(replacements, key=len, reverse=True)))
    return re.sub(f"(?<=@)(?:{names})", lambda match: replacements[match[0]], text)


def mask_version_note(viewer: Member | Viewer, note: str, *, in_collect: bool) -> str:
    """In release 1.0.0, the default note of an accepted suggestion ended with its author's name."""
    start, separator, _ = note.partition(f"{ACCEPTED_SUGGESTION_NOTE} from ")
    is_hidden = separator and in_collect and viewer.kind == "partner"
    return start + ACCEPTED_SUGGESTION_NOTE if is_hidden else note
