"""The state of the mirror, for /health and for the administrator."""

from datetime import UTC, datetime, timedelta
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.models import SINGLE_ROW_ID, ErpConnection, MirrorStatus

MirrorState = Literal["not_configured", "loading", "ok", "failing", "stale"]

# The margin beyond the refresh interval covers the full scan of a large company.
STALENESS_MARGIN = timedelta(minutes=30)


async def load_mirror_state(session: AsyncSession) -> MirrorState:
    """`stale` means no error and no recent refresh, which is what a stopped worker leaves."""
    connection = await session.get(ErpConnection, SINGLE_ROW_ID)
    if connection is None:
        return "not_configured"
    status = await session.get(MirrorStatus, SINGLE_ROW_ID, populate_existing=True)
    if status is not None and status.error_code is not None:
        return "failing"
    if status is None or status.last_refresh_at is None:
        return "loading"
    max_age = timedelta(seconds=connection.refresh_interval_seconds) + STALENESS_MARGIN
    return "stale" if datetime.now(UTC) - status.last_refresh_at > max_age else "ok"
