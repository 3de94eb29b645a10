from typing import Any
from uuid import UUID

from sheaf.jobs.definitions import JobHandler
from sheaf.runtime import Runtime
from sheaf.services import file_processing

# An unreadable file is not retried; these attempts outlast an hour without storage or database.
MAX_ATTEMPTS = 15


async def extract_file(runtime: Runtime, payload: dict[str, Any]) -> None:
    await file_processing.extract_file(runtime, UUID(payload["ref"]))


async def convert_file(runtime: Runtime, payload: dict[str, Any]) -> None:
    await file_processing.convert_file(runtime, UUID(payload["ref"]))


async def recognize_pages(runtime: Runtime, payload: dict[str, Any]) -> None:
    await file_processing.recognize_pages(
        runtime, UUID(payload["ref"]), payload["page_numbers"], payload["is_first_batch"]
    )


async def record_abandoned_job(runtime: Runtime, payload: dict[str, Any]) -> None:
    await file_processing.record_failure(runtime, UUID(payload["ref"]), "server_error")


HANDLERS = [
    JobHandler(function.__name__, function, MAX_ATTEMPTS, record_abandoned_job)
    for function in (extract_file, convert_file, recognize_pages)
]
