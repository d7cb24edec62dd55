"""The choices of the administration forms, which must work before the device has synced."""

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.auth.dependencies import CurrentAdmin
from orderlane.database import DatabaseSession
from orderlane.reference.models import PaymentTerms, Salesperson, TaxSchedule
from orderlane.schemas import ApiModel
from orderlane.users.permissions import DEFAULT_PERMISSIONS, Permission

router = APIRouter(prefix="/admin/lookups", tags=["admin"])


class LookupOption(ApiModel):
    id: str
    name: str


class RolePermissions(ApiModel):
    rep: list[Permission]
    portal: list[Permission]
    admin: list[Permission]


class AdminLookups(ApiModel):
    salespeople: list[LookupOption]
    tax_schedules: list[LookupOption]
    payment_terms: list[LookupOption]
    default_permissions: RolePermissions


async def load_options(
    session: AsyncSession, model: type[Salesperson | TaxSchedule | PaymentTerms]
) -> list[LookupOption]:
    rows = await session.execute(
        select(model.id, model.name).where(~model.is_deleted).order_by(model.name)
    )
    return [LookupOption.model_validate(row) for row in rows]


@router.get("")
async def get_admin_lookups(_: CurrentAdmin, session: DatabaseSession) -> AdminLookups:
    return AdminLookups(
        salespeople=await load_options(session, Salesperson),
        tax_schedules=await load_options(session, TaxSchedule),
        payment_terms=await load_options(session, PaymentTerms),
        default_permissions=RolePermissions.model_validate(DEFAULT_PERMISSIONS),
    )
