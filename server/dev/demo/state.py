from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import time_machine

from dev.api_user import ApiUser, Json


@dataclass
class Demo:
    now: datetime = field(default_factory=lambda: datetime.now(UTC))
    # By lower-case first name, folder name and document title.
    people: dict[str, ApiUser] = field(default_factory=dict)
    folders: dict[str, Json] = field(default_factory=dict)
    documents: dict[str, Json] = field(default_factory=dict)

    def travel_back(self, days: float = 0, hours: float = 0) -> time_machine.travel:
        """Requests made inside the `with` block are recorded that long ago."""
        return time_machine.travel(self.now - timedelta(days=days, hours=hours))
