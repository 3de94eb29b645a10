from collections.abc import Callable
from typing import Any, Protocol
from uuid import UUID

Frame = dict[str, Any]
SendFrame = Callable[[Frame], None]


class PushService(Protocol):
    """Delivers notifications to a member's devices. A `token` names one connected device."""

    def register(self, token: str, member_id: UUID, send_frame: SendFrame) -> None: ...

    def unregister_token(self, token: str, member_id: UUID) -> None: ...

    def notify(self, member_id: UUID, item: dict[str, Any]) -> None: ...


class WebSocketPushService:
    """Sends notification frames over the member's WebSockets in this process."""

    def __init__(self) -> None:
        self._senders: dict[UUID, dict[str, SendFrame]] = {}

    def register(self, token: str, member_id: UUID, send_frame: SendFrame) -> None:
        self._senders.setdefault(member_id, {})[token] = send_frame

    def unregister_token(self, token: str, member_id: UUID) -> None:
        del self._senders[member_id][token]
        if not self._senders[member_id]:
            del self._senders[member_id]

    def notify(self, member_id: UUID, item: dict[str, Any]) -> None:
        for send_frame in self._senders.get(member_id, {}).values():
            send_frame({"type": "notification", **item})
