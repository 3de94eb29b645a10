"""The real WebSocket route and push service, served by uvicorn inside the test process."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
import uvicorn
from sqlalchemy import func, select, text
from websockets.asyncio.client import connect

from dev.api_user import ApiUser
from sheaf.adapters.push import WebSocketPushService
from sheaf.application import create_app
from sheaf.jobs.reminders import wake_snoozed_items
from sheaf.models.notifications import Device
from sheaf.services.events import publish_change
from sheaf.services.realtime.listener import APPLICATION_NAME
from tests.support.activity import (
    follow_item,
    format_future_time,
    get_only_item,
    read_document,
    update_settings,
)

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
async def websocket_url(shared_runtime):
    app = create_app(replace(shared_runtime, push_service=WebSocketPushService()))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
        server.should_exit = True
        await task


async def receive_frame(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


@pytest.fixture
async def open_socket(websocket_url):
    async with AsyncExitStack() as stack:

        async def connect_member(member, expected_type="ready"):
            websocket = await stack.enter_async_context(connect(websocket_url, proxy=None))
            await websocket.send(json.dumps({"token": member.token}))
            assert (await receive_frame(websocket))["type"] == expected_type
            return websocket

        yield connect_member


@pytest.fixture
def collect_frames(runtime, owner):
    """Returns the frames of `frame_type` that precede a marker, as frames keep commit order."""

    async def collect_until_marker(websocket, frame_type):
        async with runtime.sessions.begin() as session:
            await publish_change(session, owner.company_id, "templates")
        frames = []
        while (frame := await receive_frame(websocket)).get("topic") != "templates":
            frames.append(frame)
        return [frame for frame in frames if frame["type"] == frame_type]

    return collect_until_marker


async def get_closure(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return websocket.close_code, websocket.close_reason


@pytest.fixture
async def websocket(follower, policy, open_socket):
    """The socket of a member who follows the policy."""
    await follow_item(follower, policy)
    return await open_socket(follower)


async def test_activity_frame_holds_the_feed_item(
    owner, follower, policy, websocket, collect_frames
):
    await owner.save_version(policy, "<p>New</p>")
    (frame,) = await collect_frames(websocket, "activity")
    assert frame["item"] == await get_only_item(follower)


async def test_burst_under_overlapping_rules_alerts_once(
    owner, follower, policies, policy, websocket, collect_frames
):
    await follow_item(follower, policies)
    for index in range(3):
        await owner.save_version(policy, f"<p>Draft {index}</p>")
    (frame,) = await collect_frames(websocket, "notification")
    assert (frame["channel"], frame["destination"]["documentId"]) == ("following", policy["id"])


async def test_save_long_after_a_burst_alerts_again(
    clock, owner, policy, websocket, collect_frames
):
    await owner.save_version(policy, "<p>Second</p>")
    await collect_frames(websocket, "notification")
    clock.shift(timedelta(minutes=15))
    await owner.save_version(policy, "<p>Third</p>")
    assert len(await collect_frames(websocket, "notification")) == 1


async def test_documents_added_together_share_one_identifier(
    clock, owner, follower, policies, websocket, collect_frames
):
    await follow_item(follower, policies)
    for title in ("Leave policy", "IT policy"):
        await owner.create_document(title, folder=policies)
    first, second = await collect_frames(websocket, "notification")
    assert first["identifier"] == second["identifier"]


async def test_digest_rule_does_not_alert(owner, follower, policy, websocket, collect_frames):
    await follow_item(follower, policy, deliveryMode="digest")
    await owner.save_version(policy, "<p>New</p>")
    assert await collect_frames(websocket, "notification") == []


async def test_quiet_hours_do_not_alert(clock, owner, follower, policy, websocket, collect_frames):
    quiet_hours = {"quietHoursStart": "11:00", "quietHoursEnd": "13:00"}
    await update_settings(follower, quietHoursEnabled=True, **quiet_hours)
    await owner.save_version(policy, "<p>New</p>")
    assert await collect_frames(websocket, "notification") == []


async def test_end_of_snooze_alerts(
    clock, runtime, owner, follower, policy, websocket, collect_frames
):
    await owner.save_version(policy, "<p>New</p>")
    await collect_frames(websocket, "notification")
    item = await get_only_item(follower)
    await follower.patch(f"/activity/{item['id']}", snoozedUntil=format_future_time(hours=1))
    clock.shift(timedelta(hours=1))
    await wake_snoozed_items(runtime)
    assert len(await collect_frames(websocket, "notification")) == 1


async def test_missed_notification_equals_the_frame(
    owner, follower, policy, websocket, collect_frames
):
    await owner.save_version(policy, "<p>New</p>")
    (frame,) = await collect_frames(websocket, "notification")
    (missed,) = (await follower.get_json("/notifications"))["items"]
    assert frame == {"type": "notification", **missed}


async def test_change_reaches_only_members_who_can_open_the_target(
    owner, priya, policy, websocket, open_socket, collect_frames
):
    unauthorized_websocket = await open_socket(priya)
    await owner.patch(f"/documents/{policy['id']}", title="Renamed")
    expected = {"type": "change", "topic": "document", "id": policy["id"]}
    assert expected in await collect_frames(websocket, "change")
    assert await collect_frames(unauthorized_websocket, "change") == []


async def test_change_reaches_member_with_a_grant_on_the_document_alone(
    owner, priya, policy, open_socket, collect_frames
):
    await owner.grant_role(priya, "view", policy)
    websocket = await open_socket(priya)
    await owner.patch(f"/documents/{policy['id']}", title="Renamed")
    expected = {"type": "change", "topic": "document", "id": policy["id"]}
    assert expected in await collect_frames(websocket, "change")


async def test_reading_tells_the_members_other_devices(
    owner, follower, policy, websocket, collect_frames
):
    await owner.save_version(policy, "<p>New</p>")
    await collect_frames(websocket, "change")
    await read_document(follower, policy, 2)
    assert [frame["topic"] for frame in await collect_frames(websocket, "change")] == ["activity"]


async def test_ping_is_answered(owner, open_socket):
    websocket = await open_socket(owner)
    await websocket.send('{"type": "ping"}')
    assert await receive_frame(websocket) == {"type": "pong"}


async def test_invalid_token_is_refused(owner, open_socket):
    owner.token = "invalid"
    assert await get_closure(await open_socket(owner, "error")) == (4401, "session_expired")


@pytest.mark.parametrize("first_frame", ["not json", "[]", b"\x00", '{"token": "\\ud800"}'])
async def test_invalid_handshake_is_refused(websocket_url, first_frame):
    async with connect(websocket_url, proxy=None) as websocket:
        await websocket.send(first_frame)
        assert await get_closure(websocket) == (4400, "invalid_handshake")


async def test_sign_out_closes_only_that_sessions_socket(
    runtime, client, follower, websocket, open_socket, collect_frames
):
    other_websocket = await open_socket(await ApiUser.sign_in(runtime, client, follower.email))
    await follower.post_json("/auth/sign-out")
    assert await get_closure(websocket) == (4401, "session_expired")
    assert await collect_frames(other_websocket, "error") == []


async def test_sign_out_deletes_the_device(runtime, owner):
    response = await owner.put("/devices/current", pushToken="phone-1", platform="ios")
    await owner.post_json("/auth/sign-out")
    async with runtime.sessions() as session:
        device_count = await session.scalar(select(func.count()).select_from(Device))
    assert (response.status_code, device_count) == (204, 0)


async def test_removal_closes_the_socket(owner, follower, websocket):
    await owner.delete(f"/members/{follower.id}")
    assert await get_closure(websocket) == (4403, "membership_removed")


async def test_clients_resync_after_the_listener_reconnects(runtime, owner, open_socket):
    websocket = await open_socket(owner)
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with runtime.sessions() as session:
        await session.execute(statement, {"name": APPLICATION_NAME})
    while (frame := await receive_frame(websocket))["type"] == "heartbeat":
        pass
    assert frame == {"type": "resync"}
