"""Routes under /auth."""

from http import HTTPStatus

from fastapi import APIRouter

from orderlane.auth.dependencies import ClientAddress, CurrentSessionId, CurrentUser
from orderlane.auth.schemas import LoginRequest, LoginResponse, PasswordChange
from orderlane.auth.service import change_own_password, sign_in, sign_out
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def create_session(
    body: LoginRequest, session: DatabaseSession, settings: AppSettings, address: ClientAddress
) -> LoginResponse:
    response = await sign_in(session, settings, body, address)
    await session.commit()
    return response


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(
    user: CurrentUser, session_id: CurrentSessionId, session: DatabaseSession
) -> None:
    await sign_out(session, user, session_id)
    await session.commit()


@router.put("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChange,
    user: CurrentUser,
    session_id: CurrentSessionId,
    session: DatabaseSession,
    settings: AppSettings,
    address: ClientAddress,
) -> None:
    await change_own_password(
        session, settings, user, body, session_id=session_id, client_address=address
    )
    await session.commit()
