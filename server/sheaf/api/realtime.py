"""The WebSocket. docs/reminders.md lists its frames."""

import asyncio
import contextlib
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from pydantic_core import to_json

from sheaf.api.dependencies import RuntimeDependency
from sheaf.errors import ProductError
from sheaf.runtime import Runtime
from sheaf.schemas.common import RequestSchema
from sheaf.services.realtime.connections import Closure, Connection
from sheaf.services.realtime.listener import Listener, close_unauthorized
from sheaf.services.sessions import authenticate_token, resolve_member

HANDSHAKE_TIMEOUT_SECONDS = 10
# Close codes from 4000 are the application's. These are 4000 plus the HTTP status.
APPLICATION_CLOSE_CODE_BASE = 4000

router = APIRouter()


class Handshake(RequestSchema):
    token: str
    company_id: UUID | None = None


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _authenticate_socket(websocket: WebSocket, runtime: Runtime) -> Connection:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            handshake = Handshake.model_validate_json(await _receive_text(websocket))
    except (TimeoutError, ValidationError):
        raise ProductError("invalid_handshake", "The first frame must be {token}") from None
    async with runtime.sessions.begin() as session:
        identity = await authenticate_token(session, runtime.settings, handshake.token)
    member = resolve_member(identity, handshake.company_id)
    return Connection(member.company_id, member.id, identity.session_id)


async def _close_socket(websocket: WebSocket, closure: Closure) -> None:
    await websocket.send_json({"type": "error", "code": closure.error_code})
    await websocket.close(closure.status_code, closure.error_code)


async def _send_frames(websocket: WebSocket, connection: Connection) -> None:
    # The ASGI server raises RuntimeError for a send that follows the client's close.
    with contextlib.suppress(WebSocketDisconnect, RuntimeError):
        while not isinstance(frame := await connection.outbox.get(), Closure):
            await websocket.send_text(to_json(frame).decode())
        await _close_socket(websocket, frame)


async def _answer_pings(websocket: WebSocket, connection: Connection) -> None:
    """A client sends nothing but pings after its handshake."""
    while True:
        await _receive_text(websocket)
        connection.send_frame({"type": "pong"})


async def _serve_connection(
    websocket: WebSocket, listener: Listener, connection: Connection
) -> None:
    try:
        await asyncio.wait_for(listener.is_listening.wait(), HANDSHAKE_TIMEOUT_SECONDS)
    except TimeoutError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return
    connection.send_frame({"type": "ready"})
    with listener.registry.register_connection(connection):
        # A sign-out between the authentication and the registration had no connection to close.
        async with listener.runtime.sessions() as session:
            await close_unauthorized(session, [connection])
        sender = asyncio.create_task(_send_frames(websocket, connection))
        try:
            await _answer_pings(websocket, connection)
        finally:
            sender.cancel()


@router.websocket("/ws")
async def open_websocket(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    await websocket.accept()
    with contextlib.suppress(WebSocketDisconnect):
        try:
            connection = await _authenticate_socket(websocket, runtime)
        except ProductError as error:
            status_code = APPLICATION_CLOSE_CODE_BASE + error.status_code
            await _close_socket(websocket, Closure(status_code, error.code))
        else:
            await _serve_connection(websocket, websocket.app.state.listener, connection)
