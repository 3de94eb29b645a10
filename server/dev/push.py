from typing import Any
from uuid import UUID

from sheaf.adapters.push import SendFrame


class FakePushService:
    """Sends no notification, so an activity item reaches the Home feed only."""

    def register(self, token: str, member_id: UUID, send_frame: SendFrame) -> None:
        pass

    def unregister_token(self, token: str, member_id: UUID) -> None:
        pass

    def notify(self, member_id: UUID, item: dict[str, Any]) -> None:
        pass
