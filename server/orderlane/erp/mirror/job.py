"""The job that keeps the mirror equal to the ERP."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from orderlane.advisory_locks import open_locked_session
from orderlane.config import Settings
from orderlane.erp.connection import ErpConfig, find_erp_config
from orderlane.erp.datasets import MirrorWarning
from orderlane.erp.errors import ErpCredentialsRequiredError, ErpUnavailableError
from orderlane.erp.mirror.passes import refresh_updated_rows, scan_all_rows
from orderlane.erp.mirror.status import (
    is_full_scan_due,
    is_price_scan_due,
    is_refresh_due,
    load_mirror_status,
    record_failure,
    record_success,
)
from orderlane.erp.models import MirrorStatus
from orderlane.erp.reader import open_erp_reader
from orderlane.error_codes import ErrorCode

logger = logging.getLogger(__name__)

# `DateUpdated` is a date in the ERP's time zone.
UPDATE_OVERLAP = timedelta(days=1)


@asynccontextmanager
async def open_refresh_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession | None]:
    """Yield a session that keeps one connection, or None while another refresh holds the lock."""
    async with open_locked_session(engine, "mirror refresh") as session:
        yield session
        if session:
            await session.rollback()
            await session.execute(text("DISCARD TEMP"))
            await session.commit()


async def refresh_datasets(
    session: AsyncSession, config: ErpConfig, status: MirrorStatus, today: date, is_full_scan: bool
) -> list[MirrorWarning]:
    refreshed_at = status.last_refresh_at
    updated_since = refreshed_at.astimezone().date() - UPDATE_OVERLAP if refreshed_at else None
    async with open_erp_reader(config) as reader:
        if is_full_scan or updated_since is None:
            return await scan_all_rows(session, reader, config, today, updated_since)
        return await refresh_updated_rows(
            session, reader, today, updated_since, reads_whole_catalog=is_price_scan_due(status)
        )


async def run_refresh(session: AsyncSession, config: ErpConfig, now: datetime) -> None:
    status = await load_mirror_status(session)
    is_full_scan = is_full_scan_due(status, config, now)
    today = now.astimezone().date()
    try:
        warnings = await refresh_datasets(session, config, status, today, is_full_scan)
    except ErpUnavailableError as error:
        logger.warning("The mirror refresh failed: %s", error)
        await session.rollback()
        await record_failure(session, error.body.code, str(error))
    except Exception as error:
        logger.exception("The mirror refresh failed.")
        await session.rollback()
        await record_failure(session, ErrorCode.INTERNAL_ERROR, type(error).__name__)
    else:
        await record_success(session, status, now, warnings, is_full_scan)
    await session.commit()


async def refresh_mirror(engine: AsyncEngine, config: ErpConfig) -> None:
    """Refresh now, unless a refresh is running. The outcome is recorded in MirrorStatus."""
    async with open_refresh_session(engine) as session:
        if session:
            await run_refresh(session, config, datetime.now(UTC))


async def run_refresh_when_due(session: AsyncSession, settings: Settings) -> None:
    try:
        config = await find_erp_config(session, settings)
    except ErpCredentialsRequiredError as error:
        await record_failure(session, error.body.code, str(error))
        await session.commit()
        return
    now = datetime.now(UTC)
    if config and is_refresh_due(await load_mirror_status(session), config, now):
        await run_refresh(session, config, now)


async def refresh_mirror_when_due(engine: AsyncEngine, settings: Settings) -> None:
    try:
        async with open_refresh_session(engine) as session:
            if session:
                await run_refresh_when_due(session, settings)
    except OperationalError as error:
        logger.warning("The mirror refresh cannot reach PostgreSQL: %s", error.orig)
