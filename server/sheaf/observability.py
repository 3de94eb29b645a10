"""JSON logs and Prometheus metrics, for the API and the worker."""

import logging
import sys
import traceback

import structlog
from prometheus_client import Counter, Histogram, start_http_server
from structlog.typing import ExcInfo, Processor

from sheaf.settings import Settings

REQUEST_DURATION = Histogram(
    "sheaf_request_duration_seconds", "HTTP request duration", ["method", "route", "status"]
)
JOB_COUNT = Counter("sheaf_jobs", "Job attempts", ["kind", "outcome"])
JOB_DELAY = Histogram(
    "sheaf_job_delay_seconds",
    "Time from a job's creation to its first attempt",
    ["queue"],
    buckets=(0.5, 1, 5, 30, 120, 600, 3600),
)


def format_exception(exc_info: ExcInfo) -> str:
    """Types, notes and stack frames only: an exception's message can quote a user's text."""
    lines = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        lines += [f"{type(error).__module__}.{type(error).__qualname__}\n"]
        lines += [f"{note}\n" for note in getattr(error, "__notes__", [])]
        lines += traceback.format_tb(error.__traceback__)
        error = error.__cause__
    return "".join(lines)


def configure_logging() -> None:
    """Write the records of structlog and of every library to standard output, one JSON a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors, processor=structlog.processors.JSONRenderer()
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn").propagate = False
    # Its lines hold share tokens and search queries. RequestLogMiddleware logs route templates.
    logging.getLogger("uvicorn.access").disabled = True
    # It reports every run of every periodic task.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


def start_observability(settings: Settings) -> None:
    configure_logging()
    if settings.metrics_port is not None:
        # A port of its own, so that no proxy rule can publish it with the API by mistake.
        start_http_server(settings.metrics_port, settings.metrics_host)
