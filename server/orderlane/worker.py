"""The background jobs."""

import logging
from asyncio import CancelledError
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from orderlane.config import Settings
from orderlane.database import create_database_engine
from orderlane.erp.mirror.job import refresh_mirror_when_due
from orderlane.mail.outbox import send_due_confirmations
from orderlane.transactions.worker import run_submission_worker


def is_not_cancellation(record: logging.LogRecord) -> bool:
    """APScheduler logs a job that its own shutdown cancels as an error."""
    return not (record.exc_info and isinstance(record.exc_info[1], CancelledError))


async def run_worker(settings: Settings) -> None:
    """Run the jobs until the task is cancelled."""
    engine = create_database_engine(settings.database_url)
    logging.getLogger("apscheduler.executors.default").addFilter(is_not_cancellation)
    # Intervals need no local time zone, whose look-up fails for a POSIX value of `TZ`.
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    # The second instance finds the refresh lock taken and returns, instead of being logged as
    # skipped each second of a long scan.
    scheduler.add_job(
        refresh_mirror_when_due, "interval", [engine, settings], seconds=1, max_instances=2
    )
    scheduler.add_job(
        send_due_confirmations, "interval", [engine, settings], seconds=2, max_instances=2
    )
    scheduler.start()
    try:
        await run_submission_worker(engine, settings)
    finally:
        scheduler.shutdown(wait=False)
        await engine.dispose()
