"""Entry point of a sandbox subprocess: answers calls until the parent closes the connection."""

import contextlib
import errno
import os
import resource
import shutil
import signal
import sys
from multiprocessing.connection import Connection

from sheaf.content.file_limits import UnreadableFileError

ALARM_DELAY_SECONDS = 10
MAX_OUTPUT_FILE_BYTES = 1024**3
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EIO, errno.EACCES}


def apply_limits(memory_limit_bytes: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_OUTPUT_FILE_BYTES, MAX_OUTPUT_FILE_BYTES))
    # macOS rejects memory limits.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit_bytes, memory_limit_bytes))


def convert_error(error: Exception) -> Exception:
    """Attributes a parser's exception to the file. System errors pass, to be retried."""
    if isinstance(error, UnreadableFileError | FileNotFoundError | ChildProcessError):
        return error
    if isinstance(error, OSError) and error.errno in STORAGE_ERROR_NUMBERS:
        return error
    if isinstance(error, MemoryError):
        return UnreadableFileError("too_complex", "memory limit exceeded")
    return UnreadableFileError("damaged", type(error).__name__)


def kill_process_group(*_: object) -> None:
    os.killpg(0, signal.SIGKILL)


def serve_calls(connection: Connection, timeout_seconds: float) -> None:
    # The parent enforces the timeout. The alarm ends a stuck conversion whose parent has died.
    signal.signal(signal.SIGALRM, kill_process_group)
    while True:
        function, args, kwargs = connection.recv()
        signal.alarm(int(timeout_seconds) + ALARM_DELAY_SECONDS)
        try:
            connection.send((function(*args, **kwargs), None))
        except Exception as error:
            connection.send((None, convert_error(error)))
        signal.alarm(0)


def main() -> None:
    descriptor, memory_limit_bytes, timeout_seconds, temporary_directory = sys.argv[1:]
    os.set_inheritable(int(descriptor), False)
    apply_limits(int(memory_limit_bytes))
    with contextlib.suppress(EOFError, ConnectionError):
        serve_calls(Connection(int(descriptor)), float(timeout_seconds))
    # A parent that was killed has not removed the directory.
    shutil.rmtree(temporary_directory, ignore_errors=True)


if __name__ == "__main__":
    main()
