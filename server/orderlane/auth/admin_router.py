"""Routes under /admin/sessions."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from orderlane.auth.dependencies import CurrentAdmin, CurrentSessionId
from orderlane.auth.schemas import DeviceSession
from orderlane.auth.sessions import load_device_sessions, revoke_device_session
from orderlane.database import DatabaseSession

router = APIRouter(prefix="/admin/sessions", tags=["admin"])


@router.get("")
async def list_sessions(
    _: CurrentAdmin, current_session_id: CurrentSessionId, session: DatabaseSession
) -> list[DeviceSession]:
    return await load_device_sessions(session, current_session_id)


@router.delete("/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(session_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await revoke_device_session(session, admin, session_id)
    await session.commit()
