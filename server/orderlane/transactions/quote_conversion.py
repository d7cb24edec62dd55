"""Turns an ERP quote into an order. The update is safe to repeat."""

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import ErpRecord
from orderlane.erp.errors import ErpRejectedError
from orderlane.payments.attachment import load_active_payments
from orderlane.transactions.attempts import begin_attempt, end_attempt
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
    record = await erp.find_record("quote", number)
    order = record if record and record.kind == "order" else None
    if submission.attempted_at is None:
        customer = await authorize_quote_conversion(session, user, transaction)
        has_payment = transaction.payment or await load_active_payments(session, submission.id)
        # Someone else converted it. That is the requested result, unless a payment would be lost.
        if order and order.customer_id == customer.id and not has_payment:
            return order
        await approve_submission(session, erp, user, submission)
        await begin_attempt(session, submission)
    elif order:
        return order
    document = await load_approved_document(session, submission)
    try:
        await erp.convert_quote(number, document)
    except ErpRejectedError:
        await end_attempt(session, submission)
        raise
    return ErpRecord("order", number, document.transaction.customer_id, submission.id)
