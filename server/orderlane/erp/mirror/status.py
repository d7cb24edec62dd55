"""When the mirror last ran, what it reported, and what is due next."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.connection import ErpConfig
from orderlane.erp.datasets import MirrorWarning
from orderlane.erp.models import SINGLE_ROW_ID, MirrorStatus
from orderlane.error_codes import ErrorCode

MAX_WARNING_COUNT = 100


def limit_warnings(warnings: Iterable[MirrorWarning]) -> list[MirrorWarning]:
    """Return one warning per ERP row, with those of missing tables first."""
    distinct = {(warning.table, warning.key): warning for warning in warnings}
    ordered = sorted(distinct.values(), key=lambda warning: warning.code != "missing_table")
    return ordered[:MAX_WARNING_COUNT]


async def load_mirror_status(session: AsyncSession) -> MirrorStatus:
    status = await session.get(MirrorStatus, SINGLE_ROW_ID, populate_existing=True)
    return status or MirrorStatus(id=SINGLE_ROW_ID, warnings=[])


async def save_mirror_status(session: AsyncSession, **values: object) -> None:
    await session.execute(
        insert(MirrorStatus)
        .values(id=SINGLE_ROW_ID, **values)
        .on_conflict_do_update(index_elements=[MirrorStatus.id], set_=values)
    )


async def request_full_scan(session: AsyncSession) -> None:
    """Make the worker start a full scan within a second of the commit of `session`."""
    await save_mirror_status(session, full_scan_requested_at=datetime.now(UTC))


async def request_price_scan(session: AsyncSession) -> None:
    """Make the next refresh read the whole catalog: `DateUpdated` does not show a deleted rule."""
    await save_mirror_status(session, price_scan_requested_at=datetime.now(UTC))


def is_price_scan_due(status: MirrorStatus) -> bool:
    requested_at, refreshed_at = status.price_scan_requested_at, status.last_refresh_at
    return requested_at is not None and (refreshed_at is None or requested_at >= refreshed_at)


def is_scan_pending(status: MirrorStatus) -> bool:
    """A request whose scan failed is not pending: it waits for the interval, like any retry."""
    requested_at, attempted_at = status.full_scan_requested_at, status.last_attempt_at
    if requested_at is None:
        return False
    return status.error_code is None or attempted_at is None or requested_at > attempted_at


def is_refresh_due(status: MirrorStatus, config: ErpConfig, now: datetime) -> bool:
    if status.last_attempt_at is None or is_scan_pending(status):
        return True
    return now >= status.last_attempt_at + timedelta(seconds=config.refresh_interval_seconds)


def is_full_scan_due(status: MirrorStatus, config: ErpConfig, now: datetime) -> bool:
    if status.last_full_scan_at is None or status.full_scan_requested_at:
        return True
    # Aging changes with the date, for customers that a refresh does not read.
    if (
        status.last_refresh_at
        and status.last_refresh_at.astimezone().date() < now.astimezone().date()
    ):
        return True
    return now >= status.last_full_scan_at + timedelta(minutes=config.full_scan_interval_minutes)


async def record_success(
    session: AsyncSession,
    previous: MirrorStatus,
    started_at: datetime,
    warnings: list[MirrorWarning],
    is_full_scan: bool,
) -> None:
    finished_at = datetime.now(UTC)
    if is_full_scan:
        await save_mirror_status(session, last_full_scan_at=finished_at)
        # A request that arrived during the scan stays, because the scan may predate its reason.
        await session.execute(
            update(MirrorStatus)
            .where(MirrorStatus.full_scan_requested_at == previous.full_scan_requested_at)
            .values(full_scan_requested_at=None)
            .execution_options(synchronize_session=False)
        )
    else:
        warnings = [*map(MirrorWarning.model_validate, previous.warnings), *warnings]
    await save_mirror_status(
        session,
        last_attempt_at=finished_at,
        last_refresh_at=started_at,
        error_code=None,
        error_text=None,
        warnings=[warning.model_dump() for warning in limit_warnings(warnings)],
    )


async def record_failure(session: AsyncSession, code: ErrorCode, text: str) -> None:
    await save_mirror_status(
        session, last_attempt_at=datetime.now(UTC), error_code=code, error_text=text
    )
