import asyncio
import logging

from dev.environment import create_dev_runtime
from sheaf.jobs.runner import run_worker

if __name__ == "__main__":
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    asyncio.run(run_worker(create_dev_runtime()))
