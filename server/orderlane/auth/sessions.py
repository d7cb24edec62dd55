"""The signed-in devices of users."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import record_audit_event
from orderlane.auth.models import AuthSession
from orderlane.auth.schemas import DeviceSession
from orderlane.auth.tokens import TOKEN_LIFETIME
from orderlane.error_codes import ErrorCode
from orderlane.errors import ApiError
from orderlane.sync.revisions import REVISION_CHANNEL
from orderlane.users.models import User


async def delete_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(delete(AuthSession).where(*conditions))
    # Each open WebSocket checks its token when this channel is notified.
    await session.execute(select(func.pg_notify(REVISION_CHANNEL, "")))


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
        raise ApiError(
            HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"No session has the id {session_id}."
        )
    await delete_sessions(session, AuthSession.id == session_id)
    record_audit_event(
        session, admin, "session_revoked", revoked.user_name, {"deviceName": revoked.device_name}
    )
