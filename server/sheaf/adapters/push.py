from typing import Protocol


class PushService(Protocol):
    """Delivers notifications to a member's devices."""


class WebSocketPushService:
    """Sends notification frames over the member's open WebSockets."""
