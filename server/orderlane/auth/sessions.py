"""The signed-in devices of users."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import record_audit_event
from orderlane.auth.models import AuthSession
from orderlane.auth.schemas import DeviceSession
from orderlane.auth.tokens import TOKEN_LIFETIME
from orderlane.errors import NotFoundError
from orderlane.sync.revisions import notify_listeners
from orderlane.users.models import User


async def delete_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(delete(AuthSession).where(*conditions))
    # Each open WebSocket checks its token when it is notified.
    await notify_listeners(session)


async def load_device_sessions(
    session: AsyncSession, current_session_id: UUID
) -> list[DeviceSession]:
    rows = await session.execute(
        select(
            AuthSession.id,
            AuthSession.user_id,
            User.name.label("user_display_name"),
            AuthSession.device_name,
            AuthSession.created_at,
            (AuthSession.id == current_session_id).label("is_current"),
        )
        .join(User)
        .where(AuthSession.created_at > func.now() - TOKEN_LIFETIME)
        .order_by(AuthSession.created_at.desc())
    )
    return [DeviceSession.model_validate(row) for row in rows]


async def revoke_device_session(session: AsyncSession, admin: User, session_id: UUID) -> None:
    revoked = (
        await session.execute(
            select(User.user_name, AuthSession.device_name)
            .join(AuthSession)
            .where(AuthSession.id == session_id)
        )
    ).one_or_none()
    if revoked is None:
        raise NotFoundError(f"No session has the id {session_id}.")
    await delete_sessions(session, AuthSession.id == session_id)
    record_audit_event(
        session, admin, "session_revoked", revoked.user_name, {"deviceName": revoked.device_name}
    )
