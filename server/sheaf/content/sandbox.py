"""Runs functions that parse untrusted files in subprocesses, with a timeout and a memory cap.

A subprocess is reused between calls, since starting Python takes longer than rendering a page.
It is replaced after a crash or a timeout.
"""

import asyncio
import contextlib
import os
import signal
import subprocess
import sys
import tempfile
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from multiprocessing import Pipe
from typing import Any, ParamSpec, TypeVar

from sheaf.content.external_tools import build_exit_error
from sheaf.content.file_limits import UnreadableFileError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

MEMORY_LIMIT_BYTES = 2 * 1024**3
# The subprocess inherits no other variable, which keeps the server's secrets out of it.
INHERITED_VARIABLES = ("PATH", "HOME", "LD_LIBRARY_PATH", "TESSDATA_PREFIX", "FONTCONFIG_PATH")


class SandboxProcess:
    def __init__(self, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        self.temporary_directory = tempfile.TemporaryDirectory(
            prefix="sheaf-sandbox-", ignore_cleanup_errors=True
        )
        self.connection, child_connection = Pipe()
        environment = {name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ}
        environment |= {
            "TMPDIR": self.temporary_directory.name,
            "PYTHONPATH": os.pathsep.join(sys.path),
            "LC_ALL": "C.UTF-8",
            # Tesseract's threads spin, and are slower than one thread on a busy machine.
            "OMP_THREAD_LIMIT": "1",
        }
        with child_connection:
            descriptor = child_connection.fileno()
            arguments = [
                descriptor,
                MEMORY_LIMIT_BYTES,
                timeout_seconds,
                self.temporary_directory.name,
            ]
            self.process = subprocess.Popen(
                [sys.executable, "-m", "sheaf.content.sandbox_main", *map(str, arguments)],
                env=environment,
                stdin=subprocess.DEVNULL,
                stdout=subprocess.DEVNULL,
                pass_fds=[descriptor],
                start_new_session=True,
            )

    def call_function(self, request: object) -> Any:
        try:
            self.connection.send(request)
            if not self.connection.poll(self.timeout_seconds):
                self.kill_process_group()
                raise UnreadableFileError("too_complex", f"timeout after {self.timeout_seconds} s")
            result, error = self.connection.recv()
        except (EOFError, ConnectionError):
            self.kill_process_group()
            raise build_exit_error("subprocess", self.process.returncode) from None
        if error is not None:
            raise error
        return result

    def kill_process_group(self) -> None:
        # The process group includes LibreOffice and Tesseract.
        with contextlib.suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        self.connection.close()
        self.temporary_directory.cleanup()


class Sandbox:
    """A pool of up to `process_count` subprocesses, each started on demand by its own thread."""

    def __init__(self, process_count: int, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        self._executor = ThreadPoolExecutor(process_count, thread_name_prefix="sandbox")
        self._thread_state = threading.local()

    async def run_function(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Calls a module-level function, raising UnreadableFileError if the file cannot be read."""
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(
            self._executor, self._send_request, (function, args, kwargs)
        )

    def _send_request(self, request: object) -> Any:
        child: SandboxProcess | None = getattr(self._thread_state, "child", None)
        if child is None or child.process.poll() is not None:
            child = self._thread_state.child = SandboxProcess(self.timeout_seconds)
        return child.call_function(request)
