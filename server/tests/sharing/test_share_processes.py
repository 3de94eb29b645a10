"""Shares under the production entry point, in real processes."""

import asyncio
import os
import sys
from collections import Counter

import httpx
import pytest

from dev.databases import SERVER_DIRECTORY
from dev.deployment import STARTUP_TIMEOUT_SECONDS, find_free_port, open_deployment
from dev.share_recipient import Recipient, create_share


@pytest.fixture(scope="module")
async def deployment():
    async with open_deployment(api_count=2) as deployment:
        yield deployment


async def test_fifty_simultaneous_devices_on_two_processes_admit_one(deployment):
    owner = await deployment.create_owner("race@example.com")
    share = await create_share(owner, await owner.create_document(), maxOpeners=1)
    async with (
        httpx.AsyncClient(base_url=deployment.api_processes[0].url, timeout=60) as first_client,
        httpx.AsyncClient(base_url=deployment.api_processes[1].url, timeout=60) as second_client,
    ):
        devices = [Recipient(client, share) for client in [first_client, second_client] * 25]
        responses = await asyncio.gather(*(device.post_event("open") for device in devices))
    assert Counter(response.status_code for response in responses) == {200: 1, 403: 49}
    assert len((await owner.get_json(f"/shares/{share['id']}"))["openers"]) == 1


async def read_until(stream, marker):
    output = b""
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while marker not in output:
            output += await stream.readuntil(b"\n")
    return output.decode()


async def test_default_uvicorn_log_holds_no_token(deployment):
    owner = await deployment.create_owner("log@example.com")
    share = await create_share(owner, await owner.create_document())
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-u", "-m", "uvicorn", "sheaf.main:app", f"--port={port}"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | deployment.environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        await read_until(process.stdout, b"Uvicorn running")
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client:
            recipient = Recipient(client, share)
            await recipient.get()
            await recipient.post_event("open")
            await recipient.get("/versions/1/pages/1")
            await recipient.get("/status")
        log = await read_until(process.stdout, b"/status")
    finally:
        process.kill()
        await process.wait()
    assert share["token"] not in log
