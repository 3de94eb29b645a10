"""Keeps one LISTEN connection to PostgreSQL, and dispatches its messages in commit order."""

import asyncio
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager

import asyncpg
import structlog
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.database import CONNECT_TIMEOUT_SECONDS
from sheaf.models.accounts import UserSession
from sheaf.models.companies import Member
from sheaf.runtime import Runtime
from sheaf.services.events.messages import CHANNEL_NAME, MESSAGE_ADAPTER
from sheaf.services.realtime.connections import (
    MEMBERSHIP_REMOVED,
    SESSION_EXPIRED,
    Connection,
    ConnectionRegistry,
)
from sheaf.services.realtime.dispatch import dispatch_message
from sheaf.services.sessions import is_session_valid

logger = structlog.get_logger()

APPLICATION_NAME = "sheaf-listener"
HEARTBEAT_INTERVAL_SECONDS = 25
RECONNECT_DELAY_SECONDS = 1


async def close_unauthorized(session: AsyncSession, connections: Collection[Connection]) -> None:
    """Close the connections whose session or membership ended without a message arriving."""
    if not connections:
        return
    session_ids = literal([connection.session_id for connection in connections], ARRAY(Uuid))
    member_ids = literal([connection.member_id for connection in connections], ARRAY(Uuid))
    valid_sessions = select(UserSession.id).where(
        UserSession.id == any_(session_ids), is_session_valid()
    )
    active_members = select(Member.id).where(
        Member.id == any_(member_ids), Member.status == "active"
    )
    valid_ids = set(await session.scalars(valid_sessions.union_all(active_members)))
    for connection in connections:
        if connection.session_id not in valid_ids:
            connection.queue_closure(SESSION_EXPIRED)
        elif connection.member_id not in valid_ids:
            connection.queue_closure(MEMBERSHIP_REMOVED)


class Listener:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.registry = ConnectionRegistry(runtime.push_service)
        self.is_listening = asyncio.Event()

    async def _broadcast_frame(self, frame_type: str) -> None:
        connections = self.registry.get_all_connections()
        async with self.runtime.sessions() as session:
            await close_unauthorized(session, connections)
        for connection in connections:
            connection.send_frame({"type": frame_type})

    async def _send_heartbeats(self, database: asyncpg.Connection) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            # A connection that the network has dropped shows no error until it is used.
            await database.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
            await self._broadcast_frame("heartbeat")

    async def _dispatch_payloads(self, payloads: asyncio.Queue[str | None]) -> None:
        while (payload := await payloads.get()) is not None:
            message = MESSAGE_ADAPTER.validate_json(payload)
            async with self.runtime.sessions() as session:
                await dispatch_message(session, self.registry, message)
        raise ConnectionError("the LISTEN connection was closed")

    async def _receive_notifications(self) -> None:
        payloads: asyncio.Queue[str | None] = asyncio.Queue()
        database = await asyncpg.connect(
            self.runtime.settings.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        try:
            database.add_termination_listener(lambda _: payloads.put_nowait(None))
            await database.add_listener(
                CHANNEL_NAME, lambda _connection, _pid, _channel, text: payloads.put_nowait(text)
            )
            # Messages sent while nothing listened are lost, so every client refetches.
            await self._broadcast_frame("resync")
            self.is_listening.set()
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_heartbeats(database))
                tasks.create_task(self._dispatch_payloads(payloads))
        finally:
            self.is_listening.clear()
            database.terminate()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except Exception:
                logger.exception("listener_interrupted")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_listener(runtime: Runtime) -> AsyncIterator[Listener]:
    """The process starts even while PostgreSQL is down; the listener keeps trying."""
    listener = Listener(runtime)
    task = asyncio.create_task(listener.listen_forever())
    try:
        yield listener
    finally:
        task.cancel()
        await asyncio.wait([task])
