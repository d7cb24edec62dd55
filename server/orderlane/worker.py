"""The background jobs."""

import asyncio

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from orderlane.config import Settings
from orderlane.database import create_database_engine


async def run_worker(settings: Settings) -> None:
    """Run the jobs until the task is cancelled."""
    engine = create_database_engine(settings.database_url)
    scheduler = AsyncIOScheduler(job_defaults={"coalesce": True, "misfire_grace_time": None})
    scheduler.start()
    try:
        await asyncio.Event().wait()
    finally:
        scheduler.shutdown(wait=False)
        await engine.dispose()
