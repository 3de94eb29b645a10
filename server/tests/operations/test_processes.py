"""The production entry points, as real processes."""

import asyncio
import json

import httpx
import pytest

from dev.deployment import ServerProcess, find_free_port, open_deployment

WAIT_TIMEOUT_SECONDS = 60


async def wait_for_log_entry(process, text):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (lines := [line for line in process.log_lines if text in line]):  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return json.loads(lines[0])


async def wait_for_request_entry(process, response):
    return await wait_for_log_entry(process, response.headers["X-Request-Id"])


@pytest.fixture(scope="module")
async def deployment():
    async with open_deployment() as deployment:
        yield deployment


@pytest.fixture(scope="module")
async def deployed_owner(deployment):
    return await deployment.create_owner()


@pytest.fixture
async def start_api(deployment):
    async def start_process(**environment):
        port = find_free_port()
        arguments = ["-m", "uvicorn", "sheaf.main:app", f"--port={port}"]
        process = ServerProcess(
            arguments, deployment.environment | environment, f"http://127.0.0.1:{port}"
        )
        deployment.api_processes.append(process)
        await process.start_process()
        return process

    return start_process


async def test_code_arrives_over_smtp_and_signs_in(deployment):
    await deployment.client.post("/auth/code", json={"email": "noah@example.com"})
    body = {"email": "noah@example.com", "code": deployment.smtp_server.messages[-1]["Subject"][:6]}
    assert (await deployment.client.post("/auth/verify", json=body)).status_code == 200


async def test_request_is_logged_under_its_request_id(deployment, deployed_owner):
    response = await deployed_owner.get(f"/folders/{deployed_owner.root_id}")
    entry = await wait_for_request_entry(deployment.api_processes[0], response)
    assert (entry["route"], entry["status"]) == ("/folders/{folder_id}", 200)


async def test_log_holds_no_token_or_document_text(deployment, deployed_owner):
    await deployed_owner.create_document("zanzibar", "<p>zanzibar</p>")
    response = await deployed_owner.get("/search", q="zanzibar")
    await wait_for_request_entry(deployment.api_processes[0], response)
    log = "".join(deployment.api_processes[0].log_lines)
    assert "zanzibar" not in log
    assert deployed_owner.token not in log


async def test_metrics_are_served_only_on_their_own_port(deployment, start_api):
    metrics_port = find_free_port()
    process = await start_api(METRICS_PORT=str(metrics_port))
    metrics = await deployment.client.get(f"http://127.0.0.1:{metrics_port}/metrics")
    assert 'route="/health"' in metrics.text
    assert (await deployment.client.get(f"{process.url}/metrics")).status_code == 404


@pytest.mark.parametrize(
    ("trusted_addresses", "expected_client"),
    [("127.0.0.1", "127.0.0.9"), ("127.0.0.2", "127.0.0.1")],
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    deployment, start_api, trusted_addresses, expected_client
):
    process = await start_api(FORWARDED_ALLOW_IPS=trusted_addresses)
    headers = {"X-Forwarded-For": "127.0.0.9"}
    response = await deployment.client.get(f"{process.url}/health", headers=headers)
    assert (await wait_for_request_entry(process, response))["client"] == expected_client


async def test_api_finishes_running_request_on_sigterm(deployed_owner, start_api):
    process = await start_api()

    async def stream_body():
        yield b'{"name": "Legal",'
        async with httpx.AsyncClient() as client:
            await client.get(f"{process.url}/health")
        process.process.terminate()
        await wait_for_log_entry(process, "Waiting for connections to close")
        yield f'"parentId": "{deployed_owner.root_id}"}}'.encode()

    response = await deployed_owner.request(
        "POST",
        f"{process.url}/folders",
        content=stream_body(),
        headers={"Content-Type": "application/json"},
    )
    assert response.status_code == 201


async def test_worker_exits_cleanly_on_sigterm(deployment):
    await deployment.start_worker()
    worker = deployment.worker_processes[-1]
    await wait_for_log_entry(worker, "worker_started")
    worker.process.terminate()
    assert await asyncio.wait_for(worker.process.wait(), WAIT_TIMEOUT_SECONDS) == 0
