import os
import signal
import subprocess
import time

import psutil
import pytest

from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.sandbox import Sandbox
from tests.support.sample_files import sandbox


async def test_subprocess_is_reused():
    process_ids = {await sandbox.run_function(os.getpid) for _ in range(3)}
    assert len(process_ids - {os.getpid()}) == 1


async def test_timeout_is_reported_as_too_complex():
    with pytest.raises(UnreadableFileError, match="too_complex"):
        await Sandbox(1, timeout_seconds=0.2).run_function(time.sleep, 600)


async def test_crash_kills_programs_that_the_subprocess_started():
    process_id = await sandbox.run_function(os.posix_spawnp, "sleep", ["sleep", "600"], {})
    program = psutil.Process(process_id)
    with pytest.raises(UnreadableFileError):
        await sandbox.run_function(os.abort)
    assert psutil.wait_procs([program], timeout=10)[1] == [] or program.status() == "zombie"


async def test_memory_limit_is_reported_as_too_complex():
    with pytest.raises(UnreadableFileError, match="too_complex"):
        await sandbox.run_function(bytearray, 3 * 1024**3)


async def test_call_after_a_crash_gets_a_new_subprocess():
    with pytest.raises(UnreadableFileError, match="damaged"):
        await sandbox.run_function(os.abort)
    assert await sandbox.run_function(abs, -1) == 1


async def test_subprocess_does_not_inherit_secrets(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "secret")
    assert "JWT_SECRET" not in await Sandbox(1, 60).run_function(subprocess.getoutput, "env")


async def test_storage_error_is_not_attributed_to_the_file(tmp_path):
    with pytest.raises(FileNotFoundError):
        await sandbox.run_function(os.stat, tmp_path / "missing")


async def test_termination_from_outside_is_not_attributed_to_the_file():
    with pytest.raises(ChildProcessError):
        await sandbox.run_function(signal.raise_signal, signal.SIGTERM)
