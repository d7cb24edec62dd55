"""How card payments constrain their transaction, and reach the ERP with it."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.decimals import ZERO_AMOUNT
from orderlane.erp.client_types import CardCharge
from orderlane.error_codes import ErrorCode
from orderlane.payments.models import CardPayment
from orderlane.payments.schemas import CardPaymentStatus
from orderlane.transactions.errors import DependencyPendingError, SubmissionError
from orderlane.transactions.models import Submission
from orderlane.transactions.schemas import PushedTransaction

# The statuses in which the card is, or may be, charged.
ACTIVE_STATUSES = ("pending", "approved")


async def load_active_payments(session: AsyncSession, local_id: str) -> Sequence[CardPayment]:
    payments = await session.scalars(
        select(CardPayment)
        .where(
            CardPayment.transaction_local_id == local_id, CardPayment.status.in_(ACTIVE_STATUSES)
        )
        .order_by(CardPayment.created_at)
        .execution_options(populate_existing=True)
    )
    return payments.all()


def sum_payments(payments: Sequence[CardPayment]) -> Decimal:
    return sum((payment.amount for payment in payments), ZERO_AMOUNT)


def build_lock_error(payments: Sequence[CardPayment]) -> SubmissionError:
    amount = sum_payments(payments)
    return SubmissionError(
        ErrorCode.LOCKED_BY_PAYMENT,
        f"Card payments of {amount} fix the transaction's type, customer and minimum total.",
        {"amount": str(amount)},
    )


def require_compatible_transaction(
    payments: Sequence[CardPayment], transaction: PushedTransaction, total: Decimal
) -> None:
    """`transaction` has its ERP customer's id, and `total` is the ERP's total for it."""
    is_changed = any(
        (payment.transaction_type, payment.customer_id)
        != (transaction.type, transaction.customer_id)
        for payment in payments
    )
    if is_changed or (payments and total < sum_payments(payments)):
        raise build_lock_error(payments)


async def load_settled_payments(session: AsyncSession, local_id: str) -> Sequence[CardPayment]:
    """Return the approved payments, or raise `DependencyPendingError` while one is pending."""
    payments = await load_active_payments(session, local_id)
    if any(payment.status == "pending" for payment in payments):
        raise DependencyPendingError(
            ErrorCode.PAYMENT_PENDING, f"A card payment of transaction {local_id} is pending."
        )
    return payments


async def load_card_charges(session: AsyncSession, local_id: str) -> tuple[CardCharge, ...]:
    return tuple(
        CardCharge(
            payment_type=payment.payment_type,
            token=payment.vault_token,
            authorization_number=payment.authorization_number,
            transaction_id=payment.gateway_transaction_id,
            amount=payment.amount,
        )
        for payment in await load_settled_payments(session, local_id)
    )


async def set_payment_status(
    session: AsyncSession, payment: CardPayment, status: CardPaymentStatus, revision: int
) -> None:
    """Record the end of an attempt, and end the backoff of a transaction that waits for it."""
    payment.status = status
    payment.revision = revision
    payment.is_gateway_call_finished = True
    await session.execute(
        update(Submission)
        .where(Submission.id == payment.transaction_local_id, Submission.state == "queued")
        .values(retry_at=None)
    )
