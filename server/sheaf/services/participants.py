"""The names of the people who worked on a document, as one viewer may see them."""

from typing import NamedTuple
from uuid import UUID

from sheaf.models.companies import Member, MemberKind
from sheaf.schemas.common import Person

HIDDEN_PARTNER_NAME = "Another partner"


class Viewer(NamedTuple):
    """For a statement that selects the rows of many viewers."""

    id: UUID
    kind: MemberKind


def describe_participant(
    viewer: Member | Viewer, participant: Member, *, in_collect: bool
) -> Person:
    """Collect mode hides the name of a partner who took part before it was turned on."""
    is_other_partner = viewer.kind == participant.kind == "partner" and viewer.id != participant.id
    is_hidden = in_collect and is_other_partner
    display_name = HIDDEN_PARTNER_NAME if is_hidden else participant.display_name
    return Person(id=participant.id, display_name=display_name)
