"""Runs the production entry points as real processes on loopback."""

import asyncio
import contextlib
import os
import socket
import subprocess
import sys
import tempfile
from collections import deque
from collections.abc import AsyncIterator
from pathlib import Path

import httpx

from dev.api_user import ApiUser
from dev.databases import SERVER_DIRECTORY, open_throwaway_database
from dev.smtp_server import LoopbackSmtpServer
from sheaf.runtime import create_production_runtime
from sheaf.settings import Settings

STARTUP_TIMEOUT_SECONDS = 90
MAX_LOG_LINE_COUNT = 1000


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(self, arguments: list[str], environment: dict[str, str], url: str = "") -> None:
        self.arguments = arguments
        self.environment = environment
        self.url = url
        self.log_lines: deque[str] = deque(maxlen=MAX_LOG_LINE_COUNT)

    async def start_process(self) -> None:
        self.process = await asyncio.create_subprocess_exec(
            sys.executable,
            *self.arguments,
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
            stdout=subprocess.PIPE,
        )
        self._log_reader = asyncio.create_task(self._read_log())
        if self.url:
            await self._wait_until_healthy()

    async def _read_log(self) -> None:
        async for line in self.process.stdout:
            self.log_lines.append(line.decode())
            if b'"exception"' in line:
                sys.stderr.write(line.decode())

    async def _wait_until_healthy(self) -> None:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
            while self.process.returncode is None:
                with contextlib.suppress(httpx.TransportError):
                    if (await client.get(f"{self.url}/health")).is_success:
                        return
                await asyncio.sleep(0.1)
        raise RuntimeError(f"{self.arguments} exited with status {self.process.returncode}")

    async def kill_process(self) -> None:
        with contextlib.suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()
        self._log_reader.cancel()


class Deployment:
    """`runtime` gives the calling process direct access to the same database and storage."""

    def __init__(self, environment: dict[str, str], smtp_server: LoopbackSmtpServer) -> None:
        self.environment = environment
        self.smtp_server = smtp_server
        settings = Settings(**{name.lower(): value for name, value in environment.items()})
        self.runtime = create_production_runtime(settings)
        self.api_processes: list[ServerProcess] = []
        self.worker_processes: list[ServerProcess] = []
        self.client = httpx.AsyncClient(base_url=settings.public_url, timeout=120)

    async def start_api(self, port: int, application: str) -> None:
        arguments = ["-m", "uvicorn", application, f"--port={port}", "--log-level=warning"]
        self.api_processes.append(
            ServerProcess(arguments, self.environment, f"http://127.0.0.1:{port}")
        )
        await self.api_processes[-1].start_process()

    async def start_worker(self) -> None:
        self.worker_processes.append(ServerProcess(["-m", "sheaf.worker"], self.environment))
        await self.worker_processes[-1].start_process()

    async def sign_in(self, email: str) -> ApiUser:
        """The user's requests go to the first API process."""
        return await ApiUser.sign_in(self.runtime, self.client, email)

    async def create_owner(self, email: str = "owner@example.com") -> ApiUser:
        owner = await self.sign_in(email)
        await owner.create_company("Acme Trial", "Maya Chen")
        return owner

    async def stop_services(self) -> None:
        for process in self.api_processes + self.worker_processes:
            await process.kill_process()
        await self.client.aclose()
        await self.runtime.engine.dispose()
        await self.smtp_server.stop_listening()


@contextlib.asynccontextmanager
async def open_deployment(
    api_count: int = 1,
    worker_count: int = 0,
    database_url: str | None = None,
    storage_directory: Path | None = None,
    application: str = "sheaf.main:app",
) -> AsyncIterator[Deployment]:
    """The database and the storage directory are throwaway unless they are given."""
    async with contextlib.AsyncExitStack() as stack:
        smtp_server = LoopbackSmtpServer()
        await smtp_server.start_listening()
        ports = [find_free_port() for _ in range(api_count)]
        environment = {
            "DATABASE_URL": database_url
            or await stack.enter_async_context(open_throwaway_database()),
            "SMTP_URL": smtp_server.url,
            "MAIL_FROM": "Sheaf <sheaf@example.com>",
            "JWT_SECRET": "loopback-deployment-" * 2,
            "PUBLIC_URL": f"http://127.0.0.1:{ports[0]}",
            "STORAGE_DIRECTORY": str(
                storage_directory or stack.enter_context(tempfile.TemporaryDirectory())
            ),
        }
        deployment = Deployment(environment, smtp_server)
        stack.push_async_callback(deployment.stop_services)
        for _ in range(worker_count):
            await deployment.start_worker()
        await asyncio.gather(*(deployment.start_api(port, application) for port in ports))
        yield deployment
