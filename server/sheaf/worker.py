"""The production worker entry point: `python -m sheaf.worker`."""

import asyncio

from sheaf.jobs.runner import run_worker
from sheaf.observability import start_observability
from sheaf.runtime import create_production_runtime
from sheaf.settings import Settings, load_settings

if __name__ == "__main__":
    settings = load_settings(Settings)
    start_observability(settings)
    asyncio.run(run_worker(create_production_runtime(settings)))
