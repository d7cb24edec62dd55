"""Routes under /auth."""

from fastapi import APIRouter

from orderlane.auth.schemas import LoginRequest, LoginResponse
from orderlane.auth.service import authenticate_password
from orderlane.auth.tokens import issue_token
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.users.schemas import UserRow

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def create_session(
    body: LoginRequest, session: DatabaseSession, settings: AppSettings
) -> LoginResponse:
    user = await authenticate_password(session, body.user_name, body.password.get_secret_value())
    token = await issue_token(session, settings, user, body.device_name)
    await session.commit()
    return LoginResponse(token=token, user=UserRow.model_validate(user))
