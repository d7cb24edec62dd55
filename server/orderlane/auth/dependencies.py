"""The caller of a route."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from orderlane.auth.tokens import SessionExpiredError, authenticate_token, decode_session_id
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise SessionExpiredError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    session: DatabaseSession, settings: AppSettings, token: BearerToken
) -> User:
    return await authenticate_token(session, settings, token)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> User:
    if user.role != "admin":
        raise ApiError(
            HTTPStatus.FORBIDDEN, ErrorCode.PERMISSION_DENIED, "The route needs the admin role."
        )
    return user


CurrentAdmin = Annotated[User, Depends(get_current_admin)]


async def get_current_session_id(settings: AppSettings, token: BearerToken) -> UUID:
    return decode_session_id(settings, token)


CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


async def get_client_address(request: Request) -> str:
    """Behind a trusted proxy, uvicorn has already applied `X-Forwarded-For`."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
