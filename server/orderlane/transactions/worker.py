"""Processes due submissions concurrently. Any number of processes can run this."""

import asyncio
import logging
from contextlib import suppress

from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from orderlane.config import Settings
from orderlane.sync.listener import run_revision_listener
from orderlane.transactions.models import Submission
from orderlane.transactions.processing import build_due_filter, process_submission

# Each one holds a pooled connection, of which the engine has 15.
MAX_CONCURRENT_SUBMISSIONS = 8
BATCH_SIZE = 500
POLL_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


async def run_submission_worker(engine: AsyncEngine, settings: Settings) -> None:
    """Run until cancelled. A revision wakes it at once; the timer finds ended backoffs."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SUBMISSIONS)
    active_ids: set[str] = set()

    async def process_and_release(submission_id: str) -> None:
        try:
            await process_submission(engine, settings, submission_id)
        except SQLAlchemyError as error:
            logger.warning("Submission %s stays queued: %s", submission_id, error)
        finally:
            active_ids.remove(submission_id)
            semaphore.release()

    async with (
        run_revision_listener(settings.database_url) as listener,
        asyncio.TaskGroup() as task_group,
    ):
        with listener.subscribe() as revision_event:
            while True:
                revision_event.clear()
                for submission_id in await find_due_ids(engine, active_ids):
                    await semaphore.acquire()
                    active_ids.add(submission_id)
                    task_group.create_task(process_and_release(submission_id))
                with suppress(TimeoutError):
                    async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                        await revision_event.wait()


async def find_due_ids(engine: AsyncEngine, excluded_ids: set[str]) -> list[str]:
    """Return the oldest due submissions, those that a push is waiting for first."""
    statement = (
        select(Submission.id)
        .where(build_due_filter(), Submission.id.not_in(list(excluded_ids)))
        .order_by(Submission.retry_at.nulls_first(), Submission.revision)
        .limit(BATCH_SIZE)
    )
    try:
        async with engine.connect() as connection:
            return list(await connection.scalars(statement))
    except SQLAlchemyError as error:
        logger.warning("The query for due submissions failed: %s", error)
        return []
