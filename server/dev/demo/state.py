from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import time_machine

from dev.api_user import ApiUser, Json

START_TIME = datetime.now(UTC)


@dataclass
class Demo:
    now: datetime = START_TIME
    # By lower-case first name, folder name and document title.
    people: dict[str, ApiUser] = field(default_factory=dict)
    folders: dict[str, Json] = field(default_factory=dict)
    documents: dict[str, Json] = field(default_factory=dict)

    def travel_back(self, days: float = 0, hours: float = 0) -> time_machine.travel:
        """Requests made inside the `with` block are recorded that long ago."""
        return time_machine.travel(self.now - timedelta(days=days, hours=hours))


async def upload_in_present(member: ApiUser, name: str, content: bytes) -> str:
    """A running worker would take an upload that starts in the past for an interrupted one."""
    with time_machine.travel(START_TIME):
        return await member.upload_file(name, content)
