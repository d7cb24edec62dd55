"""The caller of a route."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from orderlane.auth.tokens import SessionExpiredError, authenticate_token
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(
    session: DatabaseSession, settings: AppSettings, credentials: Credentials
) -> User:
    if credentials is None:
        raise SessionExpiredError
    return await authenticate_token(session, settings, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> User:
    if user.role != "admin":
        raise ApiError(
            HTTPStatus.FORBIDDEN, ErrorCode.PERMISSION_DENIED, "The route needs the admin role."
        )
    return user


CurrentAdmin = Annotated[User, Depends(get_current_admin)]
