"""Routes under /admin/erp-connection."""

from fastapi import APIRouter

from orderlane.audit.service import record_audit_event
from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession
from orderlane.dependencies import AppSettings
from orderlane.erp.admin.checks import check_services
from orderlane.erp.admin.schemas import ErpConnectionReport, ErpConnectionUpdate, ErpServiceCheck
from orderlane.erp.admin.service import change_connection, resolve_config
from orderlane.erp.admin.status import load_connection_report
from orderlane.erp.connection import require_erp_config
from orderlane.erp.mirror.status import request_full_scan

router = APIRouter(prefix="/admin/erp-connection", tags=["admin"])


@router.get("")
async def get_erp_connection(_: CurrentAdmin, session: DatabaseSession) -> ErpConnectionReport:
    return await load_connection_report(session)


@router.put("")
async def update_erp_connection(
    body: ErpConnectionUpdate, admin: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> ErpConnectionReport:
    await change_connection(session, settings, admin, body)
    await session.commit()
    return await load_connection_report(session)


@router.post("/check")
async def check_erp_services(
    body: ErpConnectionUpdate, _: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> list[ErpServiceCheck]:
    """Try the connection without saving it."""
    config = await resolve_config(session, settings, body)
    # A slow ERP must not hold a database connection.
    await session.close()
    return await check_services(config)


@router.post("/refresh")
async def request_erp_refresh(
    admin: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> ErpConnectionReport:
    config = await require_erp_config(session, settings)
    await request_full_scan(session)
    record_audit_event(session, admin, "erp_refresh_requested", config.company_code)
    await session.commit()
    return await load_connection_report(session)
