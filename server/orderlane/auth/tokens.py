"""JWTs that name a session row."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.auth.models import AuthSession
from orderlane.config import Settings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            ErrorCode.SESSION_EXPIRED,
            "The bearer token is missing, expired or revoked.",
        )


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


async def issue_token(
    session: AsyncSession, settings: Settings, user: User, device_name: str
) -> str:
    auth_session = AuthSession(user_id=user.id, device_name=device_name)
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> User:
    user = await session.scalar(
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == decode_session_id(settings, token), ~User.is_disabled)
    )
    if user is None:
        raise SessionExpiredError
    return user
