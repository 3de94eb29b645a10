"""Runs text processing without stalling the event loop."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import anyio
import anyio.to_process
import anyio.to_thread

from sheaf.errors import TooLargeError

# A thread holds the GIL, which delays other requests, so longer input goes to a worker process.
MAX_THREAD_CHARACTER_COUNT = 50_000
TIMEOUT_SECONDS = 20

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


async def run_text_work(
    function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    """Call a module-level `function`, whose cost grows with the length of its string arguments."""
    character_count = sum(len(argument) for argument in arguments if isinstance(argument, str))
    if character_count <= MAX_THREAD_CHARACTER_COUNT:
        return await anyio.to_thread.run_sync(function, *arguments)
    try:
        with anyio.fail_after(TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(function, *arguments, cancellable=True)
    except TimeoutError:
        message = f"This document is too complex to process ({TIMEOUT_SECONDS} seconds max)"
        raise TooLargeError("too_complex", message) from None
