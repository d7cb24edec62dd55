"""An administrator's changes to user accounts."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.actions import AuditAction
from orderlane.audit.service import describe_changes, record_audit_event
from orderlane.auth.models import AuthSession
from orderlane.auth.passwords import hash_password
from orderlane.auth.sessions import delete_sessions
from orderlane.auth.throttle import unlock_user
from orderlane.config import Settings
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.users.models import User
from orderlane.users.permissions import ALL_PERMISSIONS
from orderlane.users.schemas import NewUser, UserAccess
from orderlane.users.service import add_user, lock_user


def apply_access(user: User, access: UserAccess) -> None:
    """Copy `access` to `user`, without the values that its role or scope does not use."""
    is_portal = access.role == "portal"
    scope = "list" if is_portal else access.customer_scope
    if scope == "salesperson" and not access.salesperson_code:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.SALESPERSON_REQUIRED,
            "customerScope 'salesperson' needs a salespersonCode.",
        )
    user.name = access.name
    user.role = access.role
    user.permissions = [name for name in ALL_PERMISSIONS if name in access.permissions]
    user.customer_scope = scope
    listed_ids = sorted(set(access.allowed_customer_ids or []))
    user.allowed_customer_ids = listed_ids if scope == "list" else None
    user.salesperson_code = "" if is_portal else access.salesperson_code
    user.is_disabled = access.is_disabled


async def register_user(
    session: AsyncSession, settings: Settings, admin: User, new_user: NewUser
) -> User:
    password = new_user.password.get_secret_value()
    user = await add_user(
        session,
        user_name=new_user.user_name,
        name=new_user.name,
        password_hash=await hash_password(password, settings.password_hash_rounds),
        role=new_user.role,
    )
    apply_access(user, new_user)
    record_audit_event(session, admin, "user_created", user.user_name, {"role": user.role})
    return user


async def register_admin(
    session: AsyncSession, settings: Settings, user_name: str, name: str, password: str
) -> None:
    password_hash = await hash_password(password, settings.password_hash_rounds)
    user = await add_user(
        session, user_name=user_name, name=name.strip(), password_hash=password_hash, role="admin"
    )
    record_audit_event(session, None, "user_created", user.user_name, {"role": user.role})


async def require_enabled_admin(session: AsyncSession) -> None:
    if not await session.scalar(select(User.id).where(User.role == "admin", ~User.is_disabled)):
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.LAST_ADMINISTRATOR,
            "The last enabled administrator cannot be disabled or demoted.",
        )


async def change_user_access(
    session: AsyncSession, admin: User, user_id: str, access: UserAccess
) -> User:
    user = await lock_user(session, user_id)
    previous_access = UserAccess.model_validate(user)
    apply_access(user, access)
    await require_enabled_admin(session)
    if user.is_disabled:
        await delete_sessions(session, AuthSession.user_id == user.id)
    changes = describe_changes(previous_access, UserAccess.model_validate(user))
    if changes.pop("isDisabled", None):
        action: AuditAction = "user_disabled" if user.is_disabled else "user_enabled"
        record_audit_event(session, admin, action, user.user_name)
    if changes:
        record_audit_event(session, admin, "user_updated", user.user_name, changes)
    return user


async def replace_password(
    session: AsyncSession, settings: Settings, admin: User, user_id: str, password: str
) -> None:
    """Set the password, revoke every session of the user and lift their sign-in limit."""
    password_hash = await hash_password(password, settings.password_hash_rounds)
    user = await lock_user(session, user_id)
    user.password_hash = password_hash
    await delete_sessions(session, AuthSession.user_id == user.id)
    await unlock_user(session, settings, user.user_name)
    record_audit_event(session, admin, "password_reset", user.user_name)
