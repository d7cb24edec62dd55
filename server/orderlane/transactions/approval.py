"""Every check that a transaction passes before it is booked or a card is charged for it."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.service import load_company_settings
from orderlane.documents.schemas import INVOICE_KINDS
from orderlane.erp.client import ErpClient
from orderlane.error_codes import ErrorCode
from orderlane.reference.models import ErpOptions
from orderlane.signatures.models import Signature
from orderlane.transactions.content_checks import authorize_content, limit_pricing_date
from orderlane.transactions.credit_approval import require_credit
from orderlane.transactions.errors import PriceChangedError, SubmissionError
from orderlane.transactions.quote_checks import authorize_quote_conversion, verify_quote
from orderlane.transactions.schemas import PriceChange, PushedTransaction
from orderlane.users.access import has_permission, require_permission
from orderlane.users.models import User

PAYABLE_TYPES = ("order", "invoice")


@dataclass(frozen=True)
class Approval:
    """`transaction` is what the ERP receives, and `total` is the ERP's total for it."""

    transaction: PushedTransaction
    total: Decimal


async def approve_transaction(
    session: AsyncSession,
    erp: ErpClient,
    user: User,
    transaction: PushedTransaction,
    *,
    is_credit_overridden: bool = False,
) -> Approval:
    """Check access, company rules, prices and credit, or raise the `ApiError` that says why not.

    Commits `session` before the ERP call. On return it holds the bill-to customer's credit lock,
    so the caller records the approval and commits.
    """
    require_allowed_payment(user, transaction)
    await require_signature(session, transaction)
    if quote_number := transaction.quote_number:
        customer = await authorize_quote_conversion(session, user, transaction)
        transaction = transaction.model_copy(update={"customer_id": customer.id})
        await session.commit()
        total = await verify_quote(erp, quote_number, transaction)
    else:
        transaction, customer = await authorize_content(session, user, transaction)
        await require_company_rules(session, user, transaction)
        await session.commit()
        total = await verify_prices(erp, user, transaction)
    if not is_credit_overridden:
        await require_credit(session, user, customer, transaction, total)
    return Approval(transaction, total)


def require_salesperson(salesperson_code: str) -> None:
    if not salesperson_code:
        raise SubmissionError(ErrorCode.SALESPERSON_REQUIRED, "salespersonCode is empty.")


def require_allowed_payment(user: User, transaction: PushedTransaction) -> None:
    if transaction.payment is None:
        return
    require_permission(user, "create_payment")
    if transaction.type not in PAYABLE_TYPES:
        raise SubmissionError(
            ErrorCode.PAYMENT_NOT_ALLOWED, f"The type {transaction.type!r} takes no payment."
        )


async def require_signature(session: AsyncSession, transaction: PushedTransaction) -> None:
    company = await load_company_settings(session)
    if company.require_signature and transaction.signature_id is None:
        raise SubmissionError(ErrorCode.SIGNATURE_REQUIRED, "signatureId is null.")


async def require_stored_signature(session: AsyncSession, transaction: PushedTransaction) -> None:
    """This is no part of `approve_transaction`: a card is charged before the image is uploaded."""
    company = await load_company_settings(session)
    if not company.require_signature or transaction.signature_id is None:
        return
    signature = await session.get(Signature, transaction.signature_id)
    if signature is None or signature.transaction_local_id != transaction.local_id:
        raise SubmissionError(
            ErrorCode.SIGNATURE_MISSING,
            f"Signature {transaction.signature_id} is not stored for this transaction.",
        )


async def require_company_rules(
    session: AsyncSession, user: User, transaction: PushedTransaction
) -> None:
    company = await load_company_settings(session)
    if user.role != "portal":
        require_salesperson(transaction.salesperson_code)
    for line in transaction.lines:
        if company.require_warehouse and not line.warehouse:
            raise SubmissionError(
                ErrorCode.WAREHOUSE_REQUIRED,
                f"The line of item {line.item_code!r} has no warehouse.",
                {"itemCode": line.item_code},
            )
    if transaction.type in INVOICE_KINDS and not await session.scalar(
        select(ErpOptions.can_create_invoices)
    ):
        raise SubmissionError(
            ErrorCode.INVOICES_UNAVAILABLE, f"The type {transaction.type!r} needs SData."
        )


async def verify_prices(erp: ErpClient, user: User, transaction: PushedTransaction) -> Decimal:
    """Return the ERP's total. With `override_price`, the ERP is given each line's own price."""
    is_price_kept = has_permission(user, "override_price")
    lines = [
        line.model_copy(update={"is_price_overridden": is_price_kept}) for line in transaction.lines
    ]
    content = limit_pricing_date(user, transaction.model_copy(update={"lines": lines}))
    preview = await erp.preview_transaction(content)
    price_changes = [
        PriceChange(
            line_index=index, item_code=line.item_code, old_price=line.unit_price, new_price=price
        )
        for index, (line, price) in enumerate(zip(lines, preview.unit_prices, strict=True))
        if price != line.unit_price
    ]
    if price_changes:
        raise PriceChangedError(price_changes)
    return preview.totals.total
