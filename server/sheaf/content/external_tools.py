"""Runs the system programs that file processing uses. The sandbox enforces their limits."""

import functools
import shutil
import signal
import subprocess
from pathlib import Path

from sheaf.content.file_limits import UnreadableFileError
from sheaf.content.landlock import restrict_process

SYSTEM_DIRECTORIES = (
    *("/bin", "/dev", "/etc", "/lib", "/lib64", "/proc", "/sys", "/usr"),
    *("/var/cache/fontconfig", "/var/lib/libreoffice", "/var/spool/libreoffice"),
)


def build_exit_error(program: str, return_code: int) -> Exception:
    """A process that was stopped from outside, as in a shutdown, says nothing about the file."""
    detail = f"{program} exited with status {return_code}"
    if -return_code in (signal.SIGTERM, signal.SIGKILL):
        return ChildProcessError(detail)
    return UnreadableFileError("damaged", detail)


def run_tool(
    program: str,
    *arguments: str,
    input_bytes: bytes = b"",
    confined_to: list[Path] | None = None,
) -> bytes:
    """Returns the program's standard output.

    With `confined_to`, the program reads only those directories and the system's, and is offline.
    """
    executable = shutil.which(program)
    if executable is None:
        raise UnreadableFileError("tool_missing", f"{program} is not on PATH")
    confine_child = None
    if confined_to is not None:
        installation_directory = Path(executable).resolve().parent.parent
        directories = [*confined_to, installation_directory, *map(Path, SYSTEM_DIRECTORIES)]
        confine_child = functools.partial(restrict_process, directories)
    # preexec_fn is safe here because a sandbox process has a single thread.
    result = subprocess.run(
        [executable, *arguments], input=input_bytes, capture_output=True, preexec_fn=confine_child
    )
    if result.returncode != 0:
        raise build_exit_error(program, result.returncode)
    return result.stdout
