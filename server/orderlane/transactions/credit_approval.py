"""What a failed credit check means for a user: a hold, or an audited override."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.audit.service import record_audit_event
from orderlane.company.service import load_company_settings
from orderlane.customers.models import Customer
from orderlane.decimals import round_decimal
from orderlane.error_codes import ErrorCode
from orderlane.transactions.credit import CreditCheck, check_credit, get_bill_to_id
from orderlane.transactions.errors import CreditError
from orderlane.transactions.schemas import PushedTransaction
from orderlane.users.access import build_customer_filter, has_permission
from orderlane.users.models import User


async def require_credit(
    session: AsyncSession,
    user: User,
    customer: Customer,
    transaction: PushedTransaction,
    total: Decimal,
) -> None:
    if not (await load_company_settings(session)).check_credit:
        return
    local_id = str(transaction.local_id)
    check = await check_credit(session, customer, transaction.type, total, local_id)
    if check.is_approved:
        return
    arithmetic = build_arithmetic(check)
    if transaction.override_credit and has_permission(user, "override_credit"):
        details = {"localId": local_id, **arithmetic}
        record_audit_event(session, user, "credit_overridden", customer.id, details)
        return
    raise CreditError(
        ErrorCode.CREDIT_HOLD if check.is_on_credit_hold else ErrorCode.CREDIT_LIMIT_EXCEEDED,
        f"Customer {customer.id!r} fails the credit check.",
        arithmetic if await can_view_exposure(session, user, customer) else {},
    )


def build_arithmetic(check: CreditCheck) -> dict[str, str]:
    amounts = {
        "creditLimit": check.credit_limit,
        "balance": check.balance,
        "openDocumentsTotal": check.open_documents_total,
        "pendingTotal": check.pending_total,
        "total": check.total,
        "exposure": check.exposure,
    }
    return {name: str(round_decimal(amount)) for name, amount in amounts.items()}


async def can_view_exposure(session: AsyncSession, user: User, customer: Customer) -> bool:
    """The figures are the bill-to's, and access to a member grants none to its bill-to."""
    visible_bill_to_id = await session.scalar(
        select(Customer.id).where(
            Customer.id == get_bill_to_id(customer), build_customer_filter(user, Customer.id)
        )
    )
    return has_permission(user, "view_balances") and visible_bill_to_id is not None
