"""The route /admin/audit-log."""

from typing import Annotated

from fastapi import APIRouter, Query

from orderlane.audit.actions import AuditAction
from orderlane.audit.schemas import AuditLogPage
from orderlane.audit.service import load_audit_page
from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession

router = APIRouter(prefix="/admin/audit-log", tags=["admin"])


@router.get("")
async def list_audit_events(
    _: CurrentAdmin,
    session: DatabaseSession,
    actions: Annotated[list[AuditAction], Query(alias="action", default_factory=list)],
    before_id: Annotated[int | None, Query(alias="beforeId", ge=1, lt=2**63)] = None,
) -> AuditLogPage:
    return await load_audit_page(session, before_id, actions)
