"""Sign-in, sign-out and a user's change of their own password."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import record_audit_event
from orderlane.auth.models import AuthSession
from orderlane.auth.passwords import build_decoy_hash, hash_password, verify_password
from orderlane.auth.schemas import LoginRequest, LoginResponse, PasswordChange
from orderlane.auth.sessions import delete_sessions
from orderlane.auth.throttle import begin_attempt, clear_failures, record_failure
from orderlane.auth.tokens import issue_token
from orderlane.config import Settings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User
from orderlane.users.schemas import UserRow
from orderlane.users.service import lock_user, normalize_user_name


async def authenticate_password(
    session: AsyncSession, settings: Settings, user_name: str, password: str, client_address: str
) -> User | None:
    """Return the enabled user with these credentials, or commit the failure and return None.

    An unknown user name runs the same statements and the same bcrypt work as a wrong password.
    """
    attempt_key = await begin_attempt(session, settings, user_name, client_address)
    # The row lock makes a concurrent password reset wait, so that it revokes the new session too.
    user = await session.scalar(
        select(User).where(User.user_name == user_name).with_for_update(read=True)
    )
    password_hash = user.password_hash if user else build_decoy_hash(settings.password_hash_rounds)
    if await verify_password(password, password_hash) and user and not user.is_disabled:
        await clear_failures(session, attempt_key)
        return user
    await record_failure(session, attempt_key)
    subject = user.user_name if user else ""
    record_audit_event(session, None, "sign_in_failed", subject, {"address": client_address})
    await session.commit()
    return None


async def sign_in(
    session: AsyncSession, settings: Settings, request: LoginRequest, client_address: str
) -> LoginResponse:
    user_name = normalize_user_name(request.user_name)
    password = request.password.get_secret_value()
    user = await authenticate_password(session, settings, user_name, password, client_address)
    if user is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, ErrorCode.WRONG_CREDENTIALS, "userName or password is wrong."
        )
    token = await issue_token(session, settings, user, request.device_name)
    details = {"deviceName": request.device_name, "address": client_address}
    record_audit_event(session, user, "signed_in", details=details)
    return LoginResponse(token=token, user=UserRow.model_validate(user))


async def sign_out(session: AsyncSession, user: User, session_id: UUID) -> None:
    await delete_sessions(session, AuthSession.id == session_id)
    record_audit_event(session, user, "signed_out")


async def change_own_password(
    session: AsyncSession,
    settings: Settings,
    user: User,
    change: PasswordChange,
    *,
    session_id: UUID,
    client_address: str,
) -> None:
    """Set the password, and revoke every session of `user` except `session_id`."""
    password = change.current_password.get_secret_value()
    verified_hash = user.password_hash
    # The status is not 401, which tells the app that its token is no longer valid.
    wrong_password_error = ApiError(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.WRONG_PASSWORD, "currentPassword is wrong."
    )
    if not await authenticate_password(session, settings, user.user_name, password, client_address):
        raise wrong_password_error
    # This releases the row lock, which must not be held while waiting for the revision lock.
    await session.commit()
    new_password = change.new_password.get_secret_value()
    new_hash = await hash_password(new_password, settings.password_hash_rounds)
    user = await lock_user(session, user.id)
    if user.password_hash != verified_hash:
        raise wrong_password_error
    user.password_hash = new_hash
    await delete_sessions(session, AuthSession.user_id == user.id, AuthSession.id != session_id)
    record_audit_event(session, user, "password_changed")
