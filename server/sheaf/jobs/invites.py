from typing import Any
from uuid import UUID

from sheaf.jobs.definitions import JobHandler
from sheaf.runtime import Runtime
from sheaf.services import invites

# With retries at most 10 minutes apart, this outlasts a mail outage of a week.
MAX_EMAIL_ATTEMPTS = 1000


async def send_invite_email(runtime: Runtime, payload: dict[str, Any]) -> None:
    await invites.send_invite_email(runtime, UUID(payload["invite_id"]))


HANDLERS = [JobHandler("send_invite_email", send_invite_email, MAX_EMAIL_ATTEMPTS)]
