"""Entry point of a sandbox subprocess: answers calls until the parent closes the connection."""

import contextlib
import errno
import resource
import sys
from multiprocessing.connection import Connection

from sheaf.content.file_limits import UnreadableFileError

MAX_OUTPUT_FILE_BYTES = 1024**3
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EIO, errno.EACCES, errno.ENOENT}


def apply_limits(memory_limit_bytes: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_OUTPUT_FILE_BYTES, MAX_OUTPUT_FILE_BYTES))
    # macOS rejects memory limits.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit_bytes, memory_limit_bytes))


def convert_error(error: Exception) -> Exception:
    """Attributes a parser's exception to the file. A storage error stays one, to be retried."""
    if isinstance(error, UnreadableFileError):
        return error
    if isinstance(error, OSError) and error.errno in STORAGE_ERROR_NUMBERS:
        return error
    if isinstance(error, MemoryError):
        return UnreadableFileError("too_complex", "memory limit exceeded")
    return UnreadableFileError("damaged", type(error).__name__)


def serve_calls(connection: Connection) -> None:
    while True:
        function, args, kwargs = connection.recv()
        try:
            connection.send((function(*args, **kwargs), None))
        except Exception as error:
            connection.send((None, convert_error(error)))


if __name__ == "__main__":
    apply_limits(int(sys.argv[2]))
    with contextlib.suppress(EOFError, ConnectionError):
        serve_calls(Connection(int(sys.argv[1])))
