"""The checks before a quote becomes an order. Its lines and prices are the ERP's own."""

from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.customers.models import Customer
from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import PricedLine
from orderlane.error_codes import ErrorCode
from orderlane.transactions.customer_checks import require_active_customer
from orderlane.transactions.errors import SubmissionError
from orderlane.transactions.schemas import PushedTransaction
from orderlane.users.access import require_permission
from orderlane.users.models import User


async def authorize_quote_conversion(
    session: AsyncSession, user: User, transaction: PushedTransaction
) -> Customer:
    if transaction.type != "order":
        raise SubmissionError(
            ErrorCode.INVALID_REQUEST,
            f"quoteNumber needs the type 'order', not {transaction.type!r}.",
            {"field": "quoteNumber"},
        )
    require_permission(user, "create_order")
    return await require_active_customer(session, user, transaction.customer_id)


async def verify_quote(
    erp: ErpClient, quote_number: str, transaction: PushedTransaction
) -> Decimal:
    """Return the quote's total, provided that it still has the lines that the user saw."""
    customer_id = transaction.customer_id
    record = await erp.find_record("quote", quote_number)
    if record is None or (record.kind, record.customer_id) != ("quote", customer_id):
        raise SubmissionError(
            ErrorCode.QUOTE_NOT_FOUND,
            f"Customer {customer_id!r} has no open quote {quote_number!r}.",
            {"quoteNumber": quote_number},
        )
    quote = await erp.read_order(quote_number)
    seen_lines = [
        PricedLine(line.item_code, line.qty, line.unit_price) for line in transaction.lines
    ]
    if sorted(quote.lines) != sorted(seen_lines):
        raise SubmissionError(
            ErrorCode.QUOTE_CHANGED,
            f"The lines of quote {quote_number!r} differ from the pushed lines.",
            {"quoteNumber": quote_number},
        )
    return quote.total
