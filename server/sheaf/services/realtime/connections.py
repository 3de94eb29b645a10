"""The open WebSockets of one API process."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sheaf.adapters.push import Frame, PushService

MAX_QUEUED_FRAMES = 1000


@dataclass(frozen=True)
class Closure:
    """`status_code` is the WebSocket close code, and `error_code` its reason."""

    status_code: int
    error_code: str


SESSION_EXPIRED = Closure(4401, "session_expired")
MEMBERSHIP_REMOVED = Closure(4403, "membership_removed")


@dataclass(eq=False)
class Connection:
    company_id: UUID
    member_id: UUID
    session_id: UUID
    outbox: asyncio.Queue[Frame | Closure] = field(default_factory=asyncio.Queue)
    is_closing: bool = False

    def send_frame(self, frame: Frame) -> None:
        """Never waits, so a slow client delays nobody else."""
        if self.is_closing:
            return
        if self.outbox.qsize() >= MAX_QUEUED_FRAMES:
            self._discard_frames()
            frame = {"type": "resync"}
        self.outbox.put_nowait(frame)

    def queue_closure(self, closure: Closure) -> None:
        self.is_closing = True
        self._discard_frames()
        self.outbox.put_nowait(closure)

    def _discard_frames(self) -> None:
        while not self.outbox.empty():
            self.outbox.get_nowait()


class ConnectionRegistry:
    def __init__(self, push_service: PushService) -> None:
        self.push_service = push_service
        self._by_member: dict[UUID, set[Connection]] = {}
        self._member_ids_by_company: dict[UUID, set[UUID]] = {}

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        member_id, company_id = connection.member_id, connection.company_id
        push_token = uuid4().hex
        self._by_member.setdefault(member_id, set()).add(connection)
        self._member_ids_by_company.setdefault(company_id, set()).add(member_id)
        self.push_service.register(push_token, member_id, connection.send_frame)
        try:
            yield
        finally:
            self.push_service.unregister_token(push_token, member_id)
            self._by_member[member_id].remove(connection)
            if not self._by_member[member_id]:
                del self._by_member[member_id]
                self._member_ids_by_company[company_id].remove(member_id)
            if not self._member_ids_by_company[company_id]:
                del self._member_ids_by_company[company_id]

    def get_member_ids(self, company_id: UUID) -> list[UUID]:
        return list(self._member_ids_by_company.get(company_id, ()))

    def get_member_connections(self, member_id: UUID) -> list[Connection]:
        return list(self._by_member.get(member_id, ()))

    def get_all_connections(self) -> list[Connection]:
        return [connection for group in self._by_member.values() for connection in group]

    def send_frame(self, member_ids: Iterable[UUID], frame: Frame) -> None:
        for member_id in member_ids:
            for connection in self._by_member.get(member_id, ()):
                connection.send_frame(frame)
