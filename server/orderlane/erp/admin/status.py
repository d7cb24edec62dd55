"""The state of the mirror, for /health and for the administrator."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.admin.schemas import ErpConnectionReport, MirrorReport, MirrorState
from orderlane.erp.mirror.status import is_scan_pending, load_mirror_status
from orderlane.erp.models import SINGLE_ROW_ID, ErpConnection, MirrorStatus

# The margin beyond the refresh interval covers the full scan of a large company.
STALENESS_MARGIN = timedelta(minutes=30)


def get_mirror_state(connection: ErpConnection | None, status: MirrorStatus) -> MirrorState:
    """`stale` means no error and no recent progress, which is what a stopped worker leaves."""
    if connection is None:
        return "not_configured"
    if status.error_code is not None:
        return "failing"
    last_progress_at = status.last_refresh_at or status.full_scan_requested_at
    max_age = timedelta(seconds=connection.refresh_interval_seconds) + STALENESS_MARGIN
    if last_progress_at and datetime.now(UTC) - last_progress_at > max_age:
        return "stale"
    return "ok" if status.last_refresh_at else "loading"


async def load_connection_report(session: AsyncSession) -> ErpConnectionReport:
    connection = await session.get(ErpConnection, SINGLE_ROW_ID)
    status = await load_mirror_status(session)
    mirror = MirrorReport(
        state=get_mirror_state(connection, status),
        is_scan_pending=is_scan_pending(status),
        last_refresh_at=status.last_refresh_at,
        last_full_scan_at=status.last_full_scan_at,
        error_code=status.error_code,
        error_text=status.error_text,
        warnings=status.warnings,
    )
    return ErpConnectionReport(connection=connection, mirror=mirror)
