"""Recovery after a database restore."""

from uuid import uuid4

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.auth.models import AuthSession
from orderlane.sync.models import SyncState
from orderlane.sync.revisions import allocate_revision
from orderlane.transactions.attempts import require_key_search


async def reset_sync(session: AsyncSession) -> None:
    """Invalidate every cursor and revoke every session. The caller commits."""
    await allocate_revision(session)
    await session.execute(update(SyncState).values(database_id=uuid4()))
    await session.execute(delete(AuthSession))
    await require_key_search(session)
