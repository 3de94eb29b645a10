import asyncio
from uuid import UUID

import pytest
from sqlalchemy import delete, select

from sheaf.models.accounts import UserSession
from sheaf.services.realtime.connections import SESSION_EXPIRED, Closure, Connection
from sheaf.services.realtime.listener import open_listener

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
async def connection(runtime, owner, monkeypatch):
    """The Owner's connection, registered with a listener that has a short heartbeat interval."""
    monkeypatch.setattr("sheaf.services.realtime.listener.HEARTBEAT_INTERVAL_SECONDS", 0.05)
    async with runtime.sessions() as session:
        session_id = await session.scalar(select(UserSession.id))
    connection = Connection(UUID(owner.company_id), UUID(owner.id), session_id)
    async with open_listener(runtime) as listener:
        await listener.is_listening.wait()
        with listener.registry.register_connection(connection):
            yield connection


async def receive_frame(connection):
    return await asyncio.wait_for(connection.outbox.get(), RECEIVE_TIMEOUT_SECONDS)


async def test_idle_connection_receives_repeated_heartbeats(connection):
    assert [await receive_frame(connection) for _ in range(2)] == [{"type": "heartbeat"}] * 2


async def test_heartbeat_closes_connection_whose_session_ended_without_a_message(
    runtime, connection
):
    async with runtime.sessions.begin() as session:
        await session.execute(delete(UserSession))
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while not isinstance(frame := await connection.outbox.get(), Closure):
            pass
    assert frame == SESSION_EXPIRED
