from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sheaf.runtime import Runtime

JobFunction = Callable[[Runtime, dict[str, Any]], Awaitable[None]]


@dataclass(frozen=True)
class JobHandler:
    """`run` opens its own transactions, and can run more than once for one job."""

    kind: str
    run: JobFunction
    max_attempts: int = 5
    # Called once the attempts are used up.
    on_failure: JobFunction | None = None


@dataclass(frozen=True)
class PeriodicTask:
    """`run` is idempotent, because every worker calls it."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta
