"""PostgreSQL advisory locks, by name."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession


def build_lock_key(lock_name: str) -> ColumnElement[int]:
    return func.hashtextextended(lock_name, 0)


@asynccontextmanager
async def open_locked_session(
    engine: AsyncEngine, lock_name: str
) -> AsyncIterator[AsyncSession | None]:
    """Yield a session that holds the lock across its commits, or None when the lock is taken.

    The session uses the lock's own connection, so it cannot commit after losing the lock.
    """
    lock_key = build_lock_key(lock_name)
    async with engine.connect() as connection:
        try:
            is_acquired = await connection.scalar(select(func.pg_try_advisory_lock(lock_key)))
            await connection.commit()
            if not is_acquired:
                yield None
                return
            async with AsyncSession(connection, expire_on_commit=False) as session:
                yield session
            await connection.execute(select(func.pg_advisory_unlock_all()))
        except BaseException:
            # Closing the connection releases the lock, which must not return to the pool.
            await connection.invalidate()
            raise


async def acquire_additional_lock(locked_session: AsyncSession, lock_name: str) -> None:
    """Wait for the lock, which is held until the `open_locked_session` block ends."""
    await locked_session.execute(select(func.pg_advisory_lock(build_lock_key(lock_name))))
