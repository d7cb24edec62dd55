"""The ERP's prices and totals for a draft."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.config import Settings
from orderlane.erp.client import open_erp_client
from orderlane.erp.connection import require_erp_config
from orderlane.transactions.content_checks import authorize_content, limit_pricing_date
from orderlane.transactions.schemas import Recalculation, TransactionContent
from orderlane.users.models import User


async def preview_draft(
    session: AsyncSession, settings: Settings, user: User, draft: TransactionContent
) -> Recalculation:
    content, _ = await authorize_content(session, user, draft)
    config = await require_erp_config(session, settings)
    # The commit returns the connection to the pool for the time of the ERP call.
    await session.commit()
    async with open_erp_client(config) as erp:
        return await erp.preview_transaction(limit_pricing_date(user, content))
