"""Creates a pushed order, quote, invoice or credit memo in the ERP, exactly once."""

from datetime import UTC, datetime
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.company.service import load_company_settings
from orderlane.documents.schemas import INVOICE_KINDS
from orderlane.erp.client import ErpClient
from orderlane.erp.client_types import ErpRecord, NewDocument
from orderlane.erp.errors import ErpRejectedError
from orderlane.error_codes import ErrorCode
from orderlane.payments.attachment import (
    load_card_charges,
    load_settled_payments,
    require_compatible_transaction,
)
from orderlane.payments.recovery import recover_lost_payments
from orderlane.transactions.approval import approve_transaction, require_stored_signature
from orderlane.transactions.attempts import (
    LATE_COMMIT_PERIOD,
    begin_attempt,
    create_under_number,
    end_attempt,
    find_earlier_booking,
)
from orderlane.transactions.customer_checks import resolve_customer_id
from orderlane.transactions.errors import DependencyPendingError, OutcomeUnknownError
from orderlane.transactions.models import Submission
from orderlane.transactions.reservations import reserve_order_number
from orderlane.transactions.schemas import PushedTransaction
from orderlane.users.models import User


async def book_transaction(
    session: AsyncSession, erp: ErpClient, user: User, submission: Submission
) -> ErpRecord:
    # No check is repeated for an attempted submission: the ERP may already count it.
    if submission.attempted_at is None:
        # This raises while a new customer has no number, before the slow search of the ERP.
        await resolve_customer_id(session, user, submission.customer_id)
        await session.commit()
        if record := await find_earlier_booking(erp, submission):
            return record
        await approve_submission(session, erp, user, submission)
    document = await load_approved_document(session, submission)
    transaction = document.transaction
    if transaction.type in INVOICE_KINDS:
        number = await create_invoice_once(session, erp, submission, document)
    else:
        number = await reserve_order_number(session, erp, submission.id)
        create_order = partial(erp.create_order, number, document)
        await create_under_number(session, erp, submission, number, create_order)
    return ErpRecord(transaction.type, number, transaction.customer_id, submission.id)


async def approve_submission(
    session: AsyncSession, erp: ErpClient, user: User, submission: Submission
) -> None:
    """The commit adds the total to the exposure and releases the credit lock in one step."""
    transaction = PushedTransaction.model_validate(submission.payload)
    await recover_lost_payments(session, user, transaction)
    payments = await load_settled_payments(session, submission.id)
    await require_stored_signature(session, transaction)
    approval = await approve_transaction(
        session, erp, user, transaction, is_credit_overridden=submission.is_credit_overridden
    )
    require_compatible_transaction(payments, approval.transaction, approval.total)
    submission.approved_payload = approval.transaction.model_dump(mode="json", by_alias=True)
    submission.approved_total = approval.total
    await session.commit()


async def load_approved_document(session: AsyncSession, submission: Submission) -> NewDocument:
    transaction = PushedTransaction.model_validate(submission.approved_payload)
    company = await load_company_settings(session)
    card_charges = await load_card_charges(session, submission.id)
    await session.commit()
    is_check = transaction.payment is not None and transaction.payment.method == "check"
    payment_type = company.check_payment_type if is_check else company.cash_payment_type
    return NewDocument(transaction, payment_type, card_charges)


async def create_invoice_once(
    session: AsyncSession, erp: ErpClient, submission: Submission, document: NewDocument
) -> str:
    """The ERP numbers an invoice itself, so one whose outcome is unknown is never posted again."""
    kind = document.transaction.type
    if submission.attempted_at is not None:
        if record := await erp.search_record(kind, submission.id):
            return record.number
        message = "The create call got no answer, and no invoice has the idempotency key."
        if datetime.now(UTC) - submission.attempted_at < LATE_COMMIT_PERIOD:
            raise DependencyPendingError(ErrorCode.OUTCOME_UNKNOWN, message)
        raise OutcomeUnknownError(message)
    # An outage that is detected before the attempt needs no review.
    await erp.check_invoice_service()
    await begin_attempt(session, submission)
    try:
        return await erp.create_invoice(document)
    except ErpRejectedError:
        # SData can report an error after it has stored the header.
        if await erp.search_record(kind, submission.id):
            raise OutcomeUnknownError("The ERP refused the invoice but stored it.") from None
        await end_attempt(session, submission)
        raise
