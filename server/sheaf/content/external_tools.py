"""Runs the system programs that file processing uses. The sandbox enforces their limits."""

import shutil
import subprocess

from sheaf.content.file_limits import UnreadableFileError


def run_tool(program: str, *arguments: str, input_bytes: bytes = b"") -> bytes:
    """Returns the program's standard output."""
    if shutil.which(program) is None:
        raise UnreadableFileError("tool_missing", f"{program} is not on PATH")
    result = subprocess.run([program, *arguments], input=input_bytes, capture_output=True)
    if result.returncode != 0:
        raise UnreadableFileError("damaged", f"{program} exited with status {result.returncode}")
    return result.stdout
