from typing import Any
from uuid import UUID

from sheaf.jobs.definitions import JobHandler
from sheaf.jobs.invites import MAX_EMAIL_ATTEMPTS
from sheaf.runtime import Runtime
from sheaf.services import ownership


async def send_ownership_email(runtime: Runtime, payload: dict[str, Any]) -> None:
    owner_id = UUID(payload["owner_id"])
    await ownership.send_ownership_email(runtime, owner_id, payload["previous_owner_name"])


HANDLERS = [JobHandler("send_ownership_email", send_ownership_email, MAX_EMAIL_ATTEMPTS)]
