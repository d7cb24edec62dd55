"""Limits on wrong passwords, counted in PostgreSQL so that every process shares them."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from math import ceil

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.advisory_locks import build_lock_key
from orderlane.auth.models import FailedAttempt
from orderlane.config import Settings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError

FAILURE_WINDOW = timedelta(minutes=15)
# The lowest limit is per user name and address, so guesses from one address cannot lock a user out.
MAX_FAILURES_PER_USER_AND_ADDRESS = 5
MAX_FAILURES_PER_USER = 30
MAX_FAILURES_PER_ADDRESS = 50


@dataclass(frozen=True)
class AttemptKey:
    user_name_hash: str
    client_address: str


def hash_user_name(settings: Settings, user_name: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"user name:{user_name}".encode(), "sha256").hex()


async def begin_attempt(
    session: AsyncSession, settings: Settings, user_name: str, client_address: str
) -> AttemptKey:
    """Raise ApiError when a limit is reached.

    The advisory lock lasts until `session` commits, so concurrent guesses are counted one by one.
    """
    key = AttemptKey(hash_user_name(settings, user_name), client_address)
    await session.execute(select(func.pg_advisory_xact_lock(build_lock_key(key.user_name_hash))))
    is_same_user = FailedAttempt.user_name_hash == key.user_name_hash
    is_same_address = FailedAttempt.client_address == key.client_address
    limits = [
        (is_same_user & is_same_address, MAX_FAILURES_PER_USER_AND_ADDRESS),
        (is_same_user, MAX_FAILURES_PER_USER),
        (is_same_address, MAX_FAILURES_PER_ADDRESS),
    ]
    for condition, max_failures in limits:
        age: timedelta | None = await session.scalar(
            select(func.clock_timestamp() - FailedAttempt.created_at)
            .where(condition)
            .order_by(FailedAttempt.created_at.desc())
            .offset(max_failures - 1)
            .limit(1)
        )
        if age is not None and age < FAILURE_WINDOW:
            minutes = ceil((FAILURE_WINDOW - age) / timedelta(minutes=1))
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                ErrorCode.TOO_MANY_ATTEMPTS,
                f"{max_failures} wrong passwords were sent; retry in {minutes} minutes.",
                {"minutes": str(minutes)},
            )
    return key


async def record_failure(session: AsyncSession, key: AttemptKey) -> None:
    await session.execute(
        delete(FailedAttempt).where(FailedAttempt.created_at < func.now() - FAILURE_WINDOW)
    )
    session.add(FailedAttempt(user_name_hash=key.user_name_hash, client_address=key.client_address))


async def clear_failures(session: AsyncSession, key: AttemptKey) -> None:
    await session.execute(
        delete(FailedAttempt).where(
            FailedAttempt.user_name_hash == key.user_name_hash,
            FailedAttempt.client_address == key.client_address,
        )
    )


async def unlock_user(session: AsyncSession, settings: Settings, user_name: str) -> None:
    user_name_hash = hash_user_name(settings, user_name)
    await session.execute(
        delete(FailedAttempt).where(FailedAttempt.user_name_hash == user_name_hash)
    )
