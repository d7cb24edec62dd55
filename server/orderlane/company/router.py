"""Routes under /admin/company."""

from fastapi import APIRouter

from orderlane.audit.service import describe_changes, record_audit_event
from orderlane.auth.dependencies import CurrentAdmin
from orderlane.company.schemas import CompanySettingsFields, CompanySettingsRow
from orderlane.company.service import load_company_settings, save_company_settings
from orderlane.database import DatabaseSession

router = APIRouter(prefix="/admin/company", tags=["admin"])


@router.get("")
async def get_company_settings(_: CurrentAdmin, session: DatabaseSession) -> CompanySettingsRow:
    return await load_company_settings(session)


@router.put("")
async def update_company_settings(
    body: CompanySettingsFields, admin: CurrentAdmin, session: DatabaseSession
) -> CompanySettingsRow:
    changes = describe_changes(await load_company_settings(session), body)
    await save_company_settings(session, body)
    if changes:
        record_audit_event(session, admin, "company_settings_updated", details=changes)
    await session.commit()
    return await load_company_settings(session)
