"""Recovery after a database restore."""

from time import time_ns
from uuid import uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.auth.models import AuthSession
from orderlane.erp.mirror.status import request_full_scan
from orderlane.sync.models import SyncState
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.attempts import require_key_search


async def reset_sync(session: AsyncSession) -> None:
    """Invalidate every cursor and revoke every session. The caller commits."""
    await allocate_revision(session)
    # A device ignores a result below the revision that it holds, which can be one that the restore
    # lost. Revisions rise by less than one a microsecond, so the clock is above all of those.
    revision = func.greatest(SyncState.revision, time_ns() // 1000)
    await session.execute(
        update(SyncState).values(database_id=uuid4(), revision=revision, reset_at=func.now())
    )
    await request_full_scan(session)
    await session.execute(delete(AuthSession))
    await require_key_search(session)
