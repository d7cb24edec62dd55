"""Company settings."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.models import CompanySettings
from orderlane.company.schemas import COMPANY_ID, CompanySettingsFields, CompanySettingsRow
from orderlane.sync.revisions import allocate_revision, upsert_rows


async def load_company_settings(session: AsyncSession) -> CompanySettingsRow:
    stored = await session.get(CompanySettings, COMPANY_ID, populate_existing=True)
    return CompanySettingsRow.model_validate(stored) if stored else CompanySettingsRow()


async def save_company_settings(session: AsyncSession, fields: CompanySettingsFields) -> None:
    row = CompanySettingsRow.model_validate(fields.model_dump())
    await upsert_rows(session, CompanySettings, [row], await allocate_revision(session))
