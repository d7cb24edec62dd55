"""Sign-in."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.auth.passwords import verify_password
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User
from orderlane.users.service import normalize_user_name


async def authenticate_password(session: AsyncSession, user_name: str, password: str) -> User:
    user = await session.scalar(
        select(User).where(User.user_name == normalize_user_name(user_name), ~User.is_disabled)
    )
    if user is None or not await verify_password(password, user.password_hash):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, ErrorCode.WRONG_CREDENTIALS, "userName or password is wrong."
        )
    return user
