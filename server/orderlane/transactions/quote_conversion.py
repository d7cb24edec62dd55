"""Turns an ERP quote into an order, exactly once.

The update carries no idempotency key, and a second one would replace the deposit or repeat the
card payments. So a quote has at most one update whose outcome is unknown.
"""

from contextlib import suppress
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.advisory_locks import acquire_additional_lock
from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.errors import ErpRejectedError
from orderlane.error_codes import ErrorCode
from orderlane.payments.attachment import load_active_payments
from orderlane.payments.recovery import find_lost_payments
from orderlane.transactions.attempts import LATE_COMMIT_PERIOD, begin_attempt, end_attempt
from orderlane.transactions.errors import DependencyPendingError, OutcomeUnknownError
from orderlane.transactions.models import Submission
from orderlane.transactions.quote_checks import authorize_quote_conversion
from orderlane.transactions.schemas import PushedTransaction
from orderlane.transactions.transaction_booking import approve_submission, load_approved_document
from orderlane.users.models import User


async def book_quote_conversion(
    session: AsyncSession, erp: ErpClient, user: User, submission: Submission
) -> ErpRecord:
    transaction = PushedTransaction.model_validate(submission.payload)
    number = submission.payload["quoteNumber"]
    await acquire_additional_lock(session, f"quote:{number}")
    has_payment = bool(transaction.payment or await load_active_payments(session, submission.id))
    await session.commit()
    record = await erp.find_record("quote", number)
    order = record if record and record.kind == "order" else None
    if submission.attempted_at is not None:
        if order:
            if has_payment:
                await require_booked_payment(erp, number)
            return order
        if datetime.now(UTC) - submission.attempted_at < LATE_COMMIT_PERIOD:
            raise DependencyPendingError(
                ErrorCode.OUTCOME_UNKNOWN, f"The update of quote {number!r} got no answer."
            )
        await end_attempt(session, submission)

    customer = await authorize_quote_conversion(session, user, transaction)
    has_payment = has_payment or bool(await find_lost_payments(session, transaction))
    # Someone else converted it. That is the requested result, unless a payment would be lost.
    if order and order.customer_id == customer.id and not has_payment:
        return order
    await require_no_open_attempt(session, number)
    await approve_submission(session, erp, user, submission)
    document = await load_approved_document(session, submission)
    await begin_attempt(session, submission)
    try:
        await erp.convert_quote(number, document)
    except ErpRejectedError:
        await end_attempt(session, submission)
        raise
    return ErpRecord("order", number, document.transaction.customer_id, submission.id)


async def require_no_open_attempt(session: AsyncSession, quote_number: str) -> None:
    attempted_id = await session.scalar(
        select(Submission.id).where(
            Submission.state == "queued",
            Submission.attempted_at.is_not(None),
            Submission.payload["quoteNumber"].as_string() == quote_number,
        )
    )
    if attempted_id:
        raise DependencyPendingError(
            ErrorCode.QUOTE_CONVERSION_PENDING,
            f"Another update of quote {quote_number!r} has an unknown outcome.",
        )


async def require_booked_payment(erp: ErpClient, number: str) -> None:
    """After an update that got no answer, the office can have converted the quote in the ERP."""
    # The ERP refuses to read an order that has been completed.
    with suppress(ErpRejectedError):
        if (await erp.read_order(number)).has_payment:
            return
    raise OutcomeUnknownError(
        f"Order {number!r} does not show the submission's payment.", {"quoteNumber": number}
    )
